import { community } from '../../setup/community';
import { getCurrentAlarm } from '../support/phone-state';
import { createPendingPromise } from '../support/promises';
import { setUpAlarm } from '../support/scenarios';

const throwError = () => {
  throw new Error('Native call failed');
};

describe.each<[string, () => Promise<void>]>([
  ['throws', throwError],
  ['rejects', async () => throwError()],
  ['never settles', createPendingPromise],
])('a native call that %s', (_name, failCall) => {
  it('in the siren leaves the notification and the Alarm screen', async () => {
    const phone = await community.addGuard();
    phone.platform.siren.start = failCall;

    const sosId = await community.triggerSos();

    expect(phone.platform.notifier.displayedAlarms.has(sosId)).toBe(true);
    expect(getCurrentAlarm(phone)?.id).toBe(sosId);
  });

  it('in the notification leaves the siren and the Alarm screen', async () => {
    const phone = await community.addGuard();
    phone.platform.notifier.showAlarm = failCall;

    const sosId = await community.triggerSos();

    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(getCurrentAlarm(phone)?.id).toBe(sosId);
  });

  it('in removing the notification leaves the siren stoppable', async () => {
    const { phone, sosId } = await setUpAlarm();
    phone.platform.notifier.cancelAlarm = failCall;

    phone.services.alarm.silenceAlarm(sosId);

    expect(phone.platform.siren.isPlaying).toBe(false);
  });
});

describe('a failed start', () => {
  it('is retried', async () => {
    const phone = await community.addGuard();
    jest.spyOn(phone.platform.siren, 'start').mockImplementationOnce(throwError);

    await community.triggerSos();
    await community.advanceTime(1000);

    expect(phone.platform.siren.isPlaying).toBe(true);
  });

  it('is not retried after the alarm has ended', async () => {
    const phone = await community.addGuard();
    jest.spyOn(phone.platform.siren, 'start').mockImplementationOnce(throwError);

    phone.services.alarm.silenceAlarm(await community.triggerSos());
    await community.advanceTime(10_000);

    expect(phone.platform.siren.startDurationsMs).toEqual([]);
  });
});

describe('a failed stop', () => {
  it('is retried', async () => {
    const { phone, sosId } = await setUpAlarm();
    jest.spyOn(phone.platform.siren, 'stop').mockImplementationOnce(throwError);
    jest.spyOn(phone.platform.notifier, 'cancelAlarm').mockImplementationOnce(throwError);

    phone.services.alarm.silenceAlarm(sosId);
    await community.advanceTime(1000);

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(phone.platform.notifier.displayedAlarms.size).toBe(0);
  });

  it("does not stop the next alarm's siren", async () => {
    const { phone, sosId } = await setUpAlarm();
    jest.spyOn(phone.platform.siren, 'stop').mockImplementationOnce(throwError);
    phone.services.alarm.silenceAlarm(sosId);

    await community.triggerSos();
    await community.advanceTime(10_000);

    expect(phone.platform.siren.isPlaying).toBe(true);
  });
});

describe('the alarm test', () => {
  it('plays the siren for 3 s', async () => {
    const phone = await community.addGuard();

    phone.services.alarm.playTest();

    await community.advanceTime(2999);
    expect(phone.platform.siren.isPlaying).toBe(true);
    await community.advanceTime(1);
    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(phone.stores.alarm.getState().isTestPlaying).toBe(false);
  });

  it('does not end the siren of an SOS that arrives during it', async () => {
    const phone = await community.addGuard();
    phone.services.alarm.playTest();

    await community.triggerSos();
    await community.advanceTime(10_000);

    expect(phone.platform.siren).toMatchObject({
      isPlaying: true,
      startDurationsMs: [3000, 180_000],
    });
  });

  it('does not replace a sounding alarm', async () => {
    const { phone } = await setUpAlarm();

    phone.services.alarm.playTest();
    await community.advanceTime(10_000);

    expect(phone.platform.siren).toMatchObject({ isPlaying: true, startDurationsMs: [180_000] });
  });
});
