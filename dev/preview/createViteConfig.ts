import {transformAsync} from '@babel/core';
import path from 'node:path';
import type {InlineConfig, Plugin} from 'vite';

import {REPOSITORY_ROOT} from '../../scripts/repository';

// Libraries select their browser implementation by the `.web` suffix. The app has no such file.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Reanimated's hooks take their dependencies from the worklets Babel plugin. Only the swipeable row uses such hooks. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: /ReanimatedSwipeable\.js/},
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

interface PreviewOptions {
  isDevelopment: boolean;
  /** The server that `/api` is proxied to. With `null` the app uses the stand-in backend. */
  serverUrl: string | null;
}

export function createViteConfig({
  isDevelopment,
  serverUrl,
}: PreviewOptions): InlineConfig {
  const define = {__DEV__: String(isDevelopment), global: 'globalThis'};
  return {
    configFile: false,
    envDir: false,
    root: __dirname,
    appType: 'mpa',
    logLevel: 'error',
    clearScreen: false,
    define: {...define, HAS_SERVER: String(serverUrl !== null)},
    plugins: [createWorkletsPlugin()],
    oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
    css: {postcss: REPOSITORY_ROOT},
    resolve: {
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: /^@\//, replacement: `${REPOSITORY_ROOT}/src/`},
      ],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
        transform: {define},
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(name =>
          path.join(__dirname, name),
        ),
        moduleTypes: MODULE_TYPES,
      },
    },
    server: {
      // The server sends no CORS headers, because a phone needs none.
      proxy:
        serverUrl === null
          ? {}
          : {
              '/api': {
                target: serverUrl,
                rewrite: url => url.replace(/^\/api/, ''),
              },
            },
    },
  };
}
