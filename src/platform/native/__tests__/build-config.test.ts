import Constants from 'expo-constants';

import { type BuildExtra, getBuildConfig } from '../build-config';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const setExpoConfig = (api: BuildExtra['api'], hostUri?: string) => {
  const extra = {
    api,
    hasAndroidMapsKey: true,
    hasIosMapsKey: true,
    isIosStandbyLocationEnabled: true,
  };
  Object.assign(Constants, { expoConfig: { version: '1.2.3', hostUri, extra } });
};

it('reads the URL and the version of a production build', () => {
  setExpoConfig({ variant: 'production', url: 'https://watchpost.example' });

  expect(getBuildConfig()).toMatchObject({
    apiUrl: 'https://watchpost.example',
    appVersion: '1.2.3',
  });
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:4000'],
  ['[fd00::20]:8081', 'http://[fd00::20]:4000'],
  ['laptop.local', 'http://laptop.local:4000'],
])("derives the development URL from Metro's host %s", (hostUri, expectedUrl) => {
  setExpoConfig({ variant: 'development', port: 4000 }, hostUri);

  expect(getBuildConfig().apiUrl).toBe(expectedUrl);
});

it('prefers a configured development URL', () => {
  setExpoConfig({ variant: 'development', url: 'http://server.local', port: 3000 }, 'laptop:8081');

  expect(getBuildConfig().apiUrl).toBe('http://server.local');
});

it('throws for an embedded bundle of the development variant', () => {
  setExpoConfig({ variant: 'development', url: 'http://server.local', port: 3000 });

  expect(getBuildConfig).toThrow('APP_ENV=production');
});
