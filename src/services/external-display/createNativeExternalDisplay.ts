import {AppRegistry} from 'react-native';

import type {ExternalDisplay} from './ExternalDisplay';
import type {Spec} from './NativeExternalDisplay';

const SCOREBOARD_APP_KEY = 'DeckhandScoreboard';

export function createNativeExternalDisplay(
  nativeModule: Spec,
): ExternalDisplay {
  const connectListeners = new Set<() => void>();
  const disconnectListeners = new Set<() => void>();
  let isConnected = false;

  nativeModule.onConnectionChange(nextIsConnected => {
    if (nextIsConnected === isConnected) {
      return;
    }
    isConnected = nextIsConnected;
    const listeners = isConnected ? connectListeners : disconnectListeners;
    listeners.forEach(listener => listener());
  });
  nativeModule.startObserving();

  return {
    onConnect(listener) {
      connectListeners.add(listener);
      if (isConnected) {
        listener();
      }
      return () => {
        connectListeners.delete(listener);
      };
    },
    onDisconnect(listener) {
      disconnectListeners.add(listener);
      return () => {
        disconnectListeners.delete(listener);
      };
    },
    show(scoreboardView) {
      AppRegistry.registerComponent(SCOREBOARD_APP_KEY, () => scoreboardView);
      nativeModule.showSurface(SCOREBOARD_APP_KEY);
    },
    hideScoreboard: () => nativeModule.hideSurface(),
  };
}
