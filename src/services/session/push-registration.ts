import type { ServiceContext } from '../context';
import { runDetached } from '../tasks/detached-task';
import { createRetryingTask } from '../tasks/retrying-task';
import { createTimer } from '../tasks/timer';

const MAX_RETRY_DELAY_MS = 60_000;
/** Shorter than the time that iOS takes to suspend a process in the background. */
const SIGN_OUT_TIMEOUT_MS = 2000;

/**
 * Registers for push, and unregisters while a sign-out is unconfirmed: until then the server sends
 * each SOS, and iOS plays its siren without running the app.
 */
export const startPushRegistration = ({ platform, stores }: ServiceContext): void => {
  const { pushGateway } = platform;
  const signOutTimer = createTimer(platform.scheduler);
  let isUnregistered = false;

  const registerForPush = async (): Promise<void> => {
    if (!isUnregistered) stores.device.setState({ pushDeviceId: await pushGateway.register() });
  };

  const unregisterFromPush = (): void => {
    isUnregistered = true;
    stores.device.setState({ pushDeviceId: null });
    runDetached(platform, 'unregisterFromPush', () => pushGateway.unregister());
  };

  const registerTask = createRetryingTask(
    platform,
    'registerForPush',
    registerForPush,
    MAX_RETRY_DELAY_MS
  );

  stores.credentials.subscribe(({ token, signedOutTokens }) => {
    if (token === null && signedOutTokens.length > 0) {
      signOutTimer.schedule(unregisterFromPush, SIGN_OUT_TIMEOUT_MS);
      return;
    }
    signOutTimer.cancel();
    if (!isUnregistered) return;
    isUnregistered = false;
    registerTask.run();
  });
  registerTask.run();
};
