import type { Unsubscribe } from '@/lib/emitter';

export interface AppLifecycle {
  isForeground: () => boolean;
  onChange: (listener: () => void) => Unsubscribe;
}
