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

const createProject = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/ui-libraries.ts'],
    // A file named *.test.ios.ts or *.test.android.ts runs under that preset alone.
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The Node build, so that tests reach the real server.
      '^axios$': require.resolve('axios'),
    },
  };
};

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
