// A fixture holds what a release stored. Never edit one: add another for each storage version.
import { community } from '../../setup/community';
import { getAlarmedIds, getSession } from '../support/phone-state';
import version1 from './fixtures/version-1.json';

const encodeEntries = (values: object) =>
  new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));

describe('storage version 1', () => {
  const openFixture = async () => {
    const phone = await community.addPhone();
    await phone.goOffline();
    await phone.kill();
    phone.device.storageEntries = encodeEntries(version1.storage);
    phone.device.secureEntries = encodeEntries(version1.secureStorage);
    await phone.restart();
    return phone;
  };

  it('restores the session and its tokens', async () => {
    const phone = await openFixture();

    expect(getSession(phone)).toMatchObject(version1.storage.session.state);
    expect(phone.stores.credentials.getState()).toMatchObject(
      version1.secureStorage.credentials.state
    );
  });

  it.each([
    ['action-queue', 'actionQueue'],
    ['alarm-history', 'alarmHistory'],
    ['lockout', 'lockout'],
    ['preferences', 'preferences'],
    ['sync', 'sync'],
    ['warnings', 'warnings'],
  ] as const)('restores every field of %s', async (key, storeName) => {
    const phone = await openFixture();

    expect(phone.stores[storeName].getState()).toMatchObject(version1.storage[key].state);
  });

  it('restores the cached event', async () => {
    const phone = await openFixture();

    const events = [...phone.stores.sos.getState().eventsById.values()];

    expect(events).toMatchObject([version1.storage['sos.sos-1'].state]);
  });

  it('resumes only the alarm that was sounding', async () => {
    const phone = await openFixture();

    expect(getAlarmedIds(phone)).toEqual(['sos-3']);
    expect(phone.platform.siren.startDurationsMs).toEqual([95_000]);
  });
});

describe('the newest fixture', () => {
  it('has every key that the app reads', async () => {
    const readKeys = new Set<string>();

    await community.addPhone({
      storageEntries: encodeEntries(version1.storage),
      configurePlatform: ({ storage }) => {
        storage.getItem = (key) => {
          readKeys.add(key);
          return null;
        };
      },
    });

    expect(readKeys).toEqual(new Set(Object.keys(version1.storage)));
  });
});
