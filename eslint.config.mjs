import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

/** A layer imports only from the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'services',
  'domain',
];

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-calendar-events',
  'react-native-config',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
].map(name => ({ name, message: 'Import it in src/adapters only.' }));

const BARREL_MODULES = ['date-fns', 'date-fns/locale'].map(name => ({
  name,
  message: 'Metro does no tree shaking; import the single module.',
}));

const importZones = [
  { target: './src', from: ['./dev', './server', './__tests__'] },
  { target: './src/!(adapters)/**', from: './src/adapters' },
  {
    target: './src/components',
    from: ['./src/navigation', './src/screens', './src/store'],
  },
  { target: './src/domain', from: ['./src/ports', './src/components'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
  })),
];

export default defineConfig(
  { ignores: ['server', 'src/api/generated', '.cache', '**/build', 'vendor'] },
  eslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    languageOptions: {
      parserOptions: { tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['{src,dev,benchmarks,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        { paths: [...NATIVE_ONLY_PACKAGES, ...BARREL_MODULES] },
      ],
      // Hermes and React Native lack these, or implement them partially.
      'no-restricted-globals': ['error', 'structuredClone', 'URL', 'Intl'],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout' },
        { property: 'toSorted' },
        { property: 'toReversed' },
      ],
    },
  },
  {
    files: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_MODULES }] },
  },
  {
    files: ['src/adapters/consoleLogger.ts', 'scripts/**'],
    rules: { 'no-console': 'off' },
  },
);
