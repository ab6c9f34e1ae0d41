const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];
const USE_PRESSABLE =
  'Use components/ui/Pressable, which guards against double taps.';

module.exports = defineConfig([
  { ignores: ['dist', '**/.cache', '**/.expo', 'mobile/{android,ios}'] },
  expo,
  prettier,
  {
    settings: { react: { version: '19' } },
    rules: {
      'arrow-body-style': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': 'error',
      'no-else-return': 'error',
      'no-lonely-if': 'error',
      'no-multi-assign': 'error',
      'no-param-reassign': 'error',
      'no-plusplus': ['error', { allowForLoopAfterthoughts: true }],
      'no-unneeded-ternary': 'error',
      'no-useless-catch': 'error',
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'prefer-template': 'error',
      // The compiler checks these, far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{core,backend,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/components/ui/Pressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react-native|@gorhom/|@react-navigation/)',
              importNamePattern: '^(Pressable|Switch|Touchable.*|.*Button)$',
              message: USE_PRESSABLE,
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Text|View|[a-z]+)$/] > JSXAttribute[name.name=/^on(Press|Click|TouchEnd|PointerUp|ResponderRelease)$/]',
          message: USE_PRESSABLE,
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'bench/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['backend/cli/**', 'bench/**', 'bin/**', 'scripts/**'],
    rules: { 'no-console': 'off' },
  },
  {
    // Playwright's `use` is no React hook.
    files: ['bench/**', 'e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
