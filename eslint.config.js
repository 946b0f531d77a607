const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'features', 'components', 'lib', 'api'];
const SOURCE_DIRECTORIES = [...LAYERS, 'theme', 'constants'].map((name) => `./${name}`);
const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((name) => `./${name}`),
}));

const featureZones = readdirSync(path.join(__dirname, 'features')).map((feature) => ({
  target: `./features/${feature}`,
  from: './features',
  except: [`./${feature}`],
  message: 'No feature imports another. Move shared code to components/ or lib/.',
}));

// Only lib/device/native/ imports these; the rest of the app gets them through DeviceServices.
const PHONE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-web-browser',
  'react-native-maps',
];

const phoneModulePattern = { group: PHONE_MODULES, message: 'Use DeviceServices.' };
const navigationPattern = {
  group: ['@react-navigation/*'],
  message: 'Only layout files import this; use expo-router.',
};
const timeZonePluginPattern = {
  group: ['dayjs/plugin/timezone'],
  message: 'It gives wrong offsets on Hermes. Use @domain/time-zone.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'test-results',
      'screenshots',
      'api/generated.ts',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // TypeScript checks these, in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js', '**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: [...LAYERS, 'theme', 'constants'].map((name) => `${name}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(phoneModulePattern, navigationPattern, timeZonePluginPattern),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './components/ui', from: ['./api', './constants', './lib', './server'] },
            { target: './components/ui', from: './components', except: ['./ui'] },
            { target: SOURCE_DIRECTORIES, from: ['./dev', './tests'] },
            { target: SOURCE_DIRECTORIES, from: './server', except: ['./src/domain'] },
            {
              target: ['./app', './features', './components', './lib/!(device)/**'],
              from: './lib/device/native',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/_layout.tsx'],
    rules: restrictImports(phoneModulePattern, timeZonePluginPattern),
  },
  {
    files: ['lib/device/native/**'],
    rules: restrictImports(navigationPattern, timeZonePluginPattern),
  },
]);
