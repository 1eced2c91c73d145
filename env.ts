// Build-time environment, read by app.config.ts. Each variable is described in docs/building.md.
import { z } from 'zod';

const commonSchema = z.object({
  APP_ID: z
    .string()
    .regex(
      /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
      'Expected a reverse-DNS name of letters and digits'
    )
    .default('app.watchpost.guard'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  IOS_CRITICAL_ALERTS: z.stringbool().default(false),
  IOS_STANDBY_LOCATION: z.stringbool().default(true),
});

const createBaseUrlSchema = (protocol: RegExp, error: string): z.ZodType<string, string> =>
  z
    .url({ protocol, error, normalize: true })
    .refine((url) => !/[?#]/.test(url), 'Expected a URL without a query or fragment')
    .transform((url) => url.replace(/\/+$/, ''));

const developmentSchema = commonSchema.extend({
  APP_ENV: z.literal('development'),
  // Expo sets NODE_ENV=production while it bundles a release build.
  NODE_ENV: z
    .string()
    .refine((mode) => mode !== 'production', 'A release bundle requires APP_ENV=production')
    .optional(),
  API_URL: createBaseUrlSchema(/^https?$/, 'Expected an http or https URL').optional(),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_API_KEY: z.string().optional(),
});

const productionSchema = commonSchema.extend({
  APP_ENV: z.literal('production'),
  API_URL: createBaseUrlSchema(/^https$/, 'APP_ENV=production requires an https URL'),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string('Required when APP_ENV=production'),
  GOOGLE_MAPS_IOS_API_KEY: z.string('Required when APP_ENV=production'),
});

const environmentSchema = z.discriminatedUnion('APP_ENV', [developmentSchema, productionSchema], {
  error: 'Expected "development" or "production"',
});

/** Treats a blank variable as unset. Throws an error that names each invalid variable. */
export const parseEnvironment = (
  variables: Record<string, string | undefined>
): z.infer<typeof environmentSchema> => {
  const nonBlankEntries = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse({
    APP_ENV: 'development',
    ...Object.fromEntries(nonBlankEntries),
  });
  if (!result.success) {
    throw new Error(`Invalid build environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
};
