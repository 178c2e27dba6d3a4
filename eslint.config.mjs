import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** From the top down. */
const SERVER_LAYERS = [
  'commands',
  'upkeep',
  'snapshot',
  'membership',
  'statements',
  'banks',
  'sync',
  'ledger',
  'alerts',
  'inbox',
  'finding',
  'reminders',
  'balance',
  'bills',
  'transactions',
  'support',
  'practice',
  'push',
  'auth',
  'members',
  'providers',
  'secrets',
  'jobs',
  'http',
  'db',
];

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

// The compiler knows the globals. Expo lists over a thousand, which the import rules would read again for each import.
const expoRules = expo.map((config) => ({ ...config, languageOptions: { ...config.languageOptions, globals: {} } }));

export default defineConfig(
  globalIgnores(['dist', '.cache', '.data', '.expo', 'ios', 'android']),
  expoRules,
  {
    files: ['**/*.{ts,tsx}'],
    // The search for cycles would otherwise parse every library that the code imports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.\\.?/|yup$)|/(server|src)/', message: 'core imports only yup.' }] },
      ],
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[property.name='now']",
          message: 'core has no clock. Take today as an argument.',
        },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: forbidImports(['**/src/**'], 'The server shares only core with the app.'),
  },
  ...SERVER_LAYERS.map((folder, index) => ({
    files: [`server/${folder}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: ['/src/', ...SERVER_LAYERS.slice(0, index).map((above) => `^(\\.\\./)+${above}/`)].join('|'),
              message: 'A server folder imports only from core and from the folders below it.',
            },
          ],
        },
      ],
    },
  })),
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: forbidImports(['**/server/**'], 'The app shares only core with the server.'),
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: TESTS,
    rules: forbidImports(['**/server/**', '**/services/**', 'axios'], 'Screens reach services through hooks.'),
  },
);
