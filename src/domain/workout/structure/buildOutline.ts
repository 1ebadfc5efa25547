import {checkLaneBounds, checkRoundsBounds} from '../bounds';
import {createFinding, type ReportFinding} from '../diagnostics';
import type {
  ClassifiedLine,
  GroupNode,
  LaneValues,
  OpenRoundsStatement,
  OutlineNode,
  Statement,
} from '../types';
import {
  type Container,
  decideEnd,
  endsBeforeLine,
  type OpenGroup,
} from './openGroup';
import {refuseNode} from './outlineNodes';

interface OutlineState {
  root: Container;
  /** Outermost first. */
  openGroups: OpenGroup[];
  report: ReportFinding;
}

function getContainer({root, openGroups}: OutlineState): Container {
  return openGroups.at(-1) ?? root;
}

function addGroup(state: OutlineState, group: GroupNode): void {
  const refusal =
    checkLaneBounds(group.lanes) ??
    checkRoundsBounds(group.rounds, state.openGroups.length + 1);
  if (refusal) {
    refuseNode(group, refusal, state.report);
  } else if (group.children.every(({type}) => type === 'title')) {
    state.report(group.lineNumber, createFinding('emptyRounds'));
  } else {
    getContainer(state).children.push(group);
  }
}

function openGroup(
  state: OutlineState,
  line: ClassifiedLine,
  {rounds, scope}: OpenRoundsStatement,
): void {
  const parent = getContainer(state);
  const isImplicit = scope === 'implicit';
  state.openGroups.push({
    children: [],
    paragraphStart: 0,
    lanes: line.lanes ?? parent.lanes,
    minIndent: isImplicit ? parent.minIndent : 0,
    line,
    rounds,
    endsAt: isImplicit ? 'undecided' : 'bracket',
  });
}

/** Closes `group`, which is the innermost open group. */
function closeGroup(state: OutlineState, group: OpenGroup): void {
  const {line, lanes, rounds, children} = group;
  state.openGroups.pop();
  addGroup(state, {
    type: 'group',
    lineNumber: line.lineNumber,
    lanes,
    rounds: rounds ?? [1],
    children,
  });
}

/** Closes groups from the innermost outward. Returns the first that stays open. */
function closeGroupsWhile(
  state: OutlineState,
  shouldClose: (group: OpenGroup) => boolean,
): OpenGroup | undefined {
  let group = state.openGroups.at(-1);
  while (group && shouldClose(group)) {
    closeGroup(state, group);
    group = state.openGroups.at(-1);
  }
  return group;
}

function closeBracket(
  state: OutlineState,
  lineNumber: number,
  rounds: LaneValues | null,
): void {
  const group = closeGroupsWhile(state, ({endsAt}) => endsAt !== 'bracket');
  if (!group) {
    return;
  }
  const value = group.rounds?.join('/');
  if (value && rounds && value !== rounds.join('/')) {
    state.report(lineNumber, createFinding('conflictingRounds', {value}));
  }
  closeGroup(state, {...group, rounds: group.rounds ?? rounds});
}

/** Closes the groups that end above `line`, and lets `line` decide where a new group ends. */
function startLine(state: OutlineState, line: ClassifiedLine): void {
  const group = closeGroupsWhile(state, other => endsBeforeLine(other, line));
  if (group) {
    decideEnd(group, line);
  }
  if (line.followsBlankLine) {
    const container = getContainer(state);
    container.paragraphStart = container.children.length;
  }
}

function addStatement(
  state: OutlineState,
  line: ClassifiedLine,
  statement: Statement,
): void {
  const container = getContainer(state);
  const {lineNumber} = line;
  const lanes = line.lanes ?? container.lanes;
  switch (statement.type) {
    case 'set':
      container.children.push({
        type: 'set',
        lineNumber,
        lanes,
        draft: statement.draft,
      });
      break;
    case 'title':
    case 'laneSection':
      container.children.push({type: 'title'});
      container.paragraphStart = container.children.length;
      break;
    case 'openRounds':
      openGroup(state, line, statement);
      break;
    case 'closeRounds':
      closeBracket(state, lineNumber, statement.rounds);
      break;
    case 'repeatAbove': {
      const children = container.children.splice(container.paragraphStart);
      addGroup(state, {
        type: 'group',
        lineNumber,
        lanes,
        rounds: statement.rounds,
        children,
      });
      container.paragraphStart = container.children.length;
      break;
    }
    case 'finding':
      state.report(lineNumber, statement);
      break;
    case 'total':
      break;
  }
}

/** Nests the sets of `lines` in their rounds, and reports the findings of each line. */
export function buildOutline(
  lines: ClassifiedLine[],
  report: ReportFinding,
): OutlineNode[] {
  const state: OutlineState = {
    root: {children: [], paragraphStart: 0, lanes: null, minIndent: 0},
    openGroups: [],
    report,
  };
  for (const line of lines) {
    startLine(state, line);
    line.statements.forEach(statement => addStatement(state, line, statement));
  }
  closeGroupsWhile(state, () => true);
  return state.root.children;
}
