import type { Logger } from '@/platform/logger';

export interface FakeLogger extends Logger {
  entries: { message: string; error: unknown }[];
}

export const createFakeLogger = (): FakeLogger => {
  const entries: FakeLogger['entries'] = [];
  return {
    entries,
    warn: (message, error) => {
      entries.push({ message, error });
    },
  };
};
