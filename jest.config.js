const ESM_PACKAGES = [
  '@expo',
  '@gluestack-ui',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'standard-navigation',
];

/** These directories import no React Native module, so their tests run once, in plain Node. */
const LOGIC_DIRECTORIES = ['<rootDir>/src/api', '<rootDir>/src/services', '<rootDir>/src/stores'];
const SERVICE_TEST_DIRECTORY = '<rootDir>/test/services';
const ACCEPTANCE_TEST_DIRECTORY = '<rootDir>/test/acceptance';

/** Jest starts the server once, and only if it runs a test of a project with these options. */
const serverOptions = {
  globalSetup: '<rootDir>/test/setup/start-server.ts',
  globalTeardown: '<rootDir>/test/setup/stop-server.ts',
};

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The Node build, so that tests reach the real server.
  '^axios$': require.resolve('axios'),
};

const getBabelTransform = (platform) =>
  require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];

const createNodeProject = (displayName, options) => ({
  displayName,
  transform: { '\\.ts$': getBabelTransform('ios') },
  moduleNameMapper,
  ...options,
});

const createPhoneProject = (platform, options) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/ui-libraries.ts'],
  // A file named *.test.ios.ts or *.test.android.ts runs under that preset alone.
  testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
  transform: { '\\.mjs$': getBabelTransform(platform) },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper,
  ...options,
});

module.exports = {
  projects: [
    createNodeProject('logic', { roots: LOGIC_DIRECTORIES }),
    createNodeProject('services', { roots: [SERVICE_TEST_DIRECTORY], ...serverOptions }),
    ...['ios', 'android'].flatMap((platform) => [
      createPhoneProject(platform, {
        displayName: platform,
        roots: ['<rootDir>/src', '<rootDir>/test'],
        testPathIgnorePatterns: [
          ...LOGIC_DIRECTORIES,
          SERVICE_TEST_DIRECTORY,
          ACCEPTANCE_TEST_DIRECTORY,
        ],
      }),
      createPhoneProject(platform, {
        displayName: `acceptance-${platform}`,
        roots: [ACCEPTANCE_TEST_DIRECTORY],
        // `renderRouter` turns fake timers on, and axios and ws need these three.
        fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
        ...serverOptions,
      }),
    ]),
  ],
  // The tests that use the server mostly wait for it, so no core needs to be left free.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
