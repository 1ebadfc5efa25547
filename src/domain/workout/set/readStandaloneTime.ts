import type {Token} from '../tokens/tokenize';
import {
  includesOneOf,
  isLineEnd,
  isWord,
  omitBracketed,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  SECTION_WORDS,
  SWIM_WORDS,
} from '../tokens/vocabulary';
import {createTiming, selectCodes, type SetTiming} from './setTiming';
import {isBareList, type TimeList} from './timeLists';
import {findTimePhrases, type TimePhrase} from './timePhrases';

/** A time after more words than this is part of a sentence. */
const MAX_LEADING_WORDS = 4;
/** From `10:00 swim` up, the time is more likely a duration than an hour. */
const MIN_PLAIN_SWIM_SEC = 600;
/** Few practices start between 1:00 and 3:00, and many short swims last that long. */
const MIN_TIME_OF_DAY_SEC = 180;

const PER_REP_WORDS = createVocabulary('each every between per');
const PER_ROUND_WORDS = createVocabulary('round rounds set sets');

function isRestSet(
  tokens: Token[],
  {start, list, isBracketed}: TimePhrase,
): boolean {
  const isRoundNumber = tokens[start].text === 'r' && isBareList(list);
  const isPerRep =
    includesOneOf(tokens, PER_REP_WORDS) &&
    !includesOneOf(tokens, PER_ROUND_WORDS);
  const isRemark = isBracketed && omitBracketed(tokens).length > 0;
  return !isRoundNumber && !isPerRep && !isRemark;
}

/** True for `5:30-7:00` and `5:30 swim`, which say when the practice is. */
function mayBeStartTime(tokens: Token[], list: TimeList): boolean {
  const hasOnlySwim = tokens.every(
    ({text}) => text === 'swim' || !SWIM_WORDS.has(text),
  );
  return (
    list.hasRange ||
    (hasOnlySwim && list.durations[0].seconds < MIN_PLAIN_SWIM_SEC)
  );
}

/** True for `5:45 kick set` and `0:22:28 - swim`, which can be a timetable or a result. */
function mayNotBeDuration(tokens: Token[], {role, list}: TimePhrase): boolean {
  if (role === 'interval' || tokens[list.end - 1].kind !== 'clock') {
    return false;
  }
  const isLong = list.durations[0].seconds > MIN_TIME_OF_DAY_SEC;
  return role === 'rest'
    ? isLong && list.start === 0
    : isLong || includesOneOf(tokens, SECTION_WORDS);
}

function isTimedSwim(tokens: Token[], phrase: TimePhrase): boolean {
  const {start, end, list, role, isBracketed} = phrase;
  if (isBracketed || tokens[start].text === 'at') {
    return false;
  }
  const hasSwimWord = includesOneOf(tokens, SWIM_WORDS);
  const {form} = list.durations[0];
  if (role === 'interval' || form === 'clock' || form === 'bare') {
    return hasSwimWord && !mayBeStartTime(tokens, list);
  }
  return hasSwimWord || start === 0 || isLineEnd(tokens, end);
}

/**
 * Reads a line that has a time but no reps and no distance, such as
 * `rest 1:00` or `12 minute warm-up`. Null when the line is not a set.
 */
export function readStandaloneTime(tokens: Token[]): SetTiming | null {
  const [phrase, ...others] = findTimePhrases(tokens);
  if (
    !phrase ||
    tokens.slice(0, phrase.start).filter(isWord).length > MAX_LEADING_WORDS
  ) {
    return null;
  }
  const isSet =
    phrase.role === 'rest'
      ? isRestSet(tokens, phrase)
      : isTimedSwim(tokens, phrase);
  if (!isSet) {
    return null;
  }
  const timing = createTiming(tokens, phrase);
  const codes = selectCodes({
    missingReps: phrase.role === 'interval',
    mayNotBeDuration: mayNotBeDuration(tokens, phrase),
    severalTimes: others.some(({isBracketed}) => !isBracketed),
  });
  return {...timing, codes: [...timing.codes, ...codes]};
}
