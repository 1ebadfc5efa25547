import type {KeepAwake} from 'services/Services';
import type {Unsubscribe} from 'services/Unsubscribe';

import {type AppStore, observeStore} from '../store';

export function startKeepAwake(
  store: AppStore,
  keepAwake: KeepAwake,
): Unsubscribe {
  return observeStore(
    store,
    state => state.settings.keepAwake || state.scoreboard.location !== 'closed',
    isRequired => (isRequired ? keepAwake.activate() : keepAwake.deactivate()),
  );
}
