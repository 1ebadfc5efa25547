import type {AudioCue} from './audio-cue/AudioCue';
import type {ExternalDisplay} from './external-display/ExternalDisplay';
import type {WatchLink} from './watch-link/WatchLink';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** The platform dependencies that an entry point passes to `App`. */
export interface Services {
  audioCue: AudioCue;
  externalDisplay: ExternalDisplay;
  keepAwake: KeepAwake;
  storage: KeyValueStorage;
  watchLink: WatchLink;
}
