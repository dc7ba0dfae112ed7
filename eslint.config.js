import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { layers } from './scripts/lint/layers.js';

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default defineConfig(
  {
    ignores: [
      'app/dist',
      'app/public/vendor',
      'app/android',
      'app/ios',
      'app/.expo',
      '.cache',
      'data',
    ],
  },
  js.configs.recommended,
  { files: ['app/**/*.{js,jsx}'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  {
    files: [
      '{server,sandbox,scripts,bench,e2e,testing}/**',
      '*.js',
      'app/*.js',
      'app/plugins/**',
      '**/*.test.js',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['{e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.test.{js,jsx}', '**/testing/**', 'e2e/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['core/**'],
    ignores: ['**/*.test.js'],
    languageOptions: { globals: { setTimeout: 'readonly' } },
    rules: forbid('node:*', 'react*'),
  },
  {
    files: ['{app,core,server,sandbox}/src/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    plugins: { taxdocs: { rules: { layers } } },
    rules: { 'taxdocs/layers': 'error' },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
);
