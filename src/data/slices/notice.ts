import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LanesChange} from 'domain/undo';

export interface Notice {
  message: string;
  undoableChange?: LanesChange;
}

/** `sequence` tells a repeated message from the one before it. */
type NoticeState = (Notice & {sequence: number}) | null;

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as NoticeState,
  reducers: {
    noticeShown(state, {payload}: PayloadAction<Notice>) {
      return {...payload, sequence: (state?.sequence ?? 0) + 1};
    },
    noticeDismissed() {
      return null;
    },
  },
});

export const {noticeDismissed, noticeShown} = noticeSlice.actions;
