import { assertCommunityExists } from '../communities/queries.js';
import type { ServerContext } from '../context.js';
import type { Queryable } from '../db/database.js';
import { ApiError } from '../errors.js';
import { createSosClosedError } from './errors.js';
import { getEvent } from './event-reads.js';
import {
  cancelActiveEvent,
  insertEvent,
  type NewEvent,
  updateActiveEventLocation,
} from './event-writes.js';
import type { PersonLocation, SosEvent } from './schemas.js';

export async function triggerSos(
  { databases, pushSender }: ServerContext,
  newEvent: NewEvent
): Promise<{ event: SosEvent; isRepeat: boolean }> {
  const database = databases.integration;
  const insertedEvent = await insertEvent(database, newEvent, pushSender !== null);
  if (insertedEvent) {
    return { event: insertedEvent, isRepeat: false };
  }

  await assertCommunityExists(database, newEvent.communityId);
  // A conflicting insert waits for the other transaction, so the stored event is visible by now.
  const storedEvent = await getEvent(database, newEvent.id);
  if (storedEvent.communityId !== newEvent.communityId) {
    throw new ApiError('validation_failed', 'sosId: already used with another communityId');
  }
  if (storedEvent.status !== 'active') {
    throw createSosClosedError(storedEvent);
  }
  return { event: storedEvent, isRepeat: true };
}

export async function updatePersonLocation(
  database: Queryable,
  sosId: string,
  location: PersonLocation
): Promise<SosEvent> {
  const isUpdated = await updateActiveEventLocation(database, sosId, location);
  const event = await getEvent(database, sosId);
  if (!isUpdated && event.status !== 'active') {
    throw createSosClosedError(event);
  }
  return event;
}

export async function cancelSos(database: Queryable, sosId: string): Promise<SosEvent> {
  await cancelActiveEvent(database, sosId);
  const event = await getEvent(database, sosId);
  if (event.status === 'resolved') {
    throw createSosClosedError(event);
  }
  // Still active means that the trigger committed between the two statements.
  return event.status === 'active' ? cancelSos(database, sosId) : event;
}
