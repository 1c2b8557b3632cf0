import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 120_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition was not met within ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
