import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'dev/tests/**'];

const NO_DEV = {
  regex: '^@plotside/dev|^(\\.\\./)+dev/',
  message: 'Only tests import dev/.',
};
const NO_ADAPTER_IMPLEMENTATIONS = {
  regex: '(adapters|^\\.)/native/',
  message: 'Only the entry points import adapter implementations.',
};
const NO_ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the barrel adds 1.8 MB.',
};
const NO_REACT = {
  regex: '^(react|expo|@expo|@react-native|zustand$)',
  message: 'This layer does not depend on React or Expo.',
};
const NO_NODE = { regex: '^node:', message: 'Core also runs on the phone.' };

/** The app's layers, from the top. A layer imports only its own directories and those below. */
const APP_LAYERS = [
  { directories: ['app'] },
  { directories: ['components'] },
  { directories: ['hooks', 'stores'] },
  { directories: ['services'], patterns: [NO_REACT] },
  { directories: ['database'], patterns: [NO_REACT] },
  { directories: ['adapters', 'constants', 'types', 'utils'] },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
  };
}

const appLayerRules = APP_LAYERS.map(({ directories, patterns = [] }, index) =>
  restrictImports(
    directories.map((directory) => `plotside-mobile/src/${directory}/**`),
    [
      NO_ADAPTER_IMPLEMENTATIONS,
      NO_ICON_BARREL,
      ...patterns,
      ...APP_LAYERS.slice(0, index).map((layer) => ({
        regex: `^(\\.\\./)+(${layer.directories.join('|')})/`,
        message: 'Imports run one way: routes, components, hooks and stores, services, database.',
      })),
    ],
  ),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'plotside-mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{plotside-mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function-valued style on native. Use an active: class.',
        },
      ],
    },
  },
  restrictImports(['plotside-core/src/**'], [NO_REACT, NO_NODE]),
  restrictImports(['plotside-api/src/**', 'plotside-mobile/index.ts'], []),
  restrictImports(['plotside-mobile/src/*.{ts,tsx}'], [NO_ADAPTER_IMPLEMENTATIONS]),
  appLayerRules,
);
