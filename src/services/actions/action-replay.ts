import type { ApiClient } from '@/api/client';
import { ProblemError } from '@/api/errors';
import { deleteResponder, resolveSos, setResponderState, updateFlags } from '@/api/sos';
import type { Problem, SosEvent } from '@/api/types';
import { getRefusalText } from '@/lib/refusal-text';
import { isActionApplied } from '@/stores/action-queue/apply-actions';
import type { QueuedAction, Refusal } from '@/stores/action-queue/store';
import { onFieldChange } from '@/stores/on-field-change';
import { mergeEvents } from '@/stores/sos/transitions';

import type { ServiceContext } from '../context';
import { showNotice } from '../notices';
import { createServerTask } from '../tasks/server-task';

const sendAction = (client: ApiClient, action: QueuedAction): Promise<SosEvent> => {
  const idempotencyKey = String(action.id);
  switch (action.type) {
    case 'respond':
      return setResponderState(client, action.sosId, 'responding', idempotencyKey);
    case 'arrive':
      return setResponderState(client, action.sosId, 'arrived', idempotencyKey);
    case 'withdraw':
      return deleteResponder(client, action.sosId, idempotencyKey);
    case 'setFlag':
      return updateFlags(client, action.sosId, { [action.flag]: action.value }, idempotencyKey);
    case 'resolve':
      return resolveSos(client, action.sosId, action.note, idempotencyKey);
  }
};

/** Returns null if a retry of `action` can succeed. */
const getRefusalReason = (problem: Problem, action: QueuedAction): Refusal['reason'] | null => {
  switch (problem.code) {
    case 'sos_closed':
      return problem.sos?.status === 'cancelled' ? 'cancelled' : 'resolved';
    case 'not_found':
      return 'notFound';
    case 'invalid_transition':
      return action.type === 'withdraw' ? 'alreadyArrived' : 'notResponding';
    case 'validation_failed':
    case 'payload_too_large':
      return 'invalid';
    default:
      return null;
  }
};

/** Sends the queue one action at a time. An action leaves it only when confirmed or refused. */
export const startActionReplay = (context: ServiceContext): void => {
  const { stores, t } = context;

  const dequeueAction = (event: SosEvent | undefined, refusal?: Refusal): void => {
    // Merging first keeps the action's effect on screen throughout.
    if (event) stores.sos.setState((state) => mergeEvents(state, [event]));
    stores.actionQueue.setState(({ actions, refusals }) => ({
      actions: actions.slice(1),
      refusals: refusal ? [...refusals, refusal] : refusals,
    }));
  };

  const handleRefusal = (event: SosEvent | undefined, refusal: Refusal): void => {
    const { action } = refusal;
    if (event && isActionApplied(event, action, stores.session.getState().sessionId)) {
      dequeueAction(event);
      return;
    }
    dequeueAction(event, refusal);
    if (stores.device.getState().isForeground) return;
    showNotice(context, {
      id: `refusal-${action.id}`,
      ...getRefusalText(t, refusal),
      isAudible: true,
      sosId: action.sosId,
    });
  };

  const replayTask = createServerTask(context, 'replayAction', async (client) => {
    const [action] = stores.actionQueue.getState().actions;
    if (!action) return;
    try {
      dequeueAction(await sendAction(client, action));
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      const reason = getRefusalReason(error.problem, action);
      if (reason === null) throw error;
      handleRefusal(error.problem.sos, { action, reason });
    }
  });
  onFieldChange(stores.actionQueue, 'actions', replayTask.run);
};
