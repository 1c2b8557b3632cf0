import type {ClientBase} from 'pg';

import {type CopyValue, copyRows} from '../../database/copyRows';
import type {OsmElement, OsmSource} from './OsmElement';

const CREATE_RAW_TABLES = `
  CREATE TEMP TABLE raw_node (id bigint, lon float8, lat float8, tags jsonb);
  CREATE TEMP TABLE raw_way (id bigint, node_ids bigint[], tags jsonb);
  CREATE TEMP TABLE osm_relation (id bigint PRIMARY KEY, members jsonb, tags jsonb);`;

const COPY_TARGETS = {
  node: 'raw_node (id, lon, lat, tags)',
  way: 'raw_way (id, node_ids, tags)',
  relation: 'osm_relation (id, members, tags)',
};

const BUILD_GEOMETRIES = `
  ANALYZE raw_node (id), raw_way (id);

  CREATE TEMP TABLE osm_node AS
  SELECT id, tags, ST_SetSRID(ST_MakePoint(lon, lat), 4326) AS geom
  FROM raw_node
  WHERE tags IS NOT NULL;

  CREATE TEMP TABLE osm_way AS
  SELECT id, raw_way.tags, line.node_ids, line.geom
  FROM raw_way
  JOIN (
    SELECT raw_way.id,
      array_agg(raw_node.id ORDER BY vertex.index) AS node_ids,
      ST_SetSRID(ST_MakeLine(ST_MakePoint(lon, lat) ORDER BY vertex.index), 4326) AS geom
    FROM raw_way
    CROSS JOIN unnest(raw_way.node_ids) WITH ORDINALITY AS vertex (node_id, index)
    JOIN raw_node ON raw_node.id = vertex.node_id
    GROUP BY raw_way.id
    HAVING count(*) >= 2
  ) AS line USING (id);

  DROP TABLE raw_node, raw_way;
  ALTER TABLE osm_node ADD PRIMARY KEY (id);
  ALTER TABLE osm_way ADD PRIMARY KEY (id);
  ANALYZE osm_node, osm_way, osm_relation;`;

function toRow(element: OsmElement): CopyValue[] {
  switch (element.type) {
    case 'node':
      return [
        element.id,
        element.lon,
        element.lat,
        element.tags ? JSON.stringify(element.tags) : null,
      ];
    case 'way':
      return [
        element.id,
        `{${element.refs.join(',')}}`,
        JSON.stringify(element.tags ?? {}),
      ];
    case 'relation':
      return [
        element.id,
        JSON.stringify(element.members),
        JSON.stringify(element.tags ?? {}),
      ];
  }
}

/**
 * Loads `osm` into temporary tables, with geometries in SRID 4326. PostgreSQL joins
 * ways to nodes, so this process holds only one batch at a time.
 *
 * - `osm_node (id, tags, geom)`: tagged nodes only.
 * - `osm_way (id, tags, node_ids, geom)`: `node_ids` is parallel to the vertices; absent nodes are dropped.
 * - `osm_relation (id, members, tags)`: `members` is `[{type, ref, role}]`.
 */
export async function stageOsm(
  client: ClientBase,
  osm: OsmSource,
): Promise<void> {
  await client.query(CREATE_RAW_TABLES);
  for await (const batch of osm) {
    for (const [type, target] of Object.entries(COPY_TARGETS)) {
      const rows = batch.filter(element => element.type === type).map(toRow);
      if (rows.length > 0) {
        await copyRows(client, target, rows);
      }
    }
  }
  await client.query(BUILD_GEOMETRIES);
}
