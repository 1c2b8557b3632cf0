import {normalizeDegrees} from '@gilnoon/domain';

import {
  type GraphEdge,
  type Side,
  type Traversal,
  getInitialBearingDeg,
  getNodeCount,
} from './Graph';

/** A shared street that leaves a node of the route and is not walked. */
export interface Branch {
  edge: GraphEdge;
  side: Side;
}

/** Returns the branches at the node between two consecutive traversals. */
export type BranchLookup = (from: Traversal, to: Traversal) => Branch[];

interface StreetEnd {
  edgeIndex: number;
  /** Away from the node. */
  bearingDeg: number;
}

export function createBranchLookup(edges: GraphEdge[]): BranchLookup {
  const streetEndsByNode = new Array<StreetEnd[] | null>(
    getNodeCount(edges),
  ).fill(null);
  edges.forEach((edge, edgeIndex) => {
    if (edge.kind === 'shared_street') {
      (streetEndsByNode[edge.sourceNode] ??= []).push({
        edgeIndex,
        bearingDeg: getInitialBearingDeg(edge, false),
      });
      (streetEndsByNode[edge.targetNode] ??= []).push({
        edgeIndex,
        bearingDeg: getInitialBearingDeg(edge, true),
      });
    }
  });

  return (from, to) => {
    const nextEdge = edges[to.edgeIndex];
    const node = to.isReversed ? nextEdge.targetNode : nextEdge.sourceNode;
    const unwalkedEnds = streetEndsByNode[node]?.filter(
      ({edgeIndex}) =>
        edgeIndex !== from.edgeIndex && edgeIndex !== to.edgeIndex,
    );
    if (!unwalkedEnds?.length) {
      return [];
    }
    // Clockwise from the next edge, the right side ends at the previous edge.
    const aheadDeg = getInitialBearingDeg(nextEdge, to.isReversed);
    const rightSideDeg = normalizeDegrees(
      getInitialBearingDeg(edges[from.edgeIndex], !from.isReversed) - aheadDeg,
    );
    return unwalkedEnds.map(({edgeIndex, bearingDeg}) => ({
      edge: edges[edgeIndex],
      side:
        normalizeDegrees(bearingDeg - aheadDeg) < rightSideDeg
          ? 'right'
          : 'left',
    }));
  };
}
