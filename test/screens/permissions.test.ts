import { screen } from '@testing-library/react-native';

import { getButton, pressButton, queryButton, renderPhone } from './render-phone';

const url = '/permissions';

describe('permission gate', () => {
  it.each([
    ['android', 'notifications', 'Fix Notifications'],
    ['android', 'doNotDisturb', 'Fix Do Not Disturb access'],
    ['android', 'fullScreenAlarm', 'Fix Full-screen alarm'],
    ['android', 'battery', 'Fix Unrestricted battery'],
    ['android', 'location', 'Fix Location'],
    ['ios', 'criticalAlerts', 'Fix Critical alerts'],
  ] as const)('on %s requests a fix for %s', async (os, id, buttonName) => {
    const phone = await renderPhone({ os, url });
    await phone.setPermissions({ id, state: 'denied' });
    await pressButton(buttonName);
    expect(phone.platform.permissions.fixRequests).toEqual([{ id, state: 'denied' }]);
  });

  it.each([
    [{ id: 'location', state: 'servicesOff' }, 'You can respond, but nobody sees where you are'],
    [{ id: 'location', state: 'approximate' }, 'You can respond, but distances may be far off'],
    [{ id: 'doNotDisturb', state: 'alarmsBlocked' }, 'Do Not Disturb mutes alarms'],
  ] as const)('explains %j', async (status, expectedText) => {
    const phone = await renderPhone({ url });
    await phone.setPermissions(status);
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(getButton(/^Fix/)).toBeVisible();
  });

  it('counts the missing permissions', async () => {
    const phone = await renderPhone({ url });
    await phone.setPermissions(
      { id: 'battery', state: 'denied' },
      { id: 'location', state: 'denied' }
    );
    expect(screen.getByText(/^2 settings could make you miss an SOS/)).toBeVisible();
  });

  it.each([
    ['denied', 'Allow location to respond'],
    ['approximate', 'Let your team find you'],
  ] as const)('warns of no missed SOS when only location is %s', async (state, expectedHeading) => {
    const phone = await renderPhone({ url });
    await phone.setPermissions({ id: 'location', state });
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
    expect(screen.queryByText(/miss an SOS/)).toBeNull();
  });

  it('warns of a missed SOS when an iPhone without push has no location', async () => {
    const phone = await renderPhone({ os: 'ios', url });
    await phone.setPermissions({ id: 'location', state: 'denied' });
    expect(screen.getByText(/^1 setting could make you miss an SOS/)).toBeVisible();
  });

  it('gives advice instead of a Fix button when critical alerts are unavailable', async () => {
    const phone = await renderPhone({ os: 'ios', url });
    await phone.setPermissions({ id: 'criticalAlerts', state: 'unavailable' });
    expect(screen.getByRole('heading', { name: 'Keep the ringer on' })).toBeVisible();
    expect(queryButton(/^Fix/)).toBeNull();
  });

  it('is ready after a return from the system settings with everything granted', async () => {
    const phone = await renderPhone({ url });
    await phone.setPermissions({ id: 'battery', state: 'denied' });
    await phone.setPermissions({ id: 'battery', state: 'granted' });
    expect(screen.getByRole('heading', { name: 'This phone is ready' })).toBeVisible();
    expect(getButton('Done')).toBeVisible();
  });
});
