import {useConfirmation} from 'components/Dialog/ConfirmationHost';
import {selectLanes} from 'data/selectors';
import {loadAssignments} from 'data/thunks/laneThunks';
import {getLaneClock} from 'domain/laneClock';
import type {LaneAssignment} from 'domain/laneList';
import type {Lane} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatNames} from 'i18n/formats';
import {translate} from 'i18n/translate';

type LoadLanes = (assignments: LaneAssignment[], onLoaded: () => void) => void;

function isInProgress(lane: Lane): boolean {
  const {status} = getLaneClock(lane, Date.now());
  return status === 'running' || status === 'paused';
}

/** Returns a function that loads practices into lanes, asking first when one is in progress. */
export function useLoadLanes(): LoadLanes {
  const dispatch = useAppDispatch();
  const showConfirmation = useConfirmation();
  const lanes = useAppSelector(selectLanes);

  return (assignments, onLoaded) => {
    function loadLanes(): void {
      dispatch(loadAssignments(assignments));
      onLoaded();
    }

    const interruptedLanes = lanes
      .filter(lane => assignments.some(({id}) => id === lane.id))
      .filter(isInProgress);
    if (interruptedLanes.length === 0) {
      loadLanes();
      return;
    }
    showConfirmation({
      title: translate('workout.replaceTitle', {
        count: interruptedLanes.length,
      }),
      message: translate('workout.replaceMessage', {
        names: formatNames(interruptedLanes),
      }),
      actions: [{label: translate('workout.replace'), onPress: loadLanes}],
    });
  };
}
