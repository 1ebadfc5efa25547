import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Field} from 'components/Field';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  return (
    <Field label={isLabelHidden ? undefined : label} style={style}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[commonStyles.field, styles.group]}>
        {options.map(option => {
          const isChecked = option.value === value;
          const color = isChecked ? colors.text : colors.textSecondary;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.option, isChecked && styles.checkedOption]}>
              {option.icon && (
                <Icon name={option.icon} size={17} color={color} />
              )}
              <Text variant="strong" color={color} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
