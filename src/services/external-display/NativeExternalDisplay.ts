import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Emits `onConnectionChange` with the current value, then after each change. */
  startObserving(): void;
  /**
   * Renders the component registered with `AppRegistry` as `appKey` on the
   * display, in place of any previous one. Does nothing without a display.
   */
  showSurface(appKey: string): void;
  /** Unmounts the component, so that the display mirrors the device again. */
  hideSurface(): void;
  /** The value is true while a display is connected. A disconnection hides the surface. */
  readonly onConnectionChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExternalDisplay');
