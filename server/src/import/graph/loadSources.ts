import type {ClientBase} from 'pg';

import {
  type Coordinates,
  SERVICE_AREAS,
  getPolygonRings,
} from '@gilnoon/domain';

import type {ImportContext} from '../ImportContext';
import type {OsmTags} from '../osm/OsmElement';
import {SELECT_BUILDINGS} from './buildings';
import {classifyCrosswalk} from './classifyCrosswalk';
import {classifyPath, isImpassableLine, isImpassableNode} from './classifyPath';
import {classifyRoad, hasTag, isTunnel} from './classifyRoad';
import {METRIC_SRID, indexGeometry} from './sqlFunctions';

/** A route may leave the service areas by this much, to reach a crosswalk or a bridge. */
const MARGIN_M = 400;
/** Sources are read this much beyond the margin, so that no edge lies beside a road that was not read. */
const CONTEXT_M = 50;

const RAILWAY_CLASSES = [
  'rail',
  'subway',
  'light_rail',
  'narrow_gauge',
  'tram',
];
const WATERWAY_CLASSES = ['river', 'stream', 'canal', 'riverbank'];

const CREATE_REGION = `
  CREATE TEMP TABLE walk_region AS
  SELECT geom, ST_Transform(ST_Buffer(geom, ${CONTEXT_M}), 4326) AS source_extent
  FROM ST_Buffer(ST_Transform(ST_GeomFromGeoJSON($1), ${METRIC_SRID}), ${MARGIN_M}) AS geom`;

const SELECT_OSM = `
  CREATE TEMP TABLE walk_way AS
  WITH water_member AS (
    SELECT (member->>'ref')::bigint AS id
    FROM osm_relation, jsonb_array_elements(members) AS member
    WHERE tags->>'natural' = 'water' AND member->>'type' = 'way'
  )
  SELECT id, node_ids, ST_Transform(way.geom, ${METRIC_SRID}) AS geom,
    coalesce(tags->>'name:ko', tags->>'name') AS name, tags->>'name:en' AS name_en,
    CASE WHEN id IN (SELECT id FROM water_member) THEN tags || '{"natural": "water"}' ELSE tags END AS tags
  FROM osm_way AS way
  WHERE ST_Intersects((SELECT source_extent FROM walk_region), way.geom)
    AND (tags ?| '{highway,barrier,railway,waterway,natural,building}' OR id IN (SELECT id FROM water_member));
  ALTER TABLE walk_way ADD PRIMARY KEY (id);
  ${indexGeometry('walk_way')}

  CREATE TEMP TABLE walk_point AS
  SELECT id, tags, ST_Transform(geom, ${METRIC_SRID}) AS geom
  FROM osm_node
  WHERE (tags ?| '{barrier,crossing}' OR tags->>'highway' IN ('crossing', 'elevator'))
    AND ST_Intersects((SELECT source_extent FROM walk_region), geom);
  ${indexGeometry('walk_point')}`;

const CROSSWALK_COLUMNS =
  '"isMarked" boolean, "hasSignal" boolean, "hasAudibleSignal" boolean, "hasTactilePaving" boolean';

interface TaggedRow {
  id: string;
  tags: OsmTags;
}

function classifyObstacle(tags: OsmTags): {kind: string} | null {
  const isOffGround = isTunnel(tags) || hasTag(tags, 'bridge');
  if (isImpassableLine(tags)) {
    return {kind: 'barrier'};
  }
  if (RAILWAY_CLASSES.includes(tags.railway) && !isOffGround) {
    return {kind: 'railway'};
  }
  const isWater =
    tags.natural === 'water' || WATERWAY_CLASSES.includes(tags.waterway);
  return isWater && !isOffGround ? {kind: 'water'} : null;
}

function classifyRows(
  rows: TaggedRow[],
  classify: (tags: OsmTags) => object | null,
): string {
  return JSON.stringify(
    rows.flatMap(({id, tags}) => {
      const attributes = classify(tags);
      return attributes ? [{id, ...attributes}] : [];
    }),
  );
}

async function loadWays(client: ClientBase): Promise<void> {
  const {rows} = await client.query<TaggedRow>(
    `SELECT id, tags FROM walk_way WHERE tags ?| '{highway,barrier,railway,waterway,natural}'`,
  );
  await client.query(
    `CREATE TEMP TABLE walk_road AS
    SELECT id, name, name_en, node_ids, geom, structure, "laneCount" AS lane_count,
      "isLaneCountTagged" AS is_lane_count_tagged, "isOneWay" AS is_one_way, "isLink" AS is_link,
      "allowsLeftSidewalk" AS allows_left_sidewalk, "allowsRightSidewalk" AS allows_right_sidewalk,
      "hasTaggedSidewalk" AS has_tagged_sidewalk
    FROM json_to_recordset($1) AS road (id bigint, structure text, "laneCount" integer, "isLaneCountTagged" boolean,
      "isOneWay" boolean, "isLink" boolean, "allowsLeftSidewalk" boolean, "allowsRightSidewalk" boolean,
      "hasTaggedSidewalk" boolean)
    JOIN walk_way USING (id)`,
    [classifyRows(rows, classifyRoad)],
  );
  await client.query(
    `CREATE TEMP TABLE walk_path_way AS
    SELECT id, name, name_en, node_ids, geom, kind, level, "isWalkable" AS is_walkable, incline,
      "stepCount" AS step_count, "hasHandrail" AS has_handrail, kind IN ('shared_street', 'parking_aisle') AS is_street
    FROM json_to_recordset($1) AS path (id bigint, kind text, level text, "isWalkable" boolean, incline text,
      "stepCount" integer, "hasHandrail" boolean)
    JOIN walk_way USING (id)`,
    [
      classifyRows(rows, tags =>
        classifyRoad(tags) ? null : classifyPath(tags),
      ),
    ],
  );
  await client.query(
    `CREATE TEMP TABLE walk_obstacle AS
    SELECT kind, ST_Subdivide(geom, 16) AS geom
    FROM json_to_recordset($1) AS obstacle (id bigint, kind text) JOIN walk_way USING (id)`,
    [classifyRows(rows, classifyObstacle)],
  );
}

async function loadClosedGates(client: ClientBase): Promise<void> {
  const {rows} = await client.query<TaggedRow>(
    `SELECT id, tags FROM walk_point WHERE tags ? 'barrier'`,
  );
  await client.query(
    `INSERT INTO walk_obstacle (kind, geom) SELECT 'closed_gate', geom FROM walk_point WHERE id = ANY($1)`,
    [rows.filter(row => isImpassableNode(row.tags)).map(row => row.id)],
  );
}

/** Converts GeoJSON in the column `geojson` and keeps the rows within the region. */
const PROJECT_GEOJSON = `
  ST_GeomFromGeoJSON(geojson) AS source_geom, ST_Transform(source_geom, ${METRIC_SRID}) AS geom
  WHERE ST_Intersects((SELECT source_extent FROM walk_region), source_geom)`;

function toGeoJson(vertices: Coordinates[]): object {
  const coordinates = vertices.map(({lat, lon}) => [lon, lat]);
  return coordinates.length === 1
    ? {type: 'Point', coordinates: coordinates[0]}
    : {type: 'LineString', coordinates};
}

async function loadCrosswalks({
  client,
  openData,
}: ImportContext): Promise<void> {
  await client.query(`
    CREATE TEMP TABLE walk_crosswalk (
      id serial, source text, is_marked boolean, has_signal boolean, has_audible_signal boolean,
      has_tactile_paving boolean, geom geometry)`);
  const insert = `
    INSERT INTO walk_crosswalk (is_marked, has_signal, has_audible_signal, has_tactile_paving, source, geom)
    SELECT "isMarked", "hasSignal", "hasAudibleSignal", "hasTactilePaving"`;

  const osmSelections = {
    walk_way: `id IN (SELECT id FROM walk_path_way WHERE kind = 'crossing' AND level <> 'underground')`,
    walk_point: `(tags->>'highway' = 'crossing' OR tags ? 'crossing') AND NOT tags ? 'railway'`,
  };
  for (const [table, condition] of Object.entries(osmSelections)) {
    const {rows} = await client.query<TaggedRow>(
      `SELECT id, tags FROM ${table} WHERE ${condition}`,
    );
    await client.query(
      `${insert}, 'osm', geom
      FROM json_to_recordset($1) AS crosswalk (id bigint, ${CROSSWALK_COLUMNS}) JOIN ${table} USING (id) ORDER BY id`,
      [classifyRows(rows, classifyCrosswalk)],
    );
  }

  const cityRows = openData.crosswalks.map(({vertices, ...attributes}) => ({
    ...attributes,
    isMarked: true,
    geojson: toGeoJson(vertices),
  }));
  await client.query(
    `${insert}, 'city', geom
    FROM json_to_recordset($1) AS crosswalk (geojson json, ${CROSSWALK_COLUMNS}), ${PROJECT_GEOJSON}`,
    [JSON.stringify(cityRows)],
  );
}

async function loadCityPoints(
  client: ClientBase,
  table: string,
  positions: Coordinates[],
): Promise<void> {
  await client.query(
    `CREATE TEMP TABLE ${table} AS SELECT DISTINCT geom FROM json_array_elements($1) AS geojson, ${PROJECT_GEOJSON}`,
    [JSON.stringify(positions.map(position => toGeoJson([position])))],
  );
}

/**
 * Copies what lies within the margin of the active service areas into temporary tables:
 * `walk_road`, `walk_path_way`, `walk_point`, `walk_building_outline`, `walk_building`,
 * `walk_obstacle`, `walk_crosswalk`, `walk_audible_signal` and `walk_city_elevator`.
 */
export async function loadSources(context: ImportContext): Promise<void> {
  const {client, openData} = context;
  const geometries = SERVICE_AREAS.filter(area => area.active).map(area => ({
    type: 'Polygon',
    coordinates: getPolygonRings(area),
  }));
  await client.query(CREATE_REGION, [
    JSON.stringify({type: 'GeometryCollection', geometries}),
  ]);
  await client.query(SELECT_OSM);
  await client.query(SELECT_BUILDINGS);
  await loadWays(client);
  await loadClosedGates(client);
  await loadCrosswalks(context);
  await loadCityPoints(client, 'walk_audible_signal', openData.audibleSignals);
  await loadCityPoints(client, 'walk_city_elevator', openData.elevators);
  await client.query(
    [
      'walk_road',
      'walk_path_way',
      'walk_obstacle',
      'walk_crosswalk',
      'walk_audible_signal',
      'walk_city_elevator',
    ]
      .map(indexGeometry)
      .join(''),
  );
}
