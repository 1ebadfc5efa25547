import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isLineEnd,
  isOneOf,
  isWord,
  omitBracketed,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  PACE_WORDS,
  PUNCTUATION,
  SWIM_WORDS,
} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {SECONDS_PER_MINUTE} from './durations';
import {MAX_GAP_SEC} from './restSuffix';
import type {SetHead} from './setHead';
import {MIN_BARE_INTERVAL_SEC} from './setTiming';
import {isBareList} from './timeLists';
import type {TimePhrase} from './timePhrases';

/** Intervals are multiples of this, and results usually are not. */
const INTERVAL_STEP_SEC = 5;

/** Words that leave a time after them an interval, as `maintain` and `wait` do not. */
const DESCRIPTION_WORDS = createVocabulary(
  `descend descending desc ascend fins paddles buoy snorkel board order dps
  aerobic threshold out effort`,
  SWIM_WORDS,
);
const STATIONARY_WORDS = createVocabulary('vertical vk wall tread treading');
const QUALIFIERS = createVocabulary('goal target avg average between recovery');
const COMPARATIVES = createVocabulary('faster better less under');
const RATE_WORDS = createVocabulary('per each a every');
const RATE_NOUNS = createVocabulary('hundred length lap');
const NON_REST_PREFIXES = createVocabulary('no without the extra');

function followsUnknownWord(
  tokens: Token[],
  {start}: TimePhrase,
  head: SetHead,
): boolean {
  const index = tokens[start - 1]?.text === '/' ? start - 2 : start - 1;
  return (
    index >= head.end &&
    isWord(tokens[index]) &&
    !isOneOf(tokens[index], DESCRIPTION_WORDS)
  );
}

/** True for `1:10 goal`, `1:10 or faster`, and `1:30 each 100` on another distance. */
function hasQualifier(
  tokens: Token[],
  {end}: TimePhrase,
  head: SetHead,
): boolean {
  const next = tokens[end + 1];
  if (isOneOf(tokens[end], RATE_WORDS)) {
    const distance = getNumber(next);
    const isOtherDistance =
      isOneOf(next, RATE_NOUNS) ||
      (isPoolDistance(distance) && distance !== head.distances[0]);
    return (
      isOtherDistance &&
      (tokens[end].text === 'per' || isLineEnd(tokens, end + 2))
    );
  }
  return tokens[end]?.text === 'or'
    ? isOneOf(next, COMPARATIVES)
    : isOneOf(tokens[end], QUALIFIERS) && isLineEnd(tokens, end + 1);
}

/** True for `4x50 @ 1:30 base :45`, where 1:30 can be the pace per 100. */
function mayBePacePer100(
  tokens: Token[],
  {end}: TimePhrase,
  head: SetHead,
): boolean {
  return isOneOf(tokens[end], PACE_WORDS) && head.distances[0] < 100;
}

/** True for the 30 of `on 1 min 30 descending`. */
function mayHaveTrailingSeconds(tokens: Token[], {list}: TimePhrase): boolean {
  const value = getNumber(tokens[list.end]);
  return (
    list.durations[0].form === 'minutes' &&
    value < SECONDS_PER_MINUTE &&
    value % INTERVAL_STEP_SEC === 0
  );
}

function isAmbiguousUnmarkedTime(
  tokens: Token[],
  phrase: TimePhrase,
  head: SetHead,
  endsLine: boolean,
): boolean {
  const [{seconds, form}] = phrase.list.durations;
  const followsHead =
    skipTokens(tokens, head.end, PUNCTUATION) === phrase.start;
  if (head.distances.length === 0) {
    return !followsHead;
  }
  return (
    form !== 'clock' ||
    seconds < MAX_GAP_SEC ||
    seconds % INTERVAL_STEP_SEC !== 0 ||
    !(endsLine || followsHead) ||
    isOneOf(tokens[phrase.end], STATIONARY_WORDS) ||
    followsUnknownWord(tokens, phrase, head)
  );
}

function isAmbiguousMarkedTime(
  tokens: Token[],
  phrase: TimePhrase,
  head: SetHead,
  endsLine: boolean,
): boolean {
  const {list} = phrase;
  const value = getNumber(tokens[list.start]);
  const mayBeRepOrDistance =
    isBareList(list) &&
    (value < MIN_BARE_INTERVAL_SEC || isPoolDistance(value));
  return tokens[list.start - 1]?.text === 'at'
    ? mayBeRepOrDistance ||
        (head.form !== 'count' && followsUnknownWord(tokens, phrase, head))
    : mayBeRepOrDistance && !endsLine;
}

/** True when `phrase` may well be something other than the interval. */
export function isAmbiguousTime(
  tokens: Token[],
  phrase: TimePhrase,
  head: SetHead,
): boolean {
  if (
    phrase.isBracketed ||
    hasQualifier(tokens, phrase, head) ||
    mayBePacePer100(tokens, phrase, head) ||
    mayHaveTrailingSeconds(tokens, phrase)
  ) {
    return true;
  }
  const endsLine = isLineEnd(omitBracketed(tokens.slice(phrase.end)), 0);
  return phrase.role === 'unmarked'
    ? isAmbiguousUnmarkedTime(tokens, phrase, head, endsLine)
    : isAmbiguousMarkedTime(tokens, phrase, head, endsLine);
}

export function mentionsRest(tokens: Token[]): boolean {
  return tokens.some(
    ({text}, index) =>
      text === 'rest' && !isOneOf(tokens[index - 1], NON_REST_PREFIXES),
  );
}
