import { parseConfig } from './config.js';
import { createLogger } from './monitoring/logger.js';
import { exitWithError, registerShutdownHandler } from './process.js';
import { createRelayPushSender } from './push/relay-push-sender.js';
import { startServer } from './server.js';

process.on('uncaughtException', exitWithError);

const config = parseConfig(process.env);
const server = await startServer({
  config,
  logger: createLogger(config.logLevel),
  pushSender: config.pushRelay && createRelayPushSender(config.pushRelay),
});
registerShutdownHandler(server.stop);
