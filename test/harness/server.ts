import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { z } from 'zod';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const serverInfoSchema = z.object({
  url: z.string(),
  integrationApiKey: z.string(),
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;

export interface TestServer extends ServerInfo {
  /** Stops the process, which drops its database. */
  stop: () => Promise<void>;
}

export const parseServerInfo = (json: string): ServerInfo =>
  serverInfoSchema.parse(JSON.parse(json));

/** Starts the real server on a temporary database. It also stops when this process ends. */
export const startServer = async (env: Record<string, string> = {}): Promise<TestServer> => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/ephemeral.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const stopServer = async (): Promise<void> => {
    child.stdin.end();
    await exit;
  };

  for await (const line of createInterface(child.stdout))
    return { ...parseServerInfo(line), stop: stopServer };
  throw new Error(
    'The server exited before it was ready. It needs PostgreSQL and `npm ci --prefix server`.'
  );
};
