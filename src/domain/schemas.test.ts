import {buildBlock, buildLane} from '../../test/builders';
import {laneSchema, parseRecord} from './schemas';

function buildBlocks(blockCount: number, setCount: number) {
  return Array.from({length: blockCount}, () =>
    buildBlock(Array(setCount).fill({})),
  );
}

test.each([
  ['a name of 20 astral code points', {name: '🏊'.repeat(20)}],
  ['50 blocks and 200 sets', {blocks: buildBlocks(50, 4)}],
  [
    'a set at its upper bounds',
    {rounds: 99, sets: [{reps: 99, intervalSec: 3599, ladderStepSec: 60}]},
  ],
])('laneSchema accepts %s', (_description, fields) => {
  const lane = buildLane(fields);

  expect(parseRecord(laneSchema, lane)).toEqual(lane);
});

test.each([
  ['an empty name', {name: ''}],
  ['a name of 21 code points', {name: 'x'.repeat(21)}],
  ['no block', {blocks: []}],
  ['51 blocks', {blocks: buildBlocks(51, 1)}],
  ['21 sets in a block', {blocks: buildBlocks(1, 21)}],
  ['more than 200 sets', {blocks: buildBlocks(41, 5)}],
  ['100 rounds', {rounds: 100}],
  ['0 reps', {sets: [{reps: 0}]}],
  ['a 4 s interval', {sets: [{intervalSec: 4}]}],
  ['a ladder step of 61 s', {sets: [{ladderStepSec: 61}]}],
  [
    'a minimum above the interval',
    {sets: [{intervalSec: 30, minIntervalSec: 31}]},
  ],
  ['a 13-character label', {sets: [{label: 'x'.repeat(13)}]}],
  ['a 61-character note', {sets: [{note: 'x'.repeat(61)}]}],
])('laneSchema rejects %s', (_description, fields) => {
  expect(parseRecord(laneSchema, buildLane(fields))).toBeNull();
});

test('a set with no kind is timed', () => {
  const lane = parseRecord(laneSchema, buildLane({sets: [{kind: undefined}]}));

  expect(lane?.blocks[0].sets[0].kind).toBe('timed');
});
