import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useDoubleTapLock} from 'hooks/useDoubleTapLock';
import {commonStyles} from 'theme/commonStyles';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {PrimaryGradient} from './PrimaryGradient';
import {
  ICON_SIZES,
  LABEL_COLORS,
  labelStyles,
  layoutStyles,
  styles,
  variantStyles,
} from './styles';

export interface ButtonProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof variantStyles;
  layout?: keyof typeof layoutStyles;
  disabled?: boolean;
  /** For a button whose second tap would undo or repeat the first. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  variant = 'neutral',
  layout = 'regular',
  disabled = false,
  ignoresDoubleTap = false,
  style,
}: ButtonProps): ReactElement {
  const [isLocked, acquireLock] = useDoubleTapLock();
  const color = LABEL_COLORS[variant];

  function handlePress(): void {
    if (ignoresDoubleTap) {
      acquireLock();
    }
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled || isLocked}
      onPress={handlePress}
      style={[
        styles.button,
        layoutStyles[layout],
        variantStyles[variant],
        disabled && commonStyles.disabled,
        style,
      ]}>
      {variant === 'primary' && <PrimaryGradient />}
      {icon && <Icon name={icon} size={ICON_SIZES[layout]} color={color} />}
      <Text
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, labelStyles[layout]]}>
        {label}
      </Text>
    </Touchable>
  );
}
