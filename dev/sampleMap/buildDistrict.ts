import type {OsmElement, OsmTags} from '../../server/src/import/osm/OsmElement';
import {
  type GridFrame,
  MapBuilder,
  type Point,
  type Rectangle,
} from './MapBuilder';
import {type StreetGrid, addStreetGrid, listBlocks} from './streetGrid';

export type TaggedPoint = [point: Point, tags: OsmTags];

export interface District extends GridFrame {
  /** The first element id; the ranges of two districts must not overlap. */
  firstId: number;
  grid: StreetGrid;
  /** Places mapped as nodes, and tagged nodes of `paths`. */
  nodes: TaggedPoint[];
  /** Named buildings and parks. Each entrance lies on the outline. */
  areas: {bounds: Rectangle; tags: OsmTags; entrances?: TaggedPoint[]}[];
  /** Footways inside the blocks. */
  paths: {points: Point[]; tags: OsmTags}[];
  station: {node: TaggedPoint; exits: TaggedPoint[]};
}

const BUILDING_SETBACK_M = 4;
const BUILDING_GAP_M = 4;

/** Where a block is divided into lots, as fractions of its sides. Blocks take the patterns in turn. */
const LOT_PATTERNS = [
  {columns: [0, 0.3, 0.62, 1], rows: [0, 0.45, 1]},
  {columns: [0, 0.55, 1], rows: [0, 0.3, 0.68, 1]},
  {columns: [0, 0.24, 0.5, 0.78, 1], rows: [0, 0.56, 1]},
  {columns: [0, 0.4, 1], rows: [0, 0.6, 1]},
  {columns: [0, 0.38, 0.7, 1], rows: [0, 0.34, 0.64, 1]},
];

function divideRange(
  startM: number,
  endM: number,
  fractions: number[],
): [number, number][] {
  const firstM = startM + BUILDING_SETBACK_M;
  const lengthM = endM - BUILDING_SETBACK_M + BUILDING_GAP_M - firstM;
  const offsetsM = fractions.map(fraction =>
    Math.round(firstM + fraction * lengthM),
  );
  return offsetsM
    .slice(1)
    .map((offsetM, index) => [offsetsM[index], offsetM - BUILDING_GAP_M]);
}

function listLots(grid: StreetGrid): Rectangle[] {
  return listBlocks(grid).flatMap(
    ({bounds: [west, south, east, north]}, index) => {
      const {columns, rows} = LOT_PATTERNS[index % LOT_PATTERNS.length];
      return divideRange(west, east, columns).flatMap(([left, right]) =>
        divideRange(south, north, rows).map(([bottom, top]): Rectangle => [
          left,
          bottom,
          right,
          top,
        ]),
      );
    },
  );
}

function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}

export function buildDistrict(district: District): OsmElement[] {
  const {grid, nodes, areas, paths, station} = district;
  const builder = new MapBuilder(district, district.firstId);
  const addNode = (node: TaggedPoint): ReturnType<MapBuilder['addNode']> =>
    builder.addNode(...node);

  nodes.forEach(addNode);
  builder.addRelation([station.node, ...station.exits].map(addNode), {
    type: 'public_transport',
    public_transport: 'stop_area',
    name: station.node[1].name,
  });
  for (const {bounds, tags, entrances = []} of areas) {
    entrances.forEach(addNode);
    builder.addArea(bounds, tags);
  }
  for (const {points, tags} of paths) {
    builder.addWay(points, tags);
  }
  addStreetGrid(builder, grid);
  for (const lot of listLots(grid)) {
    if (!areas.some(({bounds}) => isOverlapping(bounds, lot))) {
      builder.addArea(lot, {building: 'yes'});
    }
  }
  return builder.getElements();
}
