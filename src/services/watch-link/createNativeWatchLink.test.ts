import type {SyncEnvelope} from 'domain/sync/envelope';

import {buildLane} from '../../../test/builders';
import {createFakeNativeEvent} from '../../../test/native-projects/createFakeNativeEvent';
import {createNativeWatchLink} from './createNativeWatchLink';
import type {WatchSessionStatus} from './NativeWatchLink';

const ENVELOPE: SyncEnvelope = {
  v: 1,
  lanes: [buildLane()],
  watchLaneIds: [],
  sentAtMs: 1000,
  origin: 'phone',
  tombstones: [],
  revision: 1,
  replyToMs: null,
};

const REACHABLE_STATUS: WatchSessionStatus = {
  isPaired: true,
  isWatchAppInstalled: true,
  isReachable: true,
};

function createFixture({isSupported = true, storedEnvelopeJson = ''} = {}) {
  const envelopeEvent = createFakeNativeEvent<string>();
  const statusEvent = createFakeNativeEvent<WatchSessionStatus>();
  const sentPayloads: unknown[] = [];
  const link = createNativeWatchLink({
    isSupported: () => isSupported,
    startObserving() {
      if (storedEnvelopeJson) {
        envelopeEvent.emit(storedEnvelopeJson);
      }
    },
    sendEnvelope: envelopeJson => sentPayloads.push(JSON.parse(envelopeJson)),
    onEnvelope: envelopeEvent.subscribe,
    onStatusChange: statusEvent.subscribe,
  });
  return {
    link,
    listener: jest.fn(),
    sentPayloads,
    emitEnvelope: envelopeEvent.emit,
    emitStatus: statusEvent.emit,
  };
}

describe('status', () => {
  test('is unsupported without a native module', () => {
    expect(createNativeWatchLink(null).getAvailability()).toBe('unsupported');
  });

  test('is unsupported on a device that cannot pair with a watch', () => {
    const {link} = createFixture({isSupported: false});

    expect(link.getAvailability()).toBe('unsupported');
  });

  test.each([
    ['unpaired', {isPaired: false, isWatchAppInstalled: false}],
    ['appNotInstalled', {isPaired: true, isWatchAppInstalled: false}],
    ['available', {isPaired: true, isWatchAppInstalled: true}],
  ])('is %s for %j', (expectedAvailability, status) => {
    const {link, emitStatus} = createFixture();

    emitStatus({...status, isReachable: false});

    expect(link.getAvailability()).toBe(expectedAvailability);
  });

  test('is unreachable before the first status event', () => {
    expect(createFixture().link.isReachable()).toBe(false);
  });

  test('is updated before its listeners are called', () => {
    const {link, listener, emitStatus} = createFixture();
    link.onStatusChange(() => listener(link.isReachable()));

    emitStatus(REACHABLE_STATUS);
    emitStatus({...REACHABLE_STATUS, isReachable: false});

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('send', () => {
  test('passes the envelope as JSON even while the watch is unreachable', () => {
    const {link, sentPayloads} = createFixture();

    link.send(ENVELOPE);

    expect(sentPayloads).toEqual([ENVELOPE]);
  });

  test('does nothing on a device that cannot pair with a watch', () => {
    const {link, sentPayloads} = createFixture({isSupported: false});

    link.send(ENVELOPE);

    expect(sentPayloads).toEqual([]);
  });
});

describe('onEnvelope', () => {
  test('delivers the parsed payload', () => {
    const {link, listener, emitEnvelope} = createFixture();
    link.onEnvelope(listener);

    emitEnvelope('{"sentAtMs":1}');

    expect(listener.mock.calls).toEqual([[{sentAtMs: 1}]]);
  });

  test('drops malformed JSON', () => {
    const {link, listener, emitEnvelope} = createFixture();
    link.onEnvelope(listener);

    emitEnvelope('{"sentAtMs":');

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers an envelope that arrived before JavaScript started', () => {
    const {link, listener} = createFixture({
      storedEnvelopeJson: '{"sentAtMs":1}',
    });

    link.onEnvelope(listener);

    expect(listener.mock.calls).toEqual([[{sentAtMs: 1}]]);
  });

  test('keeps only the latest well-formed payload while there is no listener', () => {
    const {link, listener, emitEnvelope} = createFixture();
    emitEnvelope('{"sentAtMs":1}');
    emitEnvelope('{"sentAtMs":2}');
    emitEnvelope('{"sentAtMs":');

    link.onEnvelope(listener);

    expect(listener.mock.calls).toEqual([[{sentAtMs: 2}]]);
  });

  test('does not repeat a delivered payload for a second listener', () => {
    const {link, listener, emitEnvelope} = createFixture();
    emitEnvelope('{"sentAtMs":1}');
    link.onEnvelope(() => {});

    link.onEnvelope(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each(['onEnvelope', 'onStatusChange'] as const)(
  'an unsubscribed %s listener is not called',
  methodName => {
    const {link, listener, emitEnvelope, emitStatus} = createFixture();
    const unsubscribe = link[methodName](listener);

    unsubscribe();
    emitEnvelope('{"sentAtMs":1}');
    emitStatus(REACHABLE_STATUS);

    expect(listener).not.toHaveBeenCalled();
  },
);
