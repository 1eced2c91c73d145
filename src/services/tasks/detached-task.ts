import type { Platform } from '@/platform/platform';

/** Starts `operation` without waiting for it, and logs a synchronous or asynchronous failure. */
export const runDetached = (
  { logger }: Pick<Platform, 'logger'>,
  name: string,
  operation: () => Promise<unknown>
): void => {
  const runOperation = async (): Promise<unknown> => operation();
  runOperation().catch((error: unknown) => logger.warn(`Task failed, name=${name}`, error));
};
