import {buildBlock} from '../../test/builders';
import {
  type AdjustmentUnit,
  applyIntervalChanges,
  getIntervalChanges,
  parseLabelDistance,
} from './adjustIntervals';
import type {SwimSet} from './types';

function getAdjustedIntervals(
  sets: Partial<SwimSet>[],
  deltaSec: number,
  unit: AdjustmentUnit,
) {
  const blocks = [buildBlock(sets)];
  return applyIntervalChanges(
    blocks,
    getIntervalChanges(blocks, deltaSec, unit),
  )[0].sets.map(set => set.intervalSec);
}

test('a per-rep adjustment changes every interval by the same amount', () => {
  expect(
    getAdjustedIntervals([{intervalSec: 90}, {intervalSec: 30}], -5, 'perRep'),
  ).toEqual([85, 25]);
});

test('a per-100 adjustment scales with the distance', () => {
  const sets = [
    {label: '200 pull', intervalSec: 180},
    {label: '25 fly', intervalSec: 30},
  ];

  expect(getAdjustedIntervals(sets, 10, 'perHundred')).toEqual([200, 33]);
});

test('a per-100 adjustment skips a set with no distance', () => {
  expect(
    getAdjustedIntervals([{label: 'kick', intervalSec: 60}], 10, 'perHundred'),
  ).toEqual([60]);
});

test('an adjustment skips rests', () => {
  expect(
    getAdjustedIntervals([{kind: 'rest', intervalSec: 60}], 10, 'perRep'),
  ).toEqual([60]);
});

test('a result under 5 s is reported as out of bounds', () => {
  expect(
    getIntervalChanges([buildBlock([{intervalSec: 10}])], -6, 'perRep'),
  ).toMatchObject([{isOutOfBounds: true}]);
});

test.each([
  ['100 free', 100],
  ['50s', 50],
  ['1,000 pull', 1000],
  ['100m', 100],
  ['6 kicks', null],
  ['12 min swim', null],
  ['10:00 kick', null],
  ['IM 200', null],
])('the distance in "%s" is %s', (label, distance) => {
  expect(parseLabelDistance(label)).toBe(distance);
});

test('a ladder minimum moves with its interval', () => {
  const blocks = [
    buildBlock([{intervalSec: 90, ladderStepSec: -5, minIntervalSec: 80}]),
  ];

  const [block] = applyIntervalChanges(
    blocks,
    getIntervalChanges(blocks, 10, 'perRep'),
  );

  expect(block.sets[0]).toMatchObject({intervalSec: 100, minIntervalSec: 90});
});
