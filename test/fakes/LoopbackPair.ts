import type {SyncEnvelope} from 'domain/sync/envelope';
import type {Unsubscribe} from 'services/Unsubscribe';
import type {WatchAvailability, WatchLink} from 'services/watch-link/WatchLink';

import {Listeners} from './Listeners';

/** One direction of the link. */
class Channel {
  private readonly listeners = new Listeners<unknown>();
  private queuedJson: string | null = null;
  private unreadJson: string | null = null;

  constructor(private readonly pair: LoopbackPair) {}

  send(envelope: unknown): void {
    this.queuedJson = JSON.stringify(envelope);
    this.flushQueue();
  }

  flushQueue(): void {
    const json = this.queuedJson;
    if (json === null || !this.pair.isReachable) {
      return;
    }
    this.queuedJson = null;
    if (!this.pair.shouldDrop()) {
      setTimeout(() => this.deliverJson(json), this.pair.getDelayMs());
    }
  }

  subscribe(listener: (payload: unknown) => void): Unsubscribe {
    const unsubscribe = this.listeners.subscribe(listener);
    if (this.unreadJson !== null) {
      this.deliverJson(this.unreadJson);
    }
    return unsubscribe;
  }

  private deliverJson(json: string): void {
    this.unreadJson = this.listeners.isEmpty ? json : null;
    this.listeners.emit(JSON.parse(json));
  }
}

/** Two `WatchLink` ends, with switches for delay, drops and reachability. */
export class LoopbackPair {
  getDelayMs = (): number => 0;
  shouldDrop = (): boolean => false;
  isReachable = true;

  private availability: WatchAvailability = 'available';
  private readonly statusListeners = new Listeners();
  readonly toPhone: Channel = new Channel(this);
  readonly toWatch: Channel = new Channel(this);
  readonly phoneLink = this.createLink(this.toWatch, this.toPhone);
  readonly watchLink = this.createLink(this.toPhone, this.toWatch);

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.toPhone.flushQueue();
    this.toWatch.flushQueue();
    this.statusListeners.emit();
  }

  setAvailability(availability: WatchAvailability): void {
    this.availability = availability;
    this.statusListeners.emit();
  }

  private createLink(outgoing: Channel, incoming: Channel): WatchLink {
    return {
      send: (envelope: SyncEnvelope) => outgoing.send(envelope),
      onEnvelope: listener => incoming.subscribe(listener),
      isReachable: () => this.isReachable,
      getAvailability: () => this.availability,
      onStatusChange: this.statusListeners.subscribe,
    };
  }
}
