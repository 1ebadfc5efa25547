import {createSelector} from '@reduxjs/toolkit';

import {
  type Cue,
  CUE_MERGE_WINDOW_MS,
  findNextCue,
  MAX_CUE_LATENESS_MS,
} from 'domain/cues';
import type {AudioCue} from 'services/audio-cue/AudioCue';
import type {Unsubscribe} from 'services/Unsubscribe';

import {selectLanes} from '../selectors';
import {type AppStore, observeStore, type RootState} from '../store';
import {scheduleAt} from '../timers';

const selectCueInputs = createSelector(
  [selectLanes, (state: RootState) => state.settings],
  (lanes, settings) => ({
    lanes,
    settings,
  }),
);

/** Keeps one timer aimed at the next cue of any lane, while audio is enabled. */
export function startAudioCues(
  store: AppStore,
  audioCue: AudioCue,
): Unsubscribe {
  let pendingCue: Cue | null = null;
  let cancelTimer: Unsubscribe | undefined;

  function playDueCueAndReschedule(): void {
    const nowMs = Date.now();
    let afterMs = nowMs;
    if (
      pendingCue &&
      pendingCue.atMs <= nowMs &&
      nowMs - pendingCue.atMs <= MAX_CUE_LATENESS_MS
    ) {
      audioCue.play(pendingCue.kind);
      afterMs = pendingCue.atMs + CUE_MERGE_WINDOW_MS;
    }

    const {lanes, settings} = store.getState();
    cancelTimer?.();
    pendingCue = settings.audioEnabled
      ? findNextCue(lanes, afterMs, settings.cueType)
      : null;
    cancelTimer = pendingCue
      ? scheduleAt(pendingCue.atMs, playDueCueAndReschedule)
      : undefined;
  }

  const unsubscribe = observeStore(
    store,
    selectCueInputs,
    playDueCueAndReschedule,
  );
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
