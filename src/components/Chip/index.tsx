import type {ReactElement} from 'react';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  label: string;
  isChecked: boolean;
  onPress(): void;
  color?: string;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isChecked,
  onPress,
  color = colors.text,
  role = 'checkbox',
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && {borderColor: color}]}>
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={19}
        color={color}
      />
      <Text
        numberOfLines={1}
        color={isChecked ? colors.text : colors.textSecondary}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
