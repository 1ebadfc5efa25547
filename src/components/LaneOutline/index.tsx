import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {PracticeOutline} from 'components/PracticeOutline';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {commonStyles} from 'theme/commonStyles';

/** A card with the whole practice of `lane`, and its current set highlighted. */
export function LaneOutline({
  lane,
  style,
}: {
  lane: Lane;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const clock = useLaneClock(lane, 'step');
  return (
    <View style={[commonStyles.card, style]}>
      <PracticeOutline
        blocks={lane.blocks}
        color={lane.color}
        currentSet={clock.status === 'complete' ? undefined : clock.step.set}
      />
    </View>
  );
}
