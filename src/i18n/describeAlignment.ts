import {getAlignment} from 'domain/alignment';
import {formatSignedNumber} from 'domain/numberText';
import type {Lane} from 'domain/types';

import {formatNames} from './formats';
import {translate} from './translate';

/** Rounds `shiftMs` to tenths of a second, but never to zero. */
function formatShift(shiftMs: number): string {
  const tenths = Math.max(1, Math.round(Math.abs(shiftMs) / 100));
  return formatSignedNumber((Math.sign(shiftMs) * tenths) / 10);
}

function describeShifts(results: {name: string; shiftMs: number}[]): string {
  const distinctShifts = new Set(
    results.map(({shiftMs}) => formatShift(shiftMs)),
  );
  const shifts = [...distinctShifts].map(seconds => {
    const names = formatNames(
      results.filter(({shiftMs}) => formatShift(shiftMs) === seconds),
    );
    return translate('notices.shift', {names, seconds});
  });
  return translate('notices.moved', {shifts: shifts.join('; ')});
}

/** The message that reports the effect of Sync to :10 on `lanes` at `nowMs`. */
export function describeAlignment(lanes: Lane[], nowMs: number): string {
  const results = lanes.flatMap(lane => {
    const alignment = getAlignment(lane, nowMs);
    return alignment ? [{name: lane.name, ...alignment}] : [];
  });
  if (results.length === 0) {
    return translate('notices.nothingToAlign');
  }

  const shifted = results.filter(({shiftMs}) => shiftMs !== 0);
  const clamped = results.filter(({isClamped}) => isClamped);
  const sentences: string[] = [];
  if (shifted.length > 0) {
    sentences.push(describeShifts(shifted));
  }
  if (clamped.length > 0) {
    sentences.push(
      translate('notices.offMark', {
        count: clamped.length,
        names: formatNames(clamped),
      }),
    );
  }
  return sentences.join('. ') || translate('notices.alreadyAligned');
}
