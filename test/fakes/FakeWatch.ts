import type {LaneCommand} from 'domain/commands';
import {saveBlocks} from 'domain/saveBlocks';
import {changeInterval} from 'domain/swimSet';
import {parseEnvelope, RESEND_INTERVAL_MS} from 'domain/sync/envelope';
import {
  applyWatchCommand,
  createWatchEnvelope,
  EMPTY_WATCH_REPLICA,
  HEARTBEAT_INTERVAL_MS,
  receivePhoneEnvelope,
  type WatchReplica,
} from 'domain/sync/watchReplica';
import type {Lane} from 'domain/types';
import type {Unsubscribe} from 'services/Unsubscribe';
import type {WatchLink} from 'services/watch-link/WatchLink';

import {RecordingHaptics} from './RecordingHaptics';

/** The command that a crown edit of one set's interval saves. */
export function createIntervalEdit(
  setId: string,
  intervalSec: number,
): LaneCommand {
  return (lane, nowMs) => {
    const blocks = lane.blocks.map(block => ({
      ...block,
      sets: block.sets.map(set =>
        set.id === setId ? changeInterval(set, intervalSec) : set,
      ),
    }));
    return saveBlocks(lane, blocks, nowMs);
  };
}

/** Stands in for the watch app, on the TypeScript domain. */
export class FakeWatch {
  replica: WatchReplica = EMPTY_WATCH_REPLICA;
  readonly haptics = new RecordingHaptics(() => this.phoneNowMs);
  private sendTimeout?: ReturnType<typeof setTimeout>;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly link: WatchLink,
    private readonly clockSkewMs = 0,
  ) {}

  /** The upper lane first. */
  get visibleLanes(): Lane[] {
    return this.replica.lanes.filter(lane =>
      this.replica.watchLaneIds.includes(lane.id),
    );
  }

  get isSynced(): boolean {
    return this.link.isReachable() && !this.replica.isAwaitingReply;
  }

  get phoneNowMs(): number {
    return this.watchNowMs + this.replica.clockOffsetMs;
  }

  private get watchNowMs(): number {
    return Date.now() + this.clockSkewMs;
  }

  /** Starts from the saved `replica`. */
  launch(): void {
    this.subscriptions = [
      this.link.onEnvelope(payload => this.handlePayload(payload)),
      this.link.onStatusChange(() => this.sendState()),
    ];
    this.sendState();
  }

  terminate(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.sendTimeout);
    this.haptics.followLanes([]);
  }

  runCommand(laneId: string, command: LaneCommand): void {
    this.replica = applyWatchCommand(
      this.replica,
      laneId,
      command,
      this.watchNowMs,
    );
    this.sendState();
  }

  private sendState(): void {
    this.setReplica({...this.replica, isAwaitingReply: true});
    this.link.send(createWatchEnvelope(this.replica, this.watchNowMs, null));
  }

  private handlePayload(payload: unknown): void {
    const envelope = parseEnvelope(payload, 'phone');
    if (!envelope) {
      return;
    }
    this.setReplica(
      receivePhoneEnvelope(this.replica, envelope, this.watchNowMs),
    );
    if (envelope.replyToMs === null) {
      this.link.send(
        createWatchEnvelope(this.replica, this.watchNowMs, envelope.sentAtMs),
      );
    }
  }

  private setReplica(replica: WatchReplica): void {
    this.replica = replica;
    clearTimeout(this.sendTimeout);
    const shouldResend = replica.isAwaitingReply && this.link.isReachable();
    this.sendTimeout = setTimeout(
      () => this.sendState(),
      shouldResend ? RESEND_INTERVAL_MS : HEARTBEAT_INTERVAL_MS,
    );
    this.haptics.followLanes(this.visibleLanes);
  }
}
