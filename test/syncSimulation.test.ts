import fc from 'fast-check';

import {startWatchSync} from 'data/observers/watchSync';
import {selectWatchLaneIds} from 'data/selectors';
import {laneAdded, laneDeleted} from 'data/slices/lanes';
import {settingsChanged} from 'data/slices/settings';
import {issueCommand} from 'data/thunks/laneThunks';
import {pauseLane, playLane} from 'domain/commands';
import type {Lane} from 'domain/types';

import {buildLane} from './builders';
import {createIntervalEdit, FakeWatch} from './fakes/FakeWatch';
import {LoopbackPair} from './fakes/LoopbackPair';
import type {MemoryStorage} from './fakes/MemoryStorage';
import {createStorage, launchStore} from './launchStore';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const TIMEOUT_PER_RUN_MS = 1000;
const MAX_DELAY_MS = 20_000;

const eventArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'delete',
    'pick',
    'phonePlay',
    'phoneReset',
    'watchPlay',
    'watchPause',
    'watchEdit',
    'togglePartition',
    'relaunchPhone',
    'relaunchWatch',
  ),
  laneIndex: fc.nat({max: 4}),
  waitMs: fc.nat({max: 3000}),
});

const scenarioArbitrary = fc.record({
  events: fc.array(eventArbitrary, {minLength: 10, maxLength: 25}),
  clockSkewMs: fc.integer({min: -120_000, max: 120_000}),
  drops: fc.infiniteStream(fc.constantFrom(false, false, false, false, true)),
  delaysMs: fc.infiniteStream(
    fc.oneof(fc.nat({max: 400}), fc.nat({max: MAX_DELAY_MS})),
  ),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function launchPhone(storage: MemoryStorage, loopback: LoopbackPair) {
  const {store, flushWrites} = await launchStore(storage);
  const stopSync = startWatchSync(store, loopback.phoneLink);
  return {store, flushWrites, stopSync};
}

/** Returns a function that records a sixth lane, or a lane that came back, in `faults`. */
function createLaneListChecker(faults: string[]) {
  const seenIds = new Set<string>();
  let previousIds: string[] = [];
  return (lanes: Lane[]) => {
    const ids = lanes.map(lane => lane.id);
    if (ids.length > 5) {
      faults.push(`${ids.length} lanes`);
    }
    faults.push(
      ...ids
        .filter(id => seenIds.has(id) && !previousIds.includes(id))
        .map(id => `restored ${id}`),
    );
    ids.forEach(id => seenIds.add(id));
    previousIds = ids;
  };
}

async function runScenario({events, clockSkewMs, drops, delaysMs}: Scenario) {
  const loopback = new LoopbackPair();
  loopback.shouldDrop = () => drops.next().value;
  loopback.getDelayMs = () => delaysMs.next().value;
  const storage = createStorage({
    lanes: [buildLane(), buildLane(), buildLane(), buildLane()],
  });
  const watch = new FakeWatch(loopback.watchLink, clockSkewMs);
  let phone = await launchPhone(storage, loopback);
  watch.launch();

  const faults: string[] = [];
  const checkPhoneLanes = createLaneListChecker(faults);
  const checkWatchLanes = createLaneListChecker(faults);
  loopback.phoneLink.onEnvelope(() =>
    checkPhoneLanes(phone.store.getState().lanes),
  );
  loopback.watchLink.onEnvelope(() => checkWatchLanes(watch.replica.lanes));

  for (const {type, laneIndex, waitMs} of events) {
    const {dispatch, getState} = phone.store;
    const phoneLanes = getState().lanes.slice(laneIndex, laneIndex + 1);
    const watchLanes = watch.replica.lanes.slice(laneIndex, laneIndex + 1);
    const handlers = {
      add: () =>
        dispatch(laneAdded({assignment: buildLane(), nowMs: Date.now()})),
      delete: () => phoneLanes.forEach(lane => dispatch(laneDeleted(lane.id))),
      pick: () =>
        dispatch(
          settingsChanged({watchLaneIds: phoneLanes.map(lane => lane.id)}),
        ),
      phonePlay: () => dispatch(issueCommand('play', phoneLanes)),
      phoneReset: () => dispatch(issueCommand('reset', phoneLanes)),
      watchPlay: () =>
        watchLanes.forEach(lane => watch.runCommand(lane.id, playLane)),
      watchPause: () =>
        watchLanes.forEach(lane => watch.runCommand(lane.id, pauseLane)),
      watchEdit: () =>
        watchLanes.forEach(lane =>
          watch.runCommand(
            lane.id,
            createIntervalEdit(lane.blocks[0].sets[0].id, waitMs),
          ),
        ),
      togglePartition: () => loopback.setReachable(!loopback.isReachable),
      async relaunchPhone() {
        phone.stopSync();
        await phone.flushWrites();
        phone = await launchPhone(storage, loopback);
      },
      relaunchWatch() {
        watch.terminate();
        watch.launch();
      },
    };
    await handlers[type]();
    jest.advanceTimersByTime(waitMs);
  }

  loopback.shouldDrop = () => false;
  loopback.getDelayMs = () => 50;
  if (!loopback.isReachable) {
    loopback.setReachable(true);
  }
  jest.advanceTimersByTime(MAX_DELAY_MS + 5000);
  jest.clearAllTimers();
  return {phoneState: phone.store.getState(), replica: watch.replica, faults};
}

test(
  `phone and watch converge with no restored or sixth lane in ${RUN_COUNT} faulty runs`,
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.noShrink(scenarioArbitrary), async scenario => {
        const {phoneState, replica, faults} = await runScenario(scenario);

        expect({
          faults,
          lanes: replica.lanes,
          watchLaneIds: new Set(replica.watchLaneIds),
        }).toEqual({
          faults: [],
          lanes: phoneState.lanes,
          watchLaneIds: new Set(selectWatchLaneIds(phoneState)),
        });
      }),
      {numRuns: RUN_COUNT, unbiased: true},
    );
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
