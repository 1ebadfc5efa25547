import {createAppStore} from 'data/store';

import {MemoryStorage} from './fakes/MemoryStorage';
import {createStoredEntries, type StoredData} from './fakes/storedEntries';

export function createStorage(data: StoredData = {}): MemoryStorage {
  return new MemoryStorage(createStoredEntries(data));
}

/** Creates the real store on `storage`, and waits until it is rehydrated. */
export async function launchStore(storage: MemoryStorage) {
  const {store, persistor} = createAppStore(storage);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await persistor.flush();
  return {store, flushWrites: persistor.flush};
}
