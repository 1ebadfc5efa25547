import type {Unsubscribe} from 'services/Unsubscribe';

import {noticeDismissed} from '../slices/notice';
import {type AppStore, observeStore} from '../store';

const NOTICE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Dismisses each notice after a fixed time, whichever screens open meanwhile. */
export function startNoticeExpiry(store: AppStore): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeStore(
    store,
    state => state.notice,
    notice => {
      clearTimeout(timeout);
      if (notice) {
        timeout = setTimeout(
          () => store.dispatch(noticeDismissed()),
          notice.undoableChange ? UNDO_DURATION_MS : NOTICE_DURATION_MS,
        );
      }
    },
  );
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
