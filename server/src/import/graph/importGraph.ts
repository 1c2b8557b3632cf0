import type {ImportContext} from '../ImportContext';
import {ATTACH_AUDIBLE_SIGNALS} from './audibleSignals';
import {BUILD_CONNECTORS} from './connectors';
import {BUILD_CROSSING_AXES} from './crossingAxes';
import {BUILD_CROSSWALK_RECORDS} from './crosswalkRecords';
import {BUILD_EDGES} from './edges';
import {BUILD_INFERRED_SIDEWALKS} from './inferredSidewalks';
import {loadSources} from './loadSources';
import {BUILD_MAPPED_PATHS} from './mappedPaths';
import {BUILD_MEDIAN_PLATFORMS} from './medianPlatforms';
import {BUILD_NODES} from './nodes';
import {PUBLISH_GRAPH} from './publishGraph';
import {BUILD_ROAD_CROSSINGS} from './roadCrossings';
import {BUILD_ROAD_ENDS} from './roadEnds';
import {BUILD_ROADWAY} from './roadway';
import {CREATE_FUNCTIONS} from './sqlFunctions';

/** Each stage reads the temporary `walk_*` tables of the stages before it. */
const STAGES = [
  {label: 'roadways', sql: BUILD_ROADWAY + BUILD_ROAD_ENDS},
  {label: 'mapped paths', sql: BUILD_MAPPED_PATHS},
  {label: 'inferred sidewalks', sql: BUILD_INFERRED_SIDEWALKS},
  {label: 'audible signals', sql: ATTACH_AUDIBLE_SIGNALS},
  {
    label: 'crosswalk sources',
    sql: BUILD_CROSSWALK_RECORDS + BUILD_CROSSING_AXES,
  },
  {label: 'crossings', sql: BUILD_ROAD_CROSSINGS},
  {label: 'connectors', sql: BUILD_CONNECTORS},
  {label: 'median platforms', sql: BUILD_MEDIAN_PLATFORMS},
  {label: 'edges', sql: BUILD_EDGES},
  {label: 'side streets and elevators', sql: BUILD_NODES},
];

/** Builds the pedestrian graph of the active service areas and replaces the `graph_*` tables. */
export async function importGraph(context: ImportContext): Promise<void> {
  const {client, log} = context;
  await client.query(CREATE_FUNCTIONS);
  await loadSources(context);
  for (const [index, {label, sql}] of STAGES.entries()) {
    log(`  ${index + 1}/${STAGES.length} ${label}`);
    await client.query(sql);
  }
  await client.query(PUBLISH_GRAPH);
}
