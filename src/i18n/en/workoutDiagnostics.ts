import type {DiagnosticCode} from 'domain/workout/diagnostics';

export const workoutDiagnostics = {
  untimedSet: 'Line %{lineNumber} has no interval, so it ends on your call.',
  notASet: 'Line %{lineNumber} is not a set and is left out.',
  textTooLong: 'This workout is over %{max} characters. Shorten it to load it.',
} satisfies Record<DiagnosticCode, string>;
