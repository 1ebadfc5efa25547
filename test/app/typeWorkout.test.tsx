import {screen} from '@testing-library/react-native';

import {buildLane, buildRunningLane} from '../builders';
import {
  fillField,
  getButton,
  getField,
  getLaneCard,
  getSetNames,
  pressButton,
  pressControl,
  renderApp,
  renderEditor,
} from '../renderApp';

async function enterWorkout(text: string) {
  await pressButton('Saved Practices', 'Type a Workout');
  await fillField('Workout', text);
}

test('a pasted one-lane workout becomes five running lanes in four taps', async () => {
  await renderApp();

  await pressButton('Type a Workout');
  await fillField('Workout', '6 x 100 free on 1:40');
  await pressControl('checkbox', 'All five');
  await pressButton('Load 5 Lanes', 'Play All');

  expect(
    screen.getAllByRole('button', {name: /running, 6 × 100 free/}),
  ).toHaveLength(5);
});

test('Load fills existing lanes in order and creates the missing ones', async () => {
  await renderApp({lanes: [buildLane({name: 'Sprint'})]});
  await enterWorkout('6x100 @ 1:20/1:45');

  await pressButton('Load 2 Lanes');

  expect(getLaneCard('Sprint')).toHaveTextContent(/Rep 1\/6 on 1:20/);
  expect(getLaneCard('Lane 2')).toHaveTextContent(/Rep 1\/6 on 1:45/);
});

test('a one-lane workout skips a lane that is not chosen', async () => {
  await renderApp({
    lanes: [
      buildLane({name: 'Sprint', sets: [{intervalSec: 90}]}),
      buildLane({name: 'Masters'}),
    ],
  });
  await enterWorkout('6x100 on 1:45');

  await pressControl('checkbox', 'Sprint');
  await pressButton('Load 1 Lane');

  expect(getLaneCard('Sprint')).toHaveTextContent(/on 1:30/);
  expect(getLaneCard('Masters')).toHaveTextContent(/on 1:45/);
});

test('a running lane is reset only after the coach confirms', async () => {
  await renderApp({lanes: [buildRunningLane(47, {name: 'Sprint'})]});
  await enterWorkout('6x100 on 1:45');

  await pressButton('Load 1 Lane', 'Replace');

  expect(getLaneCard('Sprint')).toHaveTextContent(/READY.*on 1:45/);
});

test('Undo restores replaced lanes and removes created ones', async () => {
  await renderApp({
    lanes: [buildRunningLane(47, {name: 'Sprint', sets: [{intervalSec: 90}]})],
  });
  await enterWorkout('6x100 @ 1:20/1:45');

  await pressButton('Load 2 Lanes', 'Replace', 'Undo');

  expect(getButton(/, block 1,/)).toHaveTextContent(
    /Sprint.*RUNNING0:47.*on 1:30/,
  );
});

test('a lane in the preview expands to its sets', async () => {
  await renderApp();
  await enterWorkout('3 rounds:\n  4x100 free on 1:30\n  rest 1:00');

  await pressButton('Lane 1, 21:00');

  expect(screen.getByText('Block 1 · 3 rounds')).toBeOnTheScreen();
  expect(screen.getByText('Rest')).toBeOnTheScreen();
});

test('a line that is not a set is reported by its number', async () => {
  await renderApp();

  await enterWorkout('4x100 on 1:30\nrelays if there is time');

  expect(
    screen.getByText('Line 2 is not a set and is left out.'),
  ).toBeOnTheScreen();
});

test('text over 20,000 characters is refused and stays in the field', async () => {
  const text = '4x100 on 1:30\n'.repeat(1500);
  await renderApp();

  await enterWorkout(text);

  expect(screen.getByText(/20,000/)).toBeOnTheScreen();
  expect(getButton('Load')).toBeDisabled();
  expect(getField('Workout').props.value).toBe(text);
});

test('leaving with typed text asks first', async () => {
  await renderApp();
  await enterWorkout('4x100 on 1:30');

  await pressButton('Cancel');

  expect(
    screen.getByRole('heading', {name: 'Discard changes?'}),
  ).toBeOnTheScreen();
});

describe('from the Practice Editor', () => {
  async function loadIntoDraft() {
    await renderEditor(buildRunningLane(47));
    await pressButton('Options for Practice', 'Type a Workout');
    await fillField('Workout', '6x100 free @ 1:20/1:45');
    await pressControl('radio', 'Lane 2');
    await pressButton('Load 1 Lane');
  }

  test('Load puts the chosen lane’s sets in the editor', async () => {
    await loadIntoDraft();

    expect(getSetNames()).toEqual(['6 × 100 free on 1:45']);
  });

  test('Save resets the running lane once confirmed', async () => {
    await loadIntoDraft();

    await pressButton('Save', 'Replace');

    expect(screen.getByText('READY')).toBeOnTheScreen();
  });
});
