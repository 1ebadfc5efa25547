import type {ReactElement, ReactNode} from 'react';
import {Text, View} from 'react-native';

import {
  DIGIT_CENTER_EM,
  DIGIT_HEIGHT_EM,
  LINE_HEIGHT_EM,
} from 'theme/clockMetrics';

import {alignmentStyles, styles} from './styles';

export type DigitAlignment = keyof typeof alignmentStyles;

interface Props {
  fontSize: number;
  color: string;
  align?: DigitAlignment;
  children: ReactNode;
}

/**
 * One line that takes up only the height of its digits. The text keeps its
 * natural line height and overflows the box, because iOS and Android position
 * and clip glyphs differently under a reduced `lineHeight`.
 */
export function DigitLine({
  fontSize,
  color,
  align = 'center',
  children,
}: Props): ReactElement {
  const textMetrics = {
    fontSize,
    height: Math.ceil(fontSize * LINE_HEIGHT_EM) + 1,
    top: fontSize * (DIGIT_HEIGHT_EM / 2 - DIGIT_CENTER_EM),
  };
  return (
    <View style={[styles.box, {height: fontSize * DIGIT_HEIGHT_EM}]}>
      <Text
        allowFontScaling={false}
        style={[styles.text, alignmentStyles[align], textMetrics, {color}]}>
        {children}
      </Text>
    </View>
  );
}
