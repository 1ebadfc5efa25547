import {buildEnvelope, buildLane} from '../../../test/builders';
import {playLane} from '../commands';
import {
  applyWatchCommand,
  EMPTY_WATCH_REPLICA,
  receivePhoneEnvelope,
} from './watchReplica';

const lane = buildLane({id: 'lane', name: 'Watch', updatedAt: 100});
const replica = {...EMPTY_WATCH_REPLICA, lanes: [lane], revision: 10};

test.each([
  [99, 'Watch'],
  [100, 'Phone'],
  [101, 'Phone'],
])(
  'against a watch write at 100, a phone write at %i leaves the name %s',
  (updatedAt, name) => {
    const envelope = buildEnvelope({
      revision: 10,
      lanes: [{...lane, name: 'Phone', updatedAt}],
    });

    expect(receivePhoneEnvelope(replica, envelope, 0).lanes[0].name).toBe(name);
  },
);

test('the phone’s position applies even to a lane that the watch wrote later', () => {
  const envelope = buildEnvelope({
    revision: 11,
    lanes: [{...lane, position: 3, updatedAt: 1}],
  });

  expect(receivePhoneEnvelope(replica, envelope, 0).lanes[0]).toMatchObject({
    position: 3,
    updatedAt: 100,
  });
});

test('a lane that the phone does not list is dropped', () => {
  expect(
    receivePhoneEnvelope(replica, buildEnvelope({revision: 11, lanes: []}), 0)
      .lanes,
  ).toEqual([]);
});

test('a lower revision is ignored', () => {
  expect(
    receivePhoneEnvelope(replica, buildEnvelope({revision: 9, lanes: []}), 0),
  ).toEqual(replica);
});

test.each([
  [
    'is taken from the midpoint of a fast reply',
    {replyToMs: 1000, sentAtMs: 61_200},
    1400,
    60_000,
  ],
  ['is not applied at 1 s or less', {replyToMs: 1000, sentAtMs: 2200}, 1400, 0],
  [
    'is not taken from a reply slower than 1 s',
    {replyToMs: 1000, sentAtMs: 61_200},
    2001,
    0,
  ],
  [
    'is not taken from an envelope queued for 180 s',
    {replyToMs: null, sentAtMs: 0},
    180_000,
    0,
  ],
])('the clock offset %s', (_behavior, times, watchNowMs, clockOffsetMs) => {
  expect(
    receivePhoneEnvelope(replica, buildEnvelope(times), watchNowMs)
      .clockOffsetMs,
  ).toBe(clockOffsetMs);
});

test('a watch command runs in phone time', () => {
  const {lanes} = applyWatchCommand(
    {...replica, clockOffsetMs: 60_000},
    'lane',
    playLane,
    1000,
  );

  expect(lanes[0]).toMatchObject({run: {anchorMs: 61_000}, updatedAt: 61_000});
});
