import { fireEvent, screen } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import { PALETTES } from '@/lib/theme';

import { createEvent } from './fixtures';
import { advanceTime, applyUpdate, getButton, pressButton, renderPhone } from './render-phone';

const url = '/settings';

describe('guard label', () => {
  const editLabel = async (label: string) => {
    await renderPhone({ url });
    await pressButton(/Guard label/);
    fireEvent.changeText(screen.getByLabelText('Guard label'), label);
  };

  it.each([
    ['Patrol é 🚓', /Patrol é 🚓/],
    ['  ', /Not set/],
  ])('saves "%s"', async (label, expectedText) => {
    await editLabel(label);
    await pressButton('Save');
    expect(getButton(/Guard label/)).toHaveTextContent(expectedText);
  });

  it('discards the edit on Cancel', async () => {
    await editLabel('Patrol 9');
    await pressButton('Cancel');
    await pressButton(/Guard label/);
    expect(screen.getByLabelText('Guard label')).toHaveDisplayValue('Gate 2');
  });
});

describe('alarm test', () => {
  it('shows that the siren is playing for 3 s', async () => {
    const phone = await renderPhone({ url });
    await pressButton('Play test alarm');
    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(screen.getByText('The siren is playing')).toBeVisible();
    await advanceTime(3000);
    expect(getButton('Play test alarm')).toBeEnabled();
  });
});

describe('drill', () => {
  const startDrill = async (scheduleDrill = async () => ({ drillId: 'drill-1' })) => {
    const phone = await renderPhone({
      url,
      responses: { 'POST /sessions/me/drill': scheduleDrill },
    });
    await pressButton('Start full alarm drill');
    return phone;
  };

  it('tells the guard to lock the phone while it is pending', async () => {
    await startDrill();
    expect(screen.getByText('Lock your phone now')).toBeVisible();
    expect(getButton('Start full alarm drill')).toBeDisabled();
  });

  it('says that it arrived', async () => {
    const phone = await startDrill();
    await applyUpdate(() => phone.platform.pushGateway.emitMessage({ drillId: 'drill-1' }));
    await pressButton('End drill');
    expect(screen.getByText('The drill arrived')).toBeVisible();
  });

  it('says what to check when it does not arrive', async () => {
    await startDrill();
    await advanceTime(30_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/did not arrive.*Check your connection/);
  });

  it('says that the request failed', async () => {
    await startDrill(() => Promise.reject(new RequestError('Request timed out')));
    expect(screen.getByText("Couldn't start the drill")).toBeVisible();
  });
});

describe('permission status', () => {
  it.each([
    ['granted', 'All 3 allowed'],
    ['denied', '1 setting needs fixing'],
    ['unavailable', "Critical alerts aren't available"],
  ] as const)('summarises a permission that is %s', async (state, expectedText) => {
    const phone = await renderPhone({ url, os: 'ios' });
    await phone.setPermissions({ id: 'criticalAlerts', state });
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('theme', () => {
  it('follows the system by default', async () => {
    await renderPhone({ url });
    await pressButton(/Theme/);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('applies the selected theme', async () => {
    await renderPhone({ url });
    await pressButton(/Theme/);
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: PALETTES.dark.foreground,
    });
  });
});

describe('sign-out', () => {
  it.each([
    ['Sign out', '/sign-in'],
    ['Stay on duty', '/settings'],
  ])('asks first, and %s leads to %s', async (buttonName, expectedPathname) => {
    const phone = await renderPhone({ url });
    await pressButton('Sign out');
    await pressButton(buttonName);
    expect(phone.getPathname()).toBe(expectedPathname);
  });

  it('says how many actions are unsent', async () => {
    const phone = await renderPhone({ url, events: [createEvent()] });
    await applyUpdate(() => phone.services.actions.setFlag('sos-1', 'policeNeeded', true));
    await pressButton('Sign out');
    expect(screen.getByText('1 action not sent yet')).toBeVisible();
  });
});
