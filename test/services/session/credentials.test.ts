import { PERSON_NAME } from '../../harness/community';
import type { TestPhone } from '../../harness/phone';
import { community } from '../../setup/community';
import { getConnectionStatus, getDisplayedNotices, getSession } from '../support/phone-state';
import { setUpAlarm, setUpResponder } from '../support/scenarios';

const getToken = (phone: TestPhone) => String(phone.stores.credentials.getState().token);

describe('the token', () => {
  it('is stored only in secure storage', async () => {
    const { phone } = await setUpResponder();

    expect([...phone.device.secureEntries.values()].join()).toContain(getToken(phone));
    expect([...phone.device.storageEntries.values()].join()).not.toContain(getToken(phone));
  });

  it('appears in no URL', async () => {
    const { phone } = await setUpAlarm();

    const routes = phone.network.getRequests().map(({ route }) => route);

    expect(routes.join()).not.toContain(getToken(phone));
  });

  it('is removed from secure storage once the server has ended its session', async () => {
    const phone = await community.addGuard();
    const token = getToken(phone);

    phone.services.session.signOut();
    await community.waitUntilIdle();

    expect([...phone.device.secureEntries.values()].join()).not.toContain(token);
  });

  it('is written again after a failed write', async () => {
    const phone = await community.addPhone();
    jest.spyOn(phone.platform.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Locked'));
    await phone.signIn(community.pin);
    await community.advanceTime(1000);

    await phone.restart();

    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('ends the session audibly when it is missing', async () => {
    const phone = await community.addGuard();
    phone.device.secureEntries.clear();

    await phone.restart();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: 'expired' });
    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('ends the session when the server rejects it', async () => {
    const phone = await community.addGuard();
    for (const [key, value] of phone.device.secureEntries) {
      phone.device.secureEntries.set(key, value.replace(getToken(phone), 'unknown'));
    }

    await phone.restart();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: 'expired' });
  });
});

describe('a token without a stored session', () => {
  const setUpReinstall = async () => {
    const phone = await community.addGuard({ os: 'ios' });
    const token = getToken(phone);
    phone.device.storageEntries.clear();
    await phone.restart();
    return { phone, token };
  };

  it('leaves a reinstalled app signed out, without a message or a sound', async () => {
    const { phone } = await setUpReinstall();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: null });
    expect(phone.platform.siren.warningCount).toBe(0);
  });

  it('has its session ended on the server', async () => {
    await setUpReinstall();

    expect(await community.getActiveSessions()).toEqual([]);
  });

  it('is removed from secure storage', async () => {
    const { phone, token } = await setUpReinstall();

    expect([...phone.device.secureEntries.values()].join()).not.toContain(token);
  });

  it('is reported as off duty when the app starts in the background', async () => {
    const phone = await community.addGuard();
    phone.device.storageEntries.clear();

    await phone.restart(({ appLifecycle }) => appLifecycle.setForeground(false));

    expect(getDisplayedNotices(phone)).toMatchObject([
      { title: 'This phone is off duty', isAudible: true },
    ]);
  });
});

describe('while reading secure storage throws', () => {
  const setUpUnreadableToken = async () => {
    const phone = await community.addGuard({ os: 'ios' });
    let isReadable = false;
    await phone.restart(({ secureStorage }) => {
      const { getItem } = secureStorage;
      secureStorage.getItem = async (key) => {
        if (!isReadable) throw new Error('User interaction is not allowed');
        return getItem(key);
      };
    });
    await community.advanceTime(20_000);

    const restoreReads = async () => {
      isReadable = true;
      await community.advanceTime(5000);
    };
    return { phone, restoreReads };
  };

  it('keeps the session and shows it as offline', async () => {
    const { phone } = await setUpUnreadableToken();

    expect(getSession(phone).isSignedIn).toBe(true);
    expect(getConnectionStatus(phone)).toBe('offline');
  });

  it('alarms on a push', async () => {
    const { phone } = await setUpUnreadableToken();

    phone.platform.pushGateway.emitMessage({ sosId: 'sos-1', personName: PERSON_NAME });
    await community.advanceTime(10_000);

    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('warns the guard after 60 s', async () => {
    const { phone } = await setUpUnreadableToken();

    await community.advanceTime(40_000);

    expect(getDisplayedNotices(phone)).toMatchObject([{ title: 'Watchpost is offline' }]);
  });

  it('connects once a retry succeeds', async () => {
    const { phone, restoreReads } = await setUpUnreadableToken();

    await restoreReads();

    expect(getConnectionStatus(phone)).toBe('online');
  });

  it('sends a sign-out to the server once a retry succeeds', async () => {
    const { phone, restoreReads } = await setUpUnreadableToken();

    phone.services.session.signOut();
    await restoreReads();

    expect(getSession(phone).isSignedIn).toBe(false);
    expect(await community.getActiveSessions()).toEqual([]);
  });

  it('stores the token of a new sign-in', async () => {
    const { phone } = await setUpUnreadableToken();
    phone.services.session.signOut();
    await phone.signIn(community.pin);
    const { sessionId } = getSession(phone);

    await phone.restart();

    expect(getSession(phone)).toMatchObject({ isSignedIn: true, sessionId });
  });

  it('stays online after a new sign-in', async () => {
    const { phone } = await setUpUnreadableToken();
    phone.services.session.signOut();

    await phone.signIn(community.pin);
    await community.advanceTime(20_000);

    expect(getConnectionStatus(phone)).toBe('online');
  });
});
