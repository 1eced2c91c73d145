import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { startServer } from '../../test/harness/server';

/** Fixed, because the export contains it and a new value would invalidate Metro's cache. */
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3917';
const DEV_DIRECTORY = path.resolve(__dirname, '..');

const exportPreview = (): void => {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

/** Exports and serves the preview, and starts the real server. Returns the teardown. */
const startServers = async (): Promise<() => Promise<void>> => {
  exportPreview();
  const apiServer = await startServer({ PORT: API_PORT });
  const previewServer = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');

  // Playwright's workers inherit the environment.
  process.env.SERVER_INFO = JSON.stringify(apiServer);
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await apiServer.stop();
  };
};

export default startServers;
