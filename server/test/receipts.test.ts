import { expect } from 'vitest';

import { test } from './support/fixtures.js';

test('alertedCount counts each phone once', async ({ server, community, guard, sos }) => {
  await guard.sendReceipt(sos.id);
  await guard.sendReceipt(sos.id);
  await (await community.createGuard()).sendReceipt(sos.id);

  expect((await server.integration.getSos(sos.id)).body.alertedCount).toBe(2);
});

test('a receipt does not change the event', async ({ guard, sos }) => {
  expect((await guard.sendReceipt(sos.id)).status).toBe(204);

  expect((await guard.getSos(sos.id)).body).toEqual(sos);
});

test('a receipt is not broadcast', async ({ community, guard }) => {
  const socket = await guard.connectSocket();
  const sos = await community.triggerSos();

  await guard.sendReceipt(sos.id);
  const laterSos = await socket.waitForEvent(await community.triggerSos());

  expect(socket.getUpdatedEvents()).toEqual([sos, laterSos]);
});

test('a closed event accepts a receipt', async ({ guard, sos }) => {
  await guard.resolveSos(sos.id);

  expect((await guard.sendReceipt(sos.id)).status).toBe(204);
});
