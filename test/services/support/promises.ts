/** Returns a promise that stays pending until `resolve` is called. */
export const createDeferred = <T = void>() => {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
};

export const createPendingPromise = () => createDeferred<never>().promise;
