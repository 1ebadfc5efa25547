import {createFinding} from '../diagnostics';
import {isPoolDistance} from '../set/distances';
import {tokenizeLine} from '../tokens/tokenize';
import {getNumber, omitBracketed} from '../tokens/tokenQueries';
import type {ClassifiedLine, SetDraft} from '../types';

/** The set of a line that has one set and no structure, or null. */
function getOnlySet({statements}: ClassifiedLine): SetDraft | null {
  const [first, ...others] = statements;
  return first.type === 'set' && others.every(({type}) => type === 'finding')
    ? first.draft
    : null;
}

function isBreakdown(
  line: ClassifiedLine,
  previousLine: ClassifiedLine,
): boolean {
  const draft = getOnlySet(line);
  const previousDraft = getOnlySet(previousLine);
  if (
    line.followsBlankLine ||
    draft?.kind !== 'untimed' ||
    draft.reps[0] > 1 ||
    previousDraft?.kind !== 'timed'
  ) {
    return false;
  }
  const distances = omitBracketed(tokenizeLine(line.text))
    .map(getNumber)
    .filter(isPoolDistance);
  const totalDistance = distances.reduce((sum, distance) => sum + distance, 0);
  return distances.length > 1 && totalDistance === previousDraft.distances[0];
}

/**
 * Leaves out a line such as `25 drill / 25 swim` under `8x50 on 1:00`. Read as
 * an untimed set, it would stop the lane's clock.
 */
export function omitBreakdowns(lines: ClassifiedLine[]): ClassifiedLine[] {
  return lines.map((line, index) =>
    index > 0 && isBreakdown(line, lines[index - 1])
      ? {...line, statements: [createFinding('setBreakdown')]}
      : line,
  );
}
