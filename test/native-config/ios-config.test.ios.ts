import { introspectConfig, PRODUCTION_VARIABLES } from './expo-cli';

const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

describe('production, with critical alerts and without standby location', () => {
  const config = introspectConfig({
    ...PRODUCTION_VARIABLES,
    IOS_CRITICAL_ALERTS: 'true',
    IOS_STANDBY_LOCATION: 'false',
  });
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  it('passes the build settings to the app', () => {
    expect(config.extra).toMatchObject({
      api: { variant: 'production', url: 'https://watchpost.example' },
      hasAndroidMapsKey: true,
      hasIosMapsKey: true,
      isIosStandbyLocationEnabled: false,
    });
  });

  it("disables expo-router's sitemap route", () => {
    expect(config.extra).toHaveProperty('router.sitemap', false);
  });

  it('declares the notification entitlements', () => {
    expect(entitlements).toEqual({
      'aps-environment': 'production',
      'com.apple.developer.usernotifications.time-sensitive': true,
      [CRITICAL_ALERTS_ENTITLEMENT]: true,
    });
  });

  it('declares only the audio and location background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('requests location only when in use', () => {
    const locationKeys = Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'));

    expect(locationKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('omits standby location from the usage string', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).not.toContain('on duty');
  });

  it("contains no library's default usage string", () => {
    expect(JSON.stringify(infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('contains the Google Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });
});

describe('development', () => {
  const config = introspectConfig({ PORT: '4000' });
  const { infoPlist, entitlements } = config._internal.modResults.ios;

  it('passes the build settings to the app', () => {
    expect(config.extra).toMatchObject({
      api: { variant: 'development', port: 4000 },
      hasAndroidMapsKey: false,
      hasIosMapsKey: false,
      isIosStandbyLocationEnabled: true,
    });
  });

  it('has its own bundle identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.watchpost.guard.development');
  });

  it('omits the critical alerts entitlement', () => {
    expect(entitlements).not.toHaveProperty([CRITICAL_ALERTS_ENTITLEMENT]);
  });

  it('describes standby location in the usage string', () => {
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('on duty');
  });
});
