const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// Each layer may import only the layers after it.
const LAYERS = ['navigation/RootNavigator.tsx', 'screens', 'components', 'hooks', 'contexts', 'services'];
const SHARED_DIRECTORIES = ['domain', 'catalog', 'constants', 'types', 'i18n'];
const toAppPath = (name) => `./app/${name}`;

const importZones = [
  { target: './app', from: ['./dev', './test', './scripts'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toAppPath(layer),
    from: LAYERS.slice(0, index + 1).map(toAppPath),
  })),
  { target: SHARED_DIRECTORIES.map(toAppPath), from: LAYERS.map(toAppPath) },
  { target: './app/domain', from: ['./app/catalog', './app/i18n'] },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const networkMessage = 'Moodway makes no network request.';
const hermesMessage = 'Hermes does not implement this API.';

const restrictedProperties = [
  ...NETWORK_GLOBALS.flatMap((property) =>
    ['globalThis', 'global', 'window'].map((object) => ({ object, property, message: networkMessage })),
  ),
  ...['downloadFileAsync', 'createDownloadTask', 'upload', 'createUploadTask', 'openURL', 'prefetch'].map(
    (property) => ({ property, message: networkMessage }),
  ),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
    message: hermesMessage,
  })),
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property, message: hermesMessage })),
  { object: 'crypto', property: 'randomUUID', message: hermesMessage },
];

const restrictedImports = [
  { name: 'expo/fetch', message: networkMessage },
  { name: 'react-native', importNames: ['Linking'], message: networkMessage },
  {
    name: '@expo/vector-icons',
    message: 'The package root bundles every icon font. Import one set by path.',
  },
  { name: 'date-fns', message: 'The package root bundles every function. Import one function by path.' },
];

module.exports = defineConfig([
  { ignores: ['**/output/', '**/.expo/'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // TypeScript resolves imports, and does so much faster than these rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: networkMessage })),
      ],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
    },
  },
  {
    files: ['app/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedImports, patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'Domain functions take the clock and the random source as arguments.',
        },
      ],
    },
  },
  { files: ['*.js', 'dev/*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // These files defer a module's evaluation to its first use, which a static import cannot do.
  {
    files: ['test/**', 'app/catalog/**', 'app/i18n/**', 'app/navigation/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
