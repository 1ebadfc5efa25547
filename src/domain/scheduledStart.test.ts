import {buildLane} from '../../test/builders';
import {pauseLane, playLane} from './commands';
import {getLaneClock} from './laneClock';
import {getStartTimeMs, scheduleLaneStart} from './scheduledStart';

const idleLane = buildLane({sets: [{reps: 4, intervalSec: 90}]});
const pausedLane = pauseLane(playLane(idleLane, 0), 130_000);

test.each([
  ['top', 27_000, 60_000],
  ['top', 55_000, 60_000],
  ['top', 55_001, 120_000],
  ['bottom', 20_000, 30_000],
  ['bottom', 27_000, 90_000],
  ['nextTen', 27_000, 40_000],
] as const)('the %s start at %i ms is at %i ms', (mark, nowMs, startAtMs) => {
  expect(getStartTimeMs(mark, nowMs)).toBe(startAtMs);
});

test('a scheduled lane is running and counts down to its start', () => {
  const lane = scheduleLaneStart(idleLane, 27_000, 60_000);

  expect(getLaneClock(lane, 48_500)).toMatchObject({
    status: 'running',
    stepIndex: 0,
    startsInSec: 12,
  });
});

test('a scheduled paused lane waits on its paused step', () => {
  const lane = scheduleLaneStart(pausedLane, 140_000, 180_000);

  expect(getLaneClock(lane, 150_000)).toMatchObject({
    stepIndex: 1,
    startsInSec: 30,
  });
});

test('a scheduled step starts from zero at the start time', () => {
  const lane = scheduleLaneStart(pausedLane, 140_000, 180_000);

  expect(getLaneClock(lane, 180_000)).toMatchObject({
    stepIndex: 1,
    displaySec: 0,
    startsInSec: null,
  });
});

test('scheduling a lane in an untimed set starts the set after it', () => {
  const lane = playLane(buildLane({sets: [{kind: 'untimed'}, {}]}), 0);

  expect(
    getLaneClock(scheduleLaneStart(lane, 100_000, 120_000), 110_000),
  ).toMatchObject({stepIndex: 1, startsInSec: 10});
});

test('a lane that is running on an interval cannot be scheduled', () => {
  const lane = playLane(idleLane, 0);

  expect(scheduleLaneStart(lane, 10_000, 60_000)).toBe(lane);
});

test('canceling a start at step 0 leaves the lane idle', () => {
  expect(
    pauseLane(scheduleLaneStart(idleLane, 27_000, 60_000), 30_000).run.status,
  ).toBe('idle');
});

test('canceling a later start leaves the lane paused at that step', () => {
  const lane = pauseLane(
    scheduleLaneStart(pausedLane, 140_000, 180_000),
    150_000,
  );

  expect(getLaneClock(lane, 200_000)).toMatchObject({
    status: 'paused',
    stepIndex: 1,
    displaySec: 0,
  });
});
