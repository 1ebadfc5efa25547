import type {Token} from '../tokens/tokenize';
import {
  isAttached,
  isOneOf,
  isWord,
  omitBracketed,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  LEAD_IN_WORDS,
  PUNCTUATION,
} from '../tokens/vocabulary';
import {
  findRepeatHead,
  readCountHead,
  readDistanceHead,
  readRepeatHead,
  type SetHead,
} from './setHead';
import {findTimePhrases, hasMarkedInterval} from './timePhrases';

/** Symbols that join a number to a date, a range or a rep number. */
const NUMBER_JOINERS = createVocabulary('/ - . #');

function canStartHead(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const isJoined =
    isAttached(token) &&
    isOneOf(tokens[index - 1], NUMBER_JOINERS) &&
    !isWord(tokens[index - 2]);
  return token.kind === 'number' && !token.isBracketed && !isJoined;
}

function findFirstHead(tokens: Token[]): SetHead | null {
  let hasInterval: boolean | undefined;
  for (let index = 0; index < tokens.length; index++) {
    if (!canStartHead(tokens, index)) {
      continue;
    }
    const repeat = readRepeatHead(tokens, index);
    if (repeat) {
      return repeat;
    }
    hasInterval ??= hasMarkedInterval(tokens);
    const head =
      readCountHead(tokens, index, hasInterval) ??
      readDistanceHead(tokens, index, hasInterval);
    if (head) {
      return head;
    }
  }
  return null;
}

function isLeadIn(token: Token): boolean {
  return isWord(token)
    ? isOneOf(token, LEAD_IN_WORDS)
    : token.kind !== 'clock' && token.text !== '@';
}

/**
 * The first head outside brackets. After unknown words it counts only when a
 * time follows, because `last 25 fast` describes another set.
 */
function findLeadingHead(tokens: Token[]): SetHead | null {
  const head = findFirstHead(tokens);
  if (!head || omitBracketed(tokens.slice(0, head.start)).every(isLeadIn)) {
    return head;
  }
  const followsLabel = isOneOf(tokens[head.start - 1], PUNCTUATION);
  return findTimePhrases(tokens.slice(head.end)).length > 0
    ? {...head, isAmbiguous: head.isAmbiguous || !followsLabel}
    : null;
}

/** Reads the `4 x 75` of `300 - 4 x 75`, and keeps the subtotal out of the note. */
function readHeadAfterSubtotal(
  tokens: Token[],
  subtotal: SetHead,
): SetHead | null {
  const head =
    subtotal.form === 'distance'
      ? readRepeatHead(tokens, skipTokens(tokens, subtotal.end, PUNCTUATION))
      : null;
  return head && {...head, start: subtotal.start};
}

/** Chooses between the two heads of `400 pull as 4 x 100` and of `200 IM (4 x 50)`. */
function chooseHead(
  tokens: Token[],
  leading: SetHead,
  repeat: SetHead,
): SetHead {
  const hasOuterInterval = hasMarkedInterval(omitBracketed(tokens));
  const hasLaterInterval = hasMarkedInterval(tokens.slice(repeat.end));
  if (hasMarkedInterval(tokens.slice(0, repeat.start))) {
    return leading;
  }
  if (leading.form === 'repeat') {
    return {...leading, isAmbiguous: true};
  }
  if (tokens[repeat.start].isBracketed) {
    return hasLaterInterval && !hasOuterInterval ? repeat : leading;
  }

  return hasLaterInterval ? {...repeat, isAmbiguous: true} : leading;
}

/** Finds the reps and the distance among the numbers of a line. */
export function findSetHead(tokens: Token[]): SetHead | null {
  const leading = findLeadingHead(tokens);
  const headAfterSubtotal = leading && readHeadAfterSubtotal(tokens, leading);
  if (headAfterSubtotal) {
    return headAfterSubtotal;
  }
  const repeat = findRepeatHead(tokens);
  if (leading && repeat && leading.start < repeat.start) {
    return chooseHead(tokens, leading, repeat);
  }
  const isRemark =
    repeat && tokens[repeat.start].isBracketed && !hasMarkedInterval(tokens);
  return repeat && !isRemark ? repeat : leading;
}
