import {indexGeometry} from './sqlFunctions';

const LANE_WIDTH_M = 3.1;
/** From the edge of the lanes to the line that a pedestrian walks. */
const SIDEWALK_OFFSET_M = 2;
/** The least distance from the edge of the lanes, where a building leaves no more. */
const MIN_SIDEWALK_OFFSET_M = 0.7;
/** Without a `lanes` tag, the road can be as narrow as this. */
const MIN_LANE_COUNT = 2;
const MAX_HALF_WIDTH_M = 26;
const BUILDING_CLEARANCE_M = 1;
const STAIRS_CLEARANCE_M = 2.2;
/** The width can change once per segment. */
const MAX_SEGMENT_LENGTH_M = 40;
/** Crosswalks within this distance measure the width of a road of the same name. */
const WIDTH_SAMPLE_RADIUS_M = 120;
/** A longer bridge is a viaduct or a river bridge, which pedestrians use only on a mapped path. */
const MAX_SHORT_BRIDGE_LENGTH_M = 100;
/** Gaps of twice this width between carriageways are medians. */
const GAP_RADIUS_M = 3;
/** A hole in the roadway is a traffic island, not a block, when no circle of this radius fits in it. */
export const ISLAND_RADIUS_M = 7;

/** A surface road is on the ground, or on a short bridge that passes over no other road. */
const SELECT_SURFACE_ROADS = `
  CREATE TEMP TABLE walk_surface_road AS
  SELECT * FROM walk_road AS road
  WHERE structure = 'ground' OR (
    structure = 'bridge' AND ST_Length(geom) <= ${MAX_SHORT_BRIDGE_LENGTH_M} AND NOT EXISTS (
      SELECT FROM walk_road AS other
      WHERE other.structure = 'ground' AND ST_Crosses(other.geom, road.geom) AND NOT other.node_ids && road.node_ids));
  ${indexGeometry('walk_surface_road')}`;

/** The end of a surveyed crosswalk is a curb, so its distance from the center line measures the road. */
const SAMPLE_WIDTHS = `
  CREATE TEMP TABLE walk_width_sample AS
  SELECT road.id AS road_id, road.name, road.is_one_way, curb AS geom, ST_Distance(road.geom, curb) AS half_width_m
  FROM walk_crosswalk AS crosswalk
  CROSS JOIN pg_temp.dump_points(ST_Boundary(crosswalk.geom)) AS curb
  CROSS JOIN LATERAL (SELECT * FROM walk_surface_road ORDER BY geom <-> curb LIMIT 1) AS road
  WHERE ST_Dimension(crosswalk.geom) = 1 AND ST_Crosses(crosswalk.geom, road.geom) AND NOT road.is_link
    AND ST_Distance(road.geom, curb) > ${LANE_WIDTH_M};
  ${indexGeometry('walk_width_sample')}`;

/** From the center line, the lanes reach at least `min_half_width_m`, and the inferred sidewalk lies at `offset_m`. */
const CREATE_SEGMENTS = `
  CREATE TEMP TABLE walk_road_segment AS
  SELECT road.id AS road_id, name, name_en, structure, lane_count, is_one_way, is_link,
    allows_left_sidewalk, allows_right_sidewalk, segment.geom, pg_temp.get_bearing(segment.geom) AS bearing,
    lanes.half_width_m AS min_half_width_m,
    greatest(
      lanes.half_width_m + ${MIN_SIDEWALK_OFFSET_M},
      floor(least(
        coalesce(surveyed.half_width_m + 1, lane_count * ${LANE_WIDTH_M / 2} + ${SIDEWALK_OFFSET_M} + 0.5),
        nearest_wall.distance_m - ${BUILDING_CLEARANCE_M},
        ${MAX_HALF_WIDTH_M}))
    )::float8 AS offset_m
  FROM walk_surface_road AS road
  CROSS JOIN ST_DumpSegments(ST_Segmentize(ST_RemoveRepeatedPoints(road.geom), ${MAX_SEGMENT_LENGTH_M})) AS segment
  CROSS JOIN LATERAL (
    SELECT greatest(CASE WHEN is_lane_count_tagged THEN lane_count END, ${MIN_LANE_COUNT}) * ${LANE_WIDTH_M / 2} AS half_width_m
  ) AS lanes
  CROSS JOIN LATERAL (
    SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY sample.half_width_m) AS half_width_m
    FROM walk_width_sample AS sample
    WHERE ST_DWithin(sample.geom, segment.geom, ${WIDTH_SAMPLE_RADIUS_M}) AND NOT road.is_link
      AND (sample.road_id = road.id OR (sample.name = road.name AND sample.is_one_way = road.is_one_way))
  ) AS surveyed
  CROSS JOIN LATERAL (
    SELECT min(ST_Distance(wall.geom, segment.geom)) AS distance_m
    FROM (SELECT geom FROM walk_building UNION ALL SELECT geom FROM walk_obstacle WHERE kind = 'barrier') AS wall
    WHERE ST_DWithin(wall.geom, segment.geom, ${MAX_HALF_WIDTH_M})
      AND ST_Distance(wall.geom, segment.geom) > ${LANE_WIDTH_M}
  ) AS nearest_wall
  WHERE ST_Length(segment.geom) > 0;
  ${indexGeometry('walk_road_segment')}`;

/** The stairs of a subway exit or a footbridge stand at the curb, so the sidewalk passes behind them. */
const CREATE_POLYGONS = `
  CREATE TEMP TABLE walk_roadway AS
  WITH buffered AS (
    SELECT ST_Buffer(line, offset_m + ${GAP_RADIUS_M}, 'quad_segs=4') AS geom
    FROM (SELECT offset_m, ST_LineMerge(ST_Collect(geom)) AS lines FROM walk_road_segment GROUP BY offset_m) AS merged,
      pg_temp.dump_lines(lines) AS line
    UNION ALL
    SELECT ST_Buffer(stairs.geom, ${STAIRS_CLEARANCE_M + GAP_RADIUS_M}, 'quad_segs=2')
    FROM walk_path_way AS stairs
    WHERE kind IN ('stairs', 'escalator') AND EXISTS (
      SELECT FROM walk_road_segment AS road
      WHERE ST_DWithin(road.geom, stairs.geom, ${MAX_HALF_WIDTH_M})
        AND pg_temp.is_parallel(road.bearing, pg_temp.get_bearing(stairs.geom), 30)
        AND abs(ST_Distance(road.geom, pg_temp.get_midpoint(stairs.geom)) - offset_m) < ${STAIRS_CLEARANCE_M})
  ), closed AS (
    SELECT (ST_Dump(ST_Buffer(part, -${GAP_RADIUS_M}, 'quad_segs=4'))).geom
    FROM (SELECT (ST_Dump(ST_Union(geom))).geom AS part FROM buffered) AS dilated
  )
  SELECT ST_ForcePolygonCCW(ST_SimplifyPreserveTopology(ST_MakePolygon(ST_ExteriorRing(geom), ARRAY(
    SELECT ST_ExteriorRing(ring.geom) FROM ST_DumpRings(closed.geom) AS ring
    WHERE ring.path[1] > 0 AND (
      NOT ST_IsEmpty(ST_Buffer(ring.geom, -${ISLAND_RADIUS_M}, 'quad_segs=2'))
      OR EXISTS (SELECT FROM walk_building WHERE ST_Within(walk_building.geom, ring.geom)))
  )), 0.5)) AS geom
  FROM closed;

  CREATE TEMP TABLE walk_roadway_tile AS SELECT ST_Subdivide(geom, 64) AS geom FROM walk_roadway;
  ${indexGeometry('walk_roadway_tile')}`;

/**
 * Creates `walk_road_segment` (straight pieces of the center lines) and `walk_roadway`: the polygons
 * that reach from the center lines to the inferred sidewalks, medians and traffic islands included.
 * Their rings have the roadway on the left. `walk_roadway_tile` is the same area, cut up for fast lookups.
 */
export const BUILD_ROADWAY = [
  SELECT_SURFACE_ROADS,
  SAMPLE_WIDTHS,
  CREATE_SEGMENTS,
  CREATE_POLYGONS,
].join('');
