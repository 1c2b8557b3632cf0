import type {ClientBase} from 'pg';

import type {Coordinates} from '@gilnoon/domain';

import type {OsmTags} from '../osm/OsmElement';
import {PLACE_TAG_KEYS} from './classifyTags';
import type {Bounds} from './geometry';
import {getPaddedRegion, type Tile, TILE_SIZE_DEG} from './tiles';

/** Closed rings of [lon, lat]. A point is inside when an odd number of them contain it. */
export type Rings = [number, number][][];

export interface OsmFeature extends Coordinates {
  /** "n", "w" or "r" and the element's id. */
  id: string;
  tags: OsmTags;
  rings: Rings | null;
  bounds: Bounds | null;
}

export interface StationFeature extends OsmFeature {
  /** The names of the `stop_area` relations that contain it. */
  stopAreaNames: string[];
}

interface FeatureRow extends Coordinates {
  id: string;
  tags: OsmTags;
  polygon: {coordinates: Rings[]} | null;
}

const TAG_KEYS = `'{${PLACE_TAG_KEYS.join(',')}}'::text[]`;
const IS_STATION_PART = `(tags->>'railway' IN ('station', 'halt', 'subway_entrance', 'train_station_entrance')
  OR tags->>'highway' = 'elevator')`;
const IS_FEATURE = `(tags ?| ${TAG_KEYS} OR tags->>'highway' = 'bus_stop' OR ${IS_STATION_PART})`;

// An anonymous building matters only as the owner of a door or the container of a toilet.
const STAGE_FEATURES = `
  CREATE TEMP TABLE building_probe AS
  SELECT geom FROM osm_node WHERE tags ? 'entrance' OR tags->>'amenity' = 'toilets'
  UNION ALL
  SELECT ST_Expand(geom, 0.0002) FROM surveyed_position;
  CREATE INDEX ON building_probe USING gist (geom);
  ANALYZE building_probe;

  CREATE TEMP TABLE osm_feature AS
  SELECT id, tags, geom, ST_Y(point) AS lat, ST_X(point) AS lon
  FROM (
    SELECT 'n' || id AS id, tags, geom FROM osm_node WHERE ${IS_FEATURE} OR tags ? 'entrance'
    UNION ALL
    SELECT 'w' || id, tags,
      CASE WHEN ST_IsClosed(geom) AND ST_NPoints(geom) >= 4 THEN ST_MakePolygon(geom) ELSE geom END
    FROM osm_way
    WHERE ${IS_FEATURE} AND (
      tags ?| '{name,name:ko,brand,addr:housename,addr:housenumber,amenity,shop,highway}'
      OR EXISTS (SELECT FROM building_probe WHERE building_probe.geom && osm_way.geom)
    )
    UNION ALL
    -- The rings of a multipolygon that the extract cuts do not close: it stays a set of lines.
    SELECT 'r' || id, tags, CASE WHEN NOT ST_IsEmpty(area) THEN area ELSE lines END
    FROM osm_relation,
    LATERAL (
      SELECT ST_UnaryUnion(ST_Collect(osm_way.geom)) AS lines
      FROM jsonb_to_recordset(members) AS member (type text, ref bigint)
      JOIN osm_way ON member.type = 'way' AND osm_way.id = member.ref
    ) AS boundary,
    ST_BuildArea(lines) AS area
    WHERE tags->>'type' = 'multipolygon' AND ${IS_FEATURE}
  ) AS feature,
  ST_PointOnSurface(geom) AS point
  WHERE NOT ST_IsEmpty(point);
  CREATE INDEX ON osm_feature USING gist (geom);
  ANALYZE osm_feature (geom);

  DROP TABLE surveyed_position, building_probe`;

const FEATURE_COLUMNS = `id, tags, lat, lon,
  CASE WHEN ST_Dimension(geom) = 2 THEN ST_AsGeoJSON(ST_Multi(geom), 7)::json END AS polygon`;

/** Creates the temporary table `osm_feature` from the staged elements. */
export async function stageFeatures(
  client: ClientBase,
  surveyedPositions: Coordinates[],
): Promise<void> {
  await client.query(
    `CREATE TEMP TABLE surveyed_position AS
    SELECT ST_Point(lon, lat, 4326) AS geom FROM unnest($1::float8[], $2::float8[]) AS door (lat, lon)`,
    [
      surveyedPositions.map(({lat}) => lat),
      surveyedPositions.map(({lon}) => lon),
    ],
  );
  await client.query(STAGE_FEATURES);
}

export async function readFeatureTiles(client: ClientBase): Promise<Tile[]> {
  const {rows} = await client.query<Tile>(
    'SELECT DISTINCT floor(lat / $1) AS row, floor(lon / $1) AS column FROM osm_feature',
    [TILE_SIZE_DEG],
  );
  return rows;
}

/** Returns the features that touch `tile` or its margin, except the parts of stations. */
export async function readTileFeatures(
  client: ClientBase,
  tile: Tile,
): Promise<OsmFeature[]> {
  const {rows} = await client.query<FeatureRow>(
    `SELECT ${FEATURE_COLUMNS} FROM osm_feature
    WHERE geom && ST_MakeEnvelope($1, $2, $3, $4, 4326) AND ${IS_STATION_PART} IS NOT TRUE
    ORDER BY id COLLATE "C"`,
    getPaddedRegion(tile).bounds,
  );
  return rows.map(toFeature);
}

/** Returns every station, exit and elevator. */
export async function readStationFeatures(
  client: ClientBase,
): Promise<StationFeature[]> {
  const {rows} = await client.query<
    FeatureRow & {stop_area_names: string[] | null}
  >(
    `SELECT ${FEATURE_COLUMNS}, stop_area_names
    FROM osm_feature
    LEFT JOIN (
      SELECT left(member.type, 1) || member.ref AS id, array_agg(tags->>'name') AS stop_area_names
      FROM osm_relation, jsonb_to_recordset(members) AS member (type text, ref bigint)
      WHERE tags->>'public_transport' = 'stop_area' AND tags ? 'name'
      GROUP BY 1
    ) AS membership USING (id)
    WHERE ${IS_STATION_PART}
    ORDER BY left(id, 1), substr(id, 2)::bigint`,
  );
  return rows.map(row => ({
    ...toFeature(row),
    stopAreaNames: row.stop_area_names ?? [],
  }));
}

function toFeature({id, tags, lat, lon, polygon}: FeatureRow): OsmFeature {
  const rings = polygon?.coordinates.flat() ?? null;
  return {id, tags, lat, lon, rings, bounds: rings && getRingBounds(rings)};
}

function getRingBounds(rings: Rings): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    for (const [lon, lat] of ring) {
      bounds[0] = Math.min(bounds[0], lon);
      bounds[1] = Math.min(bounds[1], lat);
      bounds[2] = Math.max(bounds[2], lon);
      bounds[3] = Math.max(bounds[3], lat);
    }
  }
  return bounds;
}
