const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Top to bottom. A layer imports only from the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['stores'],
  ['services'],
  ['database'],
  ['device'],
  ['models'],
  ['constants', 'utils'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const upwardImports = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it (docs/architecture.md).',
}));

const phoneLibraries = [
  'expo-media-library',
  'expo-file-system',
  'expo-sharing',
  'expo-local-authentication',
];
const tests = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'android', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...upwardImports, { target: './src', from: ['./preview', './bench', './tests', './e2e'] }],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**', ...tests],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [...phoneLibraries, '**/modules/**', '@/device/android/*', '@/device/standIn/*'],
              message: 'Reach the phone through the interfaces in src/device.',
            },
          ],
        },
      ],
    },
  },
]);
