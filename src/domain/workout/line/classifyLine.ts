import {createFinding} from '../diagnostics';
import {type Token, tokenizeLine} from '../tokens/tokenize';
import {isLineEnd, omitBracketed} from '../tokens/tokenQueries';
import type {ClassifiedLine, SourceLine, Statement} from '../types';
import {
  isNumberedTitle,
  isTimetableSet,
  isTitle,
  isTotal,
  isUnlabeledTotal,
  startsWithSection,
} from './headings';
import {readLanePrefix} from './lanePrefix';
import {readLaneSuffix} from './laneSuffix';
import {readStatements} from './readStatements';

export function hasStatement(
  statements: Statement[],
  ...types: Statement['type'][]
): boolean {
  return statements.some(({type}) => types.includes(type));
}

function classifyTokens(tokens: Token[]): Statement[] {
  if (isTotal(tokens)) {
    return [{type: 'total'}];
  }
  if (isUnlabeledTotal(tokens)) {
    return [createFinding('notASet')];
  }
  const statements = readStatements(tokens);
  const [first] = statements;
  const isUnread =
    statements.length === 1 &&
    first.type === 'finding' &&
    first.code === 'notASet';
  if (isUnread) {
    return isTitle(tokens) && !isTimetableSet(tokens)
      ? [{type: 'title'}]
      : statements;
  }
  if (
    !hasStatement(statements, 'openRounds', 'closeRounds') &&
    isNumberedTitle(tokens)
  ) {
    return [{type: 'title'}, createFinding('readAsTitle')];
  }
  return startsWithSection(tokens)
    ? [{type: 'title'}, ...statements]
    : statements;
}

/** Reads a line without its lane name. With nothing to swim, the name starts a section. */
function classifyLaneTokens(tokens: Token[]): Statement[] {
  const statements = tokens.length > 0 ? classifyTokens(tokens) : [];
  const isSection =
    !hasStatement(statements, 'set', 'openRounds') &&
    (hasStatement(statements, 'title', 'total') ||
      isLineEnd(omitBracketed(tokens), 0));
  return isSection ? [{type: 'laneSection'}] : statements;
}

/** Reads one line on its own, without regard to the lines around it. */
export function classifyLine({
  lineNumber,
  indent,
  followsBlankLine,
  text,
}: SourceLine): ClassifiedLine {
  const tokens = tokenizeLine(text);
  const prefix = readLanePrefix(tokens);
  const suffix = prefix ? null : readLaneSuffix(tokens);
  const laneName = prefix ?? suffix;
  return {
    lineNumber,
    indent,
    followsBlankLine,
    tokens,
    lanes: laneName?.lanes ?? null,
    hasLaneName: laneName !== null,
    statements: laneName
      ? classifyLaneTokens(tokens.slice(prefix?.end, suffix?.start))
      : classifyTokens(tokens),
  };
}
