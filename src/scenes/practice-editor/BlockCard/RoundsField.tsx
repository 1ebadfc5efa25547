import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';

import {StepperField} from 'components/StepperField';
import {clamp, ROUNDS_BOUNDS} from 'domain/limits';
import {parseBoundedInteger} from 'domain/numberText';
import type {Block} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {sizes} from 'theme/tokens';

import type {PracticeFormControl} from '../practiceForm';

/** Room for a mistyped "100 rounds" at the default text size. */
const VALUE_WIDTH = 88;

interface Props {
  block: Block;
  label: string;
  control: PracticeFormControl;
  onChangeRounds(rounds: number): void;
}

/** Shows the draft's rounds, except while the typed text is invalid. */
export function RoundsField({
  block,
  label,
  control,
  onChangeRounds,
}: Props): ReactElement {
  const {fontScale} = useScreenLayout();
  const {
    field: {value: typedText, onChange, onBlur, ref: inputRef},
    fieldState: {error},
  } = useController({
    control,
    name: `typedRounds.${block.id}`,
    shouldUnregister: true,
  });
  const isTypedTextInvalid =
    typedText !== undefined &&
    parseBoundedInteger(typedText, ROUNDS_BOUNDS) === null;

  function changeText(text: string): void {
    onChange(text);
    const rounds = parseBoundedInteger(text, ROUNDS_BOUNDS);
    if (rounds !== null) {
      onChangeRounds(rounds);
    }
  }

  return (
    <StepperField
      isLabelHidden
      size="compact"
      label={label}
      value={isTypedTextInvalid ? typedText : String(block.rounds)}
      unit={translate('editor.roundsUnit', {count: block.rounds})}
      error={error?.message}
      inputRef={inputRef}
      onBlur={onBlur}
      onChangeText={changeText}
      onStep={direction =>
        changeText(String(clamp(block.rounds + direction, ROUNDS_BOUNDS)))
      }
      style={{width: 2 * sizes.touch + VALUE_WIDTH * fontScale}}
    />
  );
}
