import {createFinding, type Finding, type ReportFinding} from '../diagnostics';
import type {GroupNode, OutlineNode, SetNode} from '../types';

/** The sets and groups in `nodes`, at every depth, in line order. */
export function flattenNodes(nodes: OutlineNode[]): (SetNode | GroupNode)[] {
  return nodes.flatMap(node => {
    if (node.type === 'group') {
      return [node, ...flattenNodes(node.children)];
    }
    return node.type === 'set' ? [node] : [];
  });
}

/** Reports `refusal` on the line of `node`, and each other line in it as left out. */
export function refuseNode(
  node: SetNode | GroupNode,
  refusal: Finding,
  report: ReportFinding,
): void {
  const roundsLineNumber = node.lineNumber;
  report(roundsLineNumber, refusal);
  for (const {lineNumber} of flattenNodes([node])) {
    if (lineNumber !== roundsLineNumber) {
      report(lineNumber, createFinding('inRefusedRounds', {roundsLineNumber}));
    }
  }
}
