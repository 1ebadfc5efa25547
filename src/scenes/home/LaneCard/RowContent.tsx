import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LiveClockFace, LiveSegmentBar} from 'components/LiveClock';
import {PhaseBadge} from 'components/PhaseBadge';
import {Text} from 'components/Text';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import type {Lane} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeNextSet, describePosition} from 'i18n/describeLane';
import {commonStyles} from 'theme/commonStyles';
import {shrinkForLength} from 'theme/textFit';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  lane: Lane;
  clock: LaneClock;
}

function getSetLabel({lane, clock}: Props): string | undefined {
  if (clock.status === 'complete') {
    return undefined;
  }
  return clock.step.set.kind === 'rest'
    ? describeNextSet(lane, clock.step)
    : clock.step.set.label;
}

export function RowContent({lane, clock}: Props): ReactElement {
  const isLargeText = useScreenLayout().fontScale > 1;
  return (
    <View style={styles.rowContent}>
      <View style={styles.rowTop}>
        <View style={styles.rowIdentity}>
          <Text
            variant="heading"
            numberOfLines={1}
            style={[
              styles.rowName,
              {fontSize: shrinkForLength(lane.name, 19, 15)},
            ]}>
            {lane.name}
          </Text>
          <PhaseBadge phase={getLanePhase(clock)} />
        </View>
        <LiveClockFace lane={lane} align="right" style={styles.rowClock} />
      </View>
      <View style={[styles.rowDetails, !isLargeText && styles.oneLineDetails]}>
        <Text
          variant="caption"
          numberOfLines={isLargeText ? 2 : 1}
          adjustsFontSizeToFit
          style={commonStyles.shrink}>
          {describePosition(lane, clock)}
        </Text>
        <Text variant="caption" color={colors.text}>
          {getSetLabel({lane, clock})}
        </Text>
      </View>
      <LiveSegmentBar lane={lane} height={8} />
    </View>
  );
}
