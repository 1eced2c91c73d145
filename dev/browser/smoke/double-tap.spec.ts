// These tests need real hit testing: the second tap lands on whatever replaced the first target.
import { expect, type Page } from '@playwright/test';

import { test } from '../fixtures';

/** Taps with the page's clock paused, so that the speed of the machine does not matter. */
const doubleTapButton = async (page: Page, name: string): Promise<void> => {
  await page.getByRole('button', { name, exact: true }).hover({ position: { x: 40, y: 40 } });
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
  }
};

const getQueuedActionTypes = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    window.preview.services.stores.actionQueue.getState().actions.map(({ type }) => type)
  );

test.beforeEach(async ({ community, context, phone }) => {
  await phone.signIn();
  await community.triggerSos();
  await phone.expectText('Silence');
  // Offline, every action stays in the queue.
  await context.setOffline(true);
});

test.describe('a double tap on the alarm', () => {
  test("on I'm responding raises no flag", async ({ page }) => {
    await doubleTapButton(page, "I'm responding");
    expect(await getQueuedActionTypes(page)).toEqual(['respond']);
  });

  test('on View does not respond', async ({ page }) => {
    await doubleTapButton(page, 'View');
    expect(await getQueuedActionTypes(page)).toEqual([]);
  });

  test('on Silence does not close it', async ({ page }) => {
    await doubleTapButton(page, 'Silence');
    expect(await page.getByText('Silenced. This SOS is still active.').isVisible()).toBe(true);
  });
});

test.describe('a double tap on the detail', () => {
  test("on I'm responding does not mark an arrival", async ({ page, phone }) => {
    await phone.pressButton('View');
    await doubleTapButton(page, "I'm responding");
    expect(await getQueuedActionTypes(page)).toEqual(['respond']);
  });

  test('on Keep active does not mark an arrival', async ({ page, phone }) => {
    await phone.pressButton("I'm responding");
    await phone.pressButton('Resolve');
    await doubleTapButton(page, 'Keep active');
    expect(await getQueuedActionTypes(page)).toEqual(['respond']);
  });
});
