import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { runDetached } from '../tasks/detached-task';
import { createTimer } from '../tasks/timer';

/** Face or fingerprint unlock sends no lifecycle event to an app shown over the lock screen. */
const LOCK_POLL_INTERVAL_MS = 500;

export interface DisplayService {
  requestUnlock: () => void;
}

/** Tracks the foreground and the lock screen, and keeps the screen awake on duty. */
export const startDisplayService = ({ platform, stores }: ServiceContext): DisplayService => {
  const { appLifecycle, display } = platform;
  const lockPollTimer = createTimer(platform.scheduler);

  const readDisplayState = (): void => {
    const isForeground = appLifecycle.isForeground();
    const isLocked = display.isLocked();
    stores.device.setState({ isForeground, isLocked });
    if (isForeground && isLocked) lockPollTimer.schedule(readDisplayState, LOCK_POLL_INTERVAL_MS);
  };

  const applyKeepAwake = (): void => {
    if (!stores.device.getState().isForeground) return;
    const { isSignedIn } = stores.session.getState();
    runDetached(platform, 'setKeepAwake', () => display.setKeepAwake(isSignedIn));
  };

  onFieldChange(stores.device, 'isForeground', applyKeepAwake);
  onFieldChange(stores.session, 'isSignedIn', applyKeepAwake);
  appLifecycle.onChange(readDisplayState);
  readDisplayState();

  return {
    requestUnlock: () =>
      runDetached(platform, 'requestUnlock', () => display.requestUnlock().then(readDisplayState)),
  };
};
