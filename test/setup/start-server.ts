import { startServer, type TestServer } from '../harness/server';

declare global {
  /** Jest runs the global setup and teardown in one process. */
  var testServer: TestServer | undefined;
}

/** Starts one server for the whole run. Each test has a community of its own on it. */
export default async function startSharedServer(): Promise<void> {
  globalThis.testServer = await startServer({ DRILL_DELAY_MS: '0' });
  process.env.TEST_SERVER_INFO = JSON.stringify(globalThis.testServer);
}
