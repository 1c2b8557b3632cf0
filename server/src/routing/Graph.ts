import type {Crossing, LocalizedText, Stairs} from '@gilnoon/domain';

import {type Point, getPlanarBearingDeg} from './plane';

export type EdgeKind =
  | 'sidewalk'
  | 'inferred_sidewalk'
  /** An inferred sidewalk beside a mapped one. It only bridges gaps in the mapped one. */
  | 'redundant_sidewalk'
  /** A short inferred link that attaches the end of a crossing or a path to a sidewalk. */
  | 'connector'
  /** A mapped sidewalk drawn within the tagged lanes of its road, so one of the two is wrong. */
  | 'doubtful_sidewalk'
  /** The inferred platform of a bus stop in the median. */
  | 'platform'
  | 'footway'
  | 'trail'
  | 'indoor'
  | 'shared_street'
  | 'parking_aisle'
  | 'crossing'
  | 'ramp'
  | 'stairs'
  | 'escalator'
  | 'elevator';

/** Only `ground` lines join where they intersect; the others join at shared OSM nodes. */
export type Level = 'ground' | 'separated' | 'underground';

export type Side = 'left' | 'right';

/** The assumed width of a minor street without a surveyed crosswalk. */
export const MINOR_STREET_WIDTH_M = 6;

export interface GraphCrossing extends Omit<
  Crossing,
  'roadName' | 'endsOnIsland'
> {
  roadName: LocalizedText | null;
}

export interface GraphEdge {
  sourceNode: number;
  targetNode: number;
  kind: EdgeKind;
  level: Level;
  name: LocalizedText | null;
  /** For travel from `sourceNode` to `targetNode`, as is `stairs.direction`. */
  roadSide: Side | null;
  stairs: Stairs | null;
  /** Edges of one OSM way share it. */
  wayId: number | null;
  crossing: GraphCrossing | null;
  points: Point[];
  lengthM: number;
}

/** An edge in one direction of travel. */
export interface Traversal {
  edgeIndex: number;
  isReversed: boolean;
}

export interface GraphNode {
  /** The crossing of the minor street whose center line passes through the node. */
  crossing: GraphCrossing | null;
  isElevator: boolean;
  isOnIsland: boolean;
}

export interface Obstacle {
  kind: 'road' | 'railway' | 'water' | 'barrier';
  points: Point[];
}

export interface Graph {
  edges: GraphEdge[];
  /** Only the nodes that have an attribute. */
  nodes: Map<number, GraphNode>;
  obstacles: Obstacle[];
  /** The lanes and medians of the major roads, as polygons of rings. */
  roadway: Point[][][];
}

export type EdgeEnds = Pick<GraphEdge, 'sourceNode' | 'targetNode'>;

/** Node ids are dense and begin at 0, so they index arrays of this length. */
export function getNodeCount(edges: EdgeEnds[]): number {
  return edges.reduce(
    (count, edge) => Math.max(count, edge.sourceNode + 1, edge.targetNode + 1),
    0,
  );
}

export function isStreet({kind}: GraphEdge): boolean {
  return kind === 'shared_street' || kind === 'parking_aisle';
}

/** Returns the bearing of the first segment in the direction of travel. */
export function getInitialBearingDeg(
  {points}: GraphEdge,
  isReversed: boolean,
): number {
  return isReversed
    ? getPlanarBearingDeg(points[points.length - 1], points[points.length - 2])
    : getPlanarBearingDeg(points[0], points[1]);
}
