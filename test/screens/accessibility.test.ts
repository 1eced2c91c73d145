import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEvent } from './fixtures';
import { pressButton, renderPhone } from './render-phone';

describe('the screen reader', () => {
  const ALARM_MESSAGE = 'SOS. Naledi Dube needs help.';
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const getAnnouncements = () => announceMessage.mock.calls.flat();

  beforeEach(() => announceMessage.mockClear());

  it('announces a new alarm', async () => {
    const phone = await renderPhone();
    await phone.receiveEvents(createEvent());
    expect(getAnnouncements()).toEqual([ALARM_MESSAGE]);
  });

  it('does not interrupt the alarm with a banner below it', async () => {
    const phone = await renderPhone({ alarmEvents: [createEvent()] });
    await phone.goOffline();
    expect(getAnnouncements()).toEqual([ALARM_MESSAGE]);
  });

  it('announces that banner once the alarm is closed', async () => {
    const phone = await renderPhone({ alarmEvents: [createEvent()] });
    await phone.goOffline();
    await pressButton('Silence');
    await pressButton('Close');
    expect(getAnnouncements()).toEqual([ALARM_MESSAGE, 'Offline: alerts may be delayed']);
  });

  it("announces a sheet's title", async () => {
    await renderPhone({ url: '/settings' });
    await pressButton('Sign out');
    expect(getAnnouncements()).toEqual(['Sign out and go off duty?']);
  });
});

describe('text at 200%', () => {
  it('doubles body text', async () => {
    await renderPhone({ fontScale: 2, url: '/settings' });
    expect(screen.getByText('Test alarm')).toHaveStyle({ fontSize: 32, lineHeight: 44 });
  });

  it("limits a heading's line height together with its font size", async () => {
    await renderPhone({ fontScale: 2, url: '/settings' });
    expect(screen.getByText('Settings')).toHaveStyle({ fontSize: 36, lineHeight: 45 });
  });

  it('is not scaled again by the system', async () => {
    await renderPhone({ fontScale: 2, url: '/settings' });
    expect(screen.getByText('Settings')).toHaveProp('allowFontScaling', false);
  });
});
