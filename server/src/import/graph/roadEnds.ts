import {indexGeometry} from './sqlFunctions';

/** A street that leaves the end of a road within this angle continues it. */
const CONTINUATION_DEG = 50;

/**
 * Creates `walk_road_end`: where the surface roads stop. The outline of the roadway runs around such an end.
 *
 * At a tunnel, a viaduct or the edge of the extract (`is_open`), that would cross the road, so no sidewalk is inferred.
 * Where the road ends at a minor street, the outline crosses its traffic, so a closed stub makes that a side street.
 */
export const BUILD_ROAD_ENDS = `
  CREATE TEMP TABLE walk_road_end AS
  SELECT road.id AS road_id, point AS geom,
    EXISTS (SELECT FROM walk_road AS other WHERE other.id <> road.id AND ST_DWithin(other.geom, point, 0.001))
      OR NOT EXISTS (SELECT FROM walk_path_way AS way WHERE way.is_street AND ST_DWithin(way.geom, point, 0.001)) AS is_open
  FROM walk_surface_road AS road, pg_temp.dump_points(ST_Boundary(road.geom)) AS point
  WHERE NOT EXISTS (SELECT FROM walk_surface_road AS other WHERE other.id <> road.id AND ST_DWithin(other.geom, point, 0.001));
  ${indexGeometry('walk_road_end')}

  INSERT INTO walk_path_way (id, name, name_en, kind, level, is_street, is_walkable, geom)
  SELECT -row_number() OVER (), name, name_en, 'shared_street', 'ground', true, false, ST_MakeLine(road_end.geom, tip)
  FROM walk_road_end AS road_end
  JOIN walk_road_segment AS segment ON segment.road_id = road_end.road_id AND ST_DWithin(segment.geom, road_end.geom, 0.001)
  CROSS JOIN pg_temp.offset_point(road_end.geom, ST_Azimuth(pg_temp.get_midpoint(segment.geom), road_end.geom), offset_m + 1) AS tip
  WHERE NOT is_open AND NOT EXISTS (
    SELECT FROM walk_path_way AS way
    WHERE is_street AND ST_DWithin(way.geom, road_end.geom, 0.001)
      AND ST_Distance(way.geom, tip) < (offset_m + 1) * sind(${CONTINUATION_DEG}));`;
