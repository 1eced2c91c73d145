import { test as baseTest } from 'vitest';

import { startDatabaseProxy } from './database-proxy.js';
import { startMockRelay } from './mock-relay.js';
import { createTestDatabase } from './test-database.js';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.js';

/** A file shares one database and one server. Each test gets its own community. */
export const test = baseTest
  .extend('database', { scope: 'file' }, async ({}, { onCleanup }) => {
    const database = await createTestDatabase();
    onCleanup(database.drop);
    return database;
  })
  .extend('server', { scope: 'file' }, async ({ database }, { onCleanup }) => {
    const server = await startTestServer(database.url);
    onCleanup(server.stop);
    return server;
  })
  .extend('startInstance', ({ database }, { onCleanup }) => {
    const instances: TestServer[] = [];
    onCleanup(async () => {
      await Promise.all(instances.map((instance) => instance.stop()));
    });
    return async (options?: TestServerOptions) => {
      const instance = await startTestServer(database.url, options);
      instances.push(instance);
      return instance;
    };
  })
  .extend('relay', async ({}, { onCleanup }) => {
    const relay = await startMockRelay();
    onCleanup(relay.stop);
    return relay;
  })
  .extend('proxy', async ({ database }, { onCleanup }) => {
    const proxy = await startDatabaseProxy(database.url);
    onCleanup(proxy.stop);
    return proxy;
  })
  .extend('community', ({ server }) => server.createCommunity())
  .extend('guard', ({ community }) => community.createGuard({ deviceLabel: 'Gate 2' }))
  .extend('sos', ({ community }) =>
    community.triggerSos({ lat: -26.1, lng: 28.05, accuracyM: 12 })
  );
