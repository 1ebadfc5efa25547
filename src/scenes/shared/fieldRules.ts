// joi rules for form fields, which hold text as typed. Each converts valid text
// to its value, and carries the message to show under the field.
import Joi from 'joi';

import {INTERVAL_BOUNDS_TEXT, parseInterval} from 'domain/clockText';
import type {Bounds} from 'domain/limits';
import {parseBoundedInteger} from 'domain/numberText';
import {countCodePoints, normalizeText} from 'domain/text';
import {translate} from 'i18n/translate';

/** `parse` returns null for invalid input. */
export function createFieldRule<Input = string>(
  parse: (input: Input) => unknown,
  message: string,
): Joi.AnySchema {
  return Joi.any().custom(
    (input: Input, helpers) =>
      parse(input) ?? helpers.message({custom: message}),
  );
}

export function createIntegerRule(bounds: Bounds): Joi.AnySchema {
  return createFieldRule(
    text => parseBoundedInteger(text, bounds),
    translate('common.outOfRange', {...bounds}),
  );
}

export function createTextRule(maxLength: number): Joi.AnySchema {
  return createFieldRule(
    text => {
      const cleanText = normalizeText(text);
      return countCodePoints(cleanText) <= maxLength ? cleanText : null;
    },
    translate('common.tooLong', {limit: maxLength}),
  );
}

export const intervalRule = createFieldRule(
  parseInterval,
  translate('setEditor.intervalError', INTERVAL_BOUNDS_TEXT),
);
