import {useCallback, useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 350;

/** Returns whether the lock is held, and a function that holds it for one double-tap interval. */
export function useDoubleTapLock(): [boolean, () => void] {
  const [acquireCount, setAcquireCount] = useState(0);
  useEffect(() => {
    const timeout =
      acquireCount > 0
        ? setTimeout(() => setAcquireCount(0), DOUBLE_TAP_MS)
        : undefined;
    return () => clearTimeout(timeout);
  }, [acquireCount]);
  const acquireLock = useCallback(
    () => setAcquireCount(count => count + 1),
    [],
  );
  return [acquireCount > 0, acquireLock];
}
