const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each folder of src/, with the folders that it may import besides itself, types and assets. */
const LAYERS = {
  lib: [],
  db: ['lib'],
  device: ['lib'],
  stores: ['lib'],
  components: ['lib'],
  layouts: ['components'],
  services: ['db', 'lib'],
  headless: ['services'],
  screens: ['services', 'stores', 'layouts', 'components', 'lib'],
  navigation: ['screens', 'stores', 'components'],
};

const layerZones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, 'types', 'assets', ...allowed].map((folder) => `./${folder}`),
}));

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Node has it, but Hermes does not.' }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '.expo', 'src/types/uniwind.d.ts']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/screens/shared', from: './src/screens', except: ['./shared'] },
            {
              target: './src/screens/app/settings/components',
              from: './src/screens/app/settings',
              except: ['./components'],
            },
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: './src/*.{ts,tsx}', from: './src/device' },
          ],
        },
      ],
    },
  },
  {
    // These load code on first use, which in React Native takes `require`.
    files: ['src/start.tsx', 'src/navigation/screens.ts', '**/PinMap.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
