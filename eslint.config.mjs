import { existsSync, readdirSync } from 'node:fs';

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const LAYER_DEPENDENCIES = {
  domain: [],
  platform: ['domain'],
  shared: ['domain', 'platform'],
  api: ['domain', 'platform'],
  storage: ['domain', 'platform'],
  state: ['domain', 'platform', 'api', 'storage'],
  services: ['domain', 'platform', 'api', 'storage', 'state', 'shared'],
  features: ['domain', 'platform', 'api', 'storage', 'state', 'shared', 'services'],
  app: ['domain', 'platform', 'api', 'storage', 'state', 'shared', 'services', 'features'],
};

const PHONE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/(datetimepicker|netinfo)',
  '@react-native-documents/picker',
  'react-native-(android-widget|background-fetch|calendar-events|device-info|fs|get-random-values|image-picker)',
  'react-native-(keychain|localize|permissions|share|sqlite-storage|zip-archive)',
];

const NATIVE_RESTRICTIONS = [
  { regex: '^\\.(.*/platform)?/native/', message: 'Only index.js imports platform/native/.' },
  { regex: `^(${PHONE_ONLY_PACKAGES.join('|')})($|/)`, message: 'Import phone-only libraries in platform/native/.' },
];

const PACKAGE_RESTRICTIONS = {
  domain: [{ regex: '^(?!\\.|date-fns|@date-fns/)', message: 'domain/ imports only itself and date libraries.' }],
  services: [
    { regex: '^react(-native)?$', message: 'services/ runs without React.' },
    {
      regex: '/shared/(?!i18n/|theme/|rotation/day-)',
      message: 'services/ imports no components or hooks from shared/.',
    },
  ],
};

function createLayerRestriction(layer) {
  const allowedLayers = [layer, ...LAYER_DEPENDENCIES[layer]];
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter((name) => !allowedLayers.includes(name));
  return {
    regex: `^(\\.\\./)+(${[...forbiddenLayers, 'dev', 'test', 'e2e'].join('|')})/`,
    message: `${layer}/ may import only: ${allowedLayers.join(', ')}.`,
  };
}

function restrictImports(directory, patterns) {
  return { files: [`src/${directory}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function createLayerConfig(layer) {
  return restrictImports(layer, [
    createLayerRestriction(layer),
    ...NATIVE_RESTRICTIONS,
    ...(PACKAGE_RESTRICTIONS[layer] ?? []),
  ]);
}

function createFeatureConfig(feature, _index, features) {
  const otherFeatures = features.filter((name) => name !== feature);
  return restrictImports(`features/${feature}`, [
    createLayerRestriction('features'),
    ...NATIVE_RESTRICTIONS,
    { regex: `^(\\.\\./)+(features/)?(${otherFeatures.join('|')})/`, message: 'A feature imports no other feature.' },
  ]);
}

const featuresDirectory = new URL('src/features', import.meta.url);
const featureNames = existsSync(featuresDirectory) ? readdirSync(featuresDirectory) : [];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'dist', 'coverage', 'test-results', 'dev/.data', 'src/api/generated']),
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{src,dev,test}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // `async` without `await` turns a throw into the rejection that an asynchronous interface promises.
      '@typescript-eslint/require-await': 'off',
      // The code has no classes, so no method depends on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  Object.keys(LAYER_DEPENDENCIES).map(createLayerConfig),
  featureNames.map(createFeatureConfig),
  restrictImports('platform/native', [createLayerRestriction('platform')]),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the time in.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Pass the time in.' },
      ],
    },
  },
);
