const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Lowest first. A layer may import only from itself and the layers before it. */
const LAYERS = [['domain'], ['services'], ['stores', 'runtime', 'hooks'], ['components'], ['app']];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports point one way: routes, components, hooks and stores, services, domain.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', '**/.expo/', 'src/types/api.generated.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/components/features' },
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './test'],
              message: 'Release code must not import from dev/ or test/.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/NAME; the package root adds 2 MB.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from the dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
]);
