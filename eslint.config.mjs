import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    'data/',
    'app/map-pack/',
    'app/android/',
    'app/ios/',
    'e2e/test-results/',
  ]),
  {files: ['app/**/*.{ts,tsx}'], extends: [reactNative]},
  {
    files: ['**/*.{ts,tsx,mts,js,mjs}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: tests,
    plugins: {i18next},
    rules: {'i18next/no-literal-string': 'error'},
  },
  {
    files: ['**/*.js', ...tests],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
