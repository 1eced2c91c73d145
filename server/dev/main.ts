import { networkInterfaces } from 'node:os';

import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/monitoring/logger.js';
import { exitWithError, registerShutdownHandler } from '../src/process.js';
import { startServer } from '../src/server.js';
import { allowCrossOriginRequests } from './cors.js';
import { getDevelopmentDatabaseUrl, prepareDatabase } from './database.js';
import { createLoggingPushSender } from './logging-push-sender.js';
import { DEVELOPMENT_SECRETS } from './secrets.js';
import { DEVELOPMENT_COMMUNITY, DEVELOPMENT_PIN, seedDatabase } from './seed.js';

function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

process.on('uncaughtException', exitWithError);

const config = parseConfig({
  TRUST_PROXY_HOPS: '0',
  LOG_LEVEL: 'warn',
  ...process.env,
  ...DEVELOPMENT_SECRETS,
  DATABASE_URL: getDevelopmentDatabaseUrl(),
});
await prepareDatabase(config.databaseUrl);
await seedDatabase(config.databaseUrl);

const server = await startServer({
  config,
  logger: createLogger(config.logLevel),
  pushSender: createLoggingPushSender(console.log),
  middleware: [allowCrossOriginRequests],
});
registerShutdownHandler(server.stop);

console.log(`Watchpost server: http://localhost:${server.port}`);
for (const address of getLanAddresses()) {
  console.log(`On your network:  http://${address}:${server.port}`);
}
console.log(`Community: ${DEVELOPMENT_COMMUNITY.name} (${DEVELOPMENT_COMMUNITY.id})`);
console.log(`Dev PIN: ${DEVELOPMENT_PIN}`);
