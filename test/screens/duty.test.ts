import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  createCancelledEvent,
  createEvent,
  createResolvedEvent,
  createResponder,
  getPastTimestamp,
  NO_FIX,
} from './fixtures';
import {
  advanceTime,
  applyUpdate,
  getButton,
  pressButton,
  queryButton,
  renderPhone,
} from './render-phone';

const EMPTY_MESSAGE = "No active alerts. You're on duty.";
const KEEP_OPEN_MESSAGE = 'Keep Watchpost open to hear alarms';
const olderEvent = createEvent({
  id: 'sos-2',
  personName: 'Peter Vos',
  triggeredAt: getPastTimestamp(360),
});

describe('without alerts', () => {
  it('shows the empty state while online', async () => {
    await renderPhone();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(screen.getByText('On duty')).toBeVisible();
  });

  it.each([
    ['android', { id: 'location', state: 'denied' }, /^This phone sounds a siren/],
    ['android', { id: 'notifications', state: 'denied' }, /^This phone could miss an SOS/],
    ['ios', { id: 'location', state: 'denied' }, /^This phone could miss an SOS/],
    ['ios', { id: 'criticalAlerts', state: 'unavailable' }, /^Keep the ringer on/],
  ] as const)('on %s with %j says %s', async (os, status, expectedBody) => {
    const phone = await renderPhone({ os });
    await phone.setPermissions(status);
    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(screen.getByText(expectedBody)).toBeVisible();
  });

  it('shows the label and the number of phones on duty', async () => {
    await renderPhone();
    expect(screen.getByText('Gate 2 · 4 phones on duty')).toBeVisible();
  });

  it.each([
    ['connecting', 'Checking for alerts'],
    ['offline', "Can't check for alerts"],
  ] as const)('does not claim that there are none while %s', async (status, expectedTitle) => {
    const phone = await renderPhone();
    await applyUpdate(() => phone.stores.connection.setState({ status }));
    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
    expect(screen.getByText(`On duty, ${status}`)).toBeVisible();
  });
});

describe('list', () => {
  it('shows the name, age, distance and description of an event', async () => {
    await renderPhone({ events: [createEvent()] });
    expect(getButton(/Naledi Dube/)).toHaveTextContent(/40 s ago.*324 m NE · 14 Kudu Close/);
  });

  it('shows the responder counts and the flags', async () => {
    const responders = [
      createResponder(),
      createResponder({ sessionId: 'third-session', state: 'arrived' }),
    ];
    await renderPhone({
      events: [createEvent({ responders, medicalNeeded: true, policeNeeded: true })],
    });
    expect(getButton(/Naledi Dube/)).toHaveTextContent(/1 responding.*1 arrived.*Medical.*Police/);
  });

  it('stops counting a responder after 2 minutes without an update', async () => {
    await renderPhone({ events: [createEvent({ responders: [createResponder()] })] });
    await advanceTime(119_000);
    expect(screen.queryByText('Nobody responding')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Nobody responding')).toBeVisible();
  });

  it('puts the newest event first', async () => {
    await renderPhone({ events: [olderEvent, createEvent()] });
    expect(screen.getAllByRole('button', { name: /ago/ })[0]).toHaveTextContent(/Naledi Dube/);
  });

  it('counts 50 events without mounting every row', async () => {
    await renderPhone({
      events: Array.from({ length: 50 }, (_, index) => createEvent({ id: `sos-${index}` })),
    });
    expect(screen.getByText('50 active alerts')).toBeVisible();
    expect(screen.getAllByText('Naledi Dube').length).toBeLessThan(20);
  });

  it('opens the detail of a row', async () => {
    const phone = await renderPhone({ events: [olderEvent] });
    await pressButton(/Peter Vos/);
    expect(phone.getPathname()).toBe('/sos/sos-2');
  });

  it('reads the events again on pull to refresh', async () => {
    const listActiveEvents = jest.fn(() => new Promise(() => undefined));
    await renderPhone({
      events: [olderEvent],
      responses: { 'GET /sos?status=active': listActiveEvents },
    });
    listActiveEvents.mockClear();
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(listActiveEvents).toHaveBeenCalledTimes(1);
  });

  it('lists the closed events of the last 12 hours', async () => {
    await renderPhone({ events: [createResolvedEvent(), createCancelledEvent({ id: 'sos-2' })] });
    expect(getButton(/Resolved by Patrol 1 · 02:14/)).toBeVisible();
    expect(getButton(/Cancelled by sender · 02:14/)).toBeVisible();
  });
});

describe('map', () => {
  const renderMap = async (events = [createEvent(), olderEvent]) => {
    await renderPhone({ events });
    fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  };

  it('shows a pin for each event and the card of the newest', async () => {
    await renderMap();
    expect(screen.getAllByLabelText(/^Pin:/)).toHaveLength(2);
    expect(getButton(/Naledi Dube/)).toBeVisible();
  });

  it('shows the card of the selected pin', async () => {
    await renderMap();
    fireEvent.press(screen.getByLabelText('Pin: Peter Vos'));
    expect(getButton(/Peter Vos/)).toBeVisible();
    expect(queryButton(/Naledi Dube/)).toBeNull();
  });

  it.each([
    { name: 'beside other pins', events: [createEvent(NO_FIX), olderEvent] },
    { name: 'without other pins', events: [createEvent(NO_FIX)] },
  ])('reports an event without a position $name', async ({ events }) => {
    await renderMap(events);
    expect(screen.getByText('1 alert has no pin. See the list.')).toBeVisible();
  });
});

describe('banners', () => {
  it('keeps cached events below the offline bar', async () => {
    const phone = await renderPhone({ events: [createEvent()] });
    await phone.goOffline();
    expect(screen.getByText('Offline: alerts may be delayed')).toBeVisible();
    expect(getButton(/Naledi Dube/)).toBeVisible();
  });

  it('shows the last sync time and the unsent actions while offline', async () => {
    const phone = await renderPhone({ events: [createEvent()] });
    await phone.goOffline();
    await applyUpdate(() => phone.services.actions.setFlag('sos-1', 'policeNeeded', true));
    expect(screen.getByText('Last sync 02:14 · 1 action not sent yet')).toBeVisible();
  });

  it('says that a denied location blocks responding', async () => {
    const phone = await renderPhone();
    await phone.setPermissions({ id: 'location', state: 'denied' });
    expect(screen.getByText("You'll hear alarms but can't respond")).toBeVisible();
  });

  it('leads from several missing permissions to the gate', async () => {
    const phone = await renderPhone();
    await phone.setPermissions(
      { id: 'battery', state: 'denied' },
      { id: 'location', state: 'denied' }
    );
    expect(screen.getByText('2 settings need fixing')).toBeVisible();
    await pressButton('Fix permissions');
    expect(phone.getPathname()).toBe('/permissions');
  });

  it.each([
    { pushEnabled: false, expectedCount: 1 },
    { pushEnabled: true, expectedCount: 0 },
  ])(
    'asks to keep a suspendable app open unless push reaches it: %j',
    async ({ pushEnabled, expectedCount }) => {
      const phone = await renderPhone({ os: 'ios' });
      await applyUpdate(() => phone.stores.session.setState({ pushEnabled }));
      await phone.setPermissions({ id: 'location', state: 'denied' });
      expect(screen.queryAllByText(KEEP_OPEN_MESSAGE)).toHaveLength(expectedCount);
    }
  );
});
