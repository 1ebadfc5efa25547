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
import {getStepStartMs} from 'domain/laneClock';
import {findNextRollover} from 'domain/rollover';
import {
  getStartTimeMs,
  scheduleLaneStart,
  START_MARKS,
} from 'domain/scheduledStart';
import {getPracticeExtent, getStep} from 'domain/timeline';
import type {Lane} from 'domain/types';

import {idleLaneArbitrary} from './idleLanes';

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

/** Returns the time that follows `nowMs`. */
type TimeChange = (lane: Lane, nowMs: number) => number;

const timeChangeArbitrary = fc.oneof(
  fc
    .integer({min: 0, max: 200_000})
    .map<TimeChange>(deltaMs => (_lane, nowMs) => nowMs + deltaMs),
  // The system clock is set back.
  fc
    .constantFrom(1, 800, 4000, 200_000, 86_400_000)
    .map<TimeChange>(deltaMs => (_lane, nowMs) => nowMs - deltaMs),
  // Either side of the longest wait that counts as a scheduled start.
  fc.constantFrom(65_000, 65_001).map<TimeChange>(leadMs => lane => {
    const storedStep = getStep(lane.blocks, lane.run.stepIndex);
    return lane.run.status === 'idle'
      ? START_MS
      : getStepStartMs(lane, storedStep) - leadMs;
  }),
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

/** Pause, Next Rep, Play. It leaves a running lane with a later stored step. */
function skipToNextStep(lane: Lane, nowMs: number): Lane {
  return playLane(moveToNextStep(pauseLane(lane, nowMs), nowMs), nowMs);
}

export const phoneCommandArbitrary = fc.oneof(
  startCommandArbitrary,
  fc.constant(skipToNextStep),
  fc.constantFrom<LaneCommand>(
    ...Object.values(WATCH_COMMANDS),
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
