import Joi from 'joi';

import {MAX_LANES} from '../limits';
import {
  idSchema,
  laneSchema,
  parseRecord,
  timestampSchema,
  watchLaneIdsSchema,
} from '../schemas';
import type {Lane} from '../types';

export const RESEND_INTERVAL_MS = 1000;

export interface SyncEnvelope {
  v: 1;
  lanes: Lane[];
  /** The upper lane first. */
  watchLaneIds: string[];
  /** The sender's own system clock, with no offset applied. */
  sentAtMs: number;
  origin: 'phone' | 'watch';
  /** The ids of deleted lanes. */
  tombstones: string[];
  /** The phone's revision. The watch echoes the latest that it has accepted. */
  revision: number;
  /** The `sentAtMs` of the envelope that this one answers, or null. */
  replyToMs: number | null;
}

const envelopeSchema = Joi.object<SyncEnvelope>({
  v: Joi.valid(1),
  lanes: Joi.array().items(laneSchema).max(MAX_LANES).unique('id'),
  watchLaneIds: watchLaneIdsSchema,
  sentAtMs: timestampSchema,
  origin: Joi.valid('phone', 'watch'),
  tombstones: Joi.array().items(idSchema).optional().default([]),
  revision: timestampSchema.optional().default(0),
  replyToMs: timestampSchema.allow(null).optional().default(null),
});

/** Returns null when `payload` is malformed, of another version, or not from `origin`. */
export function parseEnvelope(
  payload: unknown,
  origin: SyncEnvelope['origin'],
): SyncEnvelope | null {
  const envelope = parseRecord(envelopeSchema, payload);
  return envelope?.origin === origin ? envelope : null;
}
