import {
  ACTION_ROUTE,
  createHtmlFault,
  createProblemFault,
  type Fault,
} from '../../harness/network';
import { community } from '../../setup/community';
import {
  getDisplayedEvent,
  getQueuedActions,
  getRefusals,
  getRequestBodies,
} from '../support/phone-state';
import { type Scenario, setUpResponder, setUpViewer } from '../support/scenarios';

describe('online', () => {
  it("shows a guard's arrival on a second phone", async () => {
    const otherPhone = await community.addGuard();
    const { phone, sosId } = await setUpResponder();

    phone.services.actions.markArrived(sosId);
    await community.waitUntilIdle();

    expect(getDisplayedEvent(otherPhone, sosId)?.responders).toMatchObject([
      { label: 'Gate 2', state: 'arrived' },
    ]);
  });

  it('removes the responder on withdrawal', async () => {
    const { phone, sosId } = await setUpResponder();

    phone.services.actions.withdrawResponse(sosId);

    expect((await community.getSosEvent(sosId)).responders).toEqual([]);
  });

  it('resolves with a trimmed note', async () => {
    const { phone, sosId } = await setUpViewer();

    phone.services.actions.resolveEvent(sosId, '  False alarm ');

    expect(await community.getSosEvent(sosId)).toMatchObject({
      status: 'resolved',
      resolvedByLabel: 'Gate 2',
      resolveNote: 'False alarm',
    });
  });

  it('keeps an action queued until the server confirms it', async () => {
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault({ type: 'delayResponse', delayMs: 2000 });

    phone.services.actions.setFlag(sosId, 'medicalNeeded', true);

    await community.advanceTime(1999);
    expect(getQueuedActions(phone)).toHaveLength(1);
    await community.advanceTime(1);
    expect(getQueuedActions(phone)).toEqual([]);
  });

  it('sends a double-tapped action once', async () => {
    const { phone, sosId } = await setUpViewer();

    phone.services.actions.resolveEvent(sosId, '');
    phone.services.actions.resolveEvent(sosId, '');
    await community.waitUntilIdle();

    expect(phone.network.getRequests(ACTION_ROUTE)).toHaveLength(1);
  });
});

describe('offline', () => {
  const QUEUED_BODIES = [
    { state: 'responding' },
    { policeNeeded: true },
    { state: 'arrived' },
    { policeNeeded: false },
    { note: 'All safe' },
  ];

  const setUpQueue = async () => {
    const { phone, sosId } = await setUpViewer();
    await phone.goOffline();
    const { actions } = phone.services;
    actions.startResponding(sosId);
    actions.setFlag(sosId, 'policeNeeded', true);
    actions.markArrived(sosId);
    actions.setFlag(sosId, 'policeNeeded', false);
    actions.resolveEvent(sosId, 'All safe');
    await community.advanceTime(30_000);
    phone.network.clearRequests();
    return { phone, sosId };
  };

  it('shows the result of the queued actions', async () => {
    const { phone, sosId } = await setUpQueue();

    expect(getDisplayedEvent(phone, sosId)).toMatchObject({
      status: 'resolved',
      responders: [{ label: 'Gate 2', state: 'arrived' }],
    });
  });

  it('replays the queue in order, at once on reconnect', async () => {
    const { phone, sosId } = await setUpQueue();

    await phone.goOnline();

    expect(getRequestBodies(phone, ACTION_ROUTE)).toEqual(QUEUED_BODIES);
    expect((await community.getSosEvent(sosId)).status).toBe('resolved');
    expect(getQueuedActions(phone)).toEqual([]);
  });

  it('replays the queue in order after a restart', async () => {
    const { phone } = await setUpQueue();
    await phone.kill();
    phone.network.clearFaults();

    await phone.restart();

    expect(getRequestBodies(phone, ACTION_ROUTE)).toEqual(QUEUED_BODIES);
  });

  it('leaves a flag set when two guards both set it', async () => {
    const otherPhone = await community.addGuard();
    const { phone, sosId } = await setUpViewer();
    await phone.goOffline();

    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    otherPhone.services.actions.setFlag(sosId, 'policeNeeded', true);
    await community.waitUntilIdle();
    await phone.goOnline();

    expect((await community.getSosEvent(sosId)).policeNeeded).toBe(true);
  });
});

describe('the first of three actions', () => {
  it.each<[string, Fault]>([
    ['429', createProblemFault(429, 'rate_limited', { 'retry-after': '1' })],
    ['500', createProblemFault(500, 'internal_error')],
    ['503', createProblemFault(503, 'unavailable')],
    ["a proxy's 400", createHtmlFault(400)],
    ["a proxy's 409", createHtmlFault(409)],
    ['a timeout', { type: 'stall' }],
    ['a connection reset', { type: 'refuse' }],
  ])('stays first in the queue on %s', async (_name, fault) => {
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault(fault, { route: ACTION_ROUTE, count: 2 });

    phone.services.actions.setFlag(sosId, 'medicalNeeded', true);
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    phone.services.actions.startResponding(sosId);
    await community.advanceTime(30_000);

    expect(getRequestBodies(phone, ACTION_ROUTE)).toEqual([
      { medicalNeeded: true },
      { medicalNeeded: true },
      { medicalNeeded: true },
      { policeNeeded: true },
      { state: 'responding' },
    ]);
    expect(getRefusals(phone)).toEqual([]);
  });
});

describe('a request that reaches the server after its retry and the next action', () => {
  const DELAY_MS = 20_000;

  const delayNextAction = ({ network }: Scenario['phone']) =>
    network.addFault(
      { type: 'delayRequest', delayMs: DELAY_MS },
      { route: ACTION_ROUTE, count: 1 }
    );

  it('does not withdraw a later response', async () => {
    const { phone, sosId } = await setUpResponder();
    delayNextAction(phone);

    phone.services.actions.withdrawResponse(sosId);
    phone.services.actions.startResponding(sosId);
    await community.advanceTime(DELAY_MS);

    expect((await community.getSosEvent(sosId)).responders).toHaveLength(1);
  });

  it('does not restore a withdrawn response', async () => {
    const { phone, sosId } = await setUpViewer();
    delayNextAction(phone);

    phone.services.actions.startResponding(sosId);
    phone.services.actions.withdrawResponse(sosId);
    await community.advanceTime(DELAY_MS);

    expect((await community.getSosEvent(sosId)).responders).toEqual([]);
  });

  it('does not overwrite a later flag value', async () => {
    const { phone, sosId } = await setUpViewer();
    delayNextAction(phone);

    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    phone.services.actions.setFlag(sosId, 'policeNeeded', false);
    await community.advanceTime(DELAY_MS);

    expect((await community.getSosEvent(sosId)).policeNeeded).toBe(false);
  });
});

describe('the retry of an applied action', () => {
  it("does not undo another guard's later change, even after a restart", async () => {
    const otherPhone = await community.addGuard();
    const { phone, sosId } = await setUpViewer();
    phone.network.addFault({ type: 'loseResponse' }, { route: ACTION_ROUTE, count: 1 });
    phone.services.actions.setFlag(sosId, 'policeNeeded', true);
    await community.waitUntilIdle();
    otherPhone.services.actions.setFlag(sosId, 'policeNeeded', false);
    await community.waitUntilIdle();

    await phone.restart();

    expect((await community.getSosEvent(sosId)).policeNeeded).toBe(false);
  });
});

const WRITES: [string, () => Promise<Scenario>, (scenario: Scenario) => void, object][] = [
  [
    "I'm responding",
    setUpViewer,
    ({ phone, sosId }) => phone.services.actions.startResponding(sosId),
    { responders: [{ state: 'responding' }] },
  ],
  [
    'Arrived',
    setUpResponder,
    ({ phone, sosId }) => phone.services.actions.markArrived(sosId),
    { responders: [{ state: 'arrived' }] },
  ],
  [
    'Withdraw',
    setUpResponder,
    ({ phone, sosId }) => phone.services.actions.withdrawResponse(sosId),
    { responders: [] },
  ],
  [
    'Police needed',
    setUpViewer,
    ({ phone, sosId }) => phone.services.actions.setFlag(sosId, 'policeNeeded', true),
    { policeNeeded: true },
  ],
  [
    'Resolve',
    setUpViewer,
    ({ phone, sosId }) => phone.services.actions.resolveEvent(sosId, 'All safe'),
    { status: 'resolved', resolveNote: 'All safe' },
  ],
];

describe.each(WRITES)('%s', (_name, setUpScenario, performAction, expectedEvent) => {
  it('applies once, without a refusal, when its response is lost', async () => {
    const { phone, sosId } = await setUpScenario();
    phone.network.addFault({ type: 'loseResponse' }, { route: ACTION_ROUTE, count: 1 });

    performAction({ phone, sosId });
    await community.advanceTime(1000);

    expect(await community.getSosEvent(sosId)).toMatchObject(expectedEvent);
    expect(phone.stores.actionQueue.getState()).toMatchObject({ actions: [], refusals: [] });
  });

  it.each<[string, Fault]>([
    ['before', { type: 'stall' }],
    ['after', { type: 'delayResponse', delayMs: 5000 }],
  ])('applies once when the app is killed %s the server commits it', async (_order, fault) => {
    const { phone, sosId } = await setUpScenario();
    phone.network.addFault(fault, { route: ACTION_ROUTE, count: 1 });
    performAction({ phone, sosId });
    await community.waitUntilIdle();

    await phone.restart();

    expect(await community.getSosEvent(sosId)).toMatchObject(expectedEvent);
    expect(phone.stores.actionQueue.getState()).toMatchObject({ actions: [], refusals: [] });
  });
});
