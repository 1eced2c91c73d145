import { COMMUNITY_NAME } from '../../harness/community';
import { createProblemFault, type Fault } from '../../harness/network';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { HOUR_MS, MINUTE_MS } from '../support/durations';
import { getConnectionStatus, getSession, getSignInState } from '../support/phone-state';

/** A revoked PIN, since any other six digits could belong to another test's community. */
const issueInvalidPin = async () => {
  const { id, pin } = await community.integration.issuePin(community.id);
  await community.integration.revokePin(id);
  return pin;
};

const failSignIn = async (phone: TestPhone, attemptCount: number) => {
  const invalidPin = await issueInvalidPin();
  for (let index = 0; index < attemptCount; index += 1) await phone.signIn(invalidPin);
};

const isKeypadLocked = (phone: TestPhone) => getSignInState(phone).lockoutEndTime !== null;

describe('sign-in', () => {
  it('puts the phone on duty for the community of the PIN', async () => {
    const phone = await community.addPhone();

    await phone.signIn(community.pin, ' Gate 2 ');

    expect(getSession(phone)).toMatchObject({ isSignedIn: true, communityName: COMMUNITY_NAME });
    expect(getConnectionStatus(phone)).toBe('online');
    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: 'Gate 2' }]);
  });

  it('creates one session on a double tap', async () => {
    const phone = await community.addPhone();

    await Promise.all([phone.signIn(community.pin), phone.signIn(community.pin)]);

    expect(await community.getActiveSessions()).toHaveLength(1);
  });

  it('fails with a revoked PIN', async () => {
    const phone = await community.addPhone();
    await community.revokePin();

    await expect(phone.signIn(community.pin)).resolves.toEqual({ type: 'invalidPin' });
    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: null });
  });

  it('fails in the same way with an inactive subscription', async () => {
    const phone = await community.addPhone();
    await community.integration.upsertCommunity(community.id, {
      name: COMMUNITY_NAME,
      subscriptionActive: false,
    });

    await expect(phone.signIn(community.pin)).resolves.toEqual({ type: 'invalidPin' });
  });

  it('reports the retry time of a 429', async () => {
    const phone = await community.addPhone();
    phone.network.addFault(createProblemFault(429, 'rate_limited', { 'retry-after': '90' }));

    const failure = await phone.signIn(community.pin);

    expect(failure).toEqual({ type: 'rateLimited', retryTime: 90_000 });
  });

  it('reports a server error, not a missing connection, on 503', async () => {
    const phone = await community.addPhone();
    phone.network.addFault(createProblemFault(503, 'unavailable'));

    await expect(phone.signIn(community.pin)).resolves.toEqual({ type: 'serverError' });
    expect(getSignInState(phone).isServerReachable).toBe(true);
  });

  it('times out after 10 s', async () => {
    const phone = await community.addPhone();
    phone.network.addFault({ type: 'stall' });

    void phone.services.session.signIn(community.pin, '');
    await community.advanceTime(10_000);

    expect(getSignInState(phone)).toMatchObject({ isSubmitting: false, isServerReachable: false });
  });
});

describe('PIN entry', () => {
  it('detects a lost connection within 5 s', async () => {
    const phone = await community.addPhone();

    await phone.goOffline();
    await community.advanceTime(5000);

    expect(getSignInState(phone).isServerReachable).toBe(false);
  });

  it('detects a restored connection at once on a network change', async () => {
    const phone = await community.addPhone();
    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);

    await phone.goOnline();

    expect(getSignInState(phone).isServerReachable).toBe(true);
  });

  it('detects a restored connection within 5 s without a network change', async () => {
    const phone = await community.addPhone();
    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);

    phone.network.clearFaults();
    await community.advanceTime(5000);

    expect(getSignInState(phone).isServerReachable).toBe(true);
  });

  it('sends no request in the background', async () => {
    const phone = await community.addPhone();
    await phone.setForeground(false);
    phone.network.clearRequests();

    await community.advanceTime(MINUTE_MS);

    expect(phone.network.getRequests()).toEqual([]);
  });
});

describe('the lockout', () => {
  const addLockedPhone = async () => {
    const phone = await community.addPhone();
    await failSignIn(phone, 5);
    return phone;
  };

  it('begins at the fifth failure, counted across a restart', async () => {
    const phone = await community.addPhone();

    await failSignIn(phone, 4);
    await phone.restart();
    expect(isKeypadLocked(phone)).toBe(false);
    await failSignIn(phone, 1);

    expect(isKeypadLocked(phone)).toBe(true);
  });

  it('blocks the correct PIN too', async () => {
    const phone = await addLockedPhone();

    await phone.signIn(community.pin);

    expect(await community.getActiveSessions()).toEqual([]);
  });

  it.each([0, 3 * HOUR_MS, -3 * HOUR_MS])(
    'lasts 60 s when the clock jumps by %i ms',
    async (clockOffsetMs) => {
      const phone = await addLockedPhone();
      phone.device.clockOffsetMs = clockOffsetMs;

      await community.advanceTime(59_999);
      expect(isKeypadLocked(phone)).toBe(true);
      await community.advanceTime(1);
      expect(isKeypadLocked(phone)).toBe(false);
    }
  );

  it('continues after a restart', async () => {
    const phone = await addLockedPhone();
    await community.advanceTime(20_000);

    await phone.restart();

    await community.advanceTime(39_999);
    expect(isKeypadLocked(phone)).toBe(true);
    await community.advanceTime(1);
    expect(isKeypadLocked(phone)).toBe(false);
  });

  it('lasts at most 60 s after a restart with the clock set back', async () => {
    const phone = await addLockedPhone();
    phone.device.clockOffsetMs = -3 * HOUR_MS;

    await phone.restart();
    await community.advanceTime(MINUTE_MS);

    expect(isKeypadLocked(phone)).toBe(false);
  });

  it('allows five new attempts when it ends', async () => {
    const phone = await addLockedPhone();
    await community.advanceTime(MINUTE_MS);

    await failSignIn(phone, 4);

    expect(isKeypadLocked(phone)).toBe(false);
  });

  it('does not count the failures before a success', async () => {
    const phone = await community.addPhone();
    await failSignIn(phone, 4);
    await phone.signIn(community.pin);
    phone.services.session.signOut();

    await failSignIn(phone, 1);

    expect(isKeypadLocked(phone)).toBe(false);
  });

  it.each<[string, Fault]>([
    ['429', createProblemFault(429, 'rate_limited', { 'retry-after': '90' })],
    ['503', createProblemFault(503, 'unavailable')],
    ['a connection reset', { type: 'refuse' }],
  ])('does not count %s', async (_name, fault) => {
    const phone = await community.addPhone();
    phone.network.addFault(fault);

    await failSignIn(phone, 5);

    expect(isKeypadLocked(phone)).toBe(false);
  });
});
