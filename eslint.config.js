const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/screens/**'];

const SHARED_IMPORTS = ['domain', 'platform/types.ts'];
const UI_IMPORTS = ['theme', 'i18n', 'navigation/types.ts'];

/** What each directory of src/ may import from src/, besides itself and SHARED_IMPORTS. */
const ALLOWED_IMPORTS_BY_LAYER = {
  shell: ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', ...UI_IMPORTS],
  navigation: ['screens', 'components', 'hooks', 'stores', 'services', ...UI_IMPORTS],
  screens: ['components', 'hooks', 'stores', 'services', ...UI_IMPORTS],
  components: ['hooks', 'stores', 'services', ...UI_IMPORTS],
  hooks: ['stores', 'services', ...UI_IMPORTS],
  stores: [],
  services: ['db'],
  db: [],
  domain: [],
  platform: [],
  theme: [],
  i18n: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedImports]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [...new Set([layer, ...allowedImports, ...SHARED_IMPORTS])],
    message: `${layer} may import only ${[...allowedImports, ...SHARED_IMPORTS].join(', ')}.`,
  })),
  {
    target: 'src/components/ui',
    from: ['src/domain', 'src/hooks', 'src/stores', 'src/services', 'src/components/features'],
    message: 'components/ui receives its data through props.',
  },
  {
    target: ['src/*.{ts,tsx}', 'dev/**', 'bench/**'],
    from: 'src/platform/expo',
    message: 'Only index.ts imports the Expo platform.',
  },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'test', 'e2e', 'bench'],
    message: 'Shipped code must not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';

const hermesMissingProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const hermesMissingSyntax = [
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      '[object.callee.object.name!="Object"]' +
      '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'Property[key.name="signDisplay"], Property[key.name="notation"][value.value="compact"]',
    message: 'Intl.NumberFormat lacks this option on iOS.',
  },
];

const systemClockSyntax = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({ selector, message: 'Read the time from clock.getNow().' }));

module.exports = defineConfig([
  globalIgnores(['.expo', 'android', 'ios', 'dist', 'coverage', 'test-results', 'playwright-report', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(test)?/', 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: 'error',
      // TypeScript checks this without parsing each dependency again.
      'import/namespace': 'off',
      // fast-check, i18next and papaparse document calls on their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Metro does not inline environment variables in tests.
    files: TEST_FILES,
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import a subpath; the index bundles every function.' },
      ],
      'no-restricted-properties': ['error', ...hermesMissingProperties],
      'no-restricted-syntax': ['error', ...hermesMissingSyntax, ...systemClockSyntax],
    },
  },
  {
    files: ['src/platform/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...hermesMissingSyntax] },
  },
]);
