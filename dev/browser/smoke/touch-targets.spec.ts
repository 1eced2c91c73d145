import { expect, type Page } from '@playwright/test';

import { test } from '../fixtures';

const MIN_TARGET_SIZE = 48;

/** The buttons that lead from the alarm to each screen. */
const BUTTON_NAMES_BY_SCREEN = {
  Alarm: [],
  'SOS detail': ["I'm responding"],
  'Duty home': ['View', 'Back'],
  Settings: ['View', 'Back', 'Settings'],
};

const getSmallestTargetSize = (page: Page): Promise<number> =>
  page
    .locator('[role=button], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      Math.min(...elements.flatMap((element) => [element.offsetWidth, element.offsetHeight]))
    );

test.use({ viewport: { width: 320, height: 568 } });

for (const [screenName, buttonNames] of Object.entries(BUTTON_NAMES_BY_SCREEN)) {
  test(`${screenName} has no touch target below 48 points`, async ({ community, page, phone }) => {
    await phone.signIn();
    await community.triggerSos();
    await phone.expectText('Silence');
    for (const buttonName of buttonNames) await phone.pressButton(buttonName);

    expect(await getSmallestTargetSize(page)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
  });
}
