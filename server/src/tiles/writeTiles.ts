import {mkdir, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {UserError} from '../UserError';
import type {OsmSource} from '../import/osm/OsmElement';
import {collectMapFeatures, type MapFeatures} from './collectMapFeatures';
import {encodeTiles} from './encodeTiles';

/** Both phone projects bundle this directory as `map`. */
export const DEFAULT_TILES_DIRECTORY = path.resolve(
  __dirname,
  '../../../src/assets/map',
);

export interface WriteTilesOptions {
  osm: OsmSource;
  /** Receives `tiles/{z}/{x}/{y}.pbf` and `manifest.json`. */
  outputDirectory: string;
  /** Recorded in the manifest, so that a release build can refuse the sample map. */
  isSample: boolean;
}

export interface TileStatistics {
  tileCount: number;
  byteCount: number;
}

async function writeTileFiles(
  features: MapFeatures,
  tilesDirectory: string,
): Promise<TileStatistics> {
  const statistics = {tileCount: 0, byteCount: 0};
  for (const {z, x, y, data} of encodeTiles(features)) {
    const columnDirectory = path.join(tilesDirectory, `${z}`, `${x}`);
    await mkdir(columnDirectory, {recursive: true});
    await writeFile(path.join(columnDirectory, `${y}.pbf`), data);
    statistics.tileCount += 1;
    statistics.byteCount += data.length;
  }
  return statistics;
}

/** Replaces the tiles in `outputDirectory` only after every new tile is on disk. */
export async function writeTiles({
  osm,
  outputDirectory,
  isSample,
}: WriteTilesOptions): Promise<TileStatistics> {
  const features = await collectMapFeatures(osm);

  const stagingDirectory = path.join(outputDirectory, '.staging');
  // A killed run can have left one.
  await rm(stagingDirectory, {recursive: true, force: true});
  try {
    const statistics = await writeTileFiles(features, stagingDirectory);
    if (statistics.tileCount === 0) {
      throw new UserError(
        'The OSM data has no road or building in a service area, or is not sorted with nodes first. The existing tiles are unchanged.',
      );
    }

    const tilesDirectory = path.join(outputDirectory, 'tiles');
    const manifestPath = path.join(outputDirectory, 'manifest.json');
    // The manifest is absent during the swap, so it never describes the wrong tiles.
    await rm(manifestPath, {force: true});
    await rm(tilesDirectory, {recursive: true, force: true});
    await rename(stagingDirectory, tilesDirectory);
    await writeFile(manifestPath, JSON.stringify({isSample}));
    return statistics;
  } finally {
    await rm(stagingDirectory, {recursive: true, force: true});
  }
}
