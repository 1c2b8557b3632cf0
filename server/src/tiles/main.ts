import {Command} from 'commander';

import {readOsmFile} from '../import/osm/readOsmFile';
import {runCommand} from '../runCommand';
import {DEFAULT_TILES_DIRECTORY, writeTiles} from './writeTiles';

const command = new Command('npm run tiles --')
  .description(
    'Replaces the map tiles that the app bundles. Needs no database.',
  )
  .requiredOption('--osm <file>', 'OpenStreetMap extract (.osm.pbf)')
  .option('--output <directory>', 'output directory', DEFAULT_TILES_DIRECTORY);

runCommand(async () => {
  const {osm, output} = command.parse().opts<{osm: string; output: string}>();
  console.log(`Reading ${osm}`);
  const {tileCount, byteCount} = await writeTiles({
    osm: readOsmFile(osm),
    outputDirectory: output,
    isSample: false,
  });
  const sizeMb = (byteCount / 1e6).toFixed(1);
  const elapsedS = process.uptime().toFixed(1);
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `Wrote ${tileCount} tiles (${sizeMb} MB) to ${output} in ${elapsedS} s (peak memory ${peakMemoryMb} MB).`,
  );
});
