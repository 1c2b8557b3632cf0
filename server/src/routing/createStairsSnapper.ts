import type {GraphEdge} from './Graph';
import {SegmentIndex} from './SegmentIndex';
import type {Snap} from './Snap';
import {type Point, getPlanarDistanceM, projectOntoSegment} from './plane';

/** A link this near the center line of a flight is on it. */
const STAIRS_HALF_WIDTH_M = 1.2;
/** A link that follows a flight for less than this only touches it. */
const MIN_OVERLAP_M = 2;

/**
 * A link has no hazard steps. Where the link from `snap` to `position` would run along a flight of
 * stairs, the returned function moves the snap onto that flight, so that the route announces it.
 */
export function createStairsSnapper(
  edges: GraphEdge[],
  components: ArrayLike<number>,
): (position: Point, snap: Snap) => Snap {
  const stairSegments = new SegmentIndex(
    edges.map(({stairs, level, points}) =>
      stairs && level !== 'underground' ? points : [],
    ),
  );
  return (position, snap) => {
    if (!snap.isLinked) {
      return snap;
    }
    const isOnLink = (point: Point): boolean =>
      getPlanarDistanceM(
        point,
        projectOntoSegment(point, snap.point, position),
      ) <= STAIRS_HALF_WIDTH_M;
    const stairSnaps = stairSegments
      .findNear(position, getPlanarDistanceM(position, snap.point))
      .flatMap(({lineIndex, pointIndex, from, to}): Snap[] => {
        const entry = projectOntoSegment(snap.point, from, to);
        const exit = projectOntoSegment(position, from, to);
        const isUnderLink =
          components[lineIndex] === components[snap.edgeIndex] &&
          isOnLink(entry) &&
          isOnLink(exit) &&
          getPlanarDistanceM(entry, exit) >= MIN_OVERLAP_M;
        return isUnderLink
          ? [{edgeIndex: lineIndex, pointIndex, point: exit, isLinked: true}]
          : [];
      });
    stairSnaps.sort(
      (first, second) =>
        getPlanarDistanceM(position, first.point) -
        getPlanarDistanceM(position, second.point),
    );
    return stairSnaps[0] ?? snap;
  };
}
