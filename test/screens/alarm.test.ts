import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createEvent, NO_FIX } from './fixtures';
import {
  advanceTime,
  applyUpdate,
  getButton,
  pressButton,
  queryButton,
  renderDetail,
  renderPhone,
} from './render-phone';

const secondEvent = createEvent({ id: 'sos-2', personName: 'Peter Vos' });

const renderAlarm = (alarmEvents = [createEvent()]) => renderPhone({ alarmEvents });

describe('content', () => {
  it('shows the name, age, distance and pin on a cold start', async () => {
    await renderAlarm();
    expect(screen.getByRole('heading')).toHaveTextContent('Naledi Dube');
    expect(screen.getByText('SOS · 40 s ago')).toBeVisible();
    expect(screen.getByText('324 m NE · 14 Kudu Close')).toBeVisible();
    expect(screen.getByLabelText('Pin: Naledi Dube')).toBeVisible();
  });

  it('counts the queued alarms', async () => {
    await renderAlarm([createEvent(), secondEvent, createEvent({ id: 'sos-3' })]);
    expect(screen.getByText('SOS · 1 of 3 · 40 s ago')).toBeVisible();
  });

  it('shows the name alone for a push', async () => {
    const { platform } = await renderPhone();
    await applyUpdate(() =>
      platform.pushGateway.emitMessage({ sosId: 'sos-9', personName: 'Sam Reid' })
    );
    expect(screen.getByRole('heading')).toHaveTextContent('Sam Reid');
    expect(screen.getByText('Needs help. Getting the location.')).toBeVisible();
  });

  it('leaves out the distance when this phone has no position', async () => {
    const phone = await renderAlarm();
    await phone.setPermissions({ id: 'location', state: 'denied' });
    expect(screen.getByText('14 Kudu Close')).toBeVisible();
  });

  it('says that the person has no location', async () => {
    await renderAlarm([createEvent({ ...NO_FIX, locationDescription: null })]);
    expect(screen.getByText('No location yet')).toBeVisible();
  });
});

describe('buttons', () => {
  it.each(["I'm responding", 'View', 'Silence'])('%s stops the siren', async (buttonName) => {
    const phone = await renderAlarm();
    expect(phone.platform.siren.isPlaying).toBe(true);
    await pressButton(buttonName);
    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it("opens the detail as a responder after I'm responding", async () => {
    await renderAlarm();
    await pressButton("I'm responding");
    expect(screen.getByText('Gate 2 (you)')).toBeVisible();
  });

  it('replaces Silence with Close once silenced', async () => {
    await renderAlarm();
    await pressButton('Silence');
    expect(screen.getByText('Silenced. This SOS is still active.')).toBeVisible();
    await pressButton('Close');
    expect(screen.getByText('1 active alert')).toBeVisible();
  });

  it('stays after the siren times out', async () => {
    await renderAlarm();
    await advanceTime(180_000);
    expect(screen.getByText(/^Siren stopped after 3 minutes/)).toBeVisible();
    expect(getButton('Close')).toBeEnabled();
  });

  it('disables the buttons briefly when the next alarm appears', async () => {
    await renderAlarm([createEvent(), secondEvent]);
    await pressButton('Silence');
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(3);
    await advanceTime(700);
    expect(getButton('Silence')).toBeEnabled();
  });
});

describe('above an open sheet', () => {
  const renderSheetWithNote = async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Resolve');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate was forced');
    return phone;
  };

  it('hides the sheet and the keyboard', async () => {
    const phone = await renderSheetWithNote();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await phone.receiveEvents(secondEvent);
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the typed text', async () => {
    const phone = await renderSheetWithNote();
    await phone.receiveEvents(secondEvent);
    await pressButton('Silence');
    await pressButton('Close');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gate was forced');
  });
});

describe('drill', () => {
  const renderDrill = async () => {
    const phone = await renderPhone();
    await applyUpdate(() => phone.platform.pushGateway.emitMessage({ drillId: 'drill-1' }));
    return phone;
  };

  it('is marked as a drill and has one button', async () => {
    await renderDrill();
    expect(screen.getByRole('heading')).toHaveTextContent('This is only a drill');
    expect(screen.getByRole('button')).toHaveAccessibleName('End drill');
  });

  it('ends with that button', async () => {
    const phone = await renderDrill();
    await pressButton('End drill');
    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(queryButton('End drill')).toBeNull();
  });

  it('is replaced by a real SOS', async () => {
    const phone = await renderDrill();
    await phone.receiveEvents(secondEvent);
    expect(screen.getByRole('heading')).toHaveTextContent('Peter Vos');
  });
});
