import type { ApiClient } from '@/api/client';
import { getSession } from '@/api/sessions';
import { listSosEvents } from '@/api/sos';
import type { Session, SosList } from '@/api/types';
import type { Platform } from '@/platform/platform';

import { runDetached } from '../tasks/detached-task';
import { createTimer } from '../tasks/timer';

const POLL_INTERVAL_MS = 5000;

interface PollerContext {
  client: ApiClient;
  platform: Pick<Platform, 'logger' | 'scheduler'>;
}

interface PollListeners {
  onSession: (session: Session) => void;
  onActiveEvents: (list: SosList) => void;
  /** Reports whether the active events were read, unless a later poll has already finished. */
  onResult: (isSuccess: boolean) => void;
}

interface Poller {
  /** Polls at once and then at a fixed interval. Does nothing if already started. */
  start: () => void;
  stop: () => void;
  pollOnce: () => Promise<void>;
}

/** Polls may overlap, so that a stalled request does not delay the next one. */
export const createPoller = (
  { client, platform }: PollerContext,
  listeners: PollListeners
): Poller => {
  const timer = createTimer(platform.scheduler);
  let isStarted = false;
  let nextPollIndex = 0;
  let lastReportedPollIndex = -1;

  const pollSession = async (): Promise<void> => {
    const session = await getSession(client).catch(() => null);
    if (session) listeners.onSession(session);
  };

  const pollActiveEvents = async (): Promise<void> => {
    const pollIndex = nextPollIndex;
    nextPollIndex += 1;
    const list = await listSosEvents(client, 'active').catch(() => null);
    if (list) listeners.onActiveEvents(list);
    if (pollIndex < lastReportedPollIndex) return;
    lastReportedPollIndex = pollIndex;
    listeners.onResult(list !== null);
  };

  const pollOnce = async (): Promise<void> => {
    await Promise.all([pollActiveEvents(), pollSession()]);
  };

  const pollRepeatedly = (): void => {
    timer.schedule(pollRepeatedly, POLL_INTERVAL_MS);
    runDetached(platform, 'poll', pollOnce);
  };

  return {
    start: () => {
      if (isStarted) return;
      isStarted = true;
      pollRepeatedly();
    },
    stop: () => {
      isStarted = false;
      timer.cancel();
    },
    pollOnce,
  };
};
