import type {ClientBase} from 'pg';

import type {LocalizedText, Stairs} from '@gilnoon/domain';

import {toEnglishStreetName} from '../text/toEnglishName';
import type {
  Graph,
  GraphCrossing,
  GraphEdge,
  GraphNode,
  Obstacle,
} from './Graph';
import {type Point, getPlanarLengthM, toPoint} from './plane';

interface NamedRow {
  name: string | null;
  nameEn: string | null;
}
type GeoJsonLine = [lon: number, lat: number][];
interface LineRow {
  coordinates: GeoJsonLine;
}
interface PolygonRow {
  coordinates: GeoJsonLine[];
}
type CrossingRow = Omit<GraphCrossing, 'roadName'> & NamedRow & {id: number};
type NodeRow = Omit<GraphNode, 'crossing'> & {
  id: number;
  crossingId: number | null;
};
type EdgeRow = Pick<
  GraphEdge,
  'sourceNode' | 'targetNode' | 'kind' | 'level' | 'roadSide' | 'wayId'
> &
  Omit<Stairs, 'isEscalator'> &
  NamedRow &
  LineRow & {crossingId: number | null};

const COORDINATES = `ST_AsGeoJSON(geom, 8)::json->'coordinates' AS coordinates`;

const SELECT_CROSSINGS = `
  SELECT id, kind, road_name AS name, road_name_en AS "nameEn", length_m AS "lengthM", has_signal AS "hasSignal",
    has_audible_signal AS "hasAudibleSignal", has_tactile_paving AS "hasTactilePaving"
  FROM graph_crossing`;
/** PostGIS sorts geometries along a Hilbert curve, so edges that are near on the map are near in memory. */
const SELECT_EDGES = `
  SELECT source_node AS "sourceNode", target_node AS "targetNode", kind, level, name, name_en AS "nameEn",
    road_side AS "roadSide", incline AS direction, step_count AS "stepCount", has_handrail AS "hasHandrail",
    way_id::float8 AS "wayId", crossing_id AS "crossingId", ${COORDINATES}
  FROM graph_edge ORDER BY geom, id`;
const SELECT_NODES = `
  SELECT id, crossing_id AS "crossingId", is_elevator AS "isElevator", is_on_island AS "isOnIsland" FROM graph_node`;
const SELECT_OBSTACLES = `SELECT kind, ${COORDINATES} FROM graph_obstacle`;
const SELECT_ROADWAY = `SELECT ${COORDINATES} FROM graph_roadway`;

function toPoints(coordinates: GeoJsonLine): Point[] {
  return coordinates.map(([lon, lat]) => toPoint({lat, lon}));
}

/** Equal names share one object, so they can be compared by identity. */
function createNameInterner(): (row: NamedRow) => LocalizedText | null {
  const names = new Map<string, LocalizedText>();
  return ({name, nameEn}) => {
    if (name === null) {
      return null;
    }
    const text = names.get(name) ?? {
      ko: name,
      en: nameEn ?? toEnglishStreetName(name),
    };
    names.set(name, text);
    return text;
  };
}

/** Equal strings share one instance, so that comparing them is a pointer check. `pg` allocates one per row. */
function createStringInterner(): <Value extends string | null>(
  value: Value,
) => Value {
  const values = new Map<string | null, string | null>();
  return <Value extends string | null>(value: Value): Value => {
    if (!values.has(value)) {
      values.set(value, value);
    }
    return values.get(value) as Value;
  };
}

/** Indexes nodes in the order of first use, which gives them the memory locality of their edges. */
function createNodeIndexer(): (id: number) => number {
  const indexes = new Map<number, number>();
  return id => {
    if (!indexes.has(id)) {
      indexes.set(id, indexes.size);
    }
    return indexes.get(id)!;
  };
}

function toStairs({
  kind,
  direction,
  stepCount,
  hasHandrail,
}: EdgeRow): Stairs | null {
  const isEscalator = kind === 'escalator';
  return kind === 'stairs' || isEscalator
    ? {direction, stepCount, hasHandrail, isEscalator}
    : null;
}

export async function readGraph(client: ClientBase): Promise<Graph> {
  const internName = createNameInterner();
  const internString = createStringInterner();
  const getNodeIndex = createNodeIndexer();
  const crossings = new Map<number | null, GraphCrossing>();
  for (const row of (await client.query<CrossingRow>(SELECT_CROSSINGS)).rows) {
    const {id, name, nameEn, ...attributes} = row;
    crossings.set(id, {...attributes, roadName: internName({name, nameEn})});
  }

  const edges = (await client.query<EdgeRow>(SELECT_EDGES)).rows.map(
    (row): GraphEdge => {
      const points = toPoints(row.coordinates);
      return {
        sourceNode: getNodeIndex(row.sourceNode),
        targetNode: getNodeIndex(row.targetNode),
        kind: internString(row.kind),
        level: internString(row.level),
        name: internName(row),
        roadSide: internString(row.roadSide),
        stairs: toStairs(row),
        wayId: row.wayId,
        crossing: crossings.get(row.crossingId) ?? null,
        points,
        lengthM: getPlanarLengthM(points),
      };
    },
  );

  const nodes = new Map<number, GraphNode>();
  for (const {id, crossingId, ...attributes} of (
    await client.query<NodeRow>(SELECT_NODES)
  ).rows) {
    nodes.set(getNodeIndex(id), {
      ...attributes,
      crossing: crossings.get(crossingId) ?? null,
    });
  }

  const obstacleRows = (
    await client.query<Pick<Obstacle, 'kind'> & LineRow>(SELECT_OBSTACLES)
  ).rows;
  const roadwayRows = (await client.query<PolygonRow>(SELECT_ROADWAY)).rows;
  return {
    edges,
    nodes,
    obstacles: obstacleRows.map(row => ({
      kind: row.kind,
      points: toPoints(row.coordinates),
    })),
    roadway: roadwayRows.map(row => row.coordinates.map(toPoints)),
  };
}
