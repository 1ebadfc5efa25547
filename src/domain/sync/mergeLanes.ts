import type {Lane} from '../types';

/**
 * The phone's list and positions, with the later write of each lane. The phone
 * wins a tie. Returns `phoneLanes` itself when the watch has no later write.
 */
export function mergeLanes(phoneLanes: Lane[], watchLanes: Lane[]): Lane[] {
  const mergedLanes = phoneLanes.map(phoneLane => {
    const watchLane = watchLanes.find(({id}) => id === phoneLane.id);
    return watchLane && watchLane.updatedAt > phoneLane.updatedAt
      ? {...watchLane, position: phoneLane.position}
      : phoneLane;
  });
  return mergedLanes.every((lane, index) => lane === phoneLanes[index])
    ? phoneLanes
    : mergedLanes;
}
