// These subscribe to the lane's seconds themselves, so that a tick renders
// nothing around them.
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {ClockFace} from 'components/ClockFace';
import type {DigitAlignment} from 'components/DigitLine';
import {SegmentBar} from 'components/SegmentBar';
import {getStepProgress} from 'domain/progress';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {getClockColor} from 'theme/clockColor';

interface ClockProps {
  lane: Lane;
  align?: DigitAlignment;
  style: StyleProp<ViewStyle>;
}

export function LiveClockFace({lane, align, style}: ClockProps): ReactElement {
  const clock = useLaneClock(lane, 'second');
  return (
    <ClockFace
      clock={clock}
      color={getClockColor(lane.color, clock)}
      align={align}
      style={style}
    />
  );
}

export function LiveSegmentBar({
  lane,
  height,
}: {
  lane: Lane;
  height: number;
}): ReactElement {
  const clock = useLaneClock(lane, 'second');
  return (
    <SegmentBar
      progress={getStepProgress(clock)}
      color={getClockColor(lane.color, clock)}
      height={height}
    />
  );
}
