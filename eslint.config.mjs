import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports point one way: screens, components, hooks, services and database, then packages. */
function restrictImports(files, forbiddenPatterns) {
  const group = ['**/dev/**', '**/test/**', ...forbiddenPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', 'e2e/test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // TypeScript performs these checks.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  restrictImports(['apps/mobile/index.ts', 'apps/mobile/src/**'], []),
  restrictImports(['apps/mobile/src/components/**'], ['**/screens/**']),
  restrictImports(['apps/mobile/src/hooks/**'], ['**/screens/**', '**/components/**']),
  restrictImports(
    ['apps/mobile/src/{database,services,store}/**'],
    ['**/screens/**', '**/components/**', '**/hooks/**'],
  ),
  restrictImports(
    ['packages/core/src/**'],
    ['react', 'react-*', 'expo', 'expo-*', 'node:*', '@tidelle/*'],
  ),
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } } },
);
