import {getSetStepCount} from './swimSet';
import {findStep, getStepIndex, type StepPosition} from './timeline';
import type {Block, Step} from './types';

interface Identified {
  id: string;
}

function findIndexById(items: Identified[], id: string): number {
  return items.findIndex(item => item.id === id);
}

/** The index in `newItems` just after the nearest surviving predecessor of `oldIndex`. */
function findSuccessorIndex(
  oldItems: Identified[],
  oldIndex: number,
  newItems: Identified[],
): number {
  for (let index = oldIndex - 1; index >= 0; index--) {
    const newIndex = findIndexById(newItems, oldItems[index].id);
    if (newIndex >= 0) {
      return newIndex + 1;
    }
  }
  return 0;
}

function findMatchingPosition(
  oldBlocks: Block[],
  step: Step,
  newBlocks: Block[],
): StepPosition {
  const blockIdx = findIndexById(newBlocks, step.block.id);
  if (blockIdx < 0) {
    const nextBlockIdx = findSuccessorIndex(
      oldBlocks,
      step.blockIdx,
      newBlocks,
    );
    return {blockIdx: nextBlockIdx, round: 0, setIdx: 0, rep: 0};
  }
  const {rounds, sets} = newBlocks[blockIdx];
  if (step.round >= rounds) {
    return {blockIdx, round: rounds, setIdx: 0, rep: 0};
  }
  const setIdx = findIndexById(sets, step.set.id);
  if (setIdx < 0) {
    const nextSetIdx = findSuccessorIndex(step.block.sets, step.setIdx, sets);
    return {blockIdx, round: step.round, setIdx: nextSetIdx, rep: 0};
  }
  const stepCount = getSetStepCount(sets[setIdx]);
  const rep =
    sets[setIdx].kind === step.set.kind ? Math.min(step.rep, stepCount) : 0;
  return {blockIdx, round: step.round, setIdx, rep};
}

/**
 * The step of `newBlocks` with the block id, round, set id and rep of `step`.
 * When the edit removed it: the step that follows, or null when none does.
 */
export function findMatchingStep(
  oldBlocks: Block[],
  step: Step,
  newBlocks: Block[],
): Step | null {
  const position = findMatchingPosition(oldBlocks, step, newBlocks);
  return findStep(newBlocks, getStepIndex(newBlocks, position));
}

/** Compares steps of two versions of a practice by block id, round, set id and rep. */
export function isSameStep(first: Step, second: Step): boolean {
  return (
    first.block.id === second.block.id &&
    first.round === second.round &&
    first.set.id === second.set.id &&
    first.rep === second.rep
  );
}
