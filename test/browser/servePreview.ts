// Child process of startPreviewServer, because Jest cannot load Vite. Usage: servePreview.ts [SERVER_URL]
import {rmSync} from 'node:fs';
import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createViteConfig} from '../../dev/preview/createViteConfig';
import {SAMPLE_ELEMENTS} from '../../dev/sampleMap';
import {runCommand} from '../../server/src/runCommand';
import {writeTiles} from '../../server/src/tiles/writeTiles';

runCommand(async () => {
  const {build, mergeConfig, preview} = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'gilnoon-preview-'),
  );
  process.on('exit', () => rmSync(outputDirectory, {recursive: true}));
  process.on('disconnect', () => process.exit());

  const config = mergeConfig(
    createViteConfig({
      isDevelopment: false,
      serverUrl: process.argv[2] ?? null,
    }),
    {
      build: {outDir: outputDirectory},
      preview: {
        host: '127.0.0.1',
        port: 0,
        headers: {'Cache-Control': 'max-age=3600'},
      },
    },
  );
  await build(config);
  await writeTiles({osm: [SAMPLE_ELEMENTS], outputDirectory, isSample: true});
  const server = await preview(config);
  process.send!(server.resolvedUrls!.local[0]);
});
