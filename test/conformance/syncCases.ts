import fc from 'fast-check';

import type {LaneCommand} from 'domain/commands';
import {MAX_LANES, MAX_WATCH_LANES} from 'domain/limits';
import type {SyncEnvelope} from 'domain/sync/envelope';
import {
  createPhoneEnvelope,
  INITIAL_PHONE_SESSION,
} from 'domain/sync/phoneSession';
import {
  applyWatchCommand,
  createWatchEnvelope,
  EMPTY_WATCH_REPLICA,
  receivePhoneEnvelope,
  type WatchReplica,
} from 'domain/sync/watchReplica';
import type {Lane} from 'domain/types';

import {buildLane} from '../builders';
import {buildLargestBlocks} from './idleLanes';
import {
  type CommandName,
  commandNameArbitrary,
  type LaneScenario,
  laneScenarioArbitrary,
  phoneCommandArbitrary,
  START_MS,
  WATCH_COMMANDS,
} from './laneScenarios';

/** The watch applies `command` to one lane, receives `phoneEnvelope`, then sends an envelope. */
function createSyncCase(
  input: {
    replica: WatchReplica;
    laneId: string;
    command: CommandName;
    watchNowMs: number;
  },
  phoneEnvelope: SyncEnvelope,
) {
  const {laneId, command, watchNowMs} = input;
  const replica = receivePhoneEnvelope(
    applyWatchCommand(
      input.replica,
      laneId,
      WATCH_COMMANDS[command],
      watchNowMs,
    ),
    phoneEnvelope,
    watchNowMs,
  );
  const replyToMs =
    phoneEnvelope.replyToMs === null ? phoneEnvelope.sentAtMs : null;
  return {
    input: {...input, phoneEnvelopeJson: JSON.stringify(phoneEnvelope)},
    expected: {
      replica,
      watchEnvelope: createWatchEnvelope(replica, watchNowMs, replyToMs),
    },
  };
}

export type SyncCase = ReturnType<typeof createSyncCase>;

/** Where a lane is listed. A `tombstone` is listed on both sides and marked as deleted. */
type Presence = 'both' | 'phone' | 'watch' | 'tombstone';

interface LaneEntry {
  scenario: LaneScenario;
  presence: Presence;
  phoneCommand: LaneCommand;
  watchCommand: CommandName;
  /** The time of the watch's write minus the time of the phone's. */
  writeDeltaMs: number;
}

const laneEntryArbitrary = fc.record<LaneEntry>({
  scenario: laneScenarioArbitrary,
  presence: fc.oneof(
    fc.constant('both'),
    fc.constantFrom('both', 'phone', 'watch', 'tombstone'),
  ),
  phoneCommand: phoneCommandArbitrary,
  watchCommand: commandNameArbitrary,
  writeDeltaMs: fc.constantFrom(-1, 0, 1),
});

function getPhoneLanes(entries: LaneEntry[]): Lane[] {
  return entries
    .filter(({presence}) => presence !== 'watch')
    .map(({scenario: {lane, nowMs}, phoneCommand}, position) => ({
      ...phoneCommand(lane, nowMs),
      position,
    }));
}

/** Reversed, so that the watch's order and positions differ from the phone's. */
function getWatchLanes(entries: LaneEntry[]): Lane[] {
  return entries
    .filter(({presence}) => presence !== 'phone')
    .reverse()
    .map(({scenario: {lane, nowMs}, watchCommand, writeDeltaMs}, position) => ({
      ...WATCH_COMMANDS[watchCommand](lane, nowMs + writeDeltaMs),
      position,
    }));
}

function createContent(lanes: Lane[]): {lanes: Lane[]; watchLaneIds: string[]} {
  const watchLaneIds = lanes.slice(0, MAX_WATCH_LANES).map(({id}) => id);
  return {lanes, watchLaneIds};
}

const clockSkewArbitrary = fc.oneof(
  fc.constantFrom(-1001, -1000, 0, 1000, 1001),
  fc.integer({min: -120_000, max: 120_000}),
);

export const syncCaseArbitrary = fc
  .record({
    entries: fc.array(laneEntryArbitrary, {minLength: 1, maxLength: MAX_LANES}),
    command: commandNameArbitrary,
    isAwaitingReply: fc.boolean(),
    clockOffsetMs: clockSkewArbitrary,
    sentDeltaMs: clockSkewArbitrary,
    revisionDelta: fc.constantFrom(-1, 0, 1, 60_000),
    roundTripMs: fc.option(fc.constantFrom(-1, 0, 75, 1000, 1001, 180_000), {
      freq: 3,
    }),
  })
  .map(({entries, command, isAwaitingReply, clockOffsetMs, ...timing}) => {
    const replica = {
      ...EMPTY_WATCH_REPLICA,
      ...createContent(getWatchLanes(entries)),
      revision: START_MS,
      clockOffsetMs,
      isAwaitingReply,
    };
    const session = {
      ...INITIAL_PHONE_SESSION,
      revision: START_MS + timing.revisionDelta,
      tombstones: entries
        .filter(({presence}) => presence === 'tombstone')
        .map(({scenario}) => scenario.lane.id),
    };
    const phoneEnvelope = createPhoneEnvelope(
      session,
      createContent(getPhoneLanes(entries)),
      START_MS + timing.sentDeltaMs,
      timing.roundTripMs === null ? null : START_MS - timing.roundTripMs,
    );
    const laneId = entries[0].scenario.lane.id;
    return createSyncCase(
      {replica, laneId, command, watchNowMs: START_MS},
      phoneEnvelope,
    );
  });

/** An envelope that the phone sends at launch. */
export function buildPhoneEnvelope(lanes: Lane[]): SyncEnvelope {
  const content = createContent(lanes);
  return createPhoneEnvelope(INITIAL_PHONE_SESSION, content, START_MS, null);
}

/** A new watch receives five lanes of 200 sets each, with every text at its limit. */
export function createLargestSyncCase(): SyncCase {
  const lanes = Array.from({length: MAX_LANES}, (_, position) =>
    buildLane({position, blocks: buildLargestBlocks(50, 4)}),
  );
  return createSyncCase(
    {
      replica: EMPTY_WATCH_REPLICA,
      laneId: lanes[0].id,
      command: 'playLane',
      watchNowMs: START_MS,
    },
    buildPhoneEnvelope(lanes),
  );
}
