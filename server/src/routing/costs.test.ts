import type {GraphEdge} from './Graph';
import {COSTS, getEdgeCost} from './costs';

function getCrosswalkCost(deviationM: number): number {
  return getEdgeCost({
    kind: 'crossing',
    level: 'ground',
    lengthM: 60,
    crossing: {kind: 'marked'},
    points: [
      {x: 0, y: 0},
      {x: deviationM, y: 30},
      {x: 0, y: 60},
    ],
  } as GraphEdge);
}

test('a crosswalk that strays 4 m from its chord costs as much as a straight one', () => {
  expect(getCrosswalkCost(4)).toBe(getCrosswalkCost(0));
});

test('a crosswalk that strays 6 m from its chord is penalized', () => {
  expect(getCrosswalkCost(6) - getCrosswalkCost(0)).toBeCloseTo(
    COSTS.bentCrossing,
  );
});
