import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** The `WCSession` properties of the same names. */
export type WatchSessionStatus = {
  isPaired: boolean;
  isWatchAppInstalled: boolean;
  isReachable: boolean;
};

export interface Spec extends TurboModule {
  /** False on an iPad, where no other method may be called. */
  isSupported(): boolean;
  /** Emits the current status and the last envelope received, then each later one. */
  startObserving(): void;
  /**
   * Replaces the application context with `envelopeJson`, and also sends it as
   * a message while the watch is reachable. Refusals are logged, not thrown.
   */
  sendEnvelope(envelopeJson: string): void;
  /** The value is the envelope's JSON text. */
  readonly onEnvelope: CodegenTypes.EventEmitter<string>;
  readonly onStatusChange: CodegenTypes.EventEmitter<WatchSessionStatus>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('WatchLink');
