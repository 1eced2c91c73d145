// The specification's acceptance checks, on the real routes and the real server.
import { screen, within } from '@testing-library/react-native';

import { COMMUNITY_NAME, PERSON_NAME } from '../harness/community';
import { POSITION_ROUTE } from '../harness/network';
import type { PhoneOptions } from '../harness/phone';
import { getPositionNorthOfPerson, GUARD_POSITION } from '../services/support/scenarios';
import { community } from '../setup/community';
import {
  PHONE_OPTIONS,
  runStep,
  showPhone,
  submitPin,
  switchToPhone,
  tapButton,
  toggleSwitch,
} from './app-driver';

const EMPTY_STATE = "No active alerts. You're on duty.";
const OFFLINE_BAR = 'Offline: alerts may be delayed';
const REVOKED_MESSAGE = 'Your PIN was revoked by the admin.';
const SOS_CARD = new RegExp(PERSON_NAME);

const addGuard = (label: string, options?: PhoneOptions) =>
  community.addGuard({ ...PHONE_OPTIONS, label, ...options });

const startOnAlarm = async (options?: PhoneOptions) => {
  const phone = await addGuard('Gate 2', options);
  await showPhone(phone);
  await runStep(() => phone.platform.locationProvider.emitFix(GUARD_POSITION));
  return { phone, sosId: await runStep(() => community.triggerSos()) };
};

/** The second phone has dismissed its alarm and is on Duty home. */
const startOnDetailWithSecondPhone = async (alarmButton: string) => {
  const secondPhone = await addGuard('Patrol');
  const { phone, sosId } = await startOnAlarm();
  secondPhone.services.alarm.closeAlarm(sosId);
  await tapButton(alarmButton);
  return { phone, secondPhone };
};

const getSosCard = () => within(screen.getByRole('button', { name: SOS_CARD }));

describe('acceptance check', () => {
  it('1: an active PIN opens Duty home with the community name and the empty state', async () => {
    await showPhone(await community.addPhone(PHONE_OPTIONS));

    await submitPin(community.pin);

    expect(screen.getByText(COMMUNITY_NAME)).toBeVisible();
    expect(screen.getByText(EMPTY_STATE)).toBeVisible();
  });

  it('2: a revoked PIN shows the error and creates no session', async () => {
    await community.revokePin();
    await showPhone(await community.addPhone(PHONE_OPTIONS));

    await submitPin(community.pin);

    expect(screen.getByText('PIN not recognised or revoked')).toBeVisible();
    expect(await community.getActiveSessions()).toEqual([]);
  });

  it('3: five wrong PINs lock the keypad for 60 seconds with a countdown', async () => {
    await community.revokePin();
    await showPhone(await community.addPhone(PHONE_OPTIONS));

    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await submitPin(community.pin);

    expect(screen.getByText('Try again in 1:00')).toBeVisible();
    await runStep(() => community.advanceTime(59_000));
    expect(screen.getByText('Try again in 0:01')).toBeVisible();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
    await runStep(() => community.advanceTime(1000));
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });

  it('4: an SOS on a locked phone plays the siren and shows the name and a map pin', async () => {
    const phone = await addGuard('Gate 2');
    await showPhone(phone);
    phone.platform.display.isLockScreenActive = true;
    await runStep(() => phone.setForeground(false));

    const sosId = await runStep(() => community.triggerSos());
    expect(phone.platform.siren.isPlaying).toBe(true);
    expect(phone.platform.notifier.displayedAlarms.has(sosId)).toBe(true);
    // The alarm notification brings the app to the foreground.
    await runStep(() => phone.setForeground(true));

    expect(screen.getByText(PERSON_NAME)).toBeVisible();
    expect(screen.getByLabelText(`Pin: ${PERSON_NAME}`)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Silence' })).toBeVisible();
  });

  it("5: I'm responding stops the siren, lists the guard and stores each position", async () => {
    const { phone, sosId } = await startOnAlarm();

    await tapButton("I'm responding");

    expect(phone.platform.siren.isPlaying).toBe(false);
    expect(screen.getByText('Gate 2 (you)')).toBeVisible();
    expect(screen.getByText(/^Responding/)).toBeVisible();
    expect((await community.getSosEvent(sosId)).responders).toMatchObject([GUARD_POSITION]);
    const nextPosition = getPositionNorthOfPerson(400);
    await runStep(() => phone.platform.locationProvider.emitFix(nextPosition));
    expect((await community.getSosEvent(sosId)).responders).toMatchObject([nextPosition]);
  });

  it("6: Arrived shows on a second guard's phone without a poll", async () => {
    const { secondPhone } = await startOnDetailWithSecondPhone("I'm responding");
    secondPhone.network.addFault({ type: 'stall' });

    await tapButton('Arrived');

    await switchToPhone(secondPhone);
    await tapButton(SOS_CARD);
    expect(screen.getByText('Gate 2')).toBeVisible();
    expect(screen.getByText('Arrived')).toBeVisible();
  });

  it('7: Medical needed shows on the Duty home card of every phone', async () => {
    const { secondPhone } = await startOnDetailWithSecondPhone('View');

    await toggleSwitch('Medical needed');

    await tapButton('Back');
    expect(getSosCard().getByText('Medical')).toBeVisible();
    await switchToPhone(secondPhone);
    expect(getSosCard().getByText('Medical')).toBeVisible();
  });

  it('8: Resolve empties the active list of every phone and stops location sharing', async () => {
    const { phone, secondPhone } = await startOnDetailWithSecondPhone("I'm responding");

    await tapButton('Resolve');
    expect(screen.getByText(`Resolve ${PERSON_NAME}'s SOS?`)).toBeVisible();
    await tapButton('Resolve');

    phone.network.clearRequests();
    await runStep(() => community.advanceTime(30_000));
    expect(phone.network.getRequests(POSITION_ROUTE)).toEqual([]);
    expect(phone.platform.locationProvider.backgroundMode).not.toBe('responding');
    await tapButton('Back to alerts');
    expect(screen.getByText(EMPTY_STATE)).toBeVisible();
    await switchToPhone(secondPhone);
    expect(screen.getByText(EMPTY_STATE)).toBeVisible();
  });

  it('9: revoking the PIN returns both of its phones to PIN entry with the message', async () => {
    const { secondPhone } = await startOnDetailWithSecondPhone('View');

    await runStep(community.revokePin);

    expect(screen.getByText(REVOKED_MESSAGE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await switchToPhone(secondPhone);
    expect(screen.getByText(REVOKED_MESSAGE)).toBeVisible();
  });

  it("10: Directions opens navigation to the person's current coordinates", async () => {
    const { phone, sosId } = await startOnAlarm();
    await tapButton('View');
    const currentPosition = getPositionNorthOfPerson(80);
    await runStep(() => community.movePerson(sosId, currentPosition));

    await tapButton('Directions');

    expect(phone.platform.externalApps.destinations).toEqual([currentPosition]);
  });

  it('11: Police needed syncs when the network returns, and the offline bar disappears', async () => {
    const { phone, sosId } = await startOnAlarm();
    await tapButton('View');
    await runStep(() => phone.goOffline());

    await toggleSwitch('Police needed');
    await tapButton('Back');
    expect(screen.getByText(OFFLINE_BAR)).toBeVisible();
    expect((await community.getSosEvent(sosId)).policeNeeded).toBe(false);
    await runStep(phone.goOnline);

    expect((await community.getSosEvent(sosId)).policeNeeded).toBe(true);
    expect(screen.queryByText(OFFLINE_BAR)).toBeNull();
  });

  it("12: I'm responding without location opens the gate and writes no responder", async () => {
    const { sosId } = await startOnAlarm({
      configurePlatform: ({ permissions }) =>
        permissions.setStatus({ id: 'location', state: 'denied' }),
    });

    await tapButton("I'm responding");

    expect(screen.getByRole('button', { name: 'Fix Location' })).toBeVisible();
    expect((await community.getSosEvent(sosId)).responders).toEqual([]);
  });
});
