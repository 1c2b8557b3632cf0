import type {OsmTags} from '../../server/src/import/osm/OsmElement';
import {
  type MapBuilder,
  type Name,
  type Point,
  type Rectangle,
  toNameTags,
} from './MapBuilder';

/** The tags of each kind of crossing. */
const CROSSING_TAGS = {
  audibleSignal: {
    crossing: 'traffic_signals',
    'traffic_signals:sound': 'yes',
    tactile_paving: 'yes',
  },
  signal: {crossing: 'traffic_signals'},
  marked: {crossing: 'uncontrolled', 'crossing:markings': 'zebra'},
  unmarked: {crossing: 'unmarked'},
} satisfies Record<string, OsmTags>;

/** `sidewalkOffsetM` is the distance from the center line to each sidewalk. */
const STREET_CLASSES = {
  avenue: {sidewalkOffsetM: 14, tags: {highway: 'primary', lanes: '6'}},
  road: {sidewalkOffsetM: 7, tags: {highway: 'tertiary', lanes: '2'}},
  lane: {sidewalkOffsetM: 4, tags: {highway: 'residential'}},
};

export interface Street {
  /** The x of a north-south street, or the y of an east-west street. */
  offsetM: number;
  streetClass: keyof typeof STREET_CLASSES;
  crossing: keyof typeof CROSSING_TAGS;
  name: Name;
}

/** Each list is in ascending order of `offsetM`. */
export interface StreetGrid {
  northSouth: Street[];
  eastWest: Street[];
}

/** Returns the offsets of the sidewalks on both sides of `street`, the lower one first. */
function getSidewalkOffsetsM({offsetM, streetClass}: Street): [number, number] {
  const {sidewalkOffsetM} = STREET_CLASSES[streetClass];
  return [offsetM - sidewalkOffsetM, offsetM + sidewalkOffsetM];
}

interface Block {
  /** The rectangle that the block's sidewalks form. */
  bounds: Rectangle;
  streets: [west: Street, south: Street, east: Street, north: Street];
}

export function listBlocks({northSouth, eastWest}: StreetGrid): Block[] {
  return northSouth.slice(1).flatMap((east, column) =>
    eastWest.slice(1).map((north, row): Block => {
      const [west, south] = [northSouth[column], eastWest[row]];
      return {
        bounds: [
          getSidewalkOffsetsM(west)[1],
          getSidewalkOffsetsM(south)[1],
          getSidewalkOffsetsM(east)[0],
          getSidewalkOffsetsM(north)[0],
        ],
        streets: [west, south, east, north],
      };
    }),
  );
}

/** Sidewalks run counterclockwise around their block, so the street is on their right. */
function addSidewalks(builder: MapBuilder, {bounds, streets}: Block): void {
  const [west, south, east, north] = bounds;
  // prettier-ignore
  const corners: Point[] = [[west, north], [west, south], [east, south], [east, north], [west, north]];
  streets.forEach((street, index) =>
    builder.addWay(corners.slice(index, index + 2), {
      highway: 'footway',
      footway: 'sidewalk',
      ...toNameTags(street.name, 'street:name'),
    }),
  );
}

/** Adds the crossings of `street` at both sidewalks of each of `crossStreets`. */
function addCrossings(
  builder: MapBuilder,
  street: Street,
  crossStreets: Street[],
  toPoint: (acrossM: number, alongM: number) => Point,
): void {
  const tags = CROSSING_TAGS[street.crossing];
  // The outer sides of the grid's outermost streets have no sidewalk.
  for (const alongM of crossStreets.flatMap(getSidewalkOffsetsM).slice(1, -1)) {
    builder.addNode(toPoint(street.offsetM, alongM), {
      highway: 'crossing',
      ...tags,
    });
    builder.addWay(
      getSidewalkOffsetsM(street).map(acrossM => toPoint(acrossM, alongM)),
      {
        highway: 'footway',
        footway: 'crossing',
        ...tags,
        ...toNameTags(street.name, 'street:name'),
      },
    );
  }
}

function addParallelStreets(
  builder: MapBuilder,
  streets: Street[],
  crossStreets: Street[],
  toPoint: (acrossM: number, alongM: number) => Point,
): void {
  for (const street of streets.slice(1, -1)) {
    addCrossings(builder, street, crossStreets, toPoint);
  }
  for (const {offsetM, streetClass, name} of streets) {
    builder.addWay(
      crossStreets.map(crossStreet => toPoint(offsetM, crossStreet.offsetM)),
      {
        ...STREET_CLASSES[streetClass].tags,
        sidewalk: 'separate',
        ...toNameTags(name),
      },
    );
  }
}

/** Adds the streets, sidewalks and crossings. Add paths first, so that the sidewalks pass through their nodes. */
export function addStreetGrid(builder: MapBuilder, grid: StreetGrid): void {
  addParallelStreets(builder, grid.northSouth, grid.eastWest, (x, y) => [x, y]);
  addParallelStreets(builder, grid.eastWest, grid.northSouth, (y, x) => [x, y]);
  for (const block of listBlocks(grid)) {
    addSidewalks(builder, block);
  }
}
