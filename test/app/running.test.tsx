import {screen} from '@testing-library/react-native';

import {pauseLane} from 'domain/commands';

import {buildLane, buildRunningLane, START_MS} from '../builders';
import {
  advanceSeconds,
  getButton,
  getLaneCard,
  openLane,
  pressButton,
  relaunchApp,
  renderApp,
  suspendApp,
} from '../renderApp';

test('a lane card reads as one sentence, without its seconds', async () => {
  await renderApp({
    lanes: [
      buildRunningLane(200, {
        name: 'Sprint',
        rounds: 4,
        sets: [{reps: 2, label: '100 free', intervalSec: 90}],
      }),
    ],
  });

  expect(getLaneCard('Sprint')).toHaveAccessibleName(
    'Sprint, running, 2 × 100 free, block 1, round 2 of 4, rep 1 of 2 on 1:30.',
  );
});

test('Play All starts idle and paused lanes together and leaves running ones', async () => {
  const pausedLane = pauseLane(
    buildRunningLane(40, {name: 'Paused'}),
    START_MS,
  );
  await renderApp({
    lanes: [
      buildLane({name: 'Idle'}),
      pausedLane,
      buildRunningLane(20, {name: 'Running'}),
    ],
  });

  await pressButton('Play All');
  await advanceSeconds(5);

  expect(getLaneCard('Idle')).toHaveTextContent(/0:05/);
  expect(getLaneCard('Paused')).toHaveTextContent(/0:05/);
  expect(getLaneCard('Running')).toHaveTextContent(/0:25/);
});

test('a count-down suspended at 0:10 for 200 s returns on rep 3 with 1:00 left', async () => {
  await renderApp({
    lanes: [
      buildRunningLane(10, {
        name: 'Sprint',
        sets: [{reps: 8, intervalSec: 90, direction: 'down'}],
      }),
    ],
  });

  await suspendApp(200);

  expect(getLaneCard('Sprint')).toHaveTextContent(/1:00.*Rep 3\/8/);
});

test('after a relaunch 60 s later, four running lanes have advanced and a paused one has not', async () => {
  const {storage} = await renderApp({
    lanes: ['A', 'B', 'C', 'D', 'E'].map(name => buildLane({name})),
  });
  await pressButton('Play All');
  await advanceSeconds(10);
  await openLane('E');
  await pressButton('Pause');

  await relaunchApp(storage, 60);

  expect(screen.getAllByText('1:10')).toHaveLength(4);
  expect(getLaneCard('E')).toHaveTextContent(/PAUSED0:10/);
});

test('Back and Next Rep are disabled while a lane runs', async () => {
  await renderApp({lanes: [buildRunningLane(10, {name: 'Sprint'})]});

  await openLane('Sprint');

  expect(getButton('Back')).toBeDisabled();
  expect(getButton('Next Rep')).toBeDisabled();
});

test('a complete lane offers Reset in place of Play', async () => {
  await renderApp({lanes: [buildRunningLane(9999, {name: 'Sprint'})]});

  await openLane('Sprint');

  expect(getButton('Reset')).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Play'})).toBeNull();
});

test('a double tap on Pause does not restart the rep', async () => {
  await renderApp({lanes: [buildRunningLane(40, {name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('Pause');
  await advanceSeconds(0.2);
  await pressButton('Play');

  expect(screen.getByText('PAUSED')).toBeOnTheScreen();
});

test('Duplicate opens the copy', async () => {
  await renderApp({lanes: [buildLane({name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', {name: 'Sprint copy'})).toBeOnTheScreen();
});

test('Delete removes the lane once confirmed', async () => {
  await renderApp({lanes: [buildLane({name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('Delete', 'Delete');

  expect(screen.getByText('No lanes yet')).toBeOnTheScreen();
});

test('canceling Delete keeps the lane', async () => {
  await renderApp({lanes: [buildLane({name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('Delete', 'Cancel', 'Go back');

  expect(getLaneCard('Sprint')).toBeOnTheScreen();
});

describe('time left', () => {
  test('a running lane shows its time left and finish time', async () => {
    await renderApp({
      lanes: [
        buildRunningLane(47, {
          name: 'Sprint',
          sets: [{reps: 4, intervalSec: 90}],
        }),
      ],
    });

    await openLane('Sprint');

    expect(screen.getByText('5:13 of 6:00')).toBeOnTheScreen();
    expect(screen.getByText('Ends 6:05')).toBeOnTheScreen();
  });

  test('the next send-off names its wall-clock second', async () => {
    await renderApp({
      lanes: [
        buildRunningLane(50, {
          name: 'Sprint',
          sets: [{reps: 4, intervalSec: 90}],
        }),
      ],
    });
    await openLane('Sprint');

    await advanceSeconds(7);

    expect(
      screen.getByText('Next send-off in 0:33, on the :40'),
    ).toBeOnTheScreen();
  });

  test('a paused lane counts from the start of its rep', async () => {
    await renderApp({
      lanes: [
        buildRunningLane(130, {
          name: 'Sprint',
          sets: [{reps: 4, intervalSec: 90}],
        }),
      ],
    });
    await openLane('Sprint');

    await pressButton('Pause');

    expect(screen.getByText('4:30 of 6:00')).toBeOnTheScreen();
  });

  test('an untimed set ahead makes it a lower bound', async () => {
    await renderApp({
      lanes: [
        buildRunningLane(60, {
          name: 'Sprint',
          sets: [{reps: 4, intervalSec: 90}, {kind: 'untimed'}],
        }),
      ],
    });

    await openLane('Sprint');

    expect(screen.getByText('at least 5:00')).toBeOnTheScreen();
  });
});
