import {MemoryStorage} from '../../../test/fakes/MemoryStorage';
import {launchStore} from '../../../test/launchStore';
import {readSavedPractices} from '../thunks/practiceThunks';

// These literals are what devices hold. They must keep loading as they are.
const blocks = [
  {
    id: 'b1',
    rounds: 3,
    sets: [
      {
        id: 's1',
        kind: 'timed',
        reps: 4,
        label: '100 free',
        note: 'descend',
        intervalSec: 90,
        direction: 'down',
        ladderStepSec: -5,
        minIntervalSec: 80,
      },
      {
        id: 's2',
        kind: 'rest',
        reps: 1,
        intervalSec: 60,
        direction: 'down',
        ladderStepSec: 0,
        minIntervalSec: 5,
      },
      {
        id: 's3',
        kind: 'untimed',
        reps: 1,
        label: '200 easy',
        intervalSec: 90,
        direction: 'up',
        ladderStepSec: 0,
        minIntervalSec: 5,
      },
    ],
  },
];
const run = {
  status: 'paused',
  anchorMs: 1799647947000,
  pausedAtMs: 1799648047000,
  stepIndex: 1,
};
const lane = {
  id: 'l1',
  name: 'Sprint',
  color: 'cyan',
  position: 0,
  blocks,
  run,
  updatedAt: 1799648047000,
};
const practice = {
  id: 'p1',
  name: 'Monday',
  savedAtMs: 1799647947000,
  lanes: [{name: 'Sprint', color: 'cyan', blocks}],
};
const settings = {
  audioEnabled: true,
  cueType: 'countdown5',
  watchLaneIds: ['l1'],
  keepAwake: true,
};

test('records of format version 1 load whole', async () => {
  const storage = new MemoryStorage([
    ['lane:l1', JSON.stringify({version: 1, data: lane})],
    ['practice:p1', JSON.stringify({version: 1, data: practice})],
    ['settings', JSON.stringify({version: 1, data: settings})],
  ]);

  const {store} = await launchStore(storage);
  await store.dispatch(readSavedPractices());

  expect(store.getState()).toMatchObject({
    lanes: [lane],
    savedPractices: [practice],
    settings,
  });
});
