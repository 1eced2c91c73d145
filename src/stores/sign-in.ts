import { createStore, type StoreApi } from 'zustand/vanilla';

export type SignInFailure =
  | { type: 'invalidPin' }
  | { type: 'serverError' }
  /** `retryTime` is monotonic. The limit is per network address, so the keypad stays usable. */
  | { type: 'rateLimited'; retryTime: number };

export interface SignInState {
  /** True from submission until the permission prompts that follow a success are answered. */
  isSubmitting: boolean;
  isServerReachable: boolean;
  /** The result of the last attempt. */
  failure: SignInFailure | null;
  /** The monotonic time at which the keypad unlocks, or null if it is not locked. */
  lockoutEndTime: number | null;
}

export const createSignInStore = (): StoreApi<SignInState> =>
  createStore<SignInState>(() => ({
    isSubmitting: false,
    isServerReachable: true,
    failure: null,
    lockoutEndTime: null,
  }));
