// Runs the server on a temporary database, for the app's tests. Prints one line of JSON when it is
// ready, and drops the database on SIGTERM or when stdin closes.
// Optional variables: DATABASE_URL, PORT and DRILL_DELAY_MS.

import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/monitoring/logger.js';
import { exitWithError, registerShutdownHandler } from '../src/process.js';
import { type RunningServer, startServer } from '../src/server.js';
import { DEFAULT_TIMINGS } from '../src/timings.js';
import { allowCrossOriginRequests } from './cors.js';
import { createTemporaryDatabase } from './database.js';
import { createLoggingPushSender } from './logging-push-sender.js';
import { DEVELOPMENT_SECRETS } from './secrets.js';

const HOST = '127.0.0.1';

async function startEphemeralServer(databaseUrl: string): Promise<RunningServer> {
  const logger = createLogger('silent');
  return startServer({
    config: parseConfig({
      ...DEVELOPMENT_SECRETS,
      DATABASE_URL: databaseUrl,
      HOST,
      PORT: process.env.PORT ?? '0',
      TRUST_PROXY_HOPS: '1',
    }),
    logger,
    pushSender: createLoggingPushSender((line) => {
      logger.info(line);
    }),
    timings: { drillDelayMs: Number(process.env.DRILL_DELAY_MS ?? DEFAULT_TIMINGS.drillDelayMs) },
    middleware: [allowCrossOriginRequests],
  });
}

process.on('uncaughtException', exitWithError);

const database = await createTemporaryDatabase();
const server = await startEphemeralServer(database.url).catch(async (error: unknown) => {
  await database.drop();
  throw error;
});

registerShutdownHandler(async () => {
  await server.stop();
  await database.drop();
});
// The pipe closes even when the parent process is killed.
process.stdin.on('end', () => process.kill(process.pid, 'SIGTERM')).resume();

console.log(
  JSON.stringify({
    url: `http://${HOST}:${server.port}`,
    integrationApiKey: DEVELOPMENT_SECRETS.INTEGRATION_API_KEY,
    databaseUrl: database.url,
  })
);
