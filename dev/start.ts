// `npm run dev`. The server and the preview run in this process, Metro in a child.
import {Command} from 'commander';

import {readEnvironment} from '../server/src/environment';
import {runCommand} from '../server/src/runCommand';
import {startServer} from '../server/src/startServer';
import {DEFAULT_TILES_DIRECTORY} from '../server/src/tiles/writeTiles';
import {prepareDatabase} from './prepareDatabase';
import {prepareTiles} from './prepareTiles';
import {createViteConfig} from './preview/createViteConfig';
import {METRO_URL, assertMetroPortIsFree, runMetro} from './runMetro';

const command = new Command('npm run dev --')
  .description('Starts the server, Metro and the browser preview.')
  .option(
    '--simulated-walk',
    'serve a phone the entry point that walks each route by itself',
  );

/** Returns the preview's URL. Vite takes the first free port from 5173. */
async function startPreview(serverUrl: string | null): Promise<string> {
  const {createServer} = await import('vite');
  const vite = await createServer({
    ...createViteConfig({isDevelopment: true, serverUrl}),
    publicDir: DEFAULT_TILES_DIRECTORY,
  });
  await vite.listen();
  return vite.resolvedUrls!.local[0];
}

runCommand(async () => {
  const {simulatedWalk} = command.parse().opts<{simulatedWalk?: boolean}>();
  const {DATABASE_URL: databaseUrl, HOST: host, PORT: port} = readEnvironment();
  await assertMetroPortIsFree();

  const dataset = databaseUrl
    ? await prepareDatabase(databaseUrl, console.log)
    : {isSample: true};
  const server = databaseUrl
    ? await startServer({databaseUrl, host, port, allowSampleData: true})
    : null;
  await prepareTiles(DEFAULT_TILES_DIRECTORY, dataset, console.log);
  const previewUrl = await startPreview(server?.url ?? null);

  const serverLine = server
    ? `${server.url} (${dataset.isSample ? 'sample' : 'imported'} map)`
    : 'none, because DATABASE_URL is not set. The preview uses the stand-in backend.';
  await runMetro(
    simulatedWalk ? 'dev/phone/metro.config.js' : 'metro.config.js',
    () =>
      console.log(
        `\nServer:  ${serverLine}\nMetro:   ${METRO_URL}\nPreview: ${previewUrl}\n`,
      ),
  );
});
