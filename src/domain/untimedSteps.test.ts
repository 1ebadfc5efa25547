import {buildLane} from '../../test/builders';
import {
  finishUntimedStep,
  moveToPreviousStep,
  pauseLane,
  playLane,
} from './commands';
import {getLaneClock} from './laneClock';

const UNTIMED = {kind: 'untimed', reps: 5} as const;
const TIMED = {reps: 1, intervalSec: 60};

test('an untimed step counts up until it is finished', () => {
  const lane = playLane(buildLane({sets: [TIMED, UNTIMED, TIMED]}), 0);

  expect(getLaneClock(lane, 500_000)).toMatchObject({
    status: 'running',
    stepIndex: 1,
    displaySec: 440,
  });
});

test('finishUntimedStep starts the next step at now', () => {
  const lane = finishUntimedStep(
    playLane(buildLane({sets: [UNTIMED, TIMED]}), 0),
    300_000,
  );

  expect(getLaneClock(lane, 305_000)).toMatchObject({
    stepIndex: 1,
    displaySec: 5,
  });
});

test('finishUntimedStep on the last step completes the lane', () => {
  const lane = finishUntimedStep(
    playLane(buildLane({sets: [UNTIMED]}), 0),
    300_000,
  );

  expect(getLaneClock(lane, 400_000)).toEqual({
    status: 'complete',
    endedAtMs: 300_000,
  });
});

test('the second of two untimed sets in a row waits for its own call', () => {
  const lane = finishUntimedStep(
    playLane(buildLane({sets: [UNTIMED, UNTIMED, TIMED]}), 0),
    100_000,
  );

  expect(getLaneClock(lane, 400_000)).toMatchObject({
    stepIndex: 1,
    displaySec: 300,
  });
});

test('an untimed set inside rounds holds the lane in each round', () => {
  const lane = finishUntimedStep(
    playLane(buildLane({rounds: 2, sets: [UNTIMED, TIMED]}), 0),
    100_000,
  );

  expect(getLaneClock(lane, 400_000)).toMatchObject({
    step: {round: 1, setIdx: 0},
    displaySec: 240,
  });
});

test('Back into a finished untimed set makes it hold the lane again', () => {
  const timedLane = finishUntimedStep(
    playLane(buildLane({sets: [UNTIMED, TIMED]}), 0),
    100_000,
  );

  const lane = playLane(
    moveToPreviousStep(pauseLane(timedLane, 110_000), 120_000),
    130_000,
  );

  expect(getLaneClock(lane, 430_000)).toMatchObject({
    stepIndex: 0,
    displaySec: 300,
  });
});

test('playLane does not change a lane in an untimed set', () => {
  const lane = playLane(buildLane({sets: [UNTIMED, TIMED]}), 0);

  expect(playLane(lane, 50_000)).toBe(lane);
});
