import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface StorageStatus {
  /** A read was rejected, so storage may hold records that the store lacks. */
  hasReadFailure: boolean;
  /** The latest write left at least one record unsaved. */
  hasWriteFailure: boolean;
}

const initialState: StorageStatus = {
  hasReadFailure: false,
  hasWriteFailure: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageStatusChanged(
      state,
      {payload}: PayloadAction<Partial<StorageStatus>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const {storageStatusChanged} = storageStatusSlice.actions;
