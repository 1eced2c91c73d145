import { runner } from 'node-pg-migrate';
import { expect, onTestFinished } from 'vitest';

import { createMigrationOptions, migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/monitoring/logger.js';
import { test as baseTest } from './support/fixtures.js';
import { sendRequest } from './support/http-client.js';

const logger = createLogger('silent');

/** The function returns the URL of a new database without migrations. */
const test = baseTest.extend('createEmptyDatabase', ({ database }) => async (encoding: string) => {
  const url = new URL(database.url);
  url.pathname += '_empty';
  const name = url.pathname.slice(1);
  await database.queryRows(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`
  );
  onTestFinished(async () => {
    await database.queryRows(`DROP DATABASE ${name} WITH (FORCE)`);
  });
  return url.href;
});

test('an instance logs the migrate command when it starts on an unmigrated database', async ({
  createEmptyDatabase,
  startInstance,
}) => {
  const databaseUrl = await createEmptyDatabase('UTF8');

  const instance = await startInstance({ config: { databaseUrl } });

  await expect.poll(() => instance.logLines.join('')).toContain('npm run migrate');
});

test('an instance is not ready while the last migration is pending', async ({
  createEmptyDatabase,
  startInstance,
}) => {
  const databaseUrl = await createEmptyDatabase('UTF8');
  await migrateDatabase(databaseUrl, logger);
  await runner({ ...createMigrationOptions(databaseUrl, logger), direction: 'down', count: 1 });
  const instance = await startInstance({ config: { databaseUrl } });

  expect(await sendRequest(instance.url, 'GET', '/readyz')).toMatchObject({
    status: 503,
    body: { detail: 'The database has pending migrations: run "npm run migrate".' },
  });
});

test('a running instance becomes ready after the migration', async ({
  createEmptyDatabase,
  startInstance,
}) => {
  const databaseUrl = await createEmptyDatabase('UTF8');
  const instance = await startInstance({ config: { databaseUrl } });
  expect(await instance.getStatus('/readyz')).toBe(503);

  await migrateDatabase(databaseUrl, logger);

  expect(await instance.getStatus('/readyz')).toBe(200);
});

test("an instance stays ready after a later release's migration", async ({ database, server }) => {
  await database.queryRows(`INSERT INTO schema_migrations (name, run_on) VALUES ('later', now())`);

  expect(await server.getStatus('/readyz')).toBe(200);
});

test('a SQL_ASCII database stores multibyte text up to the length limits', async ({
  createEmptyDatabase,
  startInstance,
}) => {
  const databaseUrl = await createEmptyDatabase('SQL_ASCII');
  await migrateDatabase(databaseUrl, logger);
  const instance = await startInstance({ config: { databaseUrl } });
  const label = 'é'.repeat(30);
  const note = '🚑'.repeat(200);
  const fields = { personName: 'д'.repeat(200), locationDescription: '家'.repeat(120) };
  const community = await instance.createCommunity(label);
  const guard = await community.createGuard();

  const { body } = await guard.resolveSos((await community.triggerSos(fields)).id, { note });

  expect(body).toMatchObject({ ...fields, resolvedByLabel: label, resolveNote: note });
});

test('migration refuses an encoding that cannot store all text', async ({
  createEmptyDatabase,
}) => {
  const databaseUrl = await createEmptyDatabase('LATIN1');

  await expect(migrateDatabase(databaseUrl, logger)).rejects.toThrow(/LATIN1.*UTF8/);
});

test('migration names DATABASE_URL when PostgreSQL is unreachable', async ({ proxy }) => {
  proxy.refuseConnections();

  await expect(migrateDatabase(proxy.databaseUrl, logger)).rejects.toThrow('DATABASE_URL');
});
