import type {Unsubscribe} from 'services/Unsubscribe';

interface TimerGroup {
  timeout: ReturnType<typeof setTimeout>;
  callbacks: Set<() => void>;
}

const groupsByTimeMs = new Map<number, TimerGroup>();

function removeGroup(atMs: number, group: TimerGroup): void {
  clearTimeout(group.timeout);
  if (groupsByTimeMs.get(atMs) === group) {
    groupsByTimeMs.delete(atMs);
  }
}

function runGroup(atMs: number, group: TimerGroup): void {
  removeGroup(atMs, group);
  group.callbacks.forEach(callback => callback());
}

function createGroup(atMs: number): TimerGroup {
  const group: TimerGroup = {
    timeout: setTimeout(() => runGroup(atMs, group), atMs - Date.now()),
    callbacks: new Set(),
  };
  groupsByTimeMs.set(atMs, group);
  return group;
}

/**
 * Calls `callback` once at the wall-clock time `atMs`. Callbacks for the same
 * time share one timeout, so clocks in phase change in the same render.
 */
export function scheduleAt(atMs: number, callback: () => void): Unsubscribe {
  const group = groupsByTimeMs.get(atMs) ?? createGroup(atMs);
  group.callbacks.add(callback);
  return () => {
    group.callbacks.delete(callback);
    if (group.callbacks.size === 0) {
      removeGroup(atMs, group);
    }
  };
}

/** Calls every scheduled callback now, due or not. Timeouts stop while the app is suspended. */
export function flushScheduledCallbacks(): void {
  [...groupsByTimeMs].forEach(([atMs, group]) => runGroup(atMs, group));
}
