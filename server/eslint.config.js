import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** Forbids imports from the given directories, and from everything outside src/, in `files`. */
function restrictImports(files, directories) {
  const patterns = [
    {
      regex: '^(\\.\\./)+(dev|tests|benchmarks)/',
      message: 'Code under src/ must work with dev/, tests/ and benchmarks/ deleted.',
    },
    ...directories.map((directory) => ({
      regex: `^(\\.\\./)+${directory}/`,
      message: 'Imports point one way: routes → services → db.',
    })),
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['dist', 'migrations']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['src/**/*.ts', 'dev/**/*.ts', 'benchmarks/**/*.ts'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  restrictImports('src/**', []),
  restrictImports('src/{services,jobs,cli}/**', ['routes', 'plugins']),
  restrictImports('src/db/**', ['routes', 'plugins', 'services', 'jobs', 'realtime']),
);
