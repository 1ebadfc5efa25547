import {MAX_ROUNDS_DEPTH} from '../bounds';
import {createFinding} from '../diagnostics';
import {readSet} from '../set/readSet';
import {findTimePhrases} from '../set/timePhrases';
import type {Token} from '../tokens/tokenize';
import type {LaneValues, Statement} from '../types';
import {readClosingBracket, readTrailingRounds} from './roundsClosing';
import {readRoundsOpening, type RoundsOpening} from './roundsOpening';
import {splitSets} from './splitSets';

function readInlineRounds(
  body: Token[],
  rounds: LaneValues | null,
  depth: number,
): Statement[] {
  return [
    {type: 'openRounds', rounds, scope: 'inline', canFollowSets: false},
    ...readStatements(body, depth + 1),
    {type: 'closeRounds', rounds: null},
  ];
}

function readOpenedRounds(
  {statement, body}: RoundsOpening,
  depth: number,
): Statement[] {
  switch (statement.scope) {
    case 'inline':
      return readInlineRounds(body, statement.rounds, depth);
    case 'bracket':
      return [statement, ...readStatements(body, depth + 1)];
    default:
      return findTimePhrases(body).some(
        ({role, isBracketed}) => role !== 'unmarked' || !isBracketed,
      )
        ? [statement, createFinding('roundsTimeIgnored')]
        : [statement];
  }
}

function readSetOrRounds(
  tokens: Token[],
  opening: RoundsOpening | null,
  depth: number,
): Statement[] {
  const trailing = readTrailingRounds(tokens);
  if (trailing) {
    return readInlineRounds(trailing.body, trailing.rounds, depth);
  }
  return opening ? readOpenedRounds(opening, depth) : readSet(tokens);
}

/** Reads the sets and rounds in `tokens`. `depth` counts the rounds around them on this line. */
export function readStatements(tokens: Token[], depth = 0): Statement[] {
  if (tokens.length === 0) {
    return [];
  }
  if (depth > MAX_ROUNDS_DEPTH) {
    return [createFinding('roundsTooDeep', {max: MAX_ROUNDS_DEPTH})];
  }
  const closing = readClosingBracket(tokens);
  if (closing) {
    return [
      ...readStatements(closing.before, depth + 1),
      {type: 'closeRounds', rounds: closing.rounds},
      ...readStatements(closing.after, depth + 1),
    ];
  }
  const opening = readRoundsOpening(tokens);
  if (opening && !opening.isEnclosed) {
    return readOpenedRounds(opening, depth);
  }
  const parts = splitSets(tokens, depth > 0);
  return parts.length === 1
    ? readSetOrRounds(tokens, opening, depth)
    : parts.flatMap(part =>
        readSetOrRounds(part, readRoundsOpening(part), depth),
      );
}
