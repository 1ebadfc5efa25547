import {copyBlock} from './blockEdits';
import {
  getDefaultLaneName,
  getFirstUnusedColor,
  type LaneAssignment,
  type LaneIdentity,
} from './laneList';
import {MAX_LANES} from './limits';
import type {Block, CreateId, Lane, LaneProgram} from './types';

/** One lane of a typed workout, or of a saved practice, which also has a name and color. */
export interface LoadSource extends Partial<LaneIdentity> {
  blocks: Block[];
}

/** One of the five positions that a practice can be loaded into. */
export interface LoadTarget extends LaneIdentity {
  position: number;
  /** Null when loading would create the lane. */
  laneId: string | null;
}

export type PlannedLane = LoadTarget & LaneProgram;

/**
 * All five positions. Existing `lanes` keep their name and color. A missing one
 * takes those of its source where they are unused, else the defaults.
 */
export function getLoadTargets(
  lanes: Lane[],
  sources: LoadSource[],
): LoadTarget[] {
  const targets: LoadTarget[] = lanes.map(({id, name, color}, position) => ({
    position,
    laneId: id,
    name,
    color,
  }));
  for (let position = lanes.length; position < MAX_LANES; position++) {
    const {name, color} = sources[position] ?? {};
    const isNameUnused = targets.every(target => target.name !== name);
    const isColorUnused = targets.every(target => target.color !== color);
    targets.push({
      position,
      laneId: null,
      name:
        name && isNameUnused ? name : getDefaultLaneName(targets, position + 1),
      color: color && isColorUnused ? color : getFirstUnusedColor(targets),
    });
  }
  return targets;
}

/** Several `sources` fill `targets` in order. A single one goes to each of `chosenPositions`. */
export function planLoad(
  targets: LoadTarget[],
  sources: LoadSource[],
  chosenPositions: number[],
): PlannedLane[] {
  if (sources.length === 1) {
    return targets
      .filter(target => chosenPositions.includes(target.position))
      .map(target => ({...target, blocks: sources[0].blocks}));
  }
  return sources.map(({blocks}, position) => ({...targets[position], blocks}));
}

/** Gives the blocks and sets, and a lane that does not exist yet, new ids. */
export function createAssignment(
  {laneId, name, color, blocks}: PlannedLane,
  createId: CreateId,
): LaneAssignment {
  return {
    id: laneId ?? createId(),
    name,
    color,
    blocks: blocks.map(block => copyBlock(block, createId)),
  };
}
