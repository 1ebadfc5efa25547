import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {WatchAvailability} from 'services/watch-link/WatchLink';

export type WatchStatus =
  Exclude<WatchAvailability, 'available'> | 'synced' | 'notSynced';

export const watchStatusSlice = createSlice({
  name: 'watchStatus',
  initialState: 'unsupported' as WatchStatus,
  reducers: {
    watchStatusChanged(_state, {payload}: PayloadAction<WatchStatus>) {
      return payload;
    },
  },
});

export const {watchStatusChanged} = watchStatusSlice.actions;
