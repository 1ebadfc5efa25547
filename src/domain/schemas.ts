import Joi from 'joi';

import {findExceededLimit} from './blockEdits';
import {
  type Bounds,
  INTERVAL_SEC_BOUNDS,
  LADDER_STEP_SEC_BOUNDS,
  MAX_LABEL_LENGTH,
  MAX_LANE_NAME_LENGTH,
  MAX_LANES,
  MAX_NOTE_LENGTH,
  MAX_PRACTICE_NAME_LENGTH,
  MAX_WATCH_LANES,
  REPS_BOUNDS,
  ROUNDS_BOUNDS,
} from './limits';
import {countCodePoints} from './text';
import {
  type Block,
  CLOCK_DIRECTIONS,
  CUE_TYPES,
  type Lane,
  LANE_COLORS,
  RUN_STATUSES,
  type RunState,
  type SavedPractice,
  SET_KINDS,
  type Settings,
  type SwimSet,
} from './types';

/**
 * Validates `value`, with every key required unless `schema` says otherwise.
 * Returns it with defaults applied and unknown keys removed, or null.
 */
export function parseRecord<Value>(
  schema: Joi.Schema<Value>,
  value: unknown,
): Value | null {
  const result = schema.validate(value, {
    convert: false,
    presence: 'required',
    stripUnknown: true,
  });
  return result.error ? null : result.value;
}

function createIntegerSchema({min, max}: Bounds): Joi.NumberSchema {
  return Joi.number().integer().min(min).max(max);
}

/** Limits a string to `maxLength` code points; joi's own `max` counts UTF-16 units. */
function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().custom((text: string, helpers) =>
    countCodePoints(text) <= maxLength
      ? text
      : helpers.error('string.max', {limit: maxLength}),
  );
}

export const idSchema = Joi.string();
export const timestampSchema = Joi.number().integer();
export const watchLaneIdsSchema = Joi.array()
  .items(idSchema)
  .max(MAX_WATCH_LANES)
  .unique();

const swimSetSchema = Joi.object<SwimSet>({
  id: idSchema,
  kind: Joi.valid(...SET_KINDS)
    .optional()
    .default('timed'),
  reps: createIntegerSchema(REPS_BOUNDS),
  label: createTextSchema(MAX_LABEL_LENGTH).allow('').optional(),
  note: createTextSchema(MAX_NOTE_LENGTH).allow('').optional(),
  intervalSec: createIntegerSchema(INTERVAL_SEC_BOUNDS),
  direction: Joi.valid(...CLOCK_DIRECTIONS),
  ladderStepSec: createIntegerSchema(LADDER_STEP_SEC_BOUNDS),
  minIntervalSec: createIntegerSchema(INTERVAL_SEC_BOUNDS)
    .max(Joi.ref('intervalSec'))
    .optional()
    .default(INTERVAL_SEC_BOUNDS.min),
});

const blockSchema = Joi.object<Block>({
  id: idSchema,
  rounds: createIntegerSchema(ROUNDS_BOUNDS),
  sets: Joi.array().items(swimSetSchema).min(1).unique('id'),
});

const blocksSchema = Joi.array()
  .items(blockSchema)
  .min(1)
  .unique('id')
  .custom((blocks: Block[], helpers) =>
    findExceededLimit(blocks) ? helpers.error('any.invalid') : blocks,
  );

const runStateSchema = Joi.object<RunState>({
  status: Joi.valid(...RUN_STATUSES),
  anchorMs: timestampSchema,
  pausedAtMs: Joi.when('status', {
    switch: [
      {is: 'paused', then: timestampSchema},
      {is: 'running', then: Joi.valid(null)},
    ],
    otherwise: timestampSchema.allow(null),
  }),
  stepIndex: Joi.number().integer().min(0),
});

const laneProgramKeys = {
  name: createTextSchema(MAX_LANE_NAME_LENGTH),
  color: Joi.valid(...LANE_COLORS),
  blocks: blocksSchema,
};

export const laneSchema = Joi.object<Lane>({
  ...laneProgramKeys,
  id: idSchema,
  position: createIntegerSchema({min: 0, max: MAX_LANES - 1}),
  run: runStateSchema,
  updatedAt: timestampSchema,
});

export const settingsSchema = Joi.object<Settings>({
  audioEnabled: Joi.boolean(),
  cueType: Joi.valid(...CUE_TYPES),
  watchLaneIds: watchLaneIdsSchema,
  keepAwake: Joi.boolean(),
});

export const savedPracticeSchema = Joi.object<SavedPractice>({
  id: idSchema,
  name: createTextSchema(MAX_PRACTICE_NAME_LENGTH),
  savedAtMs: timestampSchema,
  lanes: Joi.array().items(Joi.object(laneProgramKeys)).min(1).max(MAX_LANES),
});
