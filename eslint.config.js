import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = ['@aaiye/dev-*', '**/dev/**', '**/test/**', '**/bench/**'];

/** Imports point one way: `files` may import none of `above`, nor any development tooling. */
const layer = (files, above = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...TOOLING, ...above], message: 'See docs/architecture.md.' }] },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,backend,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 250],
    },
  },
  { files: ['{apps/*,dev/mobile}/src/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['dev/server/public/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  layer(['backend/**']),
  layer(['backend/src/{api,jobs,cli}/**'], ['**/queries/*', 'sql-template-tag']),
  layer(['backend/src/services/**'], ['**/api/*', '**/jobs/*', '**/cli/*', 'sql-template-tag']),
  layer(['backend/src/{queries,gateways}/**'], ['**/api/*', '**/services/*']),
  layer(['backend/src/core/**'], ['**/api/*', '**/services/*', '**/queries/*']),
  layer(['apps/**'], ['@aaiye/backend']),
  layer(['apps/mobile/src/{api,store,lib,theme,i18n}/**'], ['@/components', '@/app']),
  layer(['packages/schemas/**'], ['@aaiye/*', '!@aaiye/rules']),
  layer(['packages/{rules,design-tokens}/**'], ['@aaiye/*']),
);
