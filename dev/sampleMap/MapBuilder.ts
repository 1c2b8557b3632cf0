import {type Coordinates, offsetCoordinates, toDegrees} from '@gilnoon/domain';

import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../server/src/import/osm/OsmElement';

/** Meters from a district's origin, along the axes of its street grid. */
export type Point = [x: number, y: number];

export type Rectangle = [
  west: number,
  south: number,
  east: number,
  north: number,
];

export type Name = [ko: string, en: string];

export interface GridFrame {
  origin: Coordinates;
  /** The bearing of the grid's y axis. */
  rotationDeg: number;
}

export function toNameTags([ko, en]: Name, key = 'name'): OsmTags {
  return {[key]: ko, [`${key}:en`]: en};
}

export function toCoordinates(frame: GridFrame, [x, y]: Point): Coordinates {
  const bearingDeg = toDegrees(Math.atan2(x, y)) + frame.rotationDeg;
  return offsetCoordinates(frame.origin, bearingDeg, Math.hypot(x, y));
}

/** Builds the OSM elements of one district. Ways that pass through the same point share its node. */
export class MapBuilder {
  private readonly nodes = new Map<string, {point: Point; node: OsmNode}>();
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  constructor(
    private readonly frame: GridFrame,
    private nextId: number,
  ) {}

  addNode(point: Point, tags?: OsmTags): OsmNode {
    const key = point.join();
    const node: OsmNode = this.nodes.get(key)?.node ?? {
      type: 'node',
      id: this.nextId++,
      ...toCoordinates(this.frame, point),
    };
    if (tags) {
      node.tags = {...node.tags, ...tags};
    }
    this.nodes.set(key, {point, node});
    return node;
  }

  /** Adds a way through `points`, and through every existing node that lies between two of them. */
  addWay(points: Point[], tags: OsmTags): void {
    const vertices = points.flatMap((point, index) =>
      index === 0
        ? [point]
        : [...this.findPointsBetween(points[index - 1], point), point],
    );
    const refs = vertices.map(vertex => this.addNode(vertex).id);
    this.ways.push({type: 'way', id: this.nextId++, refs, tags});
  }

  addArea([west, south, east, north]: Rectangle, tags: OsmTags): void {
    // prettier-ignore
    this.addWay([[west, south], [east, south], [east, north], [west, north], [west, south]], tags);
  }

  addRelation(nodes: OsmNode[], tags: OsmTags): void {
    const members = nodes.map(({type, id}) => ({type, ref: id, role: ''}));
    this.relations.push({type: 'relation', id: this.nextId++, members, tags});
  }

  getElements(): OsmElement[] {
    const nodes = [...this.nodes.values()].map(({node}) => node);
    return [...nodes, ...this.ways, ...this.relations];
  }

  private findPointsBetween([fromX, fromY]: Point, [toX, toY]: Point): Point[] {
    const [deltaX, deltaY] = [toX - fromX, toY - fromY];
    const getFraction = ([x, y]: Point): number =>
      ((x - fromX) * deltaX + (y - fromY) * deltaY) /
      (deltaX ** 2 + deltaY ** 2);
    const points: Point[] = [];
    for (const {point} of this.nodes.values()) {
      const isCollinear =
        (point[0] - fromX) * deltaY === (point[1] - fromY) * deltaX;
      if (isCollinear && getFraction(point) > 0 && getFraction(point) < 1) {
        points.push(point);
      }
    }
    return points.sort(
      (first, second) => getFraction(first) - getFraction(second),
    );
  }
}
