import {MAX_WORKOUT_TEXT_LENGTH} from '../limits';
import type {Block, CreateId} from '../types';
import {createDiagnostic, type Diagnostic} from './diagnostics';

export interface ParsedWorkout {
  /** One practice per lane. Empty when the text has no set. */
  practices: Block[][];
  /** In line order. */
  diagnostics: Diagnostic[];
}

export function parseWorkoutText(
  text: string,
  createId: CreateId,
): ParsedWorkout;
export function parseWorkoutText(text: string): ParsedWorkout {
  const max = MAX_WORKOUT_TEXT_LENGTH;
  const diagnostics =
    text.length > max
      ? [createDiagnostic(null, 'textTooLong', {max})]
      : text
          .split('\n')
          .flatMap((line, index) =>
            line.trim() ? [createDiagnostic(index + 1, 'notASet')] : [],
          );
  return {practices: [], diagnostics};
}
