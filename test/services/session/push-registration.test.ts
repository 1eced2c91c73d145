import { community } from '../../setup/community';
import { getSession } from '../support/phone-state';
import { createPendingPromise } from '../support/promises';

const setUpOfflineSignOut = async () => {
  const phone = await community.addGuard({ os: 'ios' });
  await phone.goOffline();
  phone.services.session.signOut();
  await community.advanceTime(2000);
  return phone;
};

describe('a sign-out that the server has not confirmed', () => {
  it('unregisters from push after 2 s', async () => {
    const phone = await setUpOfflineSignOut();

    expect(phone.platform.pushGateway.isRegistered).toBe(false);
  });

  it('unregisters from push again after a restart', async () => {
    const phone = await setUpOfflineSignOut();

    await phone.restart();
    await community.advanceTime(2000);

    expect(phone.platform.pushGateway.isRegistered).toBe(false);
  });

  it('does not prevent push in the next session', async () => {
    const phone = await setUpOfflineSignOut();
    phone.network.clearFaults();
    phone.network.addFault({ type: 'refuse' }, { route: /^DELETE/ });

    await phone.signIn(community.pin);
    await community.advanceTime(10_000);

    expect(phone.platform.pushGateway.isRegistered).toBe(true);
    expect(getSession(phone).pushEnabled).toBe(true);
  });

  it('leaves push disabled in the next session until registration settles', async () => {
    const phone = await setUpOfflineSignOut();
    phone.platform.pushGateway.register = createPendingPromise;
    await phone.goOnline();

    await phone.signIn(community.pin);

    expect(getSession(phone)).toMatchObject({ isSignedIn: true, pushEnabled: false });
  });
});

describe('a confirmed sign-out', () => {
  it('keeps the push registration', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    phone.services.session.signOut();
    await community.advanceTime(10_000);

    expect(phone.platform.pushGateway.isRegistered).toBe(true);
  });
});
