import fc from 'fast-check';

import type {Block} from 'domain/types';

import {buildBlock} from './builders';

const setFieldsArbitrary = fc
  .record({
    kind: fc.constantFrom('timed', 'timed', 'timed', 'rest', 'untimed'),
    reps: fc.integer({min: 1, max: 8}),
    intervalSec: fc.oneof(
      fc.integer({min: 5, max: 120}),
      fc.integer({min: 5, max: 3599}),
    ),
    direction: fc.constantFrom('up', 'down'),
    ladderStepSec: fc.oneof(fc.constant(0), fc.integer({min: -60, max: 60})),
    minIntervalSec: fc.integer({min: 5, max: 40}),
  })
  .map(fields => ({
    ...fields,
    minIntervalSec: Math.min(fields.minIntervalSec, fields.intervalSec),
  }));

/** A valid practice of every set kind, small enough to expand step by step. */
export const blocksArbitrary: fc.Arbitrary<Block[]> = fc.array(
  fc
    .tuple(
      fc.array(setFieldsArbitrary, {minLength: 1, maxLength: 4}),
      fc.integer({min: 1, max: 4}),
    )
    .map(([sets, rounds]) => buildBlock(sets, rounds)),
  {minLength: 1, maxLength: 4},
);
