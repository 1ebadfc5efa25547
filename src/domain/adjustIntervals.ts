import {clamp, INTERVAL_SEC_BOUNDS, isWithin} from './limits';
import {changeInterval} from './swimSet';
import type {Block, SwimSet} from './types';

export const ADJUSTMENT_UNITS = ['perRep', 'perHundred'] as const;
export type AdjustmentUnit = (typeof ADJUSTMENT_UNITS)[number];

/** A smaller leading number is a count, as in "6 kicks". */
const MIN_DISTANCE = 10;
const LEADING_DISTANCE = /^(\d{1,2},\d{3}|\d+)(?![\d:.%]|\s*(min|sec))/i;

export interface IntervalChange {
  set: SwimSet;
  /** Null when a per-100 adjustment finds no distance in the set's label. */
  intervalSec: number | null;
  isOutOfBounds: boolean;
}

/** The distance that `label` starts with, or null. */
export function parseLabelDistance(label = ''): number | null {
  const distance = Number(LEADING_DISTANCE.exec(label)?.[1].replace(',', ''));
  return distance >= MIN_DISTANCE ? distance : null;
}

function getIntervalChange(
  set: SwimSet,
  deltaSec: number,
  unit: AdjustmentUnit,
): IntervalChange {
  const distance = unit === 'perRep' ? 100 : parseLabelDistance(set.label);
  if (distance === null) {
    return {set, intervalSec: null, isOutOfBounds: false};
  }
  // Rounding the magnitude makes −deltaSec the exact inverse of +deltaSec.
  const intervalSec =
    set.intervalSec +
    Math.sign(deltaSec) * Math.round((Math.abs(deltaSec) * distance) / 100);
  return {
    set,
    intervalSec,
    isOutOfBounds: !isWithin(intervalSec, INTERVAL_SEC_BOUNDS),
  };
}

/** The effect of adding `deltaSec` per `unit` on each timed set of `blocks`. */
export function getIntervalChanges(
  blocks: Block[],
  deltaSec: number,
  unit: AdjustmentUnit,
): IntervalChange[] {
  return blocks
    .flatMap(block => block.sets)
    .filter(set => set.kind === 'timed')
    .map(set => getIntervalChange(set, deltaSec, unit));
}

/** Moves a ladder's chosen minimum along with its interval, so that it keeps its shape. */
function shiftLadder(set: SwimSet, intervalSec: number): SwimSet {
  const shiftSec =
    set.minIntervalSec > INTERVAL_SEC_BOUNDS.min
      ? intervalSec - set.intervalSec
      : 0;
  const minIntervalSec = clamp(
    set.minIntervalSec + shiftSec,
    INTERVAL_SEC_BOUNDS,
  );
  return changeInterval({...set, minIntervalSec}, intervalSec);
}

export function applyIntervalChanges(
  blocks: Block[],
  changes: IntervalChange[],
): Block[] {
  const intervals = new Map(
    changes.map(change => [change.set, change.intervalSec]),
  );
  return blocks.map(block => ({
    ...block,
    sets: block.sets.map(set =>
      shiftLadder(set, intervals.get(set) ?? set.intervalSec),
    ),
  }));
}
