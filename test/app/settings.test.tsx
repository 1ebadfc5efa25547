import {act, screen} from '@testing-library/react-native';

import {buildLane} from '../builders';
import {
  advanceSeconds,
  openLane,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../renderApp';

const lanes = ['A', 'B', 'C'].map(name => buildLane({name}));

test.each([
  ['switch', 'Audio cues'],
  ['radio', '5-second countdown'],
  ['switch', 'Keep screen awake'],
  ['checkbox', 'C'],
])('the %s "%s" persists', async (role, name) => {
  const {storage} = await renderApp({lanes});
  await pressButton('Settings');
  await pressControl(role, name);

  await relaunchApp(storage, 5);
  await pressButton('Settings');

  expect(screen.getByRole(role, {name})).toBeChecked();
});

test('Keep screen awake holds the screen on', async () => {
  const {keepAwake} = await renderApp();
  await pressButton('Settings');

  await pressControl('switch', 'Keep screen awake');

  expect(keepAwake.isActive).toBe(true);
});

test('the link state follows the watch going out of range', async () => {
  const {loopback} = await renderApp({lanes});
  await pressButton('Settings');
  await advanceSeconds(1);
  expect(screen.getByText('SYNCED')).toBeOnTheScreen();

  act(() => loopback.setReachable(false));

  expect(screen.getByText('NOT SYNCED')).toBeOnTheScreen();
});

test.each([
  [
    'unsupported',
    'The watch app pairs with an iPhone, so it is not available on this device.',
  ],
  ['unpaired', 'No Apple Watch is paired with this iPhone.'],
] as const)(
  'an %s watch replaces the picker with a sentence',
  async (availability, sentence) => {
    const {loopback} = await renderApp({lanes});
    await pressButton('Settings');

    act(() => loopback.setAvailability(availability));

    expect(screen.getByText(sentence)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  },
);

test('deleting a lane that is on the watch puts the next lane there', async () => {
  const {watch} = await renderApp({lanes});
  await openLane('A');

  await pressButton('Delete', 'Delete');
  await advanceSeconds(1);

  expect(watch.visibleLanes.map(lane => lane.name)).toEqual(['B', 'C']);
});
