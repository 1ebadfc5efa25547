import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Settings} from 'domain/types';

export const DEFAULT_SETTINGS: Settings = {
  audioEnabled: false,
  cueType: 'rollover',
  watchLaneIds: [],
  keepAwake: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const {settingsChanged} = settingsSlice.actions;
