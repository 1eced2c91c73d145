import { expect, type Page } from '@playwright/test';

import type { PermissionStatus } from '@/platform/permissions';

import type { Community } from './community';

/** The guard's side of the preview. */
export interface Phone {
  pressButton: (name: string | RegExp) => Promise<void>;
  expectText: (text: string | RegExp) => Promise<void>;
  enterPin: (digits: string) => Promise<void>;
  signIn: () => Promise<void>;
  /** Acknowledges every queued alarm, and returns to the screen below. */
  dismissAlarms: (expectedCount: number) => Promise<void>;
  setPermissions: (...statuses: PermissionStatus[]) => Promise<void>;
  /** Moves the server's clock forward until the next sync, so it is for use while offline. */
  advanceServerClock: (durationMs: number) => Promise<void>;
}

export const createPhone = (page: Page, community: Community, label: string): Phone => {
  const pressButton: Phone['pressButton'] = (name) =>
    page.getByRole('button', { name, exact: true }).click();

  const expectText: Phone['expectText'] = (text) =>
    expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

  const enterPin: Phone['enterPin'] = async (digits) => {
    for (const digit of digits) await pressButton(digit);
  };

  return {
    pressButton,
    expectText,
    enterPin,
    signIn: async () => {
      await enterPin(community.pin.pin);
      await page.getByLabel('Guard label').fill(label);
      await pressButton('Sign in');
      await expectText("No active alerts. You're on duty.");
      await page.waitForFunction(() => window.preview.services.stores.location.getState().position);
    },
    dismissAlarms: async (expectedCount) => {
      await page.waitForFunction(
        (count) => window.preview.services.stores.alarm.getState().queueLength === count,
        expectedCount
      );
      await page.evaluate(() => {
        const { alarm, alarmHistory, sos } = window.preview.services.stores;
        alarmHistory.setState({ acknowledgedSosIds: [...sos.getState().eventsById.keys()] });
        alarm.setState(alarm.getInitialState());
      });
    },
    setPermissions: (...statuses) =>
      page.evaluate((newStatuses) => {
        const { appLifecycle, permissions } = window.preview.platform;
        appLifecycle.setForeground(false);
        newStatuses.forEach(permissions.setStatus);
        appLifecycle.setForeground(true);
      }, statuses),
    advanceServerClock: (durationMs) =>
      page.evaluate((offsetMs) => {
        const { serverClock } = window.preview.services;
        serverClock.recordSync(new Date(serverClock.getTime() + offsetMs).toISOString());
      }, durationMs),
  };
};
