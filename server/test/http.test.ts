import { readFile } from 'node:fs/promises';

import { expect, onTestFinished } from 'vitest';

import { test } from './support/fixtures.js';
import { sendRequest } from './support/http-client.js';

test('an unknown route is a 404 problem', async ({ server }) => {
  const response = await sendRequest(server.url, 'GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { status: 404, code: 'not_found' } });
  expect(response.headers.get('Content-Type')).toContain('application/problem+json');
});

test.for(['%00', '%E0%A4%A', 'a%20b', 'x'.repeat(65)])(
  'the malformed id %s is 404',
  async (sosId, { guard }) => {
    expect(await guard.getSos(sosId)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  }
);

test.for(['{"pin":', '[]', 'null', '"123456"'])('the body %s is 400', async (body, { server }) => {
  expect(await server.createSession(body)).toMatchObject({
    status: 400,
    body: { code: 'validation_failed' },
  });
});

test.for<Record<string, string>>([
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
])('a body that cannot be decoded with %j is 400', async (headers, { server }) => {
  const response = await sendRequest(server.url, 'POST', '/sessions', {
    body: { pin: '000000' },
    headers,
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});

test('a body is JSON whatever its Content-Type', async ({ server, community }) => {
  const response = await sendRequest(server.url, 'POST', '/sessions', {
    body: { pin: community.pin },
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });

  expect(response.status).toBe(201);
});

test.for([
  ['application/json; charset=utf8', 'utf8'],
  ['text/plain; charset=ISO-8859-1', 'latin1'],
] as const)('a body of type %s is decoded', async ([contentType, encoding], { server, guard }) => {
  const response = await sendRequest(server.url, 'PATCH', '/sessions/me', {
    token: guard.token,
    body: new Blob([Buffer.from('{"deviceLabel":"Zoë"}', encoding)]),
    headers: { 'Content-Type': contentType },
  });

  expect(response).toMatchObject({ status: 200, body: { deviceLabel: 'Zoë' } });
});

test.for(['', 'null'])('the body "%s" counts as absent', async (body, { server, community }) => {
  expect((await server.integration.issuePin(community.id, body)).status).toBe(201);
});

test('an operation without a request body ignores one', async ({ server, sos }) => {
  const path = `/integration/sos/${sos.id}/cancel`;

  expect((await server.integration.sendRequest('POST', path, '""')).status).toBe(200);
});

test('malformed JSON is 400 on an operation without a request body', async ({ server, sos }) => {
  const path = `/integration/sos/${sos.id}/cancel`;

  expect(await server.integration.sendRequest('POST', path, '{"reason":')).toMatchObject({
    status: 400,
    body: { code: 'validation_failed' },
  });
});

test('a body of 16 KiB is accepted', async ({ guard }) => {
  expect((await guard.updateSession('{}'.padEnd(16_384))).status).toBe(200);
});

test('a body above 16 KiB is 413', async ({ guard }) => {
  expect(await guard.updateSession('{}'.padEnd(16_385))).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
});

test('an unexpected error is a 500 problem without its cause', async ({ database, guard, sos }) => {
  await database.queryRows('ALTER TABLE alarm_receipts RENAME TO renamed_receipts');
  onTestFinished(async () => {
    await database.queryRows('ALTER TABLE renamed_receipts RENAME TO alarm_receipts');
  });

  expect((await guard.sendReceipt(sos.id)).body).toEqual({
    status: 500,
    title: 'Internal error',
    detail: 'An unexpected error occurred.',
    code: 'internal_error',
  });
});

test('responses are not cacheable', async ({ guard }) => {
  expect((await guard.listSos()).headers.get('Cache-Control')).toBe('no-store');
});

test('cross-origin requests are not allowed', async ({ server }) => {
  const { headers } = await sendRequest(server.url, 'GET', '/healthz', {
    headers: { Origin: 'https://other.example' },
  });

  expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
});

test('the served contract equals openapi.json, which `npm run openapi` writes', async ({
  server,
}) => {
  const committedJson = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  const { body } = await sendRequest(server.url, 'GET', '/openapi.json');

  expect(body).toEqual(JSON.parse(committedJson));
});
