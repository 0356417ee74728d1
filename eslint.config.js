import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const REACT_FILES = ['mobile/**', 'dev/index.js', 'dev/billing.fake.js', 'dev/browser/**', 'dev/panel/**'];
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_MEMBERS = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'supportedValuesOf',
];
const DEV_IMPORTS = { group: ['**/dev/**', '@hoistbook/dev'], message: 'Product code gets stand-ins as arguments.' };

// A directory can import from its own layer and from the layers after it.
const APP_LAYERS = [
  ['navigation'],
  ['screens', 'services'],
  ['components', 'context', 'hooks'],
  ['actions'],
  ['documents'],
  ['sync'],
  ['storage'],
  ['store'],
  ['api'],
  ['config', 'constants', 'utils'],
];
const SERVER_LAYERS = [
  ['commands', 'jobs', 'routes'],
  ['controllers', 'middleware'],
  ['imports', 'models', 'services', 'views'],
  ['database', 'utils'],
];

function listLayerZones(sourceDirectory, layers) {
  const resolvePaths = (names) => names.map((name) => `${import.meta.dirname}/${sourceDirectory}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
  }));
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'e2e/results']),
  { ignores: REACT_FILES, extends: [js.configs.recommended], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: REACT_FILES.map((pattern) => [pattern, '**/*.js']),
    extends: [js.configs.recommended, expoConfig],
    rules: { 'import/named': 'error' },
  },
  {
    files: ['mobile/test/**/*.js', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['domain/src/**/*.js', 'mobile/src/**/*.js'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(compact|narrowSymbol)$/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector:
            'CallExpression[callee.property.name="sort"] ConditionalExpression > [operator="-"][argument.value=1]',
          message: 'A comparator must return 0 for ties, or Hermes orders them differently. Use compareStrings.',
        },
      ],
    },
  },
  {
    files: ['domain/src/**/*.js', 'server/src/**/*.js', 'mobile/index.js', 'mobile/src/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['{domain,mobile,server}/src/**/*.js'],
    plugins: importPlugin.flatConfigs.recommended.plugins,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...listLayerZones('mobile/src', APP_LAYERS), ...listLayerZones('server/src', SERVER_LAYERS)] },
      ],
    },
  },
  {
    files: ['mobile/src/{screens,components,hooks}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['axios', '@react-native-async-storage/async-storage'], patterns: [DEV_IMPORTS] },
      ],
    },
  },
]);
