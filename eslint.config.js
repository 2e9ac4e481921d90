const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const BASE_LAYERS = ['utils', 'constants', 'types'];

/** Each directory of src/, with the directories that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  navigation: [
    'screens',
    'hooks',
    'redux',
    'components',
    'themes',
    'i18n',
    ...BASE_LAYERS,
  ],
  screens: [
    'hooks',
    'redux',
    'components',
    'themes',
    'i18n',
    'generated',
    ...BASE_LAYERS,
  ],
  hooks: ['redux', 'services', 'themes', 'i18n', 'generated', ...BASE_LAYERS],
  redux: ['services', 'i18n', ...BASE_LAYERS],
  services: ['generated', ...BASE_LAYERS],
  components: ['themes', 'i18n', ...BASE_LAYERS],
  terminal: BASE_LAYERS,
  themes: ['types'],
  i18n: BASE_LAYERS,
  utils: ['constants', 'types'],
  constants: ['types'],
  types: [],
};

/** Libraries with native code behind them, which only src/services/native may import. */
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'lanward-native',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-ssl-public-key-pinning',
  'react-native-tcp-socket',
  'react-native-vision-camera',
  'react-native-webview',
  'react-native-zeroconf',
  {
    name: 'react-native',
    importNames: ['Alert', 'AppState', 'Linking', 'Share'],
    message: 'Use the Phone interface, or the Dialog component.',
  },
];

const SHIPPED_FILES = ['index.js', 'App.tsx', 'src/**', 'modules/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];
const COLOR_LITERAL = '/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/';

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map(name => `./${name}`),
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  }),
);

module.exports = [
  {
    ignores: [
      '.cache',
      'android',
      'ios',
      'src/generated',
      'test-results',
      'vendor',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
    },
    rules: {
      'no-bitwise': 'off',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.js', './App.tsx', './src', './modules'],
              from: ['./dev', './test', './bench', './scripts'],
              message:
                'Shipped code must work without the development tooling.',
            },
            {
              target: [
                './App.tsx',
                './src/!(services)/**',
                './src/services/!(native)/**',
              ],
              from: './src/services/native',
              message: 'Only an entry point may import the native Phone.',
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: 'URL',
          message: 'It misparses hosts in React Native. Use fast-uri.',
        },
        {
          name: 'URLSearchParams',
          message: 'It encodes spaces as "+" in React Native.',
        },
        { name: 'TextDecoder', message: 'Hermes does not have it.' },
        {
          name: '__DEV__',
          message: 'Supply development behavior from an entry point in dev/.',
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['src/themes/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_LITERAL}]`,
          message: 'Define colors in src/themes.',
        },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: DEVICE_LIBRARIES }] },
  },
];
