const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder may import from its own line and from the lines below it.
const LAYERS = [
  ['test', 'scripts'],
  ['dev'],
  ['release'],
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['api', 'device', 'formats', 'widgets', 'modules'],
  ['i18n'],
  ['rules'],
  ['types', 'constants'],
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const NODE_CODE = ['**/*.js', 'scripts/**', 'plugins/**', 'playwright.config.ts'];

const inRoot = (folder) => `./${folder}`;
const zones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(inRoot),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(inRoot),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const message = 'Hermes, or its iOS Intl, lacks this.';
const missingProperties = [
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Array.fromAsync',
    'Intl.DisplayNames',
    'Intl.DurationFormat',
    'Intl.ListFormat',
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
    'Intl.supportedValuesOf',
  ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1] })),
].map((rule) => ({ ...rule, message }));

const storage = {
  name: '@react-native-async-storage/async-storage',
  message: 'Only context/storage/disk.ts touches AsyncStorage.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...NODE_CODE],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-imports': ['error', { paths: [storage] }],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message },
        { name: 'crypto', message },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties,
        { property: 'localeCompare', message: 'It builds a collator a call: use format.compare.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message },
      ],
    },
  },
  { files: ['context/storage/disk.ts', 'dev/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['rules/**', 'types/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'Rules and types are pure.' }] },
      ],
    },
  },
  { files: NODE_CODE, languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
