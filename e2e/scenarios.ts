import {scheduleLaneStart} from 'domain/scheduledStart';
import {type Lane, LANE_COLORS} from 'domain/types';

import {createSampleData} from '../dev/sampleData';
import {buildLane, buildRunningLane} from '../test/builders';
import {START_MS} from './fixtures';

export const sampleData = createSampleData(START_MS);

const mainSet = {reps: 6, label: '100 IM', intervalSec: 105};

function startSecondsAgo(
  seconds: number,
  fields: Parameters<typeof buildLane>[0],
): Lane {
  return buildRunningLane(seconds, fields, START_MS);
}

/** Untimed, resting, scheduled, in the last 5 s, and at a send-off. */
export const coachingLanes = [
  startSecondsAgo(365, {
    name: 'Masters',
    color: 'green',
    sets: [
      {
        kind: 'untimed',
        reps: 1,
        label: '400 easy',
        note: 'every fourth length backstroke',
      },
      mainSet,
    ],
  }),
  startSecondsAgo(22, {
    name: 'Distance',
    color: 'orange',
    rounds: 3,
    sets: [{kind: 'rest', intervalSec: 60}, mainSet],
  }),
  scheduleLaneStart(
    buildLane({name: 'Age Group', color: 'violet', sets: [mainSet]}),
    START_MS,
    START_MS + 33_000,
  ),
  startSecondsAgo(102, {
    name: 'Sprint',
    color: 'cyan',
    rounds: 2,
    sets: [mainSet],
  }),
  startSecondsAgo(105, {name: 'Juniors', color: 'pink', sets: [mainSet]}),
];

/** Five 20-character names at 59:59, with the longest label and note. */
export const longTextLanes = LANE_COLORS.slice(0, 5).map((color, index) =>
  startSecondsAgo(3599 * 1000, {
    name: `Wednesday Masters ${index + 1}W`,
    color,
    rounds: 99,
    sets: [
      {
        reps: 99,
        label: '1500 Medleys',
        note: 'Hold the same stroke count on each length, breathing every 5',
        intervalSec: 3599,
        direction: 'down',
      },
    ],
  }),
);

export const WORKOUT_TEXT = `400 easy warm-up

3 rounds:
    4x100 free @ 1:20/1:30/1:45
    2 x 50 kick on :55/1:00/1:10
    rest 1:00

relays if there is time`;
