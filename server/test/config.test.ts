import { expect, test } from 'vitest';

import { parseConfig } from '../src/config.js';

const RELAY_URL = 'http://localhost:8088';
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/watchpost',
  PIN_PEPPER: 'p'.repeat(32),
  INTEGRATION_API_KEY: 'k'.repeat(32),
  TRUST_PROXY_HOPS: '0',
};

test('by default the server uses port 3000 on all interfaces, without push', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ port: 3000, host: undefined, pushRelay: null });
});

test.for(Object.keys(ENVIRONMENT))('%s is required', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test.for(Object.keys(ENVIRONMENT))('an empty %s counts as unset', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is required`);
});

test.for([
  ['DATABASE_URL', 'mysql://localhost'],
  ['DATABASE_URL', 'postgres://user:pass/word@localhost/watchpost'],
  ['PIN_PEPPER', 'p'.repeat(31)],
  ['INTEGRATION_API_KEY', 'k'.repeat(31)],
  ['INTEGRATION_API_KEY', `${'k'.repeat(32)} `],
  ['TRUST_PROXY_HOPS', 'true'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['PUSH_RELAY_URL', 'relay:8088'],
] as const)('the error for %s=%s has the name but not the value', ([name, value]) => {
  const parseInvalidConfig = () => parseConfig({ ...ENVIRONMENT, [name]: value });

  expect(parseInvalidConfig).toThrow(`${name} must`);
  expect(parseInvalidConfig).not.toThrow(value);
});

test('DATABASE_URL can name a Unix socket', () => {
  const databaseUrl = 'postgres://user@/watchpost?host=/var/run/postgresql';

  expect(parseConfig({ ...ENVIRONMENT, DATABASE_URL: databaseUrl })).toMatchObject({ databaseUrl });
});

test('PUSH_RELAY_URL requires PUSH_TOPIC', () => {
  const environment = { ...ENVIRONMENT, PUSH_RELAY_URL: RELAY_URL };

  expect(() => parseConfig(environment)).toThrow('PUSH_TOPIC is required');
});

test('PUSH_RELAY_URL and PUSH_TOPIC configure the relay', () => {
  const environment = { ...ENVIRONMENT, PUSH_RELAY_URL: RELAY_URL, PUSH_TOPIC: 'topic' };

  expect(parseConfig(environment).pushRelay).toEqual({ url: RELAY_URL, topic: 'topic' });
});
