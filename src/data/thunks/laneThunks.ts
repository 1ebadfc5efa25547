import type {UnknownAction} from '@reduxjs/toolkit';
import {v4 as createId} from 'uuid';

import {getAlignment} from 'domain/alignment';
import {copyLane, type LaneAssignment} from 'domain/laneList';
import {MAX_LANES} from 'domain/limits';
import {getStartTimeMs, type StartMark} from 'domain/scheduledStart';
import type {Lane} from 'domain/types';
import {describeAlignment} from 'i18n/describeAlignment';
import {translate} from 'i18n/translate';

import {
  assignmentsLoaded,
  commandIssued,
  type CommandName,
  laneAdded,
  startScheduled,
} from '../slices/lanes';
import {noticeShown} from '../slices/notice';
import type {AppThunk} from '../store';

function getLaneIds(lanes: Lane[]): string[] {
  return lanes.map(lane => lane.id);
}

/** Dispatches `action` and, when it changed a lane, shows `message` with Undo. */
export function dispatchWithUndo(
  action: UnknownAction,
  message: string,
): AppThunk {
  return (dispatch, getState) => {
    const before = getState().lanes;
    dispatch(action);
    const after = getState().lanes;
    if (after !== before) {
      dispatch(noticeShown({message, undoableChange: {before, after}}));
    }
  };
}

/** The action that applies `command` to all of `lanes` with one timestamp. */
export function issueCommand(
  command: CommandName,
  lanes: Lane[],
  nowMs = Date.now(),
): UnknownAction {
  return commandIssued({command, laneIds: getLaneIds(lanes), nowMs});
}

export function scheduleStart(
  mark: StartMark | 'now',
  lanes: Lane[],
): UnknownAction {
  const nowMs = Date.now();
  const startAtMs = mark === 'now' ? nowMs : getStartTimeMs(mark, nowMs);
  return startScheduled({laneIds: getLaneIds(lanes), startAtMs, nowMs});
}

export function alignLanes(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const {lanes} = getState();
    const message = describeAlignment(lanes, nowMs);
    const shiftedLanes = lanes.filter(
      lane => getAlignment(lane, nowMs)?.shiftMs,
    );
    if (shiftedLanes.length > 0) {
      dispatch(
        dispatchWithUndo(issueCommand('align', shiftedLanes, nowMs), message),
      );
    } else {
      dispatch(noticeShown({message}));
    }
  };
}

/** Returns the id of the copy, or null at the lane limit. */
export function duplicateLane(lane: Lane): AppThunk<string | null> {
  return (dispatch, getState) => {
    const {lanes} = getState();
    if (lanes.length >= MAX_LANES) {
      dispatch(
        noticeShown({
          message: translate('notices.laneLimit', {limit: MAX_LANES}),
        }),
      );
      return null;
    }
    const assignment = copyLane(lane, lanes, createId);
    dispatch(laneAdded({assignment, nowMs: Date.now()}));
    dispatch(
      noticeShown({
        message: translate('notices.duplicated', {name: assignment.name}),
      }),
    );
    return assignment.id;
  };
}

export function loadAssignments(assignments: LaneAssignment[]): AppThunk {
  return dispatchWithUndo(
    assignmentsLoaded({assignments, nowMs: Date.now()}),
    translate('notices.loaded', {count: assignments.length}),
  );
}
