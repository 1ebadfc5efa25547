import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import type {Control} from 'react-hook-form';

import {formatClock} from 'domain/clockText';
import {
  LADDER_STEP_SEC_BOUNDS,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  REPS_BOUNDS,
} from 'domain/limits';
import {
  createSignedInput,
  parseSignedInput,
  type SignedInput,
} from 'domain/signedInput';
import {clampMinInterval} from 'domain/swimSet';
import {truncateText} from 'domain/text';
import {
  CLOCK_DIRECTIONS,
  type ClockDirection,
  SET_KINDS,
  type SetKind,
  type SwimSet,
} from 'domain/types';
import {translate} from 'i18n/translate';
import {
  createFieldRule,
  createIntegerRule,
  createTextRule,
  intervalRule,
} from 'scenes/shared/fieldRules';

/** The fields of a `SwimSet`, as typed. */
export interface SetForm {
  kind: SetKind;
  reps: string;
  label: string;
  note: string;
  intervalSec: string;
  direction: ClockDirection;
  ladderStepSec: SignedInput;
  minIntervalSec: string;
}

export type SetFormControl = Control<SetForm>;

export function createSetForm(set: SwimSet): SetForm {
  return {
    kind: set.kind,
    reps: String(set.reps),
    label: set.label ?? '',
    note: set.note ?? '',
    intervalSec: formatClock(set.intervalSec),
    direction: set.direction,
    ladderStepSec: createSignedInput(set.ladderStepSec),
    minIntervalSec: formatClock(set.minIntervalSec),
  };
}

/** Applies `rule` to the set `kinds` that show the field, and drops the field for the others. */
function restrictToKinds(kinds: SetKind[], rule: Joi.Schema): Joi.Schema {
  return Joi.when('kind', {
    is: Joi.valid(...kinds),
    then: rule,
    otherwise: Joi.any().strip(),
  });
}

const MAX_LADDER_SEC = LADDER_STEP_SEC_BOUNDS.max;
const ladderRule = createFieldRule(
  (input: SignedInput) => parseSignedInput(input, MAX_LADDER_SEC),
  translate('common.outOfRange', {min: 0, max: MAX_LADDER_SEC}),
);

const minIntervalRule = intervalRule.custom((seconds: number, helpers) =>
  seconds > helpers.state.ancestors[0].intervalSec
    ? helpers.message({custom: translate('setEditor.minIntervalError')})
    : seconds,
);

const setFormSchema = Joi.object<Partial<SwimSet>>({
  kind: Joi.valid(...SET_KINDS),
  reps: restrictToKinds(['timed', 'untimed'], createIntegerRule(REPS_BOUNDS)),
  label: restrictToKinds(
    ['timed', 'untimed'],
    createTextRule(MAX_LABEL_LENGTH),
  ),
  note: createTextRule(MAX_NOTE_LENGTH),
  intervalSec: restrictToKinds(['timed', 'rest'], intervalRule),
  direction: Joi.valid(...CLOCK_DIRECTIONS),
  ladderStepSec: restrictToKinds(['timed'], ladderRule),
  minIntervalSec: Joi.when('ladderStepSec', {
    is: Joi.number().negative().required(),
    then: minIntervalRule,
    otherwise: Joi.any().strip(),
  }),
});

export const setFormResolver = joiResolver(setFormSchema);

function applySetFields(set: SwimSet, fields: Partial<SwimSet>): SwimSet {
  const editedSet = {...set, ...fields};
  return clampMinInterval({
    ...editedSet,
    label: editedSet.label || undefined,
    note: editedSet.note || undefined,
  });
}

/** `set` with the values of the valid `form`. */
export function applySetForm(set: SwimSet, form: SetForm): SwimSet {
  return applySetFields(set, Joi.attempt(form, setFormSchema));
}

/** `set` with the values of `form`, or null while a field that affects timing is invalid. */
export function previewSetForm(set: SwimSet, form: SetForm): SwimSet | null {
  const result = setFormSchema.validate({
    ...form,
    label: truncateText(form.label, MAX_LABEL_LENGTH),
    note: '',
  });
  return result.error ? null : applySetFields(set, result.value);
}
