import {v4 as createId} from 'uuid';

import {copyBlock, findExceededLimit, type SizeLimit} from 'domain/blockEdits';
import type {LaneIdentity} from 'domain/laneList';
import {
  MAX_BLOCKS,
  MAX_SETS_PER_BLOCK,
  MAX_SETS_PER_PRACTICE,
} from 'domain/limits';
import type {SaveMode} from 'domain/saveBlocks';
import type {Block} from 'domain/types';
import {translate} from 'i18n/translate';

import {selectDraftBlocks, selectLane, selectSavedBlocks} from '../selectors';
import {draftChanged} from '../slices/draft';
import {laneAdded, laneSaved} from '../slices/lanes';
import {noticeShown} from '../slices/notice';
import type {AppThunk} from '../store';

export type BlocksEdit = (blocks: Block[]) => Block[];

const LIMIT_VALUES: Record<SizeLimit, number> = {
  blocks: MAX_BLOCKS,
  setsPerBlock: MAX_SETS_PER_BLOCK,
  setsPerPractice: MAX_SETS_PER_PRACTICE,
};

/** Returns whether `edit` keeps the draft within its size limits, and shows a notice if not. */
export function checkDraftEdit(edit: BlocksEdit): AppThunk<boolean> {
  return (dispatch, getState) => {
    const limit = findExceededLimit(edit(selectDraftBlocks(getState())));
    if (limit) {
      dispatch(
        noticeShown({
          message: translate(`notices.${limit}Limit`, {
            limit: LIMIT_VALUES[limit],
          }),
        }),
      );
    }
    return limit === null;
  };
}

/** Applies `edit` to the draft unless it exceeds a size limit. Returns whether it did. */
export function editDraft(edit: BlocksEdit): AppThunk<boolean> {
  return (dispatch, getState) => {
    const editedBlocks = edit(selectDraftBlocks(getState()));
    const isWithinLimits = dispatch(checkDraftEdit(() => editedBlocks));
    if (isWithinLimits) {
      dispatch(
        draftChanged({baseBlocks: selectSavedBlocks(getState()), editedBlocks}),
      );
    }
    return isWithinLimits;
  };
}

export function loadWorkoutIntoDraft(blocks: Block[]): AppThunk {
  return (dispatch, getState) => {
    const editedBlocks = blocks.map(block => copyBlock(block, createId));
    dispatch(
      draftChanged({
        baseBlocks: selectSavedBlocks(getState()),
        editedBlocks,
        isNewWorkout: true,
      }),
    );
  };
}

/** Writes the draft to its lane, or creates the lane. */
export function saveDraft(identity: LaneIdentity, mode: SaveMode): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const assignment = {
      ...identity,
      id: state.draft.laneId,
      blocks: selectDraftBlocks(state),
    };
    const nowMs = Date.now();
    dispatch(
      selectLane(state, assignment.id)
        ? laneSaved({assignment, mode, nowMs})
        : laneAdded({assignment, nowMs}),
    );
  };
}
