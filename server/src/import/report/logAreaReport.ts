import {
  SERVICE_AREAS,
  type ServiceArea,
  getPolygonRings,
} from '@gilnoon/domain';

import type {EdgeKind} from '../../routing/Graph';
import {findComponents} from '../../routing/findComponents';
import type {ImportContext} from '../ImportContext';

interface EdgeRow {
  id: number;
  sourceNode: number;
  targetNode: number;
}

interface AreaRow {
  edges: {id: number; kind: EdgeKind; lengthM: number}[];
  crossingCounts: Record<string, number>;
  placeCount: number;
  placeWithEntranceCount: number;
}

const CREATE_AREAS = `
  CREATE TEMP TABLE report_area AS
  SELECT index, ST_GeomFromGeoJSON(polygon) AS geom FROM json_array_elements($1) WITH ORDINALITY AS area (polygon, index)`;

const SELECT_AREAS = `
  SELECT edges, "crossingCounts", places.*
  FROM report_area AS area
  CROSS JOIN LATERAL (
    SELECT coalesce(json_agg(json_build_object('id', id, 'kind', kind, 'lengthM', ST_Length(geom::geography))), '[]') AS edges
    FROM graph_edge WHERE geom && area.geom AND ST_Intersects(area.geom, ST_StartPoint(geom))
  ) AS area_edges
  CROSS JOIN LATERAL (
    SELECT coalesce(json_object_agg(label, crossing_count), '{}') AS "crossingCounts"
    FROM (
      SELECT CASE WHEN kind <> 'marked' THEN kind WHEN has_audible_signal THEN 'audible' WHEN has_signal THEN 'signal' ELSE kind END, count(*)
      FROM graph_crossing WHERE ST_Intersects(area.geom, geom) GROUP BY 1
    ) AS counted (label, crossing_count)
  ) AS crossings
  CROSS JOIN LATERAL (
    SELECT count(*)::integer AS "placeCount", count(*) FILTER (WHERE entrances <> '[]')::integer AS "placeWithEntranceCount"
    FROM place WHERE ST_Intersects(area.geom, geom)
  ) AS places
  ORDER BY area.index`;

function getLengthM(edges: AreaRow['edges']): number {
  return edges.reduce((lengthM, edge) => lengthM + edge.lengthM, 0);
}

/** Returns the share of the edges' length that belongs to their largest connected component. */
function getConnectedShare(
  edges: AreaRow['edges'],
  componentsByEdgeId: Map<number, number>,
): number {
  const lengthsM = new Map<number | undefined, number>();
  for (const {id, lengthM} of edges) {
    const component = componentsByEdgeId.get(id);
    lengthsM.set(component, (lengthsM.get(component) ?? 0) + lengthM);
  }
  return Math.max(...lengthsM.values()) / getLengthM(edges);
}

function formatArea(
  area: ServiceArea,
  row: AreaRow,
  componentsByEdgeId: Map<number, number>,
): string {
  const formatKm = (...kinds: EdgeKind[]): string =>
    (
      getLengthM(row.edges.filter(edge => kinds.includes(edge.kind))) / 1000
    ).toFixed(1);
  const {
    audible = 0,
    signal = 0,
    marked = 0,
    unmarked = 0,
    side_street: sideStreet = 0,
  } = row.crossingCounts;
  return [
    `  ${area.nameEn}: sidewalks ${formatKm('sidewalk', 'doubtful_sidewalk')} km mapped, ${formatKm('inferred_sidewalk')} km inferred`,
    `crossings ${audible} audible signal, ${signal} signal, ${marked} marked, ${unmarked} unmarked, ${sideStreet} side street`,
    `${(100 * getConnectedShare(row.edges, componentsByEdgeId)).toFixed(1)}% connected`,
    `${row.placeWithEntranceCount} of ${row.placeCount} places with an entrance`,
  ].join('; ');
}

/** Logs one line for each active service area with a graph, then names those without one. */
export async function logAreaReport({
  client,
  log,
}: ImportContext): Promise<void> {
  const areas = SERVICE_AREAS.filter(area => area.active);
  const polygons = areas.map(area => ({
    type: 'Polygon',
    coordinates: getPolygonRings(area),
  }));
  await client.query(CREATE_AREAS, [JSON.stringify(polygons)]);
  const {rows} = await client.query<AreaRow>(SELECT_AREAS);
  const {rows: edges} = await client.query<EdgeRow>(
    'SELECT id, source_node AS "sourceNode", target_node AS "targetNode" FROM graph_edge',
  );
  const components = findComponents(edges);
  const componentsByEdgeId = new Map(
    edges.map((edge, index) => [edge.id, components[index]]),
  );

  log('Service areas:');
  const namesWithoutGraph: string[] = [];
  areas.forEach((area, index) => {
    if (rows[index].edges.length === 0) {
      namesWithoutGraph.push(area.nameEn);
    } else {
      log(formatArea(area, rows[index], componentsByEdgeId));
    }
  });
  if (namesWithoutGraph.length > 0) {
    log(`  No graph, so no routes: ${namesWithoutGraph.join(', ')}`);
  }
}
