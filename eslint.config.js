const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const PRODUCTION_FILES = ['index.js', 'App.js', 'src/**/*.js', 'modules/**/*.js'];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  components: ['hooks', 'store', 'sync', 'pdf', 'ui', 'domain', 'config'],
  hooks: ['store', 'sync', 'pdf', 'ui', 'domain', 'config'],
  store: ['sync', 'domain'],
  sync: ['domain'],
  pdf: ['ui', 'domain'],
  widget: ['ui', 'domain', 'config'],
  ui: ['domain'],
  services: ['widget', 'ui', 'domain', 'config'],
  config: [],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const entryPointZones = [
  { target: 'App.js', from: 'src/services', message: 'Only index.js imports src/services.' },
  {
    target: ['index.js', 'App.js', 'src', 'modules'],
    from: ['dev', 'test', 'bench'],
    message: 'Production code must not import development or test code.',
  },
];

const ICON_INDEX_PATTERN = {
  regex: '^lucide-react-native(/icons)?$',
  message: 'Import lucide-react-native/icons/<name>: the index adds 2.7 MB to the bundle.',
};
const ICON_PATTERN = {
  regex: '^lucide-react-native',
  message: 'Import icons from src/ui/icons.js.',
};
const FRAMEWORK_PATTERN = {
  regex: '^(@?react|@?expo|@?redux)',
  message: 'src/domain holds pure functions, without React, Redux or Expo.',
};

const MISSING_IN_HERMES = 'Hermes does not implement it, although Node and Chromium do.';

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'server', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...entryPointZones] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
      ],
      ...restrictImports(ICON_PATTERN),
    },
  },
  { files: ['src/ui/icons.js'], rules: restrictImports(ICON_INDEX_PATTERN) },
  { files: ['src/domain/**/*.js'], rules: restrictImports(ICON_PATTERN, FRAMEWORK_PATTERN) },
  {
    files: ['*.config.js', '{bench,config,dev,test}/**/*.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    // These protect variables that Metro inlines, and Node reads the real environment.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['test/**/*.js', ...TEST_FILES],
    languageOptions: { globals: jestPlugin.environments.globals.globals },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
]);
