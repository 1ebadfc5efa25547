import {formatClock} from '../clockText';
import {
  type Bounds,
  INTERVAL_SEC_BOUNDS,
  isWithin,
  LADDER_STEP_SEC_BOUNDS,
  MAX_LANES,
  REPS_BOUNDS,
  ROUNDS_BOUNDS,
} from '../limits';
import {createFinding, type DiagnosticCode, type Finding} from './diagnostics';
import type {LaneSelection, LaneValues, SetDraft} from './types';

/** How many groups of rounds can be inside one another. */
export const MAX_ROUNDS_DEPTH = 5;

function checkBounds(
  code: DiagnosticCode,
  values: number[],
  bounds: Bounds,
  formatValue: (value: number) => string | number = Number,
): Finding | null {
  const value = values.find(other => !isWithin(other, bounds));
  return value === undefined
    ? null
    : createFinding(code, {
        value: formatValue(value),
        min: formatValue(bounds.min),
        max: formatValue(bounds.max),
      });
}

function checkLaneCount(...lists: LaneValues[]): Finding | null {
  const lengths = lists.map(({length}) => length);
  return checkBounds('tooManyLanes', lengths, {min: 0, max: MAX_LANES});
}

/** The first bound that the set breaks, or null. */
export function checkSetBounds({
  reps,
  distances,
  intervalsSec,
  ladderStepSec,
}: SetDraft): Finding | null {
  return (
    checkLaneCount(reps, distances, intervalsSec) ??
    checkBounds('repsOutOfBounds', reps, REPS_BOUNDS) ??
    checkBounds(
      'timeOutOfBounds',
      intervalsSec,
      INTERVAL_SEC_BOUNDS,
      formatClock,
    ) ??
    checkBounds('ladderOutOfBounds', [ladderStepSec], LADDER_STEP_SEC_BOUNDS)
  );
}

/** The first bound that a group breaks, or null. `depth` is 1 for an outermost group. */
export function checkRoundsBounds(
  rounds: LaneValues,
  depth: number,
): Finding | null {
  return (
    checkLaneCount(rounds) ??
    checkBounds('roundsOutOfBounds', rounds, ROUNDS_BOUNDS) ??
    checkBounds('roundsTooDeep', [depth], {min: 1, max: MAX_ROUNDS_DEPTH})
  );
}

export function checkLaneBounds(lanes: LaneSelection): Finding | null {
  const laneNumbers = (lanes ?? []).map(laneIndex => laneIndex + 1);
  return checkBounds('laneOutOfBounds', laneNumbers, {min: 1, max: MAX_LANES});
}
