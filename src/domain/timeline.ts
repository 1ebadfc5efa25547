import {
  getRepDurationSec,
  getRepOffsetSec,
  getSetDurationSec,
  getSetStepCount,
} from './swimSet';
import type {Block, Step} from './types';

/** A length or a position, measured both in steps and in seconds. */
export interface Extent {
  stepCount: number;
  durationSec: number;
}

/**
 * Cumulative extents. Each list starts at zero and ends with its total, so its
 * size depends on the number of blocks and sets, not on the number of steps.
 */
interface Timeline {
  blockStarts: Extent[];
  /** For each block, the start of each set within one round. */
  setStarts: Extent[][];
}

export type StepPosition = Pick<Step, 'blockIdx' | 'round' | 'setIdx' | 'rep'>;

/** Block lists are immutable, so their identity is the cache key. */
const timelineCache = new WeakMap<Block[], Timeline>();

function accumulateExtents(extents: Extent[]): Extent[] {
  const starts = [{stepCount: 0, durationSec: 0}];
  extents.forEach((extent, index) => {
    starts.push({
      stepCount: starts[index].stepCount + extent.stepCount,
      durationSec: starts[index].durationSec + extent.durationSec,
    });
  });
  return starts;
}

function getTotal(starts: Extent[]): Extent {
  return starts[starts.length - 1];
}

function buildTimeline(blocks: Block[]): Timeline {
  const setStarts = blocks.map(block =>
    accumulateExtents(
      block.sets.map(set => ({
        stepCount: getSetStepCount(set),
        durationSec: getSetDurationSec(set),
      })),
    ),
  );
  const blockExtents = blocks.map((block, blockIdx) => {
    const round = getTotal(setStarts[blockIdx]);
    return {
      stepCount: round.stepCount * block.rounds,
      durationSec: round.durationSec * block.rounds,
    };
  });
  return {blockStarts: accumulateExtents(blockExtents), setStarts};
}

function getTimeline(blocks: Block[]): Timeline {
  let timeline = timelineCache.get(blocks);
  if (!timeline) {
    timeline = buildTimeline(blocks);
    timelineCache.set(blocks, timeline);
  }
  return timeline;
}

/** The index of the entry of `starts` whose span contains `value`. */
function findSpanIndex(
  starts: Extent[],
  unit: keyof Extent,
  value: number,
): number {
  return starts.findIndex(start => start[unit] > value) - 1;
}

/** Finds the set that contains `value`, and the `remainder` of `value` inside it. */
function locateSet(
  blocks: Block[],
  unit: keyof Extent,
  value: number,
): Omit<StepPosition, 'rep'> & {remainder: number} {
  const timeline = getTimeline(blocks);
  const blockIdx = findSpanIndex(timeline.blockStarts, unit, value);
  const setStarts = timeline.setStarts[blockIdx];
  const roundLength = getTotal(setStarts)[unit];
  const valueInBlock = value - timeline.blockStarts[blockIdx][unit];
  const valueInRound = valueInBlock % roundLength;
  const setIdx = findSpanIndex(setStarts, unit, valueInRound);
  return {
    blockIdx,
    round: Math.floor(valueInBlock / roundLength),
    setIdx,
    remainder: valueInRound - setStarts[setIdx][unit],
  };
}

/** The step count and total duration of a practice. Untimed steps add 0 s. */
export function getPracticeExtent(blocks: Block[]): Extent {
  return getTotal(getTimeline(blocks).blockStarts);
}

/**
 * The index of the step at `position`. A coordinate may be one past its last
 * value, with zeros after it, to address the step that follows.
 */
export function getStepIndex(
  blocks: Block[],
  {blockIdx, round, setIdx, rep}: StepPosition,
): number {
  const {blockStarts, setStarts} = getTimeline(blocks);
  const firstIndex = blockStarts[blockIdx].stepCount;
  if (blockIdx === blocks.length) {
    return firstIndex;
  }
  const starts = setStarts[blockIdx];
  return (
    firstIndex +
    round * getTotal(starts).stepCount +
    starts[setIdx].stepCount +
    rep
  );
}

function createStep(blocks: Block[], position: StepPosition): Step {
  const {blockIdx, round, setIdx, rep} = position;
  const {blockStarts, setStarts} = getTimeline(blocks);
  const block = blocks[blockIdx];
  const set = block.sets[setIdx];
  return {
    index: getStepIndex(blocks, position),
    blockIdx,
    round,
    setIdx,
    rep,
    durationSec: getRepDurationSec(set, rep),
    startOffsetSec:
      blockStarts[blockIdx].durationSec +
      round * getTotal(setStarts[blockIdx]).durationSec +
      setStarts[blockIdx][setIdx].durationSec +
      getRepOffsetSec(set, rep),
    block,
    set,
  };
}

/** Requires 0 ≤ `stepIndex` < the practice's step count. */
export function getStep(blocks: Block[], stepIndex: number): Step {
  const {blockIdx, round, setIdx, remainder} = locateSet(
    blocks,
    'stepCount',
    stepIndex,
  );
  return createStep(blocks, {blockIdx, round, setIdx, rep: remainder});
}

/** The step at `stepIndex`, or null past the end of the practice. */
export function findStep(blocks: Block[], stepIndex: number): Step | null {
  return stepIndex < getPracticeExtent(blocks).stepCount
    ? getStep(blocks, stepIndex)
    : null;
}

/** The step in progress at `offsetSec` ≥ 0, or null at or past the total duration. */
export function findStepAtOffset(
  blocks: Block[],
  offsetSec: number,
): Step | null {
  if (offsetSec >= getPracticeExtent(blocks).durationSec) {
    return null;
  }
  const {blockIdx, round, setIdx, remainder} = locateSet(
    blocks,
    'durationSec',
    offsetSec,
  );
  const set = blocks[blockIdx].sets[setIdx];
  let rep = 0;
  let repEndSec = getRepDurationSec(set, rep);
  while (repEndSec <= remainder) {
    rep++;
    repEndSec += getRepDurationSec(set, rep);
  }
  return createStep(blocks, {blockIdx, round, setIdx, rep});
}

function findUntimedSetIndex(block: Block, firstSetIdx: number): number {
  for (let setIdx = firstSetIdx; setIdx < block.sets.length; setIdx++) {
    if (block.sets[setIdx].kind === 'untimed') {
      return setIdx;
    }
  }
  return -1;
}

/** The first untimed step at or after `fromStep`, or null. */
export function findNextUntimedStep(
  blocks: Block[],
  fromStep: Step,
): Step | null {
  let {blockIdx, round, setIdx: firstSetIdx} = fromStep;
  while (blockIdx < blocks.length) {
    const setIdx = findUntimedSetIndex(blocks[blockIdx], firstSetIdx);
    if (setIdx >= 0) {
      return createStep(blocks, {blockIdx, round, setIdx, rep: 0});
    }
    // The sets before firstSetIdx come again when the block has another round.
    if (firstSetIdx > 0 && round + 1 < blocks[blockIdx].rounds) {
      round++;
    } else {
      blockIdx++;
      round = 0;
    }
    firstSetIdx = 0;
  }
  return null;
}
