import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {colors} from 'theme/tokens';

import {styles} from './styles';

const SEGMENT_COUNT = 30;

interface Props {
  /** From 0 to 1. */
  progress: number;
  color: string;
  unlitColor?: string;
  height: number;
}

const Segment = memo(function Segment({
  color,
  radius,
}: {
  color: string;
  radius: number;
}): ReactElement {
  return (
    <View
      style={[styles.segment, {backgroundColor: color, borderRadius: radius}]}
    />
  );
});

/** The segmented time bar. */
export function SegmentBar({
  progress,
  color,
  unlitColor = colors.unlitSegment,
  height,
}: Props): ReactElement {
  const litCount = Math.round(progress * SEGMENT_COUNT);
  const radius = 2 + height / 10;
  return (
    <View style={[styles.bar, {height}]}>
      {Array.from({length: SEGMENT_COUNT}, (_, index) => (
        <Segment
          key={index}
          color={index < litCount ? color : unlitColor}
          radius={radius}
        />
      ))}
    </View>
  );
}
