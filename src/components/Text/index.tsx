import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import {colors} from 'theme/tokens';
import {MAX_FONT_SCALE, type TextVariant, typography} from 'theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
}

export function Text({
  variant = 'body',
  color,
  style,
  ...textProps
}: Props): ReactElement {
  const defaultColor = ['paragraph', 'caption', 'overline'].includes(variant)
    ? colors.textSecondary
    : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], {color: color ?? defaultColor}, style]}
    />
  );
}
