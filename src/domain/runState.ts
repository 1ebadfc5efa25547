import {getPracticeExtent} from './timeline';
import type {Block, Lane, RunState, Step} from './types';

export const IDLE_RUN: RunState = {
  status: 'idle',
  anchorMs: 0,
  pausedAtMs: null,
  stepIndex: 0,
};

/** A run in which `step` starts at `stepStartMs`, in the past or the future. */
export function createRunningRun(step: Step, stepStartMs: number): RunState {
  return {
    status: 'running',
    anchorMs: stepStartMs - step.startOffsetSec * 1000,
    pausedAtMs: null,
    stepIndex: step.index,
  };
}

export function createPausedRun(
  step: Step,
  stepElapsedMs: number,
  nowMs: number,
): RunState {
  return {
    ...createRunningRun(step, nowMs - stepElapsedMs),
    status: 'paused',
    pausedAtMs: nowMs,
  };
}

export function createCompleteRun(
  blocks: Block[],
  endedAtMs: number,
): RunState {
  const {stepCount, durationSec} = getPracticeExtent(blocks);
  return {
    status: 'complete',
    anchorMs: endedAtMs - durationSec * 1000,
    pausedAtMs: endedAtMs,
    stepIndex: stepCount - 1,
  };
}

/** Applies `changes` and advances `updatedAt`, even when `nowMs` is not later. */
export function updateLane(
  lane: Lane,
  changes: Partial<Lane>,
  nowMs: number,
): Lane {
  return {...lane, ...changes, updatedAt: Math.max(nowMs, lane.updatedAt + 1)};
}
