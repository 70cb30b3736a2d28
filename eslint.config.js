const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'integration/**', 'dev/testing/**'];

const DEV_IMPORTS = {
  regex: '(^|/)dev/|^react-native-web|^react-dom',
  message: 'Release code must not import from dev/ or the browser preview.',
};
const NATIVE_IMPORTS = {
  regex: '(^|/)platform/native(/|$)',
  message: 'Use the interfaces in src/platform. Only the entry points import native adapters.',
};
const FEATURE_IMPORTS = {
  regex: '(^|/)features/',
  message: 'Features import shared code, not the reverse.',
};
const REACT_IMPORTS = {
  regex: '^react(-native)?$|(^|/)(components|navigation|context|theme)(/|$)',
  message: 'The data layer must not depend on React.',
};
const PACKAGE_IMPORTS = { regex: '^[^.]', message: 'The domain package has no dependencies.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/build/',
    '**/dist/',
    '.expo/',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'jest'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], MemberExpression[property.name='NODE_ENV']",
          message: 'Release code must not ask whether it runs in a browser or a test.',
        },
      ],
    },
  },
  {
    files: ['src/navigation/routes.ts'],
    // React Navigation takes its root parameter list through declaration merging.
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(
    ['src/{components,context,i18n,platform,theme}/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(
    ['src/{api,auth,sync}/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, FEATURE_IMPORTS, REACT_IMPORTS],
  ),
  restrictImports(['packages/domain/**'], [PACKAGE_IMPORTS]),
);
