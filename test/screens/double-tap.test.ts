import { screen } from '@testing-library/react-native';

import { createEvent } from './fixtures';
import { advanceTime, pressButton, renderDetail, renderPhone } from './render-phone';

const DOUBLE_TAP_INTERVAL_MS = 500;

const areTouchesBlocked = () => screen.queryAllByTestId('touch-blocker').length > 0;

describe('touches', () => {
  it('are blocked as an alarm appears', async () => {
    const phone = await renderPhone();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await phone.receiveEvents(createEvent());
    expect(areTouchesBlocked()).toBe(true);
  });

  it('reach the alarm after the double-tap interval', async () => {
    await renderPhone({ alarmEvents: [createEvent()] });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    expect(areTouchesBlocked()).toBe(false);
  });

  it.each(["I'm responding", 'View', 'Silence'])(
    "are blocked after the alarm's %s",
    async (buttonName) => {
      await renderPhone({ alarmEvents: [createEvent()] });
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
      await pressButton(buttonName);
      expect(areTouchesBlocked()).toBe(true);
    }
  );

  it.each(["I'm responding", 'Resolve'])(
    "are blocked after the detail's %s",
    async (buttonName) => {
      await renderDetail(createEvent());
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
      await pressButton(buttonName);
      expect(areTouchesBlocked()).toBe(true);
    }
  );

  it('are blocked after going back to a screen', async () => {
    await renderPhone({ url: '/permissions' });
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton('Done');
    expect(areTouchesBlocked()).toBe(true);
  });
});
