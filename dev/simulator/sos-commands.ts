import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { isAxiosError } from 'axios';

import { type Coordinates, getCoordinates, getDistanceM } from '@/lib/geo';

import type { IntegrationClient, Schemas } from './integration-client';
import { clearRecordedSosIds, readRecordedSosIds, recordSosId } from './trigger-log';

const UPDATE_INTERVAL_MS = 2000;
const ACCURACY_M = 12;
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

interface TriggerOptions extends Coordinates {
  community: string;
  name: string;
  description: string;
  /** Metres per second. */
  speed: number;
  gps: boolean;
  follow: boolean;
}

/** Returns a rejection handler that maps the given HTTP statuses to null. */
const ignoreStatuses =
  (...statuses: number[]) =>
  (error: unknown): null => {
    if (isAxiosError(error) && statuses.includes(error.status ?? 0)) return null;
    throw error;
  };

const formatResponder = (responder: Schemas['Responder'], person: Coordinates | null): string => {
  const position = getCoordinates(responder);
  const distance =
    position && person ? `, ${Math.round(getDistanceM(position, person))} m away` : '';
  return `${responder.label}: ${responder.state}${distance}`;
};

const formatStatusLines = (event: Schemas['IntegrationSosEvent']): string[] =>
  [
    `Alarm raised on ${event.alertedCount} of ${event.onDutyCount} phones on duty`,
    ...event.responders.map((responder) => formatResponder(responder, getCoordinates(event))),
    event.medicalNeeded && 'Medical needed',
    event.policeNeeded && 'Police needed',
    event.resolvedByLabel !== null && `Resolved by ${event.resolvedByLabel}`,
    event.resolveNote !== null && `Note: ${event.resolveNote}`,
    event.status === 'cancelled' && 'Cancelled',
  ].filter((line) => line !== false);

/** Moves the person north, and prints each status line that changes, until the event closes. */
const followSos = async (
  client: IntegrationClient,
  sosId: string,
  speed: number
): Promise<void> => {
  const latitudeStep = (speed * UPDATE_INTERVAL_MS) / 1000 / METRES_PER_DEGREE_OF_LATITUDE;
  let previousLines: string[] = [];
  for (;;) {
    const event = await client.getSosEvent(sosId);
    const lines = formatStatusLines(event);
    for (const line of lines) if (!previousLines.includes(line)) console.log(line);
    previousLines = lines;
    if (event.status !== 'active') return;

    await setTimeout(UPDATE_INTERVAL_MS);
    const position = getCoordinates(event);
    if (!position) continue;
    const location = { lat: position.lat + latitudeStep, lng: position.lng, accuracyM: ACCURACY_M };
    await client.updatePersonLocation(sosId, location).catch(ignoreStatuses(409));
  }
};

export const triggerSos = async (
  client: IntegrationClient,
  options: TriggerOptions
): Promise<void> => {
  const sosId = randomUUID();
  const { personName, warnings = [] } = await client.triggerSos(sosId, {
    communityId: options.community,
    personName: options.name,
    locationDescription: options.description,
    ...(options.gps && { lat: options.lat, lng: options.lng, accuracyM: ACCURACY_M }),
  });
  recordSosId(sosId);
  console.log(`Triggered SOS ${sosId} for ${personName}`);
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  if (!options.follow) return;

  console.log('Following it until it closes. Ctrl+C leaves it active.');
  await followSos(client, sosId, options.speed);
};

export const cancelSos = async (client: IntegrationClient, sosId: string): Promise<void> => {
  const { personName } = await client.cancelSos(sosId);
  console.log(`Cancelled SOS ${sosId} for ${personName}`);
};

export const cancelRecordedSosEvents = async (client: IntegrationClient): Promise<void> => {
  const events = await Promise.all(
    readRecordedSosIds().map((sosId) => client.getSosEvent(sosId).catch(ignoreStatuses(404)))
  );
  const activeSosIds = events.flatMap((event) => (event?.status === 'active' ? [event.id] : []));
  if (activeSosIds.length === 0) console.log('No SOS from trigger-sos is active');
  for (const sosId of activeSosIds) await cancelSos(client, sosId);
  clearRecordedSosIds();
};
