import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Block} from 'domain/types';

/** The unsaved blocks that the Practice Editor shares with the screens it opens. */
export interface Draft {
  laneId: string;
  /** The blocks that `editedBlocks` was derived from. */
  baseBlocks: Block[];
  editedBlocks: Block[];
  /** True once a typed workout has replaced the blocks: saving then resets the lane. */
  isNewWorkout: boolean;
}

const initialState: Draft = {
  laneId: '',
  baseBlocks: [],
  editedBlocks: [],
  isNewWorkout: false,
};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftOpened(
      _state,
      {payload}: PayloadAction<{laneId: string; blocks: Block[]}>,
    ) {
      return {
        laneId: payload.laneId,
        baseBlocks: payload.blocks,
        editedBlocks: payload.blocks,
        isNewWorkout: false,
      };
    },
    draftChanged(state, {payload}: PayloadAction<Partial<Draft>>) {
      Object.assign(state, payload);
    },
  },
});

export const {draftChanged, draftOpened} = draftSlice.actions;
