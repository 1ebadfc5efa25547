import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {LiveClockFace, LiveSegmentBar} from 'components/LiveClock';
import {PhaseBadge} from 'components/PhaseBadge';
import {Text} from 'components/Text';
import {getLanePhase} from 'domain/laneClock';
import {hasNotes} from 'domain/progress';
import {getClockDirection} from 'domain/swimSet';
import type {Lane, SwimSet} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeActivity} from 'i18n/describeLane';
import {describeSetClock} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors, laneColors} from 'theme/tokens';

import {SendOffRow} from './SendOffRow';
import {StepStats} from './StepStats';
import {styles} from './styles';
import type {LaneControlViewModel} from './useLaneControlViewModel';

interface Props {
  lane: Lane;
  viewModel: LaneControlViewModel;
}

function getClockIcon(set: SwimSet): IconName {
  return set.kind === 'untimed'
    ? 'whistle-outline'
    : `arrow-${getClockDirection(set)}`;
}

/** Has the same rows in every phase, so that the clock does not move. */
export function ClockPanel({lane, viewModel}: Props): ReactElement {
  const {isShort, isTablet} = useScreenLayout();
  const {clock} = viewModel;
  const set = clock.status === 'complete' ? null : clock.step.set;
  return (
    <View
      style={[
        styles.panel,
        isShort && styles.shortPanel,
        isTablet && styles.tabletPanel,
        {borderColor: laneColors[lane.color]},
      ]}>
      <View style={styles.statusRow}>
        <PhaseBadge phase={getLanePhase(clock)} />
        {set && (
          <View style={styles.clockKind}>
            <Icon
              name={getClockIcon(set)}
              size={16}
              color={colors.textSecondary}
            />
            <Text
              variant="caption"
              numberOfLines={1}
              style={commonStyles.shrink}>
              {describeSetClock(set)}
            </Text>
          </View>
        )}
      </View>
      <View
        style={
          hasNotes(lane.blocks) && [
            styles.titleWithNote,
            isShort && styles.shortTitleWithNote,
          ]
        }>
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[
            commonStyles.centeredText,
            isShort && styles.shortTitle,
            isTablet && styles.tabletTitle,
          ]}>
          {set?.kind === 'rest'
            ? translate('lane.rest')
            : describeActivity(lane, clock)}
        </Text>
        {Boolean(set?.note) && (
          <Text
            variant="caption"
            numberOfLines={isShort ? 1 : 2}
            style={[commonStyles.centeredText, !isShort && styles.note]}>
            {set?.note}
          </Text>
        )}
      </View>
      <LiveClockFace lane={lane} style={styles.clock} />
      <SendOffRow lane={lane} viewModel={viewModel} />
      <LiveSegmentBar lane={lane} height={isShort ? 10 : 18} />
      <StepStats lane={lane} clock={clock} />
    </View>
  );
}
