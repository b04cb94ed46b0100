import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+dev/',
  message: 'Only dev/ and tests may import from dev/.',
};
const SERVER_IMPORTS = {
  regex: '^@inkleaf/server/|^(\\.\\.?/)+server/src/',
  message: 'The app and the packages must not import the server.',
};
const APP_IMPORTS = {
  regex: '^(\\.\\./)+src/|^react$|^react-native',
  message: 'The server and the packages must not import the app or React.',
};
const ADAPTER_IMPORTS = {
  regex: '/platform/(web|native)/',
  message: 'Only entry points import adapters; use usePlatform().',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores([
    'dist',
    '.data',
    'android',
    'ios',
    '**/generated',
    '**/fixtures',
    '**/test-results',
  ]),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'web/**'],
    ...reactHooks.configs.flat.recommended,
  },
  restrictImports(['packages/**'], [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(
    ['App.tsx', 'src/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, ADAPTER_IMPORTS],
  ),
  restrictImports(['index.js', 'web/**'], [DEV_IMPORTS, SERVER_IMPORTS]),
  {
    files: ['App.tsx', 'src/**', 'packages/{model,sync,crypto,diagram}/**'],
    ignores: ['src/platform/web/**', ...TEST_FILES],
    rules: {
      'no-alert': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'WebAssembly'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Alert',
          property: 'alert',
          message: 'Use the Dialog component.',
        },
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
          property => ({object: 'Intl', property, message: HERMES_MESSAGE}),
        ),
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}', ...TEST_FILES],
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-properties': [
        'error',
        {
          object: 'vi',
          property: 'mock',
          message:
            'Vitest files share their modules; use vi.spyOn and restore it.',
        },
      ],
    },
  },
);
