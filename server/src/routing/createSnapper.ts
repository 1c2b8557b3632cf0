import type {EdgeKind, Graph, GraphEdge} from './Graph';
import {type Segment, SegmentIndex} from './SegmentIndex';
import {findComponents} from './findComponents';
import {MEDIAN_RADIUS_M, locateInRoadway} from './locateInRoadway';
import {
  type Point,
  doSegmentsIntersect,
  getPlanarDistanceM,
  projectOntoSegment,
} from './plane';

/** The position on an edge where a route begins or ends. */
export interface Snap {
  edgeIndex: number;
  /** `point` lies between this point of the edge and the next. */
  pointIndex: number;
  point: Point;
  /** The distance to the requested position, plus the penalties below. */
  scoreM: number;
  /** False when the requested position lies among the lanes of a road: no link may lead there. */
  isLinked: boolean;
}

export type Snapper = (start: Point, destination: Point) => [Snap, Snap] | null;

/** Most positions lie within the first radius. Beyond the last there is no route. */
const SEARCH_RADII_M = [25, 60, 150];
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

/** A position between the carriageways that has a path this near is on an island or a platform. */
const ISLAND_RADIUS_M = 8;
/** A start among the lanes is usually GPS drift, which reaches about this far. */
const MAX_UNLINKED_START_M = 40;
/** A destination deeper in the roadway belongs to no side, and no sidewalk comes near enough to arrive. */
const MAX_UNLINKED_DESTINATION_M = 10;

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
  const isRoad = ({lineIndex}: Segment): boolean =>
    obstacles[lineIndex].kind === 'road';
  const isBarrier = ({lineIndex}: Segment): boolean =>
    obstacles[lineIndex].kind === 'barrier';

  /** Returns the best snap of each component that scores less than `radiusM`. */
  function findSnaps(
    position: Point,
    radiusM: number,
    isLinked: boolean,
  ): Map<number, Snap> {
    const nearbyObstacles = obstacleSegments
      .findNear(position, radiusM)
      .filter(segment => isLinked || !isRoad(segment));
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
          isLinked,
          scoreM: getPlanarDistanceM(position, point) + penaltyM,
        };
      });
    candidates.sort((first, second) => first.scoreM - second.scoreM);

    const snaps = new Map<number, Snap>();
    for (const candidate of candidates) {
      const component = components[candidate.edgeIndex];
      const maxScoreM = snaps.get(component)?.scoreM ?? radiusM;
      if (
        candidate.scoreM >= maxScoreM ||
        (!isLinked && edges[candidate.edgeIndex].kind === 'platform')
      ) {
        continue;
      }
      const crossed = nearbyObstacles.filter(({from, to}) =>
        doSegmentsIntersect(position, candidate.point, from, to),
      );
      const scoreM = candidate.scoreM + crossed.length * BARRIER_PENALTY_M;
      if (crossed.every(isBarrier) && scoreM < maxScoreM) {
        snaps.set(component, {...candidate, scoreM});
      }
    }
    return snaps;
  }

  function findPositionSnaps(
    position: Point,
    radiusM: number,
    maxUnlinkedDistanceM: number,
  ): Map<number, Snap> {
    const location = locateInRoadway(
      position,
      obstacleSegments.findNear(position, MEDIAN_RADIUS_M).filter(isRoad),
    );
    if (location === null) {
      return findSnaps(position, radiusM, true);
    }
    const islandSnaps =
      location === 'median' ? findSnaps(position, ISLAND_RADIUS_M, true) : [];
    const sidewalkSnaps = [...findSnaps(position, radiusM, false)].filter(
      ([, snap]) =>
        getPlanarDistanceM(position, snap.point) <= maxUnlinkedDistanceM,
    );
    return new Map([...sidewalkSnaps, ...islandSnaps]);
  }

  return (start, destination) => {
    for (const radiusM of SEARCH_RADII_M) {
      const destinationSnaps = findPositionSnaps(
        destination,
        radiusM,
        MAX_UNLINKED_DESTINATION_M,
      );
      const pairs = [
        ...findPositionSnaps(start, radiusM, MAX_UNLINKED_START_M),
      ].flatMap(([component, startSnap]): [Snap, Snap][] => {
        const destinationSnap = destinationSnaps.get(component);
        return destinationSnap ? [[startSnap, destinationSnap]] : [];
      });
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
