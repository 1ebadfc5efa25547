import type {ReactElement} from 'react';

import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';

import {styles} from './styles';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
