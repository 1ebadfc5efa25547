import {IDLE_RUN} from 'domain/runState';
import {createSwimSet} from 'domain/swimSet';
import type {Block, CreateId, Lane, SwimSet} from 'domain/types';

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
