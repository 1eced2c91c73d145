import type { SessionEndReason } from '@/api/types';
import type { SignInFailure, SignInState } from '@/stores/sign-in';

export type SignInProblem =
  | SignInFailure
  | { type: 'locked'; retryTime: number }
  | { type: 'noConnection' | SessionEndReason };

/** Returns the problem of the highest priority: PIN entry shows one message at a time. */
export const getSignInProblem = (
  { lockoutEndTime, isServerReachable, failure }: SignInState,
  endReason: SessionEndReason | null
): SignInProblem | null => {
  if (lockoutEndTime !== null) return { type: 'locked', retryTime: lockoutEndTime };
  if (!isServerReachable) return { type: 'noConnection' };
  return failure ?? (endReason && { type: endReason });
};
