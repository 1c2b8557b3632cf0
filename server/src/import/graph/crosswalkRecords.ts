import {indexGeometry} from './sqlFunctions';

/** How far the point of a city crosswalk can lie from the center line of its road. */
const CITY_POINT_RADIUS_M = 12;

/** Records this near each other on parallel center lines describe one crosswalk. */
export const CONFLATION_RADIUS_M = 12;

/**
 * A line that meets a major road at a smaller angle runs along it: a bus platform among the city's crosswalks,
 * or a footway drawn onto the center line. Only an OSM crossing way is trusted at such an angle.
 */
export const MIN_CROSSING_ANGLE_DEG = 35;
/** The minimum angle for an OSM crossing way, and for any line over a minor street. */
const MIN_TRUSTED_ANGLE_DEG = 20;

/**
 * Creates `walk_center_line` (segments of every road and minor street) and `walk_crosswalk_record`:
 * a row for each point where a source puts a crosswalk on a center line, with what that source knows.
 */
export const BUILD_CROSSWALK_RECORDS = `
  CREATE TEMP TABLE walk_center_line AS
  SELECT true AS is_major, NULL AS kind, is_link, name, name_en, offset_m, min_half_width_m, bearing, geom
  FROM walk_road_segment
  UNION ALL
  SELECT false, kind, false, name, name_en, 0, 0, pg_temp.get_bearing(segment.geom), segment.geom
  FROM walk_path_way AS way, ST_DumpSegments(way.geom) AS segment
  WHERE is_street AND level = 'ground' AND ST_Length(segment.geom) > 0;
  ${indexGeometry('walk_center_line')}

  CREATE TEMP TABLE walk_crosswalk_record AS
  SELECT is_marked, has_signal, has_audible_signal, has_tactile_paving, is_major, is_link, bearing AS road_bearing,
    ST_Length(crosswalk.geom) AS length_m, ST_ClosestPoint(center_line.geom, crosswalk.geom) AS geom
  FROM walk_crosswalk AS crosswalk
  JOIN walk_center_line AS center_line ON ST_DWithin(center_line.geom, crosswalk.geom, 0.001)
  WHERE ST_Dimension(crosswalk.geom) = 1
    AND NOT pg_temp.is_parallel(bearing, pg_temp.get_bearing(crosswalk.geom),
      CASE WHEN source = 'city' AND is_major THEN ${MIN_CROSSING_ANGLE_DEG} ELSE ${MIN_TRUSTED_ANGLE_DEG} END)
  UNION ALL
  SELECT is_marked, has_signal, has_audible_signal, has_tactile_paving, is_major, is_link, bearing,
    NULL, ST_ClosestPoint(center_line.geom, crosswalk.geom)
  FROM walk_crosswalk AS crosswalk
  CROSS JOIN LATERAL (
    SELECT * FROM walk_center_line
    WHERE ST_DWithin(geom, crosswalk.geom, CASE source WHEN 'city' THEN ${CITY_POINT_RADIUS_M} ELSE 0.5 END)
    ORDER BY round(ST_Distance(geom, crosswalk.geom)), is_major DESC, is_link LIMIT 1
  ) AS center_line
  WHERE ST_Dimension(crosswalk.geom) = 0;
  ${indexGeometry('walk_crosswalk_record')}`;

function mergeFlag(column: string): string {
  return `CASE WHEN bool_and(${column}) = bool_or(${column}) THEN bool_or(${column}) END`;
}

/**
 * Aggregates `walk_crosswalk_record` rows into `has_signal`, `has_audible_signal` and
 * `has_tactile_paving`. Sources that contradict each other yield NULL (unknown).
 */
export const MERGE_RECORD_FLAGS = `
  ${mergeFlag('(CASE WHEN has_audible_signal THEN true ELSE has_signal END)')} AS has_signal,
  ${mergeFlag('(CASE WHEN NOT has_signal THEN coalesce(has_audible_signal, false) ELSE has_audible_signal END)')} AS has_audible_signal,
  ${mergeFlag('has_tactile_paving')} AS has_tactile_paving`;
