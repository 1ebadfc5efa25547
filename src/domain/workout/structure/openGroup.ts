import {hasStatement} from '../line/classifyLine';
import type {
  ClassifiedLine,
  LaneSelection,
  LaneValues,
  OutlineNode,
} from '../types';

/** The whole workout, or a group of rounds, while lines are added to it. */
export interface Container {
  children: OutlineNode[];
  /** The index in `children` of the first node after the last blank line or title. */
  paragraphStart: number;
  lanes: LaneSelection;
  /** A line that is indented less is outside the container. */
  minIndent: number;
}

export interface OpenGroup extends Container {
  line: ClassifiedLine;
  rounds: LaneValues | null;
  /** `undecided` until the indentation of the group's first set is known. */
  endsAt: 'bracket' | 'outdent' | 'paragraphEnd' | 'undecided';
}

function opensMultilineRounds({statements}: ClassifiedLine): boolean {
  return statements.some(
    statement =>
      statement.type === 'openRounds' && statement.scope !== 'inline',
  );
}

export function endsBeforeLine(
  group: OpenGroup,
  line: ClassifiedLine,
): boolean {
  if (line.indent < group.minIndent) {
    return true;
  }
  if (group.endsAt === 'bracket' || group.endsAt === 'outdent') {
    return false;
  }
  const isIndented = line.indent > group.line.indent;
  const startsPart =
    hasStatement(line.statements, 'title', 'laneSection') ||
    (line.hasLaneName && group.line.hasLaneName);
  return group.endsAt === 'undecided'
    ? startsPart && !isIndented
    : startsPart ||
        line.followsBlankLine ||
        (opensMultilineRounds(line) && !isIndented);
}

/** Sets where `group` ends, when `line` is the first line that it repeats. */
export function decideEnd(group: OpenGroup, line: ClassifiedLine): void {
  if (
    group.endsAt !== 'undecided' ||
    !hasStatement(line.statements, 'set', 'openRounds')
  ) {
    return;
  }
  if (line.indent > group.line.indent) {
    group.endsAt = 'outdent';
    group.minIndent = group.line.indent + 1;
  } else {
    group.endsAt = 'paragraphEnd';
  }
}
