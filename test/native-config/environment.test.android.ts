import { parseEnvironment } from '../../env';
import { PRODUCTION_VARIABLES } from './expo-cli';

describe('development', () => {
  it('needs no variable', () => {
    expect(parseEnvironment({})).toMatchObject({
      APP_ENV: 'development',
      PORT: 3000,
      IOS_CRITICAL_ALERTS: false,
      IOS_STANDBY_LOCATION: true,
    });
  });

  it('treats a blank variable as unset', () => {
    expect(parseEnvironment({ GOOGLE_MAPS_IOS_API_KEY: ' ' })).not.toHaveProperty(
      'GOOGLE_MAPS_IOS_API_KEY'
    );
  });

  it('accepts an http URL', () => {
    expect(parseEnvironment({ API_URL: 'http://localhost:3000' }).API_URL).toBe(
      'http://localhost:3000'
    );
  });

  it('rejects a release bundle', () => {
    expect(() => parseEnvironment({ NODE_ENV: 'production' })).toThrow('APP_ENV=production');
  });
});

describe('production', () => {
  it('normalizes API_URL', () => {
    const variables = { ...PRODUCTION_VARIABLES, API_URL: ' HTTPS://Watchpost.example/api/ ' };

    expect(parseEnvironment(variables).API_URL).toBe('https://watchpost.example/api');
  });

  it.each([
    ['APP_ENV', 'prod'],
    ['API_URL', undefined],
    ['API_URL', 'http://watchpost.example'],
    ['API_URL', 'watchpost.example'],
    ['API_URL', 'https://watchpost.example?key=1'],
    ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
    ['GOOGLE_MAPS_IOS_API_KEY', undefined],
    ['APP_ID', 'watch-post'],
    ['BUILD_NUMBER', '1.5'],
    ['IOS_CRITICAL_ALERTS', 'maybe'],
  ])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => parseEnvironment({ ...PRODUCTION_VARIABLES, [name]: value })).toThrow(
      `at ${name}`
    );
  });
});
