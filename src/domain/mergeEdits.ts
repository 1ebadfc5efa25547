// Three-way merges. `base` is the value that an editor started from, `edited`
// is the editor's copy, and `current` is the value now, which another writer
// may have changed.
import {findExceededLimit} from './blockEdits';
import {clampMinInterval} from './swimSet';
import type {Block, SwimSet} from './types';

export function hasSameContent<Value>(first: Value, second: Value): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Writes onto `current` only the fields in which `edited` differs from `base`. */
export function mergeFields<Value extends object>(
  base: Value,
  edited: Value,
  current: Value,
): Value {
  const merged = {...current};
  for (const key of Object.keys({...base, ...edited}) as (keyof Value)[]) {
    if (edited[key] !== base[key]) {
      merged[key] = edited[key];
    }
  }
  return merged;
}

/** Keeps the order of `edited`. An edited item outlives its deletion in `current`. */
function mergeLists<Item extends {id: string}>(
  base: Item[],
  edited: Item[],
  current: Item[],
  mergeItem: (base: Item, edited: Item, current: Item) => Item,
): Item[] {
  const keptItems = edited.flatMap(editedItem => {
    const baseItem = base.find(({id}) => id === editedItem.id);
    const currentItem = current.find(({id}) => id === editedItem.id);
    if (baseItem && currentItem) {
      return [mergeItem(baseItem, editedItem, currentItem)];
    }
    return hasSameContent(baseItem, editedItem) ? [] : [editedItem];
  });
  const addedItems = current.filter(item =>
    [...base, ...edited].every(({id}) => id !== item.id),
  );
  return [...keptItems, ...addedItems];
}

function mergeSet(base: SwimSet, edited: SwimSet, current: SwimSet): SwimSet {
  return clampMinInterval(mergeFields(base, edited, current));
}

function mergeBlock(base: Block, edited: Block, current: Block): Block {
  return {
    ...mergeFields(base, edited, current),
    sets: mergeLists(base.sets, edited.sets, current.sets, mergeSet),
  };
}

/** Returns `edited` when the merged practice would be empty or over a size limit. */
export function mergeBlocks(
  base: Block[],
  edited: Block[],
  current: Block[],
): Block[] {
  if (current === base) {
    return edited;
  }
  const merged = mergeLists(base, edited, current, mergeBlock).filter(
    block => block.sets.length > 0,
  );
  return merged.length > 0 && !findExceededLimit(merged) ? merged : edited;
}
