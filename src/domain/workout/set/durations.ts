import {parseDuration} from '../../clockText';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isAttached,
  isNumeric,
  isOneOf,
  isWord,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  MINUTE_UNITS,
  NUMBER_WORDS,
  SECOND_UNITS,
  STROKE_WORDS,
} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';

export interface Duration {
  /** NaN when the time is malformed, as `1:75` is. Can be fractional. */
  seconds: number;
  /** A `bare` number is read as seconds here; its context can make it minutes. */
  form: 'bare' | 'clock' | 'minutes' | 'seconds';
  end: number;
}

export const SECONDS_PER_MINUTE = 60;
/** `2m` is minutes, and `15m` is meters. */
const MAX_ABBREVIATED_MINUTES = 9;
/** A smaller number before a stroke counts reps: `on 1 min 4 fly 4 back`. */
const MIN_TRAILING_SEC = 10;

const TIME_UNITS = createVocabulary('m', MINUTE_UNITS, SECOND_UNITS);
const SINGLE_MINUTE_WORDS = createVocabulary('the a every');
const FRACTION_FILLERS = createVocabulary('and & a');
const FRACTION_SECONDS = new Map([
  ['half', 30],
  ['quarter', 15],
]);
/** A colon, and the keys that are hit in its place. */
const CLOCK_SEPARATORS = createVocabulary(': . ; l');

function parseClock(text: string): number {
  const clockText = text.includes(':') ? text : text.replace(/\D/, ':');
  const fields = clockText.split(':');
  const seconds = Number(fields.pop());
  const minutes = fields.reduce(
    (total, field) => total * 60 + Number(field),
    0,
  );
  return minutes > 0 && seconds >= SECONDS_PER_MINUTE
    ? NaN
    : minutes * SECONDS_PER_MINUTE + seconds;
}

/** Completes a duration in minutes with the seconds at `start`, as in `1 min 30`. */
function readTrailingSeconds(
  tokens: Token[],
  start: number,
  minutes: number,
): Duration {
  const index = tokens[start]?.text === 'and' ? start + 1 : start;
  const seconds =
    NUMBER_WORDS.get(tokens[index]?.text) ?? getNumber(tokens[index]);
  const hasUnit = isOneOf(tokens[index + 1], SECOND_UNITS);
  const isBeforeStroke =
    isOneOf(tokens[index + 1], STROKE_WORDS) &&
    seconds >= MIN_TRAILING_SEC &&
    !isPoolDistance(seconds);
  const startsPhrase =
    !isAttached(tokens[index]) && isWord(tokens[index + 1]) && !isBeforeStroke;
  const minutesSec = minutes * SECONDS_PER_MINUTE;
  const fractionIndex = skipTokens(tokens, start, FRACTION_FILLERS);
  const fractionSec = FRACTION_SECONDS.get(tokens[fractionIndex]?.text);
  if (fractionSec && fractionIndex > start) {
    const end = fractionIndex + 1;
    return {seconds: minutesSec + fractionSec, form: 'minutes', end};
  }
  if (seconds < SECONDS_PER_MINUTE && (hasUnit || !startsPhrase)) {
    const end = index + (hasUnit ? 2 : 1);
    return {seconds: minutesSec + seconds, form: 'minutes', end};
  }
  return {seconds: minutesSec, form: 'minutes', end: start};
}

/** Reads `35 sec`, `12-minute` or `1m30s`, where `value` is the number at `start`. */
function readUnitDuration(
  tokens: Token[],
  start: number,
  value: number,
): Duration | null {
  const unitIndex = tokens[start + 1]?.text === '-' ? start + 2 : start + 1;
  const unit = tokens[unitIndex];
  if (isOneOf(unit, SECOND_UNITS)) {
    return {seconds: value, form: 'seconds', end: unitIndex + 1};
  }
  const isMinutes =
    isOneOf(unit, MINUTE_UNITS) ||
    (unit?.text === 'm' && value <= MAX_ABBREVIATED_MINUTES);
  return isMinutes ? readTrailingSeconds(tokens, unitIndex + 1, value) : null;
}

function readBareDuration(tokens: Token[], start: number): Duration {
  const separator = tokens[start + 1];
  const isMalformedClock =
    isOneOf(separator, CLOCK_SEPARATORS) &&
    isAttached(separator) &&
    isNumeric(tokens[start + 2]) &&
    isAttached(tokens[start + 2]);
  if (isMalformedClock) {
    return {seconds: NaN, form: 'bare', end: start + 3};
  }
  const value = getNumber(tokens[start]);
  const seconds = Number.isInteger(value)
    ? parseDuration(tokens[start].text)
    : value;
  return {seconds: seconds ?? NaN, form: 'bare', end: start + 1};
}

/** Reads `two minutes`, or the last word of `on the minute`. */
function readWordDuration(tokens: Token[], start: number): Duration | null {
  const {text} = tokens[start];
  const value = NUMBER_WORDS.get(text);
  if (value) {
    return readUnitDuration(tokens, start, value);
  }
  return MINUTE_UNITS.has(text) &&
    isOneOf(tokens[start - 1], SINGLE_MINUTE_WORDS)
    ? readTrailingSeconds(tokens, start + 1, 1)
    : null;
}

/** Reads the one duration at `start`. Any number can be one. */
export function readDuration(tokens: Token[], start: number): Duration | null {
  switch (tokens[start]?.kind) {
    case 'clock': {
      const end = isOneOf(tokens[start + 1], TIME_UNITS)
        ? start + 2
        : start + 1;
      return {seconds: parseClock(tokens[start].text), form: 'clock', end};
    }
    case 'number':
      return (
        readUnitDuration(tokens, start, getNumber(tokens[start])) ??
        readBareDuration(tokens, start)
      );
    case 'word':
      return readWordDuration(tokens, start);
    default:
      return null;
  }
}
