import {indexGeometry} from './sqlFunctions';

/** The rules below apply to pieces of the roadway's outline no longer than this. */
const PIECE_LENGTH_M = 8;
const ROAD_SEARCH_RADIUS_M = 32;
/** A mapped sidewalk this near an inferred one, on the same side of the road, is the same sidewalk. */
const REDUNDANCY_RADIUS_M = 12;
/** The left of a one-way road is a median when another road lies this near, with no building between. */
const MAX_MEDIAN_WIDTH_M = 25;
/** A crosswalk this near a bridge shows that pedestrians reach it. */
const BRIDGE_CROSSWALK_RADIUS_M = 30;

const CUT_OUTLINE = `
  CREATE TEMP TABLE walk_outline_piece AS
  SELECT piece.geom, midpoint, road.*, ST_ClosestPoint(road.center_line, midpoint) AS road_point,
    pg_temp.is_on_right(ST_StartPoint(road.center_line), road.bearing, midpoint) AS is_on_right
  FROM walk_roadway AS roadway
  CROSS JOIN ST_DumpSegments(ST_Segmentize(roadway.geom, ${PIECE_LENGTH_M})) AS piece
  CROSS JOIN pg_temp.get_midpoint(piece.geom) AS midpoint
  CROSS JOIN LATERAL (
    SELECT geom AS center_line, bearing, min_half_width_m, structure, is_one_way, is_link,
      allows_left_sidewalk, allows_right_sidewalk, road_id
    FROM walk_road_segment
    WHERE geom && ST_Expand(midpoint, ${ROAD_SEARCH_RADIUS_M})
    ORDER BY ST_Distance(geom, midpoint) - offset_m LIMIT 1
  ) AS road;`;

/** A bridge over water or tracks can be for vehicles only and has no way out, so its sidewalk needs evidence. */
const SELECT_WALKABLE_BRIDGES = `
  CREATE TEMP TABLE walk_walkable_bridge AS
  SELECT id FROM walk_surface_road AS road
  WHERE structure = 'bridge' AND (has_tagged_sidewalk
    OR EXISTS (SELECT FROM walk_crosswalk WHERE ST_DWithin(walk_crosswalk.geom, road.geom, ${BRIDGE_CROSSWALK_RADIUS_M})));`;

const REMOVE_IMPLAUSIBLE_PIECES = `
  DELETE FROM walk_outline_piece AS piece
  WHERE NOT CASE WHEN is_on_right THEN allows_right_sidewalk ELSE allows_left_sidewalk END
    OR EXISTS (SELECT FROM walk_road_end WHERE is_open AND ST_DWithin(walk_road_end.geom, road_point, 0.01))
    OR EXISTS (SELECT FROM walk_obstacle AS obstacle WHERE ST_Intersects(obstacle.geom, piece.geom)
      AND (piece.structure = 'ground'
        OR (obstacle.kind IN ('water', 'railway') AND road_id NOT IN (SELECT id FROM walk_walkable_bridge))))
    OR (is_one_way AND NOT is_link AND NOT is_on_right AND EXISTS (
      SELECT FROM ST_MakeLine(midpoint, pg_temp.offset_point(midpoint, piece.bearing - pi() / 2, ${MAX_MEDIAN_WIDTH_M})) AS ray
      JOIN walk_road_segment AS other ON ST_Intersects(other.geom, ray)
      WHERE other.is_one_way AND cos(other.bearing - piece.bearing) < -cosd(30)
        AND NOT EXISTS (SELECT FROM walk_building WHERE ST_Intersects(walk_building.geom, ray))));`;

/** A piece is redundant when a mapped sidewalk runs abreast of it, unless that one is drawn within the lanes. */
const INSERT_LINES = `
  CREATE TEMP TABLE walk_sidewalk_segment AS
  SELECT level, (ST_DumpSegments(geom)).geom FROM walk_line WHERE kind IN ('sidewalk', 'crossing') AND level <> 'underground';
  ${indexGeometry('walk_sidewalk_segment')}

  INSERT INTO walk_line (kind, level, geom)
  SELECT kind, level, ST_Simplify(pg_temp.dump_lines(ST_LineMerge(ST_Collect(geom), true)), 0.01, true)
  FROM (
    SELECT geom, CASE structure WHEN 'ground' THEN 'ground' ELSE 'separated' END AS level,
      CASE WHEN EXISTS (
        SELECT FROM walk_sidewalk_segment AS mapped, ST_ClosestPoint(mapped.geom, midpoint) AS mapped_point
        WHERE ST_DWithin(mapped.geom, midpoint, ${REDUNDANCY_RADIUS_M})
          AND (mapped.level = 'ground') = (piece.structure = 'ground')
          AND pg_temp.is_parallel(pg_temp.get_bearing(mapped.geom), pg_temp.get_bearing(piece.geom), 45)
          AND ST_DWithin(mapped_point, ST_MakeLine(
            pg_temp.offset_point(midpoint, pg_temp.get_bearing(piece.geom) + pi() / 2, ${REDUNDANCY_RADIUS_M}),
            pg_temp.offset_point(midpoint, pg_temp.get_bearing(piece.geom) - pi() / 2, ${REDUNDANCY_RADIUS_M})), ${PIECE_LENGTH_M / 2})
          AND NOT EXISTS (SELECT FROM walk_road_segment AS road WHERE ST_Intersects(road.geom, ST_MakeLine(midpoint, mapped_point)))
          AND (ST_Distance(center_line, mapped_point) >= min_half_width_m
            OR EXISTS (SELECT FROM walk_building WHERE ST_Intersects(walk_building.geom, piece.geom)))
      ) THEN 'redundant_sidewalk' ELSE 'inferred_sidewalk' END AS kind
    FROM walk_outline_piece AS piece
  ) AS classified
  GROUP BY kind, level;
  ANALYZE walk_line;`;

/** Adds the outline of the roadway to `walk_line`, wherever a sidewalk can plausibly be. */
export const BUILD_INFERRED_SIDEWALKS = [
  CUT_OUTLINE,
  SELECT_WALKABLE_BRIDGES,
  REMOVE_IMPLAUSIBLE_PIECES,
  INSERT_LINES,
].join('');
