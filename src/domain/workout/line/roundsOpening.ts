import {MIN_TOTAL_DISTANCE, POOL_LENGTH} from '../set/distances';
import {findSetHead} from '../set/findSetHead';
import {readRepeatHead} from '../set/setHead';
import {findTimePhrases, hasMarkedInterval} from '../set/timePhrases';
import {markBrackets, pairBrackets, type Token} from '../tokens/tokenize';
import {
  getNumber,
  includesOneOf,
  isLineEnd,
  isOneOf,
  isWord,
  omitBracketed,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  CLOSING_BRACKETS,
  createVocabulary,
  LEAD_IN_WORDS,
  NUMBER_WORDS,
  OPENING_BRACKETS,
  PUNCTUATION,
  SECTION_WORDS,
} from '../tokens/vocabulary';
import type {OpenRoundsStatement, RoundsScope} from '../types';
import {hasOnlyAmounts} from './headings';
import {readRoundsCount, type RoundsCount} from './roundsCount';

export interface RoundsOpening {
  statement: OpenRoundsStatement;
  /** The sets on the same line. For the `implicit` scope, the words that are not read. */
  body: Token[];
  /** True when brackets on this line delimit the sets, so that other sets can follow. */
  isEnclosed: boolean;
}

/** A count later in the line than this belongs to a sentence. */
const MAX_PREFIX_TOKENS = 12;

const THROUGH_WORDS = createVocabulary('thru through following follows');
const CONNECTORS = createVocabulary(
  'of the as : , - .',
  THROUGH_WORDS,
  CLOSING_BRACKETS,
);
const PREFIX_WORDS = createVocabulary(
  'repeat this all above whole entire',
  LEAD_IN_WORDS,
  THROUGH_WORDS,
);
const REMARK_WORDS = createVocabulary('with w');
const LIST_SEPARATORS = createVocabulary('+ ,');

/** True when `prefix` is a title or an instruction, and not a set or a sentence. */
function isRoundsPrefix(prefix: Token[]): boolean {
  const tokens = omitBracketed(prefix);
  const hasSwim = tokens.some(
    token =>
      token.kind === 'clock' ||
      (getNumber(token) >= POOL_LENGTH &&
        getNumber(token) < MIN_TOTAL_DISTANCE),
  );
  const isLabel = isOneOf(tokens.at(-1), PUNCTUATION);
  const words = tokens.filter(isWord);
  if (hasSwim) {
    // A subtotal: "600 - 3 x (4 x 50)".
    return isLabel && words.length === 0;
  }
  return (
    isLabel ||
    includesOneOf(words, SECTION_WORDS) ||
    words.every(
      word => isOneOf(word, PREFIX_WORDS) || NUMBER_WORDS.has(word.text),
    )
  );
}

function findLeadingCount(tokens: Token[]): RoundsCount | null {
  for (
    let index = 0;
    index < Math.min(tokens.length, MAX_PREFIX_TOKENS);
    index++
  ) {
    const count = readRoundsCount(tokens, index);
    if (count) {
      return isRoundsPrefix(tokens.slice(0, index)) ? count : null;
    }
  }
  return null;
}

/** True for `(4x50) on :55`; false for `(25 fly + 25 back) on 1:00`, which is one rep. */
function enclosesSets(inner: Token[], trailing: Token[]): boolean {
  const isOneRep =
    includesOneOf(inner, LIST_SEPARATORS) && hasMarkedInterval(trailing);
  return (
    hasMarkedInterval(inner) || (readRepeatHead(inner, 0) !== null && !isOneRep)
  );
}

/** True for the `4 x 50` of `2 x 4 x 50`; false for the `50 x-over` of `8 x 50 x-over`. */
function startsWithReps(tokens: Token[]): boolean {
  const head = readRepeatHead(tokens, 0);
  return (
    head !== null && (head.distances.length > 0 || head.reps[0] < POOL_LENGTH)
  );
}

function hasSet(tokens: Token[]): boolean {
  return !hasOnlyAmounts(tokens) && findSetHead(tokens) !== null;
}

type RoundsBody = Omit<RoundsOpening, 'statement'> & {scope: RoundsScope};

/** Reads `body`, which starts with an opening bracket. */
function readBracketedBody(
  body: Token[],
  isExplicit: boolean,
): RoundsBody | null {
  const closingIndex = pairBrackets(body).get(0);
  if (closingIndex === undefined) {
    return {scope: 'bracket', body: body.slice(1), isEnclosed: false};
  }
  const inner = markBrackets(body.slice(1, closingIndex));
  const trailing = body.slice(closingIndex + 1);
  if (enclosesSets(inner, trailing) || (isExplicit && hasSet(inner))) {
    return {scope: 'inline', body: [...inner, ...trailing], isEnclosed: true};
  }
  const reading = hasSet(inner) ? null : readPlainBody(trailing, isExplicit);
  return reading?.scope === 'implicit' ? {...reading, body} : reading;
}

function readPlainBody(body: Token[], isExplicit: boolean): RoundsBody | null {
  if (startsWithReps(body) || (isExplicit && hasSet(body))) {
    return {scope: 'inline', body, isEnclosed: false};
  }
  const isRemark =
    (body.at(-1)?.text === ':' || isOneOf(body[0], REMARK_WORDS)) &&
    isWord(body[0]) &&
    findTimePhrases(body).length === 0;
  return isExplicit || isRemark || isLineEnd(body, 0)
    ? {scope: 'implicit', body, isEnclosed: false}
    : null;
}

/** Reads the start of rounds: `3 rounds:`, `Main set 3x {`, `2 x (4 x 50 on :55)` or `{`. */
export function readRoundsOpening(tokens: Token[]): RoundsOpening | null {
  const startsWithBracket =
    isOneOf(tokens[0], OPENING_BRACKETS) && !tokens[0].isBracketed;
  const count = startsWithBracket ? null : findLeadingCount(tokens);
  if (!count && !startsWithBracket) {
    return null;
  }
  const bodyStart = count ? skipTokens(tokens, count.end, CONNECTORS) : 0;
  const header = tokens.slice(0, bodyStart);
  const isExplicit =
    Boolean(count?.isExplicit) ||
    includesOneOf(header, THROUGH_WORDS) ||
    header.at(-1)?.text === ':';
  const remainder = markBrackets(tokens.slice(bodyStart));
  const reading = isOneOf(remainder[0], OPENING_BRACKETS)
    ? readBracketedBody(remainder, isExplicit)
    : readPlainBody(remainder, isExplicit);
  if (!reading) {
    return null;
  }
  const {scope, body, isEnclosed} = reading;
  const canFollowSets =
    tokens.at(-1)?.text !== ':' &&
    (tokens[0].text === 'x' || header.some(({text}) => text === 'repeat'));
  const rounds = count?.rounds ?? null;
  return {
    statement: {type: 'openRounds', rounds, scope, canFollowSets},
    body,
    isEnclosed,
  };
}
