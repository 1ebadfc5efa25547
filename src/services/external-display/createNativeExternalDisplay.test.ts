import {AppRegistry} from 'react-native';

import {createFakeNativeEvent} from '../../../test/native-projects/createFakeNativeEvent';
import {createNativeExternalDisplay} from './createNativeExternalDisplay';

function createFixture({isConnected = false} = {}) {
  const connectionChange = createFakeNativeEvent<boolean>();
  let shownAppKey: string | null = null;
  const display = createNativeExternalDisplay({
    startObserving: () => connectionChange.emit(isConnected),
    showSurface(appKey) {
      shownAppKey = appKey;
    },
    hideSurface() {
      shownAppKey = null;
    },
    onConnectionChange: connectionChange.subscribe,
  });
  return {
    display,
    listener: jest.fn(),
    emitConnectionChange: connectionChange.emit,
    getShownAppKey: () => shownAppKey,
  };
}

const ScoreboardView = () => null;

test('onConnect reports a display that connects later', () => {
  const {display, listener, emitConnectionChange} = createFixture();
  display.onConnect(listener);

  emitConnectionChange(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('onConnect reports a display that was connected before launch', () => {
  const {display, listener} = createFixture({isConnected: true});

  display.onConnect(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('onConnect does not report a display that has since disconnected', () => {
  const {display, listener, emitConnectionChange} = createFixture({
    isConnected: true,
  });
  emitConnectionChange(false);

  display.onConnect(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('onDisconnect reports a disconnection', () => {
  const {display, listener, emitConnectionChange} = createFixture({
    isConnected: true,
  });
  display.onDisconnect(listener);

  emitConnectionChange(false);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('onDisconnect ignores the initial event of a device with no display', () => {
  const {display, listener, emitConnectionChange} = createFixture();
  display.onDisconnect(listener);

  emitConnectionChange(false);

  expect(listener).not.toHaveBeenCalled();
});

test.each(['onConnect', 'onDisconnect'] as const)(
  'an unsubscribed %s listener is not called',
  methodName => {
    const {display, listener, emitConnectionChange} = createFixture();
    const unsubscribe = display[methodName](listener);

    unsubscribe();
    emitConnectionChange(true);
    emitConnectionChange(false);

    expect(listener).not.toHaveBeenCalled();
  },
);

test('show starts a surface whose app key resolves to the given view', () => {
  const {display, getShownAppKey} = createFixture({isConnected: true});
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  display.show(ScoreboardView);

  const [appKey, getComponent] = registerComponent.mock.calls[0];
  expect(getShownAppKey()).toBe(appKey);
  expect(getComponent()).toBe(ScoreboardView);
});

test('hideScoreboard hides the surface', () => {
  const {display, getShownAppKey} = createFixture({isConnected: true});
  display.show(ScoreboardView);

  display.hideScoreboard();

  expect(getShownAppKey()).toBeNull();
});
