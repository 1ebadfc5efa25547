import {getLanePhase, type LaneClock, type StepClock} from './laneClock';
import {findNextUntimedStep, findStep, getPracticeExtent} from './timeline';
import type {Block, Lane} from './types';

export interface PracticeTotals {
  repCount: number;
  durationSec: number;
  /** True when untimed sets make `durationSec` a lower bound. */
  hasUntimedSets: boolean;
}

export function getPracticeTotals(blocks: Block[]): PracticeTotals {
  const repCount = blocks
    .flatMap(({rounds, sets}) =>
      sets.map(set => (set.kind === 'rest' ? 0 : set.reps * rounds)),
    )
    .reduce((sum, count) => sum + count, 0);
  return {
    repCount,
    durationSec: getPracticeExtent(blocks).durationSec,
    hasUntimedSets: blocks.some(({sets}) =>
      sets.some(set => set.kind === 'untimed'),
    ),
  };
}

export function hasNotes(blocks: Block[]): boolean {
  return blocks.some(({sets}) => sets.some(set => set.note));
}

export interface TimeLeft {
  /** Counts from the start of the step when paused, because Play restarts it. */
  remainingSec: number;
  /** True when an untimed step that has yet to start makes the times lower bounds. */
  hasUntimedStepsAhead: boolean;
  /** Null while the lane waits for a command. */
  endsAtMs: number | null;
}

export function getTimeLeft({blocks, run}: Lane, clock: StepClock): TimeLeft {
  const totalSec = getPracticeExtent(blocks).durationSec;
  const isAdvancing =
    clock.status === 'running' && getLanePhase(clock) !== 'untimed';
  const stepElapsedSec = isAdvancing
    ? Math.floor(clock.stepElapsedMs / 1000)
    : 0;
  const fromStep =
    getLanePhase(clock) === 'untimed'
      ? findStep(blocks, clock.stepIndex + 1)
      : clock.step;
  return {
    remainingSec: totalSec - clock.step.startOffsetSec - stepElapsedSec,
    hasUntimedStepsAhead:
      fromStep !== null && findNextUntimedStep(blocks, fromStep) !== null,
    endsAtMs: isAdvancing ? run.anchorMs + totalSec * 1000 : null,
  };
}

/** The elapsed fraction of the current step: 0 when untimed, 1 when complete. */
export function getStepProgress(clock: LaneClock): number {
  if (clock.status === 'complete') {
    return 1;
  }
  const durationMs = clock.step.durationSec * 1000;
  return durationMs > 0 ? clock.stepElapsedMs / durationMs : 0;
}
