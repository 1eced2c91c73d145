import { runner } from 'node-pg-migrate';
import { expect } from 'vitest';

import { createMigrationOptions, migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/monitoring/logger.js';
import { test } from './support/fixtures.js';

const logger = createLogger('silent');

const LIST_SCHEMA_OBJECTS = `
  SELECT name FROM (
    SELECT relname, relnamespace FROM pg_class
    UNION SELECT proname, pronamespace FROM pg_proc
    UNION SELECT typname, typnamespace FROM pg_type
  ) AS object (name, namespace)
  WHERE namespace = 'public'::regnamespace AND name NOT LIKE '%schema_migrations%'
  ORDER BY name`;

test('migrations run up, down and up', async ({ database }) => {
  const expectedObjects = await database.queryRows(LIST_SCHEMA_OBJECTS);
  expect(expectedObjects).toContainEqual({ name: 'sos_events' });

  await runner({
    ...createMigrationOptions(database.url, logger),
    direction: 'down',
    count: Infinity,
  });
  expect(await database.queryRows(LIST_SCHEMA_OBJECTS)).toEqual([]);

  await migrateDatabase(database.url, logger);
  expect(await database.queryRows(LIST_SCHEMA_OBJECTS)).toEqual(expectedObjects);
});

test('migrating a current database keeps its rows', async ({ database }) => {
  await database.queryRows(`INSERT INTO communities VALUES ('kept', 'Kept', true)`);

  await migrateDatabase(database.url, logger);

  expect(await database.queryRows('SELECT id FROM communities')).toEqual([{ id: 'kept' }]);
});
