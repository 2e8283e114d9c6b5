const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const screenFeatures = [
  'preview',
  'set-up',
  'camera',
  'artwork',
  'recents',
  'shop',
  'settings',
  'welcome',
  'demo-case',
].map((name) => `./features/${name}`);

// A folder imports only from the layers after its own.
const layers = [
  ['./server', './scripts'],
  ['./index.ts', './app'],
  screenFeatures,
  ['./features/cast'],
  ['./features/nfc'],
  ['./features/imaging'],
  ['./features/devices'],
  ['./components', './services', './hooks'],
  ['./constants', './utils'],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  ...screenFeatures.map((target) => ({ target, from: screenFeatures.filter((other) => other !== target) })),
];

const OURS = /^(@\u002F|\.(?!.*node_modules))/;

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.{ts,tsx}'], ignores: ['**/*.test.*'], rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    // The layer rule does not follow Metro's `require.context`.
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.object.name='require'] > Literal[value=/\\b(server|scripts)\\b/]",
          message: 'The app bundles nothing from server/ or scripts/.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'e2e/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `CallExpression[callee.property.name=/^(mock|doMock|setMock)$/] > Literal[value=${OURS}]`,
          `CallExpression[callee.property.name='spyOn'] > CallExpression > Literal[value=${OURS}]`,
          // The only use for one would be to spy on it.
          `ImportDeclaration[source.value=${OURS}] > ImportNamespaceSpecifier`,
        ].map((selector) => ({ selector, message: "Fake only other people's native modules, never ours." })),
      ],
    },
  },
  {
    // These run in Node and on bare Hermes.
    files: [
      'features/cast/caster.ts',
      'features/devices/{geometry,inks,models,recognise,unlisted}.ts',
      'features/imaging/{crop,dither,frame,frame-from-pixels,framing}.ts',
      'features/imaging/{looks,png}/**',
      'features/nfc/{protocol,stand-in}/**',
      'features/nfc/driver/**',
    ],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }] },
  },
  // Node reads its own environment; only the app's is inlined.
  { files: ['server/**', 'scripts/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
