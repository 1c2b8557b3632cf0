import {group} from 'd3-array';

import {normalizeDegrees} from '@gilnoon/domain';

import {
  type GraphEdge,
  type Side,
  type Traversal,
  getInitialBearingDeg,
} from './Graph';

/** A shared street that leaves a node of the route and is not walked. */
export interface Branch {
  edge: GraphEdge;
  side: Side;
}

/** Returns the branches at the node between two consecutive traversals. */
export type BranchLookup = (from: Traversal, to: Traversal) => Branch[];

export function createBranchLookup(edges: GraphEdge[]): BranchLookup {
  const getTailNode = ({edgeIndex, isReversed}: Traversal): number =>
    isReversed ? edges[edgeIndex].targetNode : edges[edgeIndex].sourceNode;
  const getBearingDeg = ({edgeIndex, isReversed}: Traversal): number =>
    getInitialBearingDeg(edges[edgeIndex], isReversed);
  const streetsByNode = group(
    edges.flatMap(({kind}, edgeIndex): Traversal[] =>
      kind === 'shared_street'
        ? [false, true].map(isReversed => ({edgeIndex, isReversed}))
        : [],
    ),
    getTailNode,
  );

  return (from, to) => {
    const getClockwiseAngleDeg = (traversal: Traversal): number =>
      normalizeDegrees(getBearingDeg(traversal) - getBearingDeg(to));
    const backward = {...from, isReversed: !from.isReversed};
    return (streetsByNode.get(getTailNode(to)) ?? [])
      .filter(
        ({edgeIndex}) =>
          edgeIndex !== from.edgeIndex && edgeIndex !== to.edgeIndex,
      )
      .map(street => ({
        edge: edges[street.edgeIndex],
        side:
          getClockwiseAngleDeg(street) < getClockwiseAngleDeg(backward)
            ? 'right'
            : 'left',
      }));
  };
}
