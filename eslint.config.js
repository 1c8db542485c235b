const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const BASICS = ['theme', 'i18n', 'config', 'types', 'utils'];
const UI = ['components', 'hooks', 'redux', ...BASICS];

/** What each folder of src/ may import from src/, besides itself. */
const LAYERS = {
  navigation: ['screens', ...UI],
  screens: UI,
  components: UI,
  hooks: ['redux', ...BASICS],
  redux: ['services/Services.ts', ...BASICS],
  services: ['config', 'types', 'utils'],
  ...Object.fromEntries(BASICS.map(layer => [layer, BASICS])),
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [...new Set([layer, ...allowed])],
  })),
  { target: ['src', 'App.tsx', 'index.js'], from: ['dev', 'test', 'bench'] },
];

const element = name => `JSXOpeningElement[name.name=/^(${name})$/]`;
const lacking = prop => `:not(:has(> JSXAttribute[name.name=/^(${prop})$/]))`;

const accessibility = [
  {
    selector: element('Pressable|Touchable[A-Z].*') + lacking('role'),
    message: 'Use Touchable, which has a role and a pressed state.',
  },
  {
    selector: element('Touchable') + lacking('aria-label|accessibilityHint'),
    message: 'Add an aria-label, or a hint if its text already names it.',
  },
  {
    selector: element('TextInput|Modal') + lacking('aria-label'),
    message: 'Add an aria-label.',
  },
  {
    selector:
      element('ActivityIndicator|Image|Svg') +
      lacking('aria-label|aria-hidden'),
    message: 'Add an aria-label, or aria-hidden if it only decorates.',
  },
];

const colours = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours belong in src/theme.',
};

const words = {
  selector: 'JSXText[value=/[a-z]/i]',
  message: 'Words belong in src/i18n.',
};

module.exports = [
  { ignores: ['android', 'ios', '.preview', 'test-results'] },
  ...reactNative,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': {
        node: { extensions: ['.js', '.ts', '.tsx', '.mts'] },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    rules: {
      'no-console': 'error',
      'max-lines': ['error', 300],
      'no-restricted-syntax': ['error', ...accessibility, colours, words],
      'no-restricted-imports': [
        'error',
        { name: 'tdlib-types', message: 'Only the TDLib adapter knows these.' },
      ],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/services/network/tdlib/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: ['src/utils/media/**', 'test/loopback/mtproto/**'],
    rules: { 'no-bitwise': 'off' },
  },
  {
    files: ['test/**/*.js', 'scripts/**'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest, ...globals.browser },
    },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', '**.expect*'] },
      ],
    },
  },
];
