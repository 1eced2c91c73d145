import type { z } from 'zod';

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text: string): Output | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
