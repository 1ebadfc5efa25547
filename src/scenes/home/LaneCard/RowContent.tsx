import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LiveClockFace, LiveSegmentBar} from 'components/LiveClock';
import {PhaseBadge} from 'components/PhaseBadge';
import {Text} from 'components/Text';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import type {Lane} from 'domain/types';
import {describeNextSet, describePosition} from 'i18n/describeLane';
import {commonStyles} from 'theme/commonStyles';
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
  return (
    <View style={styles.rowContent}>
      <View style={styles.rowTop}>
        <View style={styles.rowIdentity}>
          <Text
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.75}
            style={styles.rowName}>
            {lane.name}
          </Text>
          <PhaseBadge phase={getLanePhase(clock)} />
        </View>
        <LiveClockFace lane={lane} align="right" style={styles.rowClock} />
      </View>
      <View style={commonStyles.row}>
        <Text variant="caption" style={commonStyles.shrink}>
          {describePosition(lane, clock)}
        </Text>
        <Text
          variant="caption"
          color={colors.text}
          numberOfLines={1}
          style={styles.rowLabel}>
          {getSetLabel({lane, clock})}
        </Text>
      </View>
      <LiveSegmentBar lane={lane} height={8} />
    </View>
  );
}
