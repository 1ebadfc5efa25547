import {
  getLaneClock,
  getLanePhase,
  getStepStartMs,
  type LaneClock,
  type StepClock,
} from './laneClock';
import {
  createCompleteRun,
  createPausedRun,
  createRunningRun,
  IDLE_RUN,
  updateLane,
} from './runState';
import {findMatchingStep, isSameStep} from './stepMatch';
import {findNextUntimedStep, findStep, getPracticeExtent} from './timeline';
import type {Block, Lane, RunState, Step} from './types';

/** What a running lane keeps: its anchor, or its current step and that step's start time. */
export type SaveMode = 'keepAnchor' | 'keepStep';

/** The first step after every untimed step that precedes `stepIndex`, or null at the end. */
function findEarliestOpenStep(blocks: Block[], stepIndex: number): Step | null {
  let openStep = findStep(blocks, 0);
  while (openStep) {
    const untimedStep = findNextUntimedStep(blocks, openStep);
    if (!untimedStep || untimedStep.index >= stepIndex) {
      break;
    }
    openStep = findStep(blocks, untimedStep.index + 1);
  }
  return openStep;
}

/** The run at `nowMs` of `editedLane`, given that its `step` started at `stepStartMs`. */
function deriveRun(
  editedLane: Lane,
  step: Step,
  stepStartMs: number,
  nowMs: number,
): RunState {
  const run = createRunningRun(step, stepStartMs);
  const clock = getLaneClock({...editedLane, run}, nowMs);
  return clock.status === 'complete'
    ? createCompleteRun(editedLane.blocks, nowMs)
    : {...run, stepIndex: clock.stepIndex};
}

/** Keeps the anchor, unless that would move the lane back into a finished untimed step. */
function deriveRunFromAnchor(
  editedLane: Lane,
  oldStep: Step,
  matchingStep: Step | null,
  nowMs: number,
): RunState {
  const {blocks} = editedLane;
  const {stepCount} = getPracticeExtent(blocks);
  const openStep = findEarliestOpenStep(
    blocks,
    matchingStep?.index ?? stepCount,
  );
  if (!openStep || oldStep.index >= stepCount) {
    return createCompleteRun(blocks, nowMs);
  }
  const openStepStartMs = Math.min(getStepStartMs(editedLane, openStep), nowMs);
  return deriveRun(editedLane, openStep, openStepStartMs, nowMs);
}

/** The paused time of `clock` when `step` is the same step and still that long, else 0. */
function getKeptElapsedMs(clock: StepClock, step: Step): number {
  const isInsideStep =
    step.set.kind === 'untimed' ||
    clock.stepElapsedMs < step.durationSec * 1000;
  return isSameStep(clock.step, step) && isInsideStep ? clock.stepElapsedMs : 0;
}

function getRunAfterSave(
  lane: Lane,
  blocks: Block[],
  nowMs: number,
  mode: SaveMode,
): RunState {
  const clock = getLaneClock(lane, nowMs);
  if (clock.status === 'idle') {
    return IDLE_RUN;
  }
  if (clock.status === 'complete') {
    return createCompleteRun(blocks, clock.endedAtMs);
  }

  const editedLane = {...lane, blocks};
  const phase = getLanePhase(clock);
  const step = findMatchingStep(lane.blocks, clock.step, blocks);
  const isOnInterval = phase === 'timed' || phase === 'rest';
  if (isOnInterval && mode === 'keepAnchor') {
    return deriveRunFromAnchor(editedLane, clock.step, step, nowMs);
  }
  if (!step) {
    return createCompleteRun(blocks, nowMs);
  }
  if (phase === 'paused') {
    return createPausedRun(step, getKeptElapsedMs(clock, step), nowMs);
  }
  // Time spent in an untimed step does not count toward a step that replaces it.
  const isStillUntimed =
    isSameStep(clock.step, step) && step.set.kind === 'untimed';
  if (phase === 'untimed' && !isStillUntimed) {
    return createRunningRun(step, nowMs);
  }
  return deriveRun(editedLane, step, getStepStartMs(lane, clock.step), nowMs);
}

/** Replaces the blocks of `lane` in any status, and re-derives its run state. */
export function saveBlocks(
  lane: Lane,
  blocks: Block[],
  nowMs: number,
  mode: SaveMode = 'keepAnchor',
): Lane {
  const run = getRunAfterSave(lane, blocks, nowMs, mode);
  return updateLane(lane, {blocks, run}, nowMs);
}

export interface StepJump {
  currentStep: Step;
  /** The clock after a save that keeps the anchor. */
  landingClock: LaneClock;
  /**
   * The step after a `keepStep` save: `currentStep`, or a later one when its new
   * interval is already over. Null when that save has no step to offer.
   */
  keptStep: Step | null;
}

/** Describes how saving `blocks` would move a running clock or complete a paused lane, or null. */
export function findStepJump(
  lane: Lane,
  blocks: Block[],
  nowMs: number,
): StepJump | null {
  const getClockAfterSave = (mode: SaveMode): LaneClock =>
    getLaneClock(saveBlocks(lane, blocks, nowMs, mode), nowMs);
  const clock = getLaneClock(lane, nowMs);
  if (clock.status === 'idle' || clock.status === 'complete') {
    return null;
  }
  const landingClock = getClockAfterSave('keepAnchor');
  if (
    landingClock.status === 'paused' ||
    (landingClock.status === 'running' &&
      isSameStep(clock.step, landingClock.step) &&
      landingClock.stepElapsedMs === clock.stepElapsedMs)
  ) {
    return null;
  }
  const matchingStep = findMatchingStep(lane.blocks, clock.step, blocks);
  const keptClock = getClockAfterSave('keepStep');
  const canKeepStep =
    matchingStep !== null &&
    isSameStep(clock.step, matchingStep) &&
    keptClock.status !== 'complete';
  return {
    currentStep: clock.step,
    landingClock,
    keptStep: canKeepStep ? keptClock.step : null,
  };
}
