import {formatClock} from 'domain/clockText';
import {formatSignedNumber} from 'domain/numberText';
import {getPracticeTotals} from 'domain/progress';
import {
  getClockDirection,
  getLastRepDurationSec,
  getSetDurationSec,
} from 'domain/swimSet';
import type {Block, SwimSet} from 'domain/types';

import {joinDetails} from './formats';
import {translate} from './translate';

/** Such as "2 × 100 free", "400 easy", "4 reps" or "Rest". */
export function describeSet(set: SwimSet): string {
  if (set.kind === 'rest') {
    return translate('lane.restTitle');
  }
  if (!set.label) {
    return translate('lane.reps', {count: set.reps});
  }
  return set.reps > 1 ? `${set.reps} × ${set.label}` : set.label;
}

/** Such as "2 × 100 free on 1:30", "Rest 1:00" or "400 easy". */
export function describeSetWithTiming(set: SwimSet): string {
  const interval = formatClock(set.intervalSec);
  switch (set.kind) {
    case 'timed':
      return `${describeSet(set)} ${translate('lane.onInterval', {interval})}`;
    case 'rest':
      return translate('lane.restFor', {interval});
    case 'untimed':
      return describeSet(set);
  }
}

/** Such as "Count up" or "Ends on your call". */
export function describeSetClock(set: SwimSet): string {
  return translate(
    set.kind === 'untimed'
      ? 'lane.onYourCall'
      : `lane.${getClockDirection(set)}`,
  );
}

/** Such as "Ladder −5 s, down to 1:15", or null when `set` has no ladder. */
export function describeLadder(set: SwimSet): string | null {
  if (set.kind !== 'timed' || set.ladderStepSec === 0) {
    return null;
  }
  return translate(
    set.ladderStepSec > 0 ? 'lane.ladderUp' : 'lane.ladderDown',
    {
      step: formatSignedNumber(set.ladderStepSec),
      last: formatClock(getLastRepDurationSec(set)),
    },
  );
}

export function describeLowerBound(
  time: string,
  isLowerBound: boolean,
): string {
  return isLowerBound ? translate('lane.atLeast', {time}) : time;
}

export function describeMinutes(seconds: number): string {
  return translate('lane.minutes', {
    minutes: Math.max(1, Math.round(seconds / 60)),
  });
}

/** Such as "16:00", "at least 16:00" or "Untimed". */
export function describeDuration(
  blocks: Block[],
  format: (seconds: number) => string = formatClock,
): string {
  const {durationSec, hasUntimedSets} = getPracticeTotals(blocks);
  return durationSec === 0
    ? translate('lane.untimedTitle')
    : describeLowerBound(format(durationSec), hasUntimedSets);
}

/** `describeDuration` for a narrow column: "16:00+" in place of "at least 16:00". */
export function describeCompactDuration(blocks: Block[]): string {
  const {durationSec, hasUntimedSets} = getPracticeTotals(blocks);
  return durationSec > 0 && hasUntimedSets
    ? `${formatClock(durationSec)}+`
    : describeDuration(blocks);
}

/** Such as "4 sets · 4 × 100 free on 1:20", by the timed set that takes longest. */
export function describeOverview(blocks: Block[]): string {
  const sets = blocks.flatMap(block => block.sets);
  const setCount = translate('lane.sets', {count: sets.length});
  const [mainSet] = sets
    .filter(set => set.kind === 'timed')
    .sort((a, b) => getSetDurationSec(b) - getSetDurationSec(a));
  return joinDetails(setCount, mainSet && describeSetWithTiming(mainSet));
}

export function describeRepCount(blocks: Block[]): string {
  return translate('lane.reps', {count: getPracticeTotals(blocks).repCount});
}
