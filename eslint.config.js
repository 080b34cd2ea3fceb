import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// Metro does not shake trees, so a package root would ship the whole package.
const WHOLE_PACKAGES = ['date-fns', '@tabler/icons-react-native'].map((name) => ({
  name,
  message: 'Import each function or icon from its own path.',
  allowTypeImports: true,
}));

function forbidImports(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGES, patterns: [{ group, message }] },
      ],
    },
  };
}

const layers = (...names) => names.flatMap((name) => [`@/${name}`, `@/${name}/**`]);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'apps/mobile/{ios,android}']),
  { files: ['apps/mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['apps/mobile/**'],
    // The type checker already resolves every import, and these rules are the slowest.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: [`${APP}/**`, 'packages/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]`,
          message: 'Rules take the clock as an argument.',
        },
      ],
    },
  },
  forbidImports(
    ['packages/domain/src/**'],
    ['node:*', 'react*', 'expo*', '@baton/*'],
    'The domain is pure.',
  ),
  forbidImports(
    [`${APP}/features/**`],
    [...layers('app', 'features'), '../../*'],
    'What two features need moves down a layer.',
  ),
  forbidImports([`${APP}/components/**`], layers('app', 'features'), 'Imports run downwards.'),
  forbidImports(
    [`${APP}/components/{ui,layout}/**`, `${APP}/{native,theme,i18n,lib}/**`],
    layers('app', 'features', 'data', 'components/task', 'components/subscription'),
    'This layer knows nothing of the store.',
  ),
  forbidImports(
    [`${APP}/data/**`],
    [...layers('app', 'features', 'components', 'native'), 'react-native', 'expo*'],
    'The data layer is given its device services, so that it also runs in Node.',
  ),
  prettier,
);
