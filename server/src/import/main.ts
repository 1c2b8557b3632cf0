import {Command} from 'commander';

import {readEnvironment, requireDatabaseUrl} from '../environment';
import {runCommand} from '../runCommand';
import {importMapData} from './importMapData';
import type {OpenDataPaths} from './openData/readOpenData';
import {readOsmFile} from './osm/readOsmFile';

const PROGRESS_STEP_PERCENT = 10;

function appendPath(path: string, previousPaths: string[] = []): string[] {
  return [...previousPaths, path];
}

function logLine(line: string): void {
  console.log(`[${process.uptime().toFixed(0).padStart(4)} s] ${line}`);
}

function createProgressLogger(path: string): (fraction: number) => void {
  let loggedPercent = -1;
  return fraction => {
    const percent =
      Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) *
      PROGRESS_STEP_PERCENT;
    if (percent > loggedPercent) {
      loggedPercent = percent;
      logLine(`Reading ${path}: ${percent}%`);
    }
  };
}

const command = new Command('npm run import --')
  .description(
    'Migrates the database at DATABASE_URL, then replaces its map data. The CSV options are repeatable; see docs/data.md.',
  )
  .requiredOption('--osm <file>', 'OpenStreetMap extract (.osm.pbf)')
  .option('--crosswalks <file>', 'crosswalks (CSV)', appendPath)
  .option('--audible-signals <file>', 'audible signals (CSV)', appendPath)
  .option('--elevators <file>', 'subway elevators (CSV)', appendPath)
  .option('--toilets <file>', 'public toilets (CSV)', appendPath)
  .option('--bus-stops <file>', 'bus stops (CSV)', appendPath)
  .option('--entrances <file>', 'surveyed entrances (CSV)', appendPath);

runCommand(async () => {
  const {osm, ...openDataPaths} = command
    .parse()
    .opts<{osm: string} & OpenDataPaths>();
  await importMapData({
    databaseUrl: requireDatabaseUrl(readEnvironment()),
    osm: readOsmFile(osm, createProgressLogger(osm)),
    openDataPaths,
    isSample: false,
    log: logLine,
  });
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  logLine(
    `Import complete (peak memory ${peakMemoryMb} MB). Restart the servers to load the new graph.`,
  );
});
