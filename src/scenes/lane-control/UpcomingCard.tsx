import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ListCard} from 'components/ListCard';
import {Text} from 'components/Text';
import {formatClock} from 'domain/clockText';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import {getTimeLeft} from 'domain/progress';
import {findStep, getPracticeExtent} from 'domain/timeline';
import type {Lane, Step} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {
  describeFinishTime,
  describeInterval,
  describeRep,
} from 'i18n/describeLane';
import {describeLowerBound, describeSet} from 'i18n/describePractice';
import {joinDetails} from 'i18n/formats';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {styles} from './styles';

function describeNextStep(step: Step | null): string {
  if (!step) {
    return translate('laneControl.endOfPractice');
  }
  return step.rep === 0
    ? describeSet(step.set)
    : joinDetails(describeRep(step), step.set.label);
}

function describeNextTiming(step: Step): string {
  switch (step.set.kind) {
    case 'timed':
      return describeInterval(step);
    case 'rest':
      return formatClock(step.durationSec);
    case 'untimed':
      return translate('lane.untimedTitle');
  }
}

function describeTimeLeft(lane: Lane, clock: LaneClock): string {
  const total = formatClock(getPracticeExtent(lane.blocks).durationSec);
  if (clock.status === 'complete') {
    return translate('laneControl.leftOfTotal', {time: formatClock(0), total});
  }
  const {remainingSec, hasUntimedStepsAhead} = getTimeLeft(lane, clock);
  const time = describeLowerBound(
    formatClock(remainingSec),
    hasUntimedStepsAhead,
  );
  if (remainingSec === 0) {
    return translate('laneControl.onlyUntimedLeft');
  }
  if (getLanePhase(clock) === 'untimed') {
    return translate('laneControl.leftAfterSet', {time});
  }
  return hasUntimedStepsAhead
    ? time
    : translate('laneControl.leftOfTotal', {time, total});
}

interface RowProps {
  label: string;
  text: string;
  detail: string | null;
  detailColor?: string;
}

const UpcomingRow = memo(function UpcomingRow({
  label,
  text,
  detail,
  detailColor,
}: RowProps): ReactElement {
  const {isShort, isLandscape, isNarrow, fontScale} = useScreenLayout();
  const isLargeText = fontScale > 1.2;
  return (
    <View
      accessible
      style={[
        styles.upcomingRow,
        isShort && !isLandscape && styles.shortUpcomingRow,
        isLargeText && styles.wrappingUpcomingRow,
      ]}>
      <Text variant="overline" style={styles.upcomingLabel}>
        {label}
      </Text>
      <Text
        numberOfLines={isLargeText ? 2 : 1}
        style={[styles.upcomingText, isNarrow && styles.narrowText]}>
        {text}
      </Text>
      <Text color={detailColor} style={isNarrow && styles.narrowText}>
        {detail}
      </Text>
    </View>
  );
});

export function UpcomingCard({lane}: {lane: Lane}): ReactElement {
  const clock = useLaneClock(lane, 'second');
  const nextStep =
    clock.status === 'complete'
      ? null
      : findStep(lane.blocks, clock.stepIndex + 1);
  return (
    <ListCard>
      <UpcomingRow
        label={translate('laneControl.next')}
        text={describeNextStep(nextStep)}
        detail={nextStep && describeNextTiming(nextStep)}
      />
      <UpcomingRow
        label={translate('laneControl.left')}
        text={describeTimeLeft(lane, clock)}
        detail={describeFinishTime(lane, clock)}
        detailColor={colors.textSecondary}
      />
    </ListCard>
  );
}
