const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'utilities',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `src/${upperLayer}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['src', 'index.js'],
    from: ['dev', '__tests__', 'e2e', 'benchmarks'],
    message: 'The release must build without development and test code.',
  },
  {
    target: ['src/*', 'src/!(services)/**', 'src/services/!(device){,/**}'],
    from: 'src/services/device',
    message: 'Use the deviceServices that the entry point passes to App.',
  },
];

// Jest and the preview run on V8, so only the linter catches these.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'structuredClone', 'TextDecoder'];
const PROPERTIES_MISSING_IN_HERMES = [
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'toSorted'},
];
const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];

module.exports = [
  {ignores: ['android', 'ios', 'build', '**/*.d.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {
      globals: {
        performance: 'readonly',
        Response: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    plugins: {import: importPlugin},
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': {node: {extensions: ['.js', '.jsx']}},
    },
    rules: {
      // These two rules crash ESLint 9, and the project has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      // Only relative paths: the resolver does not read the `exports` of a package.
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
      'no-empty': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-extraneous-dependencies': ['error', {devDependencies: false}],
      'import/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: IMPORT_ZONES},
      ],
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...BROWSER_GLOBALS.map(name => ({
          name,
          message: 'Browser code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(property => ({
          ...property,
          message: HERMES_MESSAGE,
        })),
      ],
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['src/**/*.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colour literals belong in styles/tokens.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{__tests__,benchmarks,dev,e2e}/**/*.{js,jsx}'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{benchmarks,dev/preview,e2e}/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['__tests__/**/*.{js,jsx}'],
    languageOptions: {globals: globals.jest},
    rules: {'jest/expect-expect': 'error'},
  },
];
