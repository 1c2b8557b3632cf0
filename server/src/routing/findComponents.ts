import {type EdgeEnds, getNodeCount} from './Graph';

/** Returns an id of its connected component for each edge, by union-find. */
export function findComponents(edges: EdgeEnds[]): Int32Array {
  const parents = Int32Array.from(
    {length: getNodeCount(edges)},
    (_, node) => node,
  );

  function findRoot(node: number): number {
    let root = node;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  for (const {sourceNode, targetNode} of edges) {
    parents[findRoot(sourceNode)] = findRoot(targetNode);
  }
  return Int32Array.from(edges, edge => findRoot(edge.sourceNode));
}
