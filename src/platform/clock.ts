export interface Clock {
  /** Unix time in milliseconds. It can be wrong and can jump: use it only for persisted times. */
  getWallTime: () => number;
  /** Milliseconds since an arbitrary origin in this process. It never jumps. */
  getMonotonicTime: () => number;
}
