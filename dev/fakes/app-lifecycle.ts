import { createEmitter } from '@/lib/emitter';
import type { AppLifecycle } from '@/platform/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export const createFakeAppLifecycle = (): FakeAppLifecycle => {
  const changes = createEmitter();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,
    setForeground: (value) => {
      isForeground = value;
      changes.emit();
    },
  };
};
