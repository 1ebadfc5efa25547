import {findRepeatHead} from '../set/setHead';
import {hasMarkedInterval} from '../set/timePhrases';
import {markBrackets, pairBrackets, type Token} from '../tokens/tokenize';
import {isLineEnd, isOneOf, skipTokens} from '../tokens/tokenQueries';
import {CLOSING_BRACKETS, createVocabulary} from '../tokens/vocabulary';
import type {LaneValues} from '../types';
import {readRoundsCount} from './roundsCount';

export interface RoundsClosing {
  before: Token[];
  rounds: LaneValues | null;
  after: Token[];
}

/** The longest count, `x 5/4/3/2/1 rounds`, and a final period. */
const MAX_COUNT_TOKENS = 12;
const COUNT_SEPARATORS = createVocabulary(', - (');

/** Splits `tokens` around a bracket that closes an earlier line, and its count: `} x 3`. */
export function readClosingBracket(tokens: Token[]): RoundsClosing | null {
  const index = tokens.findIndex(
    token => !token.isBracketed && isOneOf(token, CLOSING_BRACKETS),
  );
  if (index < 0) {
    return null;
  }
  const count = readRoundsCount(
    tokens,
    skipTokens(tokens, index + 1, COUNT_SEPARATORS),
  );
  const isCountBracketed = count !== null && tokens[count.start].isBracketed;
  const end = isCountBracketed ? tokens.length : (count?.end ?? index + 1);
  // The bracket of "4x50 1) fly 2) back on 1:00" only numbers a list.
  if (
    !count &&
    index > 0 &&
    !isLineEnd(tokens, end) &&
    !isOneOf(tokens[end], CLOSING_BRACKETS)
  ) {
    return null;
  }
  return {
    before: tokens.slice(0, index),
    rounds: count?.rounds ?? null,
    after: isLineEnd(tokens, end) ? [] : tokens.slice(end),
  };
}

/** Reads sets whose count ends the line: `(4x50 on :50, 100 easy) x 3` or `4x50 on :50 x 3`. */
export function readTrailingRounds(
  tokens: Token[],
): {body: Token[]; rounds: LaneValues} | null {
  for (
    let index = Math.max(tokens.length - MAX_COUNT_TOKENS, 1);
    index < tokens.length;
    index++
  ) {
    const count = readRoundsCount(tokens, index);
    if (
      count &&
      isLineEnd(tokens, skipTokens(tokens, count.end, CLOSING_BRACKETS))
    ) {
      const lastIndex = skipTokens(tokens, index - 1, COUNT_SEPARATORS, -1);
      const isEnclosed = pairBrackets(tokens).get(0) === lastIndex;
      const body = isEnclosed
        ? markBrackets(tokens.slice(1, lastIndex))
        : tokens.slice(0, lastIndex + 1);
      const isRepeated = isEnclosed
        ? hasMarkedInterval(body) || findRepeatHead(body)
        : body.at(-1)?.kind === 'clock' && findRepeatHead(body);
      return isRepeated ? {body, rounds: count.rounds} : null;
    }
  }
  return null;
}
