import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The app's layers, top first. Each may import only those below it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'stores', 'services'];

const KIT_REPLACES = { Modal: 'Sheet or Overlay', Alert: 'confirm or toast', KeyboardAvoidingView: 'KeyboardRoom' };

const appImports = (layer) => ({
  files: [`frontend/${layer}/**`],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: '@event-companion/contract',
            allowTypeImports: true,
            message: 'Values would bring zod into the app. Use contract/shared.',
          },
          { name: 'zod', message: 'Forms show the messages of the server.' },
        ],
        patterns: [
          {
            regex: `^(@|\\.\\.)/(${APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer)).join('|') || 'app'})/`,
            message: `Imports run ${APP_LAYERS.join(' → ')}.`,
          },
          ...(layer === 'services'
            ? []
            : [{ group: ['@react-navigation/*', 'axios'], message: 'Go through services/.' }]),
        ],
      },
    ],
  },
});

const restrictImports = (files, regex, message, ignores = []) => ({
  files,
  ignores: ['**/tests/**', ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '**/.cache/', 'data/', '**/test-results/']),
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  { ignores: ['frontend/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/tests/**', '**/*.test.*', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  ...APP_LAYERS.map(appImports),
  {
    files: ['frontend/**/*.{ts,tsx}', 'contract/src/shared/**'],
    ignores: ['**/*.web.*', '**/tests/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...Object.entries(KIT_REPLACES).map(([name, ours]) => ({
          name: 'react-native',
          importNames: [name],
          message: `Use ${ours}, which works on phones and the web.`,
        })),
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'location',
        'crypto',
        'structuredClone',
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'supportedValuesOf'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...['timeout', 'any'].map((property) => ({
          object: 'AbortSignal',
          property,
          message: 'React Native lacks it.',
        })),
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatRange', 'formatToParts'].map((property) => ({
          property,
          message: 'Hermes lacks it or gets it wrong.',
        })),
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'Use shared/local-time or utils/format.',
        })),
      ],
    },
  },
  restrictImports(
    ['backend/src/core/**'],
    '/(adapters|cli|local)/|/domains/[^/]+/(?!tables$)',
    'The core knows only the tables of domains.',
  ),
  restrictImports(
    ['backend/src/domains/*/*.ts'],
    '/(adapters|cli|local)/|^\\.\\./[\\w-]+/(?!(tables|public)$)',
    'Reach another domain through its tables.ts or public.ts.',
  ),
  restrictImports(
    ['backend/src/{cli,adapters}/**', 'backend/src/*.ts'],
    '/local/',
    'Only the local command may use the stand-ins.',
    ['backend/src/cli/local.ts'],
  ),
]);
