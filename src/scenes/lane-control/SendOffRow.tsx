import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {formatClock} from 'domain/clockText';
import {
  getLanePhase,
  getSecondsToRollover,
  type LaneClock,
} from 'domain/laneClock';
import {getUpcomingRollover, isSendOff, type Rollover} from 'domain/rollover';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {formatSecondMark} from 'i18n/formats';
import {translate, type TranslationKey} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';
import type {LaneControlViewModel} from './useLaneControlViewModel';

function getRolloverKey(clock: LaneClock, {step}: Rollover): TranslationKey {
  if (getLanePhase(clock) === 'scheduled') {
    return 'laneControl.startsIn';
  }
  if (!step) {
    return 'laneControl.finishIn';
  }
  return isSendOff(step) ? 'laneControl.sendOffIn' : 'laneControl.restIn';
}

function describeRollover(lane: Lane, clock: LaneClock): string {
  if (clock.status === 'complete') {
    return translate('laneControl.resetHint');
  }
  const rollover = getUpcomingRollover(lane, clock);
  if (!rollover) {
    return translate('laneControl.lastSet');
  }
  return translate(getRolloverKey(clock, rollover), {
    time: formatClock(getSecondsToRollover(clock)),
    second: formatSecondMark(rollover.atMs),
  });
}

function RolloverText({lane}: {lane: Lane}): ReactElement {
  const {isTablet} = useScreenLayout();
  const clock = useLaneClock(lane, 'second');
  return (
    <Text
      variant="paragraph"
      style={[
        commonStyles.shrink,
        commonStyles.centeredText,
        isTablet && styles.tabletRolloverText,
      ]}>
      {describeRollover(lane, clock)}
    </Text>
  );
}

/** Under the clock: when the next send-off is, or the buttons that schedule it. */
export function SendOffRow({
  lane,
  viewModel,
}: {
  lane: Lane;
  viewModel: LaneControlViewModel;
}): ReactElement {
  return (
    <View style={styles.sendOffRow}>
      {viewModel.canScheduleStart ? (
        (['top', 'bottom'] as const).map(mark => (
          <Button
            key={mark}
            layout="compact"
            label={translate(`laneControl.${mark}`)}
            onPress={() => viewModel.scheduleStart(mark)}
            style={styles.markButton}
          />
        ))
      ) : (
        <RolloverText lane={lane} />
      )}
      {getLanePhase(viewModel.clock) === 'untimed' && (
        <View style={[commonStyles.field, styles.pauseButton]}>
          <IconButton
            icon="pause"
            color={colors.pause}
            label={translate('laneControl.pause')}
            onPress={() => viewModel.runAction('pause')}
          />
        </View>
      )}
    </View>
  );
}
