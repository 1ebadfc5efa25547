import {lightFormat} from 'date-fns/lightFormat';
import {uses24HourClock} from 'react-native-localize';

import {translate} from './translate';

/** The hour and minute of `timeMs`, on the device's 12- or 24-hour clock. */
export function formatHourAndMinute(timeMs: number): string {
  return lightFormat(timeMs, uses24HourClock() ? 'H:mm' : 'h:mm');
}

/** The second of `timeMs` as a pace clock shows it, such as ":30". */
export function formatSecondMark(timeMs: number): string {
  return lightFormat(timeMs, ':ss');
}

export function formatDate(timeMs: number): string {
  return new Date(timeMs).toLocaleDateString('en-US', {
    weekday: 'long',
    month: 'short',
    day: 'numeric',
  });
}

/** Joins the names of `items` as "A, B and C". */
export function formatNames(items: {name: string}[]): string {
  const names = items.map(item => item.name);
  return names.length < 2
    ? names.join('')
    : translate('common.listPair', {
        first: names.slice(0, -1).join(', '),
        last: names[names.length - 1],
      });
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
