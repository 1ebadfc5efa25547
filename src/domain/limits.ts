/** An inclusive integer range. */
export interface Bounds {
  min: number;
  max: number;
}

export const REPS_BOUNDS: Bounds = {min: 1, max: 99};
export const ROUNDS_BOUNDS: Bounds = {min: 1, max: 99};
export const INTERVAL_SEC_BOUNDS: Bounds = {min: 5, max: 3599};
export const LADDER_STEP_SEC_BOUNDS: Bounds = {min: -60, max: 60};

export const MAX_LANES = 5;
export const MAX_WATCH_LANES = 2;
export const MAX_BLOCKS = 50;
export const MAX_SETS_PER_BLOCK = 20;
export const MAX_SETS_PER_PRACTICE = 200;
export const MAX_SAVED_PRACTICES = 500;

// Text lengths count code points.
export const MAX_LANE_NAME_LENGTH = 20;
export const MAX_LABEL_LENGTH = 12;
export const MAX_NOTE_LENGTH = 60;
export const MAX_PRACTICE_NAME_LENGTH = 40;
export const MAX_WORKOUT_TEXT_LENGTH = 20_000;

export function clamp(value: number, {min, max}: Bounds): number {
  return Math.min(Math.max(value, min), max);
}

export function isWithin(value: number, {min, max}: Bounds): boolean {
  return value >= min && value <= max;
}
