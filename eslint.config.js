const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@maplibre/maplibre-react-native',
    '@notifee/react-native',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-background-timer',
    'react-native-compass-heading',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-mmkv',
    'react-native-permissions',
    'react-native-sqlite-storage',
    'react-native-tts',
    '**/services/native',
    '**/services/native/*',
  ],
  message: 'Only src/services/native imports a device library.',
};
const RAW_CONTROLS = {
  regex: '^react-native(-gesture-handler)?$',
  importNamePattern: '^(Pressable|Touchable.*|.*Button|Switch)$',
  message:
    'Use AccessiblePressable, which guarantees 56 pt, a label and a spoken confirmation.',
};
const RAW_TEXT = {
  regex: '^react-native$',
  importNamePattern: '^Text$',
  allowTypeImports: true,
  message: 'Use AppText, which applies the theme and the text scale.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>: Metro bundles every icon of the barrel.',
};
const REACT = {
  regex: '^(react|react-i18next|react-native.*|jotai)$',
  message: 'This module runs outside React. Use jotai/vanilla for atoms.',
};

const NEWER_SQL =
  /\b(DO (UPDATE|NOTHING)|RETURNING|(DROP|RENAME) COLUMN|NULLS (FIRST|LAST)|STRICT|TRUE|FALSE|OVER|(json|JSON)_\w+|IIF|iif|unixepoch)\b/;

function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
    message: `This directory must not import from ${directories.join(', ')}.`,
  };
}
const APP_ALIAS = {regex: '^@/', message: 'Only the app imports from src.'};
const SERVER_PACKAGE = {
  regex: '^@gilnoon/server',
  message: 'Only tooling imports from server.',
};
const APP_BOUNDARY = [
  forbidDirectories('server', 'dev', 'test', 'bench', 'scripts'),
  SERVER_PACKAGE,
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = defineConfig(
  {ignores: ['android', 'ios', 'build', 'coverage']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: TEST_FILES,
    plugins: {jest},
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
  {
    // These type-check and work in Node and Chromium. tsconfig's `lib` rejects the other APIs that Hermes lacks.
    files: ['App.tsx', 'src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {name: 'URL', message: 'React Native implements only part of URL.'},
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: 'Hermes lacks it.',
        },
      ],
    },
  },
  {
    files: ['src/storage/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${NEWER_SQL}], TemplateElement[value.raw=${NEWER_SQL}]`,
          message: "Android 7's SQLite 3.9 rejects this SQL.",
        },
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [
      forbidDirectories('src', 'server', 'dev', 'test', 'bench', 'scripts'),
      APP_ALIAS,
      SERVER_PACKAGE,
    ],
  ),
  restrictImports(
    ['server/**'],
    [forbidDirectories('src', 'dev', 'test', 'bench', 'scripts'), APP_ALIAS],
  ),
  restrictImports(
    ['App.tsx', 'src/**'],
    [...APP_BOUNDARY, DEVICE_LIBRARIES, RAW_CONTROLS, RAW_TEXT, ICON_BARREL],
  ),
  restrictImports(
    ['src/components/{AccessiblePressable,AppText}.tsx'],
    [...APP_BOUNDARY, DEVICE_LIBRARIES],
  ),
  restrictImports(
    ['src/{guidance,position,speech}/**'],
    [...APP_BOUNDARY, DEVICE_LIBRARIES, REACT],
  ),
  restrictImports(['index.js', 'src/services/native/**'], APP_BOUNDARY),
);
