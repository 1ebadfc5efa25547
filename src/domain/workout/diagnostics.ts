/**
 * `info` states how a line was read, `warning` is a guess that the coach
 * should check, and `error` is text that is left out or refused.
 */
export type DiagnosticSeverity = 'info' | 'warning' | 'error';

const SEVERITY_BY_CODE = {
  untimedSet: 'info',
  notASet: 'error',
  textTooLong: 'error',
} as const satisfies Record<string, DiagnosticSeverity>;

export type DiagnosticCode = keyof typeof SEVERITY_BY_CODE;

/** The values that a message names. Durations are formatted as m:ss. */
export type DiagnosticParams = Record<string, string | number>;

export interface Diagnostic {
  /** 1-based. Null when the diagnostic is about the whole text. */
  lineNumber: number | null;
  code: DiagnosticCode;
  severity: DiagnosticSeverity;
  params: DiagnosticParams;
}

export function createDiagnostic(
  lineNumber: number | null,
  code: DiagnosticCode,
  params: DiagnosticParams = {},
): Diagnostic {
  return {lineNumber, code, severity: SEVERITY_BY_CODE[code], params};
}
