import {POOL_LENGTH} from '../set/distances';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isLineEnd,
  isOneOf,
  readCounts,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  MULTIPLIERS,
  OPENING_BRACKETS,
} from '../tokens/vocabulary';
import type {LaneValues} from '../types';

export interface RoundsCount extends TokenRange {
  rounds: LaneValues;
  /** True when the wording can only mean rounds. `3x` can also mean reps. */
  isExplicit: boolean;
}

const ROUND_NOUNS = createVocabulary('rounds round rds rnds');
const COUNT_SUFFIXES = createVocabulary(
  'times time sets',
  ROUND_NOUNS,
  MULTIPLIERS,
);
const COUNT_PREFIXES = createVocabulary('repeat', MULTIPLIERS);

/** Reads `x3` or `repeat 3`, unless a suffix follows the number. */
function readPrefixedCount(tokens: Token[], start: number): RoundsCount | null {
  const counts = isOneOf(tokens[start], COUNT_PREFIXES)
    ? readCounts(tokens, start + 1)
    : null;
  // The 50 of "(4-6) x 50 kick" is a distance.
  if (
    !counts ||
    (counts.values[0] >= POOL_LENGTH && !isLineEnd(tokens, counts.end))
  ) {
    return null;
  }
  const hasSuffix = isOneOf(tokens[counts.end], COUNT_SUFFIXES);
  const isRepeatHead = hasSuffix && tokens[counts.end + 1]?.kind === 'number';
  const end = hasSuffix ? counts.end + 1 : counts.end;
  return isRepeatHead
    ? null
    : {start, end, rounds: counts.values, isExplicit: true};
}

/** Reads `3x`, `4/3 rounds`, `three times` or the 2 of `2(4x50)`. */
function readSuffixedCount(tokens: Token[], start: number): RoundsCount | null {
  const counts = readCounts(tokens, start);
  if (!counts) {
    return null;
  }
  const {values: rounds, end} = counts;
  const suffix = tokens[end];
  if (isOneOf(suffix, OPENING_BRACKETS)) {
    const isCount =
      rounds[0] < POOL_LENGTH && (start === 0 || !suffix.hasSpaceBefore);
    return isCount ? {start, end, rounds, isExplicit: false} : null;
  }
  // The 2 of "Set 2 x 3" numbers the set.
  const isSetNumber =
    start > 0 &&
    getNumber(tokens[end + 1]) < POOL_LENGTH &&
    isLineEnd(tokens, end + 2);
  return isOneOf(suffix, COUNT_SUFFIXES) && !isSetNumber
    ? {start, end: end + 1, rounds, isExplicit: isOneOf(suffix, ROUND_NOUNS)}
    : null;
}

/** Reads a number of rounds, in any wording, at `start`. */
export function readRoundsCount(
  tokens: Token[],
  start: number,
): RoundsCount | null {
  if (tokens[start]?.text === 'twice') {
    return {start, end: start + 1, rounds: [2], isExplicit: true};
  }
  return readPrefixedCount(tokens, start) ?? readSuffixedCount(tokens, start);
}
