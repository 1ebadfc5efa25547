/** In the order that new lanes take them. */
export const LANE_COLORS = [
  'cyan',
  'orange',
  'violet',
  'green',
  'pink',
  'yellow',
  'blue',
  'red',
] as const;
export const SET_KINDS = ['timed', 'rest', 'untimed'] as const;
export const CLOCK_DIRECTIONS = ['up', 'down'] as const;
export const RUN_STATUSES = ['idle', 'running', 'paused', 'complete'] as const;
export const CUE_TYPES = ['rollover', 'countdown5'] as const;

export type LaneColor = (typeof LANE_COLORS)[number];
export type SetKind = (typeof SET_KINDS)[number];
export type ClockDirection = (typeof CLOCK_DIRECTIONS)[number];
export type RunStatus = (typeof RUN_STATUSES)[number];
export type CueType = (typeof CUE_TYPES)[number];

export type CreateId = () => string;

export interface SwimSet {
  id: string;
  /**
   * A timed set has one step per rep. A rest is one count-down step of
   * `intervalSec`. An untimed set is one count-up step that a command ends.
   */
  kind: SetKind;
  reps: number;
  label?: string;
  note?: string;
  intervalSec: number;
  direction: ClockDirection;
  ladderStepSec: number;
  minIntervalSec: number;
}

export interface Block {
  id: string;
  rounds: number;
  sets: SwimSet[];
}

export interface RunState {
  /** The status after the last command. `getLaneClock` derives the current one. */
  status: RunStatus;
  /** The time at which step 0 would have started had the lane never stopped. */
  anchorMs: number;
  pausedAtMs: number | null;
  /** The step after the last command. Untimed steps before it are finished. */
  stepIndex: number;
}

/** The part of a lane that the coach edits. */
export interface LaneProgram {
  name: string;
  color: LaneColor;
  blocks: Block[];
}

export interface Lane extends LaneProgram {
  id: string;
  position: number;
  run: RunState;
  updatedAt: number;
}

/** One position in a practice. Derived, never stored. Indexes start at 0. */
export interface Step {
  index: number;
  blockIdx: number;
  round: number;
  setIdx: number;
  rep: number;
  /** 0 for an untimed step. */
  durationSec: number;
  startOffsetSec: number;
  block: Block;
  set: SwimSet;
}

export interface Settings {
  audioEnabled: boolean;
  cueType: CueType;
  /** The coach's explicit choices, oldest first. */
  watchLaneIds: string[];
  keepAwake: boolean;
}

export interface SavedPractice {
  id: string;
  name: string;
  savedAtMs: number;
  lanes: LaneProgram[];
}
