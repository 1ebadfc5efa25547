import {pauseLane, playLane} from 'domain/commands';
import type {Lane, SavedPractice} from 'domain/types';

import {buildBlock, buildLane} from '../test/builders';
import type {StoredData} from '../test/fakes/storedEntries';

const DAY_MS = 86_400_000;

const sprint = buildLane({
  name: 'Sprint',
  color: 'cyan',
  blocks: [
    buildBlock(
      [
        {reps: 2, label: '100 free'},
        {reps: 2, label: '25 fly', intervalSec: 30, direction: 'down'},
      ],
      4,
    ),
    buildBlock([{reps: 4, label: '100 pull', ladderStepSec: -5}]),
  ],
});
const distance = buildLane({
  name: 'Distance',
  color: 'orange',
  blocks: [
    buildBlock([{reps: 4, label: '50 drill', intervalSec: 60}]),
    buildBlock([{reps: 5, label: '400 pull', intervalSec: 300}]),
  ],
});
const ageGroup = buildLane({
  name: 'Age Group',
  color: 'violet',
  rounds: 3,
  sets: [
    {reps: 8, label: '50 kick', intervalSec: 65},
    {kind: 'rest', intervalSec: 150},
  ],
});
const masters = buildLane({
  name: 'Masters',
  color: 'green',
  blocks: [
    buildBlock([{reps: 6, label: '100 IM', intervalSec: 105}], 2),
    buildBlock([
      {
        kind: 'untimed',
        reps: 1,
        label: '400 easy',
        note: 'every fourth length backstroke',
      },
    ]),
  ],
});
const juniors = buildLane({
  name: 'Juniors',
  color: 'pink',
  sets: [{reps: 24, label: '25 choice', intervalSec: 45}],
});

function createPractice(
  name: string,
  lanes: Lane[],
  savedAtMs: number,
): SavedPractice {
  return {
    id: name,
    name,
    savedAtMs,
    lanes: lanes.map(lane => ({
      name: lane.name,
      color: lane.color,
      blocks: lane.blocks,
    })),
  };
}

/** Five lanes, which at `nowMs` are running, running, paused, idle and complete. */
export function createSampleData(
  nowMs: number,
): Required<Omit<StoredData, 'settings'>> {
  return {
    lanes: [
      playLane(sprint, nowMs - 287_000),
      playLane(distance, nowMs - 1_032_000),
      pauseLane(playLane(ageGroup, nowMs - 235_000), nowMs),
      masters,
      playLane(juniors, nowMs - 1_260_000),
    ],
    practices: [
      createPractice(
        'Monday threshold',
        [sprint, distance, ageGroup, masters, juniors],
        nowMs - DAY_MS,
      ),
      createPractice(
        'IM ladder',
        [masters, distance, ageGroup],
        nowMs - 2 * DAY_MS,
      ),
      createPractice('Friday sprints', [juniors], nowMs - 3 * DAY_MS),
    ],
  };
}
