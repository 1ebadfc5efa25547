import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';

import {SegmentedControl} from 'components/SegmentedControl';
import {SignedSecondsField} from 'components/SignedSecondsField';
import {StepperField} from 'components/StepperField';
import {TextField} from 'components/TextField';
import {formatClock, parseDuration, parseInterval} from 'domain/clockText';
import {
  clamp,
  INTERVAL_SEC_BOUNDS,
  LADDER_STEP_SEC_BOUNDS,
  MAX_NOTE_LENGTH,
  REPS_BOUNDS,
} from 'domain/limits';
import {parseInteger} from 'domain/numberText';
import {INTERVAL_INCREMENT_SEC} from 'domain/swimSet';
import {CLOCK_DIRECTIONS, SET_KINDS} from 'domain/types';
import {translate} from 'i18n/translate';
import {useTextFieldProps} from 'scenes/shared/useTextFieldProps';

import type {SetFormControl} from './setForm';

interface Props {
  control: SetFormControl;
}

export function KindField({control}: Props): ReactElement {
  const {value, onChange} = useController({control, name: 'kind'}).field;
  const options = SET_KINDS.map(kind => ({
    value: kind,
    label: translate(`setEditor.${kind}`),
  }));
  return (
    <SegmentedControl
      isLabelHidden
      label={translate('setEditor.kind')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function RepsField({control}: Props): ReactElement {
  const fieldProps = useTextFieldProps(control, 'reps');

  function stepReps(direction: number): void {
    const reps = (parseInteger(fieldProps.value) ?? 0) + direction;
    fieldProps.onChangeText(String(clamp(reps, REPS_BOUNDS)));
  }

  return (
    <StepperField
      {...fieldProps}
      label={translate('setEditor.reps')}
      onStep={stepReps}
    />
  );
}

export function LabelField({control}: Props): ReactElement {
  const fieldProps = useTextFieldProps(control, 'label');
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="none"
      returnKeyType="done"
      label={translate('setEditor.label')}
      placeholder={translate('setEditor.labelPlaceholder')}
    />
  );
}

export function IntervalField({
  control,
  name,
  label,
}: Props & {
  name: 'intervalSec' | 'minIntervalSec';
  label: string;
}): ReactElement {
  const fieldProps = useTextFieldProps(control, name, 'minIntervalSec');
  const {value, onChangeText, onBlur} = fieldProps;

  function stepInterval(direction: number): void {
    const seconds =
      (parseDuration(value) ?? 0) + direction * INTERVAL_INCREMENT_SEC;
    onChangeText(formatClock(clamp(seconds, INTERVAL_SEC_BOUNDS)));
  }

  function formatOnBlur(): void {
    const seconds = parseInterval(value);
    if (seconds !== null) {
      onChangeText(formatClock(seconds));
    }
    onBlur();
  }

  return (
    <StepperField
      {...fieldProps}
      size={name === 'intervalSec' ? 'large' : 'regular'}
      label={label}
      onBlur={formatOnBlur}
      onStep={stepInterval}
    />
  );
}

export function DirectionField({control}: Props): ReactElement {
  const {value, onChange} = useController({control, name: 'direction'}).field;
  const options = CLOCK_DIRECTIONS.map(direction => ({
    value: direction,
    label: translate(`lane.${direction}`),
    icon: `arrow-${direction}` as const,
  }));
  return (
    <SegmentedControl
      label={translate('setEditor.direction')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function LadderField({control}: Props): ReactElement {
  const {field, fieldState} = useController({control, name: 'ladderStepSec'});
  const {value, onChange, onBlur, ref: inputRef} = field;
  return (
    <SignedSecondsField
      label={translate('setEditor.ladderStep')}
      signLabel={translate('setEditor.ladderDirection')}
      minusLabel={translate('setEditor.ladderDown')}
      plusLabel={translate('setEditor.ladderUp')}
      maxSec={LADDER_STEP_SEC_BOUNDS.max}
      value={value}
      error={fieldState.error?.message}
      inputRef={inputRef}
      onBlur={onBlur}
      onChange={onChange}
    />
  );
}

export function NoteField({control}: Props): ReactElement {
  const fieldProps = useTextFieldProps(control, 'note');
  return (
    <TextField
      {...fieldProps}
      autoCorrect
      returnKeyType="done"
      label={translate('setEditor.note')}
      placeholder={translate('setEditor.notePlaceholder')}
      lengthLimit={MAX_NOTE_LENGTH}
    />
  );
}
