const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Each layer may import values from itself and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'api', 'platform'],
  ['lib', 'translations'],
];

const DEV_CODE = {
  regex: '^(@/\\.\\./|\\./|(\\.\\./)+)(bench|dev|server|test)/',
  message: 'Production code cannot import bench/, dev/, server/ or test/.',
};
const NATIVE_ADAPTERS = {
  regex: '^(@/|(\\.\\./)+)platform/native/',
  message: 'Only index.ts imports the native adapters.',
};
const LARGE_ENTRY_POINTS = [
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the index adds 2 MB to the bundle.',
  },
  {
    regex: '^zod$',
    message: 'Import zod/v3: the index includes every locale and adds 0.6 MB to the bundle.',
  },
];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const layerConfigs = LAYERS.slice(1).map((layer, index) => {
  const upperDirectories = LAYERS.slice(0, index + 1).flat();
  const upwardImport = {
    regex: `^(@/|(\\.\\./)+)(${upperDirectories.join('|')})/`,
    allowTypeImports: true,
    message: `${layer.join(', ')} can import only types from ${upperDirectories.join(', ')}.`,
  };
  return restrictImports(
    layer.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    [DEV_CODE, NATIVE_ADAPTERS, ...LARGE_ENTRY_POINTS, upwardImport]
  );
});

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // An adapter is `async` without `await` so that a synchronous error becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // `tsc` checks these.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['index.ts', 'app.config.ts', '{modules,plugins}/**/*.ts'], [DEV_CODE]),
  restrictImports(['src/**/*.{ts,tsx}'], [DEV_CODE, NATIVE_ADAPTERS, ...LARGE_ENTRY_POINTS]),
  ...layerConfigs,
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'jest/unbound-method': 'error',
    },
  },
]);
