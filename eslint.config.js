const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const CONCERNS = [
  'backup',
  'billing',
  'feedback',
  'i18n',
  'preferences',
  'protocol',
  'records',
  'reminders',
  'reports',
  'shell',
  'sync',
].map((name) => `./src/${name}`);

/** Imports point down this list, never up. */
const LAYERS = [
  ['./app'],
  ['./components'],
  ['./src/hooks'],
  ['./src/actions'],
  CONCERNS,
  ['./src/rules', './src/tasks'],
  ['./constants'],
];

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'src/testing/**'];

module.exports = defineConfig([
  { ignores: ['dist/', '.cache/', '.expo/', 'test-results/', 'android/', 'ios/', 'expo-env.d.ts'] },
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
      'max-lines': ['error', 400],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['src/i18n/??.ts'], rules: { 'max-lines': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS.slice(0, 2),
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,constants,server,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
            { target: LAYERS.flat(), from: ['./server', './src/testing'] },
            {
              target: './server',
              from: [...LAYERS.flat().filter((folder) => folder !== './src/protocol'), './src/testing'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take today as an argument.' },
      ],
    },
  },
  {
    files: ['components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(Literal[value=/basis-/], TemplateElement[value.raw=/basis-/])',
          message: 'On a phone a basis ignores the text size. Use `grows`.',
        },
      ],
    },
  },
  { files: ['**/*.test.tsx', 'src/testing/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Expo's version of this rule does not know useEffectEvent.
  { files: ['src/hooks/use{BackStep,Forecast}.ts'], rules: { 'react-hooks/exhaustive-deps': 'off' } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
