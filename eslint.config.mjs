import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tooling = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom'],
  message: 'The app knows nothing of the preview or the tests.',
};
const upwards = (...folders) => ({
  group: folders.map(folder => `**/${folder}/**`),
  message: 'Imports run one way: screens, store, api, utils.',
});
const apiValues = {
  group: ['**/api/**'],
  allowTypeImports: true,
  message: 'Services are handed in. Import only their types.',
};
const reactAndNative = {
  group: ['react', 'react-*', '@react-*/**'],
  message: 'utils is pure TypeScript.',
};

/** Each folder of src/utils imports only from those before it. A new folder must be listed. */
const UTILS_IN_ORDER = [
  'calendar',
  'money',
  'search',
  'i18n',
  'forms',
  'documents',
  'directory',
  'booking',
  'law',
  'terms',
  'flight',
  'baggage',
  'court',
  'claims',
  'letters',
  'check',
  'settings',
  'backup',
];
const utilsFolders = readdirSync(new URL('src/utils', import.meta.url), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);
const aboveUtils = ['screens', 'store', 'api'];
const upwardsFrom = folder => {
  const allowed = [folder, ...UTILS_IN_ORDER.slice(0, UTILS_IN_ORDER.indexOf(folder) + 1)];
  return {
    regex: `\\.\\./(${[...aboveUtils, ...utilsFolders].filter(one => !allowed.includes(one)).join('|')})/`,
    message: 'A folder of utils imports only from those before it in eslint.config.mjs.',
  };
};

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }],
  },
});

export default defineConfig(
  { ignores: ['android', 'ios', 'build'] },
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.*'],
    extends: [jest.configs['flat/recommended']],
  },
  forbidImports(['src/App.tsx', 'src/screens/**'], apiValues),
  forbidImports(['src/store/**'], upwards('screens'), apiValues),
  forbidImports(['src/api/**'], upwards('screens', 'store')),
  forbidImports(['src/utils/*'], upwards(...aboveUtils), reactAndNative),
  utilsFolders.map(folder =>
    forbidImports([`src/utils/${folder}/**`], upwardsFrom(folder), reactAndNative),
  ),
  {
    files: ['src/utils/**', 'src/store/**', 'src/screens/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The time comes from the clock service.',
        },
      ],
    },
  },
);
