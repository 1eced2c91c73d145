import type { ServiceContext } from '../context';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_DURATION_MS = 60_000;

interface Lockout {
  recordFailure: () => void;
  resetFailures: () => void;
}

/** Locks the keypad for 60 s after five wrong PINs, across restarts and clock changes. */
export const startLockout = ({
  platform: { clock, scheduler },
  stores,
}: ServiceContext): Lockout => {
  const resetFailures = (): void => {
    stores.lockout.setState({ failedAttempts: 0, lockUntil: null });
    stores.signIn.setState({ lockoutEndTime: null, failure: null });
  };

  const lockKeypad = (durationMs: number): void => {
    stores.lockout.setState({ lockUntil: clock.getWallTime() + durationMs });
    stores.signIn.setState({ lockoutEndTime: clock.getMonotonicTime() + durationMs });
    scheduler.setTimeout(resetFailures, durationMs);
  };

  const { lockUntil } = stores.lockout.getState();
  if (lockUntil !== null) {
    const remainingMs = Math.min(lockUntil - clock.getWallTime(), LOCKOUT_DURATION_MS);
    if (remainingMs > 0) lockKeypad(remainingMs);
    else resetFailures();
  }

  return {
    recordFailure: () => {
      const failedAttempts = stores.lockout.getState().failedAttempts + 1;
      stores.lockout.setState({ failedAttempts });
      if (failedAttempts >= MAX_FAILED_ATTEMPTS) lockKeypad(LOCKOUT_DURATION_MS);
    },
    resetFailures,
  };
};
