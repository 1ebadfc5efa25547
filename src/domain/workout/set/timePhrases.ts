import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isAttached,
  isOneOf,
  isWord,
  skipTokens,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  BREAK_WORDS,
  BREATHING_WORDS,
  createVocabulary,
  DISTANCE_UNITS,
  INTERVAL_NOUNS,
  PACE_WORDS,
  REST_WORDS,
} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {readDuration} from './durations';
import {hasRestSuffix, MAX_GAP_SEC} from './restSuffix';
import {
  isBareList,
  isPerDistanceSuffix,
  readTimeList,
  type TimeList,
} from './timeLists';

type TimeRole = 'interval' | 'rest' | 'unmarked';

/** A time and the words around it that give it its role. */
export interface TimePhrase extends TokenRange {
  role: TimeRole;
  list: TimeList;
  /** True when brackets set the time apart from the head of its set. */
  isBracketed: boolean;
}

const INTERVAL_MARKERS = createVocabulary('@ on at off every', INTERVAL_NOUNS);
/** The words of an interval phrase, which are kept out of the note. */
const INTERVAL_WORDS = createVocabulary(
  '- leave leaving go going',
  INTERVAL_MARKERS,
);
const INTERVAL_SUFFIXES = createVocabulary('- off', INTERVAL_NOUNS);
const PREFIX_FILLERS = createVocabulary('the a an of for about approx : = ~');
const SUFFIX_FILLERS = createVocabulary('of extra .');
const REST_PREFIXES = createVocabulary('break pause', REST_WORDS);
const REST_SUFFIXES = createVocabulary('off', REST_WORDS, BREAK_WORDS);

/** Words before a time that is a goal or a result. */
const GOAL_PREFIXES = createVocabulary(`
  in hold holding held under sub goal target aim avg average averaging than
  went time times split base best pb css + <
`);
const PACE_SUFFIXES = createVocabulary('pace base');
const PACE_FILLERS = createVocabulary('is at @', PREFIX_FILLERS);
/** Words after a short time that is a difference between swims or swimmers. */
const GAP_SUFFIXES = createVocabulary('faster slower apart behind');
const TIME_OF_DAY_SUFFIXES = createVocabulary('am pm');
/** Words after a bare number that counts something other than time. */
const COUNT_SUFFIXES = createVocabulary(
  `% percent effort bpm hr rpe spm race goal speed strokes kicks breaths cycles
  sides st nd rd th x p 's`,
  DISTANCE_UNITS,
  PACE_WORDS,
);

/** True for `1:10 pace`; false for `on 1:30 pace 1:10`, where the pace is the shorter time. */
function hasPaceSuffix(tokens: Token[], {end, durations}: TimeList): boolean {
  if (!isOneOf(tokens[end], PACE_SUFFIXES)) {
    return false;
  }
  const next = readDuration(tokens, skipTokens(tokens, end + 1, PACE_FILLERS));
  if (
    !next ||
    next.form === 'bare' ||
    isOneOf(tokens[next.end], REST_SUFFIXES)
  ) {
    return true;
  }
  const [{seconds}] = durations;
  const mayBeRest = next.seconds <= MAX_GAP_SEC && next.seconds < seconds / 2;
  return mayBeRest || next.seconds >= seconds;
}

function isPaceOrTimeOfDay(tokens: Token[], list: TimeList): boolean {
  const {end, durations} = list;
  return (
    hasPaceSuffix(tokens, list) ||
    isOneOf(tokens[end], TIME_OF_DAY_SUFFIXES) ||
    (isOneOf(tokens[end], GAP_SUFFIXES) &&
      durations[0].seconds <= MAX_GAP_SEC) ||
    isPerDistanceSuffix(tokens, end) ||
    (tokens[end]?.text === 'per' && tokens[end + 1]?.kind === 'number')
  );
}

/** True for the numbers of `at 85%`, `@ 200 IM pace` and `breathe on 3`. */
function isCount(tokens: Token[], list: TimeList): boolean {
  const {start, end} = list;
  return (
    isBareList(list) &&
    (isOneOf(tokens[end], COUNT_SUFFIXES) ||
      (isPoolDistance(getNumber(tokens[start])) &&
        isWord(tokens[end]) &&
        isOneOf(tokens[end + 1], PACE_WORDS)) ||
      isOneOf(tokens[start - 1], BREATHING_WORDS) ||
      (isOneOf(tokens[start - 2], BREATHING_WORDS) &&
        tokens[start].text.length === 1))
  );
}

/** True for the `25s` of `odd 25s fast`. */
function isPluralDistance(tokens: Token[], {start}: TimeList): boolean {
  return (
    isPoolDistance(getNumber(tokens[start])) && tokens[start + 1]?.text === 's'
  );
}

/** The index of the rest word in `r:15`, `rest interval :15` or a leading `rest on 1:00`. */
function findRestPrefix(tokens: Token[], prefixIndex: number): number | null {
  const prefix = tokens[prefixIndex];
  const isConnector =
    isOneOf(prefix, INTERVAL_NOUNS) ||
    (prefixIndex === 1 && isOneOf(prefix, INTERVAL_WORDS));
  const index = isConnector ? prefixIndex - 1 : prefixIndex;
  return isOneOf(tokens[index], REST_PREFIXES) ? index : null;
}

/** Null when `list` is neither an interval nor a rest, and cannot be one. */
function classifyTime(
  tokens: Token[],
  list: TimeList,
  headEnd: number | undefined,
): (TokenRange & {role: TimeRole}) | null {
  if (isPaceOrTimeOfDay(tokens, list) || isCount(tokens, list)) {
    return null;
  }
  const {start, end} = list;
  const prefixIndex = skipTokens(tokens, start - 1, PREFIX_FILLERS, -1);
  const suffixIndex = skipTokens(tokens, end, SUFFIX_FILLERS);
  const prefix = tokens[prefixIndex];
  const suffix = tokens[suffixIndex];
  const hasMarker =
    isOneOf(prefix, INTERVAL_MARKERS) ||
    (prefixIndex === headEnd &&
      prefix.text === '/' &&
      isAttached(tokens[start]));

  if (hasRestSuffix(tokens, list, suffixIndex, hasMarker)) {
    return {role: 'rest', start, end: suffixIndex + 1};
  }
  const restIndex = findRestPrefix(tokens, prefixIndex);
  if (restIndex !== null) {
    return {role: 'rest', start: restIndex, end};
  }
  const hasNoun = isOneOf(suffix, INTERVAL_NOUNS);
  if (hasMarker || (hasNoun && !isBareList(list))) {
    return {
      role: 'interval',
      start: hasMarker
        ? skipTokens(tokens, prefixIndex - 1, INTERVAL_WORDS, -1) + 1
        : start,
      end: hasNoun ? skipTokens(tokens, end, INTERVAL_SUFFIXES) : end,
    };
  }
  const isTime =
    !isBareList(list) &&
    !isPluralDistance(tokens, list) &&
    !isOneOf(prefix, GOAL_PREFIXES);
  return isTime ? {role: 'unmarked', start, end} : null;
}

/** Finds each time in `tokens`, outside `head`, that can be an interval or a rest. */
export function findTimePhrases(
  tokens: Token[],
  head?: TokenRange,
): TimePhrase[] {
  const phrases: TimePhrase[] = [];
  const isHeadBracketed =
    head !== undefined && tokens[head.end - 1].isBracketed;
  let index = 0;
  while (index < tokens.length) {
    const isInHead = head && index >= head.start && index < head.end;
    const list = isInHead ? null : readTimeList(tokens, index);
    const phrase = list && classifyTime(tokens, list, head?.end);
    if (phrase) {
      const {role, start, end} = phrase;
      const isBracketed = tokens[index].isBracketed && !isHeadBracketed;
      phrases.push({role, start, end, list, isBracketed});
    }
    index = list ? list.end : index + 1;
  }
  return phrases;
}

export function getFirstSeconds({list}: TimePhrase): number {
  return list.durations[0].seconds;
}

/** True when `tokens` has a time after a marker such as `on` or `@`. */
export function hasMarkedInterval(tokens: Token[]): boolean {
  return findTimePhrases(tokens).some(({role}) => role === 'interval');
}
