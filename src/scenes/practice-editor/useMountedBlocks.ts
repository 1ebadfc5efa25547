import {useMemo, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

import type {Block} from 'domain/types';

/** More than the tallest screen shows. */
const PAGE_ROW_COUNT = 24;
/** A block's header and its Add Set row. */
const BLOCK_FRAME_ROW_COUNT = 2;

/** The number of leading `blocks` that fill one page. */
function countPageBlocks(blocks: Block[]): number {
  let blockCount = 0;
  let rowCount = 0;
  while (blockCount < blocks.length && rowCount < PAGE_ROW_COUNT) {
    rowCount += blocks[blockCount].sets.length + BLOCK_FRAME_ROW_COUNT;
    blockCount++;
  }
  return blockCount;
}

interface MountedBlocks {
  mountedBlocks: Block[];
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Mounts a long practice one page at a time, because a sortable list cannot be virtualized. */
export function useMountedBlocks(blocks: Block[]): MountedBlocks {
  // Counted from the end, so that an inserted block is always mounted.
  const [unmountedCount, setUnmountedCount] = useState(
    () => blocks.length - countPageBlocks(blocks),
  );
  const mountedCount = Math.max(
    blocks.length - unmountedCount,
    countPageBlocks(blocks),
  );
  const mountedBlocks = useMemo(
    () => blocks.slice(0, mountedCount),
    [blocks, mountedCount],
  );

  return {
    mountedBlocks,
    handleScroll({
      nativeEvent: {contentOffset, contentSize, layoutMeasurement},
    }) {
      const isNearEnd =
        contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
      if (isNearEnd) {
        const unmountedBlocks = blocks.slice(mountedCount);
        setUnmountedCount(
          unmountedBlocks.length - countPageBlocks(unmountedBlocks),
        );
      }
    },
  };
}
