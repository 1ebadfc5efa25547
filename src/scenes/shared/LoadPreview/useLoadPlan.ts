import {useState} from 'react';
import {v4 as createId} from 'uuid';

import {selectLanes} from 'data/selectors';
import {
  createAssignment,
  getLoadTargets,
  type LoadSource,
  type LoadTarget,
  planLoad,
  type PlannedLane,
} from 'domain/loadPlan';
import {useAppSelector} from 'hooks/useStore';

import {useLoadLanes} from '../useLoadLanes';

export interface LoadPlan {
  /** Empty unless there is exactly one source, which can go to any lanes. */
  selectableTargets: LoadTarget[];
  chosenPositions: number[];
  plannedLanes: PlannedLane[];
  choosePositions(positions: number[]): void;
  loadLanes(onLoaded: () => void): void;
}

export function useLoadPlan(sources: LoadSource[]): LoadPlan {
  const lanes = useAppSelector(selectLanes);
  const loadLanes = useLoadLanes();
  const [chosenPositions, choosePositions] = useState(
    lanes.length > 0 ? lanes.map(lane => lane.position) : [0],
  );
  const targets = getLoadTargets(lanes, sources);
  const plannedLanes = planLoad(targets, sources, chosenPositions);
  return {
    selectableTargets: sources.length === 1 ? targets : [],
    chosenPositions,
    plannedLanes,
    choosePositions,
    loadLanes(onLoaded) {
      loadLanes(
        plannedLanes.map(lane => createAssignment(lane, createId)),
        onLoaded,
      );
    },
  };
}
