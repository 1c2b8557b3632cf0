import {NODE_TOLERANCE_M, indexGeometry} from './sqlFunctions';

/** A sidewalk edge has one road name and one road side, so it must not run around a block. */
const MAX_SIDEWALK_EDGE_LENGTH_M = 40;
/** A minor street that runs farther than this inside the roadway is a lane of the major road. */
const MAX_STREET_LENGTH_IN_ROADWAY_M = 15;
/** How far a sidewalk can lie beyond the expected edge of its road. */
const SIDEWALK_RADIUS_M = 14;
/** How far an untagged footway can lie beyond the inferred sidewalk and still be the road's sidewalk. */
const FOOTWAY_RADIUS_M = 6;
const ROAD_SEARCH_RADIUS_M = 40;
/** A line this near a flight of stairs is on it. */
const STAIRS_WIDTH_M = 1.2;

/** Crossings and stairs join only at their ends: nobody leaves them halfway. */
function isNodable(alias: string): string {
  return `${alias}.level = 'ground' AND ${alias}.crossing_id IS NULL AND ${alias}.kind NOT IN ('stairs', 'escalator')`;
}

/** Where another line runs along a whole flight of stairs, or shares a segment with it, that stretch is the same flight. */
const FIND_COVERED_STAIRS = `
  CREATE TEMP TABLE walk_covered_stairs AS
  SELECT id AS way_id, kind, part.geom, ST_Buffer(part.geom, tolerance_m + 0.1) AS footprint
  FROM walk_path_way AS stairs
  CROSS JOIN LATERAL (
    SELECT stairs.geom, ${STAIRS_WIDTH_M} UNION ALL SELECT geom, ${NODE_TOLERANCE_M} FROM ST_DumpSegments(stairs.geom)
  ) AS part (geom, tolerance_m)
  WHERE kind IN ('stairs', 'escalator') AND level = 'ground' AND ST_Length(part.geom) > 2 * tolerance_m AND ST_Covers((
    SELECT ST_Buffer(ST_Collect(line.geom), tolerance_m, 'quad_segs=2')
    FROM walk_line AS line WHERE ${isNodable('line')} AND ST_DWithin(line.geom, part.geom, tolerance_m)), part.geom);
  ANALYZE walk_covered_stairs;`;

const NODE_LINES = `
  CREATE TEMP TABLE walk_region_tile AS SELECT ST_Subdivide(geom, 32) AS geom FROM walk_region;
  ${indexGeometry('walk_region_tile')}

  CREATE TEMP TABLE walk_edge AS
  WITH cut_point AS (
    SELECT line.id AS line_id, ST_Intersection(line.geom, other.geom) AS geom
    FROM walk_line AS line JOIN walk_line AS other ON line.geom && other.geom AND line.id <> other.id AND ST_Crosses(line.geom, other.geom)
    WHERE ${isNodable('line')} AND ${isNodable('other')}
    UNION ALL
    SELECT line.id, point
    FROM walk_line AS other
    CROSS JOIN pg_temp.dump_points(pg_temp.get_ends(other.geom)) AS point
    JOIN walk_line AS line ON ST_DWithin(line.geom, point, ${NODE_TOLERANCE_M / 2}) AND line.id <> other.id
    WHERE ${isNodable('line')} AND (other.level = 'ground' OR other.way_id IS NULL OR line.way_id IS NULL AND other.kind = 'stairs')
    UNION ALL
    SELECT line.id, pg_temp.get_ends(stairs.geom)
    FROM walk_covered_stairs AS stairs JOIN walk_line AS line ON ST_DWithin(line.geom, stairs.geom, ${STAIRS_WIDTH_M})
    WHERE ${isNodable('line')}
    UNION ALL
    SELECT id, ST_LineInterpolatePoints(geom, 1 / ceil(ST_Length(geom) / ${MAX_SIDEWALK_EDGE_LENGTH_M}))
    FROM walk_line
    WHERE kind IN ('sidewalk', 'inferred_sidewalk', 'footway') AND ST_Length(geom) > ${MAX_SIDEWALK_EDGE_LENGTH_M}
  )
  SELECT row_number() OVER (ORDER BY line.id)::integer AS id, way_id, kind, level, is_street, crossing_id, piece AS geom
  FROM walk_line AS line
  LEFT JOIN (SELECT line_id, ST_Collect(geom) AS points FROM cut_point GROUP BY line_id) AS cut ON line_id = line.id
  CROSS JOIN pg_temp.split_line(line.geom, cut.points) AS piece
  WHERE EXISTS (SELECT FROM walk_region_tile AS tile WHERE ST_Intersects(tile.geom, piece));
  ${indexGeometry('walk_edge')}

  UPDATE walk_edge AS edge SET kind = stairs.kind, way_id = stairs.way_id, is_street = false, geom = CASE
      WHEN cos(pg_temp.get_bearing(edge.geom) - pg_temp.get_bearing(stairs.geom)) < 0 THEN ST_Reverse(edge.geom)
      ELSE edge.geom END
  FROM walk_covered_stairs AS stairs
  WHERE ST_Covers(stairs.footprint, edge.geom) AND ${isNodable('edge')} AND ST_Length(edge.geom) > ${STAIRS_WIDTH_M + 0.2};

  CREATE TEMP TABLE walk_edge_end AS
  SELECT edge.id AS edge_id, point.path[1] = 1 AS is_source, point.geom,
    ST_ClusterDBSCAN(point.geom, ${NODE_TOLERANCE_M}, 1) OVER (ORDER BY edge.id, point.path) AS node_id
  FROM walk_edge AS edge, ST_DumpPoints(pg_temp.get_ends(edge.geom)) AS point;
  ANALYZE walk_edge, walk_edge_end;

  CREATE TEMP TABLE walk_noded_edge AS
  SELECT edge.*, source.node_id AS source_node, target.node_id AS target_node
  FROM walk_edge AS edge
  JOIN walk_edge_end AS source ON source.edge_id = edge.id AND source.is_source
  JOIN walk_edge_end AS target ON target.edge_id = edge.id AND NOT target.is_source
  WHERE source.node_id <> target.node_id OR ST_Length(edge.geom) > 1;
  DROP TABLE walk_edge;
  ALTER TABLE walk_noded_edge RENAME TO walk_edge;
  ALTER TABLE walk_edge ADD PRIMARY KEY (id), ADD name text, ADD name_en text, ADD road_side text;
  CREATE INDEX ON walk_edge_end (node_id);
  ${indexGeometry('walk_edge')}`;

/** Inside the roadway, a street is kept only as a short link between pedestrian lines. */
const PRUNE_STREETS = `
  DELETE FROM walk_edge AS edge
  WHERE is_street AND (
    way_id IN (SELECT id FROM walk_path_way WHERE NOT is_walkable)
    OR (level = 'ground'
      AND EXISTS (SELECT FROM walk_roadway_tile AS tile WHERE ST_Intersects(tile.geom, pg_temp.get_midpoint(edge.geom)))
      AND (ST_Length(geom) > ${MAX_STREET_LENGTH_IN_ROADWAY_M} OR 2 > (
        SELECT count(DISTINCT node_id) FROM walk_edge_end JOIN walk_edge AS other ON other.id = edge_id
        WHERE node_id IN (edge.source_node, edge.target_node) AND NOT other.is_street))
      AND NOT EXISTS (
        SELECT FROM walk_road_segment AS road
        WHERE structure = 'bridge' AND ST_DWithin(road.geom, edge.geom, 1))));`;

/**
 * OSM often gives an alley or a footway the name of the boulevard (로, 대로) that it opens onto. A step with that
 * name would tell the walker to follow the boulevard, or to share it with vehicles, so such a way stays unnamed.
 */
const NAME_EDGES = `
  UPDATE walk_edge AS edge SET name = way.name, name_en = way.name_en
  FROM walk_path_way AS way WHERE way.id = edge.way_id AND way.name IS NOT NULL
    AND NOT (way.kind <> 'sidewalk' AND way.name IN (SELECT name FROM walk_road WHERE name LIKE '%로'));

  UPDATE walk_edge SET
    kind = CASE WHEN kind NOT IN ('sidewalk', 'footway') THEN kind WHEN is_in_lanes THEN 'doubtful_sidewalk' ELSE 'sidewalk' END,
    name = coalesce(walk_edge.name, beside.name),
    name_en = CASE WHEN walk_edge.name IS NULL THEN beside.name_en ELSE walk_edge.name_en END,
    road_side = beside.road_side
  FROM (
    SELECT edge.id, road.name, road.name_en,
      edge.level = 'ground' AND ST_Distance(road.geom, midpoint) < min_half_width_m AS is_in_lanes,
      CASE WHEN pg_temp.is_on_right(midpoint, edge_bearing, ST_ClosestPoint(road.geom, midpoint)) THEN 'right' ELSE 'left' END AS road_side
    FROM walk_edge AS edge
    CROSS JOIN pg_temp.get_midpoint(edge.geom) AS midpoint
    CROSS JOIN pg_temp.get_bearing(ST_LineSubstring(edge.geom, 0.4, 0.6)) AS edge_bearing
    CROSS JOIN LATERAL (
      SELECT * FROM walk_center_line AS road
      WHERE road.geom && ST_Expand(midpoint, ${ROAD_SEARCH_RADIUS_M})
        AND (is_major OR (edge.kind = 'sidewalk' AND road.kind = 'shared_street'))
        AND ST_Distance(road.geom, midpoint) - offset_m
          < CASE edge.kind WHEN 'footway' THEN ${FOOTWAY_RADIUS_M} ELSE ${SIDEWALK_RADIUS_M} END
        AND pg_temp.is_parallel(road.bearing, edge_bearing, 35)
      ORDER BY ST_Distance(road.geom, midpoint) - offset_m LIMIT 1
    ) AS road
    WHERE edge.kind IN ('inferred_sidewalk', 'redundant_sidewalk', 'sidewalk')
      OR (edge.kind = 'footway' AND edge.level = 'ground')
  ) AS beside
  WHERE beside.id = walk_edge.id;`;

/** Nodes `walk_line` into `walk_edge`, with `walk_edge_end` as its node list, and names each sidewalk after its road. */
export const BUILD_EDGES = [
  FIND_COVERED_STAIRS,
  NODE_LINES,
  PRUNE_STREETS,
  NAME_EDGES,
].join('');
