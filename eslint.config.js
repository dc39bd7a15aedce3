const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, top to bottom. A layer may import only from the layers below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'widget',
  'hooks',
  'services',
  'store',
  'repositories',
  'platform',
  'theme',
  'domain',
  'constants',
  'types',
];
const SHIPPED_PATHS = ['./index.ts', './App.tsx', './src', './functions/src', './scripts'];
const TYPED_FILES = ['*.{ts,tsx}', '{src,functions/src,dev,scripts}/**/*.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `src/${layer} may import only from lower layers.`,
  })),
  {
    target: ['./src/navigation', './src/screens', './src/components'],
    from: ['./src/services', './src/store', './src/repositories'],
    message: 'Views access state and use cases through src/hooks.',
  },
  { target: SHIPPED_PATHS, from: ['./dev', './test', './bench'] },
  { target: './src', from: './functions' },
  { target: './functions/src', from: './src', except: ['./domain', './types', './constants'] },
];

const persistenceImports = {
  group: ['firebase', 'firebase/*', '@firebase/*', '@react-native-async-storage/*'],
  message: 'Only src/repositories may import Firebase or AsyncStorage.',
};
const frameworkImports = {
  group: ['react', 'react-native*', '@react-*/*', 'expo*', '@expo/*', 'zustand'],
  message: 'src/domain is shared with the server and must stay framework-free.',
};

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // These rules parse every dependency to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPED_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/repositories/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [persistenceImports] }] },
  },
  {
    files: ['src/**', 'functions/src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes does not implement this method, although Chromium does.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [persistenceImports, frameworkImports] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the current time as a parameter.' },
      ],
    },
  },
]);
