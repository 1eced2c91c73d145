import { PERSON_NAME } from '../../harness/community';
import { community } from '../../setup/community';
import { getSession } from '../support/phone-state';
import { GUARD_POSITION, type Scenario, setUpAlarm, setUpResponder } from '../support/scenarios';
import version1 from './fixtures/version-1.json';

const KEY_PREFIXES = Object.keys(version1.storage).map((key) => key.replace('sos-1', ''));

const truncateValue = (value: string) => value.slice(0, value.length / 2);

const CORRUPTIONS: [string, (value: string) => string][] = [
  ['truncated', truncateValue],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of an unknown version', (value) => value.replace('"version":1', '"version":99')],
  ['of another shape', () => '{"version":1,"state":{"actions":7,"token":7}}'],
];

const corruptEntries = (
  entries: Map<string, string>,
  keyPrefix: string,
  corruptValue = truncateValue
) => {
  for (const [key, value] of entries) {
    if (key.startsWith(keyPrefix)) entries.set(key, corruptValue(value));
  }
};

/** A killed app that was sounding an alarm, with a value under every storage key. */
const setUpKilledAlarm = async () => {
  const { phone, sosId } = await setUpAlarm();
  await phone.services.openDirections(sosId);
  phone.services.actions.setFlag(sosId, 'medicalNeeded', true);
  phone.stores.lockout.setState({ failedAttempts: 1 });
  await community.waitUntilIdle();
  await phone.kill();
  return { phone, sosId };
};

describe('an SOS alarms and accepts a response after a restart', () => {
  const respondAfterRestart = async ({ phone, sosId }: Scenario) => {
    await phone.restart();
    const { isPlaying } = phone.platform.siren;
    phone.services.alarm.respondToAlarm(sosId);
    phone.platform.locationProvider.emitFix(GUARD_POSITION);
    return { isPlaying, responders: (await community.getSosEvent(sosId)).responders };
  };

  it.each(KEY_PREFIXES)('with a corrupt value under %s', async (keyPrefix) => {
    const { phone, sosId } = await setUpKilledAlarm();
    expect(phone.device.storageEntries.size).toBe(KEY_PREFIXES.length);
    corruptEntries(phone.device.storageEntries, keyPrefix);

    const result = await respondAfterRestart({ phone, sosId });

    expect(result).toMatchObject({ isPlaying: true, responders: [GUARD_POSITION] });
  });

  it.each(CORRUPTIONS)('with every value %s', async (_name, corruptValue) => {
    const { phone, sosId } = await setUpKilledAlarm();
    corruptEntries(phone.device.storageEntries, '', corruptValue);

    const result = await respondAfterRestart({ phone, sosId });

    expect(result).toMatchObject({ isPlaying: true, responders: [GUARD_POSITION] });
  });
});

describe('a corrupt session', () => {
  it('is restored from the server', async () => {
    const phone = await community.addGuard();
    const session = getSession(phone);
    corruptEntries(phone.device.storageEntries, 'session');

    await phone.restart();

    expect(getSession(phone)).toEqual(session);
  });

  it('alarms on a push while offline', async () => {
    const phone = await community.addGuard({ os: 'ios' });
    await phone.goOffline();
    corruptEntries(phone.device.storageEntries, 'session');
    await phone.restart();

    phone.platform.pushGateway.emitMessage({ sosId: 'sos-1', personName: PERSON_NAME });

    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('leaves a signed-out phone signed out', async () => {
    const phone = await community.addPhone({ storageEntries: new Map([['session', '{']]) });

    expect(getSession(phone).isSignedIn).toBe(false);
  });
});

describe('corrupt credentials', () => {
  it.each(CORRUPTIONS)('end the session audibly when %s', async (_name, corruptValue) => {
    const phone = await community.addGuard();
    corruptEntries(phone.device.secureEntries, '', corruptValue);

    await phone.restart();

    expect(getSession(phone)).toMatchObject({ isSignedIn: false, endReason: 'expired' });
    expect(phone.platform.siren.warningCount).toBe(1);
  });
});

describe('a corrupt action queue', () => {
  const setUpCorruptQueue = async () => {
    const { phone } = await setUpResponder();
    corruptEntries(phone.device.storageEntries, 'action-queue');
    await phone.restart();
    return phone;
  };

  it('stays reported across a restart', async () => {
    const phone = await setUpCorruptQueue();

    await phone.restart();

    expect(phone.stores.actionQueue.getState().wasUnreadable).toBe(true);
  });

  it('is not reported again after the guard dismisses the message', async () => {
    const phone = await setUpCorruptQueue();

    phone.services.actions.dismissUnreadableQueueMessage();
    await phone.restart();

    expect(phone.stores.actionQueue.getState().wasUnreadable).toBe(false);
  });
});

describe('a full disk', () => {
  const setUpAlarmOnFullDisk = async () => {
    const phone = await community.addGuard();
    phone.platform.storage.setItem = () => {
      throw new Error('No space left on device');
    };
    return { phone, sosId: await community.triggerSos() };
  };

  it('does not prevent the alarm', async () => {
    const { phone } = await setUpAlarmOnFullDisk();

    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('does not prevent the response', async () => {
    const { phone, sosId } = await setUpAlarmOnFullDisk();

    phone.services.alarm.respondToAlarm(sosId);

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect((await community.getSosEvent(sosId)).responders).toHaveLength(1);
  });
});
