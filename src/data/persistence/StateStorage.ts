import {renumberLanes} from 'domain/laneList';
import {MAX_LANES} from 'domain/limits';
import {mergeFields} from 'domain/mergeEdits';
import {laneSchema, savedPracticeSchema, settingsSchema} from 'domain/schemas';
import type {Lane, SavedPractice, Settings} from 'domain/types';
import type {KeyValueStorage} from 'services/Services';

import {DEFAULT_SETTINGS} from '../slices/settings';
import type {StorageStatus} from '../slices/storageStatus';
import {RecordCollection} from './RecordCollection';
import {
  encodeRecord,
  LANE_KEY_PREFIX,
  PRACTICE_KEY_PREFIX,
  readRecord,
  SETTINGS_KEY,
  settleOperations,
} from './records';

export interface StoredState {
  lanes: Lane[];
  settings: Settings;
  savedPractices: SavedPractice[] | null;
}

type LaunchState = Omit<StoredState, 'savedPractices'> & {
  storageStatus: StorageStatus;
};

/** Maps the store's state to one record per lane, one per saved practice and one for settings. */
export class StateStorage {
  private readonly lanes: RecordCollection<Lane>;
  /** Read on demand, not at launch. */
  readonly practices: RecordCollection<SavedPractice>;
  private lastSettings = DEFAULT_SETTINGS;
  private lastWrite = Promise.resolve(true);

  constructor(private readonly storage: KeyValueStorage) {
    this.lanes = new RecordCollection(storage, LANE_KEY_PREFIX, laneSchema);
    this.practices = new RecordCollection(
      storage,
      PRACTICE_KEY_PREFIX,
      savedPracticeSchema,
    );
  }

  /** Never rejects: whatever cannot be read is left out, and stays in storage. */
  async readLaunchState(): Promise<LaunchState> {
    const [storedLanes, didReadSettings] = await Promise.all([
      this.lanes.readAll(),
      settleOperations([this.readSettings()]),
    ]);
    const lanes = storedLanes.items
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .slice(0, MAX_LANES)
      .sort((a, b) => a.position - b.position);
    this.lanes.trackItems(lanes);
    return {
      lanes: renumberLanes(lanes),
      settings: this.lastSettings,
      storageStatus: {
        hasReadFailure: !storedLanes.isComplete || !didReadSettings,
        hasWriteFailure: false,
      },
    };
  }

  /** Queues behind earlier writes. Resolves to false when a record is left unsaved. */
  writeState(state: StoredState): Promise<boolean> {
    const {lanes, settings, savedPractices} = state;
    this.lastWrite = this.lastWrite.then(async () => {
      const results = await Promise.all([
        this.lanes.writeChanges(lanes),
        settleOperations([this.writeSettings(settings)]),
        savedPractices === null || this.practices.writeChanges(savedPractices),
      ]);
      return results.every(Boolean);
    });
    return this.lastWrite;
  }

  private async readSettings(): Promise<void> {
    this.lastSettings =
      (await readRecord(this.storage, SETTINGS_KEY, settingsSchema)) ??
      DEFAULT_SETTINGS;
  }

  /** Writes only changed fields, because the others are defaults after a failed read. */
  private async writeSettings(settings: Settings): Promise<void> {
    if (settings === this.lastSettings) {
      return;
    }
    const storedSettings = await readRecord(
      this.storage,
      SETTINGS_KEY,
      settingsSchema,
    );
    const mergedSettings = mergeFields(
      this.lastSettings,
      settings,
      storedSettings ?? settings,
    );
    await this.storage.setItem(SETTINGS_KEY, encodeRecord(mergedSettings));
    this.lastSettings = settings;
  }
}
