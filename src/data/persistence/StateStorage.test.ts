import {playLane} from 'domain/commands';

import {buildLane, buildPractice} from '../../../test/builders';
import type {MemoryStorage} from '../../../test/fakes/MemoryStorage';
import {createStorage, launchStore} from '../../../test/launchStore';
import {commandIssued, laneAdded, laneDeleted} from '../slices/lanes';
import {practiceDeleted} from '../slices/savedPractices';
import {settingsChanged} from '../slices/settings';
import {readSavedPractices, saveCurrentLanes} from '../thunks/practiceThunks';
import {encodeRecord} from './records';

const PLAY_LANE_A = commandIssued({
  command: 'play',
  laneIds: ['a'],
  nowMs: 1000,
});
const STORAGE_ERROR = new Error('I/O error');

function createTwoLaneStorage() {
  return createStorage({lanes: [buildLane({id: 'a'}), buildLane({id: 'b'})]});
}

async function readState(storage: MemoryStorage) {
  const {store} = await launchStore(storage);
  await store.dispatch(readSavedPractices());
  return store.getState();
}

describe('reading', () => {
  test.each([
    ['truncated', '{"version":1,"data":{"id":"a"'],
    ['null', 'null'],
    ['out of bounds', encodeRecord(buildLane({id: 'a', rounds: 0}))],
    [
      'of a later version',
      JSON.stringify({version: 2, data: buildLane({id: 'a'})}),
    ],
  ])(
    'a record that is %s is skipped and the others load',
    async (_fault, record) => {
      const storage = createTwoLaneStorage();
      storage.entries.set('lane:a', record);

      expect((await readState(storage)).lanes).toMatchObject([
        {id: 'b', position: 0},
      ]);
    },
  );

  test('a corrupt record stays in storage', async () => {
    const storage = createTwoLaneStorage();
    storage.entries.set('lane:a', '{"ver');
    const {store, flushWrites} = await launchStore(storage);

    store.dispatch(laneDeleted('b'));
    await flushWrites();

    expect([...storage.entries]).toEqual([['lane:a', '{"ver']]);
  });

  test('lanes that a failed read missed load at the next launch', async () => {
    const storage = createTwoLaneStorage();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(STORAGE_ERROR);
    const {store, flushWrites} = await launchStore(storage);

    store.dispatch(laneAdded({assignment: buildLane({id: 'c'}), nowMs: 1000}));
    await flushWrites();

    expect(
      (await readState(storage)).lanes.map(lane => lane.id).sort(),
    ).toEqual(['a', 'b', 'c']);
  });

  test('a failed settings read does not overwrite stored settings with defaults', async () => {
    const storage = createStorage({settings: {audioEnabled: true}});
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(STORAGE_ERROR);
    const {store, flushWrites} = await launchStore(storage);

    store.dispatch(settingsChanged({keepAwake: true}));
    await flushWrites();

    expect((await readState(storage)).settings).toMatchObject({
      audioEnabled: true,
      keepAwake: true,
    });
  });

  test('a read that takes 30 s still loads every lane', async () => {
    const storage = createTwoLaneStorage();
    jest
      .spyOn(storage, 'getAllKeys')
      .mockReturnValueOnce(
        new Promise(resolve =>
          setTimeout(resolve, 30_000, ['lane:a', 'lane:b']),
        ),
      );

    const state = readState(storage);
    await jest.advanceTimersByTimeAsync(30_000);

    expect((await state).lanes).toHaveLength(2);
  });

  test('of six stored lanes, the five most recently updated load', async () => {
    const storage = createStorage();
    [5, 1, 4, 6, 2, 3].forEach(updatedAt =>
      storage.entries.set(
        `lane:${updatedAt}`,
        encodeRecord(buildLane({id: `${updatedAt}`, updatedAt})),
      ),
    );

    expect(
      (await readState(storage)).lanes.map(lane => lane.updatedAt).sort(),
    ).toEqual([2, 3, 4, 5, 6]);
  });
});

describe('writing', () => {
  test('a launch writes nothing', async () => {
    const storage = createStorage({
      lanes: [playLane(buildLane(), 0)],
      settings: {keepAwake: true},
    });
    const setItem = jest.spyOn(storage, 'setItem');

    await launchStore(storage);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('a command writes only the record of its lane', async () => {
    const storage = createTwoLaneStorage();
    const {store, flushWrites} = await launchStore(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    store.dispatch(PLAY_LANE_A);
    await flushWrites();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['lane:a']);
  });

  test('a failed lane write is retried when a setting changes', async () => {
    const storage = createTwoLaneStorage();
    const {store, flushWrites} = await launchStore(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(STORAGE_ERROR);
    store.dispatch(PLAY_LANE_A);
    await flushWrites();

    store.dispatch(settingsChanged({keepAwake: true}));
    await flushWrites();

    expect((await readState(storage)).lanes[0].run.status).toBe('running');
  });
});

describe('saved practices', () => {
  test('a launch does not read them', async () => {
    const storage = createStorage({practices: [buildPractice({id: 'p'})]});
    const getItem = jest.spyOn(storage, 'getItem');

    await launchStore(storage);

    expect(getItem).not.toHaveBeenCalledWith('practice:p');
  });

  test('a saved practice survives a relaunch', async () => {
    const storage = createTwoLaneStorage();
    const {store, flushWrites} = await launchStore(storage);
    await store.dispatch(readSavedPractices());

    store.dispatch(saveCurrentLanes('Monday'));
    await flushWrites();

    expect((await readState(storage)).savedPractices).toMatchObject([
      {name: 'Monday', lanes: [{name: 'Sprint'}, {name: 'Sprint'}]},
    ]);
  });

  test('deleting one leaves a corrupt one in storage', async () => {
    const storage = createStorage({practices: [buildPractice({id: 'p'})]});
    storage.entries.set('practice:corrupt', '{');
    const {store, flushWrites} = await launchStore(storage);
    await store.dispatch(readSavedPractices());

    store.dispatch(practiceDeleted('p'));
    await flushWrites();

    expect([...storage.entries.keys()]).toEqual(['practice:corrupt']);
  });
});
