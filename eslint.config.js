const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const NOT_SHIPPED = {
  regex: '(^|/)(dev|tests|e2e|bench)/',
  message: 'Nothing shipped imports tooling.',
};
const SUPABASE = {
  regex: '^(@supabase/|@/lib/supabase$)',
  message: 'Only services talk to Supabase.',
};
const WHOLE_LIBRARY = {
  regex: '^(lucide-react-native|date-fns|react-native-calendars)$',
  allowTypeImports: true,
  message: 'Import the one part by its path, or the bundle gets them all.',
};

function layers(...names) {
  return {
    regex: `^(@|\\.\\.)(/\\.\\.)*/(${names.join('|')})(/|$)`,
    message: 'Data takes one way: route, component, hook, store, sync, service.',
  };
}

/** What each folder may not import. */
const FORBIDDEN = {
  '{app,src}': [SUPABASE],
  '{app,src/components}': [SUPABASE, { ...layers('services', 'sync'), allowTypeImports: true }],
  'src/{hooks,notifications}': [SUPABASE, layers('components')],
  'src/store': [SUPABASE, layers('components', 'hooks')],
  'src/sync': [SUPABASE, layers('components', 'hooks', 'store')],
  'src/services': [layers('components', 'hooks', 'store', 'sync')],
  'src/lib': [layers('components', 'hooks', 'store', 'sync', 'services')],
  'src/domain': [
    SUPABASE,
    { regex: '^(@/|react|expo)', message: 'Rules import nothing from the app.' },
  ],
};

module.exports = defineConfig(
  { ignores: ['.local', '.expo', 'dist', '**/database.ts'] },
  expo,
  // The type checker already does these, far faster.
  {
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    // Tests are not type-checked, so this is what catches a missing import.
    files: TESTS,
    languageOptions: {
      globals: Object.fromEntries(
        'jest test describe expect beforeAll beforeEach afterAll afterEach Buffer'
          .split(' ')
          .map((name) => [name, 'readonly']),
      ),
    },
    rules: { 'no-undef': 'error' },
  },
  Object.entries(FORBIDDEN).map(([folder, patterns]) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NOT_SHIPPED, WHOLE_LIBRARY, ...patterns] },
      ],
    },
  })),
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((api) => ({ ...api, message: 'Hermes lacks this.' })),
      ],
    },
  },
);
