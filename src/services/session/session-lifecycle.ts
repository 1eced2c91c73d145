import type { Session, SessionCreated, SessionEndReason } from '@/api/types';
import { clearSessionData } from '@/stores/app-stores';

import type { ServiceContext } from '../context';
import { cancelNotice, showNotice } from '../notices';
import { runDetached } from '../tasks/detached-task';

const OFF_DUTY_NOTICE_ID = 'off-duty';

export const showOffDutyNotice = (context: ServiceContext, endReason: SessionEndReason): void =>
  showNotice(context, {
    id: OFF_DUTY_NOTICE_ID,
    title: context.t('offDuty.title'),
    body: context.t(`offDuty.${endReason}`),
    isAudible: true,
  });

export const beginSession = (context: ServiceContext, session: SessionCreated): void => {
  const { stores } = context;
  const { sessionId, communityName, token } = session;
  cancelNotice(context, OFF_DUTY_NOTICE_ID);
  stores.session.setState({ isSignedIn: true, sessionId, communityName, endReason: null });
  stores.credentials.setState({ token });
};

export const applySession = ({ stores }: ServiceContext, session: Session): void => {
  const { sessionId, communityName, pushEnabled, onDutyCount } = session;
  stores.session.setState({ sessionId, communityName, pushEnabled });
  stores.connection.setState({ onDutyCount });
};

/** Ends the session on this phone. `endReason` is null when the guard signs out. */
export const endSession = (context: ServiceContext, endReason: SessionEndReason | null): void => {
  const { platform, stores } = context;
  if (!stores.session.getState().isSignedIn) return;

  stores.session.setState({ ...stores.session.getInitialState(), endReason });
  stores.credentials.setState(({ token, signedOutTokens }) => ({
    token: null,
    signedOutTokens: token && !endReason ? [...signedOutTokens, token] : signedOutTokens,
  }));
  clearSessionData(stores);

  const showOffDutyWarning = (): void => {
    if (!endReason) return;
    if (stores.device.getState().isForeground) {
      // The screen stays awake on duty, so an app in the foreground can be unattended.
      runDetached(platform, 'playWarning', () => platform.siren.playWarning());
      return;
    }
    showOffDutyNotice(context, endReason);
  };
  runDetached(platform, 'cancelAllNotifications', () =>
    platform.notifier.cancelAll().finally(showOffDutyWarning)
  );
};
