import { screen } from '@testing-library/react-native';

import { createEvent } from './fixtures';
import { getButton, pressButton, renderPhone } from './render-phone';

describe('over the lock screen', () => {
  it.each(['/', '/settings', '/permissions', '/sos/sos-1'])('covers %s', async (url) => {
    const phone = await renderPhone({ url, events: [createEvent()] });
    await phone.lockScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.queryByText(/Naledi|Acacia/)).toBeNull();
  });

  it("shows the alarm and that event's detail", async () => {
    const phone = await renderPhone({ alarmEvents: [createEvent()] });
    await phone.lockScreen();
    await pressButton('View');
    expect(getButton('Directions')).toBeVisible();
  });

  it('uncovers the screen after unlocking', async () => {
    const phone = await renderPhone();
    await phone.lockScreen();
    await pressButton('Unlock');
    expect(screen.getByText('Acacia Ridge Estate')).toBeVisible();
  });
});
