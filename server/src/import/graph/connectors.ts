import {NODE_TOLERANCE_M, indexGeometry} from './sqlFunctions';

/** How far a crossing's end can lie from the inferred sidewalk, whose position is a guess. */
const CROSSING_REACH_M = 15;
/** How far a mapped path can stop short of a sidewalk. */
const PATH_REACH_M = 12;
/** The widest traffic island whose crossings are joined. */
const ISLAND_REACH_M = 22;
/** A crossing that ends farther than this beyond the inferred sidewalk gets oblique connectors. */
const MAX_OVERSHOOT_M = 1.5;

const INFERRED_KINDS = `('inferred_sidewalk', 'redundant_sidewalk')`;

/** The ends of crossings and inferred sidewalks, the dead ends of paths, and the ends of bridges that were cut off at a road. */
const FIND_LOOSE_ENDS = `
  CREATE TEMP TABLE walk_loose_end AS
  SELECT row_number() OVER () AS id, *,
    EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_Intersects(tile.geom, loose_end.geom)) AS is_in_roadway
  FROM (
    SELECT 'crossing' AS origin, id AS line_id, ${CROSSING_REACH_M} AS reach_m, pg_temp.dump_points(ST_Boundary(geom)) AS geom
    FROM walk_line WHERE crossing_id IS NOT NULL
    UNION ALL
    SELECT 'inferred', id, ${PATH_REACH_M}, pg_temp.dump_points(ST_Boundary(geom))
    FROM walk_line WHERE kind = 'inferred_sidewalk' AND level = 'ground'
    UNION ALL
    SELECT 'mapped', line.id, ${PATH_REACH_M}, vertex.geom
    FROM walk_vertex AS vertex
    JOIN walk_line AS line ON line.way_id = vertex.way_id AND ST_DWithin(line.geom, vertex.geom, 0.001)
    WHERE vertex.is_end AND vertex.way_count = 1 AND NOT line.is_street AND line.level <> 'underground'
      AND (line.level = 'ground' OR line.kind IN ('stairs', 'escalator', 'ramp', 'sidewalk'))
  UNION ALL
    SELECT 'mapped', line.id, ${PATH_REACH_M}, point
    FROM walk_road_contact AS contact
    JOIN walk_line AS line ON line.level = 'separated' AND line.way_id IS NOT NULL AND line.geom && contact.geom
    CROSS JOIN pg_temp.dump_points(ST_Boundary(line.geom)) AS point
    WHERE contact.level = 'separated' AND ST_DWithin(ST_Boundary(contact.geom), point, 0.001)
  ) AS loose_end;
  ${indexGeometry('walk_loose_end')}`;

/** Offers every nearby line; the shortest unobstructed candidate of each `(end_id, target_group)` is kept. */
const FIND_CANDIDATES = `
  CREATE TEMP TABLE walk_connector_candidate AS
  SELECT loose_end.id AS end_id, origin, CASE WHEN line.kind IN ${INFERRED_KINDS} THEN 'inferred' ELSE 'mapped' END AS target_group,
    ST_ShortestLine(loose_end.geom, line.geom) AS geom
  FROM walk_loose_end AS loose_end
  JOIN walk_line AS line ON ST_DWithin(line.geom, loose_end.geom, reach_m) AND line.id <> line_id AND line.level = 'ground'
  WHERE CASE origin
    WHEN 'crossing' THEN line.kind IN ${INFERRED_KINDS} OR line.kind IN ('sidewalk', 'footway')
    WHEN 'inferred' THEN line.kind = 'sidewalk'
    ELSE line.kind IN ${INFERRED_KINDS} OR line.kind = 'sidewalk'
  END;

  INSERT INTO walk_connector_candidate
  SELECT near_end.id, 'crossing', 'crossing ' || far_end.id, ST_MakeLine(near_end.geom, far_end.geom)
  FROM walk_loose_end AS near_end
  JOIN walk_loose_end AS far_end ON ST_DWithin(near_end.geom, far_end.geom, ${ISLAND_REACH_M}) AND near_end.id < far_end.id
  WHERE near_end.origin = 'crossing' AND far_end.origin = 'crossing' AND near_end.line_id <> far_end.line_id
    AND (near_end.is_in_roadway AND far_end.is_in_roadway OR ST_DWithin(near_end.geom, far_end.geom, ${PATH_REACH_M}));`;

/** A perpendicular connector would run back along the crossing and make the walker turn around at the curb. */
const ADD_OBLIQUE_CANDIDATES = `
  WITH overshoot AS (
    SELECT loose_end.id, loose_end.geom, min(ST_Length(candidate.geom)) AS distance_m
    FROM walk_loose_end AS loose_end
    JOIN walk_connector_candidate AS candidate ON end_id = loose_end.id AND target_group = 'inferred'
    WHERE loose_end.origin = 'crossing' AND NOT is_in_roadway
    GROUP BY loose_end.id, loose_end.geom
    HAVING min(ST_Length(candidate.geom)) > ${MAX_OVERSHOOT_M}
  )
  INSERT INTO walk_connector_candidate
  SELECT overshoot.id, 'crossing', 'oblique ' || row_number() OVER (), ST_MakeLine(overshoot.geom, point)
  FROM overshoot
  CROSS JOIN ST_ExteriorRing(ST_Buffer(overshoot.geom, 2 * distance_m + 4)) AS circle
  JOIN walk_line AS line ON line.kind = 'inferred_sidewalk' AND line.level = 'ground' AND ST_Intersects(line.geom, circle)
  CROSS JOIN pg_temp.dump_points(ST_Intersection(line.geom, circle)) AS point;`;

/** A surveyed crosswalk can end inside a building whose outline is drawn too wide, so buildings do not block it. */
const INSERT_CONNECTORS = `
  INSERT INTO walk_line (kind, geom)
  SELECT 'connector', geom FROM (
    SELECT DISTINCT ON (end_id, target_group) geom
    FROM walk_connector_candidate AS candidate
    WHERE NOT EXISTS (SELECT FROM walk_road_segment AS road WHERE ST_DWithin(road.geom, candidate.geom, 1))
      AND NOT EXISTS (SELECT FROM walk_obstacle AS obstacle WHERE ST_DWithin(obstacle.geom, candidate.geom, 0.001))
      AND (origin = 'crossing' OR NOT EXISTS (
        SELECT FROM walk_building AS building WHERE ST_Intersects(building.geom, candidate.geom)))
    ORDER BY end_id, target_group, ST_Length(geom)
  ) AS nearest
  WHERE ST_Length(geom) > ${NODE_TOLERANCE_M / 2};
  ANALYZE walk_line;`;

/** Attaches the ends of crossings, paths and inferred sidewalks to what lies beside them, never across a road or a wall. */
export const BUILD_CONNECTORS = [
  FIND_LOOSE_ENDS,
  FIND_CANDIDATES,
  ADD_OBLIQUE_CANDIDATES,
  INSERT_CONNECTORS,
].join('');
