import {METRIC_SRID, indexGeometry} from './sqlFunctions';

/**
 * Creates `walk_building_outline`, the boundary lines of each building way or multipolygon, and
 * `walk_building`, those that stand on the ground and so block a path.
 */
export const SELECT_BUILDINGS = `
  CREATE TEMP TABLE walk_building_outline AS
  SELECT tags, geom FROM walk_way WHERE tags->>'building' NOT IN ('no', 'roof')
  UNION ALL
  SELECT relation.tags, ST_Transform(lines, ${METRIC_SRID})
  FROM osm_relation AS relation
  CROSS JOIN LATERAL (
    SELECT ST_LineMerge(ST_Collect(way.geom)) AS lines
    FROM jsonb_to_recordset(members) AS member (type text, ref bigint)
    JOIN osm_way AS way ON member.type = 'way' AND way.id = member.ref
  ) AS boundary
  WHERE relation.tags->>'type' = 'multipolygon' AND relation.tags->>'building' NOT IN ('no', 'roof')
    AND ST_Intersects((SELECT source_extent FROM walk_region), lines);
  ${indexGeometry('walk_building_outline')}

  CREATE TEMP TABLE walk_building AS
  SELECT pg_temp.dump_lines(geom) AS geom FROM walk_building_outline
  WHERE tags->>'building' <> 'bridge' AND NOT tags ? 'layer';
  ${indexGeometry('walk_building')}`;
