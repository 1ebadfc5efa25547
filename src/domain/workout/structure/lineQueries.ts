import {createFinding, type DiagnosticCode} from '../diagnostics';
import type {ClassifiedLine, SetDraft} from '../types';

/** The set of `line` when it has one set and no rounds, or null. */
export function getSingleSet({statements}: ClassifiedLine): SetDraft | null {
  const content = statements.filter(
    ({type}) => type !== 'title' && type !== 'finding',
  );
  return content.length === 1 && content[0].type === 'set'
    ? content[0].draft
    : null;
}

export function addFinding(
  line: ClassifiedLine,
  code: DiagnosticCode,
): ClassifiedLine {
  return {...line, statements: [...line.statements, createFinding(code)]};
}
