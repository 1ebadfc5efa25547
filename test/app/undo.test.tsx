import {screen} from '@testing-library/react-native';

import {buildRunningLane} from '../builders';
import {advanceSeconds, openLane, pressButton, renderApp} from '../renderApp';

test.each(['Reset', 'Pause'])(
  'a lane at 40:00 is at 40:05 when %s is undone 5 s later',
  async buttonName => {
    await renderApp({
      lanes: [
        buildRunningLane(2400, {name: 'Sprint', sets: [{intervalSec: 3000}]}),
      ],
    });
    await openLane('Sprint');
    await pressButton(buttonName);
    await advanceSeconds(5);

    await pressButton('Undo');

    expect(screen.getByText('40:05')).toBeOnTheScreen();
  },
);

test('Undo reverses Sync to :10', async () => {
  await renderApp({lanes: [buildRunningLane(23)]});

  await pressButton('Sync to :10', 'Undo');

  expect(screen.getByText('0:23')).toBeOnTheScreen();
});

test('Undo is withdrawn once the lane changes again', async () => {
  await renderApp({lanes: [buildRunningLane(23, {name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('Pause', 'Next Rep');

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test('Undo expires while the scoreboard is open', async () => {
  await renderApp({lanes: [buildRunningLane(23)]});
  await pressButton('Sync to :10', 'Scoreboard');

  await advanceSeconds(60);
  await pressButton('Exit');

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
