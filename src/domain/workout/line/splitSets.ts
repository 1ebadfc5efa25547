import {readDistances} from '../set/distances';
import {findRepeatHead, readRepeatHead} from '../set/setHead';
import {findTimePhrases} from '../set/timePhrases';
import type {Token} from '../tokens/tokenize';
import {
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
  hasInterval: boolean;
  /** True for reps and a distance, or a distance and a word; false for a subtotal. */
  hasSwim: boolean;
}

/** Separators that mean "and after that". A comma can also start a description. */
const SEQUENCE_SEPARATORS = createVocabulary('+ ; then');
const SEPARATORS = createVocabulary(', & and', SEQUENCE_SEPARATORS);

function isSeparator(tokens: Token[], index: number): boolean {
  const token = tokens[index];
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
  const startsWithRest = phrases[0]?.role === 'rest' && phrases[0].start === 0;
  const distances = readDistances(tokens, tokens.findIndex(isNumeric));
  return {
    start,
    end,
    opening: classifyOpening(tokens, startsWithRest),
    hasInterval: phrases.some(({role}) => role === 'interval'),
    hasSwim:
      findRepeatHead(tokens) !== null ||
      (distances !== null && isWord(tokens[distances.end] ?? tokens[0])),
  };
}

function startsNewSet(
  clause: Clause,
  previous: Clause,
  isSequence: boolean,
): boolean {
  switch (clause.opening) {
    case 'repeat':
      return (
        previous.hasSwim || previous.hasInterval || previous.opening === 'rest'
      );
    case 'distance':
      return (
        previous.opening === 'rest' ||
        (previous.hasInterval && (isSequence || clause.hasInterval))
      );
    case 'rest':
      return previous.hasInterval && isSequence;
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
  const separatorIndexes = [...tokens.keys()].filter(index =>
    isSeparator(tokens, index),
  );
  if (separatorIndexes.length === 0) {
    return [tokens];
  }
  const parts: Clause[] = [];
  [...separatorIndexes, tokens.length].forEach((end, index) => {
    const start = index === 0 ? 0 : separatorIndexes[index - 1] + 1;
    const clause = readClause(tokens, start, end);
    const part = parts.at(-1);
    const isSequence =
      isList || isOneOf(tokens[start - 1], SEQUENCE_SEPARATORS);
    if (!part || startsNewSet(clause, part, isSequence)) {
      parts.push(clause);
    } else {
      part.end = end;
      part.hasInterval ||= clause.hasInterval;
      part.hasSwim ||= clause.hasSwim;
    }
  });
  return parts.map(({start, end}) => tokens.slice(start, end));
}
