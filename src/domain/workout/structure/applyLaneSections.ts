import {checkLaneBounds} from '../bounds';
import {hasStatement} from '../line/classifyLine';
import type {ClassifiedLine, LaneSelection} from '../types';
import {addFinding} from './lineQueries';

interface LaneSection {
  lanes: LaneSelection;
  hasSet: boolean;
  hasTitle: boolean;
  /**
   * True when the section before this one had no title. The sections are then
   * versions of one part, and the next title starts a part for every lane.
   */
  endsAtTitle: boolean;
}

/** Replaces the sets of a line for a lane that cannot exist with a finding. */
function refuseUnknownLanes(line: ClassifiedLine): ClassifiedLine {
  const refusal = checkLaneBounds(line.lanes);
  if (!refusal || !hasStatement(line.statements, 'set', 'laneSection')) {
    return line;
  }
  const structure = line.statements.filter(
    ({type}) => type !== 'set' && type !== 'finding',
  );
  return {...line, statements: [...structure, refusal]};
}

/** Gives each line without a lane name the lanes of the section that it is in. */
export function applyLaneSections(lines: ClassifiedLine[]): ClassifiedLine[] {
  let section: LaneSection | null = null;
  return lines
    .map((line): ClassifiedLine => {
      const {lanes, statements} = line;
      if (hasStatement(statements, 'laneSection')) {
        const endsAtTitle = section !== null && !section.hasTitle;
        section = lanes && {lanes, hasSet: false, hasTitle: false, endsAtTitle};
        return line;
      }
      if (!section || line.hasLaneName) {
        return line;
      }
      const isTitle = hasStatement(statements, 'title');
      if (
        isTitle &&
        section.endsAtTitle &&
        section.hasSet &&
        !section.hasTitle
      ) {
        section = null;
        return addFinding(line, 'laneSectionEnded');
      }
      section.hasTitle ||= isTitle;
      section.hasSet ||= hasStatement(statements, 'set');
      return {...line, lanes: section.lanes};
    })
    .map(refuseUnknownLanes);
}
