export type HapticPattern = 'keyPress' | 'success' | 'error';

export interface Haptics {
  playPattern: (pattern: HapticPattern) => Promise<void>;
}
