import fc from 'fast-check';

import {blocksArbitrary} from '../../test/arbitraries';
import {buildBlock} from '../../test/builders';
import {expandSteps} from '../../test/expandSteps';
import {
  findNextUntimedStep,
  findStepAtOffset,
  getPracticeExtent,
  getStep,
} from './timeline';

test('getPracticeExtent equals the size of the expanded steps', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const {steps, totalSec} = expandSteps(blocks);

      expect(getPracticeExtent(blocks)).toEqual({
        stepCount: steps.length,
        durationSec: totalSec,
      });
    }),
  );
});

test('getStep equals the expanded step at that index', () => {
  fc.assert(
    fc.property(blocksArbitrary, fc.nat(), (blocks, seed) => {
      const {steps} = expandSteps(blocks);
      const stepIndex = seed % steps.length;

      expect(getStep(blocks, stepIndex)).toEqual(steps[stepIndex]);
    }),
  );
});

test('findStepAtOffset equals the expanded step that contains the offset', () => {
  fc.assert(
    fc.property(
      blocksArbitrary,
      fc.nat(),
      fc.integer({min: -1, max: 7}),
      (blocks, seed, deltaSec) => {
        const {steps} = expandSteps(blocks);
        const offsetSec = Math.max(
          0,
          steps[seed % steps.length].startOffsetSec + deltaSec,
        );
        const expectedStep =
          steps.find(
            step => offsetSec < step.startOffsetSec + step.durationSec,
          ) ?? null;

        expect(findStepAtOffset(blocks, offsetSec)).toEqual(expectedStep);
      },
    ),
  );
});

test('findNextUntimedStep equals a scan of the expanded steps', () => {
  fc.assert(
    fc.property(blocksArbitrary, fc.nat(), (blocks, seed) => {
      const {steps} = expandSteps(blocks);
      const fromStep = steps[seed % steps.length];
      const expectedStep =
        steps.slice(fromStep.index).find(step => step.set.kind === 'untimed') ??
        null;

      expect(findNextUntimedStep(blocks, fromStep)).toEqual(expectedStep);
    }),
  );
});

test('a ladder starts again in each round', () => {
  const blocks = [
    buildBlock([{reps: 2, intervalSec: 90, ladderStepSec: -5}], 2),
  ];

  expect([0, 1, 2, 3].map(index => getStep(blocks, index).durationSec)).toEqual(
    [90, 85, 90, 85],
  );
});

test('a rising ladder stops at 59:59', () => {
  const blocks = [
    buildBlock([{reps: 2, intervalSec: 3590, ladderStepSec: 60}]),
  ];

  expect(getStep(blocks, 1).durationSec).toBe(3599);
});

test('getStep reaches the last of the 196,020 steps of the largest block', () => {
  const blocks = [buildBlock(Array(20).fill({reps: 99, intervalSec: 5}), 99)];

  expect(getStep(blocks, 196_019)).toMatchObject({
    round: 98,
    setIdx: 19,
    rep: 98,
    startOffsetSec: 980_095,
  });
});
