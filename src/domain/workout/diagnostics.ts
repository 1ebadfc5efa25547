/**
 * `info` states how a line was read, `warning` is a guess that the coach
 * should check, and `error` is text that is left out or refused.
 */
export type DiagnosticSeverity = 'info' | 'warning' | 'error';

const SEVERITY_BY_CODE = {
  untimedSet: 'info',
  restWithoutInterval: 'info',
  readAsTitle: 'info',
  splitIntoSets: 'info',
  noteTruncated: 'info',

  ambiguousTime: 'warning',
  ambiguousReps: 'warning',
  missingReps: 'warning',
  mayNotBeDuration: 'warning',
  mayHaveParts: 'warning',
  bareMinutes: 'warning',
  timeRange: 'warning',
  severalTimes: 'warning',
  intervalTooFast: 'warning',
  ladderIgnored: 'warning',
  spacedLaneList: 'warning',
  listMayBePerRep: 'warning',
  listMayBePerRound: 'warning',
  listLongerThanLanes: 'warning',
  roundsTimeIgnored: 'warning',
  roundsAppliedAbove: 'warning',
  conflictingRounds: 'warning',
  unopenedBracket: 'warning',
  groupNameIgnored: 'warning',
  laneSectionEnded: 'warning',
  emptyLane: 'warning',

  notASet: 'error',
  setBreakdown: 'error',
  malformedTime: 'error',
  repsOutOfBounds: 'error',
  timeOutOfBounds: 'error',
  ladderOutOfBounds: 'error',
  roundsOutOfBounds: 'error',
  laneOutOfBounds: 'error',
  emptyRounds: 'error',
  roundsTooDeep: 'error',
  inRefusedRounds: 'error',
  tooManyLanes: 'error',
  tooManySetsInRound: 'error',
  tooManySets: 'error',
  tooManyBlocks: 'error',
  textTooLong: 'error',
} as const satisfies Record<string, DiagnosticSeverity>;

export type DiagnosticCode = keyof typeof SEVERITY_BY_CODE;

/** The values that a message names. Durations are formatted as m:ss. */
export type DiagnosticParams = Record<string, string | number>;

/** A diagnostic without its line number, for the stages that see one line. */
export interface Finding {
  type: 'finding';
  code: DiagnosticCode;
  params: DiagnosticParams;
}

export interface Diagnostic {
  /** 1-based. Null when the diagnostic is about the whole text. */
  lineNumber: number | null;
  code: DiagnosticCode;
  severity: DiagnosticSeverity;
  params: DiagnosticParams;
}

export type ReportFinding = (
  lineNumber: number | null,
  finding: Finding,
) => void;

export function createFinding(
  code: DiagnosticCode,
  params: DiagnosticParams = {},
): Finding {
  return {type: 'finding', code, params};
}

export function createDiagnostic(
  lineNumber: number | null,
  {code, params}: Finding,
): Diagnostic {
  return {lineNumber, code, severity: SEVERITY_BY_CODE[code], params};
}

/**
 * Sorts `diagnostics` by line, keeps one of each code per line, and drops the
 * `info` of a line that has an `error`.
 */
export function consolidateDiagnostics(
  diagnostics: Diagnostic[],
): Diagnostic[] {
  const errorLineNumbers = new Set(
    diagnostics
      .filter(({severity}) => severity === 'error')
      .map(({lineNumber}) => lineNumber),
  );
  const diagnosticsByKey = new Map<string, Diagnostic>();
  for (const diagnostic of diagnostics) {
    const {lineNumber, code, severity} = diagnostic;
    if (severity !== 'info' || !errorLineNumbers.has(lineNumber)) {
      diagnosticsByKey.set(`${lineNumber} ${code}`, diagnostic);
    }
  }
  return [...diagnosticsByKey.values()].sort(
    (first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0),
  );
}
