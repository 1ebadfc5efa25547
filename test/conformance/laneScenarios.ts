import fc from 'fast-check';

import {alignLaneToTenSeconds} from 'domain/alignment';
import {
  finishUntimedStep,
  type LaneCommand,
  moveToNextStep,
  moveToPreviousStep,
  pauseLane,
  playLane,
  resetLane,
} from 'domain/commands';
import {findNextRollover} from 'domain/cues';
import {
  INTERVAL_SEC_BOUNDS,
  MAX_BLOCKS,
  MAX_LABEL_LENGTH,
  MAX_LANE_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SETS_PER_BLOCK,
  MAX_SETS_PER_PRACTICE,
  REPS_BOUNDS,
  ROUNDS_BOUNDS,
} from 'domain/limits';
import {
  getStartTimeMs,
  scheduleLaneStart,
  START_MARKS,
} from 'domain/scheduledStart';
import {getPracticeExtent} from 'domain/timeline';
import {type Block, type Lane, LANE_COLORS} from 'domain/types';

import {blocksArbitrary} from '../arbitraries';
import {buildBlock, buildLane} from '../builders';

export const START_MS = Date.UTC(2027, 0, 9, 6, 12, 27, 345);

export const WATCH_COMMANDS = {
  playLane,
  pauseLane,
  moveToPreviousStep,
  moveToNextStep,
  resetLane,
  finishUntimedStep,
};
export type CommandName = keyof typeof WATCH_COMMANDS;

export const commandNameArbitrary = fc.constantFrom(
  ...(Object.keys(WATCH_COMMANDS) as CommandName[]),
);

/** Each is one code point. They differ in UTF-16 length, grapheme breaks and JSON escapes. */
const CODE_POINTS = [...'a1 ×"\\/\n泳🏊', '\u0301', '\u200d'];

function createTextArbitrary(
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string> {
  const unit = fc.constantFrom(...CODE_POINTS);
  return fc.string({unit, minLength, maxLength, size: 'max'});
}

const setTextsArbitrary = fc.record(
  {
    label: createTextArbitrary(0, MAX_LABEL_LENGTH),
    note: createTextArbitrary(0, MAX_NOTE_LENGTH),
  },
  {requiredKeys: []},
);

const labeledBlocksArbitrary = fc
  .tuple(blocksArbitrary, setTextsArbitrary)
  .map(([blocks, texts]) =>
    blocks.map(({sets: [firstSet, ...otherSets], ...block}) => ({
      ...block,
      sets: [{...firstSet, ...texts}, ...otherSets],
    })),
  );

/** Blocks whose every value is at its upper bound. 200 such sets exceed 2^32 seconds. */
export function buildLargestBlocks(
  blockCount: number,
  setsPerBlock: number,
): Block[] {
  const sets = Array.from({length: setsPerBlock}, () => ({
    reps: REPS_BOUNDS.max,
    intervalSec: INTERVAL_SEC_BOUNDS.max,
    label: '🏊'.repeat(MAX_LABEL_LENGTH),
    note: '泳'.repeat(MAX_NOTE_LENGTH),
  }));
  return Array.from({length: blockCount}, () =>
    buildBlock(sets, ROUNDS_BOUNDS.max),
  );
}

const sizeLimitBlocksArbitrary = fc.constantFrom(
  buildLargestBlocks(1, MAX_SETS_PER_BLOCK),
  buildLargestBlocks(MAX_BLOCKS, 1),
  buildLargestBlocks(20, MAX_SETS_PER_PRACTICE / 20),
);

const idleLaneArbitrary = fc
  .record({
    name: createTextArbitrary(1, MAX_LANE_NAME_LENGTH),
    color: fc.constantFrom(...LANE_COLORS),
    blocks: fc.oneof(
      {arbitrary: labeledBlocksArbitrary, weight: 29},
      {arbitrary: sizeLimitBlocksArbitrary, weight: 1},
    ),
  })
  .map(buildLane);

/** Returns the time that follows `nowMs`. */
type TimeChange = (lane: Lane, nowMs: number) => number;

const timeChangeArbitrary = fc.oneof(
  fc
    .integer({min: 0, max: 200_000})
    .map<TimeChange>(deltaMs => (_lane, nowMs) => nowMs + deltaMs),
  // The system clock is set back.
  fc
    .constantFrom(1, 800, 4000, 65_000, 65_001, 200_000, 86_400_000)
    .map<TimeChange>(deltaMs => (_lane, nowMs) => nowMs - deltaMs),
  // Either side of the next rollover.
  fc
    .constantFrom(-1000, -1, 0, 1, 999)
    .map<TimeChange>(
      deltaMs => (lane, nowMs) =>
        (findNextRollover(lane, nowMs)?.atMs ?? nowMs) + deltaMs,
    ),
  // A percentage of the whole practice.
  fc
    .integer({min: 0, max: 100})
    .map<TimeChange>(
      percent => (lane, nowMs) =>
        nowMs + getPracticeExtent(lane.blocks).durationSec * 10 * percent,
    ),
);

const startCommandArbitrary = fc.oneof(
  fc.constant(playLane),
  fc
    .constantFrom(...START_MARKS)
    .map<LaneCommand>(
      mark => (lane, nowMs) =>
        scheduleLaneStart(lane, nowMs, getStartTimeMs(mark, nowMs)),
    ),
);

export const phoneCommandArbitrary = fc.oneof(
  startCommandArbitrary,
  fc.constantFrom<LaneCommand>(
    ...Object.values(WATCH_COMMANDS),
    // Repeated, so that enough histories pass an untimed step.
    finishUntimedStep,
    alignLaneToTenSeconds,
  ),
);

export interface LaneScenario {
  lane: Lane;
  nowMs: number;
}

/** A lane after a random history of commands, and a time to observe it at. */
export const laneScenarioArbitrary: fc.Arbitrary<LaneScenario> = fc
  .tuple(
    idleLaneArbitrary,
    fc.array(fc.tuple(phoneCommandArbitrary, timeChangeArbitrary), {
      minLength: 1,
      maxLength: 10,
    }),
    fc.constantFrom(true, false, false, false),
  )
  .map(([idleLane, history, endsWithPause]) => {
    let lane = idleLane;
    let nowMs = START_MS;
    for (const [command, changeTime] of history) {
      lane = command(lane, nowMs);
      nowMs = changeTime(lane, nowMs);
    }
    return {lane: endsWithPause ? pauseLane(lane, nowMs) : lane, nowMs};
  });
