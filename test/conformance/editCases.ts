import fc from 'fast-check';

import {
  changeRounds,
  createBlock,
  deleteBlock,
  deleteSet,
  findExceededLimit,
  insertBlock,
  upsertSet,
} from 'domain/blockEdits';
import {getLaneClock} from 'domain/laneClock';
import {LADDER_STEP_SEC_BOUNDS} from 'domain/limits';
import {saveBlocks} from 'domain/saveBlocks';
import {changeInterval, createSwimSet} from 'domain/swimSet';
import {getPracticeExtent, getStep} from 'domain/timeline';
import type {Block, Step} from 'domain/types';

import {createIdSequence} from '../builders';
import {type LaneScenario, laneScenarioArbitrary} from './laneScenarios';

const EDIT_TYPES = [
  'addBlock',
  'addSet',
  'deleteBlock',
  'deleteSet',
  'changeRounds',
  'changeSet',
] as const;

/** Each `type` reads only the values that it needs. */
interface Edit {
  type: (typeof EDIT_TYPES)[number];
  rounds: number;
  reps: number;
  intervalSec: number;
  ladderStepSec: number;
}

/** `rounds` and `intervalSec` include values that must be clamped. */
const editArbitrary = fc.record<Edit>({
  type: fc.oneof(fc.constantFrom(...EDIT_TYPES), fc.constant('changeSet')),
  rounds: fc.constantFrom(0, 1, 2, 3, 5, 99, 100),
  reps: fc.constantFrom(1, 2, 3, 5, 99),
  intervalSec: fc.oneof(
    fc.integer({min: 0, max: 150}),
    fc.constantFrom(4, 5, 3599, 3600),
  ),
  ladderStepSec: fc.oneof(fc.constant(0), fc.integer(LADDER_STEP_SEC_BOUNDS)),
});

function applyEdit(blocks: Block[], {block, set}: Step, edit: Edit): Block[] {
  const {rounds, reps, intervalSec, ladderStepSec} = edit;
  const createId = createIdSequence('new');
  switch (edit.type) {
    case 'addBlock':
      return insertBlock(blocks, createBlock(createId));
    case 'addSet':
      return upsertSet(blocks, block.id, createSwimSet(createId()));
    case 'deleteBlock':
      return deleteBlock(blocks, block.id);
    case 'deleteSet':
      return deleteSet(blocks, block.id, set.id);
    case 'changeRounds':
      return changeRounds(blocks, block.id, rounds);
    case 'changeSet':
      return upsertSet(
        blocks,
        block.id,
        changeInterval({...set, reps, ladderStepSec}, intervalSec),
      );
  }
}

/** The step at `stepIndex` modulo the step count, or the lane's current step when it is null. */
function getTargetStep(
  {lane, nowMs}: LaneScenario,
  stepIndex: number | null,
): Step {
  const clock = getLaneClock(lane, nowMs);
  if (stepIndex === null && clock.status !== 'complete') {
    return clock.step;
  }
  const {stepCount} = getPracticeExtent(lane.blocks);
  return getStep(lane.blocks, (stepIndex ?? 0) % stepCount);
}

export const editCaseArbitrary = fc
  .tuple(laneScenarioArbitrary, editArbitrary, fc.option(fc.nat(), {freq: 2}))
  .map(([scenario, edit, stepIndex]) => {
    const {lane, nowMs} = scenario;
    const step = getTargetStep(scenario, stepIndex);
    const blocks = applyEdit(lane.blocks, step, edit);
    return {
      input: {lane, nowMs, blockId: step.block.id, set: step.set, ...edit},
      expected: {
        lane: saveBlocks(lane, blocks, nowMs),
        exceededLimit: findExceededLimit(blocks),
      },
    };
  });
