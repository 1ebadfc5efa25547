import {getLanePhase, type LaneClock} from 'domain/laneClock';
import type {LaneColor} from 'domain/types';

import {colors, laneColors} from './tokens';

/** White while the lane waits on the wall, so that the clock does not read as a swim. */
export function getClockColor(laneColor: LaneColor, clock: LaneClock): string {
  const phase = getLanePhase(clock);
  return phase === 'rest' || phase === 'scheduled'
    ? colors.text
    : laneColors[laneColor];
}
