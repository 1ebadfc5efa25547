import {act, render, screen} from '@testing-library/react-native';

import {DisplayContent} from '../../dev/fakes/DisplayContent';
import {buildLane, buildRunningLane} from '../builders';
import {createIntervalEdit} from '../fakes/FakeWatch';
import {
  advanceSeconds,
  fillField,
  getButton,
  getField,
  layOutScoreboard,
  openLane,
  pressButton,
  pressControl,
  renderApp,
  suspendApp,
} from '../renderApp';

function getPreviewLabels() {
  return screen
    .getAllByRole('img', {name: /^Rep \d/})
    .map(bar => bar.props['aria-label']);
}

test('1. a first launch shows "No lanes yet" and Add Lane', async () => {
  await renderApp();

  expect(screen.getByRole('heading', {name: 'No lanes yet'})).toBeOnTheScreen();
  expect(getButton('Add Lane')).toBeEnabled();
});

test('2. four rounds of 2 × 100 on 1:30 and 2 × 25 on 0:30 complete at 960 s', async () => {
  await renderApp({
    lanes: [
      buildLane({
        name: 'Sprint',
        rounds: 4,
        sets: [
          {reps: 2, intervalSec: 90},
          {reps: 2, intervalSec: 30},
        ],
      }),
    ],
  });
  await openLane('Sprint');
  await pressButton('Play');

  await advanceSeconds(959);
  expect(screen.queryByText('SET COMPLETE')).toBeNull();
  await advanceSeconds(1);
  expect(screen.getByText('SET COMPLETE')).toBeOnTheScreen();
});

test('3. a −5 ladder on 1:30 previews 1:30, 1:25, 1:20, 1:15', async () => {
  await renderApp();
  await pressButton('Add Lane', 'Add Set');

  await fillField('Reps', '4');
  await fillField('Interval', '1:30');
  await fillField('Ladder step', '-5');

  expect(getPreviewLabels()).toEqual([
    'Rep 1, 1:30',
    'Rep 2, 1:25',
    'Rep 3, 1:20',
    'Rep 4, 1:15',
  ]);
});

test('4. a −5 ladder on 0:20 stays at 0:05 from rep 4', async () => {
  await renderApp();
  await pressButton('Add Lane', 'Add Set');

  await fillField('Reps', '10');
  await fillField('Interval', '20');
  await fillField('Ladder step', '5');
  await pressControl('radio', 'Down');

  expect(getPreviewLabels()).toEqual([
    'Rep 1, 0:20',
    'Rep 2, 0:15',
    'Rep 3, 0:10',
    'Rep 4, 0:05',
    'Rep 5, 0:05',
  ]);
});

test('5. Duplicate with five lanes shows "Limit of 5 lanes" and adds none', async () => {
  await renderApp({
    lanes: ['A', 'B', 'C', 'D', 'E'].map(name => buildLane({name})),
  });
  await openLane('A');

  await pressButton('Duplicate');

  expect(screen.getByText('Limit of 5 lanes')).toBeOnTheScreen();
  await pressButton('Go back');
  expect(screen.getAllByRole('button', {name: /, ready,/})).toHaveLength(5);
});

test('6. Pause, Next Rep and Play start rep 2 from 0:00 on the call', async () => {
  await renderApp({
    lanes: [
      buildRunningLane(40, {
        name: 'Sprint',
        sets: [{reps: 4, intervalSec: 90}],
      }),
    ],
  });
  await openLane('Sprint');
  await pressButton('Pause', 'Next Rep');
  await advanceSeconds(12.5);

  await pressButton('Play');

  expect(screen.getByLabelText('Rep 2/4')).toBeOnTheScreen();
  await advanceSeconds(0.999);
  expect(screen.getByText('0:00')).toBeOnTheScreen();
  await advanceSeconds(0.001);
  expect(screen.getByText('0:01')).toBeOnTheScreen();
});

test('7. Sync to :10 moves a step that started at :07 to :10 and keeps the rep', async () => {
  await renderApp({lanes: [buildLane({sets: [{reps: 4, intervalSec: 90}]})]});
  await advanceSeconds(7);
  await pressButton('Play All');
  await advanceSeconds(23);

  await pressButton('Sync to :10');

  expect(screen.getByText('0:20')).toBeOnTheScreen();
  expect(
    screen.getByText('Block 1 · Rd 1/1 · Rep 1/4 on 1:30'),
  ).toBeOnTheScreen();
});

test('8. the clock is right after the device was locked for 3 minutes', async () => {
  await renderApp({
    lanes: [buildRunningLane(10, {sets: [{intervalSec: 600}]})],
  });

  await suspendApp(180);

  expect(screen.getByText('3:10')).toBeOnTheScreen();
});

test('9. a rollover is silent until audio is turned on', async () => {
  const {audioCue} = await renderApp({
    lanes: [buildRunningLane(0, {sets: [{reps: 4, intervalSec: 30}]})],
  });
  await advanceSeconds(35);
  expect(audioCue.playedKinds).toEqual([]);

  await pressButton('Settings');
  await pressControl('switch', 'Audio cues');
  await advanceSeconds(30);

  expect(audioCue.playedKinds).toEqual(['sendOff']);
});

test('10. the watch shows picked lanes 1 and 3, with one haptic per rollover', async () => {
  const lanes = [20, 25, 30].map((intervalSec, index) =>
    buildRunningLane(0, {
      id: `lane-${index + 1}`,
      name: `Lane ${index + 1}`,
      sets: [{intervalSec}],
    }),
  );
  const {watch} = await renderApp({lanes});
  await pressButton('Settings');

  await pressControl('checkbox', 'Lane 1');
  await pressControl('checkbox', 'Lane 3');
  await advanceSeconds(55);

  expect(watch.visibleLanes.map(lane => lane.name)).toEqual([
    'Lane 1',
    'Lane 3',
  ]);
  expect(watch.haptics.played.map(haptic => haptic.laneId)).toEqual([
    'lane-1',
    'lane-3',
    'lane-1',
  ]);
});

test('11. the scoreboard shows on an external display while the device keeps Lanes Home', async () => {
  const {externalDisplay} = await renderApp({
    lanes: [buildRunningLane(47, {name: 'Sprint'})],
  });
  act(() => externalDisplay.connect());

  await pressButton('Scoreboard');

  expect(getButton('Play All')).toBeOnTheScreen();
  render(<DisplayContent display={externalDisplay} />);
  layOutScoreboard();
  expect(screen.getByRole('timer', {name: /^Sprint,/})).toHaveTextContent(
    /0:47/,
  );
  expect(screen.queryByRole('button')).toBeNull();
});

test('12. a watch edit to 1:25 reaches the open Set Editor within 5 s of being reachable', async () => {
  const {watch, loopback} = await renderApp({
    lanes: [
      buildLane({
        id: 'lane',
        name: 'Sprint',
        sets: [{id: 'set', reps: 4, intervalSec: 90}],
      }),
    ],
  });
  await advanceSeconds(1);
  await openLane('Sprint');
  await pressButton('Edit Practice', '4 reps on 1:30');
  act(() => loopback.setReachable(false));
  watch.runCommand('lane', createIntervalEdit('set', 85));
  await advanceSeconds(30);

  act(() => loopback.setReachable(true));
  await advanceSeconds(5);

  expect(getField('Interval')).toHaveDisplayValue('1:25');
});
