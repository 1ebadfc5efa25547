import {
  getLaneClock,
  getLanePhase,
  getStepStartMs,
  type LaneClock,
} from './laneClock';
import {findStep} from './timeline';
import type {Lane, Step} from './types';

/** A time at which a running lane enters a step, or completes, with no command. */
export interface Rollover {
  atMs: number;
  /** The step that starts, or null at completion. */
  step: Step | null;
}

/** The rollover that follows `clock`, or null when `lane` is waiting for a command. */
export function getUpcomingRollover(
  lane: Lane,
  clock: LaneClock,
): Rollover | null {
  const phase = getLanePhase(clock);
  if (clock.status !== 'running' || phase === 'untimed') {
    return null;
  }
  const stepStartMs = getStepStartMs(lane, clock.step);
  if (phase === 'scheduled') {
    return {atMs: stepStartMs, step: clock.step};
  }
  return {
    atMs: stepStartMs + clock.step.durationSec * 1000,
    step: findStep(lane.blocks, clock.stepIndex + 1),
  };
}

export function findNextRollover(lane: Lane, nowMs: number): Rollover | null {
  return getUpcomingRollover(lane, getLaneClock(lane, nowMs));
}

/** True when swimmers leave the wall at the start of `step`. */
export function isSendOff(step: Step | null): boolean {
  return step !== null && step.set.kind !== 'rest';
}
