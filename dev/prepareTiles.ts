import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {Dataset} from '../server/src/database/dataset';
import {writeTiles} from '../server/src/tiles/writeTiles';
import {SAMPLE_ELEMENTS} from './sampleMap';

/** Writes the sample's tiles for the sample `dataset`, but never over real tiles. Reports tiles that do not match `dataset`. */
export async function prepareTiles(
  outputDirectory: string,
  dataset: Dataset,
  log: (line: string) => void,
): Promise<void> {
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  const hasRealTiles =
    existsSync(manifestPath) &&
    !JSON.parse(readFileSync(manifestPath, 'utf8')).isSample;
  if (dataset.isSample && hasRealTiles) {
    log(
      'The map tiles are real and were kept, so they do not match the sample places and routes.',
    );
  } else if (dataset.isSample) {
    await writeTiles({osm: [SAMPLE_ELEMENTS], outputDirectory, isSample: true});
  } else if (!hasRealTiles) {
    log('The imported map has no tiles yet. Run: npm run tiles -- --osm FILE');
  }
}
