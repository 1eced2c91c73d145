// The Node modules, since Jest's fake timers replace the globals.
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 1;

/** Polls `predicate` in real time, and rejects if it is still false after `timeoutMs`. */
export const waitUntil = async (
  predicate: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<void> => {
  const deadline = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadline) {
      throw new Error(`Predicate is false after timeoutMs=${timeoutMs}: ${String(predicate)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
