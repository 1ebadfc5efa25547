import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type {TextFieldProps} from 'components/TextField';

export type BoundFieldProps = Pick<
  TextFieldProps,
  'value' | 'error' | 'inputRef'
> & {
  onChangeText(text: string): void;
  onBlur(): void;
};

/**
 * The props that bind a `TextField` or `StepperField` to the form field `name`.
 * A change also validates the field `dependentName`.
 */
export function useTextFieldProps<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
  dependentName?: FieldPath<Values>,
): BoundFieldProps {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {deps: dependentName},
  });
  const {value, onChange, onBlur, ref: inputRef} = field;
  return {
    value,
    onChangeText: onChange,
    onBlur,
    inputRef,
    error: fieldState.error?.message,
  };
}
