import {MAX_SETS_PER_BLOCK} from '../../limits';
import {createFinding} from '../diagnostics';
import {classifyLine, hasStatement} from '../line/classifyLine';
import {POOL_LENGTH} from '../set/distances';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isOneOf,
  joinTokens,
  skipTokens,
} from '../tokens/tokenQueries';
import {createVocabulary} from '../tokens/vocabulary';
import type {ClassifiedLine, SetDraft, Statement} from '../types';
import {addFinding, getSingleSet} from './lineQueries';

interface RepCount {
  reps: number;
  end: number;
  /** True for `4 @ 1:30` and `5-8 fast`; false for `4 starts`, which can be its own set. */
  isPartOnly: boolean;
}

const INTRODUCERS = createVocabulary(': as follows');
const TRAILING_INTRODUCER = /,? ?\b(done |swum )?as( follows)?$/;
const REP_PREFIXES = createVocabulary('# rep reps first next last');
const REP_SUFFIXES = createVocabulary('x :');
const INTERVAL_MARKERS = createVocabulary('@ on at');

/** Reads the `4` of `4 @ 1:30`, or the `#5-8` of `#5-8 on 1:25`. */
function readRepCount(tokens: Token[]): RepCount | null {
  const start = skipTokens(tokens, 0, REP_PREFIXES);
  const first = getNumber(tokens[start]);
  const last = getNumber(tokens[start + 2]);
  const isRange = tokens[start + 1]?.text === '-' && last > first;
  const isRepNumber = tokens[0].text === '#' || tokens[0].text === 'rep';
  const singleCount = isRepNumber ? 1 : first;
  const reps = isRange ? last - first + 1 : singleCount;
  const end = skipTokens(tokens, start + (isRange ? 3 : 1), REP_SUFFIXES);
  const isPartOnly = isRange || isOneOf(tokens[end], INTERVAL_MARKERS);
  return first > 0 && reps < POOL_LENGTH ? {reps, end, isPartOnly} : null;
}

/** Gives a line that has reps and no distance the distance of `whole`. */
function inheritDistance(
  line: ClassifiedLine,
  whole: SetDraft,
): ClassifiedLine {
  const isCandidate =
    !hasStatement(line.statements, 'set', 'openRounds') ||
    getSingleSet(line)?.distances.length === 0;
  const count = isCandidate ? readRepCount(line.tokens) : null;
  if (!count) {
    return line;
  }
  const description = joinTokens(line.tokens.slice(count.end));
  const text = `${count.reps} x ${whole.distances.join('/')} ${description}`;
  return classifyLine({...line, text});
}

function inheritDescription(statement: Statement, whole: SetDraft): Statement {
  if (statement.type !== 'set' || statement.draft.kind === 'rest') {
    return statement;
  }
  const {draft} = statement;
  const hasSameDistance = draft.distances.join() === whole.distances.join();
  return {
    type: 'set',
    draft: {
      ...draft,
      labelSuffix:
        draft.labelSuffix || (hasSameDistance ? whole.labelSuffix : ''),
      note: draft.note || whole.note.replace(TRAILING_INTRODUCER, ''),
    },
  };
}

function getTotalDistance({reps, distances}: SetDraft): number {
  return reps[0] * (distances[0] ?? 0);
}

/** True when `line` has reps of another set, and cannot be a set on its own. */
function isPartOnly(line: ClassifiedLine | undefined): boolean {
  return Boolean(line && readRepCount(line.tokens)?.isPartOnly);
}

/** The two or more lines from `start` on that add up to `whole`, or null. */
function collectParts(
  lines: ClassifiedLine[],
  start: number,
  whole: SetDraft,
): ClassifiedLine[] | null {
  const parts: ClassifiedLine[] = [];
  let remainingDistance = getTotalDistance(whole);
  while (remainingDistance > 0 && parts.length < MAX_SETS_PER_BLOCK) {
    const line = lines[start + parts.length];
    if (!line || line.hasLaneName || hasStatement(line.statements, 'title')) {
      return null;
    }
    const part = inheritDistance(line, whole);
    const draft = getSingleSet(part);
    if (!draft) {
      return null;
    }
    parts.push(part);
    remainingDistance -= getTotalDistance(draft);
  }
  const isComplete =
    remainingDistance === 0 && !isPartOnly(lines[start + parts.length]);
  return isComplete && parts.length > 1 ? parts : null;
}

function isUntimed(line: ClassifiedLine): boolean {
  return getSingleSet(line)?.kind === 'untimed';
}

/** Keeps `line` when it has the interval, and otherwise its `parts`. */
function keepWholeOrParts(
  line: ClassifiedLine,
  whole: SetDraft,
  parts: ClassifiedLine[],
): ClassifiedLine[] {
  if (whole.kind === 'timed') {
    const statements = [createFinding('setBreakdown')];
    return [line, ...parts.map(part => ({...part, statements}))];
  }
  const titles = line.statements.filter(({type}) => type === 'title');
  return [
    {...line, statements: [...titles, createFinding('splitIntoSets')]},
    ...parts.map(part => ({
      ...part,
      lanes: line.lanes,
      hasLaneName: line.hasLaneName,
      statements: part.statements.map(statement =>
        inheritDescription(statement, whole),
      ),
    })),
  ];
}

/** Returns the replacement for line `index` and for each of its parts. */
function resolveLine(lines: ClassifiedLine[], index: number): ClassifiedLine[] {
  const line = lines[index];
  const next = lines[index + 1];
  const whole = getSingleSet(line);
  if (!next || !whole || whole.distances.length === 0) {
    return [line];
  }
  const isIntroduced =
    isOneOf(line.tokens.at(-1), INTRODUCERS) ||
    (isUntimed(line) && isPartOnly(next));
  const isClear = isIntroduced || next.indent > line.indent;
  const mayBeDivided =
    (isUntimed(line) && whole.reps[0] > 1) || isPartOnly(next);
  const parts =
    isClear || mayBeDivided ? collectParts(lines, index + 1, whole) : null;
  if (
    parts &&
    isClear &&
    whole.reps.length === 1 &&
    (isUntimed(line) || parts.every(isUntimed))
  ) {
    return keepWholeOrParts(line, whole, parts);
  }
  const mayHaveParts =
    (parts !== null || isIntroduced) && getSingleSet(next)?.kind === 'timed';
  return [mayHaveParts ? addFinding(line, 'mayHaveParts') : line];
}

/** Counts a set once when the lines below it divide it: `12x100 as:`, then `4 @ 1:30`. */
export function resolveSetParts(lines: ClassifiedLine[]): ClassifiedLine[] {
  const resolvedLines: ClassifiedLine[] = [];
  while (resolvedLines.length < lines.length) {
    resolvedLines.push(...resolveLine(lines, resolvedLines.length));
  }
  return resolvedLines;
}
