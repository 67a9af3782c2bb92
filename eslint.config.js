import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  { ignores: ['web/', '**/dist/', '**/.expo/'] },
  js.configs.recommended,
  { files: ['mobile/**'], extends: [expo], rules: { 'no-console': 'error' } },
  {
    files: ['mobile/**/*.test.js', 'mobile/**/testing/**', 'mobile/jest.*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    ignores: ['mobile/**', 'rules/!(*.test).js'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  // Browser tests and benchmarks pass functions into the page.
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
]);
