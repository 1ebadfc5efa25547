import {playLane} from 'domain/commands';
import {IDLE_RUN} from 'domain/runState';
import {createSwimSet} from 'domain/swimSet';
import type {SyncEnvelope} from 'domain/sync/envelope';
import type {Block, CreateId, Lane, SavedPractice, SwimSet} from 'domain/types';

/** The system time at the start of each Jest test: 6:00:00 in the tests' time zone. */
export const START_MS = Date.parse('2027-01-11T06:00:00+05:30');

/** Returns a `CreateId` that yields `prefix-1`, `prefix-2` and so on. */
export function createIdSequence(prefix = 'id'): CreateId {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

const createId = createIdSequence('built');

/** Defaults to 4 reps on 1:30, counting up. */
export function buildSet(fields: Partial<SwimSet> = {}): SwimSet {
  return {...createSwimSet(createId()), ...fields};
}

export function buildBlock(sets: Partial<SwimSet>[] = [{}], rounds = 1): Block {
  return {id: createId(), rounds, sets: sets.map(buildSet)};
}

/** An idle lane. `sets` and `rounds` describe its one block, unless `blocks` is given. */
export function buildLane({
  sets,
  rounds,
  ...fields
}: Partial<Lane> & {sets?: Partial<SwimSet>[]; rounds?: number} = {}): Lane {
  return {
    id: createId(),
    name: 'Sprint',
    color: 'cyan',
    position: 0,
    blocks: [buildBlock(sets, rounds)],
    run: IDLE_RUN,
    updatedAt: 0,
    ...fields,
  };
}

/** A lane that at `nowMs` has been running for `elapsedSec`. */
export function buildRunningLane(
  elapsedSec: number,
  fields?: Parameters<typeof buildLane>[0],
  nowMs = START_MS,
): Lane {
  return playLane(buildLane(fields), nowMs - elapsedSec * 1000);
}

export function buildPractice(
  fields: Partial<SavedPractice> = {},
): SavedPractice {
  return {
    id: createId(),
    name: 'Practice',
    savedAtMs: 0,
    lanes: [{name: 'Sprint', color: 'cyan', blocks: [buildBlock()]}],
    ...fields,
  };
}

/** An envelope from the phone that is not a reply. */
export function buildEnvelope(
  fields: Partial<SyncEnvelope> = {},
): SyncEnvelope {
  return {
    v: 1,
    lanes: [],
    watchLaneIds: [],
    sentAtMs: 0,
    origin: 'phone',
    tombstones: [],
    revision: 0,
    replyToMs: null,
    ...fields,
  };
}
