import {type TurboModule, TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** Loads `<soundName>.wav` from the app's bundled resources. */
  loadSound(soundName: string): void;
  /** Plays a loaded sound over other apps' audio, unless the device is silenced. */
  playSound(soundName: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioCue');
