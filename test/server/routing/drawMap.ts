import {type Coordinates, offsetCoordinates} from '@gilnoon/domain';

import type {
  OsmElement,
  OsmTags,
} from '../../../server/src/import/osm/OsmElement';

/** A character is about twice as high as it is wide, so a drawing looks like its map. */
const COLUMN_WIDTH_M = 5;
const ROW_HEIGHT_M = 10;
/** The top left corner of every drawing, inside the Gangnam service area. */
const ORIGIN = {lat: 37.499, lon: 127.026};

export interface MapDrawing {
  /** Each letter or digit is a point, and north is up. Other characters are decoration. */
  grid: string;
  /** Keyed by the names of the way's nodes, in order. */
  ways: Record<string, OsmTags>;
  nodes?: Record<string, OsmTags>;
  /** Keyed by the keys of the member ways, separated by spaces. */
  relations?: Record<string, OsmTags>;
}

export interface DrawnMap {
  points: Record<string, Coordinates>;
  elements: OsmElement[];
}

export function drawMap({
  grid,
  ways,
  nodes = {},
  relations = {},
}: MapDrawing): DrawnMap {
  const points: DrawnMap['points'] = {};
  grid.split('\n').forEach((line, row) => {
    const rowStart = offsetCoordinates(ORIGIN, 180, row * ROW_HEIGHT_M);
    for (const {0: name, index: column} of line.matchAll(/[A-Za-z0-9]/g)) {
      points[name] = offsetCoordinates(rowStart, 90, column * COLUMN_WIDTH_M);
    }
  });
  const getNodeId = (name: string): number => name.charCodeAt(0);
  const elements = [
    ...Object.entries(points).map(([name, position]): OsmElement => ({
      type: 'node',
      id: getNodeId(name),
      ...position,
      tags: nodes[name],
    })),
    ...Object.entries(ways).map(([names, tags], index): OsmElement => ({
      type: 'way',
      id: index + 1,
      refs: [...names].map(getNodeId),
      tags,
    })),
    ...Object.entries(relations).map(([wayKeys, tags], index): OsmElement => ({
      type: 'relation',
      id: index + 1,
      members: wayKeys.split(' ').map(wayKey => ({
        type: 'way',
        ref: Object.keys(ways).indexOf(wayKey) + 1,
        role: 'outer',
      })),
      tags,
    })),
  ];
  return {points, elements};
}
