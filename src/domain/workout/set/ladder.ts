import type {Token} from '../tokens/tokenize';
import {
  includesOneOf,
  isAttached,
  isLineEnd,
  isOneOf,
  skipTokens,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  INTERVAL_NOUNS,
  PACE_WORDS,
  SECTION_WORDS,
} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {readDuration} from './durations';

interface LadderStep extends TokenRange {
  stepSec: number;
}

const STEP_WORDS = createVocabulary(`
  minus plus drop drops dropping add adding subtract subtracting take taking cut
  decrease decreasing increase increasing reduce reducing down up
`);
const CHANGE_WORDS = createVocabulary(`
  descend descending descends ascend ascending drop drops dropping add decrease
  decreases decreasing increase increases increasing reduce reducing gets
`);
const STEP_FILLERS = createVocabulary('by off');
const PER_REP_WORDS = createVocabulary('each per every');
const STEP_SUFFIXES = createVocabulary(
  'a for off on after if , ; . ) ]',
  PER_REP_WORDS,
);
const COMPARATIVES = createVocabulary('less more faster slower quicker');
/** Words before a signed number that offsets a goal: `hold PB +5`. */
const GOAL_WORDS = createVocabulary('pb pr best css goal time', PACE_WORDS);
const SIGNS = createVocabulary('+ -');
const STEP_TERMS = createVocabulary('+ -', STEP_WORDS, COMPARATIVES);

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

/** True when the token at `index` is a sign, and not the dash of `1-4` or `fly - 4`. */
function isStepSign(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    isOneOf(tokens[index], SIGNS) &&
    (isAttached(tokens[index + 1]) || previous.text === '(') &&
    (!isAttached(tokens[index]) || previous.kind === 'symbol') &&
    !isOneOf(previous, GOAL_WORDS)
  );
}

/** Reads the 5 of `(-5)`, `minus 5 each rep` or `5 sec less each` at `start`. */
function readStepSize(
  tokens: Token[],
  start: number,
  intervalEnd: number,
): TokenRange | null {
  const size = readDuration(tokens, start);
  if (!size || isPoolDistance(tokens[start].value)) {
    return null;
  }
  const {end} = size;
  const prefixIndex = skipTokens(tokens, start - 1, STEP_FILLERS, -1);
  const hasPrefix =
    (isOneOf(tokens[prefixIndex], STEP_WORDS) &&
      !isOneOf(tokens[prefixIndex - 1], SECTION_WORDS)) ||
    (start > intervalEnd && isStepSign(tokens, start - 1));
  const isStep = hasPrefix
    ? end === tokens.length || isOneOf(tokens[end], STEP_SUFFIXES)
    : isOneOf(tokens[end], COMPARATIVES) &&
      isOneOf(tokens[end + 1], PER_REP_WORDS);
  return isStep ? {start, end} : null;
}

/** Finds what may be a ladder step in a form that `readLadder` does not accept. */
export function findUnreadStep(
  tokens: Token[],
  interval: TokenRange,
): TokenRange | null {
  const step = readStep(tokens, interval.end);
  if (
    step &&
    (isAttached(tokens[step.start + 1]) || isLineEnd(tokens, step.end))
  ) {
    return step;
  }
  if (!includesOneOf(tokens, STEP_TERMS)) {
    return null;
  }
  for (let index = 1; index < tokens.length; index++) {
    const isInInterval = index >= interval.start && index < interval.end;
    const size = isInInterval
      ? null
      : readStepSize(tokens, index, interval.end);
    if (size) {
      return size;
    }
  }
  return null;
}

/** True for `drop the interval` and `descending send-off`. */
export function mentionsIntervalChange(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      isOneOf(token, INTERVAL_NOUNS) &&
      includesOneOf(
        tokens.slice(Math.max(index - 2, 0), index + 2),
        CHANGE_WORDS,
      ),
  );
}
