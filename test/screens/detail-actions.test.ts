import { fireEvent, screen } from '@testing-library/react-native';

import { createCancelledEvent, createEvent, createResponder, OWN_SESSION_ID } from './fixtures';
import { advanceTime, getButton, pressButton, queryButton, renderDetail } from './render-phone';

const respondingEvent = createEvent({
  responders: [createResponder({ sessionId: OWN_SESSION_ID, label: 'Gate 2' })],
});

const toggleFlag = async (name: string) => {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(0);
};

describe('responding', () => {
  it("offers Arrived and Withdraw after I'm responding", async () => {
    await renderDetail(createEvent());
    await pressButton("I'm responding");
    expect(screen.getByText('Responding · 324 m')).toBeVisible();
    expect(getButton('Arrived')).toBeVisible();
    expect(getButton('Withdraw')).toBeVisible();
  });

  it("offers I'm responding again after Withdraw", async () => {
    await renderDetail(respondingEvent);
    await pressButton('Withdraw');
    expect(getButton("I'm responding")).toBeVisible();
  });

  it('offers only Resolve after Arrived', async () => {
    await renderDetail(respondingEvent);
    await pressButton('Arrived');
    expect(queryButton(/Arrived|Withdraw|responding/)).toBeNull();
    expect(getButton('Resolve')).toBeVisible();
  });

  it('opens the permission gate when location is denied', async () => {
    const phone = await renderDetail(createEvent());
    await phone.setPermissions({ id: 'location', state: 'denied' });
    await pressButton("I'm responding");
    expect(phone.getPathname()).toBe('/permissions');
  });
});

describe('flags', () => {
  it.each(['Medical needed', 'Police needed'])(
    'checks %s and marks it as not sent',
    async (name) => {
      await renderDetail(createEvent());
      await toggleFlag(name);
      expect(screen.getByRole('switch', { name })).toBeChecked();
      expect(screen.getByText(`${name}: not sent yet`)).toBeVisible();
    }
  );

  it('clears a raised flag', async () => {
    await renderDetail(createEvent({ medicalNeeded: true }));
    await toggleFlag('Medical needed');
    expect(screen.getByRole('switch', { name: 'Medical needed' })).not.toBeChecked();
  });

  it('removes the mark once the server confirms', async () => {
    const responses = {
      'PATCH /sos/sos-1/flags': async () => createEvent({ version: 2, policeNeeded: true }),
    };
    await renderDetail(createEvent(), { responses });
    await toggleFlag('Police needed');
    expect(screen.queryByText(/not sent yet/)).toBeNull();
  });

  it('counts several unsent actions', async () => {
    await renderDetail(createEvent());
    await toggleFlag('Medical needed');
    await toggleFlag('Police needed');
    expect(screen.getByText('2 actions not sent yet')).toBeVisible();
  });

  it('says that a flag calls nobody', async () => {
    await renderDetail(createEvent());
    expect(screen.getByText(/Calls nobody/)).toBeVisible();
  });
});

describe('resolving', () => {
  const renderResolveSheet = async (event = createEvent()) => {
    const phone = await renderDetail(event);
    await pressButton('Resolve');
    return phone;
  };

  it('warns that nobody has arrived', async () => {
    await renderResolveSheet();
    expect(screen.getByText('Nobody has arrived yet')).toBeVisible();
  });

  it('does not warn after an arrival', async () => {
    await renderResolveSheet(createEvent({ responders: [createResponder({ state: 'arrived' })] }));
    expect(screen.queryByText('Nobody has arrived yet')).toBeNull();
  });

  it('limits the note to 200 characters', async () => {
    await renderResolveSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'All clear');
    expect(screen.getByText('9/200')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 200);
  });

  it('queues nothing on Keep active', async () => {
    const phone = await renderResolveSheet();
    await pressButton('Keep active');
    expect(phone.stores.actionQueue.getState().actions).toEqual([]);
  });

  it('shows the resolution and its note as not sent until the server confirms', async () => {
    await renderResolveSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'All clear');
    await pressButton('Resolve');
    expect(screen.getByRole('alert', { name: /Resolved by Gate 2/ })).toHaveTextContent(
      /All clear/
    );
    expect(screen.getByText('Resolve: not sent yet')).toBeVisible();
  });

  it('warns that an SOS resolved offline is still active for others', async () => {
    const phone = await renderResolveSheet();
    await phone.goOffline();
    await pressButton('Resolve');
    expect(screen.getByText('Other guards still see this SOS as active.')).toBeVisible();
  });

  it('leaves only the note and the buttons above the keyboard with large text', async () => {
    await renderDetail(createEvent(), { fontScale: 2, isKeyboardVisible: true });
    await pressButton('Resolve');
    expect(screen.queryByText(/This ends the alert|Nobody has arrived/)).toBeNull();
    expect(screen.getByLabelText('Note')).toBeVisible();
    expect(getButton('Resolve')).toBeVisible();
  });

  it('closes the sheet when the sender cancels', async () => {
    const phone = await renderResolveSheet();
    await phone.receiveEvents(createCancelledEvent());
    expect(screen.getByText('Cancelled by sender')).toBeVisible();
  });

  it('shows the typed note when the SOS ends before it is submitted', async () => {
    const phone = await renderResolveSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate was forced');
    await phone.receiveEvents(createCancelledEvent());
    expect(screen.getByRole('alert', { name: /Your note wasn't sent/ })).toHaveTextContent(
      /Gate was forced/
    );
  });

  it('does not report a submitted note as a draft', async () => {
    await renderResolveSheet();
    fireEvent.changeText(screen.getByLabelText('Note'), 'All clear');
    await pressButton('Resolve');
    expect(screen.queryByText(/Your note wasn't sent/)).toBeNull();
  });

  it('leaves a long name out of the title', async () => {
    await renderResolveSheet(createEvent({ personName: 'Nomathemba van der Westhuizen' }));
    expect(screen.getByRole('heading')).toHaveTextContent('Resolve SOS?');
  });
});
