import fc from 'fast-check';

import {blocksArbitrary} from '../../test/arbitraries';
import {buildLane} from '../../test/builders';
import {expandSteps} from '../../test/expandSteps';
import {pauseLane, playLane} from './commands';
import {getLaneClock, getNextTickMs} from './laneClock';

test.each([
  ['up', 0],
  ['down', 90],
] as const)(
  'an idle lane that counts %s shows %i s',
  (direction, displaySec) => {
    const lane = buildLane({sets: [{intervalSec: 90, direction}]});

    expect(getLaneClock(lane, 50_000)).toMatchObject({
      status: 'idle',
      stepIndex: 0,
      displaySec,
    });
  },
);

test.each([
  ['up', 999, 0],
  ['up', 1000, 1],
  ['down', 999, 90],
  ['down', 1000, 89],
  ['down', 89_999, 1],
] as const)(
  'counting %s on 1:30, %i ms shows %i s',
  (direction, nowMs, displaySec) => {
    const lane = playLane(buildLane({sets: [{intervalSec: 90, direction}]}), 0);

    expect(getLaneClock(lane, nowMs)).toMatchObject({displaySec});
  },
);

test('a lane is complete from its total duration on', () => {
  const lane = playLane(buildLane({sets: [{reps: 4, intervalSec: 90}]}), 0);

  expect(getLaneClock(lane, 359_999).status).toBe('running');
  expect(getLaneClock(lane, 360_000)).toEqual({
    status: 'complete',
    endedAtMs: 360_000,
  });
});

test('a system clock set back before the anchor yields step 0', () => {
  const lane = playLane(buildLane(), 3_600_000);

  expect(getLaneClock(lane, 0)).toMatchObject({stepIndex: 0, displaySec: 0});
});

test('a system clock set back before the anchor of a resumed lane yields step 0', () => {
  const pausedLane = pauseLane(
    playLane(buildLane({sets: [{reps: 4, intervalSec: 90}]}), 3_600_000),
    3_800_000,
  );

  expect(getLaneClock(playLane(pausedLane, 3_900_000), 0)).toMatchObject({
    stepIndex: 0,
    displaySec: 0,
  });
});

test('a daylight-saving change does not move the clock', () => {
  const lane = playLane(
    buildLane({sets: [{intervalSec: 90}]}),
    Date.parse('2027-03-14T01:59:30-05:00'),
  );

  expect(
    getLaneClock(lane, Date.parse('2027-03-14T03:00:10-04:00')),
  ).toMatchObject({stepIndex: 0, displaySec: 40});
});

test('a rest counts down whatever its direction', () => {
  const lane = playLane(
    buildLane({sets: [{kind: 'rest', intervalSec: 60, direction: 'up'}]}),
    0,
  );

  expect(getLaneClock(lane, 10_000)).toMatchObject({displaySec: 50});
});

test('a running lane is on the first expanded step that is untimed or not over', () => {
  fc.assert(
    fc.property(blocksArbitrary, fc.nat({max: 6000}), (blocks, elapsedSec) => {
      const step = expandSteps(blocks).steps.find(
        ({set, startOffsetSec, durationSec}) =>
          set.kind === 'untimed' || elapsedSec < startOffsetSec + durationSec,
      );

      expect(
        getLaneClock(playLane(buildLane({blocks}), 0), elapsedSec * 1000),
      ).toMatchObject(
        step
          ? {
              stepIndex: step.index,
              stepElapsedMs: (elapsedSec - step.startOffsetSec) * 1000,
            }
          : {status: 'complete'},
      );
    }),
  );
});

test('getNextTickMs aims at the next whole second from the anchor', () => {
  expect(getNextTickMs(playLane(buildLane(), 250), 2250)).toBe(3250);
});
