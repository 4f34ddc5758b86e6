import path from 'node:path';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING = ['@aaiye/dev-*', '**/dev/**', '**/test/**', '**/bench/**'];
const ENTRANCES = ['api', 'jobs', 'cli'];
const SQL = ['pg', 'sql-template-tag'];
/** Only an entry point names the device's own services. */
const DEVICE = '**/services/device';
/** All that belongs to one topic, which the kit must not know of. */
const TOPICS = [
  '../[a-z]*',
  '@/components/*',
  '!@/components/ui',
  '@/api/*',
  '!@/api/error',
  '!@/api/paging',
];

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

const folders = (...names) => names.map((name) => `**/${name}/*`);

/** Lets the rules follow the imports of `files`, in which `@/` is the source of `app`. */
const resolving = (files, app) => ({
  files,
  settings: {
    'import-x/extensions': ['.ts', '.tsx'],
    'import-x/resolver-next': createNodeResolver({
      extensions: ['.ts', '.tsx', '.js', '.json'],
      alias: { '@': [path.join(import.meta.dirname, 'apps', app, 'src')] },
    }),
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '**/test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-sort': importSort, 'import-x': importX },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': 'error',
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
  resolving(['**/*.{js,cjs,ts,tsx}'], 'mobile'),
  resolving(['apps/admin/**'], 'admin'),

  layer(['backend/**']),
  layer(['backend/src/api/**'], [...folders('jobs', 'cli', 'queries', 'gateways'), ...SQL]),
  layer(['backend/src/{jobs,cli}/**'], [...folders(...ENTRANCES, 'queries', 'gateways'), ...SQL]),
  layer(['backend/src/services/**'], [...folders(...ENTRANCES), ...SQL, 'express']),
  layer(['backend/src/queries/**'], folders(...ENTRANCES, 'services')),
  layer(['backend/src/{gateways,core}/**'], folders(...ENTRANCES, 'services', 'queries')),

  layer(['apps/**']),
  layer(['apps/mobile/src/{app,components}/**'], [...folders('app'), DEVICE]),
  layer(['apps/mobile/src/components/ui/**'], [...folders('app'), DEVICE, ...TOPICS]),
  layer(['apps/mobile/src/services/**'], folders('app', 'api')),
  layer(['apps/mobile/src/{api,lib}/**'], [...folders('app', 'components'), DEVICE]),
  layer(
    ['apps/mobile/src/{store,theme,i18n}/**'],
    [...folders('app', 'components', 'api'), DEVICE],
  ),
  layer(['apps/admin/src/components/**'], folders('pages')),
  layer(['apps/admin/src/{api,lib}/**'], folders('pages', 'components')),

  layer(['packages/schemas/**'], ['@aaiye/*', '!@aaiye/rules']),
  layer(['packages/{rules,design-tokens}/**'], ['@aaiye/*']),
);
