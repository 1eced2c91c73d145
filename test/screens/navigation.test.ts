import { fireEvent, screen } from '@testing-library/react-native';

import { createCancelledEvent, createEvent } from './fixtures';
import { applyUpdate, getButton, pressButton, renderDetail, renderPhone } from './render-phone';

const secondEvent = createEvent({ id: 'sos-2', personName: 'Peter Vos' });

describe('session routes', () => {
  it('redirects a signed-out link to PIN entry', async () => {
    const phone = await renderPhone({ isSignedIn: false, url: '/settings' });
    expect(phone.getPathname()).toBe('/sign-in');
  });

  it('returns to PIN entry from a detail when the session ends', async () => {
    const phone = await renderDetail(createEvent());
    await applyUpdate(phone.services.session.signOut);
    expect(phone.getPathname()).toBe('/sign-in');
  });

  it('goes back to Duty home from a linked detail', async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Back');
    expect(phone.getPathname()).toBe('/');
  });
});

describe('the swipe back', () => {
  it('starts only at the edge, so that the map can be panned', async () => {
    await renderDetail(createEvent());
    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
  });
});

describe('requested screens', () => {
  it('does not open a detail twice', async () => {
    const phone = await renderDetail(createEvent());
    await applyUpdate(() => phone.platform.notifier.emitEvent({ type: 'openSos', sosId: 'sos-1' }));
    await pressButton('Back');
    expect(phone.getPathname()).toBe('/');
  });

  it("replaces an open detail with the next alarm's", async () => {
    const phone = await renderDetail(createEvent());
    await phone.receiveEvents(secondEvent);
    await pressButton('View');
    expect(phone.getPathname()).toBe('/sos/sos-2');
    await pressButton('Back');
    expect(phone.getPathname()).toBe('/');
  });

  it('keeps the note of a replaced detail', async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Resolve');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate was forced');
    await phone.receiveEvents(secondEvent);
    await pressButton('View');
    await pressButton('Back');
    await pressButton(/Naledi Dube/);
    await pressButton('Resolve');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate was forced');
  });

  it('opens the permission gate above the detail when location is denied', async () => {
    const phone = await renderPhone({ alarmEvents: [createEvent()] });
    await phone.setPermissions({ id: 'location', state: 'denied' });
    await pressButton("I'm responding");
    expect(phone.getPathname()).toBe('/permissions');
    await pressButton('Continue for now');
    expect(phone.getPathname()).toBe('/sos/sos-1');
  });

  it('leads from the gate to the detail when the gate was already open', async () => {
    const phone = await renderPhone({ url: '/permissions', alarmEvents: [createEvent()] });
    await phone.setPermissions({ id: 'location', state: 'denied' });
    await pressButton("I'm responding");
    await pressButton('Continue for now');
    expect(phone.getPathname()).toBe('/sos/sos-1');
  });

  it('shows why a sounding alarm stopped', async () => {
    const phone = await renderPhone({ alarmEvents: [createEvent()] });
    await phone.receiveEvents(createCancelledEvent());
    expect(screen.getByRole('alert', { name: 'Cancelled by sender' })).toBeVisible();
  });

  it('opens the detail from an alarm above an unknown route', async () => {
    await renderPhone({ url: '/unknown', alarmEvents: [createEvent()] });
    await pressButton('View');
    expect(getButton('Directions')).toBeVisible();
  });
});

describe('unknown route', () => {
  it('says that the page does not exist', async () => {
    await renderPhone({ url: '/unknown' });
    expect(screen.getByText("This page doesn't exist")).toBeVisible();
  });

  it('leads back to Duty home', async () => {
    const phone = await renderPhone({ url: '/unknown' });
    await pressButton('Back to alerts');
    expect(phone.getPathname()).toBe('/');
  });

  it('redirects to PIN entry when signed out', async () => {
    const phone = await renderPhone({ isSignedIn: false, url: '/unknown' });
    expect(phone.getPathname()).toBe('/sign-in');
  });
});
