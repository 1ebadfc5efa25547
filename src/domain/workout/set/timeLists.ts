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
  createVocabulary,
  DISTANCE_UNITS,
  PACE_WORDS,
  REST_WORDS,
} from '../tokens/vocabulary';
import {type Duration, readDuration, SECONDS_PER_MINUTE} from './durations';

/** One time, or one per lane. */
export interface TimeList extends TokenRange {
  durations: Duration[];
  /** True when a time is the first of a range, such as `1:30-1:40`. */
  hasRange: boolean;
  /** True when spaces or commas separate the times. */
  isSpaced: boolean;
  /** True when a time takes its minutes from the one before, as in `1:20/25/30`. */
  isAbbreviated: boolean;
}

const TWO_DIGITS = /^\d\d$/;
const RANGE_SEPARATORS = createVocabulary('- to');
const SEPARATE_TIME_SUFFIXES = createVocabulary('x', REST_WORDS, PACE_WORDS);

/** True for the `/100` of `1:30/100`, and for `/50m`. */
export function isPerDistanceSuffix(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.text === '/' &&
    isAttached(tokens[index + 1]) &&
    tokens[index - 1].kind !== 'number' &&
    (getNumber(tokens[index + 1]) === 100 ||
      isOneOf(tokens[index + 2], DISTANCE_UNITS))
  );
}

/** Extends `lower` over the rest of its range. Null when no range follows it. */
function readRange(tokens: Token[], lower: Duration): Duration | null {
  const separator = tokens[lower.end];
  const upperIndex = skipTokens(tokens, lower.end, RANGE_SEPARATORS);
  const upper =
    upperIndex > lower.end ? readDuration(tokens, upperIndex) : null;
  if (!upper) {
    return null;
  }
  const isLongerTime = upper.form !== 'bare' && upper.seconds > lower.seconds;
  if (
    !isLongerTime &&
    !(isAttached(separator) && isAttached(tokens[upperIndex]))
  ) {
    return null;
  }
  if (lower.form !== 'bare' || upper.form === 'clock') {
    return {...lower, end: upper.end};
  }
  const minutesSec = lower.seconds * SECONDS_PER_MINUTE;
  const isMinutes = upper.form === 'minutes' && minutesSec < upper.seconds;
  return {...upper, seconds: isMinutes ? minutesSec : lower.seconds};
}

function readNextItem(tokens: Token[], previous: Duration): Duration | null {
  const hasSlash = tokens[previous.end]?.text === '/';
  const hasComma = tokens[previous.end]?.text === ',';
  const start = hasSlash || hasComma ? previous.end + 1 : previous.end;
  const item = readDuration(tokens, start);
  if (!item || isPerDistanceSuffix(tokens, previous.end)) {
    return null;
  }
  if (hasSlash && isAttached(tokens[start])) {
    return item;
  }
  const suffix = tokens[item.end];
  const startsPhrase =
    item.form === 'bare'
      ? isWord(suffix)
      : isOneOf(suffix, SEPARATE_TIME_SUFFIXES);
  const areClocks = previous.form === 'clock' && item.form === 'clock';
  // Lanes are listed fastest first. Commas between falling times list reps.
  const isNextLane =
    areClocks && (!hasComma || item.seconds >= previous.seconds);
  return !startsPhrase && (hasSlash || isNextLane) ? item : null;
}

/** Gives `seconds` the minutes of `previousSec` when that brings the two closer. */
function inheritMinutes(seconds: number, previousSec: number): number {
  const inheritedSec =
    previousSec - (previousSec % SECONDS_PER_MINUTE) + seconds;
  const isCloser =
    Math.abs(inheritedSec - previousSec) < Math.abs(seconds - previousSec);
  return seconds < SECONDS_PER_MINUTE && isCloser ? inheritedSec : seconds;
}

/** Reads `1:30`, `1:30-35`, `1:20/1:30/1:45` or `3:00 3:15` at `start`. */
export function readTimeList(tokens: Token[], start: number): TimeList | null {
  let item = readDuration(tokens, start);
  if (!item) {
    return null;
  }
  const list: TimeList = {
    start,
    end: start,
    durations: [],
    hasRange: false,
    isSpaced: false,
    isAbbreviated: false,
  };
  while (item) {
    const range = readRange(tokens, item);
    const duration: Duration = range ?? item;
    const previous = list.durations.at(-1);
    const seconds =
      previous?.form === 'clock' && TWO_DIGITS.test(tokens[item.end - 1].text)
        ? inheritMinutes(duration.seconds, previous.seconds)
        : duration.seconds;
    const isAbbreviated = seconds > duration.seconds;
    list.durations.push(
      isAbbreviated ? {...duration, seconds, form: 'clock'} : duration,
    );
    list.hasRange ||= range !== null;
    list.isSpaced ||= previous !== undefined && tokens[list.end].text !== '/';
    list.isAbbreviated ||= isAbbreviated;
    list.end = duration.end;
    item = readNextItem(tokens, duration);
  }
  return list;
}

/** True when no time of `list` has a colon or a unit. */
export function isBareList({durations}: TimeList): boolean {
  return durations.every(({form}) => form === 'bare');
}
