import { PERSON_NAME } from '../../harness/community';
import { ACTION_ROUTE, createProblemFault } from '../../harness/network';
import { community } from '../../setup/community';
import { getDisplayedEvent, getRefusals } from '../support/phone-state';
import { resolveByOtherGuard, setUpResponder, setUpViewer } from '../support/scenarios';

describe('the first of three actions', () => {
  it.each([
    [400, 'validation_failed', 'invalid'],
    [404, 'not_found', 'notFound'],
    [409, 'sos_closed', 'resolved'],
    [413, 'payload_too_large', 'invalid'],
  ] as const)('is dropped alone and reported once on %i %s', async (status, code, reason) => {
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault(createProblemFault(status, code), { route: ACTION_ROUTE, count: 1 });

    phone.services.actions.setFlag(sosId, 'medicalNeeded', true);
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    phone.services.actions.startResponding(sosId);
    await community.advanceTime(30_000);

    expect(getRefusals(phone)).toMatchObject([{ action: { flag: 'medicalNeeded' }, reason }]);
    expect(await community.getSosEvent(sosId)).toMatchObject({
      medicalNeeded: false,
      policeNeeded: true,
      responders: [{ state: 'responding' }],
    });
    expect(getDisplayedEvent(phone, sosId)?.medicalNeeded).toBe(false);
  });
});

describe('a queued Resolve', () => {
  const setUpQueuedResolve = async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.goOffline();
    phone.services.actions.resolveEvent(sosId, 'Gate was open');
    return { phone, sosId };
  };

  it('is dropped and reported if another guard has resolved the event', async () => {
    const { phone, sosId } = await setUpQueuedResolve();
    await resolveByOtherGuard(sosId);

    await phone.goOnline();

    expect(getRefusals(phone)).toMatchObject([{ action: { type: 'resolve' }, reason: 'resolved' }]);
    expect(getDisplayedEvent(phone, sosId)?.resolvedByLabel).toBe('Patrol');
  });

  it('is reported by an audible notice, with its note, in the background', async () => {
    const { phone, sosId } = await setUpQueuedResolve();
    await phone.setForeground(false);
    await community.cancelSos(sosId);

    await phone.goOnline();

    expect(phone.platform.notifier.noticeLog).toMatchObject([
      {
        title: 'Not sent: Resolve',
        body: `${PERSON_NAME} had already cancelled the SOS. Your note: Gate was open`,
        isAudible: true,
      },
    ]);
  });

  const setUpRefusal = async () => {
    const { phone, sosId } = await setUpQueuedResolve();
    await community.cancelSos(sosId);
    await phone.goOnline();
    return phone;
  };

  it('stays reported across a restart', async () => {
    const phone = await setUpRefusal();

    await phone.restart();

    expect(getRefusals(phone)).toHaveLength(1);
  });

  it('stays dismissed across a restart', async () => {
    const phone = await setUpRefusal();

    for (const { action } of getRefusals(phone)) phone.services.actions.dismissRefusal(action.id);
    await phone.restart();

    expect(getRefusals(phone)).toEqual([]);
  });
});

describe('an invalid transition', () => {
  it('reports Arrived without a response', async () => {
    const { phone, sosId } = await setUpViewer();

    phone.services.actions.markArrived(sosId);
    await community.waitUntilIdle();

    expect(getRefusals(phone)).toMatchObject([{ reason: 'notResponding' }]);
  });

  it('reports Withdraw after arriving', async () => {
    const { phone, sosId } = await setUpResponder();

    phone.services.actions.markArrived(sosId);
    phone.services.actions.withdrawResponse(sosId);
    await community.waitUntilIdle();

    expect(getRefusals(phone)).toMatchObject([{ reason: 'alreadyArrived' }]);
  });
});

describe('an action whose response is lost', () => {
  it('is not reported when the event closes before the retry', async () => {
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault({ type: 'loseResponse' }, { route: ACTION_ROUTE, count: 1 });
    phone.services.actions.startResponding(sosId);

    await community.cancelSos(sosId);
    await community.advanceTime(1000);

    expect(phone.stores.actionQueue.getState()).toMatchObject({ actions: [], refusals: [] });
  });
});
