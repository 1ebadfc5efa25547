import {formatClock} from 'domain/clockText';
import type {Block, SwimSet} from 'domain/types';
import {
  type ParsedWorkout,
  parseWorkoutText,
} from 'domain/workout/parseWorkoutText';

import {createIdSequence} from './builders';

export function parseLines(...lines: string[]): ParsedWorkout {
  return parseWorkoutText(lines.join('\n'), createIdSequence());
}

/** The sets of the first lane. */
export function getSets({practices}: ParsedWorkout): SwimSet[] {
  return (practices[0] ?? []).flatMap(({sets}) => sets);
}

function formatSet({kind, reps, label = '', intervalSec}: SwimSet): string {
  const time = kind === 'untimed' ? 'untimed' : formatClock(intervalSec);
  return kind === 'rest' ? `rest ${time}` : `${reps}x${label} ${time}`;
}

function formatBlock({rounds, sets}: Block): string {
  return `${rounds > 1 ? rounds : ''}[${sets.map(formatSet).join(', ')}]`;
}

/** One string per lane, with each block in brackets: `[1x400 untimed] 3[4x50 0:50, rest 1:00]`. */
export function formatLanes({practices}: ParsedWorkout): string[] {
  return practices.map(blocks => blocks.map(formatBlock).join(' '));
}

/** Each diagnostic as its line number and code: `8 notASet`. */
export function formatDiagnostics({diagnostics}: ParsedWorkout): string[] {
  return diagnostics.map(({lineNumber, code}) => `${lineNumber} ${code}`);
}
