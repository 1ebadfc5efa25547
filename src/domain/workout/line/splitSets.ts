import {isPoolDistance, readDistances} from '../set/distances';
import {findRepeatHead, readRepeatHead} from '../set/setHead';
import {findTimePhrases} from '../set/timePhrases';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isNumeric,
  isOneOf,
  isWord,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  LABEL_WORDS,
  OPENING_BRACKETS,
  PACE_WORDS,
} from '../tokens/vocabulary';

/** The text between two separators. */
interface Clause extends TokenRange {
  opening: 'repeat' | 'distance' | 'rest' | 'other';
  followsSequenceSeparator: boolean;
  hasInterval: boolean;
  /** True when a distance follows the interval, as in `8x50 on 1:00 - 25 fly`. */
  endsInBreakdown: boolean;
  /** True for reps and a distance, or a distance and a word; false for a subtotal. */
  hasSwim: boolean;
}

/** Separators that mean "and after that". A comma can also start a description. */
const SEQUENCE_SEPARATORS = createVocabulary('+ ; then');
const SEPARATORS = createVocabulary(', & and', SEQUENCE_SEPARATORS);

function isSeparator(token: Token): boolean {
  const isSpacedSlash = token.text === '/' && token.hasSpaceBefore;
  return !token.isBracketed && (isSpacedSlash || isOneOf(token, SEPARATORS));
}

function classifyOpening(
  tokens: Token[],
  startsWithRest: boolean,
): Clause['opening'] {
  const repeat = readRepeatHead(tokens, 0);
  if (repeat) {
    const hasBody =
      repeat.distances.length > 0 ||
      isOneOf(tokens[repeat.end], OPENING_BRACKETS);
    return hasBody ? 'repeat' : 'other';
  }
  const distances = readDistances(
    tokens,
    isOneOf(tokens[0], LABEL_WORDS) ? 1 : 0,
  );
  if (
    distances?.isCertain &&
    tokens.length > 1 &&
    !isOneOf(tokens[distances.end], PACE_WORDS)
  ) {
    return 'distance';
  }
  return startsWithRest ? 'rest' : 'other';
}

function readClause(lineTokens: Token[], start: number, end: number): Clause {
  const tokens = lineTokens.slice(start, end);
  const phrases = findTimePhrases(tokens);
  const interval = phrases.find(({role}) => role === 'interval');
  const startsWithRest = phrases[0]?.role === 'rest' && phrases[0].start === 0;
  const distances = readDistances(tokens, tokens.findIndex(isNumeric));
  return {
    start,
    end,
    opening: classifyOpening(tokens, startsWithRest),
    followsSequenceSeparator: isOneOf(
      lineTokens[start - 1],
      SEQUENCE_SEPARATORS,
    ),
    hasInterval: interval !== undefined,
    endsInBreakdown:
      interval !== undefined &&
      tokens.slice(interval.end).map(getNumber).some(isPoolDistance),
    hasSwim:
      findRepeatHead(tokens) !== null ||
      (distances !== null && isWord(tokens[distances.end] ?? tokens[0])),
  };
}

function startsNewSet(
  clause: Clause,
  previous: Clause,
  isList: boolean,
): boolean {
  const isSequence = isList || clause.followsSequenceSeparator;
  switch (clause.opening) {
    case 'repeat':
      return (
        previous.hasSwim || previous.hasInterval || previous.opening === 'rest'
      );
    case 'distance':
      return (
        previous.opening === 'rest' ||
        (previous.hasInterval &&
          (clause.hasInterval || (isSequence && !previous.endsInBreakdown)))
      );
    case 'rest':
      // Without an interval, the rest after `4x50` is the rest after each rep.
      return previous.hasInterval
        ? isSequence
        : isList && previous.opening === 'distance';
    default:
      return false;
  }
}

/**
 * Splits a line such as `4x50 on :50, 200 pull on 3:00` into its sets, and
 * leaves `4x100 on 1:30, 50 drill 50 swim` whole. With `isList`, as inside
 * rounds, every separator means "and after that".
 */
export function splitSets(tokens: Token[], isList: boolean): Token[][] {
  if (!tokens.some(isSeparator)) {
    return [tokens];
  }
  const separatorIndexes = [...tokens.keys()].filter(index =>
    isSeparator(tokens[index]),
  );
  const parts: Clause[] = [];
  [...separatorIndexes, tokens.length].forEach((end, index) => {
    const start = index === 0 ? 0 : separatorIndexes[index - 1] + 1;
    const clause = readClause(tokens, start, end);
    const part = parts.at(-1);
    if (!part || startsNewSet(clause, part, isList)) {
      parts.push(clause);
    } else {
      part.end = end;
      part.hasInterval ||= clause.hasInterval;
      part.hasSwim ||= clause.hasSwim;
    }
  });
  return parts.map(({start, end}) => tokens.slice(start, end));
}
