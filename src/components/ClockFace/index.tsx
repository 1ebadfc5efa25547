import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {type DigitAlignment, DigitLine} from 'components/DigitLine';
import {formatClock} from 'domain/clockText';
import type {LaneClock, StepClock} from 'domain/laneClock';
import {getLongestDisplaySec} from 'domain/swimSet';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {fitFontSize} from 'theme/clockMetrics';

import {CompletionText} from './CompletionText';
import {styles} from './styles';

interface Props {
  clock: LaneClock;
  color: string;
  align?: DigitAlignment;
  /** Dims an idle or paused clock. */
  dimsWhenStopped?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The widest text that the current set can show, so that the size holds through each rep. */
function getWidestText(clock: StepClock): string {
  return formatClock(
    Math.max(
      getLongestDisplaySec(clock.step.set),
      clock.displaySec,
      clock.startsInSec ?? 0,
    ),
  );
}

/** A lane's digits, or SET COMPLETE, as large as the box from `style` allows. */
export function ClockFace({
  clock,
  color,
  align = 'center',
  dimsWhenStopped = true,
  style,
}: Props): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const isDimmed =
    dimsWhenStopped && (clock.status === 'idle' || clock.status === 'paused');
  return (
    <View onLayout={handleLayout} style={style}>
      <View style={[styles.content, isDimmed && styles.dimmed]}>
        {clock.status === 'complete' ? (
          <CompletionText box={size} color={color} align={align} />
        ) : (
          <DigitLine
            fontSize={fitFontSize(getWidestText(clock), size)}
            color={color}
            align={align}>
            {formatClock(clock.startsInSec ?? clock.displaySec)}
          </DigitLine>
        )}
      </View>
    </View>
  );
}
