import {MINOR_STREET_WIDTH_M} from '../../routing/Graph';
import {CONFLATION_RADIUS_M, MERGE_RECORD_FLAGS} from './crosswalkRecords';

const MAX_MINOR_CROSSWALK_LENGTH_M = 20;
/** A city elevator marks a change of level that OSM maps this near it without stairs or an elevator. */
const CITY_ELEVATOR_RADIUS_M = 10;
/** A crossing's end this far inside the roadway is on a traffic island. */
const ISLAND_DEPTH_M = 4;

/** A street that ends this near a major road opens onto it. Any other dead end has no traffic to cross. */
const MOUTH_RADIUS_M = 10;

const CREATE_NODES = `
  CREATE TEMP TABLE walk_node AS
  SELECT node_id AS id, (array_agg(edge_end.geom))[1] AS geom,
    bool_or(NOT is_street AND level <> 'underground' AND crossing_id IS NULL) AS has_pedestrian_edge,
    bool_or(crossing_id IS NOT NULL) AS is_crossing_end,
    bool_or(level = 'underground') AND bool_or(level = 'ground')
      AND bool_and(kind IN ('sidewalk', 'footway', 'indoor')) AS has_unexplained_level_change
  FROM walk_edge_end AS edge_end JOIN walk_edge AS edge ON edge.id = edge_id
  GROUP BY node_id;
  ANALYZE walk_node;`;

/**
 * A shared street is walked along its center line, so a path crosses it at one node. The mouth of a
 * parking aisle or driveway is a crossing only where a source has a crosswalk.
 */
const ADD_STREET_CROSSINGS = `
  CREATE TEMP TABLE walk_street_crossing AS
  SELECT node.id AS node_id, node.id + (SELECT coalesce(max(id), 0) + 1 FROM walk_crossing) AS id,
    CASE WHEN is_marked THEN 'marked' ELSE 'side_street' END AS kind, street.name AS road_name, street.name_en AS road_name_en,
    least(coalesce(length_m, ${MINOR_STREET_WIDTH_M}), ${MAX_MINOR_CROSSWALK_LENGTH_M}) AS length_m,
    has_signal, has_audible_signal, has_tactile_paving, node.geom
  FROM walk_node AS node
  CROSS JOIN LATERAL (
    SELECT * FROM walk_center_line WHERE NOT is_major AND ST_DWithin(geom, node.geom, 0.1)
    ORDER BY kind = 'parking_aisle', name LIMIT 1
  ) AS street
  CROSS JOIN LATERAL (
    SELECT bool_or(is_marked) AS is_marked, min(length_m) AS length_m, ${MERGE_RECORD_FLAGS}
    FROM walk_crosswalk_record AS record
    WHERE NOT is_major AND ST_DWithin(record.geom, node.geom, ${CONFLATION_RADIUS_M})
      AND pg_temp.is_parallel(record.road_bearing, street.bearing, 35)
      AND abs(sin(coalesce(ST_Azimuth(node.geom, record.geom), 0) - street.bearing)) * ST_Distance(node.geom, record.geom) < 3
  ) AS crosswalk
  WHERE has_pedestrian_edge AND (street.kind = 'shared_street' OR is_marked)
    AND NOT (
      ST_DWithin(pg_temp.get_ends(street.geom), node.geom, 0.1)
      AND 1 = (SELECT count(*) FROM walk_center_line WHERE ST_DWithin(geom, node.geom, 0.1))
      AND NOT EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_DWithin(tile.geom, node.geom, ${MOUTH_RADIUS_M})));`;

const ADD_NODE_ATTRIBUTES = `
  CREATE TEMP TABLE walk_node_attribute AS
  SELECT node.id, crossing.id AS crossing_id,
    EXISTS (
      SELECT FROM walk_point WHERE tags->>'highway' = 'elevator' AND ST_DWithin(walk_point.geom, node.geom, 0.1)
    ) OR (has_unexplained_level_change AND EXISTS (
      SELECT FROM walk_city_elevator AS elevator
      WHERE ST_DWithin(elevator.geom, node.geom, ${CITY_ELEVATOR_RADIUS_M}) AND NOT EXISTS (
        SELECT FROM walk_point
        WHERE tags->>'highway' = 'elevator' AND ST_DWithin(walk_point.geom, elevator.geom, ${CITY_ELEVATOR_RADIUS_M}))
    )) AS is_elevator,
    is_crossing_end
      AND EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_Intersects(tile.geom, node.geom))
      AND NOT EXISTS (
        SELECT FROM walk_line AS line
        WHERE kind IN ('inferred_sidewalk', 'redundant_sidewalk') AND ST_DWithin(line.geom, node.geom, ${ISLAND_DEPTH_M})
      ) AS is_on_island
  FROM walk_node AS node
  LEFT JOIN walk_street_crossing AS crossing ON crossing.node_id = node.id;`;

/** Creates `walk_street_crossing` and `walk_node_attribute`: crossings of minor streets, elevators and traffic islands. */
export const BUILD_NODES = [
  CREATE_NODES,
  ADD_STREET_CROSSINGS,
  ADD_NODE_ATTRIBUTES,
].join('');
