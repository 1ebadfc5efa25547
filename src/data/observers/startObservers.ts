import type {ComponentType} from 'react';
import {AppState} from 'react-native';

import type {Services} from 'services/Services';
import type {Unsubscribe} from 'services/Unsubscribe';

import type {AppStore} from '../store';
import {flushScheduledCallbacks} from '../timers';
import {startAudioCues} from './audioCues';
import {startExternalScoreboard} from './externalScoreboard';
import {startKeepAwake} from './keepAwake';
import {startNoticeExpiry} from './noticeExpiry';
import {startWatchSync} from './watchSync';

/** Connects the rehydrated `store` to `services`, independently of the open screen. */
export function startObservers(
  store: AppStore,
  services: Services,
  scoreboardView: ComponentType,
): Unsubscribe {
  const subscriptions = [
    startAudioCues(store, services.audioCue),
    startExternalScoreboard(store, services.externalDisplay, scoreboardView),
    startKeepAwake(store, services.keepAwake),
    startNoticeExpiry(store),
    startWatchSync(store, services.watchLink),
  ];
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      flushScheduledCallbacks();
    }
  });
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    appStateSubscription.remove();
  };
}
