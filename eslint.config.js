const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const TOP_LEVEL_LAYERS = ['test', 'dev', 'components', 'providers', 'lib'];
const LIB_LAYERS = ['exchange', 'storage', 'planner', 'account', 'law', 'calendar'];
const SCREEN_NAMES = readdirSync(`${__dirname}/components/screens`);
const SOURCE_FILES = ['index.ts', '{components,providers,lib,dev}/**/*.{ts,tsx}'];

/** A layer may import only the layers that follow it in `layers`. */
function createLayerZones(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const importZones = [
  ...createLayerZones(TOP_LEVEL_LAYERS),
  ...createLayerZones(LIB_LAYERS.map((name) => `lib/${name}`)),
  ...SCREEN_NAMES.map((name) => ({
    target: `components/screens/${name}`,
    from: 'components/screens',
    except: [name],
  })),
  { target: 'index.ts', from: ['dev', 'test'] },
  { target: 'components', from: 'lib/storage' },
  { target: 'components/ui', from: 'lib', except: ['theme'] },
  { target: 'components/ui', from: 'components', except: ['ui'] },
  { target: ['components', 'providers', 'lib/!(device)/**'], from: 'lib/device' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|toArray|take|drop)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['build', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['lib/**'],
    ignores: ['lib/device/**', 'lib/calendar/dates.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'dayjs*'] }] },
  },
  {
    files: ['test/**', '**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
