import { vi } from 'vitest';

/** Resolves with the first truthy result of `callback`. */
export function waitUntil<Result>(callback: () => Result | Promise<Result>) {
  return vi.waitUntil(callback, { timeout: 30_000, interval: 10 });
}

export function runConcurrently<Result>(
  count: number,
  callback: (index: number) => Promise<Result>
) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
}
