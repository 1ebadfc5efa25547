import {lightFormat} from 'date-fns/lightFormat';

import {INTERVAL_SEC_BOUNDS, isWithin} from './limits';

const SECONDS_PER_HOUR = 3600;
const SECONDS_ONLY = /^\d{1,2}$/;
/** The separator is optional because the number pad has no colon. */
const MINUTES_AND_SECONDS = /^(\d{0,2})\s*[:.,]?\s*(\d{2})$/;

/** Formats `seconds` as m:ss, or as h:mm:ss from one hour up. */
export function formatClock(seconds: number): string {
  const hours = Math.floor(seconds / SECONDS_PER_HOUR);
  // A local date: an epoch timestamp would include the time zone's offset.
  const date = new Date(2000, 0, 1, 0, 0, seconds % SECONDS_PER_HOUR);
  return hours > 0
    ? `${hours}:${lightFormat(date, 'mm:ss')}`
    : lightFormat(date, 'm:ss');
}

export const INTERVAL_BOUNDS_TEXT = {
  min: formatClock(INTERVAL_SEC_BOUNDS.min),
  max: formatClock(INTERVAL_SEC_BOUNDS.max),
};

/** Parses `text` as seconds, with no bounds. Returns null when it is malformed. */
export function parseDuration(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (SECONDS_ONLY.test(normalizedText)) {
    return Number(normalizedText);
  }
  const match = MINUTES_AND_SECONDS.exec(normalizedText);
  if (!match) {
    return null;
  }
  const minutes = Number(match[1]);
  const seconds = Number(match[2]);
  return minutes > 0 && seconds >= 60 ? null : minutes * 60 + seconds;
}

/** Parses `text` as an interval. Returns null when it is malformed or out of bounds. */
export function parseInterval(text: string): number | null {
  const seconds = parseDuration(text);
  return seconds !== null && isWithin(seconds, INTERVAL_SEC_BOUNDS)
    ? seconds
    : null;
}
