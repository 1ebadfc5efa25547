import {MAX_WATCH_LANES} from './limits';
import type {Lane} from './types';

/**
 * The ids of the lanes on the watch, oldest choice first: the `chosenIds` that
 * still exist, filled up from the top of `lanes`.
 */
export function resolveWatchLaneIds(
  lanes: Lane[],
  chosenIds: string[],
): string[] {
  const laneIds = lanes.map(lane => lane.id);
  const keptIds = chosenIds.filter(id => laneIds.includes(id));
  const fillIds = laneIds
    .filter(id => !keptIds.includes(id))
    .slice(0, MAX_WATCH_LANES - keptIds.length);
  return [...fillIds, ...keptIds];
}

/** Makes `laneId` the newest of `watchLaneIds`, dropping the oldest beyond two. */
export function chooseWatchLane(
  watchLaneIds: string[],
  laneId: string,
): string[] {
  return [...watchLaneIds.filter(id => id !== laneId), laneId].slice(
    -MAX_WATCH_LANES,
  );
}
