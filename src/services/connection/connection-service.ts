import type { ServerMessage, Session, SessionEndReason, SosEvent, SosList } from '@/api/types';
import { onFieldChange } from '@/stores/on-field-change';
import { mergeEvents } from '@/stores/sos/transitions';

import type { ServiceContext } from '../context';
import { runDetached } from '../tasks/detached-task';
import { createPoller } from './poller';
import { createSocketConnection } from './socket-connection';

interface ConnectionListeners {
  onActiveEvents: (events: SosEvent[]) => void;
  onSession: (session: Session) => void;
  onSessionEnded: (reason: SessionEndReason) => void;
  onDrill: (drillId: string) => void;
}

interface ConnectionService {
  /** Reads the session and the active events now. Resolves on failure too. */
  pollOnce: () => Promise<void>;
}

/** Keeps a socket open while there is a token, and polls whenever that socket is not synced. */
export const startConnectionService = (
  context: ServiceContext,
  listeners: ConnectionListeners
): ConnectionService => {
  const { platform, serverClock, stores } = context;
  let isSocketSynced = false;

  const getToken = (): string | null => stores.credentials.getState().token;

  const applyActiveEvents = ({ events, serverTime }: SosList): void => {
    serverClock.recordSync(serverTime);
    listeners.onActiveEvents(events);
  };

  const poller = createPoller(context, {
    onActiveEvents: applyActiveEvents,
    onSession: (session) => {
      listeners.onSession(session);
      if (session.drillId !== undefined) listeners.onDrill(session.drillId);
    },
    onResult: (isSuccess) => {
      if (isSocketSynced || getToken() === null) return;
      stores.connection.setState({ status: isSuccess ? 'online' : 'offline' });
    },
  });

  const fallBackToPolling = (): void => {
    if (isSocketSynced) stores.connection.setState({ status: 'connecting' });
    isSocketSynced = false;
    poller.start();
  };

  const handleMessage = (message: ServerMessage): void => {
    switch (message.type) {
      case 'snapshot':
        isSocketSynced = true;
        poller.stop();
        applyActiveEvents(message);
        stores.connection.setState({ status: 'online', onDutyCount: message.onDutyCount });
        break;
      case 'sos.updated':
        stores.sos.setState((state) => mergeEvents(state, [message.event]));
        break;
      case 'heartbeat':
        serverClock.recordSync(message.serverTime);
        stores.connection.setState({ onDutyCount: message.onDutyCount });
        break;
      case 'session.ended':
        listeners.onSessionEnded(message.reason === 'pin_revoked' ? 'revoked' : 'expired');
        break;
      case 'drill':
        listeners.onDrill(message.drillId);
        break;
    }
  };

  const socket = createSocketConnection(context, {
    onMessage: handleMessage,
    onClose: (endReason) => (endReason ? listeners.onSessionEnded(endReason) : fallBackToPolling()),
  });

  const restartConnection = (): void => {
    const token = getToken();
    poller.stop();
    if (token === null) {
      isSocketSynced = false;
      socket.disconnect();
      return;
    }
    socket.connect(token);
    fallBackToPolling();
  };

  onFieldChange(stores.credentials, 'token', restartConnection);
  platform.networkMonitor.onChange(restartConnection);
  onFieldChange(stores.device, 'isForeground', (isForeground) => {
    if (!isForeground) return;
    // A synced socket may have become half-open while the process was suspended.
    if (isSocketSynced) runDetached(platform, 'poll', poller.pollOnce);
    else restartConnection();
  });

  return { pollOnce: poller.pollOnce };
};
