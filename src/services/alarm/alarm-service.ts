import type { NotificationEvent } from '@/platform/notifier';
import type { SosPushMessage } from '@/platform/push-gateway';
import type { Alarm, CurrentAlarm } from '@/stores/alarm/store';

import type { ServiceContext } from '../context';
import { requestScreen } from '../navigation';
import { cancelNotice, showNotice } from '../notices';
import type { DisplayedEvents } from '../sos/displayed-events';
import { runDetached } from '../tasks/detached-task';
import { startAlarmPresenter } from './alarm-presenter';
import { type SirenController, startSirenController } from './siren-controller';

/** The Alarm screen's buttons. Each does nothing unless `alarmId` is current and accepts input. */
export interface AlarmControls extends SirenController {
  respondToAlarm: (alarmId: string) => void;
  viewAlarm: (alarmId: string) => void;
  silenceAlarm: (alarmId: string) => void;
  closeAlarm: (alarmId: string) => void;
}

interface AlarmService extends AlarmControls {
  handlePushMessage: (message: SosPushMessage) => void;
  /** Sounds a drill, unless another alarm is sounding. An SOS replaces it. */
  soundDrill: (drillId: string) => void;
}

const getTimeoutNoticeId = (sosId: string): string => `timeout-${sosId}`;

export const startAlarmService = (
  context: ServiceContext,
  displayedEvents: DisplayedEvents,
  startResponding: (sosId: string) => void
): AlarmService => {
  const { platform, stores, t } = context;

  const handleTimeout = (alarm: Alarm): void => {
    if (alarm.kind === 'sos') {
      stores.alarmHistory.setState(({ timedOutSosIds }) => ({
        timedOutSosIds: [...timedOutSosIds, alarm.id],
      }));
      showNotice(context, {
        id: getTimeoutNoticeId(alarm.id),
        title: t('alarm.timedOutTitle', { personName: alarm.personName }),
        body: t('alarm.timedOutBody'),
        isAudible: false,
        sosId: alarm.id,
      });
    }
    presenter.showNextAlarm({ ...alarm, status: 'timedOut' });
  };

  const previousAlarmId = stores.alarmHistory.getState().sirenProgress?.alarmId;
  // The controller subscribes first, since the presenter sounds a stored alarm as it starts.
  const { playTest } = startSirenController(context, handleTimeout);
  const presenter = startAlarmPresenter(context, displayedEvents);
  // A notification keeps sounding after the process that posted it has ended.
  if (previousAlarmId && previousAlarmId !== stores.alarm.getState().currentAlarm?.id) {
    runDetached(platform, 'cancelPreviousAlarm', () =>
      platform.notifier.cancelAlarm(previousAlarmId)
    );
  }

  const acknowledgeAlarm = (alarm: Alarm, fallback: CurrentAlarm | null): void => {
    if (alarm.kind === 'sos') {
      stores.alarmHistory.setState(({ acknowledgedSosIds }) => ({
        acknowledgedSosIds: [...new Set([...acknowledgedSosIds, alarm.id])],
      }));
      cancelNotice(context, getTimeoutNoticeId(alarm.id));
    }
    presenter.showNextAlarm(fallback);
  };

  const viewAlarm = (alarm: Alarm): void => {
    requestScreen(stores, { screen: 'sos', sosId: alarm.id });
    acknowledgeAlarm(alarm, null);
  };

  const createControl =
    (handleAlarm: (alarm: Alarm) => void) =>
    (alarmId: string): void => {
      const { currentAlarm, isInputBlocked } = stores.alarm.getState();
      if (currentAlarm?.id === alarmId && !isInputBlocked) handleAlarm(currentAlarm);
    };

  const silenceAlarm = createControl((alarm) =>
    acknowledgeAlarm(alarm, { ...alarm, status: 'silenced' })
  );

  const handleNotificationEvent = (event: NotificationEvent): void => {
    if (!stores.session.getState().isSignedIn) return;
    if (event.type === 'silenceAlarm') {
      silenceAlarm(event.alarmId);
      return;
    }
    const { currentAlarm } = stores.alarm.getState();
    requestScreen(stores, { screen: 'sos', sosId: event.sosId });
    if (currentAlarm && currentAlarm.status !== 'sounding') presenter.showNextAlarm(null);
  };
  platform.notifier.onEvent(handleNotificationEvent);

  return {
    playTest,
    respondToAlarm: createControl((alarm) => {
      viewAlarm(alarm);
      startResponding(alarm.id);
    }),
    viewAlarm: createControl(viewAlarm),
    silenceAlarm,
    closeAlarm: createControl((alarm) => acknowledgeAlarm(alarm, null)),
    handlePushMessage: ({ sosId, personName }) => {
      const { pushMessages } = stores.alarmHistory.getState();
      const isKnown =
        stores.sos.getState().eventsById.has(sosId) ||
        pushMessages.some((message) => message.sosId === sosId);
      if (isKnown || !stores.session.getState().isSignedIn) return;
      stores.alarmHistory.setState({ pushMessages: [...pushMessages, { sosId, personName }] });
    },
    soundDrill: (drillId) => {
      if (stores.alarm.getState().currentAlarm?.status === 'sounding') return;
      presenter.showNextAlarm({ kind: 'drill', id: drillId, status: 'sounding' });
    },
  };
};
