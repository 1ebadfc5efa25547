import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isNumeric,
  isOneOf,
  isWord,
  readCounts,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  LABEL_WORDS,
  MULTIPLIERS,
  PACE_WORDS,
  REST_WORDS,
  UNITS,
} from '../tokens/vocabulary';
import type {LaneValues} from '../types';
import {isPoolDistance, POOL_LENGTH, readDistances} from './distances';

/** The reps and the distance of a set. */
export interface SetHead extends TokenRange {
  /** `repeat` is `4 x 100`, `count` is `5 swims`, and `distance` is `300 pull`. */
  form: 'repeat' | 'count' | 'distance';
  reps: LaneValues;
  distances: LaneValues;
  /** True when the line allows another number of reps. */
  isAmbiguous: boolean;
  /** Where the reps are when they follow the distance, as in `100 free x 4`. */
  repsRange?: TokenRange;
}

const REP_NOUNS = createVocabulary('times sets reps repeats lots');
/** What a count with no interval must count in order to be a set. */
const COUNTED_NOUNS = createVocabulary(`
  swims starts dives turns finishes sprints laps lengths widths relays bobs
`);
const NON_COUNT_SUFFIXES = createVocabulary(
  'st nd rd th am pm and to',
  UNITS,
  REST_WORDS,
);
const RANGE_SEPARATORS = createVocabulary('- to or');
const ORDINAL_PREFIXES = createVocabulary('# set round rd r no number rep');

/** True for the 6 of `4-6` and of `4 or 6`. */
function isRangeEnd(tokens: Token[], index: number): boolean {
  const lower = getNumber(tokens[index - 2]);
  return (
    isOneOf(tokens[index - 1], RANGE_SEPARATORS) &&
    lower < getNumber(tokens[index]) &&
    !isOneOf(tokens[index - 3], ORDINAL_PREFIXES)
  );
}

/** The index after the `x` or `sets of` at `index`, or `index` itself when there is none. */
function readMultiplierEnd(tokens: Token[], index: number): number {
  const token = tokens[index];
  const next = tokens[index + 1];
  // The bracket of "(4-6) x 50".
  if (
    token?.text === ')' &&
    next?.text === 'x' &&
    isRangeEnd(tokens, index - 1)
  ) {
    return index + 2;
  }
  if (isOneOf(token, REP_NOUNS) && getNumber(tokens[index - 1]) < POOL_LENGTH) {
    return next?.text === 'of' ? index + 2 : index + 1;
  }
  const isFootnote = token?.text === '*' && !isNumeric(next);
  return isOneOf(token, MULTIPLIERS) && !isFootnote ? index + 1 : index;
}

/** The 4 of `x 4` at `index`, or null. */
function readTrailingReps(tokens: Token[], index: number): number | null {
  const reps = getNumber(tokens[index + 1]);
  const isCount =
    isOneOf(tokens[index], MULTIPLIERS) &&
    Number.isInteger(reps) &&
    reps < POOL_LENGTH &&
    !isOneOf(tokens[index + 2], UNITS);
  return isCount ? reps : null;
}

/** Reads `4 x 100`, `8/6/5 x 100`, `4 sets of 50` or a bare `6 x` at `start`. */
export function readRepeatHead(tokens: Token[], start: number): SetHead | null {
  const reps = readCounts(tokens, start);
  if (!reps) {
    return null;
  }
  const distanceIndex = readMultiplierEnd(tokens, reps.end);
  const isDistanceFirst =
    isPoolDistance(reps.values[0]) &&
    readTrailingReps(tokens, reps.end) !== null;
  if (distanceIndex === reps.end || isDistanceFirst) {
    return null;
  }
  const distances = readDistances(tokens, distanceIndex);
  const end = distances?.end ?? distanceIndex;
  return {
    form: 'repeat',
    start,
    end,
    reps: reps.values,
    distances: distances?.values ?? [],
    isAmbiguous:
      isRangeEnd(tokens, start) || readTrailingReps(tokens, end) !== null,
  };
}

/** The first head in `tokens` that has both reps and a distance. */
export function findRepeatHead(tokens: Token[]): SetHead | null {
  for (let index = 0; index < tokens.length; index++) {
    const head = readRepeatHead(tokens, index);
    if (head && head.distances.length > 0) {
      return head;
    }
  }
  return null;
}

/** Reads `5 swims`, `3 with fins` or `10 100s` at `start`. */
export function readCountHead(
  tokens: Token[],
  start: number,
  hasInterval: boolean,
): SetHead | null {
  const count = getNumber(tokens[start]);
  if (
    !Number.isInteger(count) ||
    isOneOf(tokens[start - 1], ORDINAL_PREFIXES)
  ) {
    return null;
  }
  const next = tokens[start + 1];
  const head = {form: 'count' as const, start, reps: [count]};
  const distances = readDistances(tokens, start + (next?.text === '-' ? 2 : 1));
  if (distances?.isPlural || (distances?.isCertain && count < POOL_LENGTH)) {
    const {values, end, isPlural} = distances;
    return {...head, end, distances: values, isAmbiguous: !isPlural};
  }
  const isCounted = hasInterval
    ? (isWord(next) || next?.text === '@') && !isOneOf(next, NON_COUNT_SUFFIXES)
    : isOneOf(next, COUNTED_NOUNS);
  return isCounted && count < POOL_LENGTH
    ? {...head, end: start + 1, distances: [], isAmbiguous: false}
    : null;
}

/** Takes the reps of `head` from the next number, when that is `x 4` or `4 times`. */
function addTrailingReps(tokens: Token[], head: SetHead): SetHead {
  const index = tokens.findIndex(
    (token, tokenIndex) => tokenIndex >= head.end && token.kind === 'number',
  );
  const reps = [getNumber(tokens[index])];
  if (readTrailingReps(tokens, index - 1) !== null) {
    const repsRange = {start: index - 1, end: index + 1};
    const followsStroke = repsRange.start <= head.end + 1;
    return {...head, reps, repsRange, isAmbiguous: !followsStroke};
  }
  const repeat = readRepeatHead(tokens, index);
  return repeat?.distances.length === 0 &&
    !isNumeric(tokens[repeat.end]) &&
    !tokens[index].isBracketed
    ? {...head, reps, repsRange: repeat, isAmbiguous: true}
    : head;
}

/** Reads `300`, `100 x 4` or `100 free x 4` at `start`. */
export function readDistanceHead(
  tokens: Token[],
  start: number,
  hasInterval: boolean,
): SetHead | null {
  const distances = readDistances(tokens, start);
  if (!distances) {
    return null;
  }
  const {values, end, isPlural, isCertain} = distances;
  // Pools of 20 and 33 yards give distances such as "40 free".
  const isShownByContext =
    (hasInterval && start === 0) ||
    (values[0] > POOL_LENGTH && isOneOf(tokens[end], LABEL_WORDS));
  if (!isCertain && !isShownByContext) {
    return null;
  }
  const isRest =
    isOneOf(tokens[end], REST_WORDS) && (isPlural || end === tokens.length - 1);
  const isPace = isOneOf(tokens[end], PACE_WORDS) && !hasInterval;
  return isRest || isPace
    ? null
    : addTrailingReps(tokens, {
        form: 'distance',
        start,
        end,
        reps: [1],
        distances: values,
        isAmbiguous: isPlural,
      });
}
