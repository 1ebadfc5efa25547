import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isAttached,
  isOneOf,
  type NumberList,
  readNumberList,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  DISTANCE_UNITS,
  MINUTE_UNITS,
  SECOND_UNITS,
} from '../tokens/vocabulary';

export interface DistanceList extends NumberList {
  /** True for `100s` and `100's`. */
  isPlural: boolean;
  /** True when a unit or a whole number of pool lengths shows this to be a distance. */
  isCertain: boolean;
}

export const POOL_LENGTH = 25;
/** A distance from here up is more often a total or a year than one swim. */
export const MIN_TOTAL_DISTANCE = 1000;
const MIN_DISTANCE = 10;

const PLURAL_SUFFIXES = createVocabulary("s 's");
const NON_DISTANCE_SUFFIXES = createVocabulary(
  '% st nd rd th am pm',
  MINUTE_UNITS,
  SECOND_UNITS,
);

/** True for a whole number of pool lengths. Long swims are even, which excludes 2025. */
export function isPoolDistance(value: number): boolean {
  const divisor = value < MIN_TOTAL_DISTANCE ? POOL_LENGTH : 2 * POOL_LENGTH;
  return value > 0 && value % divisor === 0 && value < 100_000;
}

/** Reads `100`, `100m`, `100's`, `12.5` or `100/75/50` at `start`. */
export function readDistances(
  tokens: Token[],
  start: number,
): DistanceList | null {
  const value = getNumber(tokens[start]);
  const poolList = readNumberList(tokens, start, isPoolDistance);
  if (!poolList && !(value >= MIN_DISTANCE && value < MIN_TOTAL_DISTANCE)) {
    return null;
  }
  const {values, end} = poolList ?? {values: [value], end: start + 1};
  const isHyphenated = tokens[end]?.text === '-' && isAttached(tokens[end + 1]);
  const suffixIndex = isHyphenated ? end + 1 : end;
  const suffix = tokens[suffixIndex];
  const isPlural =
    poolList !== null && isAttached(suffix) && isOneOf(suffix, PLURAL_SUFFIXES);
  if (isPlural || isOneOf(suffix, DISTANCE_UNITS)) {
    return {values, end: suffixIndex + 1, isPlural, isCertain: true};
  }
  return isOneOf(suffix, NON_DISTANCE_SUFFIXES)
    ? null
    : {values, end, isPlural, isCertain: poolList !== null};
}
