import { COMMUNITY_NAME, PERSON_NAME, PERSON_POSITION } from '../../harness/community';
import { ACTION_ROUTE, SOCKET_ROUTE } from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getDisplayedNotices, getSession } from '../support/phone-state';
import { setUpAlarm, setUpResponder, setUpViewer } from '../support/scenarios';

const REVOKED_SESSION = { isSignedIn: false, endReason: 'revoked' };

describe('a revocation', () => {
  it('signs out every phone of the PIN at once by socket', async () => {
    const phones = [await community.addGuard(), await community.addGuard({ os: 'ios' })];

    await community.revokePin();

    expect(phones.map(getSession)).toMatchObject([REVOKED_SESSION, REVOKED_SESSION]);
  });

  it('signs out within 5 s by poll', async () => {
    const phone = await community.addGuard();
    phone.network.addFault({ type: 'refuse' }, { route: SOCKET_ROUTE });
    phone.getSocket().close();

    await community.revokePin();
    await community.advanceTime(5000);

    expect(getSession(phone)).toMatchObject(REVOKED_SESSION);
  });

  it('signs out on the response to a write', async () => {
    const { phone, sosId } = await setUpViewer();
    phone.getSocket().stall();
    await community.revokePin();

    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    await community.waitUntilIdle();

    expect(getSession(phone)).toMatchObject(REVOKED_SESSION);
  });

  it('signs out at start-up if the app was not running', async () => {
    const phone = await community.addGuard();
    await phone.kill();
    await community.revokePin();

    await phone.restart();

    expect(getSession(phone)).toMatchObject(REVOKED_SESSION);
  });

  it('keeps its message across a restart', async () => {
    const phone = await community.addGuard();
    await community.revokePin();

    await phone.restart();

    expect(getSession(phone)).toMatchObject(REVOKED_SESSION);
  });

  it('posts an audible off-duty notice in the background', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);

    await community.revokePin();

    expect(getDisplayedNotices(phone)).toMatchObject([
      {
        title: 'This phone is off duty',
        body: 'Your PIN was revoked by the admin.',
        isAudible: true,
      },
    ]);
  });

  it('posts that notice even if removing the other notifications fails', async () => {
    const phone = await community.addGuard();
    await phone.setForeground(false);
    jest.spyOn(phone.platform.notifier, 'cancelAll').mockRejectedValue(new Error('Native error'));

    await community.revokePin();

    expect(getDisplayedNotices(phone)).toMatchObject([{ title: 'This phone is off duty' }]);
  });

  it('plays the warning sound in the foreground', async () => {
    const phone = await community.addGuard();

    await community.revokePin();

    expect(phone.platform.siren.warningCount).toBe(1);
  });
});

describe('a close code alone', () => {
  it.each([
    [4401, 'expired'],
    [4403, 'revoked'],
  ])('%i ends the session as %s', async (code, endReason) => {
    const phone = await community.addGuard();

    phone.getSocket().close(code);
    await community.waitUntilIdle();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason });
  });
});

describe('sign-out', () => {
  it('ends the session on the server', async () => {
    const phone = await community.addGuard();

    phone.services.session.signOut();

    expect(await community.getActiveSessions()).toEqual([]);
  });

  it('shows no message and plays no sound', async () => {
    const phone = await community.addGuard();

    phone.services.session.signOut();
    await community.waitUntilIdle();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: null });
    expect(phone.platform.siren.warningCount).toBe(0);
  });

  it('reaches the server after an outage and a restart', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    phone.services.session.signOut();
    await phone.restart();

    await phone.goOnline();

    expect(await community.getActiveSessions()).toEqual([]);
  });

  it('does not end the next session when it reaches the server late', async () => {
    const phone = await community.addGuard({ label: 'Day' });
    phone.network.addFault({ type: 'loseResponse' }, { route: /^DELETE/, count: 1 });
    phone.services.session.signOut();

    await phone.signIn(community.pin, 'Night');
    await community.advanceTime(5000);

    expect(getSession(phone).isSignedIn).toBe(true);
    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: 'Night' }]);
  });

  it('ignores a response that arrives afterwards', async () => {
    const { phone } = await setUpViewer();
    await phone.goOffline({ type: 'delayResponse', delayMs: 3000 });

    phone.services.session.signOut();
    await community.advanceTime(3000);

    expect(phone.services.displayedEvents.getEvents()).toEqual([]);
    expect(getSession(phone).communityName).toBe('');
  });

  it("does not send the unsent actions in the next guard's session", async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.goOffline();
    phone.services.actions.resolveEvent(sosId, '');
    await community.waitUntilIdle();
    phone.services.session.signOut();
    await phone.goOnline();

    await phone.signIn(community.pin);
    await community.advanceTime(10_000);

    expect((await community.getSosEvent(sosId)).status).toBe('active');
  });

  it('lets an acknowledged SOS sound in full for the next guard', async () => {
    const { phone, sosId } = await setUpAlarm();
    await community.advanceTime(MINUTE_MS);
    phone.services.alarm.viewAlarm(sosId);
    phone.services.session.signOut();

    await phone.signIn(community.pin);

    expect(phone.platform.siren.startDurationsMs).toEqual([180_000, 180_000]);
  });

  it('keeps the label', async () => {
    const phone = await community.addGuard({ label: 'Gate 2' });

    phone.services.session.signOut();
    await phone.restart();

    expect(phone.stores.preferences.getState().deviceLabel).toBe('Gate 2');
  });
});

describe.each<[string, (phone: TestPhone) => unknown]>([
  ['sign-out', (phone) => phone.services.session.signOut()],
  [
    'sign-out offline',
    async (phone) => {
      await phone.goOffline();
      phone.services.session.signOut();
    },
  ],
  ['a revocation', () => community.revokePin()],
])('after %s', (_name, endSession) => {
  it('no channel raises an alarm', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    await endSession(phone);

    const sosId = await community.triggerSos();
    phone.platform.pushGateway.emitMessage({ sosId, personName: PERSON_NAME });
    await phone.goOnline();
    await community.advanceTime(20_000);

    expect(phone.platform.siren.startDurationsMs).toEqual([]);
    expect(phone.proxy.getSocketCount()).toBe(0);
  });

  it('storage holds no name, position or SOS id', async () => {
    const { phone, sosId } = await setUpResponder();
    await phone.services.openDirections(sosId);
    phone.network.addFault({ type: 'refuse' }, { route: ACTION_ROUTE });
    phone.services.actions.markArrived(sosId);

    await endSession(phone);

    const storedText = JSON.stringify([...phone.device.storageEntries]);
    for (const text of [PERSON_NAME, COMMUNITY_NAME, String(PERSON_POSITION.lng), sosId]) {
      expect(storedText).not.toContain(text);
    }
  });

  it('no notification remains or follows', async () => {
    const { phone } = await setUpAlarm();
    await community.advanceTime(5 * MINUTE_MS);

    await endSession(phone);
    await community.waitUntilIdle();
    await phone.setForeground(false);
    await community.advanceTime(3 * MINUTE_MS);

    expect(getDisplayedNotices(phone)).toEqual([]);
    expect(phone.platform.notifier.scheduledNotices.size).toBe(0);
  });
});
