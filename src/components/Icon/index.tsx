import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';

import {colors} from 'theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 24,
  color = colors.text,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
