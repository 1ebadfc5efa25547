import type {ReactElement, ReactNode} from 'react';
import type {AccessibilityProps, StyleProp, ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {colors} from 'theme/tokens';

interface Props extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, and the platform's pressed feedback. */
export function Touchable({onPress, children, ...props}: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
