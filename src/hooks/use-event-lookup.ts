import { useEffect, useState } from 'react';

import { useAppStore } from './use-app-store';
import { useServices } from './use-services';

type LookupStatus = 'loading' | 'notFound' | 'failed';

/** Fetches an event that the store lacks. On success the event appears in the store. */
export const useEventLookup = (
  sosId: string
): { status: LookupStatus; retryLookup: () => void } => {
  const { fetchEvent } = useServices();
  // After a cold start, the screen can mount before secure storage has been read.
  const hasToken = useAppStore('credentials', (state) => state.token !== null);
  const [status, setStatus] = useState<LookupStatus>('loading');

  useEffect(() => {
    if (status !== 'loading' || !hasToken) return;
    fetchEvent(sosId).then(
      () => setStatus('notFound'),
      () => setStatus('failed')
    );
  }, [fetchEvent, hasToken, sosId, status]);

  return { status, retryLookup: () => setStatus('loading') };
};
