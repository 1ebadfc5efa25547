import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LiveClockFace, LiveSegmentBar} from 'components/LiveClock';
import {PhaseBadge} from 'components/PhaseBadge';
import {Text} from 'components/Text';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import type {Lane} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {
  describeActivity,
  describeFinishTime,
  describeMinutesLeft,
  describePosition,
} from 'i18n/describeLane';
import {commonStyles} from 'theme/commonStyles';
import {shrinkForLength} from 'theme/textFit';

import {styles} from './styles';

export function PanelContent({
  lane,
  clock,
}: {
  lane: Lane;
  clock: LaneClock;
}): ReactElement {
  const {isTablet} = useScreenLayout();
  return (
    <View style={[styles.panelContent, isTablet && styles.tabletPanelContent]}>
      <View style={commonStyles.row}>
        <Text
          variant="heading"
          numberOfLines={1}
          style={[
            commonStyles.fill,
            {fontSize: shrinkForLength(lane.name, isTablet ? 23 : 19, 15)},
          ]}>
          {lane.name}
        </Text>
        <PhaseBadge phase={getLanePhase(clock)} />
      </View>
      <LiveClockFace
        lane={lane}
        style={[styles.panelClock, isTablet && styles.tabletPanelClock]}
      />
      <LiveSegmentBar lane={lane} height={isTablet ? 14 : 10} />
      <View style={[commonStyles.row, styles.panelActivity]}>
        <Text
          variant={isTablet ? 'heading' : 'strong'}
          numberOfLines={1}
          style={commonStyles.fill}>
          {describeActivity(lane, clock)}
        </Text>
        <Text variant="caption" style={isTablet && styles.tabletCaption}>
          {describeFinishTime(lane, clock) ?? describeMinutesLeft(lane, clock)}
        </Text>
      </View>
      <Text variant="caption" style={isTablet && styles.tabletCaption}>
        {describePosition(lane, clock)}
      </Text>
    </View>
  );
}
