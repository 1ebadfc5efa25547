import {findNextRollover, type Rollover} from 'domain/rollover';
import type {Lane} from 'domain/types';

/** The largest shift of Sync to :10, which can make a lane repeat a rollover. */
const MAX_SHIFT_MS = 5000;

interface Haptic extends Rollover {
  laneId: string;
}

function isSameRollover(first: Haptic, second: Haptic): boolean {
  return (
    first.laneId === second.laneId &&
    first.step?.index === second.step?.index &&
    Math.abs(first.atMs - second.atMs) <= MAX_SHIFT_MS
  );
}

/** Records one haptic for each rollover of the lanes that it follows. */
export class RecordingHaptics {
  readonly played: Haptic[] = [];
  private pending: Haptic[] = [];
  private timeout?: ReturnType<typeof setTimeout>;

  constructor(private readonly getNowMs: () => number) {}

  followLanes(lanes: Lane[]): void {
    const nowMs = this.getNowMs();
    const dueHaptics = this.pending.filter(
      haptic =>
        haptic.atMs <= nowMs &&
        !this.played.some(other => isSameRollover(haptic, other)),
    );
    this.played.push(...dueHaptics);

    this.pending = lanes.flatMap(lane => {
      const rollover = findNextRollover(lane, nowMs);
      return rollover ? [{...rollover, laneId: lane.id}] : [];
    });
    clearTimeout(this.timeout);
    if (this.pending.length > 0) {
      const nextMs = Math.min(...this.pending.map(haptic => haptic.atMs));
      this.timeout = setTimeout(() => this.followLanes(lanes), nextMs - nowMs);
    }
  }
}
