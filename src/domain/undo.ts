import {renumberLanes} from './laneList';
import {updateLane} from './runState';
import type {Lane} from './types';

/** The lane list on both sides of one action. */
export interface LanesChange {
  before: Lane[];
  after: Lane[];
}

function getChangedLanes({before, after}: LanesChange): Lane[] {
  return after.filter(lane => !before.includes(lane));
}

/** False once any lane that `change` wrote has been written again or deleted. */
export function canUndoChange(lanes: Lane[], change: LanesChange): boolean {
  return getChangedLanes(change).every(lane => lanes.includes(lane));
}

/**
 * Restores the lanes that `change` wrote, and removes those that it added. A
 * restored lane keeps its old anchor, as if it had never been interrupted.
 */
export function undoChange(
  lanes: Lane[],
  change: LanesChange,
  nowMs: number,
): Lane[] {
  const changedLanes = getChangedLanes(change);
  return renumberLanes(
    lanes.flatMap(lane => {
      if (!changedLanes.includes(lane)) {
        return [lane];
      }
      const previousLane = change.before.find(({id}) => id === lane.id);
      return previousLane ? [updateLane(lane, previousLane, nowMs)] : [];
    }),
  );
}
