import {copyBlock} from './blockEdits';
import {MAX_LANE_NAME_LENGTH, MAX_LANES} from './limits';
import {IDLE_RUN, updateLane} from './runState';
import {truncateText} from './text';
import {
  type CreateId,
  type Lane,
  LANE_COLORS,
  type LaneColor,
  type LaneProgram,
} from './types';

export type LaneIdentity = Pick<LaneProgram, 'name' | 'color'>;

/** A program addressed to the lane with `id`, which may not exist yet. */
export interface LaneAssignment extends LaneProgram {
  id: string;
}

/** The lowest "Lane N", from `firstNumber` up, that none of `lanes` is named. */
export function getDefaultLaneName(
  lanes: LaneIdentity[],
  firstNumber = 1,
): string {
  const names = new Set(lanes.map(lane => lane.name));
  let laneNumber = firstNumber;
  while (names.has(`Lane ${laneNumber}`)) {
    laneNumber++;
  }
  return `Lane ${laneNumber}`;
}

export function getFirstUnusedColor(lanes: LaneIdentity[]): LaneColor {
  return LANE_COLORS.filter(color =>
    lanes.every(lane => lane.color !== color),
  )[0];
}

/** Sets each lane's `position` to its index. */
export function renumberLanes(lanes: Lane[]): Lane[] {
  return lanes.map((lane, position) =>
    lane.position === position ? lane : {...lane, position},
  );
}

/** Appends an idle lane. Returns `lanes` itself at the lane limit. */
export function addLane(
  lanes: Lane[],
  assignment: LaneAssignment,
  nowMs: number,
): Lane[] {
  if (lanes.length >= MAX_LANES) {
    return lanes;
  }
  return [
    ...lanes,
    {...assignment, position: lanes.length, run: IDLE_RUN, updatedAt: nowMs},
  ];
}

export function deleteLane(lanes: Lane[], laneId: string): Lane[] {
  return renumberLanes(lanes.filter(lane => lane.id !== laneId));
}

/** A copy of `lane` with new ids, to add to `lanes`. */
export function copyLane(
  lane: Lane,
  lanes: Lane[],
  createId: CreateId,
): LaneAssignment {
  return {
    id: createId(),
    name: truncateText(`${lane.name} copy`, MAX_LANE_NAME_LENGTH),
    color: getFirstUnusedColor(lanes),
    blocks: lane.blocks.map(block => copyBlock(block, createId)),
  };
}

/** Applies `update` to the lanes in `laneIds`. Returns `lanes` itself when none changes. */
export function updateLanes(
  lanes: Lane[],
  laneIds: string[],
  update: (lane: Lane) => Lane,
): Lane[] {
  const nextLanes = lanes.map(lane =>
    laneIds.includes(lane.id) ? update(lane) : lane,
  );
  return nextLanes.every((lane, index) => lane === lanes[index])
    ? lanes
    : nextLanes;
}

/** Gives the addressed lane its new program and resets it, or adds it when it is missing. */
export function loadAssignment(
  lanes: Lane[],
  assignment: LaneAssignment,
  nowMs: number,
): Lane[] {
  return lanes.some(lane => lane.id === assignment.id)
    ? updateLanes(lanes, [assignment.id], lane =>
        updateLane(lane, {...assignment, run: IDLE_RUN}, nowMs),
      )
    : addLane(lanes, assignment, nowMs);
}
