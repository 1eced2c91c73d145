import type { Page } from '@playwright/test';

import type { SignInState } from '@/stores/sign-in';

import { test } from '../fixtures';

const setSignInState = (page: Page, state: Partial<SignInState>): Promise<void> =>
  page.evaluate((newState) => window.preview.services.stores.signIn.setState(newState), state);

test('PIN entry', async ({ captureScreen, context, page, phone, text }) => {
  await phone.expectText('Enter the 6-digit PIN');
  await captureScreen('sign-in-empty');

  await phone.enterPin('482');
  await captureScreen('sign-in-partial');

  await page.getByLabel('Guard label').fill(text.ownLabel);
  await phone.enterPin('915');
  await captureScreen('sign-in-complete');

  await context.setOffline(true);
  await phone.expectText('No connection');
  await captureScreen('sign-in-no-connection');
});

test('wrong PINs', async ({ captureScreen, community, phone }) => {
  await community.integration.revokePin(community.pin.id);
  const submitPin = async (expectedMessage: string): Promise<void> => {
    await phone.enterPin(community.pin.pin);
    await phone.pressButton('Sign in');
    await phone.expectText(expectedMessage);
  };

  for (let attempt = 1; attempt < 5; attempt += 1) await submitPin('PIN not recognised');
  await captureScreen('sign-in-wrong-pin');

  await submitPin('Too many attempts');
  await captureScreen('sign-in-locked');
});

test('server responses', async ({ captureScreen, page, phone }) => {
  await phone.enterPin('482915');
  await setSignInState(page, { isSubmitting: true });
  await captureScreen('sign-in-submitting');

  await setSignInState(page, { isSubmitting: false, failure: { type: 'serverError' } });
  await captureScreen('sign-in-server-error');

  await setSignInState(page, { failure: { type: 'rateLimited', retryTime: 540_000 } });
  await captureScreen('sign-in-rate-limited');
});

test('revocation', async ({ captureScreen, community, phone }) => {
  await phone.signIn();
  await community.integration.revokePin(community.pin.id);
  await phone.expectText('Your PIN was revoked by the admin.');
  await captureScreen('sign-in-revoked');
});
