import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {SavedPractice} from 'domain/types';

/** Newest first. Null until read from storage, which launch does not wait for. */
type SavedPracticesState = SavedPractice[] | null;

export const savedPracticesSlice = createSlice({
  name: 'savedPractices',
  initialState: null as SavedPracticesState,
  reducers: {
    practicesRead(_state, {payload}: PayloadAction<SavedPractice[]>) {
      return [...payload].sort((a, b) => b.savedAtMs - a.savedAtMs);
    },
    practiceSaved(state, {payload}: PayloadAction<SavedPractice>) {
      state?.unshift(payload);
    },
    practiceRenamed(
      state,
      {payload}: PayloadAction<{id: string; name: string}>,
    ) {
      const practice = state?.find(({id}) => id === payload.id);
      if (practice) {
        practice.name = payload.name;
      }
    },
    practiceDeleted(state, {payload: practiceId}: PayloadAction<string>) {
      return state?.filter(({id}) => id !== practiceId) ?? null;
    },
  },
});

export const {practiceDeleted, practiceRenamed, practiceSaved, practicesRead} =
  savedPracticesSlice.actions;
