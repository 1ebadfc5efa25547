import {getLaneClock, getLanePhase, getStepStartMs} from './laneClock';
import {clamp} from './limits';
import {createRunningRun, updateLane} from './runState';
import type {Lane, Step} from './types';

const MARK_PERIOD_MS = 10_000;

export interface Alignment {
  step: Step;
  shiftMs: number;
  /** True when keeping the current step leaves its start off the mark. */
  isClamped: boolean;
}

/** The effect of Sync to :10 on `lane`, or null when it is not on an interval. */
export function getAlignment(lane: Lane, nowMs: number): Alignment | null {
  const clock = getLaneClock(lane, nowMs);
  const phase = getLanePhase(clock);
  if (
    clock.status !== 'running' ||
    phase === 'scheduled' ||
    phase === 'untimed'
  ) {
    return null;
  }
  const {step, stepElapsedMs} = clock;
  const stepStartMs = getStepStartMs(lane, step);
  const markMs = Math.round(stepStartMs / MARK_PERIOD_MS) * MARK_PERIOD_MS;
  const shiftMs = clamp(markMs - stepStartMs, {
    min: stepElapsedMs - step.durationSec * 1000 + 1,
    max: stepElapsedMs,
  });
  return {step, shiftMs, isClamped: stepStartMs + shiftMs !== markMs};
}

/** Moves the current step's start to the nearest 10-second mark, keeping the step. */
export function alignLaneToTenSeconds(lane: Lane, nowMs: number): Lane {
  const alignment = getAlignment(lane, nowMs);
  if (!alignment) {
    return lane;
  }
  const {step, shiftMs} = alignment;
  const run = createRunningRun(step, getStepStartMs(lane, step) + shiftMs);
  return updateLane(lane, {run}, nowMs);
}
