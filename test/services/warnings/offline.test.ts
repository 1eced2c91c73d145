import { createHtmlFault, type Fault } from '../../harness/network';
import { community } from '../../setup/community';
import { MINUTE_MS } from '../support/durations';
import { getDisplayedNotices } from '../support/phone-state';

describe('the offline warning', () => {
  it.each<[string, Fault]>([
    ['refuses', { type: 'refuse' }],
    ['stalls', { type: 'stall' }],
    ['returns a portal page for', createHtmlFault(200)],
  ])('sounds after 60 s on a network that %s every request', async (_name, fault) => {
    const phone = await community.addGuard();
    await phone.goOffline(fault);

    await community.advanceTime(59_999);
    expect(getDisplayedNotices(phone)).toEqual([]);
    await community.advanceTime(1);

    expect(getDisplayedNotices(phone)).toMatchObject([
      { title: 'Watchpost is offline', isAudible: true },
    ]);
    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('sounds once for each outage', async () => {
    const phone = await community.addGuard();

    for (const expectedCount of [1, 2]) {
      await phone.goOffline();
      await community.advanceTime(3 * MINUTE_MS);
      await phone.goOnline();
      expect(phone.platform.siren.warningCount).toBe(expectedCount);
    }
  });

  it('is not postponed by network changes', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();

    await community.advanceTime(50_000);
    phone.platform.networkMonitor.emitChange();
    await community.advanceTime(10_000);

    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('sounds even if posting its notification fails', async () => {
    const phone = await community.addGuard();
    jest.spyOn(phone.platform.notifier, 'showNotice').mockRejectedValue(new Error('Native error'));

    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);

    expect(phone.platform.siren.warningCount).toBe(1);
  });

  it('is cleared on recovery', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);

    await phone.goOnline();

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('is cleared on recovery after a restart', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(MINUTE_MS);

    phone.network.clearFaults();
    await phone.restart();

    expect(getDisplayedNotices(phone)).toEqual([]);
  });

  it('makes no sound for an outage of 10 s', async () => {
    const phone = await community.addGuard();
    await phone.goOffline();
    await community.advanceTime(10_000);

    phone.network.clearFaults();
    await community.advanceTime(2 * MINUTE_MS);

    expect(phone.platform.notifier.noticeLog).toEqual([]);
    expect(phone.platform.siren.warningCount).toBe(0);
  });

  it('makes no sound off duty', async () => {
    const phone = await community.addPhone();

    await phone.goOffline();
    await community.advanceTime(2 * MINUTE_MS);

    expect(phone.platform.siren.warningCount).toBe(0);
  });
});
