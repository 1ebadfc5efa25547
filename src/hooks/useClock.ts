import {useMemo, useSyncExternalStore} from 'react';

import {scheduleAt} from 'data/timers';
import {
  getLaneClock,
  getNextSecondMs,
  getNextTickMs,
  type LaneClock,
} from 'domain/laneClock';
import type {Lane} from 'domain/types';
import type {Unsubscribe} from 'services/Unsubscribe';

interface Ticker {
  getNowMs(): number;
  subscribe(onTick: () => void): Unsubscribe;
}

/** Samples the system clock at each time that `getNextMs` returns, until it returns null. */
function createTicker(getNextMs: (nowMs: number) => number | null): Ticker {
  let nowMs = Date.now();
  return {
    getNowMs: () => nowMs,
    subscribe(onTick) {
      let cancelTimer: Unsubscribe | undefined;
      function scheduleTick(): void {
        const nextMs = getNextMs(nowMs);
        cancelTimer =
          nextMs === null ? undefined : scheduleAt(nextMs, handleTick);
      }
      function handleTick(): void {
        nowMs = Date.now();
        scheduleTick();
        onTick();
      }
      scheduleTick();
      return () => cancelTimer?.();
    },
  };
}

/** Changes with the step, and with each second before a scheduled start. */
function getStepKey(clock: LaneClock): string {
  return clock.status === 'complete'
    ? clock.status
    : `${clock.stepIndex}/${clock.startsInSec}`;
}

/** The clock of `lane`. Renders the caller at each displayed second, or only at each step. */
export function useLaneClock(
  lane: Lane,
  resolution: 'second' | 'step',
): LaneClock {
  const ticker = useMemo(
    () => createTicker(nowMs => getNextTickMs(lane, nowMs)),
    [lane],
  );
  const getClock = (): LaneClock => getLaneClock(lane, ticker.getNowMs());
  useSyncExternalStore(ticker.subscribe, () =>
    resolution === 'second' ? ticker.getNowMs() : getStepKey(getClock()),
  );
  return getClock();
}

/** Renders the caller at each wall-clock second. */
export function useTimeOfDayMs(): number {
  const ticker = useMemo(
    () => createTicker(nowMs => getNextSecondMs(0, nowMs)),
    [],
  );
  return useSyncExternalStore(ticker.subscribe, ticker.getNowMs);
}
