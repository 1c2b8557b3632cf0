import {indexGeometry} from './sqlFunctions';

/** A minor street is cut off this far from a road's center line. The rest inside the roadway is pruned after noding. */
const STREET_CUT_RADIUS_M = 2.5;
const OBSTACLE_CUT_RADIUS_M = 0.5;
/** A path may pass a wall where the two share a node, or this near a mapped gate. */
const GATE_RADIUS_M = 3;

/** `walk_line` collects every line that becomes an edge. `crossing_id` is set on crossings of major roads. */
const CREATE_LINES = `
  CREATE TEMP TABLE walk_line (
    id serial PRIMARY KEY, way_id bigint, kind text, level text DEFAULT 'ground', is_street boolean DEFAULT false,
    crossing_id integer, geom geometry);`;

const SPLIT_AT_JUNCTIONS = `
  CREATE TEMP TABLE walk_vertex AS
  SELECT way.id AS way_id, way.node_ids[vertex.path[1]] AS node_id, vertex.geom,
    vertex.path[1] IN (1, cardinality(way.node_ids)) AS is_end,
    count(*) OVER (PARTITION BY way.node_ids[vertex.path[1]]) AS way_count
  FROM walk_path_way AS way, ST_DumpPoints(way.geom) AS vertex;

  INSERT INTO walk_line (way_id, kind, level, is_street, geom)
  SELECT way.id, kind, level, is_street, pg_temp.split_line(way.geom, junction.points)
  FROM walk_path_way AS way
  LEFT JOIN (
    SELECT way_id, ST_Collect(geom) AS points FROM walk_vertex
    WHERE way_count > 1 OR node_id IN (SELECT id FROM walk_point WHERE tags->>'highway' = 'elevator')
    GROUP BY way_id
  ) AS junction ON junction.way_id = way.id
  ORDER BY way.id;
  ALTER TABLE walk_path_way ADD PRIMARY KEY (id);
  ${indexGeometry('walk_line')}`;

/** Returns the statements that remove the polygons `(line_id, geom)` of the query `cuts` from their lines. */
function cutLines(cuts: string): string {
  return `
    WITH cut AS (SELECT line_id, ST_Union(geom) AS geom FROM (${cuts}) AS part GROUP BY line_id),
    removed AS (DELETE FROM walk_line USING cut WHERE id = line_id RETURNING walk_line.*, cut.geom AS polygon)
    INSERT INTO walk_line (way_id, kind, level, is_street, geom)
    SELECT way_id, kind, level, is_street, pg_temp.dump_lines(ST_Difference(geom, polygon)) FROM removed ORDER BY id;`;
}

/** A street that crosses a wall has an unmapped gate, since vehicles use it. No step can describe a level crossing. */
const CUT_AT_OBSTACLES = cutLines(`
  SELECT line.id AS line_id, ST_Buffer(point, ${OBSTACLE_CUT_RADIUS_M}) AS geom
  FROM walk_obstacle AS obstacle
  JOIN walk_line AS line ON obstacle.kind = 'closed_gate' AND ST_DWithin(line.geom, obstacle.geom, 0.001)
  CROSS JOIN pg_temp.dump_points(obstacle.geom) AS point
  UNION ALL
  SELECT line.id, ST_Buffer(point, ${OBSTACLE_CUT_RADIUS_M})
  FROM walk_obstacle AS obstacle
  JOIN walk_line AS line ON line.level = 'ground' AND ST_Intersects(line.geom, obstacle.geom)
  CROSS JOIN pg_temp.dump_points(ST_Intersection(line.geom, obstacle.geom)) AS point
  WHERE obstacle.kind = 'railway' OR (
    obstacle.kind = 'barrier' AND NOT line.is_street AND line.kind NOT IN ('stairs', 'escalator', 'crossing')
    AND NOT ST_DWithin(ST_Points(obstacle.geom), ST_Points(line.geom), 0.001)
    AND NOT EXISTS (SELECT FROM walk_point WHERE tags ? 'barrier' AND ST_DWithin(walk_point.geom, point, ${GATE_RADIUS_M})))`);

/** A line meets a road where both are on the ground, or where they share a node, whatever their tags say. */
const FIND_ROAD_CONTACTS = `
  CREATE TEMP TABLE walk_road_contact AS
  SELECT line.id AS line_id, line.level, ST_Buffer(road.geom, CASE
      WHEN line.is_street AND line.level = 'ground' THEN ${STREET_CUT_RADIUS_M}
      ELSE coalesce((
        SELECT offset_m - 1 FROM walk_road_segment AS segment
        WHERE segment.road_id = road.id AND ST_DWithin(segment.geom, line.geom, 0.01) LIMIT 1), ${STREET_CUT_RADIUS_M})
    END, 'quad_segs=2') AS geom
  FROM walk_road AS road
  JOIN walk_line AS line ON ST_DWithin(line.geom, road.geom, 0.001)
  WHERE (line.level = 'ground' AND road.structure = 'ground')
    OR (line.kind = 'crossing' AND road.structure = 'bridge' AND line.level = 'separated')
    OR ST_DWithin(ST_Points(line.geom), ST_Points(road.geom), 0.001);

  CREATE TEMP TABLE walk_road_traversal AS
  SELECT line.kind = 'crossing' AS is_crossing_way,
    pg_temp.dump_lines(CASE WHEN line.kind = 'crossing' THEN line.geom ELSE ST_Intersection(line.geom, contact.geom) END) AS geom
  FROM walk_line AS line
  JOIN (SELECT line_id, ST_Union(geom) AS geom FROM walk_road_contact GROUP BY line_id) AS contact ON line_id = line.id
  WHERE NOT line.is_street AND line.kind NOT IN ('stairs', 'escalator');

  DELETE FROM walk_line WHERE kind = 'crossing' AND id IN (SELECT line_id FROM walk_road_contact);

  WITH other_part AS (
    DELETE FROM walk_line AS line
    WHERE kind = 'crossing' AND level = 'ground' AND NOT EXISTS (
      SELECT FROM walk_path_way AS way JOIN walk_path_way AS street ON ST_Intersects(street.geom, way.geom)
      WHERE way.id = line.way_id AND street.is_street AND street.level = 'ground')
    RETURNING geom
  )
  INSERT INTO walk_road_traversal SELECT true, geom FROM other_part;`;

/**
 * Creates `walk_line` from the mapped paths and minor streets, so that none of them meets a major road.
 * The parts of pedestrian ways that did, and the crossing ways over no minor street, are in `walk_road_traversal`.
 */
export const BUILD_MAPPED_PATHS = [
  CREATE_LINES,
  SPLIT_AT_JUNCTIONS,
  CUT_AT_OBSTACLES,
  FIND_ROAD_CONTACTS,
  cutLines('SELECT line_id, geom FROM walk_road_contact'),
].join('');
