import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {ProgramList} from 'components/ProgramList';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {laneColors} from 'theme/tokens';

import type {LoadPlan} from './useLoadPlan';

function TargetPicker({plan}: {plan: LoadPlan}): ReactElement {
  const {selectableTargets, chosenPositions, choosePositions} = plan;
  const areAllChosen = chosenPositions.length === selectableTargets.length;
  return (
    <Field label={translate('workout.loadInto')}>
      <View style={commonStyles.wrappingRow}>
        <Chip
          label={translate('workout.allLanes')}
          isChecked={areAllChosen}
          onPress={() =>
            choosePositions(
              areAllChosen
                ? []
                : selectableTargets.map(target => target.position),
            )
          }
        />
        {selectableTargets.map(({position, laneId, name, color}) => {
          const isChosen = chosenPositions.includes(position);
          const otherPositions = chosenPositions.filter(
            other => other !== position,
          );
          return (
            <Chip
              key={position}
              label={laneId ? name : translate('workout.newLane', {name})}
              color={laneColors[color]}
              isChecked={isChosen}
              onPress={() =>
                choosePositions(
                  isChosen ? otherPositions : [...otherPositions, position],
                )
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

/** What each lane would hold after Load. */
export function LoadPreview({plan}: {plan: LoadPlan}): ReactElement {
  return (
    <>
      {plan.selectableTargets.length > 0 && <TargetPicker plan={plan} />}
      {plan.plannedLanes.length > 0 && (
        <ProgramList programs={plan.plannedLanes} />
      )}
    </>
  );
}
