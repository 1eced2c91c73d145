import { describe, expect } from 'vitest';

import { DEVELOPMENT_SECRETS } from '../dev/secrets.js';
import { DEVELOPMENT_PIN, seedDatabase } from '../dev/seed.js';
import { startEntry } from './support/child-process.js';
import { test } from './support/fixtures.js';
import { getBody } from './support/http-client.js';
import { createServerClient } from './support/test-server.js';

async function startProductionServer(databaseUrl: string) {
  const entry = startEntry('src/main.ts', {
    ...DEVELOPMENT_SECRETS,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY_HOPS: '0',
  });
  const port = await entry.waitForOutput(/"port":(\d+)/);
  return { entry, client: createServerClient(`http://127.0.0.1:${port}`) };
}

async function startDevelopmentServer(databaseUrl: string) {
  const entry = startEntry('dev/main.ts', {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const port = await entry.waitForOutput(/localhost:(\d+)/);
  return { entry, client: createServerClient(`http://127.0.0.1:${port}`) };
}

describe('src/main.ts', () => {
  test('exits with the name of a missing variable', async ({ database }) => {
    const entry = startEntry('src/main.ts', { ...DEVELOPMENT_SECRETS, DATABASE_URL: database.url });

    expect(await entry.waitForExit()).toEqual({
      exitCode: 1,
      output: 'Invalid configuration: TRUST_PROXY_HOPS is required.\n',
    });
  });

  test('on SIGTERM, closes its sockets with 1001', async ({ database }) => {
    const { entry, client } = await startProductionServer(database.url);
    const guard = await (await client.createCommunity()).createGuard();
    const socket = await guard.connectSocket();

    entry.child.kill('SIGTERM');

    expect(await socket.waitForClose()).toBe(1001);
  });

  test('on SIGTERM, finishes a running request before it exits with 0', async ({ database }) => {
    const { entry, client } = await startProductionServer(database.url);
    const community = await client.createCommunity();
    const guard = await community.createGuard();
    const sos = await community.triggerSos();
    const socket = await guard.connectSocket();

    const { write } = await database.holdLocks(
      'LOCK sos_events IN EXCLUSIVE MODE',
      [],
      async () => {
        const write = guard.resolveSos(sos.id);
        await database.waitUntilBlocked('FROM sos_events');
        entry.child.kill('SIGTERM');
        await socket.waitForClose();
        return { write };
      }
    );

    expect((await write).status).toBe(200);
    expect((await entry.waitForExit()).exitCode).toBe(0);
  });
});

test('src/migrate.ts needs only DATABASE_URL', async ({ database }) => {
  const entry = startEntry('src/migrate.ts', { DATABASE_URL: database.url });

  expect((await entry.waitForExit()).exitCode).toBe(0);
});

describe('dev/main.ts', () => {
  test('prints a PIN that signs in', async ({ database }) => {
    const { entry, client } = await startDevelopmentServer(database.url);
    const pin = await entry.waitForOutput(/Dev PIN: (\d{6})/);

    expect((await client.createSession({ pin })).body.communityName).toBe('Acacia Ridge Estate');
  });

  test('allows cross-origin requests', async ({ database }) => {
    const { client } = await startDevelopmentServer(database.url);

    const { headers } = await client.createSession({ pin: DEVELOPMENT_PIN });

    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });

  test('exits with one line when PostgreSQL is unreachable', async ({ proxy }) => {
    proxy.refuseConnections();

    const { exitCode, output } = await startEntry('dev/main.ts', {
      DATABASE_URL: proxy.databaseUrl,
    }).waitForExit();

    expect(exitCode).toBe(1);
    expect(output).toMatch(/^PostgreSQL is not reachable .* DATABASE_URL .*\n$/);
  });
});

describe('the development seed', () => {
  test('duplicates nothing', async ({ database, server }) => {
    await seedDatabase(database.url);
    const expectedPins = await getBody(server.integration.listPins('acacia-ridge'));

    await seedDatabase(database.url);

    expect(await getBody(server.integration.listPins('acacia-ridge'))).toEqual(expectedPins);
  });

  test('replaces a revoked PIN', async ({ database, server }) => {
    await seedDatabase(database.url);
    const { pins } = await getBody(server.integration.listPins('acacia-ridge'));
    await Promise.all(pins.map((pin) => server.integration.revokePin(pin.id)));

    await seedDatabase(database.url);

    expect((await server.createSession({ pin: DEVELOPMENT_PIN })).status).toBe(201);
  });
});

test('dev/ephemeral.ts drops its database when stdin closes', async ({ database }) => {
  const entry = startEntry('dev/ephemeral.ts', { DATABASE_URL: database.url });
  const name = await entry.waitForOutput(/"databaseUrl":".*\/(watchpost_test_\w+)/);

  entry.child.stdin.end();

  expect((await entry.waitForExit()).exitCode).toBe(0);
  expect(await database.queryRows('SELECT FROM pg_database WHERE datname = $1', [name])).toEqual(
    []
  );
});
