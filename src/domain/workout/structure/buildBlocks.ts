import {countSets} from '../../blockEdits';
import {
  MAX_BLOCKS,
  MAX_SETS_PER_BLOCK,
  MAX_SETS_PER_PRACTICE,
} from '../../limits';
import {createSwimSet} from '../../swimSet';
import type {Block, CreateId, SwimSet} from '../../types';
import {createFinding, type Finding, type ReportFinding} from '../diagnostics';
import type {GroupNode, OutlineNode, SetDraft, SetNode} from '../types';
import {refuseNode} from './outlineNodes';

function createSet(draft: SetDraft, createId: CreateId): SwimSet {
  const set = createSwimSet(createId());
  set.kind = draft.kind;
  set.reps = draft.reps[0];
  set.intervalSec = draft.intervalsSec[0] ?? set.intervalSec;
  set.direction = draft.kind === 'rest' ? 'down' : 'up';
  set.ladderStepSec = draft.ladderStepSec;
  const label = `${draft.distances[0] ?? ''} ${draft.labelSuffix}`.trim();
  if (label) {
    set.label = label;
  }
  if (draft.note) {
    set.note = draft.note;
  }
  return set;
}

/** The length of `unrollSets(nodes)`, computed without unrolling. */
function countUnrolledSets(nodes: OutlineNode[]): number {
  return nodes.reduce(
    (count, node) =>
      count +
      (node.type === 'group'
        ? node.rounds[0] * countUnrolledSets(node.children)
        : 1),
    0,
  );
}

function unrollSets(nodes: OutlineNode[]): SetDraft[] {
  const drafts: SetDraft[] = [];
  for (const node of nodes) {
    if (node.type === 'set') {
      drafts.push(node.draft);
    } else if (node.type === 'group') {
      for (let round = 0; round < node.rounds[0]; round++) {
        drafts.push(...unrollSets(node.children));
      }
    }
  }
  return drafts;
}

/** The number of rounds of `node` and the content of one round. */
function getRounds(node: SetNode | GroupNode): {
  rounds: number;
  content: OutlineNode[];
} {
  return node.type === 'group'
    ? {rounds: node.rounds[0], content: node.children}
    : {rounds: 1, content: [node]};
}

function checkPracticeSize(
  blockCount: number,
  setCount: number,
): Finding | null {
  if (setCount > MAX_SETS_PER_PRACTICE) {
    return createFinding('tooManySets', {max: MAX_SETS_PER_PRACTICE});
  }
  return blockCount > MAX_BLOCKS
    ? createFinding('tooManyBlocks', {max: MAX_BLOCKS})
    : null;
}

/**
 * Turns the outline of one lane into blocks that are within the size limits.
 * Once the practice is full, every later set is left out, so that it has no gap.
 */
export function buildBlocks(
  outline: OutlineNode[],
  createId: CreateId,
  report: ReportFinding,
): Block[] {
  const blocks: Block[] = [];
  /** The block that takes the next set outside rounds. */
  let openBlock: Block | null = null;
  let overflow: Finding | null = null;

  for (const node of outline) {
    if (node.type !== 'set' || openBlock?.sets.length === MAX_SETS_PER_BLOCK) {
      openBlock = null;
    }
    if (node.type === 'title') {
      continue;
    }
    const {rounds, content} = getRounds(node);
    const setCount = countUnrolledSets(content);
    if (rounds > 1 && setCount > MAX_SETS_PER_BLOCK) {
      const params = {value: setCount, max: MAX_SETS_PER_BLOCK};
      refuseNode(node, createFinding('tooManySetsInRound', params), report);
      continue;
    }
    const newBlockCount: number = openBlock
      ? 0
      : Math.ceil(setCount / MAX_SETS_PER_BLOCK);
    overflow ??= checkPracticeSize(
      blocks.length + newBlockCount,
      countSets(blocks) + setCount,
    );
    if (overflow) {
      refuseNode(node, overflow, report);
      continue;
    }

    const sets = unrollSets(content).map(draft => createSet(draft, createId));
    openBlock?.sets.push(...sets);
    for (let index = 0; index < newBlockCount; index++) {
      blocks.push({
        id: createId(),
        rounds,
        sets: sets.splice(0, MAX_SETS_PER_BLOCK),
      });
    }
    openBlock = node.type === 'set' ? blocks[blocks.length - 1] : null;
  }
  return blocks;
}
