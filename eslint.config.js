import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const chat = './server/src/chat';
const applications = ['applications', 'documents', 'interviews', 'payments'].map((name) => `./server/src/${name}`);

const boundaries = [
  { target: './app/src', from: ['./server', './testing'], message: 'The app shares code through domain only.' },
  { target: './server/src', from: ['./app', './testing'], message: 'The server shares code through domain only.' },
  { target: './domain/src', from: ['./app', './server', './testing'], message: 'domain depends on no other package.' },
  { target: chat, from: applications, message: 'Chat knows nothing of applications.' },
  { target: applications, from: [chat, './server/src/db/schema/chat.ts'], message: 'Applications never read chat.' },
];

export default defineConfig([
  globalIgnores(['**/dist*/', '**/.expo/', 'app/ios/', 'app/android/', 'test-results/', 'playwright-report/', 'tmp/']),
  expo,
  {
    files: ['**/*.{js,cjs,mjs,ts,tsx}'],
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: { project: ['app/tsconfig.json', 'tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    // These four parse every imported library to repeat what the type check already proves.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: boundaries }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/test/**/*.{js,cjs,ts,tsx}', 'app/jest*.{js,ts}'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Jest's mock factories can load modules only with require.
    files: ['app/test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Outside the app, `use` is Playwright's or Express's and not React's.
    files: ['{e2e,server,testing}/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
