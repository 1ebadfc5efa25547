import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {ProgramList} from 'components/ProgramList';
import {loadWorkoutIntoDraft} from 'data/thunks/draftThunks';
import {useAppDispatch} from 'hooks/useStore';
import {translate} from 'i18n/translate';
import type {SceneProps} from 'scenes/routes';
import {commonStyles} from 'theme/commonStyles';

import {useWorkoutViewModel} from './useWorkoutViewModel';
import {WorkoutForm} from './WorkoutForm';

/** Types a workout for the one lane that is open in the Practice Editor. */
export function TypeDraftWorkout({
  navigation,
  route,
}: SceneProps<'TypeDraftWorkout'>): ReactElement {
  const {name, color, position} = route.params;
  const dispatch = useAppDispatch();
  const viewModel = useWorkoutViewModel();
  const {practices} = viewModel;
  const [preferredIndex, setPreferredIndex] = useState(position);
  const practiceIndex = Math.min(preferredIndex, practices.length - 1);

  function loadPractice(): void {
    dispatch(loadWorkoutIntoDraft(practices[practiceIndex]));
    viewModel.releaseDiscardGuard();
    navigation.goBack();
  }

  return (
    <WorkoutForm
      viewModel={viewModel}
      laneCount={Math.min(practices.length, 1)}
      onLoad={loadPractice}>
      {practices.length > 1 && (
        <Field label={translate('workout.useColumn')}>
          <View role="radiogroup" style={commonStyles.wrappingRow}>
            {practices.map((_, index) => (
              <Chip
                key={index}
                role="radio"
                label={translate('workout.column', {number: index + 1})}
                isChecked={index === practiceIndex}
                onPress={() => setPreferredIndex(index)}
              />
            ))}
          </View>
        </Field>
      )}
      {practices.length > 0 && (
        <ProgramList
          programs={[{name, color, blocks: practices[practiceIndex]}]}
        />
      )}
    </WorkoutForm>
  );
}
