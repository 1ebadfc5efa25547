import type {Token} from '../tokens/tokenize';
import {
  includesOneOf,
  isAttached,
  isLineEnd,
  isOneOf,
  type TokenRange,
} from '../tokens/tokenQueries';
import {createVocabulary, INTERVAL_NOUNS} from '../tokens/vocabulary';
import {readDuration} from './durations';

interface LadderStep extends TokenRange {
  stepSec: number;
}

const CHANGE_WORDS = createVocabulary(`
  descend descending ascend ascending drop dropping add decrease decreasing
  increase increasing reduce reducing
`);
const SIGNS = createVocabulary('+ -');

/** Reads a sign and a number of seconds at `start`, however they are spaced. */
function readStep(tokens: Token[], start: number): LadderStep | null {
  const sign = tokens[start];
  const size = isOneOf(sign, SIGNS) ? readDuration(tokens, start + 1) : null;
  if (!size || !Number.isInteger(size.seconds)) {
    return null;
  }
  // Subtraction, because negation turns "-0" into negative zero.
  const stepSec = sign.text === '-' ? 0 - size.seconds : size.seconds;
  return {start, end: size.end, stepSec};
}

/** Reads a ` -5` or ` +:05` that follows the interval and ends the line. */
export function readLadder(
  tokens: Token[],
  intervalEnd: number,
): LadderStep | null {
  const step = readStep(tokens, intervalEnd);
  const isLadder =
    step !== null &&
    tokens[step.start].hasSpaceBefore &&
    isAttached(tokens[step.start + 1]) &&
    isLineEnd(tokens, step.end);
  return isLadder ? step : null;
}

/** True for what may mean a ladder: `on 1:30+5`, `on 1:30 -5 each`, `drop the interval`. */
export function mentionsLadder(tokens: Token[], intervalEnd: number): boolean {
  const step = readStep(tokens, intervalEnd);
  if (
    step &&
    (isAttached(tokens[step.start + 1]) || isLineEnd(tokens, step.end))
  ) {
    return true;
  }
  return tokens.some(
    (token, index) =>
      isOneOf(token, INTERVAL_NOUNS) &&
      includesOneOf(
        tokens.slice(Math.max(index - 2, 0), index + 2),
        CHANGE_WORDS,
      ),
  );
}
