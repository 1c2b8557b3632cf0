import {CONFLATION_RADIUS_M, MERGE_RECORD_FLAGS} from './crosswalkRecords';
import {indexGeometry} from './sqlFunctions';

/** Of the axes of one crosswalk, the lowest rank is kept. */
const RANKS = {osmCrossingWay: 1, cityAxis: 2, osmFootway: 3, guessed: 4};

/** An axis that ends nearer than this to a center line ends in the lanes. */
const MIN_CURB_DISTANCE_M = 1.5;
/** A sharper bend in a mapped crossing is a traffic island between two crosswalks. */
const ISLAND_BEND_DEG = 35;
/** A crossing way that runs farther than this beyond the roadway includes part of the sidewalk. */
const MAX_OVERSHOOT_M = 5;
/** Two OSM crossing ways are distinct crosswalks unless they nearly coincide. */
const OSM_DUPLICATE_RADIUS_M = 3;
/** A crossing node this near a surveyed crosswalk of its road marks the stop line, not a second crosswalk. */
const MISPLACED_NODE_RADIUS_M = 28;
const MAX_GUESSED_LENGTH_M = 60;
/** A guessed axis must be this near perpendicular to every road that it crosses. */
const MAX_GUESSED_SKEW_DEG = 25;
/** A guessed axis may exceed the width of its roads by this much, for a median. */
const MAX_GUESSED_MEDIAN_M = 10;
const MAX_UNMARKED_LANE_COUNT = 2;
/** Two lanes and their sidewalk offsets. Rejects a road whose survey shows it wider than its tags. */
const MAX_UNMARKED_LENGTH_M = 14;

const ADD_MAPPED_AXES = `
  CREATE TEMP TABLE walk_axis (id serial, rank integer, geom geometry);

  INSERT INTO walk_axis (rank, geom)
  SELECT CASE WHEN is_crossing_way THEN ${RANKS.osmCrossingWay} ELSE ${RANKS.osmFootway} END,
    pg_temp.split_line(line, (
      SELECT ST_Collect(vertex.geom) FROM ST_DumpPoints(line) AS vertex
      WHERE NOT EXISTS (
          SELECT FROM walk_road_segment AS road WHERE ST_DWithin(road.geom, vertex.geom, ${MIN_CURB_DISTANCE_M}))
        AND (
          cos(ST_Angle(ST_PointN(line, greatest(vertex.path[1] - 1, 1)), vertex.geom, ST_PointN(line, vertex.path[1] + 1)))
            > -cosd(${ISLAND_BEND_DEG})
          OR EXISTS (SELECT FROM walk_line WHERE NOT is_street AND ST_DWithin(walk_line.geom, vertex.geom, 0.001)))))
  FROM (SELECT is_crossing_way, ST_LineMerge(ST_Collect(geom)) AS lines FROM walk_road_traversal GROUP BY 1) AS merged,
    pg_temp.dump_lines(lines) AS line;

  WITH overshooting AS (
    DELETE FROM walk_axis AS axis
    WHERE EXISTS (
      SELECT FROM pg_temp.dump_points(pg_temp.get_ends(axis.geom)) AS point
      WHERE NOT EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_DWithin(tile.geom, point, ${MAX_OVERSHOOT_M})))
    RETURNING rank, geom
  )
  INSERT INTO walk_axis (rank, geom)
  SELECT rank, pg_temp.split_line(axis.geom, (
    SELECT ST_Intersection(axis.geom, ST_Boundary(ST_Buffer(ST_Union(tile.geom), ${MAX_OVERSHOOT_M - 1})))
    FROM walk_roadway_tile AS tile WHERE ST_DWithin(tile.geom, axis.geom, ${MAX_OVERSHOOT_M})))
  FROM overshooting AS axis;

  WITH beside_road AS (
    DELETE FROM walk_axis AS axis
    WHERE NOT EXISTS (SELECT FROM walk_road AS road WHERE ST_DWithin(road.geom, axis.geom, 0.001))
    RETURNING geom
  )
  INSERT INTO walk_line (kind, geom) SELECT 'footway', geom FROM beside_road;

  INSERT INTO walk_axis (rank, geom)
  SELECT ${RANKS.cityAxis}, geom FROM walk_crosswalk WHERE source = 'city' AND ST_Dimension(geom) = 1 ORDER BY id;`;

/** A crosswalk known only as a point runs perpendicular to its road, from outline to outline. */
const ADD_GUESSED_AXES = `
  INSERT INTO walk_axis (rank, geom)
  SELECT ${RANKS.guessed}, axis
  FROM walk_crosswalk_record AS record
  CROSS JOIN ST_MakeLine(
    pg_temp.offset_point(record.geom, road_bearing - pi() / 2, ${MAX_GUESSED_LENGTH_M}),
    pg_temp.offset_point(record.geom, road_bearing + pi() / 2, ${MAX_GUESSED_LENGTH_M})) AS ray
  CROSS JOIN pg_temp.dump_lines((
    SELECT ST_Intersection(ray, ST_Union(tile.geom)) FROM walk_roadway_tile AS tile WHERE ST_Intersects(tile.geom, ray)
  )) AS axis
  WHERE is_major AND ST_DWithin(axis, record.geom, 0.01) AND ST_Length(axis) < ${MAX_GUESSED_LENGTH_M}
  ORDER BY record.is_marked DESC, record.geom;`;

/** `walk_axis_point` has a row for each center line that an axis crosses. */
const INTERSECT_CENTER_LINES = `
  CREATE TEMP TABLE walk_axis_point AS
  SELECT DISTINCT ON (axis.id, ST_SnapToGrid(point, 0.1))
    axis.id AS axis_id, axis.rank, name, name_en, lane_count, is_link, offset_m, bearing AS road_bearing, point AS geom
  FROM walk_axis AS axis
  JOIN walk_road_segment AS road ON ST_DWithin(road.geom, axis.geom, 0.001)
  CROSS JOIN ST_ClosestPoint(road.geom, axis.geom) AS point
  ORDER BY axis.id, ST_SnapToGrid(point, 0.1), lane_count DESC;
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
      AND (axis.rank <> ${RANKS.guessed} OR (
        bool_and(pg_temp.is_parallel(road_bearing + pi() / 2, pg_temp.get_bearing(axis.geom), ${MAX_GUESSED_SKEW_DEG}))
        AND ST_Length(axis.geom) <= 2 * sum(offset_m) + ${MAX_GUESSED_MEDIAN_M})));`;

/** An axis is kept when it crosses some center line that no better axis crosses nearby. */
const REMOVE_DUPLICATE_AXES = `
  DELETE FROM walk_axis_point WHERE axis_id NOT IN (
    SELECT axis_id FROM walk_axis_point AS point
    WHERE NOT EXISTS (
      SELECT FROM walk_axis_point AS other
      WHERE ${IS_SAME_CROSSWALK} AND (other.rank, other.axis_id) < (point.rank, point.axis_id)
        AND (other.is_link = point.is_link OR point.rank = ${RANKS.guessed})
        AND (point.rank <> ${RANKS.osmCrossingWay} OR ST_DWithin(other.geom, point.geom, ${OSM_DUPLICATE_RADIUS_M})))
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
  INSERT INTO walk_line (kind, crossing_id, geom) SELECT 'crossing', id, geom FROM walk_crossing ORDER BY id;`;

/** Conflates every source into `walk_crossing`, one row and one line of `walk_line` per crossing of a major road. */
export const BUILD_ROAD_CROSSINGS = [
  ADD_MAPPED_AXES,
  ADD_GUESSED_AXES,
  INTERSECT_CENTER_LINES,
  REMOVE_IMPLAUSIBLE_AXES,
  REMOVE_DUPLICATE_AXES,
  INSERT_CROSSINGS,
].join('');
