import type { Coordinates } from '@/lib/geo';

import { PERSON_POSITION } from '../../harness/community';
import type { PhoneOptions } from '../../harness/phone';
import { community } from '../../setup/community';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

export const getPositionNorthOfPerson = (distanceM: number): Coordinates => ({
  lat: PERSON_POSITION.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
  lng: PERSON_POSITION.lng,
});

export const GUARD_POSITION = getPositionNorthOfPerson(500);

/** A guard whose siren has just started. */
export const setUpAlarm = async (options?: PhoneOptions) => {
  const phone = await community.addGuard({ label: 'Gate 2', ...options });
  return { phone, sosId: await community.triggerSos() };
};

/** A guard who has just tapped View. */
export const setUpViewer = async (options?: PhoneOptions) => {
  const { phone, sosId } = await setUpAlarm(options);
  phone.services.alarm.viewAlarm(sosId);
  return { phone, sosId };
};

/** A guard at `GUARD_POSITION` whose response the server has just confirmed. */
export const setUpResponder = async (options?: PhoneOptions) => {
  const { phone, sosId } = await setUpAlarm(options);
  phone.platform.locationProvider.emitFix(GUARD_POSITION);
  phone.services.alarm.respondToAlarm(sosId);
  await community.waitUntilIdle();
  phone.network.clearRequests();
  return { phone, sosId };
};

export type Scenario = Awaited<ReturnType<typeof setUpAlarm>>;

/** Signs in a second guard, labelled "Patrol", who responds to `sosId`. */
export const addOtherResponder = async (sosId: string) => {
  const otherPhone = await community.addGuard({ label: 'Patrol' });
  otherPhone.services.actions.startResponding(sosId);
  await community.waitUntilIdle();
  return otherPhone;
};

/** Signs in a second guard, labelled "Patrol", who resolves `sosId`. */
export const resolveByOtherGuard = async (sosId: string) => {
  const otherPhone = await community.addGuard({ label: 'Patrol' });
  otherPhone.services.actions.resolveEvent(sosId, '');
  await community.waitUntilIdle();
};
