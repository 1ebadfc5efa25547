import {useState} from 'react';

import type {LaneClock} from 'domain/laneClock';

/**
 * True from the end of a running step's first second until the lane stops or
 * leaves that step, even when Sync to :10 moves it back into that first second.
 */
export function useIsStepUnderway(clock: LaneClock): boolean {
  const [underwayStepIndex, setUnderwayStepIndex] = useState<number | null>(
    null,
  );
  const isUnderway =
    clock.status === 'running' &&
    (clock.stepElapsedMs >= 1000 || clock.stepIndex === underwayStepIndex);
  const stepIndex = isUnderway ? clock.stepIndex : null;
  if (stepIndex !== underwayStepIndex) {
    setUnderwayStepIndex(stepIndex);
  }
  return isUnderway;
}
