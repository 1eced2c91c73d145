import type { Response, Router } from 'express';

import { communityParamsSchema } from '../communities/schemas.js';
import type { ServerContext } from '../context.js';
import { parseBody, parseIds } from '../http/validation.js';
import { getEventWithCounts } from './event-reads.js';
import { cancelSos, triggerSos, updatePersonLocation } from './integration-service.js';
import {
  personLocationSchema,
  sosParamsSchema,
  type TriggeredSosEvent,
  triggerSosRequestSchema,
} from './schemas.js';
import { correctTriggerFields } from './trigger-fields.js';

/** Validates `communityId` and passes the other fields on to `correctTriggerFields`. */
const lenientTriggerSchema = triggerSosRequestSchema.pick({ communityId: true }).loose();

export function addIntegrationSosRoutes(router: Router, context: ServerContext): void {
  const database = context.databases.integration;

  router.put('/integration/sos/:sosId', async (request, response: Response<TriggeredSosEvent>) => {
    const { sosId } = parseIds(sosParamsSchema, request.params);
    const body = parseBody(lenientTriggerSchema, request);
    const { communityId } = parseIds(communityParamsSchema, body);
    const { fields, warnings } = correctTriggerFields(body);

    const { event, isRepeat } = await triggerSos(context, { id: sosId, communityId, ...fields });
    if (isRepeat) {
      response.json(event);
    } else {
      response.status(201).json(warnings.length > 0 ? { ...event, warnings } : event);
    }
  });

  router.get('/integration/sos/:sosId', async (request, response) => {
    const { sosId } = parseIds(sosParamsSchema, request.params);
    response.json(await getEventWithCounts(database, sosId));
  });

  router.post('/integration/sos/:sosId/location', async (request, response) => {
    const { sosId } = parseIds(sosParamsSchema, request.params);
    const location = parseBody(personLocationSchema, request);
    response.json(await updatePersonLocation(database, sosId, location));
  });

  router.post('/integration/sos/:sosId/cancel', async (request, response) => {
    const { sosId } = parseIds(sosParamsSchema, request.params);
    response.json(await cancelSos(database, sosId));
  });
}
