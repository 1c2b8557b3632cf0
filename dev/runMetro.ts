import {fork} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {UserError} from '../server/src/UserError';

/** React Native's build tools read the same variable. */
const METRO_PORT = process.env.RCT_METRO_PORT || '8081';
export const METRO_URL = `http://localhost:${METRO_PORT}`;
const STATUS_POLL_INTERVAL_MS = 250;

/** Metro answers a busy port with a prompt or a stack trace, so the port is tried before anything starts. */
export async function assertMetroPortIsFree(): Promise<void> {
  try {
    const server = createServer().listen(Number(METRO_PORT));
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    throw new UserError(
      `Metro cannot listen on RCT_METRO_PORT=${METRO_PORT}: ${(error as Error).message}`,
    );
  }
}

async function waitForMetro(): Promise<void> {
  while (!(await fetch(`${METRO_URL}/status`).catch(() => null))?.ok) {
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
}

/** Runs Metro for the life of this process, and rejects if it exits earlier. */
export async function runMetro(
  configPath: string,
  onReady: () => void,
): Promise<never> {
  const metro = fork(
    path.join(__dirname, 'metroProcess.js'),
    ['start', '--no-interactive', '--port', METRO_PORT, '--config', configPath],
    {execArgv: []},
  );
  waitForMetro().then(onReady);
  const [exitCode, signal] = await once(metro, 'exit');
  throw new UserError(`Metro exited with ${signal ?? `code ${exitCode}`}.`);
}
