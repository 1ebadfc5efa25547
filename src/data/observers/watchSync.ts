import {createSelector} from '@reduxjs/toolkit';

import {parseEnvelope, RESEND_INTERVAL_MS} from 'domain/sync/envelope';
import {mergeLanes} from 'domain/sync/mergeLanes';
import {
  createPhoneEnvelope,
  INITIAL_PHONE_SESSION,
  receiveWatchEnvelope,
  recordPhoneChange,
} from 'domain/sync/phoneSession';
import type {Unsubscribe} from 'services/Unsubscribe';
import type {WatchLink} from 'services/watch-link/WatchLink';

import {selectLanes, selectWatchLaneIds} from '../selectors';
import {watchLanesMerged} from '../slices/lanes';
import {type WatchStatus, watchStatusChanged} from '../slices/watchStatus';
import {type AppStore, observeStore} from '../store';

const selectContent = createSelector(
  [selectLanes, selectWatchLaneIds],
  (lanes, watchLaneIds) => ({
    lanes,
    watchLaneIds,
  }),
);

/** Runs the phone's half of the sync protocol. `store` must be rehydrated. */
export function startWatchSync(store: AppStore, link: WatchLink): Unsubscribe {
  const launchContent = selectContent(store.getState());
  const {hasReadFailure} = store.getState().storageStatus;
  let content = launchContent;
  let session = INITIAL_PHONE_SESSION;
  let resendTimeout: ReturnType<typeof setTimeout> | undefined;

  /** After a failed read the lane list may be short, and the watch would drop the rest. */
  function canSend(): boolean {
    return (
      link.getAvailability() === 'available' &&
      !(hasReadFailure && content === launchContent)
    );
  }

  function getStatus(): WatchStatus {
    const availability = link.getAvailability();
    if (availability !== 'available') {
      return availability;
    }
    return link.isReachable() && !session.isAwaitingReply
      ? 'synced'
      : 'notSynced';
  }

  function publishStatus(): void {
    const status = getStatus();
    if (status !== store.getState().watchStatus) {
      store.dispatch(watchStatusChanged(status));
    }
  }

  function sendUntilAnswered(): void {
    clearTimeout(resendTimeout);
    if (canSend()) {
      session = {...session, isAwaitingReply: true};
      if (link.isReachable()) {
        resendTimeout = setTimeout(sendUntilAnswered, RESEND_INTERVAL_MS);
      }
      link.send(createPhoneEnvelope(session, content, Date.now(), null));
    }
    publishStatus();
  }

  function handleContentChange(nextContent: typeof content): void {
    const deletedLaneIds = content.lanes
      .map(lane => lane.id)
      .filter(id => nextContent.lanes.every(lane => lane.id !== id));
    content = nextContent;
    session = recordPhoneChange(session, deletedLaneIds, Date.now());
    sendUntilAnswered();
  }

  function handlePayload(payload: unknown): void {
    const envelope = parseEnvelope(payload, 'watch');
    if (!envelope || !canSend()) {
      return;
    }
    const previousRevision = session.revision;
    session = receiveWatchEnvelope(session, envelope);
    if (session.revision !== previousRevision) {
      sendUntilAnswered();
    } else if (!session.isAwaitingReply) {
      clearTimeout(resendTimeout);
    }

    const mergedLanes = mergeLanes(content.lanes, envelope.lanes);
    if (mergedLanes !== content.lanes) {
      store.dispatch(watchLanesMerged(mergedLanes));
    }
    if (envelope.replyToMs === null) {
      link.send(
        createPhoneEnvelope(session, content, Date.now(), envelope.sentAtMs),
      );
    }
    publishStatus();
  }

  const subscriptions = [
    observeStore(store, selectContent, handleContentChange),
    link.onEnvelope(handlePayload),
    link.onStatusChange(sendUntilAnswered),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(resendTimeout);
  };
}
