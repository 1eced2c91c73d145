import { community } from '../../setup/community';
import { getRequestBodies, getSession } from '../support/phone-state';
import { createDeferred, createPendingPromise } from '../support/promises';
import { setUpResponder } from '../support/scenarios';

const UPDATE_ROUTE = /^PATCH \/sessions\/me$/;

describe('the label', () => {
  it('renames the guard on an active event', async () => {
    const { phone, sosId } = await setUpResponder();

    phone.services.session.setDeviceLabel('North gate');

    expect((await community.getSosEvent(sosId)).responders).toMatchObject([
      { label: 'North gate' },
    ]);
  });

  it('is cleared by blank text', async () => {
    const phone = await community.addGuard({ label: 'Gate 2' });

    phone.services.session.setDeviceLabel('   ');

    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: null }]);
  });

  it('reaches the server at once after an outage', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    phone.services.session.setDeviceLabel('North gate');
    await community.advanceTime(10_000);

    await phone.goOnline();

    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: 'North gate' }]);
  });

  it('reaches the server after a restart', async () => {
    const phone = await community.addGuard();
    phone.network.addFault({ type: 'refuse' }, { route: UPDATE_ROUTE, count: 1 });
    phone.services.session.setDeviceLabel('North gate');
    await community.waitUntilIdle();

    await phone.restart();

    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: 'North gate' }]);
  });

  it('is changed back after an update whose response was lost', async () => {
    const phone = await community.addGuard({ label: 'Gate 2' });
    phone.network.addFault({ type: 'loseResponse' }, { route: UPDATE_ROUTE, count: 1 });

    phone.services.session.setDeviceLabel('North gate');
    phone.services.session.setDeviceLabel('Gate 2');

    expect(await community.getActiveSessions()).toMatchObject([{ deviceLabel: 'Gate 2' }]);
  });
});

describe('the push device id', () => {
  it('reaches the server when registration settles after sign-in', async () => {
    const registration = createDeferred<string>();
    const phone = await community.addGuard({
      configurePlatform: ({ pushGateway }) => {
        pushGateway.register = () => registration.promise;
      },
    });
    expect(getSession(phone)).toMatchObject({ isSignedIn: true, pushEnabled: false });

    registration.resolve(community.id);
    await community.waitUntilIdle();

    expect(getSession(phone).pushEnabled).toBe(true);
  });

  it('reaches the server after a rejected registration', async () => {
    const phone = await community.addGuard({
      os: 'ios',
      configurePlatform: ({ pushGateway }) => {
        jest.spyOn(pushGateway, 'register').mockRejectedValueOnce(new Error('No APNs connection'));
      },
    });
    expect(getSession(phone)).toMatchObject({ isSignedIn: true, pushEnabled: false });

    await community.advanceTime(1000);

    expect(getSession(phone).pushEnabled).toBe(true);
  });

  it('stays on the server while a restarted app waits for registration', async () => {
    const phone = await community.addGuard({ os: 'ios' });

    await phone.restart(({ pushGateway }) => {
      pushGateway.register = createPendingPromise;
    });
    await phone.services.refreshEvents();

    expect(getSession(phone).pushEnabled).toBe(true);
  });
});

describe('the session update', () => {
  it.each([
    ['granted', true],
    ['denied', false],
    ['unavailable', false],
  ] as const)('reports %s critical alerts as %s', async (state, criticalAlertsEnabled) => {
    const phone = await community.addGuard({ os: 'ios' });

    phone.platform.permissions.setStatus({ id: 'criticalAlerts', state });
    await phone.setForeground(false);

    expect(getRequestBodies(phone, UPDATE_ROUTE).at(-1)).toMatchObject({ criticalAlertsEnabled });
  });

  it('is not repeated on reconnect', async () => {
    const phone = await community.addGuard();
    phone.network.clearRequests();

    await phone.goOffline();
    await phone.goOnline();

    expect(phone.network.getRequests(UPDATE_ROUTE)).toEqual([]);
  });
});
