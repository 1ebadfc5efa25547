import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  type Persistor,
  persistReducer,
  type PersistState,
  persistStore,
} from 'redux-persist';

import type {KeyValueStorage} from 'services/Services';
import type {Unsubscribe} from 'services/Unsubscribe';

import {StateStorage, type StoredState} from './persistence/StateStorage';
import {draftSlice} from './slices/draft';
import {lanesSlice} from './slices/lanes';
import {noticeSlice} from './slices/notice';
import {savedPracticesSlice} from './slices/savedPractices';
import {scoreboardSlice} from './slices/scoreboard';
import {settingsSlice} from './slices/settings';
import {storageStatusChanged, storageStatusSlice} from './slices/storageStatus';
import {watchStatusSlice} from './slices/watchStatus';

const rootReducer = combineSlices(
  draftSlice,
  lanesSlice,
  noticeSlice,
  savedPracticesSlice,
  scoreboardSlice,
  settingsSlice,
  storageStatusSlice,
  watchStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer> & {
  _persist: PersistState;
};
export type AppDispatch = ThunkDispatch<RootState, StateStorage, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StateStorage,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

const STORED_SLICES: (keyof StoredState)[] = [
  'lanes',
  'settings',
  'savedPractices',
];

export function createAppStore(storage: KeyValueStorage): {
  store: AppStore;
  persistor: Persistor;
} {
  const stateStorage = new StateStorage(storage);

  async function writeState(_key: string, state: StoredState): Promise<void> {
    const hasWriteFailure = !(await stateStorage.writeState(state));
    if (hasWriteFailure !== store.getState().storageStatus.hasWriteFailure) {
      store.dispatch(storageStatusChanged({hasWriteFailure}));
    }
  }

  const persistConfig = {
    key: 'root',
    whitelist: STORED_SLICES,
    // With a timeout, a slow read would rehydrate as empty and erase the lanes.
    timeout: 0,
    // StateStorage takes objects, and serializes only the records that changed.
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () => stateStorage.readLaunchState(),
      setItem: writeState,
      removeItem: () =>
        Promise.reject(new Error('persistor.purge is not supported')),
    },
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // Both checks walk the whole state, up to 500 practices, on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: stateStorage},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return {store, persistor: persistStore(store)};
}

/** Calls `listener` now, and again whenever the result of `select` changes. */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let lastValue = select(store.getState());
  listener(lastValue);
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  });
}
