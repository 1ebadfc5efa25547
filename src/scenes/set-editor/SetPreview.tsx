import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {formatClock} from 'domain/clockText';
import {getRepDurationSec, getSetDurationSec} from 'domain/swimSet';
import type {LaneColor, SwimSet} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeSet} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors, laneColors} from 'theme/tokens';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

const PREVIEW_REP_COUNT = 5;
const MIN_BAR_HEIGHT = 4;
/** The two labels of a bar, at the default text size. */
const BAR_LABELS_HEIGHT = 48;

function IntervalBars({
  set,
  color,
  barHeight,
}: {
  set: SwimSet;
  color: string;
  barHeight: number;
}): ReactElement {
  const durations = Array.from(
    {length: Math.min(set.reps, PREVIEW_REP_COUNT)},
    (_, rep) => getRepDurationSec(set, rep),
  );
  const longestSec = Math.max(...durations);
  return (
    <View style={styles.bars}>
      {durations.map((durationSec, rep) => {
        const repLabel = translate('setEditor.previewRep', {number: rep + 1});
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (barHeight * durationSec) / longestSec,
        );
        return (
          <View
            key={rep}
            accessible
            role="img"
            aria-label={`${repLabel}, ${formatClock(durationSec)}`}
            style={styles.barColumn}>
            <Text variant="strong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatClock(durationSec)}
            </Text>
            <View style={[styles.bar, {backgroundColor: color, height}]} />
            <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {repLabel}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Explanation({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: string;
  text: string;
}): ReactElement {
  return (
    <View style={styles.explanation}>
      <Icon name={icon} size={36} color={color} />
      <Text variant="paragraph" style={commonStyles.shrink}>
        {text}
      </Text>
    </View>
  );
}

/** Keeps one height for every `set`, so that the fields do not move while the coach types. */
export function SetPreview({
  set,
  color,
}: {
  set: SwimSet | null;
  color: LaneColor;
}): ReactElement {
  const barHeight = useScreenLayout().isShort ? 28 : 64;
  return (
    <View style={[commonStyles.card, styles.preview]}>
      <View style={commonStyles.row}>
        <Text variant="heading" style={commonStyles.fill}>
          {set ? describeSet(set) : translate('setEditor.preview')}
        </Text>
        {set && set.kind !== 'untimed' && (
          <Text variant="paragraph">
            {translate('lane.total', {
              time: formatClock(getSetDurationSec(set)),
            })}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.previewBody,
          {minHeight: barHeight + BAR_LABELS_HEIGHT},
        ]}>
        {!set && (
          <Explanation
            icon="chart-bar"
            color={colors.textSecondary}
            text={translate('setEditor.previewInvalid')}
          />
        )}
        {set?.kind === 'timed' && (
          <IntervalBars
            set={set}
            color={laneColors[color]}
            barHeight={barHeight}
          />
        )}
        {set?.kind === 'rest' && (
          <Explanation
            icon="waves"
            color={laneColors[color]}
            text={translate('setEditor.previewRest')}
          />
        )}
        {set?.kind === 'untimed' && (
          <Explanation
            icon="whistle-outline"
            color={laneColors[color]}
            text={translate('setEditor.previewUntimed')}
          />
        )}
      </View>
    </View>
  );
}
