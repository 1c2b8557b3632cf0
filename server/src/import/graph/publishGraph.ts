/** The roadway's outline is the inferred sidewalk. Nearer to it than this, a position can be at the curb. */
const CURB_MARGIN_M = 3;

const CROSSING_COLUMNS =
  'id, kind, road_name, road_name_en, length_m, has_signal, has_audible_signal, has_tactile_paving';

/** Replaces the rows of the served tables. */
export const PUBLISH_GRAPH = `
  DELETE FROM graph_crossing;
  INSERT INTO graph_crossing (${CROSSING_COLUMNS}, geom)
  SELECT ${CROSSING_COLUMNS}, ST_Transform(ST_Centroid(geom), 4326) FROM walk_crossing
  UNION ALL
  SELECT ${CROSSING_COLUMNS}, ST_Transform(geom, 4326) FROM walk_street_crossing;

  DELETE FROM graph_edge;
  INSERT INTO graph_edge (id, source_node, target_node, kind, level, name, name_en, road_side, incline, step_count,
    has_handrail, way_id, crossing_id, geom)
  SELECT edge.id, source_node, target_node,
    CASE WHEN edge.kind = 'crossing' AND crossing_id IS NULL THEN 'footway' ELSE edge.kind END,
    edge.level, edge.name, edge.name_en, road_side, incline,
    -- The count of a flight that a junction splits is not the count of either part.
    CASE WHEN ST_Length(edge.geom) > 0.9 * ST_Length(way.geom) THEN step_count END,
    has_handrail, way_id, crossing_id, ST_Transform(edge.geom, 4326)
  FROM walk_edge AS edge LEFT JOIN walk_path_way AS way ON way.id = edge.way_id;

  DELETE FROM graph_node;
  INSERT INTO graph_node (id, crossing_id, is_elevator, is_on_island)
  SELECT id, crossing_id, is_elevator, is_on_island FROM walk_node_attribute
  WHERE crossing_id IS NOT NULL OR is_elevator OR is_on_island;

  DELETE FROM graph_obstacle;
  INSERT INTO graph_obstacle (kind, geom)
  SELECT kind, ST_Transform(pg_temp.dump_lines(geom), 4326)
  FROM (
    -- The shops of a station building are above its tracks.
    SELECT kind, coalesce(ST_Difference(geom, (
      SELECT ST_Union(ST_MakeValid(ST_BuildArea(outline.geom))) FROM walk_building_outline AS outline
      WHERE outline.geom && obstacle.geom)), geom) AS geom
    FROM walk_obstacle AS obstacle WHERE kind = 'railway'
    UNION ALL
    SELECT kind, geom FROM walk_obstacle WHERE kind <> 'railway'
    UNION ALL
    SELECT 'road', ST_Subdivide(geom, 8) FROM walk_surface_road
  ) AS obstacle;

  DELETE FROM graph_roadway;
  INSERT INTO graph_roadway (geom)
  SELECT ST_Transform((ST_Dump(tile)).geom, 4326)
  FROM walk_roadway, ST_Subdivide(ST_Buffer(geom, -${CURB_MARGIN_M}, 'quad_segs=2'), 32) AS tile
  WHERE ST_Dimension(tile) = 2;`;
