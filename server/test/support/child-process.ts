import { spawn } from 'node:child_process';

import { onTestFinished } from 'vitest';

import { waitUntil } from './async.js';

/** Runs an entry file with only the variables of `environment`, until the test ends. */
export function startEntry(path: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exit = new Promise<{ exitCode: number | null; output: string }>((resolve) => {
    child.on('close', (exitCode) => {
      resolve({ exitCode, output });
    });
  });
  onTestFinished(async () => {
    child.kill('SIGTERM');
    await exit;
  });

  return {
    child,
    waitForExit: () => exit,
    /** Resolves with the first capture group of `pattern`. */
    waitForOutput: (pattern: RegExp) => waitUntil(() => pattern.exec(output)?.[1]),
  };
}
