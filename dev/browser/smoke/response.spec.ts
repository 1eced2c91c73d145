import { expect } from '@playwright/test';

import { test } from '../fixtures';

test('a guard signs in, gets the alarm, responds, arrives and resolves', async ({
  community,
  page,
  phone,
}) => {
  await phone.signIn();
  const sosId = await community.triggerSos();

  await phone.pressButton("I'm responding");
  await phone.pressButton('Arrived');
  await phone.pressButton('Resolve');
  await page.getByLabel('Note').fill('Resident is safe');
  await phone.pressButton('Resolve');

  await phone.expectText('Resolved by Gate 2');
  await expect
    .poll(() => community.integration.getSosEvent(sosId))
    .toMatchObject({
      status: 'resolved',
      resolveNote: 'Resident is safe',
      responders: [{ label: 'Gate 2', state: 'arrived' }],
    });
});

test('a reload keeps the session and the sounding alarm', async ({ community, page, phone }) => {
  await phone.signIn();
  await community.triggerSos();
  await phone.expectText('Silence');

  await page.reload();
  await phone.pressButton('View');

  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
});
