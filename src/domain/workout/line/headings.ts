import {isPoolDistance, MIN_TOTAL_DISTANCE} from '../set/distances';
import {findSetHead} from '../set/findSetHead';
import {findRepeatHead} from '../set/setHead';
import {hasMarkedInterval} from '../set/timePhrases';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  includesOneOf,
  isNumeric,
  isOneOf,
  isWord,
  omitBracketed,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  GROUP_NAMES,
  LABEL_WORDS,
  REST_WORDS,
  SECTION_WORDS,
  UNITS,
} from '../tokens/vocabulary';
import {hasDate} from './dates';

const MAX_TITLE_WORDS = 4;
const MAX_DAY_OF_MONTH = 31;

const TOTAL_WORDS = createVocabulary('total totals subtotal yardage');
const AMOUNT_WORDS = createVocabulary(
  'grand sub set workout distance time approx about',
  TOTAL_WORDS,
  UNITS,
);
/** Words that end a title even after a distance: `200 IM day`. */
const TITLE_NOUNS = createVocabulary('workout session week day pool course');
/** Words that name a whole practice or the people in it. */
const PRACTICE_WORDS = createVocabulary(
  `practice training morning afternoon evening masters squad team club group
  senior seniors junior juniors coach`,
  TITLE_NOUNS,
);
const SUBTOTAL_TITLES = createVocabulary('main mainset set preset');
/** Words that are a title on their own: `Kick`, `Swim down`, `Gold`. */
const TITLE_WORDS = createVocabulary(
  `swim kick pull drill drills sprint sprints technique speed endurance aerobic
  threshold work loosen down`,
  GROUP_NAMES,
);
/** Words of an instruction such as `fins for this set`, which is not a title. */
const SENTENCE_WORDS = createVocabulary(
  'this each every all whole entire between if your will is for',
  REST_WORDS,
);
const REPETITION_WORDS = createVocabulary('rounds times repeat twice x');
const TITLE_ENDINGS = createVocabulary(': , ( .');

/** True when the only words of `tokens` are units and the like: `900 yds, 11:15 min`. */
export function hasOnlyAmounts(tokens: Token[]): boolean {
  return tokens.every(token =>
    isWord(token) ? isOneOf(token, AMOUNT_WORDS) : token.text !== '@',
  );
}

/** True for `Total: 3,200 yards`, `2800 total` and `(1500 total)`. */
export function isTotal(tokens: Token[]): boolean {
  const index = tokens.findIndex(token => isOneOf(token, TOTAL_WORDS));
  return (
    index >= 0 &&
    tokens[index].isBracketed === tokens[0].isBracketed &&
    hasOnlyAmounts(tokens.slice(0, index)) &&
    !includesOneOf(tokens, LABEL_WORDS) &&
    !findRepeatHead(tokens) &&
    !hasMarkedInterval(tokens)
  );
}

/** True for a long distance and nothing else, such as `3100 meters`. */
export function isUnlabeledTotal(tokens: Token[]): boolean {
  return (
    getNumber(tokens.find(isNumeric)) >= 2 * MIN_TOTAL_DISTANCE &&
    hasOnlyAmounts(tokens)
  );
}

/** The words before the first number or punctuation mark. */
function getLeadingWords(tokens: Token[]): Token[] {
  const end = tokens.findIndex(
    token =>
      isNumeric(token) ||
      isOneOf(token, TITLE_ENDINGS) ||
      (token.text === '-' && token.hasSpaceBefore),
  );
  return (end < 0 ? tokens : tokens.slice(0, end)).filter(isWord);
}

function isShortPhrase(words: Token[]): boolean {
  return (
    words.length <= MAX_TITLE_WORDS && !includesOneOf(words, SENTENCE_WORDS)
  );
}

/** True when `tokens` starts with the name of a part of a practice: `Cool down: 200`. */
export function startsWithSection(tokens: Token[]): boolean {
  const words = getLeadingWords(tokens);
  return isShortPhrase(words) && includesOneOf(words, SECTION_WORDS);
}

/** True for `Main set: 1600`, `Kick set - 20 min` and `== Warm-up: 600`. */
function isSectionWithSubtotal(tokens: Token[]): boolean {
  return (
    startsWithSection(tokens) &&
    (tokens[0].text === '=' ||
      includesOneOf(getLeadingWords(tokens), SUBTOTAL_TITLES)) &&
    hasOnlyAmounts(tokens.slice(tokens.findIndex(isNumeric)))
  );
}

/** True for a title whose numbers could pass for a set: `Jan 25`, `60 minute practice`. */
export function isNumberedTitle(lineTokens: Token[]): boolean {
  if (findRepeatHead(lineTokens)) {
    return false;
  }
  const tokens = omitBracketed(lineTokens);
  const isDated = hasDate(tokens);
  if (!isDated && !includesOneOf(tokens, PRACTICE_WORDS)) {
    return isSectionWithSubtotal(tokens);
  }
  const head = findSetHead(tokens);
  if (!head) {
    return !includesOneOf(tokens, REST_WORDS);
  }
  const isShortSwim =
    head.distances[0] < MIN_TOTAL_DISTANCE &&
    !isOneOf(tokens.at(-1), TITLE_NOUNS);
  const isSet = isDated
    ? isShortSwim && head.distances[0] > MAX_DAY_OF_MONTH
    : isShortSwim || hasMarkedInterval(tokens);
  return !isSet;
}

/** True for `5:30am warm up 400`, whose distance a title would hide. */
export function isTimetableSet(tokens: Token[]): boolean {
  return (
    tokens[0].kind === 'clock' &&
    omitBracketed(tokens).map(getNumber).some(isPoolDistance)
  );
}

/** True when `tokens`, which is not a set, has the form of a title. */
export function isTitle(tokens: Token[]): boolean {
  const words = omitBracketed(tokens).filter(isWord);
  const hasTitleForm =
    tokens[0].text === '=' ||
    tokens.at(-1)?.text === ':' ||
    startsWithSection(tokens) ||
    (isShortPhrase(words) && isNumberedTitle(tokens)) ||
    (isWord(tokens[0]) && words.every(word => isOneOf(word, TITLE_WORDS)));
  // A title gets no diagnostic, so it must not hide an interval or rounds.
  return (
    hasTitleForm &&
    !hasMarkedInterval(tokens) &&
    !includesOneOf(tokens, REPETITION_WORDS)
  );
}
