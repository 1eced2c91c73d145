import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';

const PREVIEW_PORT = '8082';
/** The last line that the server's dev entry prints when it starts. */
const SERVER_READY_TEXT = 'Dev PIN:';

const EXPO_CLI = require.resolve('expo/bin/cli');
/** Lets Expo start without a network. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const children: ChildProcess[] = [];

const stopChildren = (): void => {
  for (const child of children) child.kill();
};

/** Starts a Node process whose exit stops the others. */
const startChild = (args: string[], options: SpawnOptions): ChildProcess => {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  child.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
};

const startBundlers = (): void => {
  const env = { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT };
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}\n`);
  startChild([EXPO_CLI, 'start', '--dev-client'], { env, stdio: 'inherit' });
  startChild([EXPO_CLI, 'start', 'dev', '--port', PREVIEW_PORT], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
};

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are not installed: run `npm ci --prefix server`.");
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

// The bundlers wait for the server, so that its start-up error is the only output.
const server = startChild(['--import', 'tsx', 'dev/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.stdout?.on('data', (chunk: Buffer) => {
  process.stdout.write(chunk);
  if (children.length === 1 && chunk.includes(SERVER_READY_TEXT)) startBundlers();
});
