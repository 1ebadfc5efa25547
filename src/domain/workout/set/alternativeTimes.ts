import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isLineEnd,
  isNumeric,
  isOneOf,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  ALTERNATION_WORDS,
  CLOSING_BRACKETS,
  createVocabulary,
  OPENING_BRACKETS,
  PACE_WORDS,
  STROKE_WORDS,
} from '../tokens/vocabulary';
import type {SetHead} from './setHead';
import {MIN_BARE_INTERVAL_SEC} from './setTiming';
import {getFirstSeconds, type TimePhrase} from './timePhrases';

/** A bare number in brackets from here up is a subtotal. */
const MIN_SUBTOTAL = 100;
/** A longer time in brackets than this many intervals is a running total. */
const MAX_INTERVAL_RATIO = 2;

const ALTERNATIVE_SEPARATORS = createVocabulary(', or');
const NUMBER_ENDINGS = createVocabulary(
  '/ for',
  ALTERNATIVE_SEPARATORS,
  CLOSING_BRACKETS,
);
const CONDITION_PREFIXES = createVocabulary(
  'or fins',
  ALTERNATION_WORDS,
  STROKE_WORDS,
);
const CONDITION_SUFFIXES = createVocabulary('for if with w');

/** True for the `(50, 55)` of `on 45 (50, 55)`. */
function hasBracketedNumbers(tokens: Token[], interval: TimePhrase): boolean {
  const {end} = interval;
  const value = getNumber(tokens[end + 1]);
  return (
    isOneOf(tokens[end], OPENING_BRACKETS) &&
    isOneOf(tokens[end + 2], NUMBER_ENDINGS) &&
    value > getFirstSeconds(interval) &&
    value < MIN_SUBTOTAL
  );
}

/** True for the 55 of `on 45 or 55`, `on 45, 55` and `on 45 (55)`. */
export function hasBareAlternative(
  tokens: Token[],
  interval: TimePhrase,
): boolean {
  const index = skipTokens(tokens, interval.end, ALTERNATIVE_SEPARATORS);
  if (tokens[index]?.kind !== 'number') {
    return hasBracketedNumbers(tokens, interval);
  }
  return (
    getNumber(tokens[index]) >= MIN_BARE_INTERVAL_SEC &&
    (tokens[interval.end].text === 'or' ||
      isLineEnd(tokens, index + 1) ||
      isNumeric(tokens[skipTokens(tokens, index + 1, ALTERNATIVE_SEPARATORS)]))
  );
}

/**
 * True when `other` may be the interval of some lanes or reps. A time in
 * brackets is a note, unless it has a condition or is too slow to be a goal.
 */
export function isAlternativeTime(
  tokens: Token[],
  other: TimePhrase,
  interval: TimePhrase,
  head: SetHead,
): boolean {
  if (other.role !== 'unmarked') {
    return other.role === 'interval';
  }
  const prefix = tokens[other.start - 1];
  const ratio = getFirstSeconds(other) / getFirstSeconds(interval);
  if (!other.isBracketed) {
    return ratio >= 1 || !isOneOf(prefix, PACE_WORDS);
  }
  return (
    isOneOf(prefix, CONDITION_PREFIXES) ||
    isOneOf(tokens[other.end], CONDITION_SUFFIXES) ||
    (ratio > 1 && ratio <= MAX_INTERVAL_RATIO && ratio !== head.reps[0])
  );
}
