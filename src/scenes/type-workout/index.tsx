import type {ReactElement} from 'react';

import type {SceneProps} from 'scenes/routes';
import {LoadPreview} from 'scenes/shared/LoadPreview';
import {useLoadPlan} from 'scenes/shared/LoadPreview/useLoadPlan';

import {useWorkoutViewModel} from './useWorkoutViewModel';
import {WorkoutForm} from './WorkoutForm';

/** Types a workout for any of the five lanes. */
export function TypeWorkout({
  navigation,
}: SceneProps<'TypeWorkout'>): ReactElement {
  const viewModel = useWorkoutViewModel();
  const plan = useLoadPlan(viewModel.practices.map(blocks => ({blocks})));

  function returnHome(): void {
    viewModel.releaseDiscardGuard();
    navigation.popToTop();
  }

  return (
    <WorkoutForm
      viewModel={viewModel}
      laneCount={plan.plannedLanes.length}
      onLoad={() => plan.loadLanes(returnHome)}>
      <LoadPreview plan={plan} />
    </WorkoutForm>
  );
}
