import {getLaneClock, getLanePhase} from './laneClock';
import {
  createCompleteRun,
  createPausedRun,
  createRunningRun,
  IDLE_RUN,
  updateLane,
} from './runState';
import {findStep, getStep} from './timeline';
import type {Lane} from './types';

/** Returns `lane` itself when the command does not apply to its derived status. */
export type LaneCommand = (lane: Lane, nowMs: number) => Lane;

/** Starts an idle lane, or restarts a paused lane's current step from zero. */
export function playLane(lane: Lane, nowMs: number): Lane {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status !== 'idle' && clock.status !== 'paused') {
    return lane;
  }
  return updateLane(lane, {run: createRunningRun(clock.step, nowMs)}, nowMs);
}

/** Also cancels a scheduled start, which returns a lane at step 0 to idle. */
export function pauseLane(lane: Lane, nowMs: number): Lane {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status !== 'running') {
    return lane;
  }
  if (getLanePhase(clock) === 'scheduled' && clock.stepIndex === 0) {
    return resetLane(lane, nowMs);
  }
  const run = createPausedRun(clock.step, clock.stepElapsedMs, nowMs);
  return updateLane(lane, {run}, nowMs);
}

export function moveToPreviousStep(lane: Lane, nowMs: number): Lane {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status !== 'paused') {
    return lane;
  }
  const step = getStep(lane.blocks, Math.max(clock.stepIndex - 1, 0));
  return updateLane(lane, {run: createPausedRun(step, 0, nowMs)}, nowMs);
}

export function moveToNextStep(lane: Lane, nowMs: number): Lane {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status !== 'paused') {
    return lane;
  }
  const step = findStep(lane.blocks, clock.stepIndex + 1);
  const run = step
    ? createPausedRun(step, 0, nowMs)
    : createCompleteRun(lane.blocks, nowMs);
  return updateLane(lane, {run}, nowMs);
}

export function resetLane(lane: Lane, nowMs: number): Lane {
  return updateLane(lane, {run: IDLE_RUN}, nowMs);
}

/** Ends the running untimed step, and starts the next step at `nowMs`. */
export function finishUntimedStep(lane: Lane, nowMs: number): Lane {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status !== 'running' || getLanePhase(clock) !== 'untimed') {
    return lane;
  }
  const step = findStep(lane.blocks, clock.stepIndex + 1);
  const run = step
    ? createRunningRun(step, nowMs)
    : createCompleteRun(lane.blocks, nowMs);
  return updateLane(lane, {run}, nowMs);
}
