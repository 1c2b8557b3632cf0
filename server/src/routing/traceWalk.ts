import type {Graph, GraphEdge, GraphNode, Traversal} from './Graph';
import {Polyline} from './Polyline';
import type {Snap} from './Snap';
import type {Branch, BranchLookup} from './createBranchLookup';
import type {Point} from './plane';

/** The walked part of one edge. */
export interface Leg {
  edge: GraphEdge;
  isReversed: boolean;
  startM: number;
  endM: number;
  /** The attributes of the node at `endM`. Null on the last leg, which ends within its edge. */
  endNode: GraphNode | null;
  /** The shared streets that branch off at `endM`. */
  branches: Branch[];
}

/** A route's geometry. The links from the start and to the destination lie before the first leg and after the last. */
export interface Walk {
  polyline: Polyline;
  legs: Leg[];
  /** True when the destination lies in the roadway, so the walk ends on the path beside it. */
  endsBesideRoadway: boolean;
}

export interface SnappedPosition {
  position: Point;
  snap: Snap;
}

/** Returns the vertices of the edge that lie after `entry` and before `exit` in the direction of travel. */
function getVerticesBetween(
  {points}: GraphEdge,
  isReversed: boolean,
  entry: Snap | null,
  exit: Snap | null,
): Point[] {
  const [lower, upper] = isReversed ? [exit, entry] : [entry, exit];
  const vertices = points.slice(
    lower ? lower.pointIndex + 1 : 0,
    upper ? upper.pointIndex + 1 : points.length,
  );
  return isReversed ? vertices.reverse() : vertices;
}

export function traceWalk(
  graph: Graph,
  findBranches: BranchLookup,
  path: Traversal[],
  start: SnappedPosition,
  destination: SnappedPosition,
): Walk {
  const polyline = new Polyline(
    start.snap.isLinked ? start.position : start.snap.point,
  );
  polyline.appendPoint(start.snap.point);
  const legs = path.map(({edgeIndex, isReversed}, index): Leg => {
    const edge = graph.edges[edgeIndex];
    const entry = index === 0 ? start.snap : null;
    const exit = index === path.length - 1 ? destination.snap : null;
    const startM = polyline.lengthM;
    getVerticesBetween(edge, isReversed, entry, exit).forEach(point =>
      polyline.appendPoint(point),
    );
    if (exit) {
      polyline.appendPoint(exit.point);
    }
    const endNode = exit
      ? null
      : (graph.nodes.get(isReversed ? edge.sourceNode : edge.targetNode) ??
        null);
    const branches = exit ? [] : findBranches(path[index], path[index + 1]);
    return {
      edge,
      isReversed,
      startM,
      endM: polyline.lengthM,
      endNode,
      branches,
    };
  });
  if (destination.snap.isLinked) {
    polyline.appendPoint(destination.position);
  }
  return {polyline, legs, endsBesideRoadway: !destination.snap.isLinked};
}
