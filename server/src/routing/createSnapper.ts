import type {EdgeKind, Graph, GraphEdge} from './Graph';
import {SegmentIndex} from './SegmentIndex';
import type {Snap} from './Snap';
import {createRoadwayLookup} from './createRoadwayLookup';
import {createStairsSnapper} from './createStairsSnapper';
import {findComponents} from './findComponents';
import {
  type Candidate,
  type ObstacleLookup,
  applyLinkRules,
  applyRoadwayRules,
} from './linkRules';
import {
  type Point,
  doSegmentsIntersect,
  getPlanarDistanceM,
  projectOntoSegment,
} from './plane';

export type Snapper = (start: Point, destination: Point) => [Snap, Snap] | null;

/** Most positions lie within the first radius. Beyond the last there is no route. */
const SEARCH_RADII_M = [25, 60, 150];
/** A bridge or a deck near a position is more likely above it than under its feet. */
const OFF_GROUND_PENALTY_M = 20;
/** No link leads to these. The exception for stairs is in `createStairsSnapper`. */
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

function getPenaltyM({kind, level}: GraphEdge): number {
  return (
    (KIND_PENALTIES_M[kind] ?? 0) +
    (level === 'ground' ? 0 : OFF_GROUND_PENALTY_M)
  );
}

/** The snapper links both positions to one connected component, never into or across a road, a railway or water. */
export function createSnapper({edges, obstacles, roadway}: Graph): Snapper {
  const components = findComponents(edges);
  const penaltiesM = Uint8Array.from(edges, getPenaltyM);
  const isInRoadway = createRoadwayLookup(roadway);
  const snapToStairs = createStairsSnapper(edges, components);
  const edgeSegments = new SegmentIndex(
    edges.map(edge => (isSnappable(edge) ? edge.points : [])),
  );
  const obstacleSegments = new SegmentIndex(
    obstacles.map(obstacle => obstacle.points),
  );

  /** Returns the nearest point of each segment that scores less than `radiusM`, best score first. */
  function findCandidates(position: Point, radiusM: number): Candidate[] {
    const candidates: Candidate[] = [];
    for (const segment of edgeSegments.findNear(position, radiusM)) {
      const {lineIndex: edgeIndex, pointIndex, from, to} = segment;
      const point = projectOntoSegment(position, from, to);
      const distanceM = getPlanarDistanceM(position, point);
      const scoreM = distanceM + penaltiesM[edgeIndex];
      if (scoreM < radiusM) {
        candidates.push({
          edgeIndex,
          pointIndex,
          point,
          isLinked: true,
          edgeKind: edges[edgeIndex].kind,
          distanceM,
          scoreM,
        });
      }
    }
    return candidates.sort((first, second) => first.scoreM - second.scoreM);
  }

  /** Returns the best snap of each component that scores less than `radiusM`. */
  function findSnaps(position: Point, radiusM: number): Map<number, Candidate> {
    const applyRules = isInRoadway(position)
      ? applyRoadwayRules
      : applyLinkRules;
    const nearbyObstacles = obstacleSegments.findNear(position, radiusM);
    const findObstacleKinds: ObstacleLookup = (start, end) =>
      nearbyObstacles
        .filter(({from, to}) => doSegmentsIntersect(start, end, from, to))
        .map(({lineIndex}) => obstacles[lineIndex].kind);
    const snaps = new Map<number, Candidate>();
    for (const candidate of findCandidates(position, radiusM)) {
      const component = components[candidate.edgeIndex];
      const maxScoreM = snaps.get(component)?.scoreM ?? radiusM;
      if (candidate.scoreM >= maxScoreM) {
        continue;
      }
      const snap = applyRules(position, candidate, findObstacleKinds);
      if (snap !== null && snap.scoreM < maxScoreM) {
        snaps.set(component, snap);
      }
    }
    return snaps;
  }

  return (start, destination) => {
    for (const radiusM of SEARCH_RADII_M) {
      const destinationSnaps = findSnaps(destination, radiusM);
      const pairs = [...findSnaps(start, radiusM)].flatMap(
        ([component, startSnap]) => {
          const destinationSnap = destinationSnaps.get(component);
          if (!destinationSnap) {
            return [];
          }
          const scoreM = startSnap.scoreM + destinationSnap.scoreM;
          return [{startSnap, destinationSnap, scoreM}];
        },
      );
      const [best] = pairs.sort(
        (first, second) => first.scoreM - second.scoreM,
      );
      if (best) {
        return [
          snapToStairs(start, best.startSnap),
          snapToStairs(destination, best.destinationSnap),
        ];
      }
    }
    return null;
  };
}
