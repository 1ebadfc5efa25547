import {MAX_LABEL_LENGTH} from '../../limits';
import {countCodePoints} from '../../text';
import type {Token} from '../tokens/tokenize';
import {
  isAttached,
  isNumeric,
  isOneOf,
  isWord,
  joinTokens,
  skipTokens,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  LABEL_WORDS,
  PUNCTUATION,
  STROKE_WORDS,
} from '../tokens/vocabulary';
import type {SetDraft} from '../types';
import type {SetHead} from './setHead';

type SetDescription = Pick<SetDraft, 'labelSuffix' | 'note'>;

/** Restored to capitals. All other text is lowercase, however it was typed. */
const ABBREVIATIONS = createVocabulary(
  'im imo ez dps css rpe hr pb ri tt sdk uw afap scy scm lcm',
);
const WORD_JOINERS = createVocabulary('/ -');

function formatTokens(tokens: Token[]): string {
  const isSignedNumber =
    tokens[0]?.hasSpaceBefore && isNumeric(tokens[1]) && isAttached(tokens[1]);
  const start = isSignedNumber ? 0 : skipTokens(tokens, 0, PUNCTUATION);
  const end = skipTokens(tokens, tokens.length - 1, PUNCTUATION, -1) + 1;
  return joinTokens(
    tokens
      .slice(start, end)
      .map(token =>
        isOneOf(token, ABBREVIATIONS)
          ? {...token, text: token.text.toUpperCase()}
          : token,
      ),
  );
}

/** The text of the tokens outside `ranges`. */
export function formatRemainder(tokens: Token[], ranges: TokenRange[]): string {
  const sortedRanges = [...ranges].sort(
    (first, second) => first.start - second.start,
  );
  const parts: string[] = [];
  let index = 0;
  for (const {start, end} of sortedRanges) {
    if (start > index) {
      parts.push(formatTokens(tokens.slice(index, start)));
    }
    index = Math.max(index, end);
  }
  parts.push(formatTokens(tokens.slice(index)));
  return parts
    .filter(Boolean)
    .join(' ')
    .replace(/ ?\( \)/g, '')
    .trim();
}

/** The end of the word at `start`, including the rest of `drill/swim` or `free-back`. */
function findCompoundEnd(tokens: Token[], start: number): number {
  let end = start + 1;
  while (
    isOneOf(tokens[end], WORD_JOINERS) &&
    isAttached(tokens[end]) &&
    isWord(tokens[end + 1]) &&
    isAttached(tokens[end + 1])
  ) {
    end += 2;
  }
  return tokens[end]?.text === "'s" ? end + 1 : end;
}

/** The stroke words from `start` that fit in `maxLength` characters. */
function readStroke(
  tokens: Token[],
  start: number,
  maxLength: number,
): TokenRange {
  let end = start;
  while (isOneOf(tokens[end], end === start ? LABEL_WORDS : STROKE_WORDS)) {
    const nextEnd = findCompoundEnd(tokens, end);
    if (joinTokens(tokens.slice(start, nextEnd)).length > maxLength) {
      break;
    }
    end = nextEnd;
  }
  return {start, end};
}

/** The stroke follows the distance, or else is the one word before it: `Kick - 4 x 75`. */
function findStrokeIndex(tokens: Token[], head: SetHead): number {
  const index = skipTokens(tokens, head.end, PUNCTUATION);
  const hasOneWordPrefix = skipTokens(tokens, 1, PUNCTUATION) === head.start;
  return hasOneWordPrefix && !isOneOf(tokens[index], LABEL_WORDS) ? 0 : index;
}

/** Divides the words outside `usedRanges` between the label and the note. */
export function describeSet(
  tokens: Token[],
  head: SetHead | null,
  usedRanges: TokenRange[],
): SetDescription {
  if (!head || head.distances.length === 0) {
    const text = formatRemainder(tokens, usedRanges);
    return countCodePoints(text) <= MAX_LABEL_LENGTH
      ? {labelSuffix: text, note: ''}
      : {labelSuffix: '', note: text};
  }
  const distanceLength = Math.max(
    ...head.distances.map(distance => `${distance} `.length),
  );
  const stroke = readStroke(
    tokens,
    findStrokeIndex(tokens, head),
    MAX_LABEL_LENGTH - distanceLength,
  );
  return {
    labelSuffix: formatTokens(tokens.slice(stroke.start, stroke.end)),
    note: formatRemainder(tokens, [...usedRanges, stroke]),
  };
}
