import Constants from 'expo-constants';
import { z } from 'zod/v3';

const extraSchema = z.object({
  api: z.discriminatedUnion('variant', [
    z.object({ variant: z.literal('production'), url: z.string().startsWith('https://') }),
    z.object({ variant: z.literal('development'), url: z.string().optional(), port: z.number() }),
  ]),
  hasAndroidMapsKey: z.boolean(),
  hasIosMapsKey: z.boolean(),
  isIosStandbyLocationEnabled: z.boolean(),
});

const expoConfigSchema = z.object({
  version: z.string(),
  /** Metro's `host:port`. Absent when the bundle is embedded in the app. */
  hostUri: z.string().optional(),
  extra: extraSchema,
});

/** The `extra` field of app.config.ts. */
export type BuildExtra = z.infer<typeof extraSchema>;

export interface BuildConfig extends Omit<BuildExtra, 'api'> {
  apiUrl: string;
  appVersion: string;
}

const getApiUrl = (api: BuildExtra['api'], hostUri: string | undefined): string => {
  if (api.variant === 'production') return api.url;
  if (!hostUri) throw new Error('A build with an embedded bundle requires APP_ENV=production');
  return api.url ?? `http://${hostUri.replace(/:\d+$/, '')}:${api.port}`;
};

export const getBuildConfig = (): BuildConfig => {
  const { version, hostUri, extra } = expoConfigSchema.parse(Constants.expoConfig);
  const { api, ...flags } = extra;
  return { ...flags, apiUrl: getApiUrl(api, hostUri), appVersion: version };
};
