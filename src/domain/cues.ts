import {getLaneClock, getLanePhase, getNextSecondMs} from './laneClock';
import {findNextRollover} from './rollover';
import type {CueType, Lane} from './types';

/** In order of priority among simultaneous cues. */
const CUE_KINDS = ['sendOff', 'complete', 'countdown'] as const;
export type CueKind = (typeof CUE_KINDS)[number];

export const COUNTDOWN_SEC = 5;
export const MAX_CUE_LATENESS_MS = 1000;
/** Cues at most this far apart make one sound. */
export const CUE_MERGE_WINDOW_MS = 100;

export interface Cue {
  kind: CueKind;
  atMs: number;
}

/** False in a step so short that its countdown would start on its own send-off. */
function hasRoomForCountdown(lane: Lane, nowMs: number): boolean {
  const clock = getLaneClock(lane, nowMs);
  return (
    getLanePhase(clock) === 'scheduled' ||
    (clock.status === 'running' && clock.step.durationSec > COUNTDOWN_SEC)
  );
}

function findNextLaneCue(
  lane: Lane,
  afterMs: number,
  cueType: CueType,
): Cue | null {
  const rollover = findNextRollover(lane, afterMs);
  if (!rollover) {
    return null;
  }
  if (!rollover.step) {
    return {kind: 'complete', atMs: rollover.atMs};
  }
  const toneAtMs = Math.max(
    rollover.atMs - COUNTDOWN_SEC * 1000,
    getNextSecondMs(rollover.atMs, afterMs),
  );
  if (
    cueType === 'countdown5' &&
    toneAtMs < rollover.atMs &&
    hasRoomForCountdown(lane, afterMs)
  ) {
    return {kind: 'countdown', atMs: toneAtMs};
  }
  return {kind: 'sendOff', atMs: rollover.atMs};
}

/** Advances `afterMs` past each upcoming rollover into a rest, which is silent. */
function skipSilentRollovers(lane: Lane, afterMs: number): number {
  let fromMs = afterMs;
  let rollover = findNextRollover(lane, fromMs);
  while (rollover?.step?.set.kind === 'rest') {
    fromMs = rollover.atMs;
    rollover = findNextRollover(lane, fromMs);
  }
  return fromMs;
}

/** The first sound that `lanes` make after `afterMs`, or null. */
export function findNextCue(
  lanes: Lane[],
  afterMs: number,
  cueType: CueType,
): Cue | null {
  const cues = lanes
    .map(lane =>
      findNextLaneCue(lane, skipSilentRollovers(lane, afterMs), cueType),
    )
    .filter(cue => cue !== null);
  const earliestMs = Math.min(...cues.map(cue => cue.atMs));
  const simultaneousCues = cues
    .filter(cue => cue.atMs - earliestMs <= CUE_MERGE_WINDOW_MS)
    .sort(
      (a, b) =>
        CUE_KINDS.indexOf(a.kind) - CUE_KINDS.indexOf(b.kind) ||
        a.atMs - b.atMs,
    );
  return simultaneousCues[0] ?? null;
}
