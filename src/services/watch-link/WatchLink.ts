import type {SyncEnvelope} from 'domain/sync/envelope';

import type {Unsubscribe} from '../Unsubscribe';

/** `unsupported` is an iPad or an Android device. */
export type WatchAvailability =
  'unsupported' | 'unpaired' | 'appNotInstalled' | 'available';

export interface WatchLink {
  /**
   * Never throws. While the peer is unreachable or refuses, only the latest
   * `envelope` is kept for later delivery.
   */
  send(envelope: SyncEnvelope): void;
  /** `payload` is not validated. One received before any listener is delivered to the first. */
  onEnvelope(listener: (payload: unknown) => void): Unsubscribe;
  isReachable(): boolean;
  getAvailability(): WatchAvailability;
  /** Calls `listener` when `isReachable` or `getAvailability` may have changed. */
  onStatusChange(listener: () => void): Unsubscribe;
}
