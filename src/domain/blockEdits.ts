import {
  clamp,
  MAX_BLOCKS,
  MAX_SETS_PER_BLOCK,
  MAX_SETS_PER_PRACTICE,
  ROUNDS_BOUNDS,
} from './limits';
import {createSwimSet} from './swimSet';
import type {Block, CreateId, SwimSet} from './types';

export type SizeLimit = 'blocks' | 'setsPerBlock' | 'setsPerPractice';

export function countSets(blocks: Block[]): number {
  return blocks.reduce((count, block) => count + block.sets.length, 0);
}

export function createBlock(createId: CreateId): Block {
  return {id: createId(), rounds: 1, sets: [createSwimSet(createId())]};
}

/** Copies `block` and its sets with new ids. */
export function copyBlock(block: Block, createId: CreateId): Block {
  return {
    ...block,
    id: createId(),
    sets: block.sets.map(set => ({...set, id: createId()})),
  };
}

/** The limit that `blocks` exceeds, or null. */
export function findExceededLimit(blocks: Block[]): SizeLimit | null {
  if (blocks.length > MAX_BLOCKS) {
    return 'blocks';
  }
  if (blocks.some(block => block.sets.length > MAX_SETS_PER_BLOCK)) {
    return 'setsPerBlock';
  }
  return countSets(blocks) > MAX_SETS_PER_PRACTICE ? 'setsPerPractice' : null;
}

/** Inserts `item` after the item with `afterId`, or at the end without one. */
function insertItem<Item extends {id: string}>(
  items: Item[],
  item: Item,
  afterId?: string,
): Item[] {
  const afterIndex = items.findIndex(({id}) => id === afterId);
  const index = afterIndex < 0 ? items.length : afterIndex + 1;
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function updateBlock(
  blocks: Block[],
  blockId: string,
  getChanges: (block: Block) => Partial<Block>,
): Block[] {
  return blocks.map(block =>
    block.id === blockId ? {...block, ...getChanges(block)} : block,
  );
}

/** The caller checks the result with `findExceededLimit`. */
export function insertBlock(
  blocks: Block[],
  block: Block,
  afterBlockId?: string,
): Block[] {
  return insertItem(blocks, block, afterBlockId);
}

/** The caller checks the result with `findExceededLimit`. */
export function insertSet(
  blocks: Block[],
  blockId: string,
  set: SwimSet,
  afterSetId?: string,
): Block[] {
  return updateBlock(blocks, blockId, ({sets}) => ({
    sets: insertItem(sets, set, afterSetId),
  }));
}

/** Replaces the set that has the id of `set`, or appends `set` when the block has none. */
export function upsertSet(
  blocks: Block[],
  blockId: string,
  set: SwimSet,
): Block[] {
  return updateBlock(blocks, blockId, ({sets}) => ({
    sets: sets.some(({id}) => id === set.id)
      ? sets.map(other => (other.id === set.id ? set : other))
      : [...sets, set],
  }));
}

export function changeRounds(
  blocks: Block[],
  blockId: string,
  rounds: number,
): Block[] {
  return updateBlock(blocks, blockId, () => ({
    rounds: clamp(rounds, ROUNDS_BOUNDS),
  }));
}

/** Returns `blocks` itself when `blockId` is the only block. */
export function deleteBlock(blocks: Block[], blockId: string): Block[] {
  const remainingBlocks = blocks.filter(({id}) => id !== blockId);
  return remainingBlocks.length > 0 ? remainingBlocks : blocks;
}

/** Also deletes a block left empty. Returns `blocks` itself when `setId` is the only set. */
export function deleteSet(
  blocks: Block[],
  blockId: string,
  setId: string,
): Block[] {
  const remainingBlocks = updateBlock(blocks, blockId, ({sets}) => ({
    sets: sets.filter(({id}) => id !== setId),
  })).filter(({sets}) => sets.length > 0);
  return remainingBlocks.length > 0 ? remainingBlocks : blocks;
}

function moveItem<Item extends {id: string}>(
  items: Item[],
  itemId: string,
  toIndex: number,
): Item[] {
  const movedItems = items.filter(({id}) => id === itemId);
  const otherItems = items.filter(({id}) => id !== itemId);
  const index = Math.max(toIndex, 0);
  return [
    ...otherItems.slice(0, index),
    ...movedItems,
    ...otherItems.slice(index),
  ];
}

export function moveBlock(
  blocks: Block[],
  blockId: string,
  toIndex: number,
): Block[] {
  return moveItem(blocks, blockId, toIndex);
}

export function moveSet(
  blocks: Block[],
  blockId: string,
  setId: string,
  toIndex: number,
): Block[] {
  return updateBlock(blocks, blockId, ({sets}) => ({
    sets: moveItem(sets, setId, toIndex),
  }));
}
