import {formatClock} from '../../clockText';
import {createFinding, type ReportFinding} from '../diagnostics';
import type {
  GroupNode,
  LaneValues,
  OutlineNode,
  SetDraft,
  SetNode,
} from '../types';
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

function selectDraft(draft: SetDraft, position: number): SetDraft {
  return {
    kind: draft.kind,
    reps: selectValue(draft.reps, position),
    distances: selectValue(draft.distances, position),
    intervalsSec: selectValue(draft.intervalsSec, position),
    ladderStepSec: draft.ladderStepSec,
    labelSuffix: draft.labelSuffix,
    note: draft.note,
  };
}

function selectLane(nodes: OutlineNode[], laneIndex: number): OutlineNode[] {
  const laneNodes: OutlineNode[] = [];
  for (const node of nodes) {
    if (node.type === 'title') {
      laneNodes.push(node);
      continue;
    }
    const position = node.lanes ? node.lanes.indexOf(laneIndex) : laneIndex;
    if (node.type === 'group') {
      const children = selectLane(node.children, laneIndex).filter(
        ({type}) => type !== 'title',
      );
      // The rounds of one lane can hold sets that another lane swims once.
      const rounds = position < 0 ? [1] : selectValue(node.rounds, position);
      if (children.length > 0) {
        laneNodes.push({...node, rounds, children});
      }
    } else if (position >= 0) {
      laneNodes.push({...node, draft: selectDraft(node.draft, position)});
    }
  }
  return laneNodes;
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
