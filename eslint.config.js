import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';

const TESTS = ['**/*.test.{ts,tsx}'];
const TOOLING = ['dev', 'test', 'bench'];

/** The phone app from top to bottom. A floor imports only those below it. */
const FLOORS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'i18n',
  'themes',
  'types',
].map(floor => `src/${floor}`);

/** What a folder may not import. */
const BOUNDARIES = [
  { target: 'core', from: ['src', 'server', ...TOOLING] },
  { target: 'server', from: ['src', ...TOOLING] },
  { target: ['src', 'App.tsx', 'index.js'], from: ['server', ...TOOLING] },
  { target: [...FLOORS, 'App.tsx', 'dev'], from: 'src/native' },
  { target: FLOORS.slice(0, 3), from: ['src/redux', 'src/services'] },
  ...FLOORS.slice(1).map((target, above) => ({
    target,
    from: FLOORS.slice(0, above + 1),
  })),
];

const NATIVE_ONLY = [
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  ...[
    'background-actions',
    'bootsplash',
    'config',
    'device-info',
    'file-viewer',
    'fs',
    'keychain',
    'localize',
    'maps',
    'mmkv',
    'nitro-*',
    'passkey',
    'permissions',
    'restart',
    'share',
    'vision-camera',
  ].map(name => `react-native-${name}`),
];

export default [
  {
    ignores: ['android', 'ios', 'vendor', '**/build', '**/dist', 'screenshots'],
  },
  // There is no Flow here, and its plugin does not run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: BOUNDARIES },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,core,dev}/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: NATIVE_ONLY, message: 'Only src/native may import it.' },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(title|subtitle|message|body|detail|hint|placeholder|.*[lL]abel|accessibilityHint)$/] > Literal',
          message: 'Words come from the language files.',
        },
      ],
    },
  },
];
