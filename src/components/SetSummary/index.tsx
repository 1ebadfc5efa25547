import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {formatClock} from 'domain/clockText';
import type {LaneColor, SwimSet} from 'domain/types';
import {
  describeLadder,
  describeSet,
  describeSetClock,
} from 'i18n/describePractice';
import {joinDetails} from 'i18n/formats';
import {commonStyles} from 'theme/commonStyles';
import {colors, laneColors} from 'theme/tokens';

interface Props {
  set: SwimSet;
  color: LaneColor;
}

/** A set's title, details and interval, as the children of a row. */
export function SetSummary({set, color}: Props): ReactElement {
  return (
    <>
      <View style={commonStyles.fill}>
        <Text variant="strong">{describeSet(set)}</Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(describeLadder(set) ?? describeSetClock(set), set.note)}
        </Text>
      </View>
      {set.kind === 'untimed' ? (
        <Icon name="whistle-outline" color={laneColors[color]} />
      ) : (
        <Text
          variant="heading"
          color={
            set.kind === 'rest' ? colors.textSecondary : laneColors[color]
          }>
          {formatClock(set.intervalSec)}
        </Text>
      )}
    </>
  );
}
