import {
  encodeRecord,
  LANE_KEY_PREFIX,
  PRACTICE_KEY_PREFIX,
  SETTINGS_KEY,
} from 'data/persistence/records';
import {DEFAULT_SETTINGS} from 'data/slices/settings';
import {renumberLanes} from 'domain/laneList';
import type {Lane, SavedPractice, Settings} from 'domain/types';

export interface StoredData {
  lanes?: Lane[];
  practices?: SavedPractice[];
  settings?: Partial<Settings>;
}

/** The key-value entries of a device that has stored `data`. */
export function createStoredEntries({
  lanes = [],
  practices = [],
  settings,
}: StoredData): [string, string][] {
  const records = new Map<string, unknown>();
  renumberLanes(lanes).forEach(lane =>
    records.set(LANE_KEY_PREFIX + lane.id, lane),
  );
  practices.forEach(practice =>
    records.set(PRACTICE_KEY_PREFIX + practice.id, practice),
  );
  if (settings) {
    records.set(SETTINGS_KEY, {...DEFAULT_SETTINGS, ...settings});
  }
  return [...records].map(([key, data]) => [key, encodeRecord(data)]);
}
