import {METRIC_SRID} from './sqlFunctions';

/** The longest bus platform, from its stop to the crosswalk at its end. */
const MAX_PLATFORM_LENGTH_M = 130;
/** A mapped path this near the stop is the platform. */
const MAPPED_PLATFORM_RADIUS_M = 5;
/** A platform runs along the road and is no nearer to a center line than this. */
const LANE_CLEARANCE_M = 1;
/** Keeps the ids of the partial crossings clear of those of the whole ones. */
const NEXT_CROSSING_ID =
  '(SELECT max(id) FROM walk_crossing) + row_number() OVER ()';

/**
 * A bus stop in the median is reached along its platform from the middle of a crosswalk. Adds the
 * platform, and the two parts of that crosswalk as further crossings. The whole crosswalk stays.
 */
export const BUILD_MEDIAN_PLATFORMS = `
  CREATE TEMP TABLE walk_platform AS
  WITH median_stop AS MATERIALIZED (
    SELECT id, ST_Transform(ST_Point(lon, lat, 4326), ${METRIC_SRID}) AS stop FROM place WHERE is_in_road_median
  )
  SELECT DISTINCT ON (median_stop.id) crossing.id AS crossing_id, platform AS geom
  FROM median_stop
  CROSS JOIN LATERAL (SELECT bearing FROM walk_road_segment ORDER BY geom <-> stop LIMIT 1) AS nearest_road
  JOIN walk_crossing AS crossing ON kind = 'marked' AND ST_DWithin(crossing.geom, stop, ${MAX_PLATFORM_LENGTH_M})
  CROSS JOIN pg_temp.dump_points(ST_LineInterpolatePoints(crossing.geom, least(1, 1 / ST_Length(crossing.geom)))) AS point
  CROSS JOIN ST_MakeLine(stop, point) AS platform
  WHERE EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_Intersects(tile.geom, stop))
    AND NOT EXISTS (SELECT FROM walk_line WHERE crossing_id IS NULL AND level = 'ground' AND NOT is_street
      AND ST_DWithin(walk_line.geom, stop, ${MAPPED_PLATFORM_RADIUS_M}))
    AND pg_temp.is_parallel(pg_temp.get_bearing(platform), nearest_road.bearing, 20)
    AND NOT EXISTS (SELECT FROM walk_road_segment AS road WHERE ST_DWithin(road.geom, platform, ${LANE_CLEARANCE_M}))
  ORDER BY median_stop.id, ST_Length(platform);

  INSERT INTO walk_line (kind, geom) SELECT 'platform', geom FROM walk_platform;

  WITH part AS (
    INSERT INTO walk_crossing (id, road_name, road_name_en, kind, length_m, has_signal, has_audible_signal, has_tactile_paving, geom)
    SELECT ${NEXT_CROSSING_ID}, road_name, road_name_en, kind, ST_Length(piece), has_signal, has_audible_signal,
      has_tactile_paving, piece
    FROM walk_platform AS platform
    JOIN walk_crossing AS crossing ON crossing.id = crossing_id
    CROSS JOIN pg_temp.split_line(crossing.geom, ST_EndPoint(platform.geom)) AS piece
    RETURNING id, geom
  )
  INSERT INTO walk_line (kind, crossing_id, geom) SELECT 'crossing', id, geom FROM part;`;
