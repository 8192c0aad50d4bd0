import { readdirSync } from 'node:fs';

import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const developmentImports = {
  regex: '^(\\.\\.?/)+(dev|e2e|test|scripts|server)(/|$)',
  message: 'Release code must not import development code or the server.',
};

const nativeLibraryImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-google-signin/google-signin',
    '@react-native-masked-view/masked-view',
    '@sayem314/react-native-keep-awake',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-skeleton-placeholder',
    'react-native-video',
    'react-native-vision-camera',
    '**/platform/native',
  ],
  message:
    'Only src/platform/native imports native libraries. Call usePlatform().',
};

const systemApiImports = {
  name: 'react-native',
  importNames: ['Alert', 'Linking', 'Share'],
  message: "Use the app's dialog, or links and sharing from usePlatform().",
};

const listDirectory = path => readdirSync(new URL(path, import.meta.url));

const screenImports = [
  ...listDirectory('src')
    .filter(name => name !== 'navigation' && name !== 'screens')
    .map(name => ({ target: `src/${name}` })),
  ...listDirectory('src/screens').map(area => ({
    target: `src/screens/${area}`,
    except: [area],
  })),
].map(zone => ({
  ...zone,
  from: 'src/screens',
  message: 'A part that two areas use belongs in src/components.',
}));

const webPlatformCheck = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser differences belong in dev/, behind PlatformServices.',
};

const colorLiteral = {
  selector:
    ':matches(Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i], TemplateElement[value.raw=/^(rgb|hsl)a?\\(/])',
  message: 'Colours are theme tokens, defined in src/styles.',
};

// The preview's browser has these in full, and the TypeScript library declares them.
const hermesGlobals = [
  {
    name: 'Intl',
    message:
      'Hermes implements part of Intl, differently on each platform. Use moment-timezone, i18next or unicode-segmenter.',
  },
  {
    name: 'URL',
    message:
      "React Native's URL parses the host and path of http and https URLs only.",
  },
];

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    'server/',
    'build/',
    'dist/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    '**/*.generated.ts',
  ]),
  reactNativeConfig,
  {
    rules: {
      // The project has no Flow types, and these rules call an API that ESLint 9 removed.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(jpg|png|ttf|webp)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: screenImports },
      ],
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-imports': [
        'error',
        {
          paths: [systemApiImports],
          patterns: [developmentImports, nativeLibraryImports],
        },
      ],
      'no-restricted-syntax': ['error', webPlatformCheck, colorLiteral],
    },
  },
  {
    files: ['src/platform/native/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
    },
  },
  {
    files: ['src/styles/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', webPlatformCheck] },
  },
  {
    files: [...TEST_FILES, 'jest.setup.js'],
    languageOptions: { globals: globals.jest },
    // `it` inside `describe`, and `test` outside.
    rules: { 'jest/consistent-test-it': 'error' },
  },
  {
    files: ['*.config.{js,mjs}', 'scripts/**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
);
