const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'lib/api/schema.generated.ts']),
  expoConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,constants,contexts,hooks,lib}/**', 'index.tsx', 'start-app.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate: a double tap pushes twice.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            'date-fns',
            'date-fns/locale',
            '@expo/vector-icons',
            '@expo-google-fonts/nunito',
          ].map((name) => ({
            name,
            message: 'Import by subpath: the index bundles the whole package.',
          })),
          patterns: [{ group: ['@/dev/*', '@/tests/*'], message: 'Only tests import dev/.' }],
        },
      ],
    },
  },
]);
