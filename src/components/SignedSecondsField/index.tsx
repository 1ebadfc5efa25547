import type {ReactElement} from 'react';

import {FieldPair} from 'components/FieldPair';
import {SegmentedControl} from 'components/SegmentedControl';
import {StepperField} from 'components/StepperField';
import type {TextFieldProps} from 'components/TextField';
import {clamp} from 'domain/limits';
import {
  createSignedInput,
  formatSignedInput,
  parseSignedInput,
  readSignedText,
  type SignedInput,
} from 'domain/signedInput';
import {INTERVAL_INCREMENT_SEC} from 'domain/swimSet';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';

interface Props extends Pick<
  TextFieldProps,
  'label' | 'error' | 'inputRef' | 'onBlur'
> {
  signLabel: string;
  minusLabel: string;
  plusLabel: string;
  /** The largest magnitude. */
  maxSec: number;
  value: SignedInput;
  onChange(value: SignedInput): void;
}

/** A number of seconds with a control for its sign, which the number pad cannot type. */
export function SignedSecondsField({
  signLabel,
  minusLabel,
  plusLabel,
  maxSec,
  value,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const {isNarrow} = useScreenLayout();

  function stepValue(direction: number): void {
    const seconds =
      (parseSignedInput(value, Infinity) ?? 0) +
      direction * INTERVAL_INCREMENT_SEC;
    onChange(
      seconds === 0
        ? {...value, digits: '0'}
        : createSignedInput(clamp(seconds, {min: -maxSec, max: maxSec})),
    );
  }

  return (
    <FieldPair>
      <StepperField
        {...fieldProps}
        unit={isNarrow ? undefined : translate('common.secondsUnit')}
        value={formatSignedInput(value)}
        onChangeText={text => onChange(readSignedText(text, value.sign))}
        onStep={stepValue}
      />
      <SegmentedControl
        label={signLabel}
        options={[
          {value: 'minus', label: minusLabel},
          {value: 'plus', label: plusLabel},
        ]}
        value={value.sign}
        onChange={sign => onChange({...value, sign})}
      />
    </FieldPair>
  );
}
