import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**', 'bench/**'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const outside = (...folders) => ({
  regex: `^(@cropprice/|(\\.\\./)+)(${folders.join('|')})(/|$)`,
  message: 'The server and the app import core, and never each other.',
});
const laterFeatures = {
  regex: '^(\\.\\./)+(strategy|alerts|simulator|offers)/',
  message: 'Bids and market announce their changes; they do not know who listens.',
};
const bareFlashList = {
  regex: '^@shopify/flash-list$',
  message: 'Use ui/List, which guards against a crash of FlashList.',
};

// Node and Chromium have these, so only a phone would show the crash.
const missingOnHermes = 'Hermes, the phone’s engine, lacks this.';
const signDisplay = { selector: 'Property[key.name="signDisplay"]', message: missingOnHermes };
const textInView = {
  selector:
    'JSXElement[openingElement.name.name=/View$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A phone draws text only inside <Text>.',
};
const phoneRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'crypto', property: 'randomUUID' },
    ].map((rule) => ({ ...rule, message: missingOnHermes })),
  ],
  'no-restricted-globals': ['error', { name: 'EventSource', message: missingOnHermes }],
  'no-restricted-syntax': ['error', signDisplay, textInView],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', '**/test-results/', '**/playwright-report/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // The type checker does these better, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {
      ...phoneRules,
      ...forbidImports({ regex: '^(?!\\.|zod$)', message: 'Core is pure: no I/O and no React.' }),
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { ...phoneRules, ...forbidImports(outside('server')) },
  },
  {
    files: ['mobile/screens/**'],
    ignores: tests,
    rules: forbidImports(outside('server'), bareFlashList),
  },
  { files: ['server/src/**'], rules: forbidImports(outside('mobile')) },
  {
    files: ['server/src/{bids,market}/**'],
    ignores: tests,
    rules: forbidImports(outside('mobile'), laterFeatures),
  },
  { files: ['**/*.{js,cjs,mjs}', ...tests], languageOptions: { globals: globals.node } },
  { files: ['server/**', 'e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // The benchmarks' peers are installed only when they run.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
);
