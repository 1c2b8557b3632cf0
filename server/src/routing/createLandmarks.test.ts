import fc from 'fast-check';

import {createLandmarks} from './createLandmarks';

const NODE_COUNT = 40;

/** Floyd-Warshall. */
function findAllCosts(edges) {
  const costs = Array.from({length: NODE_COUNT}, (_, from) =>
    Array.from({length: NODE_COUNT}, (__, to) => (from === to ? 0 : Infinity)),
  );
  for (const {sourceNode, targetNode, cost} of edges) {
    costs[sourceNode][targetNode] = costs[targetNode][sourceNode] = Math.min(
      cost,
      costs[sourceNode][targetNode],
    );
  }
  for (let via = 0; via < NODE_COUNT; via++) {
    for (const row of costs) {
      row.forEach(
        (cost, to) => (row[to] = Math.min(cost, row[via] + costs[via][to])),
      );
    }
  }
  return costs;
}

test('the bound is exact along a line, in each of two components', () => {
  const edges = [0, 1, 3, 4].map(node => ({
    sourceNode: node,
    targetNode: node + 1,
  }));
  const landmarks = createLandmarks(edges, Float64Array.of(10, 20, 30, 40));
  expect(landmarks.getLowerBound(0, landmarks.getCostsToPoint(1, 0.5))).toBe(
    20,
  );
  expect(landmarks.getLowerBound(3, landmarks.getCostsToPoint(3, 0.25))).toBe(
    40,
  );
});

test('the bound never exceeds the true cost', () => {
  const node = fc.nat(NODE_COUNT - 1);
  const edge = fc.record({
    sourceNode: node,
    targetNode: node,
    cost: fc.integer({min: 1, max: 100}),
  });
  fc.assert(
    fc.property(
      fc.array(edge, {minLength: 30, maxLength: 70}),
      fc.constantFrom(0, 0.25, 1),
      (edges, fraction) => {
        const landmarks = createLandmarks(
          edges,
          Float64Array.from(edges, ({cost}) => cost),
        );
        const pointCosts = landmarks.getCostsToPoint(0, fraction);
        const {sourceNode, targetNode, cost} = edges[0];
        const overestimates = findAllCosts(edges).filter(
          (costs, from) =>
            landmarks.getLowerBound(from, pointCosts) >
            Math.min(
              costs[sourceNode] + cost * fraction,
              costs[targetNode] + cost * (1 - fraction),
            ),
        );
        expect(overestimates).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
