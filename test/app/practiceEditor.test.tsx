import {act, fireEvent, screen} from '@testing-library/react-native';

import {pauseLane} from 'domain/commands';

import {buildBlock, buildLane, buildRunningLane} from '../builders';
import {createIntervalEdit} from '../fakes/FakeWatch';
import {
  advanceSeconds,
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

const FREE = {reps: 2, label: '100 free', intervalSec: 90};
const FLY = {reps: 2, label: '50 fly', intervalSec: 60};

describe('a new lane', () => {
  test('starts with the lowest unused name, the first unused color and one count-up set', async () => {
    await renderApp({lanes: [buildLane({name: 'Lane 2', color: 'cyan'})]});

    await pressButton('Add Lane');

    expect(getField('Lane name')).toHaveDisplayValue('Lane 1');
    expect(screen.getByRole('radio', {name: 'Orange'})).toBeChecked();
    expect(screen.getAllByText('Count up')).toHaveLength(1);
  });

  test('opens in Lane Control after Save', async () => {
    await renderApp();
    await pressButton('Add Lane');
    await fillField('Lane name', ' Age  Group ');

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Age Group'})).toBeOnTheScreen();
    expect(getButton('Play')).toBeEnabled();
  });

  test('is not created by Cancel', async () => {
    await renderApp();

    await pressButton('Add Lane', 'Cancel');

    expect(screen.getByText('No lanes yet')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('a name of only spaces falls back to "Lane N"', async () => {
    await renderEditor(buildLane());

    await fillField('Lane name', '   ');
    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'Lane 1'})).toBeOnTheScreen();
  });

  test.each([
    ['Block 1 rounds', '100', 'Enter 1 to 99.'],
    ['Block 1 rounds', '', 'Enter 1 to 99.'],
    ['Lane name', 'Twenty-one characters', 'Use 20 characters or fewer.'],
  ])('%s "%s" blocks Save and stays as typed', async (label, text, message) => {
    await renderEditor(buildLane());

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getField(label)).toHaveDisplayValue(text);
  });

  test('invalid rounds in a deleted block do not block Save', async () => {
    await renderEditor(
      buildLane({blocks: [buildBlock([FREE]), buildBlock([FLY])]}),
    );
    await fillField('Block 1 rounds', '0');

    await pressButton('Options for Block 1', 'Delete Block', 'Save');

    expect(screen.getByLabelText('Block 1/1')).toBeOnTheScreen();
  });

  test('a 21st set in a block is refused', async () => {
    await renderEditor(buildLane({sets: Array(20).fill(FREE)}));

    await pressButton('Add Set');

    expect(screen.getByText('Limit of 20 sets in a block')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test.each(['Cancel', 'Go back'])(
    '%s asks before discarding changes',
    async buttonName => {
      await renderEditor(buildLane());
      await fillField('Block 1 rounds', '3');

      await pressButton(buttonName, 'Keep Editing');

      expect(getField('Block 1 rounds')).toHaveDisplayValue('3');
    },
  );

  test('Discard leaves the lane as it was', async () => {
    await renderEditor(buildLane({name: 'Sprint'}));
    await fillField('Lane name', 'Distance');

    await pressButton('Cancel', 'Discard');

    expect(screen.getByRole('heading', {name: 'Sprint'})).toBeOnTheScreen();
  });

  test('nothing is asked after saving a set unchanged', async () => {
    await renderEditor(buildLane({sets: [FREE]}));

    await pressButton('2 × 100 free on 1:30', 'Save', 'Cancel');

    expect(getButton('Edit Practice')).toBeOnTheScreen();
  });
});

describe('structure', () => {
  test.each([
    ['a set', 'Reorder 2 × 50 fly', [buildBlock([FREE, FLY])]],
    ['a block', 'Reorder Block 2', [buildBlock([FREE]), buildBlock([FLY])]],
  ])('Move Up reorders %s', async (_item, handleName, blocks) => {
    await renderEditor(buildLane({blocks}));

    await act(async () =>
      fireEvent(getButton(handleName), 'accessibilityAction', {
        nativeEvent: {actionName: 'moveUp'},
      }),
    );

    expect(getSetNames()).toEqual([
      '2 × 50 fly on 1:00',
      '2 × 100 free on 1:30',
    ]);
  });

  test('Duplicate Block inserts the copy after the original', async () => {
    await renderEditor(
      buildLane({blocks: [buildBlock([FREE]), buildBlock([FLY])]}),
    );

    await pressButton('Options for Block 1', 'Duplicate Block');

    expect(getSetNames()).toEqual([
      '2 × 100 free on 1:30',
      '2 × 100 free on 1:30',
      '2 × 50 fly on 1:00',
    ]);
  });

  test('Adjust Intervals adds 10 s per 100', async () => {
    await renderEditor(buildLane({sets: [FREE, FLY]}));
    await pressButton('Options for Practice', 'Adjust Intervals');

    await fillField('Seconds', '10');
    await pressControl('radio', 'Per 100');
    await pressButton('Apply');

    expect(getSetNames()).toEqual([
      '2 × 100 free on 1:40',
      '2 × 50 fly on 1:05',
    ]);
  });

  test('Adjust Intervals cannot apply a result under 0:05', async () => {
    await renderEditor(buildLane({sets: [FREE, FLY]}));
    await pressButton('Options for Practice', 'Adjust Intervals');

    await fillField('Seconds', '-60');

    expect(getButton('Apply')).toBeDisabled();
  });
});

describe('a running lane', () => {
  async function saveSlowerInterval() {
    await renderEditor(
      buildRunningLane(560, {name: 'Sprint', sets: [{...FREE, reps: 10}]}),
    );
    await pressButton('10 × 100 free on 1:30');
    await fillField('Interval', '1:40');
    await pressButton('Save', 'Save');
  }

  test('says where a change would land it', async () => {
    await saveSlowerInterval();

    expect(
      screen.getByText(
        'Sprint is on rep 7 of 10 × 100 free. With the new times it would be on rep 6 of 10 × 100 free.',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Stay on rep 7', /0:20.*Rep 7\/10 on 1:40/],
    ['Save and Move', /1:00.*Rep 6\/10 on 1:40/],
  ])('follows "%s"', async (buttonName, cardText) => {
    await saveSlowerInterval();

    await pressButton(buttonName, 'Go back');

    expect(getLaneCard('Sprint')).toHaveTextContent(cardText);
  });

  test('keeps a Pause and an interval from the watch when it is renamed', async () => {
    const {watch} = await renderEditor(
      buildRunningLane(10, {id: 'lane', sets: [{...FREE, id: 'set'}]}),
    );
    await fillField('Lane name', 'Renamed');
    await advanceSeconds(1);
    watch.runCommand('lane', pauseLane);
    watch.runCommand('lane', createIntervalEdit('set', 85));
    await advanceSeconds(1);

    await pressButton('Save', 'Go back');

    expect(getLaneCard('Renamed')).toHaveTextContent(/PAUSED.*on 1:25/);
  });
});
