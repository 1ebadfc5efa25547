import fc from 'fast-check';

import {
  INTERVAL_SEC_BOUNDS,
  MAX_BLOCKS,
  MAX_LABEL_LENGTH,
  MAX_LANE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SETS_PER_BLOCK,
  MAX_SETS_PER_PRACTICE,
  REPS_BOUNDS,
  ROUNDS_BOUNDS,
} from 'domain/limits';
import {type Block, LANE_COLORS} from 'domain/types';

import {blocksArbitrary} from '../arbitraries';
import {buildBlock, buildLane} from '../builders';

/** Each is one code point. They differ in UTF-16 length, grapheme breaks and JSON escapes. */
const CODE_POINTS = [...'a1 ×"\\/\n泳🏊', '\u0301', '\u200d'];

function createTextArbitrary(
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string> {
  const unit = fc.constantFrom(...CODE_POINTS);
  return fc.string({unit, minLength, maxLength, size: 'max'});
}

const setTextsArbitrary = fc.record(
  {
    label: createTextArbitrary(0, MAX_LABEL_LENGTH),
    note: createTextArbitrary(0, MAX_NOTE_LENGTH),
  },
  {requiredKeys: []},
);

const labeledBlocksArbitrary = fc
  .tuple(blocksArbitrary, setTextsArbitrary)
  .map(([blocks, texts]) =>
    blocks.map(({sets: [firstSet, ...otherSets], ...block}) => ({
      ...block,
      sets: [{...firstSet, ...texts}, ...otherSets],
    })),
  );

/** A few short steps, so that times and edits often fall on a boundary. */
const shortBlocksArbitrary = fc
  .array(
    fc.record({
      reps: fc.integer({min: 1, max: 6}),
      intervalSec: fc.integer({min: 5, max: 15}),
    }),
    {minLength: 1, maxLength: 2},
  )
  .map(sets => [buildBlock(sets)]);

/** Blocks whose every value is at its upper bound. 200 such sets exceed 2^32 seconds. */
export function buildLargestBlocks(
  blockCount: number,
  setsPerBlock: number,
): Block[] {
  const sets = Array.from({length: setsPerBlock}, () => ({
    reps: REPS_BOUNDS.max,
    intervalSec: INTERVAL_SEC_BOUNDS.max,
    label: '🏊'.repeat(MAX_LABEL_LENGTH),
    note: '泳'.repeat(MAX_NOTE_LENGTH),
  }));
  return Array.from({length: blockCount}, () =>
    buildBlock(sets, ROUNDS_BOUNDS.max),
  );
}

const sizeLimitBlocksArbitrary = fc.constantFrom(
  buildLargestBlocks(1, MAX_SETS_PER_BLOCK),
  buildLargestBlocks(MAX_BLOCKS, 1),
  buildLargestBlocks(20, MAX_SETS_PER_PRACTICE / 20),
);

export const idleLaneArbitrary = fc
  .record({
    name: createTextArbitrary(1, MAX_LANE_NAME_LENGTH),
    color: fc.constantFrom(...LANE_COLORS),
    blocks: fc.oneof(
      {arbitrary: labeledBlocksArbitrary, weight: 20},
      {arbitrary: shortBlocksArbitrary, weight: 9},
      {arbitrary: sizeLimitBlocksArbitrary, weight: 1},
    ),
  })
  .map(buildLane);
