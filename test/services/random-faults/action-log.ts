import type { SosEvent } from '@/api/types';
import type { GuardAction } from '@/stores/action-queue/store';

import type { RecordedRequest } from '../../harness/network';

/** A guard's action, with the request that the API contract prescribes for it. */
export interface PerformedAction {
  sosId: string;
  request: string;
  /** The part of the event that the action sets. A later action on it replaces the result. */
  target: string;
  hasResult: (event: SosEvent) => boolean;
}

const formatRequest = ({ route, body }: Pick<RecordedRequest, 'route' | 'body'>) =>
  `${route} ${JSON.stringify(body ?? null)}`;

/** The simulated community has one guard, so any responder is that guard. */
export const describeAction = (sosId: string, action: GuardAction): PerformedAction => {
  const createEntry = (
    method: string,
    resource: string,
    body: object | null,
    hasResult: PerformedAction['hasResult']
  ) => ({
    sosId,
    request: formatRequest({ route: `${method} /sos/${sosId}/${resource}`, body }),
    target: `${sosId} ${action.type === 'setFlag' ? action.flag : resource}`,
    hasResult,
  });

  switch (action.type) {
    case 'respond':
      return createEntry(
        'PUT',
        'responder',
        { state: 'responding' },
        ({ responders }) => responders.length > 0
      );
    case 'arrive':
      return createEntry(
        'PUT',
        'responder',
        { state: 'arrived' },
        ({ responders }) => responders[0]?.state === 'arrived'
      );
    case 'withdraw':
      return createEntry('DELETE', 'responder', null, ({ responders }) => responders.length === 0);
    case 'setFlag': {
      const { flag, value } = action;
      return createEntry('PATCH', 'flags', { [flag]: value }, (event) => event[flag] === value);
    }
    case 'resolve':
      return createEntry(
        'POST',
        'resolve',
        { note: action.note },
        ({ status }) => status === 'resolved'
      );
  }
};

/** Returns the requests that reached the server, each merged with its retries. */
export const groupRetries = (requests: RecordedRequest[]) => {
  const deliveries: { request: string; isApplied: boolean }[] = [];
  for (const attempt of requests.filter(({ serverStatus }) => serverStatus !== undefined)) {
    const request = formatRequest(attempt);
    if (request === deliveries.at(-1)?.request) continue;
    deliveries.push({ request, isApplied: attempt.serverStatus === 200 });
  }
  return deliveries;
};
