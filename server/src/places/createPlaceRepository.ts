import type {Pool} from 'pg';

import {
  API_LIMITS,
  type Coordinates,
  EARTH_RADIUS_M,
  getPolygonRings,
  SERVICE_AREAS,
  toRadians,
} from '@gilnoon/domain';

import type {PlaceRepository} from './PlaceRepository';
import {PLACE_COLUMNS, type PlaceRow, selectName, toPlace} from './placeRow';
import {searchPlaceIds} from './search/searchPlaceIds';

const MAX_STREET_DISTANCE_M = 300;
const MAX_LANDMARK_DISTANCE_M = 500;
const DEGREE_LENGTH_M = toRadians(1) * EARTH_RADIUS_M;

// In these fragments $1 is the longitude, $2 the latitude and $3 a radius in meters.
// Scaling longitudes by the cosine of the latitude makes the plane conformal around the position.
const LON_SCALE = 'cos(radians($2))';
const POSITION = 'ST_Point($1, $2, 4326)';
const SCALED_POSITION = `ST_Point($1 * ${LON_SCALE}, $2, 4326)`;
const SCALED_GEOM = `ST_Scale(geom, ${LON_SCALE}, 1)`;
const DISTANCE_DEG = `ST_Distance(${SCALED_GEOM}, ${SCALED_POSITION})`;
const RADIUS_DEG = `($3::float8 / ${DEGREE_LENGTH_M})`;
const IS_WITHIN_RADIUS = `geom && ST_Expand(${POSITION}, ${RADIUS_DEG} / ${LON_SCALE}, ${RADIUS_DEG})
  AND ${DISTANCE_DEG} <= ${RADIUS_DEG}`;

const FIND_NEARBY = `
  SELECT ${PLACE_COLUMNS} FROM place
  WHERE is_facility AND ${IS_WITHIN_RADIUS} AND ($4::text IS NULL OR category = $4)
  ORDER BY ${DISTANCE_DEG}, id
  LIMIT ${API_LIMITS.maxNearbyResults}`;

const FIND_LANDMARK = `
  SELECT ${PLACE_COLUMNS} FROM place
  WHERE is_landmark AND ${IS_WITHIN_RADIUS}
  ORDER BY ${DISTANCE_DEG}, id
  LIMIT 1`;

const FIND_STREET = `
  SELECT name, name_en, ST_Y(closest_point) AS lat, ST_X(closest_point) / ${LON_SCALE} AS lon
  FROM (
    SELECT * FROM street WHERE ${IS_WITHIN_RADIUS} ORDER BY ${DISTANCE_DEG}, name LIMIT 1
  ) AS nearest_street,
  ST_ClosestPoint(${SCALED_GEOM}, ${SCALED_POSITION}) AS closest_point`;

const FIND_BY_IDS = `
  SELECT ${PLACE_COLUMNS}
  FROM unnest($1::text[]) WITH ORDINALITY AS result (id, rank)
  JOIN place USING (id)
  ORDER BY rank`;

const SELECT_ENTRANCES =
  'SELECT id, ST_Y(geom) AS lat, ST_X(geom) AS lon FROM entrance';

type StreetRow = Coordinates & {name: string; name_en: string};
type EntranceRow = Coordinates & {id: string};

/** Query text and positions reach the database only as bound parameters of SELECT statements. */
export function createPlaceRepository(pool: Pool): PlaceRepository {
  /** `name` makes each connection prepare the statement once. */
  async function selectRows<Row extends object>(
    name: string,
    text: string,
    values: unknown[],
  ): Promise<Row[]> {
    return (await pool.query<Row>({name, text, values})).rows;
  }

  return {
    async findNearby({position, category, radiusM, language}) {
      const rows = await selectRows<PlaceRow>('find_nearby', FIND_NEARBY, [
        position.lon,
        position.lat,
        radiusM,
        category,
      ]);
      return rows.map(row => toPlace(row, language));
    },

    async search({text, position, language}) {
      const placeIds = await searchPlaceIds(pool, text, position);
      const rows = await selectRows<PlaceRow>('find_by_ids', FIND_BY_IDS, [
        placeIds,
      ]);
      return rows.map(row => toPlace(row, language));
    },

    async reverseGeocode({lat, lon}, language) {
      const [[street], [landmark]] = await Promise.all([
        selectRows<StreetRow>('find_street', FIND_STREET, [
          lon,
          lat,
          MAX_STREET_DISTANCE_M,
        ]),
        selectRows<PlaceRow>('find_landmark', FIND_LANDMARK, [
          lon,
          lat,
          MAX_LANDMARK_DISTANCE_M,
        ]),
      ]);
      return {
        street: street
          ? {
              name: selectName(street, language),
              lat: street.lat,
              lon: street.lon,
            }
          : null,
        landmark: landmark ? toPlace(landmark, language) : null,
      };
    },

    async findEntrancePosition(entranceId) {
      // PostgreSQL rejects NUL in text, and no id contains it.
      if (entranceId.includes('\0')) {
        return null;
      }
      const [row] = await selectRows<EntranceRow>(
        'find_entrance',
        `${SELECT_ENTRANCES} WHERE id = $1`,
        [entranceId],
      );
      return row ? {lat: row.lat, lon: row.lon} : null;
    },

    async loadServiceAreaEntrances() {
      const areaGeometries = SERVICE_AREAS.filter(area => area.active).map(
        area =>
          JSON.stringify({type: 'Polygon', coordinates: getPolygonRings(area)}),
      );
      const {rows} = await pool.query<EntranceRow>(
        `WITH area AS MATERIALIZED (SELECT ST_GeomFromGeoJSON(unnest($1::text[])) AS polygon)
        ${SELECT_ENTRANCES} JOIN area ON geom && polygon AND ST_Intersects(polygon, geom)`,
        [areaGeometries],
      );
      return new Map(rows.map(({id, lat, lon}) => [id, {lat, lon}]));
    },
  };
}
