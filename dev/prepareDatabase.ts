import {type Dataset, readDataset} from '../server/src/database/dataset';
import {migrate} from '../server/src/database/migrate';
import {withClient} from '../server/src/database/withClient';
import {importMapData} from '../server/src/import/importMapData';
import {SAMPLE_ELEMENTS} from './sampleMap';

/** Migrates, and imports the sample map if the database has no map data. */
export async function prepareDatabase(
  databaseUrl: string,
  log: (line: string) => void,
): Promise<Dataset> {
  const dataset = await withClient(databaseUrl, async client => {
    await migrate(client);
    return readDataset(client);
  });
  if (dataset) {
    return dataset;
  }
  log('The database is empty: importing the sample map.');
  await importMapData({databaseUrl, osm: [SAMPLE_ELEMENTS], isSample: true});
  return {isSample: true};
}
