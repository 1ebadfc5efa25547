import type {ReactElement} from 'react';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {TextField, type TextFieldProps} from 'components/TextField';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {sizeStyles, styles} from './styles';

interface Props extends TextFieldProps {
  onStep(direction: 1 | -1): void;
  /** Shown after the value. */
  unit?: string;
  size?: keyof typeof sizeStyles;
}

/** A typed number, with minus and plus buttons as a shortcut. */
export function StepperField({
  onStep,
  unit,
  size = 'regular',
  ...fieldProps
}: Props): ReactElement {
  const {label} = fieldProps;
  const buttonProps = {color: colors.textSecondary, iconSize: 20};
  return (
    <TextField
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      inputStyle={[
        styles.input,
        sizeStyles[size],
        unit !== undefined && styles.inputBeforeUnit,
      ]}
      leading={
        <IconButton
          {...buttonProps}
          icon="minus"
          label={translate('common.decrease', {label})}
          onPress={() => onStep(-1)}
        />
      }
      trailing={
        <>
          {unit !== undefined && (
            <Text
              aria-hidden
              variant="strong"
              style={size === 'compact' ? styles.wordUnit : styles.unit}>
              {unit}
            </Text>
          )}
          <IconButton
            {...buttonProps}
            icon="plus"
            label={translate('common.increase', {label})}
            onPress={() => onStep(1)}
          />
        </>
      }
    />
  );
}
