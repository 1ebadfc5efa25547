import {createFinding} from '../diagnostics';
import {hasStatement} from '../line/classifyLine';
import type {ClassifiedLine, Statement} from '../types';

/** The statements that open a bracket that nothing closes, or close one that nothing opened. */
function findUnpairedBrackets(lines: ClassifiedLine[]): Set<Statement> {
  const openings: Statement[] = [];
  const closings: Statement[] = [];
  for (const statement of lines.flatMap(({statements}) => statements)) {
    if (statement.type === 'openRounds' && statement.scope !== 'implicit') {
      openings.push(statement);
    } else if (statement.type === 'closeRounds' && !openings.pop()) {
      closings.push(statement);
    }
  }
  return new Set([...openings, ...closings]);
}

function resolveUnpairedBracket(statement: Statement): Statement {
  if (statement.type === 'openRounds') {
    return {...statement, scope: 'implicit'};
  }
  return statement.type === 'closeRounds' && statement.rounds
    ? {type: 'repeatAbove', rounds: statement.rounds}
    : createFinding('unopenedBracket');
}

/** Turns a `Repeat 3 times` that has no sets after it onto the sets before it. */
function resolveFinalRepeat(statement: Statement): Statement[] {
  return statement.type === 'openRounds' &&
    statement.scope === 'implicit' &&
    statement.canFollowSets &&
    statement.rounds
    ? [
        {type: 'repeatAbove', rounds: statement.rounds},
        createFinding('roundsAppliedAbove'),
      ]
    : [statement];
}

/** True when line `index` directly follows another line and nothing to swim follows it. */
function endsParagraph(lines: ClassifiedLine[], index: number): boolean {
  const line = lines[index];
  const next = lines.at(index + 1);
  if (
    index === 0 ||
    line.followsBlankLine ||
    !hasStatement(lines[index - 1].statements, 'set', 'finding')
  ) {
    return false;
  }
  return (
    !next ||
    (next.indent <= line.indent &&
      (next.followsBlankLine ||
        hasStatement(next.statements, 'title', 'total', 'laneSection')))
  );
}

/**
 * Settles what needs more than one line to see: a bracket without its pair,
 * and a `Repeat 3 times` that follows its sets. Every `closeRounds` in the
 * result has an `openRounds`.
 */
export function resolveRounds(lines: ClassifiedLine[]): ClassifiedLine[] {
  const unpairedBrackets = findUnpairedBrackets(lines);
  return lines.map((line, index) => {
    if (!hasStatement(line.statements, 'openRounds', 'closeRounds')) {
      return line;
    }
    const isLast = endsParagraph(lines, index);
    const statements = line.statements.flatMap(statement => {
      if (unpairedBrackets.has(statement)) {
        return resolveUnpairedBracket(statement);
      }
      return isLast ? resolveFinalRepeat(statement) : statement;
    });
    return {...line, statements};
  });
}
