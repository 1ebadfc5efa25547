import type {Diagnostic} from 'domain/workout/diagnostics';

import {translate} from './translate';

export function describeDiagnostic({
  code,
  lineNumber,
  params,
}: Diagnostic): string {
  const values = Object.entries(params).map(([name, value]) => [
    name,
    value.toLocaleString('en-US'),
  ]);
  return translate(`workoutDiagnostics.${code}`, {
    ...Object.fromEntries(values),
    lineNumber,
  });
}
