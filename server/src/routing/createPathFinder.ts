import FlatQueue from 'flatqueue';

import {
  type Graph,
  type Traversal,
  getInitialBearingDeg,
  getNodeCount,
  isStreet,
} from './Graph';
import type {Snap} from './Snap';
import {COSTS, getEdgeCost, getStreetCrossingCost, getTurnCost} from './costs';
import {createLandmarks} from './createLandmarks';
import {getPlanarLengthM} from './plane';

/** Returns the cheapest sequence from the edge of `start` to the edge of `destination`, both included. */
export type PathFinder = (start: Snap, destination: Snap) => Traversal[] | null;

const NO_ARC = -1;

// An arc is a directed edge: 2 × edge index, plus 1 when reversed. So `arc ^ 1` is its opposite.
function toTraversal(arc: number): Traversal {
  return {edgeIndex: arc >> 1, isReversed: (arc & 1) === 1};
}

/** Creates an A* search over arcs, which lets a cost depend on the previous edge. Its buffers are reused between calls. */
export function createPathFinder({edges, nodes}: Graph): PathFinder {
  const nodeCount = getNodeCount(edges);
  const arcCount = 2 * edges.length;
  const edgeCosts = Float64Array.from(edges, getEdgeCost);
  const landmarks = createLandmarks(edges, edgeCosts);
  const isStreetEdge = Uint8Array.from(edges, edge => Number(isStreet(edge)));
  const isUndergroundEdge = Uint8Array.from(edges, edge =>
    Number(edge.level === 'underground'),
  );

  const headNodes = new Int32Array(arcCount);
  const initialBearingsDeg = new Float32Array(arcCount);
  // The arcs that leave a node form a linked list.
  const firstArcs = new Int32Array(nodeCount).fill(NO_ARC);
  const nextArcs = new Int32Array(arcCount);
  for (let arc = 0; arc < arcCount; arc++) {
    const {edgeIndex, isReversed} = toTraversal(arc);
    const {sourceNode, targetNode} = edges[edgeIndex];
    const tailNode = isReversed ? targetNode : sourceNode;
    headNodes[arc] = isReversed ? sourceNode : targetNode;
    initialBearingsDeg[arc] = getInitialBearingDeg(
      edges[edgeIndex],
      isReversed,
    );
    nextArcs[arc] = firstArcs[tailNode];
    firstArcs[tailNode] = arc;
  }

  const elevatorCosts = new Float32Array(nodeCount);
  const streetCrossingCosts = new Float32Array(nodeCount);
  for (const [node, {isElevator, crossing}] of nodes) {
    elevatorCosts[node] = isElevator ? COSTS.elevator : 0;
    streetCrossingCosts[node] = crossing ? getStreetCrossingCost(crossing) : 0;
  }

  const costs = new Float64Array(arcCount).fill(Infinity);
  const previousArcs = new Int32Array(arcCount);
  const isSettled = new Uint8Array(arcCount);
  const reachedArcs: number[] = [];
  const queue = new FlatQueue<number>();

  function getTransitionCost(fromArc: number, toArc: number): number {
    const node = headNodes[fromArc];
    const fromEdge = fromArc >> 1;
    const toEdge = toArc >> 1;
    // Both bearings point away from the node, so going straight makes them 180 degrees apart.
    const angleDeg = Math.abs(
      180 -
        Math.abs(initialBearingsDeg[fromArc ^ 1] - initialBearingsDeg[toArc]),
    );
    return (
      getTurnCost(angleDeg) +
      elevatorCosts[node] +
      (isStreetEdge[fromEdge] || isStreetEdge[toEdge]
        ? 0
        : streetCrossingCosts[node]) +
      (isUndergroundEdge[fromEdge] === isUndergroundEdge[toEdge]
        ? 0
        : COSTS.undergroundTransition)
    );
  }

  /** Returns the share of its edge that lies before `snap`, from the source node. */
  function getFraction({edgeIndex, pointIndex, point}: Snap): number {
    const {points, lengthM} = edges[edgeIndex];
    return (
      getPlanarLengthM([...points.slice(0, pointIndex + 1), point]) /
      (lengthM || 1)
    );
  }

  function relaxArc(
    arc: number,
    previousArc: number,
    cost: number,
    goalCosts: Float32Array,
  ): void {
    if (cost >= costs[arc]) {
      return;
    }
    reachedArcs.push(arc);
    costs[arc] = cost;
    previousArcs[arc] = previousArc;
    queue.push(arc, cost + landmarks.getLowerBound(headNodes[arc], goalCosts));
  }

  function resetBuffers(): void {
    for (const arc of reachedArcs) {
      costs[arc] = Infinity;
      isSettled[arc] = 0;
    }
    reachedArcs.length = 0;
    queue.clear();
  }

  function tracePath(lastArc: number): Traversal[] {
    const path: Traversal[] = [];
    for (let arc = lastArc; arc !== NO_ARC; arc = previousArcs[arc]) {
      path.push(toTraversal(arc));
    }
    return path.reverse();
  }

  return (start, destination) => {
    const startFraction = getFraction(start);
    const destinationFraction = getFraction(destination);
    if (start.edgeIndex === destination.edgeIndex) {
      return [
        {
          edgeIndex: start.edgeIndex,
          isReversed: destinationFraction < startFraction,
        },
      ];
    }

    resetBuffers();
    const goalCosts = landmarks.getCostsToPoint(
      destination.edgeIndex,
      destinationFraction,
    );
    relaxArc(
      2 * start.edgeIndex,
      NO_ARC,
      edgeCosts[start.edgeIndex] * (1 - startFraction),
      goalCosts,
    );
    relaxArc(
      2 * start.edgeIndex + 1,
      NO_ARC,
      edgeCosts[start.edgeIndex] * startFraction,
      goalCosts,
    );

    let best = {cost: Infinity, previousArc: NO_ARC, arc: NO_ARC};
    while (queue.length > 0 && queue.peekValue()! < best.cost) {
      const arc = queue.pop()!;
      if (isSettled[arc]) {
        continue;
      }
      isSettled[arc] = 1;
      for (
        let nextArc = firstArcs[headNodes[arc]];
        nextArc !== NO_ARC;
        nextArc = nextArcs[nextArc]
      ) {
        if (nextArc === (arc ^ 1)) {
          continue;
        }
        const entryCost = costs[arc] + getTransitionCost(arc, nextArc);
        const edgeCost = edgeCosts[nextArc >> 1];
        if (nextArc >> 1 !== destination.edgeIndex) {
          relaxArc(nextArc, arc, entryCost + edgeCost, goalCosts);
          continue;
        }
        const cost =
          entryCost +
          edgeCost *
            (nextArc & 1 ? 1 - destinationFraction : destinationFraction);
        if (cost < best.cost) {
          best = {cost, previousArc: arc, arc: nextArc};
        }
      }
    }
    return best.arc === NO_ARC
      ? null
      : [...tracePath(best.previousArc), toTraversal(best.arc)];
  };
}
