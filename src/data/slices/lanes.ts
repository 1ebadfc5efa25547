import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';

import {alignLaneToTenSeconds} from 'domain/alignment';
import {
  finishUntimedStep,
  moveToNextStep,
  moveToPreviousStep,
  pauseLane,
  playLane,
  resetLane,
} from 'domain/commands';
import {
  addLane,
  deleteLane,
  type LaneAssignment,
  loadAssignment,
  updateLanes,
} from 'domain/laneList';
import {saveBlocks, type SaveMode} from 'domain/saveBlocks';
import {scheduleLaneStart} from 'domain/scheduledStart';
import type {Lane} from 'domain/types';
import {type LanesChange, undoChange} from 'domain/undo';

const COMMANDS = {
  play: playLane,
  pause: pauseLane,
  previousStep: moveToPreviousStep,
  nextStep: moveToNextStep,
  reset: resetLane,
  align: alignLaneToTenSeconds,
  finishUntimedStep,
};

export type CommandName = keyof typeof COMMANDS;

type TimedAction<Payload> = PayloadAction<Payload & {nowMs: number}>;

// The domain compares and caches by identity, so reducers pass it plain values
// from `current`, never Immer drafts.
export const lanesSlice = createSlice({
  name: 'lanes',
  initialState: [] as Lane[],
  reducers: {
    commandIssued(
      state,
      action: TimedAction<{command: CommandName; laneIds: string[]}>,
    ) {
      const {command, laneIds, nowMs} = action.payload;
      return updateLanes(current(state), laneIds, lane =>
        COMMANDS[command](lane, nowMs),
      );
    },
    startScheduled(
      state,
      action: TimedAction<{laneIds: string[]; startAtMs: number}>,
    ) {
      const {laneIds, startAtMs, nowMs} = action.payload;
      return updateLanes(current(state), laneIds, lane =>
        scheduleLaneStart(lane, nowMs, startAtMs),
      );
    },
    laneAdded(state, {payload}: TimedAction<{assignment: LaneAssignment}>) {
      return addLane(current(state), payload.assignment, payload.nowMs);
    },
    laneSaved(
      state,
      action: TimedAction<{assignment: LaneAssignment; mode: SaveMode}>,
    ) {
      const {assignment, mode, nowMs} = action.payload;
      const {id, name, color, blocks} = assignment;
      return updateLanes(current(state), [id], lane =>
        saveBlocks({...lane, name, color}, blocks, nowMs, mode),
      );
    },
    laneDeleted(state, {payload: laneId}: PayloadAction<string>) {
      return deleteLane(current(state), laneId);
    },
    assignmentsLoaded(
      state,
      {payload}: TimedAction<{assignments: LaneAssignment[]}>,
    ) {
      return payload.assignments.reduce(
        (lanes, assignment) => loadAssignment(lanes, assignment, payload.nowMs),
        current(state),
      );
    },
    changeUndone(state, {payload}: TimedAction<{change: LanesChange}>) {
      return undoChange(current(state), payload.change, payload.nowMs);
    },
    watchLanesMerged(_state, {payload: mergedLanes}: PayloadAction<Lane[]>) {
      return mergedLanes;
    },
  },
});

export const {
  assignmentsLoaded,
  changeUndone,
  commandIssued,
  laneAdded,
  laneDeleted,
  laneSaved,
  startScheduled,
  watchLanesMerged,
} = lanesSlice.actions;
