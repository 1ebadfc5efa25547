import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';

import {colors} from 'theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = colors.text,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
});
