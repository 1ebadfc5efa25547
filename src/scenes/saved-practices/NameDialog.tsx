import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import type {ReactElement} from 'react';
import {type Control, useForm} from 'react-hook-form';

import {Dialog} from 'components/Dialog';
import {TextField} from 'components/TextField';
import {MAX_PRACTICE_NAME_LENGTH} from 'domain/limits';
import {translate} from 'i18n/translate';
import {createFieldRule, createTextRule} from 'scenes/shared/fieldRules';
import {useTextFieldProps} from 'scenes/shared/useTextFieldProps';

interface NameForm {
  name: string;
}

const requiredRule = createFieldRule(
  text => text || null,
  translate('practices.nameRequired'),
);
const resolver = joiResolver(
  Joi.object({
    name: createTextRule(MAX_PRACTICE_NAME_LENGTH).concat(requiredRule),
  }),
);

/** Its own component, so that it subscribes inside the dialog's `Overlay`. */
function NameField({
  control,
  onSubmit,
}: {
  control: Control<NameForm>;
  onSubmit(): void;
}): ReactElement {
  const fieldProps = useTextFieldProps(control, 'name');
  return (
    <TextField
      {...fieldProps}
      autoFocus
      selectTextOnFocus
      returnKeyType="done"
      label={translate('practices.name')}
      lengthLimit={MAX_PRACTICE_NAME_LENGTH}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

interface Props {
  title: string;
  initialName: string;
  onSave(name: string): void;
  onClose(): void;
}

export function NameDialog({
  title,
  initialName,
  onSave,
  onClose,
}: Props): ReactElement {
  const {control, handleSubmit} = useForm<NameForm>({
    defaultValues: {name: initialName},
    resolver,
  });
  const submitName = handleSubmit(({name}) => {
    onSave(name);
    onClose();
  });
  return (
    <Dialog
      title={title}
      actions={[{label: translate('common.save'), onPress: submitName}]}
      onCancel={onClose}>
      <NameField control={control} onSubmit={submitName} />
    </Dialog>
  );
}
