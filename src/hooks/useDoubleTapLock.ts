import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 350;

/** Returns whether the lock is held, and a function that holds it for one double-tap interval. */
export function useDoubleTapLock(): [boolean, () => void] {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    const timeout = isLocked
      ? setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS)
      : undefined;
    return () => clearTimeout(timeout);
  }, [isLocked]);
  return [isLocked, () => setIsLocked(true)];
}
