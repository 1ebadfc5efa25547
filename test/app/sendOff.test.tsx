import {screen} from '@testing-library/react-native';

import {buildBlock, buildLane, buildRunningLane} from '../builders';
import {
  advanceSeconds,
  getLaneCard,
  openLane,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../renderApp';

const WARM_UP = {kind: 'untimed', reps: 1, label: '400 easy'} as const;

test('a whole practice runs from an untimed warm-up to SET COMPLETE', async () => {
  const blocks = [
    buildBlock([WARM_UP]),
    buildBlock(
      [
        {reps: 2, label: '100 free', intervalSec: 90},
        {reps: 2, label: '25 fly', intervalSec: 30},
        {kind: 'rest', intervalSec: 60},
      ],
      3,
    ),
    buildBlock([{kind: 'untimed', reps: 1, label: '200 loosen'}]),
  ];
  await renderApp({lanes: [buildLane({name: 'Masters', blocks})]});
  await openLane('Masters');

  await pressButton('Play');
  await advanceSeconds(408);
  expect(screen.getByText('6:48')).toBeOnTheScreen();

  await pressButton('On the :00');
  expect(screen.getByText('Starts in 0:12, on the :00')).toBeOnTheScreen();

  await advanceSeconds(12 + 2 * 300 + 250);
  expect(screen.getByLabelText('Round 3/3')).toBeOnTheScreen();
  expect(screen.getAllByText('REST')).not.toHaveLength(0);

  await advanceSeconds(50 + 200);
  expect(screen.getByText('200 loosen')).toBeOnTheScreen();
  expect(screen.getByText('3:20')).toBeOnTheScreen();

  await pressButton('Finish Practice');
  expect(screen.getByText('SET COMPLETE')).toBeOnTheScreen();
});

test('Start Next Set ends an untimed set at once', async () => {
  await renderApp({
    lanes: [
      buildRunningLane(300, {name: 'Masters', sets: [WARM_UP, {reps: 6}]}),
    ],
  });
  await openLane('Masters');

  await pressButton('Start Next Set');

  expect(screen.getByLabelText('Rep 1/6')).toBeOnTheScreen();
});

test('an untimed set keeps counting through a relaunch', async () => {
  const {storage} = await renderApp({
    lanes: [buildLane({name: 'Masters', sets: [WARM_UP, {}]})],
  });
  await pressButton('Play All');

  await relaunchApp(storage, 600);

  expect(getLaneCard('Masters')).toHaveTextContent(/10:00.*Ends on your call/);
});

test('a scheduled start survives a relaunch', async () => {
  const {storage} = await renderApp({lanes: [buildLane()]});
  await pressButton('Send off', 'On the top');

  await relaunchApp(storage, 48);

  expect(screen.getByText('Starts in 0:12')).toBeOnTheScreen();
});

test('a lane left out of the Send-off sheet stays ready', async () => {
  await renderApp({
    lanes: [buildLane({name: 'Sprint'}), buildLane({name: 'Masters'})],
  });
  await pressButton('Send off');

  await pressControl('checkbox', 'Masters');
  await pressButton('On the bottom');

  expect(getLaneCard('Sprint')).toHaveTextContent(/Starts in 0:30/);
  expect(getLaneCard('Masters')).toHaveTextContent(/READY/);
});

test('Now starts the set after an untimed one at once', async () => {
  await renderApp({
    lanes: [
      buildRunningLane(300, {name: 'Masters', sets: [WARM_UP, {reps: 6}]}),
    ],
  });

  await pressButton('Send off', 'Now');

  expect(getLaneCard('Masters')).toHaveTextContent(/RUNNING0:00.*Rep 1\/6/);
});

test('Cancel Start returns a lane at its first step to ready', async () => {
  await renderApp({lanes: [buildLane({name: 'Sprint'})]});
  await openLane('Sprint');

  await pressButton('On the :30', 'Cancel Start');

  expect(screen.getByText('READY')).toBeOnTheScreen();
});

test('Pause All pauses every running lane', async () => {
  await renderApp({lanes: [buildRunningLane(10), buildRunningLane(20)]});

  await pressButton('Send off', 'Pause All');

  expect(screen.getAllByText('PAUSED')).toHaveLength(2);
});

test('Reset All resets every lane once confirmed', async () => {
  await renderApp({lanes: [buildRunningLane(10), buildRunningLane(9999)]});

  await pressButton('Send off', 'Reset All', 'Reset All');

  expect(screen.getAllByText('READY')).toHaveLength(2);
});
