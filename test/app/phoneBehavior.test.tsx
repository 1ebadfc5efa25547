import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler} from 'react-native';

import {buildLane, buildRunningLane} from '../builders';
import {
  fillField,
  getButton,
  pressButton,
  renderApp,
  renderEditor,
} from '../renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const backListeners = new Set<BackListener>();

beforeAll(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

/** Android calls the newest listener first, until one returns true. */
async function pressAndroidBack() {
  await act(async () =>
    [...backListeners]
      .reverse()
      .some(listener => listener({type: 'hardwareBackPress', timeStamp: 0})),
  );
}

test('Android’s back button asks before discarding changes', async () => {
  await renderEditor(buildLane());
  await fillField('Lane name', 'Distance');

  await pressAndroidBack();

  expect(
    screen.getByRole('heading', {name: 'Discard changes?'}),
  ).toBeOnTheScreen();
});

test('Android’s back button closes a sheet and not the screen under it', async () => {
  await renderEditor(buildLane());
  await pressButton('Options for Practice');

  await pressAndroidBack();

  expect(getButton('Add Block')).toBeOnTheScreen();
});

test('leaving the scoreboard by Android’s back button lets the screen sleep', async () => {
  const {keepAwake} = await renderApp({lanes: [buildLane()]});
  await pressButton('Scoreboard');

  await pressAndroidBack();

  expect(keepAwake.isActive).toBe(false);
});

test('a sheet hides the screen under it from screen readers', async () => {
  await renderApp({lanes: [buildLane()]});

  await pressButton('Send off');

  expect(screen.queryByRole('button', {name: 'Play All'})).toBeNull();
});

test('a notice is announced to screen readers', async () => {
  await renderApp({lanes: [buildRunningLane(23, {name: 'Sprint'})]});

  await pressButton('Sync to :10');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Moved Sprint +3 s',
  );
});
