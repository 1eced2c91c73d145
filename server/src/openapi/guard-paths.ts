import type { ZodOpenApiPathsObject } from 'zod-openapi';

import { drillScheduledSchema } from '../drills/schemas.js';
import { serverMessageSchema } from '../realtime/schemas.js';
import {
  sessionCreatedSchema,
  sessionSchema,
  sessionUpdateSchema,
  signInRequestSchema,
} from '../sessions/schemas.js';
import {
  actionHeadersSchema,
  flagsUpdateSchema,
  positionSchema,
  resolveSosRequestSchema,
  responderUpdateSchema,
  sosEventSchema,
  sosListQuerySchema,
  sosListSchema,
  sosParamsSchema,
} from '../sos/schemas.js';
import { describeBody, describeProblems, describeResponse } from './builders.js';

const sessionOperation = { tags: ['Guard'], security: [{ sessionToken: [] }] };
const sosOperation = { ...sessionOperation, requestParams: { path: sosParamsSchema } };
const actionOperation = {
  ...sessionOperation,
  requestParams: { path: sosParamsSchema, header: actionHeadersSchema },
};
const eventResponse = describeResponse('The current event.', sosEventSchema);

const SESSION_ERRORS = ['invalid_token', 'pin_revoked'] as const;
const SOS_READ_ERRORS = [...SESSION_ERRORS, 'not_found'] as const;
const SOS_WRITE_ERRORS = [...SOS_READ_ERRORS, 'sos_closed'] as const;
const RESPONDER_ERRORS = [...SOS_WRITE_ERRORS, 'invalid_transition'] as const;

export const guardPaths: ZodOpenApiPathsObject = {
  '/sessions': {
    post: {
      tags: ['Guard'],
      operationId: 'createSession',
      summary: 'Sign in with a PIN',
      description: 'A 429 response has a `Retry-After` header, in seconds.',
      requestBody: describeBody(signInRequestSchema),
      responses: {
        201: describeResponse('The new session.', sessionCreatedSchema),
        ...describeProblems('invalid_pin', 'rate_limited'),
      },
    },
  },
  '/sessions/me': {
    get: {
      ...sessionOperation,
      operationId: 'getSession',
      summary: 'Get this session',
      responses: {
        200: describeResponse('The session.', sessionSchema),
        ...describeProblems(...SESSION_ERRORS),
      },
    },
    patch: {
      ...sessionOperation,
      operationId: 'updateSession',
      summary: 'Change the label or push settings',
      description: 'A new label also replaces the responder label on active events.',
      requestBody: describeBody(sessionUpdateSchema),
      responses: {
        200: describeResponse('The session.', sessionSchema),
        ...describeProblems(...SESSION_ERRORS),
      },
    },
    delete: {
      ...sessionOperation,
      operationId: 'endSession',
      summary: 'Sign out',
      description: "Removes the session's `responding` records from active events.",
      responses: { 204: { description: 'Signed out.' }, ...describeProblems(...SESSION_ERRORS) },
    },
  },
  '/sessions/me/drill': {
    post: {
      ...sessionOperation,
      operationId: 'scheduleDrill',
      summary: 'Send a drill alarm to this session after 10 s',
      responses: {
        202: describeResponse('The drill is scheduled.', drillScheduledSchema),
        ...describeProblems(...SESSION_ERRORS),
      },
    },
  },
  '/sos': {
    get: {
      ...sessionOperation,
      operationId: 'listSosEvents',
      summary: "List the community's events",
      description:
        '`active`: every active event, newest first. ' +
        '`closed`: at most 50 events closed in the last 12 hours, last closed first.',
      requestParams: { query: sosListQuerySchema },
      responses: {
        200: describeResponse('The events.', sosListSchema),
        ...describeProblems(...SESSION_ERRORS),
      },
    },
  },
  '/sos/{sosId}': {
    get: {
      ...sosOperation,
      operationId: 'getSosEvent',
      summary: 'Get an active or closed event',
      responses: { 200: eventResponse, ...describeProblems(...SOS_READ_ERRORS) },
    },
  },
  '/sos/{sosId}/responder': {
    put: {
      ...actionOperation,
      operationId: 'setResponderState',
      summary: 'Respond or arrive',
      description: 'Repeating a state, or `responding` after `arrived`, changes nothing.',
      requestBody: describeBody(responderUpdateSchema),
      responses: { 200: eventResponse, ...describeProblems(...RESPONDER_ERRORS) },
    },
    delete: {
      ...actionOperation,
      operationId: 'withdrawResponse',
      summary: 'Withdraw before arriving',
      description: 'Repeating it changes nothing.',
      responses: { 200: eventResponse, ...describeProblems(...RESPONDER_ERRORS) },
    },
  },
  '/sos/{sosId}/location': {
    post: {
      ...sosOperation,
      operationId: 'updateResponderPosition',
      summary: "Send a responder's position",
      description: 'Never creates a responder. Ignored from 2 minutes after arrival.',
      requestBody: describeBody(positionSchema),
      responses: { 204: { description: 'Accepted.' }, ...describeProblems(...RESPONDER_ERRORS) },
    },
  },
  '/sos/{sosId}/flags': {
    patch: {
      ...actionOperation,
      operationId: 'updateSosFlags',
      summary: 'Set the given flags',
      requestBody: describeBody(flagsUpdateSchema),
      responses: { 200: eventResponse, ...describeProblems(...SOS_WRITE_ERRORS) },
    },
  },
  '/sos/{sosId}/resolve': {
    post: {
      ...actionOperation,
      operationId: 'resolveSos',
      summary: 'Resolve an event',
      description: 'Of concurrent calls, exactly one succeeds.',
      requestBody: describeBody(resolveSosRequestSchema),
      responses: { 200: eventResponse, ...describeProblems(...SOS_WRITE_ERRORS) },
    },
  },
  '/sos/{sosId}/receipt': {
    put: {
      ...sosOperation,
      operationId: 'recordReceipt',
      summary: 'Record that this phone raised the alarm',
      description: 'Stops push repeats to this session. Does not change `version`.',
      responses: { 204: { description: 'Recorded.' }, ...describeProblems(...SOS_READ_ERRORS) },
    },
  },
  '/ws': {
    get: {
      tags: ['Guard'],
      operationId: 'openSocket',
      summary: 'Receive live changes over a WebSocket',
      description:
        'Send a `ClientMessage` within 5 s. The server sends `ServerMessage`s: a snapshot first, ' +
        'then changes, whose versions may skip or repeat, and a heartbeat every 10 s. ' +
        'Close code 4401 means an invalid token or a signed-out session, and 4403 a revoked PIN. ' +
        'Reconnect after any other code.',
      responses: { 101: describeResponse('Each text frame is one message.', serverMessageSchema) },
    },
  },
};
