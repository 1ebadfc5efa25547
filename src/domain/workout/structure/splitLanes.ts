import {formatClock} from '../../clockText';
import {createFinding, type ReportFinding} from '../diagnostics';
import type {GroupNode, LaneValues, OutlineNode, SetNode} from '../types';
import {flattenNodes} from './outlineNodes';

function countLaneValues(node: SetNode | GroupNode): number {
  if (node.type === 'group') {
    return node.rounds.length;
  }
  const {reps, distances, intervalsSec} = node.draft;
  return Math.max(reps.length, distances.length, intervalsSec.length);
}

function countRequiredLanes(node: SetNode | GroupNode): number {
  return node.lanes ? Math.max(...node.lanes) + 1 : countLaneValues(node);
}

function reportAmbiguousLists(
  node: SetNode | GroupNode,
  report: ReportFinding,
): void {
  if (node.lanes && countLaneValues(node) > node.lanes.length) {
    report(node.lineNumber, createFinding('listLongerThanLanes'));
  }
  if (node.type === 'set' || node.rounds.length > 1 || node.rounds[0] === 1) {
    return;
  }
  for (const child of flattenNodes(node.children)) {
    if (
      child.type === 'set' &&
      child.draft.intervalsSec.length === node.rounds[0]
    ) {
      const value = child.draft.intervalsSec.map(formatClock).join('/');
      report(child.lineNumber, createFinding('listMayBePerRound', {value}));
    }
  }
}

/** A list of the value at `position`, or of the last value when `values` is shorter. */
function selectValue(values: LaneValues, position: number): LaneValues {
  return position < values.length ? [values[position]] : values.slice(-1);
}

function selectLane(nodes: OutlineNode[], laneIndex: number): OutlineNode[] {
  return nodes.flatMap((node): OutlineNode[] => {
    if (node.type === 'title') {
      return [node];
    }
    const position = node.lanes ? node.lanes.indexOf(laneIndex) : laneIndex;
    if (position < 0) {
      return [];
    }
    if (node.type === 'group') {
      const rounds = selectValue(node.rounds, position);
      const children = selectLane(node.children, laneIndex).filter(
        ({type}) => type !== 'title',
      );
      return children.length > 0 ? [{...node, rounds, children}] : [];
    }
    const draft = {
      ...node.draft,
      reps: selectValue(node.draft.reps, position),
      distances: selectValue(node.draft.distances, position),
      intervalsSec: selectValue(node.draft.intervalsSec, position),
    };
    return [{...node, draft}];
  });
}

/** Returns one outline per lane, in which no list has more than one value. */
export function splitLanes(
  outline: OutlineNode[],
  report: ReportFinding,
): OutlineNode[][] {
  let laneCount = 0;
  for (const node of flattenNodes(outline)) {
    laneCount = Math.max(laneCount, countRequiredLanes(node));
    reportAmbiguousLists(node, report);
  }
  return Array.from({length: laneCount}, (_, laneIndex) =>
    selectLane(outline, laneIndex),
  );
}
