import {screen} from '@testing-library/react-native';

import {saveBlocks} from 'domain/saveBlocks';

import {buildBlock, buildLane} from '../builders';
import {createIntervalEdit} from '../fakes/FakeWatch';
import {
  advanceSeconds,
  fillField,
  getField,
  getSetNames,
  pressButton,
  pressControl,
  renderEditor,
} from '../renderApp';

async function renderSetEditor() {
  const sets = [
    {id: 'set', reps: 4, label: '100 free', intervalSec: 90},
    {reps: 2, label: '50 fly', intervalSec: 60},
  ];
  const app = await renderEditor(buildLane({id: 'lane', sets}));
  await pressButton('4 × 100 free on 1:30');
  await advanceSeconds(1);
  return app;
}

test.each([
  ['Reps', '0', 'Enter 1 to 99.'],
  ['Interval', '175', 'Enter 0:05 to 59:59, such as 1:30, 130 or 90.'],
  ['Ladder step', '+61', 'Enter 0 to 60.'],
  ['Distance', '100 backstroke', 'Use 12 characters or fewer.'],
])('%s "%s" blocks Save and stays as typed', async (label, text, message) => {
  await renderSetEditor();

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getField(label)).toHaveDisplayValue(text);
});

test('a ladder minimum above the interval blocks Save', async () => {
  await renderSetEditor();
  await fillField('Ladder step', '-5');

  await fillField('Ladder stops at', '1:40');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a time no longer than the interval.',
  );
});

test('the preview reads a number-pad interval at once', async () => {
  await renderSetEditor();

  await fillField('Interval', '145');

  expect(screen.getByRole('img', {name: 'Rep 1, 1:45'})).toBeOnTheScreen();
});

test('the plus button adds 5 s to the interval', async () => {
  await renderSetEditor();

  await pressButton('Increase Interval');

  expect(getField('Interval')).toHaveDisplayValue('1:35');
});

test('Ladder direction sets the sign of the step', async () => {
  await renderSetEditor();

  await fillField('Ladder step', '5');
  await pressControl('radio', 'Up');
  await pressButton('Save');

  expect(screen.getByText('Ladder +5 s, up to 1:45')).toBeOnTheScreen();
});

test('an invalid field that a rest hides does not block Save', async () => {
  await renderSetEditor();
  await fillField('Reps', '0');

  await pressControl('radio', 'Rest');
  await pressButton('Save');

  expect(getSetNames()).toEqual(['Rest 1:30', '2 × 50 fly on 1:00']);
});

test('Duplicate Set inserts the copy after the original', async () => {
  await renderSetEditor();

  await pressButton('Duplicate Set');

  expect(getSetNames()).toEqual([
    '4 × 100 free on 1:30',
    '4 × 100 free on 1:30',
    '2 × 50 fly on 1:00',
  ]);
});

test('Delete Set removes the set', async () => {
  await renderSetEditor();

  await pressButton('Delete Set');

  expect(getSetNames()).toEqual(['2 × 50 fly on 1:00']);
});

test('Cancel asks before discarding a change', async () => {
  await renderSetEditor();
  await fillField('Reps', '8');

  await pressButton('Cancel');

  expect(
    screen.getByRole('heading', {name: 'Discard changes?'}),
  ).toBeOnTheScreen();
});

test('a watch edit joins a change to another field', async () => {
  const {watch} = await renderSetEditor();
  await fillField('Reps', '8');

  watch.runCommand('lane', createIntervalEdit('set', 85));
  await advanceSeconds(1);
  await pressButton('Save');

  expect(getSetNames()[0]).toBe('8 × 100 free on 1:25');
});

test('a watch edit does not replace what the coach typed', async () => {
  const {watch} = await renderSetEditor();
  await fillField('Interval', '140');

  watch.runCommand('lane', createIntervalEdit('set', 85));
  await advanceSeconds(1);

  expect(getField('Interval')).toHaveDisplayValue('140');
});

test('raising the interval clears the error of the ladder minimum', async () => {
  await renderSetEditor();
  await fillField('Ladder step', '-5');
  await fillField('Ladder stops at', '1:40');
  await pressButton('Save');

  await fillField('Interval', '2:00');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('stepping the ladder to zero keeps its direction', async () => {
  await renderSetEditor();

  await pressButton('Increase Ladder step', 'Decrease Ladder step');

  expect(screen.getByRole('radio', {name: 'Up'})).toBeChecked();
});

test('a set is saved even when the watch has deleted its block', async () => {
  const {watch} = await renderSetEditor();
  await fillField('Reps', '8');
  watch.runCommand('lane', (lane, nowMs) =>
    saveBlocks(lane, [buildBlock()], nowMs),
  );
  await advanceSeconds(1);

  await pressButton('Save');

  expect(getSetNames()).toContain('8 × 100 free on 1:30');
});
