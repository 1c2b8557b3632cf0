import FlatQueue from 'flatqueue';

import {type EdgeEnds, getNodeCount} from './Graph';
import {findComponents} from './findComponents';

/** The costs of one node fill one 64-byte cache line. */
const LANDMARK_COUNT = 16;

export interface Landmarks {
  /** Returns the cost from each landmark to the point at `fraction` of an edge, measured from its source node. */
  getCostsToPoint(edgeIndex: number, fraction: number): Float32Array;
  /** Returns a lower bound of the cost from `node` to the point that `pointCosts` describes. */
  getLowerBound(node: number, pointCosts: Float32Array): number;
}

/** Dijkstra's algorithm. Returns each node's cost from the nearest of `sourceNodes`. */
function findCosts(
  edges: EdgeEnds[],
  edgeCosts: Float64Array,
  edgeIndexesByNode: number[][],
  sourceNodes: Iterable<number>,
): Float64Array {
  const costs = new Float64Array(edgeIndexesByNode.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const node of sourceNodes) {
    costs[node] = 0;
    queue.push(node, 0);
  }
  while (queue.length > 0) {
    const node = queue.pop()!;
    for (const edgeIndex of edgeIndexesByNode[node]) {
      const {sourceNode, targetNode} = edges[edgeIndex];
      const neighbor = sourceNode === node ? targetNode : sourceNode;
      const cost = costs[node] + edgeCosts[edgeIndex];
      if (cost < costs[neighbor]) {
        costs[neighbor] = cost;
        queue.push(neighbor, cost);
      }
    }
  }
  return costs;
}

/** Returns, for each connected component, the source node with the highest of `costs`. */
function findFarthestNodes(
  edges: EdgeEnds[],
  components: Int32Array,
  costs: Float64Array,
): Iterable<number> {
  const nodesByComponent = new Map<number, number>();
  edges.forEach(({sourceNode}, edgeIndex) => {
    const farthestNode = nodesByComponent.get(components[edgeIndex]);
    if (farthestNode === undefined || costs[sourceNode] > costs[farthestNode]) {
      nodesByComponent.set(components[edgeIndex], sourceNode);
    }
  });
  return nodesByComponent.values();
}

/**
 * Precomputes the ALT heuristic of A*: by the triangle inequality, the cost between two points is at
 * least the difference of their costs from any landmark. Each component has its own landmarks, each
 * as far as possible from the previous ones. `edgeCosts` must hold for both directions.
 */
export function createLandmarks(
  edges: EdgeEnds[],
  edgeCosts: Float64Array,
): Landmarks {
  const nodeCount = getNodeCount(edges);
  const components = findComponents(edges);
  const edgeIndexesByNode = Array.from({length: nodeCount}, (): number[] => []);
  edges.forEach(({sourceNode, targetNode}, edgeIndex) => {
    edgeIndexesByNode[sourceNode].push(edgeIndex);
    edgeIndexesByNode[targetNode].push(edgeIndex);
  });

  const table = new Float32Array(nodeCount * LANDMARK_COUNT);
  const nearestCosts = new Float64Array(nodeCount).fill(Infinity);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const sourceNodes = findFarthestNodes(edges, components, nearestCosts);
    const costs = findCosts(edges, edgeCosts, edgeIndexesByNode, sourceNodes);
    for (let node = 0; node < nodeCount; node++) {
      table[node * LANDMARK_COUNT + landmark] = costs[node];
      nearestCosts[node] = Math.min(nearestCosts[node], costs[node]);
    }
  }

  return {
    getCostsToPoint(edgeIndex, fraction) {
      const {sourceNode, targetNode} = edges[edgeIndex];
      const edgeCost = edgeCosts[edgeIndex];
      return new Float32Array(LANDMARK_COUNT).map((_, landmark) =>
        Math.min(
          table[sourceNode * LANDMARK_COUNT + landmark] + edgeCost * fraction,
          table[targetNode * LANDMARK_COUNT + landmark] +
            edgeCost * (1 - fraction),
        ),
      );
    },
    getLowerBound(node, pointCosts) {
      let bound = 0;
      for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
        const difference = Math.abs(
          table[node * LANDMARK_COUNT + landmark] - pointCosts[landmark],
        );
        bound = difference > bound ? difference : bound;
      }
      return bound;
    },
  };
}
