import {getLaneClock, getLanePhase, MIN_START_LEAD_MS} from './laneClock';
import {createRunningRun, updateLane} from './runState';
import {findStep} from './timeline';
import type {Lane, Step} from './types';

export const START_MARKS = ['top', 'bottom', 'nextTen'] as const;
export type StartMark = (typeof START_MARKS)[number];

const MARK_CYCLES: Record<StartMark, {periodMs: number; offsetMs: number}> = {
  top: {periodMs: 60_000, offsetMs: 0},
  bottom: {periodMs: 60_000, offsetMs: 30_000},
  nextTen: {periodMs: 10_000, offsetMs: 0},
};

/** The first wall-clock time on `mark` that is at least 5 s after `nowMs`. */
export function getStartTimeMs(mark: StartMark, nowMs: number): number {
  const {periodMs, offsetMs} = MARK_CYCLES[mark];
  const earliestMs = nowMs + MIN_START_LEAD_MS;
  return Math.ceil((earliestMs - offsetMs) / periodMs) * periodMs + offsetMs;
}

/** The step that a send-off would start, or null when `lane` is not waiting for one. */
export function findStepAwaitingStart(lane: Lane, nowMs: number): Step | null {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status === 'idle' || clock.status === 'paused') {
    return clock.step;
  }
  if (clock.status === 'running' && getLanePhase(clock) === 'untimed') {
    return findStep(lane.blocks, clock.stepIndex + 1);
  }
  return null;
}

/** Starts the step that `lane` is waiting on at `startAtMs`. */
export function scheduleLaneStart(
  lane: Lane,
  nowMs: number,
  startAtMs: number,
): Lane {
  const step = findStepAwaitingStart(lane, nowMs);
  return step
    ? updateLane(lane, {run: createRunningRun(step, startAtMs)}, nowMs)
    : lane;
}
