export interface Display {
  /** Whether the lock screen is active. Always false where an app cannot be shown over it. */
  isLocked: () => boolean;
  /** Shows the system's unlock prompt, and resolves when it closes with any result. */
  requestUnlock: () => Promise<void>;
  /** Applies to the current activity, so it is repeated on each return to the foreground. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
}
