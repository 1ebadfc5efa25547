import type {SyncEnvelope} from 'domain/sync/envelope';

import {buildEnvelope, buildLane} from '../../../test/builders';
import {LoopbackPair} from '../../../test/fakes/LoopbackPair';
import {createStorage, launchStore} from '../../../test/launchStore';
import {laneAdded, laneDeleted} from '../slices/lanes';
import {issueCommand} from '../thunks/laneThunks';
import {startWatchSync} from './watchSync';

const lane = buildLane({id: 'lane', name: 'Phone', updatedAt: 100});
const watchLane = {...lane, name: 'Watch', updatedAt: 200};

async function launchPhone(storage = createStorage({lanes: [lane]})) {
  const {store} = await launchStore(storage);
  const loopback = new LoopbackPair();
  const received: SyncEnvelope[] = [];
  loopback.watchLink.onEnvelope(payload =>
    received.push(payload as SyncEnvelope),
  );
  startWatchSync(store, loopback.phoneLink);
  jest.advanceTimersByTime(10);

  function sendToPhone(fields: object) {
    loopback.toPhone.send({...buildEnvelope({origin: 'watch'}), ...fields});
    jest.advanceTimersByTime(10);
  }
  function answerLatest() {
    sendToPhone({
      replyToMs: received.at(-1)?.sentAtMs,
      revision: received.at(-1)?.revision,
    });
  }
  return {store, loopback, received, sendToPhone, answerLatest};
}

test('the phone sends its lanes at launch', async () => {
  const {received} = await launchPhone();

  expect(received).toMatchObject([
    {origin: 'phone', lanes: [lane], watchLaneIds: ['lane']},
  ]);
});

test('an unanswered envelope is sent again each second', async () => {
  const {received} = await launchPhone();

  jest.advanceTimersByTime(3000);

  expect(received).toHaveLength(4);
});

test('a reply ends the resends and is not answered', async () => {
  const {received, answerLatest} = await launchPhone();

  answerLatest();
  jest.advanceTimersByTime(60_000);

  expect(received).toHaveLength(1);
});

test('an envelope is answered with its sentAtMs', async () => {
  const {received, sendToPhone} = await launchPhone();

  sendToPhone({sentAtMs: 42});

  expect(received.at(-1)?.replyToMs).toBe(42);
});

test('the phone sends on reconnection', async () => {
  const {loopback, received, answerLatest} = await launchPhone();
  answerLatest();
  loopback.setReachable(false);
  received.length = 0;

  loopback.setReachable(true);
  jest.advanceTimersByTime(10);

  expect(received.at(-1)).toMatchObject({lanes: [lane], replyToMs: null});
});

test('a later watch write replaces the lane, whatever unknown fields come with it', async () => {
  const {store, sendToPhone} = await launchPhone();

  sendToPhone({lanes: [{...watchLane, heartRate: 120}], battery: 0.5});

  expect(store.getState().lanes).toEqual([watchLane]);
});

test.each([
  ['another version', {v: 2, lanes: [watchLane]}],
  ['a malformed lane', {lanes: [{...watchLane, blocks: []}]}],
  ['the phone as its origin', {origin: 'phone', lanes: [watchLane]}],
  [
    'a lane that the phone does not have',
    {lanes: [{...watchLane, id: 'other'}]},
  ],
  ['a write that ties', {lanes: [{...watchLane, updatedAt: 100}]}],
])('an envelope with %s changes no lane', async (_description, fields) => {
  const {store, sendToPhone} = await launchPhone();

  sendToPhone(fields);

  expect(store.getState().lanes).toEqual([lane]);
});

test('a tombstone is repeated until it is answered', async () => {
  const {store, received, sendToPhone, answerLatest} = await launchPhone();

  store.dispatch(laneDeleted('lane'));
  jest.advanceTimersByTime(1500);
  answerLatest();
  sendToPhone({});

  expect(received.map(envelope => envelope.tombstones)).toEqual([
    [],
    ['lane'],
    ['lane'],
    [],
  ]);
});

test('a reply to an earlier revision does not end the resends', async () => {
  const {store, received, sendToPhone} = await launchPhone();
  store.dispatch(issueCommand('play', [lane]));

  sendToPhone({
    replyToMs: received[0].sentAtMs,
    revision: received[0].revision,
  });
  jest.advanceTimersByTime(1000);

  expect(received).toHaveLength(3);
});

test('the phone advances past a higher echoed revision', async () => {
  const {received, sendToPhone} = await launchPhone();

  sendToPhone({revision: 9_000_000_000_000});

  expect(received.at(-1)?.revision).toBe(9_000_000_000_001);
});

test('after a failed read the phone sends nothing until the coach changes something', async () => {
  const storage = createStorage({lanes: [lane]});
  jest
    .spyOn(storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  const {store, received, sendToPhone} = await launchPhone(storage);
  sendToPhone({lanes: [watchLane]});
  jest.advanceTimersByTime(60_000);

  store.dispatch(
    laneAdded({assignment: buildLane({id: 'new'}), nowMs: Date.now()}),
  );
  jest.advanceTimersByTime(10);

  expect(received).toMatchObject([{lanes: [{id: 'new'}]}]);
});
