import {getClockDirection} from './swimSet';
import {
  findNextUntimedStep,
  findStep,
  findStepAtOffset,
  getPracticeExtent,
  getStep,
} from './timeline';
import type {Lane, Step} from './types';

export const MIN_START_LEAD_MS = 5000;
/** The longest wait for a scheduled start: just missing a :00 adds one minute. */
const MAX_START_LEAD_MS = MIN_START_LEAD_MS + 60_000;

export interface StepClock {
  status: 'idle' | 'running' | 'paused';
  step: Step;
  stepIndex: number;
  stepElapsedMs: number;
  /** The step's clock: rounded down when counting up, up when counting down. */
  displaySec: number;
  /** Seconds until a scheduled start, rounded up. Null when none is pending. */
  startsInSec: number | null;
}

export interface CompleteClock {
  status: 'complete';
  endedAtMs: number;
}

export type LaneClock = StepClock | CompleteClock;

function createStepClock(
  status: StepClock['status'],
  step: Step,
  stepElapsedMs: number,
  startsInSec: number | null = null,
): StepClock {
  const elapsedSec = Math.floor(stepElapsedMs / 1000);
  const displaySec =
    getClockDirection(step.set) === 'up'
      ? elapsedSec
      : step.durationSec - elapsedSec;
  return {
    status,
    step,
    stepIndex: step.index,
    stepElapsedMs,
    displaySec,
    startsInSec,
  };
}

function createCompleteClock({blocks, run}: Lane): CompleteClock {
  const totalMs = getPracticeExtent(blocks).durationSec * 1000;
  return {
    status: 'complete',
    endedAtMs: run.pausedAtMs ?? run.anchorMs + totalMs,
  };
}

/** Derives the clock of `lane` at `nowMs` from its anchor. */
export function getLaneClock(lane: Lane, nowMs: number): LaneClock {
  const {blocks, run} = lane;
  if (run.status === 'idle') {
    return createStepClock('idle', getStep(blocks, 0), 0);
  }
  const storedStep = findStep(blocks, run.stepIndex);
  if (run.status === 'complete' || !storedStep) {
    return createCompleteClock(lane);
  }

  const elapsedMs = (run.pausedAtMs ?? nowMs) - run.anchorMs;
  const leadMs = storedStep.startOffsetSec * 1000 - elapsedMs;
  // A stored step at offset 0 is left to wait for its start, which keeps a
  // leading untimed step finished.
  const isSystemClockSetBack = elapsedMs < 0 && leadMs > MAX_START_LEAD_MS;
  if (isSystemClockSetBack && storedStep.startOffsetSec > 0) {
    return createStepClock(run.status, getStep(blocks, 0), 0);
  }
  if (leadMs > 0) {
    return createStepClock(run.status, storedStep, 0, Math.ceil(leadMs / 1000));
  }

  // Time cannot carry a lane past an untimed step.
  const elapsedSec = Math.floor(elapsedMs / 1000);
  const untimedStep = findNextUntimedStep(blocks, storedStep);
  const step =
    untimedStep && untimedStep.startOffsetSec <= elapsedSec
      ? untimedStep
      : findStepAtOffset(blocks, elapsedSec);
  return step
    ? createStepClock(run.status, step, elapsedMs - step.startOffsetSec * 1000)
    : createCompleteClock(lane);
}

/** The wall-clock time at which `step` of the running `lane` starts. */
export function getStepStartMs(lane: Lane, step: Step): number {
  return lane.run.anchorMs + step.startOffsetSec * 1000;
}

/** Whole seconds, rounded up, until a scheduled start or the end of a step with an interval. */
export function getSecondsToRollover(clock: StepClock): number {
  return (
    clock.startsInSec ??
    clock.step.durationSec - Math.floor(clock.stepElapsedMs / 1000)
  );
}

/** The derived status, with `running` split by what the lane is waiting for. */
export type LanePhase =
  'idle' | 'scheduled' | 'timed' | 'rest' | 'untimed' | 'paused' | 'complete';

export function getLanePhase(clock: LaneClock): LanePhase {
  if (clock.status !== 'running') {
    return clock.status;
  }
  return clock.startsInSec === null ? clock.step.set.kind : 'scheduled';
}

/** The first time after `nowMs` that is a whole number of seconds from `originMs`. */
export function getNextSecondMs(originMs: number, nowMs: number): number {
  return originMs + (Math.floor((nowMs - originMs) / 1000) + 1) * 1000;
}

/** The next time at which the clock of `lane` changes, or null when it is stopped. */
export function getNextTickMs(lane: Lane, nowMs: number): number | null {
  return getLaneClock(lane, nowMs).status === 'running'
    ? getNextSecondMs(lane.run.anchorMs, nowMs)
    : null;
}
