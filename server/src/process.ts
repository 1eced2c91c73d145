import { ConfigError } from './config.js';
import { createLogger } from './monitoring/logger.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Node's default handler would print every property of `error`, which can include secrets. */
export function exitWithError(error: unknown): never {
  if (error instanceof ConfigError) {
    console.error(error.message);
  } else {
    createLogger('fatal', process.stderr).fatal({ err: error }, 'Fatal error');
  }
  process.exit(1);
}

/** On SIGTERM or SIGINT, calls `stop` once and exits. A repeated signal does not interrupt it. */
export function registerShutdownHandler(stop: () => Promise<void>): void {
  let isStopping = false;

  function handleSignal(): void {
    if (isStopping) {
      return;
    }
    isStopping = true;
    setTimeout(() => {
      exitWithError(new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`));
    }, SHUTDOWN_TIMEOUT_MS);
    stop().then(() => process.exit(0), exitWithError);
  }

  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}
