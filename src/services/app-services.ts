import type { i18n as I18n } from 'i18next';

import { createApiClient } from '@/api/client';
import { createI18n } from '@/lib/i18n';
import type { HapticPattern } from '@/platform/haptics';
import type { Platform } from '@/platform/platform';
import { type AppStores, clearSessionData, createAppStores } from '@/stores/app-stores';

import { startActionReplay } from './actions/action-replay';
import { createGuardActions, type GuardActions } from './actions/guard-actions';
import { type AlarmControls, startAlarmService } from './alarm/alarm-service';
import { createDrillService, type DrillService } from './alarm/drill-service';
import { startReceiptSync } from './alarm/receipt-sync';
import { startConnectionService } from './connection/connection-service';
import type { AppConfig, ServiceContext } from './context';
import { type DisplayService, startDisplayService } from './device/display-service';
import { startDutyServiceSync } from './device/duty-service-sync';
import { type PermissionService, startPermissionService } from './device/permission-service';
import { type DirectionsResult, openDirections } from './location/directions';
import { startLocationTracking } from './location/location-tracking';
import { startPositionSharing } from './location/position-sharing';
import { startCredentialSync } from './session/credential-sync';
import { startProfileSync } from './session/profile-sync';
import { startPushRegistration } from './session/push-registration';
import { applySession, endSession } from './session/session-lifecycle';
import { type SessionService, startSessionService } from './session/session-service';
import { createDisplayedEvents, type DisplayedEvents } from './sos/displayed-events';
import { type EventLookup, startEventLookup } from './sos/event-lookup';
import { startHistorySync } from './sos/history-sync';
import { runDetached } from './tasks/detached-task';
import { createServerClock, type ServerClock } from './time/server-clock';
import { createTicker, type Ticker } from './time/ticker';
import { startAppStoppedWarning } from './warnings/app-stopped-warning';
import { startOfflineWarning } from './warnings/offline-warning';
import { startPermissionWarning } from './warnings/permission-warning';
import { startResponderUpdates } from './warnings/responder-updates';
import { startUnattendedReminders } from './warnings/unattended-reminders';

export interface AppServices {
  config: AppConfig;
  i18n: I18n;
  platform: Platform;
  serverClock: ServerClock;
  stores: AppStores;
  ticker: Ticker;
  actions: GuardActions;
  alarm: AlarmControls;
  display: DisplayService;
  displayedEvents: DisplayedEvents;
  permissions: PermissionService;
  session: SessionService;
  fetchEvent: EventLookup['fetchEvent'];
  openDirections: (sosId: string) => Promise<DirectionsResult>;
  playHaptic: (pattern: HapticPattern) => void;
  /** Reads the active and the closed events now. Resolves on failure too. */
  refreshEvents: () => Promise<void>;
  requestDrill: DrillService['requestDrill'];
}

const createServiceContext = (
  platform: Platform,
  config: AppConfig,
  i18n: I18n
): ServiceContext => {
  const stores = createAppStores(platform);
  // The previous process may have ended in the middle of a sign-out.
  if (!stores.session.getState().isSignedIn) clearSessionData(stores);

  const client = createApiClient({
    apiUrl: config.apiUrl,
    scheduler: platform.scheduler,
    getSessionToken: () => stores.credentials.getState().token,
  });
  const serverClock = createServerClock(platform.clock, stores.sync);
  return {
    client,
    config,
    platform,
    serverClock,
    stores,
    t: i18n.getFixedT(null, 'notifications'),
  };
};

/**
 * Builds one phone's stores and starts its services, which run until the process ends and need no
 * React tree. An entry file calls it once.
 */
export const createAppServices = (platform: Platform, config: AppConfig): AppServices => {
  const i18n = createI18n();
  const context = createServiceContext(platform, config, i18n);
  const { client, serverClock, stores } = context;

  const display = startDisplayService(context);
  const permissions = startPermissionService(context);
  startDutyServiceSync(context);

  const displayedEvents = createDisplayedEvents(context);
  const eventLookup = startEventLookup(context);
  const historyTask = startHistorySync(context);
  const actions = createGuardActions(context, displayedEvents);
  startActionReplay(context);

  startReceiptSync(context);
  const alarm = startAlarmService(context, displayedEvents, actions.startResponding);
  const drill = createDrillService(context, alarm.soundDrill);
  platform.pushGateway.onMessage((message) =>
    'drillId' in message ? drill.handleDrill(message.drillId) : alarm.handlePushMessage(message)
  );

  const locationTracking = startLocationTracking(context);
  startPositionSharing(context, displayedEvents);

  startOfflineWarning(context);
  startAppStoppedWarning(context);
  startPermissionWarning(context);
  startUnattendedReminders(context, displayedEvents);
  startResponderUpdates(context, displayedEvents);

  const connection = startConnectionService(context, {
    onActiveEvents: eventLookup.applyActiveEvents,
    onSession: (serverSession) => applySession(context, serverSession),
    onSessionEnded: (reason) => endSession(context, reason),
    onDrill: drill.handleDrill,
  });
  client.onSessionEnded((reason) => endSession(context, reason));

  const session = startSessionService(context, permissions);
  startProfileSync(context);
  startPushRegistration(context);
  // Loading the token starts the connection and every server task.
  startCredentialSync(context);

  return {
    config,
    i18n,
    platform,
    serverClock,
    stores,
    ticker: createTicker(platform.scheduler),
    actions,
    alarm,
    display,
    displayedEvents,
    permissions,
    session,
    fetchEvent: eventLookup.fetchEvent,
    openDirections: (sosId) => openDirections(context, locationTracking, sosId),
    playHaptic: (pattern) =>
      runDetached(platform, 'playHaptic', () => platform.haptics.playPattern(pattern)),
    refreshEvents: async () => {
      historyTask.run();
      await Promise.all([connection.pollOnce(), historyTask.waitUntilIdle()]);
    },
    requestDrill: drill.requestDrill,
  };
};
