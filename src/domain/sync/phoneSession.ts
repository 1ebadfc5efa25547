import type {Lane} from '../types';
import type {SyncEnvelope} from './envelope';

/** The phone's protocol state. A launch starts a new one, so it is not stored. */
export interface PhoneSession {
  revision: number;
  tombstones: string[];
  isAwaitingReply: boolean;
}

export const INITIAL_PHONE_SESSION: PhoneSession = {
  revision: 0,
  tombstones: [],
  isAwaitingReply: true,
};

export function recordPhoneChange(
  session: PhoneSession,
  deletedLaneIds: string[],
  nowMs: number,
): PhoneSession {
  return {
    revision: Math.max(nowMs, session.revision + 1),
    tombstones: [...session.tombstones, ...deletedLaneIds],
    isAwaitingReply: true,
  };
}

export function receiveWatchEnvelope(
  session: PhoneSession,
  envelope: SyncEnvelope,
): PhoneSession {
  if (envelope.revision > session.revision) {
    return {...session, revision: envelope.revision + 1, isAwaitingReply: true};
  }
  const isAnswered =
    envelope.replyToMs !== null && envelope.revision === session.revision;
  return isAnswered
    ? {...session, tombstones: [], isAwaitingReply: false}
    : session;
}

export function createPhoneEnvelope(
  session: PhoneSession,
  content: {lanes: Lane[]; watchLaneIds: string[]},
  sentAtMs: number,
  replyToMs: number | null,
): SyncEnvelope {
  return {
    v: 1,
    lanes: content.lanes,
    watchLaneIds: content.lanes
      .map(lane => lane.id)
      .filter(id => content.watchLaneIds.includes(id)),
    sentAtMs,
    origin: 'phone',
    tombstones: session.tombstones,
    revision: session.revision,
    replyToMs,
  };
}
