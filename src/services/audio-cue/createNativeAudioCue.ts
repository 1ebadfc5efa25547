import type {CueKind} from 'domain/cues';

import type {AudioCue} from './AudioCue';
import type {Spec} from './NativeAudioCue';

/** File names in src/assets/sounds, without the extension. */
const SOUND_NAMES: Record<CueKind, string> = {
  countdown: 'countdown',
  sendOff: 'send_off',
  complete: 'complete',
};

/** Loads every sound at once, so that the first cue is not delayed by decoding. */
export function createNativeAudioCue(nativeModule: Spec): AudioCue {
  for (const soundName of Object.values(SOUND_NAMES)) {
    nativeModule.loadSound(soundName);
  }
  return {play: kind => nativeModule.playSound(SOUND_NAMES[kind])};
}
