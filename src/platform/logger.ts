export interface Logger {
  /** `message` holds no token, name or coordinates. */
  warn: (message: string, error: unknown) => void;
}
