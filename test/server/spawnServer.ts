import {type ChildProcess, spawn} from 'node:child_process';
import path from 'node:path';
import {createInterface} from 'node:readline';

const SERVER_ENTRY_POINT = path.join(__dirname, '../../server/src/main.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
}

/** Starts the production server on a free loopback port. Rejects with its error output if it exits first. */
export function spawnServer(
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', SERVER_ENTRY_POINT],
    {
      env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
    },
  );
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  return new Promise((resolve, reject) => {
    const lines = createInterface(child.stdout);
    lines.once('line', line => {
      lines.close();
      // Discard the request log: a full pipe would stall the server.
      child.stdout.resume();
      resolve({url: JSON.parse(line).url, child});
    });
    child.once('close', () => reject(new Error(errorOutput)));
  });
}
