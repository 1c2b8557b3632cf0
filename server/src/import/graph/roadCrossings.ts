import {MIN_CURB_DISTANCE_M, RANKS} from './crossingAxes';
import {
  CONFLATION_RADIUS_M,
  MERGE_RECORD_FLAGS,
  MIN_CROSSING_ANGLE_DEG,
} from './crosswalkRecords';
import {ISLAND_RADIUS_M} from './roadway';
import {indexGeometry} from './sqlFunctions';

/** Axes this near each other coincide. Two OSM crossing ways are otherwise distinct crosswalks. */
const DUPLICATE_RADIUS_M = 3;
/** Two axes whose directions differ by less than this describe the same line. */
const MAX_DUPLICATE_SKEW_DEG = 20;
/** A crossing node this near a surveyed crosswalk of its road marks the stop line, not a second crosswalk. */
const MISPLACED_NODE_RADIUS_M = 28;
/** A guessed axis must be this near perpendicular to every road that it crosses. */
const MAX_GUESSED_SKEW_DEG = 25;
/** A guessed axis may exceed the width of its roads by this much, for the widest median that the roadway includes. */
const MAX_GUESSED_MEDIAN_M = 2 * ISLAND_RADIUS_M;
const MAX_UNMARKED_LANE_COUNT = 2;
/** Two lanes and their sidewalk offsets. Rejects a road whose survey shows it wider than its tags. */
const MAX_UNMARKED_LENGTH_M = 14;

/** `walk_axis_point` has a row for each center line that an axis crosses. At a vertex, it takes the segment that is nearer perpendicular. */
const INTERSECT_CENTER_LINES = `
  CREATE TEMP TABLE walk_axis_point AS
  SELECT DISTINCT ON (axis.id, ST_SnapToGrid(point, 0.1))
    axis.id AS axis_id, axis.rank, name, name_en, lane_count, is_link, offset_m, bearing AS road_bearing,
    pg_temp.get_bearing(axis.geom) AS axis_bearing, point AS geom
  FROM walk_axis AS axis
  JOIN walk_road_segment AS road ON ST_DWithin(road.geom, axis.geom, 0.001)
  CROSS JOIN ST_ClosestPoint(road.geom, axis.geom) AS point
  ORDER BY axis.id, ST_SnapToGrid(point, 0.1), lane_count DESC, abs(cos(bearing - pg_temp.get_bearing(axis.geom)));
  CREATE INDEX ON walk_axis_point (axis_id);
  ${indexGeometry('walk_axis_point')}`;

const IS_SAME_CROSSWALK = `
  ST_DWithin(other.geom, point.geom, ${CONFLATION_RADIUS_M})
  AND pg_temp.is_parallel(other.road_bearing, point.road_bearing, 35)`;

const REMOVE_IMPLAUSIBLE_AXES = `
  DELETE FROM walk_axis_point WHERE axis_id NOT IN (
    SELECT axis.id
    FROM walk_axis AS axis JOIN walk_axis_point AS point ON axis_id = axis.id
    WHERE NOT EXISTS (
        SELECT FROM walk_road_segment AS road
        WHERE road.geom && ST_Expand(axis.geom, ${MIN_CURB_DISTANCE_M})
          AND ST_DWithin(road.geom, pg_temp.get_ends(axis.geom), ${MIN_CURB_DISTANCE_M}))
      AND (axis.rank = ${RANKS.osmCrossingWay} OR NOT EXISTS (
        SELECT FROM walk_obstacle AS obstacle WHERE ST_Intersects(obstacle.geom, axis.geom)))
    GROUP BY axis.id, axis.rank, axis.geom
    HAVING (
        bool_or(EXISTS (SELECT FROM walk_crosswalk_record AS other WHERE is_major AND is_marked AND ${IS_SAME_CROSSWALK}))
        OR (sum(lane_count) <= ${MAX_UNMARKED_LANE_COUNT} AND 2 * max(offset_m) <= ${MAX_UNMARKED_LENGTH_M}))
      AND (axis.rank = ${RANKS.osmCrossingWay}
        OR NOT bool_and(pg_temp.is_parallel(road_bearing, axis_bearing, ${MIN_CROSSING_ANGLE_DEG})))
      AND (axis.rank <> ${RANKS.guessed} OR (
        bool_and(pg_temp.is_parallel(road_bearing + pi() / 2, axis_bearing, ${MAX_GUESSED_SKEW_DEG}))
        AND ST_Length(axis.geom) <= 2 * sum(offset_m) + ${MAX_GUESSED_MEDIAN_M})));`;

/**
 * An axis is kept when it crosses some center line that no better axis crosses nearby. Where center lines meet,
 * two axes can be credited to different ones, so those that nearly coincide are duplicates whatever their roads.
 */
const REMOVE_DUPLICATE_AXES = `
  DELETE FROM walk_axis_point WHERE axis_id NOT IN (
    SELECT axis_id FROM walk_axis_point AS point
    WHERE NOT EXISTS (
      SELECT FROM walk_axis_point AS other
      WHERE ${IS_SAME_CROSSWALK} AND (other.rank, other.axis_id) < (point.rank, point.axis_id)
        AND (other.is_link = point.is_link OR point.rank = ${RANKS.guessed})
        AND (point.rank <> ${RANKS.osmCrossingWay} OR ST_DWithin(other.geom, point.geom, ${DUPLICATE_RADIUS_M})))
      AND NOT EXISTS (
        SELECT FROM walk_axis_point AS other
        WHERE ST_DWithin(other.geom, point.geom, ${DUPLICATE_RADIUS_M}) AND (other.rank, other.axis_id) < (point.rank, point.axis_id)
          AND pg_temp.is_parallel(other.axis_bearing, point.axis_bearing, ${MAX_DUPLICATE_SKEW_DEG}))
      AND NOT (point.rank = ${RANKS.guessed} AND EXISTS (
        SELECT FROM walk_axis_point AS other
        WHERE other.rank <= ${RANKS.cityAxis} AND ST_DWithin(other.geom, point.geom, ${MISPLACED_NODE_RADIUS_M})
          AND other.name = point.name AND cos(other.road_bearing - point.road_bearing) > cosd(20))));`;

const INSERT_CROSSINGS = `
  CREATE TEMP TABLE walk_crossing AS
  WITH merged AS (
    SELECT nearest.axis_id, bool_or(is_marked) AS is_marked, ${MERGE_RECORD_FLAGS}
    FROM walk_crosswalk_record AS point
    CROSS JOIN LATERAL (
      SELECT axis_id FROM walk_axis_point AS other
      WHERE ${IS_SAME_CROSSWALK} AND other.is_link = point.is_link
      ORDER BY ST_Distance(other.geom, point.geom), axis_id LIMIT 1
    ) AS nearest
    WHERE is_major
    GROUP BY nearest.axis_id
  )
  SELECT DISTINCT ON (axis.id) axis.id, name AS road_name, name_en AS road_name_en,
    CASE WHEN is_marked OR axis.rank = ${RANKS.cityAxis} THEN 'marked' ELSE 'unmarked' END AS kind,
    ST_Length(axis.geom) AS length_m, has_signal, has_audible_signal, has_tactile_paving, axis.geom,
    sum(lane_count) OVER (PARTITION BY axis.id) AS lane_count
  FROM walk_axis AS axis
  JOIN walk_axis_point AS point ON point.axis_id = axis.id
  LEFT JOIN merged ON merged.axis_id = axis.id
  ORDER BY axis.id, name IS NULL, point.lane_count DESC;

  DELETE FROM walk_crossing WHERE kind = 'unmarked' AND lane_count > ${MAX_UNMARKED_LANE_COUNT};
  INSERT INTO walk_crossing (id, kind, length_m, has_signal, has_audible_signal, has_tactile_paving, geom)
  SELECT axis.id, CASE WHEN bool_or(is_marked) THEN 'marked' ELSE 'unmarked' END, ST_Length(axis.geom), ${MERGE_RECORD_FLAGS}, axis.geom
  FROM walk_axis AS axis
  LEFT JOIN walk_crosswalk AS crosswalk ON ST_DWithin(crosswalk.geom, pg_temp.get_midpoint(axis.geom), 0.01)
  WHERE is_over_unmapped_road
  GROUP BY axis.id, axis.geom;
  INSERT INTO walk_line (kind, crossing_id, geom) SELECT 'crossing', id, geom FROM walk_crossing ORDER BY id;`;

/** Conflates `walk_axis` into `walk_crossing`, one row and one line of `walk_line` per crossing of a major road. */
export const BUILD_ROAD_CROSSINGS = [
  INTERSECT_CENTER_LINES,
  REMOVE_IMPLAUSIBLE_AXES,
  REMOVE_DUPLICATE_AXES,
  INSERT_CROSSINGS,
].join('');
