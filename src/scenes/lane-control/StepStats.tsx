import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {countSets} from 'domain/blockEdits';
import {formatClock} from 'domain/clockText';
import type {LaneClock} from 'domain/laneClock';
import {getPracticeTotals} from 'domain/progress';
import type {Block, Lane, Step} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeCompactDuration} from 'i18n/describePractice';
import {translate, type TranslationKey} from 'i18n/translate';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

type Stat = [labelKey: TranslationKey, value: string | number];

const NOT_APPLICABLE = '–';

function getStepStats(
  blocks: Block[],
  {blockIdx, round, rep, block, set, durationSec}: Step,
): Stat[] {
  return [
    ['laneControl.block', `${blockIdx + 1}/${blocks.length}`],
    ['laneControl.round', `${round + 1}/${block.rounds}`],
    [
      'laneControl.rep',
      set.kind === 'timed' ? `${rep + 1}/${set.reps}` : NOT_APPLICABLE,
    ],
    [
      'laneControl.interval',
      set.kind === 'untimed' ? NOT_APPLICABLE : formatClock(durationSec),
    ],
  ];
}

function getPracticeStats(blocks: Block[]): Stat[] {
  return [
    ['laneControl.blocks', blocks.length],
    ['laneControl.sets', countSets(blocks)],
    ['laneControl.reps', getPracticeTotals(blocks).repCount],
    ['laneControl.time', describeCompactDuration(blocks)],
  ];
}

export function StepStats({
  lane,
  clock,
}: {
  lane: Lane;
  clock: LaneClock;
}): ReactElement {
  const {isShort, isTablet} = useScreenLayout();
  const stats =
    clock.status === 'complete'
      ? getPracticeStats(lane.blocks)
      : getStepStats(lane.blocks, clock.step);
  return (
    <View style={styles.stats}>
      {stats.map(([labelKey, value]) => (
        <View
          key={labelKey}
          accessible
          aria-label={`${translate(labelKey, {count: value})} ${value}`}
          style={styles.stat}>
          <Text
            variant="title"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[
              isShort && styles.shortTitle,
              isTablet && styles.tabletTitle,
            ]}>
            {value}
          </Text>
          <Text variant="overline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {translate(labelKey, {count: value})}
          </Text>
        </View>
      ))}
    </View>
  );
}
