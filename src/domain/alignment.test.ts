import fc from 'fast-check';

import {blocksArbitrary} from '../../test/arbitraries';
import {buildLane} from '../../test/builders';
import {alignLaneToTenSeconds} from './alignment';
import {pauseLane, playLane} from './commands';
import {getLaneClock} from './laneClock';
import {scheduleLaneStart} from './scheduledStart';

const idleLane = buildLane({sets: [{reps: 4, intervalSec: 90}]});

const runningLaneArbitrary = fc
  .tuple(blocksArbitrary, fc.nat({max: 60_000}), fc.nat({max: 300_000}))
  .map(([blocks, startMs, elapsedMs]) => ({
    lane: playLane(buildLane({blocks}), startMs),
    nowMs: startMs + elapsedMs,
  }));

test.each([
  ['moves :07 forward to :10', 7000, 40_000, 10_000],
  ['moves :13 back to :10', 13_000, 40_000, 10_000],
  ['moves a tie at :05 forward', 5000, 40_000, 10_000],
  ['stops at the start of the step', 7000, 8000, 8000],
  ['stops 1 ms before the end of the step', 4000, 93_000, 3001],
])('alignment %s', (_behavior, startMs, nowMs, anchorMs) => {
  expect(
    alignLaneToTenSeconds(playLane(idleLane, startMs), nowMs).run.anchorMs,
  ).toBe(anchorMs);
});

test.each([
  ['idle', idleLane],
  ['paused', pauseLane(playLane(idleLane, 7000), 9000)],
  ['in an untimed set', playLane(buildLane({sets: [{kind: 'untimed'}]}), 7000)],
  ['waiting for a scheduled start', scheduleLaneStart(idleLane, 0, 33_000)],
])('alignment ignores a lane that is %s', (_status, lane) => {
  expect(alignLaneToTenSeconds(lane, 20_000)).toBe(lane);
});

test('alignment keeps the current step', () => {
  fc.assert(
    fc.property(runningLaneArbitrary, ({lane, nowMs}) => {
      const clock = getLaneClock(lane, nowMs);
      fc.pre(clock.status === 'running');

      expect(
        getLaneClock(alignLaneToTenSeconds(lane, nowMs), nowMs),
      ).toMatchObject({stepIndex: clock.stepIndex, startsInSec: null});
    }),
  );
});

test('alignment shifts the anchor by at most 5 s', () => {
  fc.assert(
    fc.property(runningLaneArbitrary, ({lane, nowMs}) => {
      const shiftMs =
        alignLaneToTenSeconds(lane, nowMs).run.anchorMs - lane.run.anchorMs;

      expect(Math.abs(shiftMs)).toBeLessThanOrEqual(5000);
    }),
  );
});
