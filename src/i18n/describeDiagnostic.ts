import type {Diagnostic} from 'domain/workout/diagnostics';

import {translate} from './translate';

export function describeDiagnostic({
  code,
  lineNumber,
  params,
}: Diagnostic): string {
  return translate(`workoutDiagnostics.${code}`, {...params, lineNumber});
}
