import {createFinding} from '../diagnostics';
import {hasStatement} from '../line/classifyLine';
import {hasOnlyAmounts} from '../line/headings';
import {isPoolDistance} from '../set/distances';
import {getNumber, isNumeric, omitBracketed} from '../tokens/tokenQueries';
import type {ClassifiedLine} from '../types';
import {getSingleSet} from './lineQueries';

/** True for `25 drill / 25 swim` under `8x50 on 1:00`. */
function isBreakdown(
  line: ClassifiedLine,
  previousLine: ClassifiedLine,
): boolean {
  const draft = getSingleSet(line);
  const previousDraft = getSingleSet(previousLine);
  if (
    line.followsBlankLine ||
    hasStatement(line.statements, 'title') ||
    draft?.kind !== 'untimed' ||
    draft.reps[0] > 1 ||
    previousDraft?.kind !== 'timed'
  ) {
    return false;
  }
  const distances = omitBracketed(line.tokens)
    .map(getNumber)
    .filter(isPoolDistance);
  const totalDistance = distances.reduce((sum, distance) => sum + distance, 0);
  return distances.length > 1 && totalDistance === previousDraft.distances[0];
}

/** The distance of the first lane from line `start` to the next title or blank line. */
function sumSectionDistance(lines: ClassifiedLine[], start: number): number {
  let totalDistance = 0;
  for (let index = start; index < lines.length; index++) {
    const line = lines[index];
    if (line.followsBlankLine || hasStatement(line.statements, 'title')) {
      break;
    }
    for (const statement of line.statements) {
      if (statement.type === 'set') {
        const {reps, distances} = statement.draft;
        totalDistance += reps[0] * (distances[0] ?? 0);
      }
    }
  }
  return totalDistance;
}

/** True for `Warm-up: 600` above sets that add up to 600. */
function isSubtotal(lines: ClassifiedLine[], index: number): boolean {
  const {statements, tokens} = lines[index];
  const draft =
    statements[0].type === 'title' ? getSingleSet(lines[index]) : null;
  return (
    draft?.kind === 'untimed' &&
    hasOnlyAmounts(tokens.slice(tokens.findIndex(isNumeric))) &&
    draft.distances[0] === sumSectionDistance(lines, index + 1)
  );
}

/**
 * Leaves out a line that restates the distance of the sets next to it. Read as
 * an untimed set, it would stop the lane's clock.
 */
export function omitRestatements(lines: ClassifiedLine[]): ClassifiedLine[] {
  return lines.map((line, index): ClassifiedLine => {
    if (isSubtotal(lines, index)) {
      return {
        ...line,
        statements: [{type: 'title'}, createFinding('readAsTitle')],
      };
    }
    return index > 0 && isBreakdown(line, lines[index - 1])
      ? {...line, statements: [createFinding('setBreakdown')]}
      : line;
  });
}
