import {joiResolver} from '@hookform/resolvers/joi';
import Joi from 'joi';
import type {Control} from 'react-hook-form';

import type {LaneIdentity} from 'domain/laneList';
import {MAX_LANE_NAME_LENGTH, ROUNDS_BOUNDS} from 'domain/limits';
import {LANE_COLORS} from 'domain/types';
import {createIntegerRule, createTextRule} from 'scenes/shared/fieldRules';

export interface PracticeForm extends LaneIdentity {
  /** By block id: the text last typed. Each valid value is also written to the draft. */
  typedRounds: Record<string, string | undefined>;
}

export type PracticeFormControl = Control<PracticeForm>;

export const practiceFormResolver = joiResolver(
  Joi.object({
    name: createTextRule(MAX_LANE_NAME_LENGTH),
    color: Joi.valid(...LANE_COLORS),
    typedRounds: Joi.object().pattern(
      Joi.string(),
      createIntegerRule(ROUNDS_BOUNDS),
    ),
  }),
);
