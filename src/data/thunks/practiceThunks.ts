import {v4 as createId} from 'uuid';

import {translate} from 'i18n/translate';

import {noticeShown} from '../slices/notice';
import {practiceSaved, practicesRead} from '../slices/savedPractices';
import {storageStatusChanged} from '../slices/storageStatus';
import type {AppThunk} from '../store';

/** Reads the saved practices into the store once. They stay null when every read is rejected. */
export function readSavedPractices(): AppThunk<Promise<void>> {
  return async (dispatch, getState, stateStorage) => {
    if (getState().savedPractices) {
      return;
    }
    const {items, isComplete} = await stateStorage.practices.readAll();
    const didConcurrentReadFinish = getState().savedPractices !== null;
    if (didConcurrentReadFinish || (!isComplete && items.length === 0)) {
      return;
    }
    stateStorage.practices.trackItems(items);
    dispatch(practicesRead(items));
    if (!isComplete) {
      dispatch(storageStatusChanged({hasReadFailure: true}));
    }
  };
}

export function saveCurrentLanes(practiceName: string): AppThunk {
  return (dispatch, getState) => {
    const lanes = getState().lanes.map(({name, color, blocks}) => ({
      name,
      color,
      blocks,
    }));
    dispatch(
      practiceSaved({
        id: createId(),
        name: practiceName,
        savedAtMs: Date.now(),
        lanes,
      }),
    );
    dispatch(
      noticeShown({message: translate('notices.saved', {name: practiceName})}),
    );
  };
}
