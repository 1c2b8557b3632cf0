import closeWithGrace from 'close-with-grace';
import pino from 'pino';

import {readEnvironment, requireDatabaseUrl} from './environment';
import {logFailure} from './http/logging';
import {runCommand} from './runCommand';
import {startServer} from './startServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;

runCommand(async () => {
  const environment = readEnvironment();
  const logger = pino();
  const server = await startServer({
    databaseUrl: requireDatabaseUrl(environment),
    host: environment.HOST,
    port: environment.PORT,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    trustedProxies: environment.TRUSTED_PROXIES,
    allowSampleData: false,
    logger,
  });
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: false}, async ({err}) => {
    if (err) {
      logFailure(logger, err);
    }
    await server.close();
  });
  logger.info({url: server.url}, 'listening');
});
