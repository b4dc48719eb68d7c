const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Source directories, highest layer first. A layer imports only itself and lower layers. */
const LAYERS = [
  ['./test', './benchmarks'],
  ['./dev'],
  ['./index.ts'],
  ['./app'],
  ['./components', './hooks', './contexts', './constants'],
  ['./lib/store'],
  ['./lib/rules', './lib/reports', './lib/storage', './lib/i18n', './lib/device'],
  ['./data'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import a higher layer. See docs/architecture.md.',
}));

const deviceZone = {
  target: LAYERS.slice(3)
    .flat()
    .filter((directory) => directory !== './lib/device'),
  from: './lib/device',
  message: 'Only entry points import lib/device. Use the interfaces in lib/services.ts.',
};

const componentZone = {
  target: './components',
  from: ['./lib/store', './hooks/useAppStore.ts'],
  message: 'Shared components take props and the theme, never the store.',
};

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/public', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, deviceZone, componentZone] },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['lib/{rules,reports}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'redux*', '@reduxjs/*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
