import type {EdgeKind, Graph, GraphEdge} from './Graph';
import {SegmentIndex} from './SegmentIndex';
import {findComponents} from './findComponents';
import {
  type Point,
  doSegmentsIntersect,
  getPlanarDistanceM,
  projectOntoSegment,
} from './plane';

/** A position on an edge, linked to a requested position by a straight line. */
export interface Snap {
  edgeIndex: number;
  /** `point` lies between this point of the edge and the next. */
  pointIndex: number;
  point: Point;
  /** The length of the link, plus the penalties below. */
  scoreM: number;
}

export type Snapper = (start: Point, destination: Point) => [Snap, Snap] | null;

/** Most positions lie within the first radius. Beyond the last there is no route. */
const SEARCH_RADII_M = [30, 150];
/** A wall probably has a gate somewhere, but a link that crosses none is better. */
const BARRIER_PENALTY_M = 60;
/** A bridge or a deck near a position is more likely above it than under its feet. */
const OFF_GROUND_PENALTY_M = 20;
/** A route may not begin or end in a crossing or on stairs. */
const EXCLUDED_KINDS: EdgeKind[] = [
  'crossing',
  'stairs',
  'escalator',
  'elevator',
  'indoor',
];
const KIND_PENALTIES_M: Partial<Record<EdgeKind, number>> = {
  redundant_sidewalk: 15,
  connector: 3,
  parking_aisle: 5,
};

function isSnappable({kind, level}: GraphEdge): boolean {
  return level !== 'underground' && !EXCLUDED_KINDS.includes(kind);
}

/** The snapper links both positions to one connected component, never across a road, a railway or water. */
export function createSnapper({edges, obstacles}: Graph): Snapper {
  const components = findComponents(edges);
  const edgeSegments = new SegmentIndex(
    edges.map(edge => (isSnappable(edge) ? edge.points : [])),
  );
  const obstacleSegments = new SegmentIndex(
    obstacles.map(obstacle => obstacle.points),
  );

  /** Returns the best snap of each component that scores at most `radiusM`. */
  function findSnaps(position: Point, radiusM: number): Map<number, Snap> {
    const nearbyObstacles = obstacleSegments.findNear(position, radiusM);
    const candidates = edgeSegments
      .findNear(position, radiusM)
      .map(({lineIndex, pointIndex, from, to}): Snap => {
        const {kind, level} = edges[lineIndex];
        const point = projectOntoSegment(position, from, to);
        const penaltyM =
          (KIND_PENALTIES_M[kind] ?? 0) +
          (level === 'ground' ? 0 : OFF_GROUND_PENALTY_M);
        return {
          edgeIndex: lineIndex,
          pointIndex,
          point,
          scoreM: getPlanarDistanceM(position, point) + penaltyM,
        };
      });
    candidates.sort((first, second) => first.scoreM - second.scoreM);

    const snaps = new Map<number, Snap>();
    for (const candidate of candidates) {
      const component = components[candidate.edgeIndex];
      const maxScoreM = snaps.get(component)?.scoreM ?? radiusM;
      if (candidate.scoreM >= maxScoreM) {
        continue;
      }
      const crossedKinds = nearbyObstacles
        .filter(({from, to}) =>
          doSegmentsIntersect(position, candidate.point, from, to),
        )
        .map(({lineIndex}) => obstacles[lineIndex].kind);
      const scoreM = candidate.scoreM + crossedKinds.length * BARRIER_PENALTY_M;
      if (
        crossedKinds.every(kind => kind === 'barrier') &&
        scoreM < maxScoreM
      ) {
        snaps.set(component, {...candidate, scoreM});
      }
    }
    return snaps;
  }

  return (start, destination) => {
    for (const radiusM of SEARCH_RADII_M) {
      const destinationSnaps = findSnaps(destination, radiusM);
      const pairs = [...findSnaps(start, radiusM)].flatMap(
        ([component, startSnap]): [Snap, Snap][] => {
          const destinationSnap = destinationSnaps.get(component);
          return destinationSnap ? [[startSnap, destinationSnap]] : [];
        },
      );
      pairs.sort(
        (first, second) =>
          first[0].scoreM +
          first[1].scoreM -
          second[0].scoreM -
          second[1].scoreM,
      );
      if (pairs.length > 0) {
        return pairs[0];
      }
    }
    return null;
  };
}
