import {fork} from 'node:child_process';
import path from 'node:path';

export interface PreviewServer {
  url: string;
  close(): void;
}

/**
 * Builds the preview with the sample tiles into a temporary directory, and serves it
 * on a free port. Without `serverUrl`, the app uses the stand-in backend.
 */
export function startPreviewServer(serverUrl?: string): Promise<PreviewServer> {
  const child = fork(
    path.join(__dirname, 'servePreview.ts'),
    serverUrl ? [serverUrl] : [],
    {
      execArgv: ['--import', 'tsx'],
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
  return new Promise((resolve, reject) => {
    child.once('message', (url: string) =>
      resolve({url, close: () => child.disconnect()}),
    );
    child.once('exit', code =>
      reject(new Error(`The preview's build exited with code ${code}.`)),
    );
  });
}
