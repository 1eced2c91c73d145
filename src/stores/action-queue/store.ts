import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../persistence/persisted-store';
import type { PersistencePlatform } from '../persistence/stored-value';

const guardActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('respond') }),
  z.object({ type: z.literal('arrive') }),
  z.object({ type: z.literal('withdraw') }),
  z.object({
    type: z.literal('setFlag'),
    flag: z.enum(['medicalNeeded', 'policeNeeded']),
    value: z.boolean(),
  }),
  z.object({ type: z.literal('resolve'), note: z.string().nullable() }),
]);

const queuedActionSchema = guardActionSchema.and(
  z.object({
    /** The idempotency key. It is random, since a counter would repeat after a lost write. */
    id: z.number(),
    sosId: z.string(),
    /** Kept for the refusal message, since the event may have left the store. */
    personName: z.string(),
    /** On the server's clock. */
    createdAt: z.string().datetime(),
  })
);

const refusalSchema = z.object({
  action: queuedActionSchema,
  reason: z.enum([
    'resolved',
    'cancelled',
    'notFound',
    'notResponding',
    'alreadyArrived',
    'invalid',
  ]),
});

const actionQueueSchema = z.object({
  /** Unconfirmed actions, oldest first. */
  actions: z.array(queuedActionSchema),
  /** When the guard tapped Arrived for each event. The server records only the request's time. */
  arrivals: z.array(z.object({ sosId: z.string(), time: z.number() })),
  /** Dropped actions, kept until the guard dismisses them. */
  refusals: z.array(refusalSchema),
  /** Whether the stored queue was corrupt, kept until the guard dismisses the message. */
  wasUnreadable: z.boolean(),
});

export type GuardAction = z.infer<typeof guardActionSchema>;
export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type ActionQueueState = z.infer<typeof actionQueueSchema>;

export const createActionQueueStore = (platform: PersistencePlatform): StoreApi<ActionQueueState> =>
  createPersistedStore(platform, {
    key: 'action-queue',
    schema: actionQueueSchema,
    initialState: { actions: [], arrivals: [], refusals: [], wasUnreadable: false },
    recoveryState: { wasUnreadable: true },
  });

export const appendAction = (state: ActionQueueState, action: QueuedAction): ActionQueueState => {
  const nextState = { ...state, actions: [...state.actions, action] };
  if (action.type !== 'arrive') return nextState;

  const otherArrivals = state.arrivals.filter(({ sosId }) => sosId !== action.sosId);
  const arrival = { sosId: action.sosId, time: Date.parse(action.createdAt) };
  return { ...nextState, arrivals: [...otherArrivals, arrival] };
};
