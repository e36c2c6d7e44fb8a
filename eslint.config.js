const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run one way: a folder may use those in its own row and in the rows below.
const APP_LAYERS = [
  ['screens', 'navigation'],
  ['components/visibility', 'components/media'],
  ['components/records'],
  ['components/form'],
  ['components/controls'],
  ['hooks'],
  ['state'],
  ['device'],
];
/** Plain TypeScript, without React or I/O. */
const PLAIN_LAYERS = [
  ['exchange'],
  ['mapping'],
  ['storage'],
  ['demo'],
  ['visibility'],
  ['similarity'],
  ['geology'],
  ['records'],
  ['coordinates'],
  ['util'],
];
const LAYERS = [...APP_LAYERS, ...PLAIN_LAYERS];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const filesOf = (folders) => folders.map((folder) => `src/${folder}/**`);
const tests = ['**/*.test.*'];

const oneWayZones = LAYERS.slice(1).map((layer, index) => ({
  target: inSource(layer),
  from: inSource(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const projectFreeZone = {
  target: inSource(['components/controls', 'components/form']),
  from: inSource([
    ...PLAIN_LAYERS.flat().filter((folder) => folder !== 'util'),
    ...['project', 'form', 'visibility'].map((folder) => `hooks/${folder}`),
  ]),
  message: 'Shared controls know no project. Pass the value in, or put the control in components/records.',
};
const utilZone = { target: './src/util', from: './src/assets', message: 'util imports nothing of ours.' };

const nodeOnly = { regex: '^(node:|@test/)', message: 'The app runs on phones, without Node or test code.' };
const reactOrDevice = {
  regex: '^(react|expo|@expo|@react-|@reduxjs|@rnmapbox|@shopify|maplibre)',
  message: 'This layer is plain TypeScript, without React or I/O. Put the adapter in src/device.',
};

// TypeScript, Node and the browser accept all of these, so no other check would notice them.
const notOnPhones = 'Phones run Hermes, which lacks this.';
const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: notOnPhones }));
const missingGlobals = ['document', 'crypto', 'localStorage', 'DOMParser', 'Buffer', 'WebAssembly'].map(
  (name) => ({
    name,
    message: notOnPhones,
  }),
);
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
  name,
  message: 'Only map tiles use the network: see docs/privacy.md.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      // TypeScript checks these, and ESLint would parse every dependency to do it again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...oneWayZones, projectFreeZone, utilZone] },
      ],
      'no-restricted-imports': ['error', { patterns: [nodeOnly] }],
    },
  },
  {
    files: ['src/**'],
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...missingProperties],
      'no-restricted-globals': ['error', ...missingGlobals, ...networkGlobals],
    },
  },
  {
    files: ['src/mapping/imagery/fetchTile.ts'],
    rules: { 'no-restricted-globals': ['error', ...missingGlobals] },
  },
  {
    files: filesOf(PLAIN_LAYERS.flat()),
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [nodeOnly, reactOrDevice] }] },
  },
  {
    files: filesOf(['screens', 'navigation', 'components']),
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(MemberExpression[object.name='project'][property.name='index'], CallExpression[callee.name='useFromProject'] > * > ObjectPattern > Property[key.name='index'])",
          message: 'Screens read records through the hooks in src/hooks/project.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{web,native,android,ios}.{ts,tsx}'],
    ignores: filesOf(['device']),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Platform splits live in src/device.' },
      ],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  {
    files: [...tests, 'e2e/**'],
    // Playwright's fixtures call `use`, which is no React hook; jest.mock factories need `require`.
    rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
