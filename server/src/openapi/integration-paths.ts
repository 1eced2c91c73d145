import type { ZodOpenApiPathsObject } from 'zod-openapi';

import {
  communityParamsSchema,
  communitySchema,
  communityUpdateSchema,
} from '../communities/schemas.js';
import {
  issuedPinSchema,
  issuePinRequestSchema,
  pinListSchema,
  pinParamsSchema,
  pinSchema,
} from '../pins/schemas.js';
import {
  integrationSosEventSchema,
  personLocationSchema,
  sosEventSchema,
  sosParamsSchema,
  triggeredSosEventSchema,
  triggerSosRequestSchema,
} from '../sos/schemas.js';
import { describeBody, describeProblems, describeResponse } from './builders.js';

const operation = { tags: ['Integration'], security: [{ integrationApiKey: [] }] };
const communityOperation = { ...operation, requestParams: { path: communityParamsSchema } };
const sosOperation = { ...operation, requestParams: { path: sosParamsSchema } };
const eventResponse = describeResponse('The current event.', sosEventSchema);

const COMMON_ERRORS = ['invalid_token', 'not_found'] as const;

export const integrationPaths: ZodOpenApiPathsObject = {
  '/integration/communities/{communityId}': {
    put: {
      ...communityOperation,
      operationId: 'upsertCommunity',
      summary: 'Create or update a community',
      requestBody: describeBody(communityUpdateSchema),
      responses: {
        200: describeResponse('The community.', communitySchema),
        ...describeProblems(...COMMON_ERRORS),
      },
    },
  },
  '/integration/communities/{communityId}/pins': {
    post: {
      ...communityOperation,
      operationId: 'issuePin',
      summary: 'Issue a guard PIN',
      requestBody: describeBody(issuePinRequestSchema),
      responses: {
        201: describeResponse('The PIN with its digits.', issuedPinSchema),
        ...describeProblems(...COMMON_ERRORS, 'pin_limit_reached'),
      },
    },
    get: {
      ...communityOperation,
      operationId: 'listPins',
      summary: 'List PINs, newest first, with their active sessions',
      responses: {
        200: describeResponse('The PINs.', pinListSchema),
        ...describeProblems(...COMMON_ERRORS),
      },
    },
  },
  '/integration/pins/{pinId}/revoke': {
    post: {
      ...operation,
      operationId: 'revokePin',
      summary: 'Revoke a PIN and end its sessions',
      description: 'Idempotent.',
      requestParams: { path: pinParamsSchema },
      responses: {
        200: describeResponse('The revoked PIN.', pinSchema),
        ...describeProblems(...COMMON_ERRORS),
      },
    },
  },
  '/integration/sos/{sosId}': {
    put: {
      ...sosOperation,
      operationId: 'triggerSos',
      summary: 'Trigger an SOS',
      description: '`sosId` is new for every trigger, across the deployment. Retries are safe.',
      requestBody: describeBody(triggerSosRequestSchema),
      responses: {
        200: describeResponse('A repeat: the stored event, unchanged.', sosEventSchema),
        201: describeResponse('The new event.', triggeredSosEventSchema),
        ...describeProblems(...COMMON_ERRORS, 'sos_closed'),
      },
    },
    get: {
      ...sosOperation,
      operationId: 'getIntegrationSosEvent',
      summary: 'Get what the person in distress sees',
      responses: {
        200: describeResponse('The event with its counts.', integrationSosEventSchema),
        ...describeProblems(...COMMON_ERRORS),
      },
    },
  },
  '/integration/sos/{sosId}/location': {
    post: {
      ...sosOperation,
      operationId: 'updatePersonLocation',
      summary: "Update the person's location",
      description:
        "A fix older than an earlier update is ignored. The first always replaces the trigger's.",
      requestBody: describeBody(personLocationSchema),
      responses: { 200: eventResponse, ...describeProblems(...COMMON_ERRORS, 'sos_closed') },
    },
  },
  '/integration/sos/{sosId}/cancel': {
    post: {
      ...sosOperation,
      operationId: 'cancelSos',
      summary: 'Cancel an SOS',
      description: 'Idempotent. Fails with `sos_closed` if the event is resolved.',
      responses: { 200: eventResponse, ...describeProblems(...COMMON_ERRORS, 'sos_closed') },
    },
  },
};
