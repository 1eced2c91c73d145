import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { createLogger } from './monitoring/logger.js';
import { exitWithError } from './process.js';

process.on('uncaughtException', exitWithError);

await migrateDatabase(parseDatabaseUrl(process.env), createLogger('info'));
