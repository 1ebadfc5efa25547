import {act, screen} from '@testing-library/react-native';

import {FakeExternalDisplay} from '../../dev/fakes/FakeExternalDisplay';
import {buildLane, buildRunningLane} from '../builders';
import {
  getButton,
  getLaneCard,
  layOutScoreboard,
  pressButton,
  renderApp,
} from '../renderApp';

async function renderWithScoreboardOnDisplay() {
  const externalDisplay = new FakeExternalDisplay();
  externalDisplay.connect();
  const app = await renderApp({
    externalDisplay,
    lanes: [buildRunningLane(47, {name: 'Sprint'})],
  });
  await pressButton('Scoreboard');
  return app;
}

describe('on the device', () => {
  test('every lane shows as ready when none is active', async () => {
    await renderApp({lanes: [buildLane(), buildLane()]});

    await pressButton('Scoreboard');
    layOutScoreboard();

    expect(screen.getAllByRole('timer', {name: /, ready,/})).toHaveLength(2);
  });

  test('the screen is kept awake until Exit', async () => {
    const {keepAwake} = await renderApp({lanes: [buildLane()]});

    await pressButton('Scoreboard');
    expect(keepAwake.isActive).toBe(true);
    await pressButton('Exit');
    expect(keepAwake.isActive).toBe(false);
  });

  test('plugging in a display moves the scoreboard to it', async () => {
    const {externalDisplay} = await renderApp({lanes: [buildLane()]});
    await pressButton('Scoreboard');

    act(() => externalDisplay.connect());

    expect(externalDisplay.view).not.toBeNull();
    expect(getButton('Play All')).toBeOnTheScreen();
  });
});

describe('on a display connected before launch', () => {
  test('the device shows a status chip', async () => {
    await renderWithScoreboardOnDisplay();

    expect(
      screen.getByText('Scoreboard is on the external display'),
    ).toBeOnTheScreen();
  });

  test('the device is kept awake', async () => {
    const {keepAwake} = await renderWithScoreboardOnDisplay();

    expect(keepAwake.isActive).toBe(true);
  });

  test('Exit clears the display', async () => {
    const {externalDisplay} = await renderWithScoreboardOnDisplay();

    await pressButton('Exit');

    expect(externalDisplay.view).toBeNull();
  });

  test('unplugging tells the coach', async () => {
    const {externalDisplay} = await renderWithScoreboardOnDisplay();

    act(() => externalDisplay.disconnect());

    expect(
      screen.getByText('Display unplugged. Your lanes keep running.'),
    ).toBeOnTheScreen();
  });

  test('unplugging disturbs no lane', async () => {
    const {externalDisplay} = await renderWithScoreboardOnDisplay();

    act(() => externalDisplay.disconnect());

    expect(getLaneCard('Sprint')).toHaveTextContent(/RUNNING0:47/);
  });

  test('plugging back in restores the scoreboard', async () => {
    const {externalDisplay} = await renderWithScoreboardOnDisplay();
    act(() => externalDisplay.disconnect());

    act(() => externalDisplay.connect());

    expect(externalDisplay.view).not.toBeNull();
  });
});
