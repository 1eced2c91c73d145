type EnqueueOperation = (operation: () => unknown) => Promise<void>;

/** Runs operations one at a time, in call order. A failure rejects only its own call. */
export const createSerialQueue = (): EnqueueOperation => {
  let tail = Promise.resolve();
  return (operation) => {
    const result = tail.then(async () => {
      await operation();
    });
    tail = result.catch(() => undefined);
    return result;
  };
};
