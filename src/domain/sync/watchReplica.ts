// The watch's half of the protocol. It drives the watch stand-in and the sync
// tests, and is the reference for the conformance tests of ios/DeckhandCore.
import type {LaneCommand} from '../commands';
import type {Lane} from '../types';
import type {SyncEnvelope} from './envelope';
import {mergeLanes} from './mergeLanes';

export const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_ROUND_TRIP_MS = 1000;
const CLOCK_TOLERANCE_MS = 1000;

/** The watch's saved copy. */
export interface WatchReplica {
  lanes: Lane[];
  watchLaneIds: string[];
  revision: number;
  /** Phone time minus watch time. */
  clockOffsetMs: number;
  isAwaitingReply: boolean;
}

export const EMPTY_WATCH_REPLICA: WatchReplica = {
  lanes: [],
  watchLaneIds: [],
  revision: 0,
  clockOffsetMs: 0,
  isAwaitingReply: true,
};

/** Applies `command` to the lane with `laneId`, in phone time. */
export function applyWatchCommand(
  replica: WatchReplica,
  laneId: string,
  command: LaneCommand,
  watchNowMs: number,
): WatchReplica {
  const lanes = replica.lanes.map(lane =>
    lane.id === laneId
      ? command(lane, watchNowMs + replica.clockOffsetMs)
      : lane,
  );
  const isChanged = lanes.some((lane, index) => lane !== replica.lanes[index]);
  return isChanged ? {...replica, lanes, isAwaitingReply: true} : replica;
}

/** Returns null unless `envelope` is a reply with a round trip of at most 1 s. */
function measureClockOffsetMs(
  envelope: SyncEnvelope,
  watchNowMs: number,
): number | null {
  if (envelope.replyToMs === null) {
    return null;
  }
  const roundTripMs = watchNowMs - envelope.replyToMs;
  if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) {
    return null;
  }
  const midpointMs = envelope.replyToMs + Math.floor(roundTripMs / 2);
  const offsetMs = envelope.sentAtMs - midpointMs;
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0;
}

export function receivePhoneEnvelope(
  replica: WatchReplica,
  envelope: SyncEnvelope,
  watchNowMs: number,
): WatchReplica {
  const clockOffsetMs =
    measureClockOffsetMs(envelope, watchNowMs) ?? replica.clockOffsetMs;
  if (envelope.revision < replica.revision) {
    return {...replica, clockOffsetMs};
  }
  const phoneLanes = envelope.lanes.filter(
    lane => !envelope.tombstones.includes(lane.id),
  );
  const lanes = mergeLanes(phoneLanes, replica.lanes);
  const hasUnmergedWrite = lanes !== phoneLanes;
  const isReply = envelope.replyToMs !== null;
  return {
    lanes,
    watchLaneIds: envelope.watchLaneIds,
    revision: envelope.revision,
    clockOffsetMs,
    isAwaitingReply: hasUnmergedWrite || (replica.isAwaitingReply && !isReply),
  };
}

export function createWatchEnvelope(
  replica: WatchReplica,
  watchNowMs: number,
  replyToMs: number | null,
): SyncEnvelope {
  return {
    v: 1,
    lanes: replica.lanes,
    watchLaneIds: replica.watchLaneIds,
    sentAtMs: watchNowMs,
    origin: 'watch',
    tombstones: [],
    revision: replica.revision,
    replyToMs,
  };
}
