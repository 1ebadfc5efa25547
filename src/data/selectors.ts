import {createSelector} from '@reduxjs/toolkit';

import {hasSameContent, mergeBlocks} from 'domain/mergeEdits';
import type {Block, Lane} from 'domain/types';
import {resolveWatchLaneIds} from 'domain/watchLanes';

import type {RootState} from './store';

export function selectLanes(state: RootState): Lane[] {
  return state.lanes;
}

export function selectLane(state: RootState, laneId: string): Lane | undefined {
  return state.lanes.find(lane => lane.id === laneId);
}

export const selectWatchLaneIds = createSelector(
  [selectLanes, (state: RootState) => state.settings.watchLaneIds],
  resolveWatchLaneIds,
);

/** The blocks that the draft would replace: the lane's, or a new lane's initial ones. */
export function selectSavedBlocks(state: RootState): Block[] {
  return (
    selectLane(state, state.draft.laneId)?.blocks ?? state.draft.baseBlocks
  );
}

/** The draft's blocks, including watch edits to fields that the coach has not changed. */
export const selectDraftBlocks = createSelector(
  [(state: RootState) => state.draft, selectSavedBlocks],
  (draft, savedBlocks) =>
    mergeBlocks(draft.baseBlocks, draft.editedBlocks, savedBlocks),
);

export const selectHasEditedBlocks = createSelector(
  [selectDraftBlocks, selectSavedBlocks],
  (draftBlocks, savedBlocks) => !hasSameContent(draftBlocks, savedBlocks),
);
