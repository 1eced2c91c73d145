import { hasProblemCode, ProblemError } from '@/api/errors';
import { createSession } from '@/api/sessions';
import { normalizeText } from '@/lib/input-rules';
import { isPermissionMissing } from '@/stores/device';
import { onFieldChange } from '@/stores/on-field-change';
import type { SignInFailure } from '@/stores/sign-in';

import type { ServiceContext } from '../context';
import type { PermissionService } from '../device/permission-service';
import { requestScreen } from '../navigation';
import { startLockout } from './lockout';
import { startReachabilityProbe } from './reachability-probe';
import { beginSession, endSession } from './session-lifecycle';

export interface SessionService {
  /** Resolves with the failure, which the sign-in store also holds, or with null. */
  signIn: (pin: string, label: string) => Promise<SignInFailure | null>;
  /** Discards unsent actions. The request to the server is retried until it succeeds. */
  signOut: () => void;
  setDeviceLabel: (label: string) => void;
}

export const startSessionService = (
  context: ServiceContext,
  permissions: PermissionService
): SessionService => {
  const { client, platform, stores } = context;
  const lockout = startLockout(context);
  const probeTask = startReachabilityProbe(context);

  const setDeviceLabel = (label: string): void =>
    stores.preferences.setState({ deviceLabel: normalizeText(label) });

  const toSignInFailure = (error: unknown): SignInFailure => {
    if (hasProblemCode(error, 'invalid_pin')) return { type: 'invalidPin' };
    if (!hasProblemCode(error, 'rate_limited')) return { type: 'serverError' };
    const retryTime = platform.clock.getMonotonicTime() + (error.retryAfterMs ?? 0);
    return { type: 'rateLimited', retryTime };
  };

  const reportFailure = (error: unknown): SignInFailure => {
    const failure = toSignInFailure(error);
    const isServerReachable = error instanceof ProblemError;
    if (failure.type === 'invalidPin') lockout.recordFailure();
    stores.signIn.setState({ isSubmitting: false, failure, isServerReachable });
    if (!isServerReachable) probeTask.run();
    return failure;
  };

  const signIn: SessionService['signIn'] = async (pin, label) => {
    const { isSubmitting, lockoutEndTime } = stores.signIn.getState();
    if (isSubmitting || lockoutEndTime !== null || stores.session.getState().isSignedIn) {
      return null;
    }

    setDeviceLabel(label);
    stores.session.setState({ endReason: null });
    stores.signIn.setState({ isSubmitting: true, failure: null });
    try {
      const { deviceLabel } = stores.preferences.getState();
      const { pushDeviceId } = stores.device.getState();
      beginSession(context, await createSession(client, { pin, deviceLabel, pushDeviceId }));
    } catch (error) {
      return reportFailure(error);
    }
    lockout.resetFailures();

    await permissions.showPrompts();
    const hasMissingPermission = stores.device.getState().permissions.some(isPermissionMissing);
    if (hasMissingPermission && stores.session.getState().isSignedIn) {
      requestScreen(stores, { screen: 'permissions' });
    }
    stores.signIn.setState({ isSubmitting: false });
    return null;
  };

  // An alarm does not wait for the permission prompts.
  onFieldChange(stores.alarm, 'currentAlarm', () =>
    stores.signIn.setState({ isSubmitting: false })
  );

  return { signIn, signOut: () => endSession(context, null), setDeviceLabel };
};
