import type {CueKind} from 'domain/cues';
import type {AudioCue} from 'services/audio-cue/AudioCue';

import completeUrl from '../../src/assets/sounds/complete.wav';
import countdownUrl from '../../src/assets/sounds/countdown.wav';
import sendOffUrl from '../../src/assets/sounds/send_off.wav';

const SOUND_URLS: Record<CueKind, string> = {
  complete: completeUrl,
  countdown: countdownUrl,
  sendOff: sendOffUrl,
};

export const browserAudioCue: AudioCue = {
  play(kind) {
    // A browser rejects playback until the page has been clicked.
    new Audio(SOUND_URLS[kind]).play().catch(console.warn);
  },
};
