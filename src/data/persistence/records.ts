import type Joi from 'joi';

import {parseRecord} from 'domain/schemas';
import type {KeyValueStorage} from 'services/Services';

const FORMAT_VERSION = 1;

export const LANE_KEY_PREFIX = 'lane:';
export const PRACTICE_KEY_PREFIX = 'practice:';
export const SETTINGS_KEY = 'settings';

export function encodeRecord(data: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

function decodeRecord<Value>(
  text: string,
  schema: Joi.Schema<Value>,
): Value | null {
  try {
    const record: {version?: unknown; data?: unknown} = JSON.parse(text);
    return record.version === FORMAT_VERSION
      ? parseRecord(schema, record.data)
      : null;
  } catch {
    return null;
  }
}

/**
 * Resolves to null when the record at `key` is missing, corrupt or of another
 * format version. Rejects when `storage` does.
 */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: Joi.Schema<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : decodeRecord(text, schema);
}

/** Waits for all `operations`, and resolves to whether every one succeeded. */
export async function settleOperations(
  operations: Promise<unknown>[],
): Promise<boolean> {
  const results = await Promise.allSettled(operations);
  return results.every(result => result.status === 'fulfilled');
}
