import {MAX_WORKOUT_TEXT_LENGTH} from '../limits';
import {countCodePoints} from '../text';
import type {Block, CreateId} from '../types';
import {
  consolidateDiagnostics,
  createDiagnostic,
  createFinding,
  type Diagnostic,
  type ReportFinding,
} from './diagnostics';
import {classifyLine} from './line/classifyLine';
import {normalizeLines} from './normalizeLines';
import {applyLaneSections} from './structure/applyLaneSections';
import {buildBlocks} from './structure/buildBlocks';
import {buildOutline} from './structure/buildOutline';
import {flagNamedGroups} from './structure/flagNamedGroups';
import {joinIntervalLines} from './structure/joinIntervalLines';
import {omitRestatements} from './structure/omitRestatements';
import {resolveRounds} from './structure/resolveRounds';
import {resolveSetParts} from './structure/resolveSetParts';
import {splitLanes} from './structure/splitLanes';

export interface ParsedWorkout {
  /** One practice per lane. Empty when the text has no set. */
  practices: Block[][];
  /** In line order. A line has each code at most once. */
  diagnostics: Diagnostic[];
}

/** The stages that read a line together with the lines around it, in order. */
const LINE_STAGES = [
  joinIntervalLines,
  resolveSetParts,
  omitRestatements,
  flagNamedGroups,
  applyLaneSections,
  resolveRounds,
];

function isTooLong(text: string): boolean {
  // A code point is at most two UTF-16 units, so the rest need not be counted.
  const countedText = text.slice(0, 2 * MAX_WORKOUT_TEXT_LENGTH + 1);
  return (
    text.length > MAX_WORKOUT_TEXT_LENGTH &&
    countCodePoints(countedText) > MAX_WORKOUT_TEXT_LENGTH
  );
}

function omitEmptyLanes(
  practices: Block[][],
  report: ReportFinding,
): Block[][] {
  const filledPractices = practices.filter(blocks => blocks.length > 0);
  const laneNumbers = practices.flatMap((blocks, index) =>
    blocks.length > 0 ? [] : [index + 1],
  );
  if (filledPractices.length > 0 && laneNumbers.length > 0) {
    report(null, createFinding('emptyLane', {value: laneNumbers.join(', ')}));
  }
  return filledPractices;
}

/**
 * Reads a workout as coaches write it. Every non-blank line becomes a set,
 * structure or a diagnostic. docs/workout-notation.md describes the notation.
 */
export function parseWorkoutText(
  text: string,
  createId: CreateId,
): ParsedWorkout {
  const diagnostics: Diagnostic[] = [];
  const report: ReportFinding = (lineNumber, finding) => {
    diagnostics.push(createDiagnostic(lineNumber, finding));
  };
  if (isTooLong(text)) {
    report(null, createFinding('textTooLong', {max: MAX_WORKOUT_TEXT_LENGTH}));
    return {practices: [], diagnostics};
  }

  const lines = LINE_STAGES.reduce(
    (stageInput, runStage) => runStage(stageInput),
    normalizeLines(text).map(classifyLine),
  );
  const laneOutlines = splitLanes(buildOutline(lines, report), report);
  const practices = omitEmptyLanes(
    laneOutlines.map(outline => buildBlocks(outline, createId, report)),
    report,
  );
  return {practices, diagnostics: consolidateDiagnostics(diagnostics)};
}
