import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

async function occupyPort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  return {
    port: String(server.address().port),
    release: () => once(server.close(), 'close'),
  };
}

async function findFreePort() {
  const {port, release} = await occupyPort();
  await release();
  return port;
}

function runDevCommand(variables) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: {...process.env, ...variables},
    encoding: 'utf8',
    timeout: 300_000,
  });
}

test('a malformed DATABASE_URL gets one line', async () => {
  const {status, stderr} = runDevCommand({
    DATABASE_URL: 'localhost',
    RCT_METRO_PORT: await findFreePort(),
  });
  expect(stderr).toMatch(/^Error: DATABASE_URL must have the form .*\n$/);
  expect(status).toBe(1);
});

test('a busy Metro port gets one line', async () => {
  const {port, release} = await occupyPort();
  const {status, stderr} = runDevCommand({RCT_METRO_PORT: port});
  await release();
  expect(stderr).toMatch(/^Error: Metro cannot listen on RCT_METRO_PORT=.*\n$/);
  expect(status).toBe(1);
});
