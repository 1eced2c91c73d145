import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { AndroidManifest } from 'expo/config-plugins';

export const PROJECT_ROOT = path.join(__dirname, '../..');

export const PRODUCTION_VARIABLES = {
  APP_ENV: 'production',
  API_URL: 'https://watchpost.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
};

interface IntrospectedConfig {
  extra: object;
  ios: { bundleIdentifier: string };
  _internal: {
    modResults: {
      android: { manifest: AndroidManifest; gradleProperties: object[] };
      ios: { infoPlist: Record<string, unknown>; entitlements: object };
    };
  };
}

/** Runs an installed command, isolated from the developer's variables and .env file. */
export const runJsonCommand = (command: string, args: string[], variables = {}): unknown => {
  const output = execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/.bin', command),
    [...args, '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'development',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...variables,
      },
    }
  );
  return JSON.parse(output);
};

export const introspectConfig = (variables: Record<string, string>) =>
  runJsonCommand('expo', ['config', '--type', 'introspect'], variables) as IntrospectedConfig;
