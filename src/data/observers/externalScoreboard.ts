import type {ComponentType} from 'react';

import {translate} from 'i18n/translate';
import type {ExternalDisplay} from 'services/external-display/ExternalDisplay';
import type {Unsubscribe} from 'services/Unsubscribe';

import {noticeShown} from '../slices/notice';
import {displayConnected, displayDisconnected} from '../slices/scoreboard';
import {type AppStore, observeStore} from '../store';

/** Shows `scoreboardView` whenever the scoreboard is open and `display` is connected. */
export function startExternalScoreboard(
  store: AppStore,
  display: ExternalDisplay,
  scoreboardView: ComponentType,
): Unsubscribe {
  function notifyIfExternal(message: string): void {
    if (store.getState().scoreboard.location === 'external') {
      store.dispatch(noticeShown({message}));
    }
  }

  const subscriptions = [
    observeStore(
      store,
      ({scoreboard}) =>
        scoreboard.location === 'external' && scoreboard.isDisplayConnected,
      isShown =>
        isShown ? display.show(scoreboardView) : display.hideScoreboard(),
    ),
    display.onConnect(() => {
      store.dispatch(displayConnected());
      notifyIfExternal(translate('notices.displayConnected'));
    }),
    display.onDisconnect(() => {
      store.dispatch(displayDisconnected());
      notifyIfExternal(translate('notices.displayUnplugged'));
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    display.hideScoreboard();
  };
}
