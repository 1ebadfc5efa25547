import {clamp, INTERVAL_SEC_BOUNDS} from './limits';
import type {ClockDirection, SwimSet} from './types';

/** The size of one crown detent, or one minus or plus tap, on an interval. */
export const INTERVAL_INCREMENT_SEC = 5;

export function createSwimSet(id: string): SwimSet {
  return {
    id,
    kind: 'timed',
    reps: 4,
    intervalSec: 90,
    direction: 'up',
    ladderStepSec: 0,
    minIntervalSec: INTERVAL_SEC_BOUNDS.min,
  };
}

export function getSetStepCount(set: SwimSet): number {
  return set.kind === 'rest' || set.kind === 'untimed' ? 1 : set.reps;
}

/** The duration of the 0-based `rep` of `set`, with its ladder applied. */
export function getRepDurationSec(set: SwimSet, rep: number): number {
  if (set.kind === 'untimed') {
    return 0;
  }
  const ladderSec = set.intervalSec + rep * set.ladderStepSec;
  return Math.min(
    Math.max(ladderSec, set.minIntervalSec),
    INTERVAL_SEC_BOUNDS.max,
  );
}

/** The time from the start of `set` to the start of its 0-based `rep`. */
export function getRepOffsetSec(set: SwimSet, rep: number): number {
  let offsetSec = 0;
  for (let earlierRep = 0; earlierRep < rep; earlierRep++) {
    offsetSec += getRepDurationSec(set, earlierRep);
  }
  return offsetSec;
}

export function getSetDurationSec(set: SwimSet): number {
  return getRepOffsetSec(set, getSetStepCount(set));
}

export function getLastRepDurationSec(set: SwimSet): number {
  return getRepDurationSec(set, getSetStepCount(set) - 1);
}

/** The value that a clock must have room for during `set`. */
export function getLongestDisplaySec(set: SwimSet): number {
  return set.kind === 'untimed'
    ? INTERVAL_SEC_BOUNDS.max
    : Math.max(set.intervalSec, getLastRepDurationSec(set));
}

export function getClockDirection(set: SwimSet): ClockDirection {
  switch (set.kind) {
    case 'rest':
      return 'down';
    case 'untimed':
      return 'up';
    default:
      return set.direction;
  }
}

/** Lowers `minIntervalSec` to `intervalSec` when it is above it. */
export function clampMinInterval(set: SwimSet): SwimSet {
  return {
    ...set,
    minIntervalSec: Math.min(set.minIntervalSec, set.intervalSec),
  };
}

/** Sets `intervalSec`, clamped to its bounds, and keeps `minIntervalSec` at or below it. */
export function changeInterval(set: SwimSet, intervalSec: number): SwimSet {
  return clampMinInterval({
    ...set,
    intervalSec: clamp(intervalSec, INTERVAL_SEC_BOUNDS),
  });
}
