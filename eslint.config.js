const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Source directories, highest layer first. A layer imports only itself and lower layers. */
const LAYERS = [
  ['./test', './benchmarks'],
  ['./dev'],
  ['./server'],
  ['./index.ts', './plugins'],
  ['./app'],
  ['./components', './hooks', './contexts', './constants'],
  ['./lib'],
  ['./data'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import a higher layer. See docs/architecture.md.',
  })),
  {
    target: './lib/!(store){,/**}',
    from: './lib/store',
    message: 'lib/store imports the rest of lib, never the reverse.',
  },
  {
    target: ['./{app,components,hooks,contexts,constants}/**', './lib/!(device){,/**}'],
    from: './lib/device',
    message: 'Only entry points import lib/device. Use the interfaces in lib/services.ts.',
  },
  {
    target: './components',
    from: ['./lib/store', './hooks/useAppStore.ts', './node_modules/react-redux'],
    message: 'Shared components take props and the theme, never the store.',
  },
  {
    target: './lib/rules',
    from: './lib',
    except: ['./rules'],
    message: 'Rules are pure, so they import only lib/rules and data.',
  },
  {
    target: './lib/sync/protocol.ts',
    from: '.',
    except: ['./node_modules/zod'],
    message: 'The server loads the sync protocol too, so it imports only zod.',
  },
  {
    target: './{app,components,hooks,contexts,constants,lib,data}/**',
    from: ['fastify', '@fastify', 'pg', 'node-pg-migrate'].map((name) => `./node_modules/${name}`),
    message: 'The app must not import the packages of the server.',
  },
  {
    target: './server',
    from: '.',
    except: ['./server', './lib/sync/protocol.ts', './node_modules'],
    message: 'The server shares only the sync protocol with the app.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', 'dev/public', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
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
    files: ['index.ts', '{app,components,constants,contexts,hooks,data,lib}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Move this code to dev/.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: 'Only dev/ has code for the browser.',
        },
      ],
    },
  },
  {
    files: ['**/*.web.{js,ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Pass a fake from dev/ instead of adding a .web file.' },
      ],
    },
  },
  {
    files: ['lib/{rules,reports,sync}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|redux|expo)', message: 'This directory is pure.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "MemberExpression[object.name='Date'][property.name='now']",
            "MemberExpression[object.name='Temporal'][property.name='Now']",
            "NewExpression[callee.name='Date'][arguments.length=0]",
          ].join(', '),
          message: 'Take the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['test/**'],
    ignores: ['test/lib/device/**', 'test/support/native-setup.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'jest', property: 'mock', message: 'Pass a fake service instead.' },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
