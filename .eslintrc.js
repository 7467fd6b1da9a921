const PHONE_ONLY_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-restart',
  'react-native-share',
];
const MISSING_IN_HERMES = 'Hermes does not implement this.';

const noDevImports = {
  group: ['**/dev/**', 'react-native-web', 'react-dom'],
  message: 'Shipped code must not import dev tooling.',
};
const noPhoneImports = {
  group: PHONE_ONLY_MODULES,
  message: 'Only src/platform/ imports phone-only modules; call usePlatform().',
};
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: [
    'android/',
    'ios/',
    'build/',
    'coverage/',
    'src/api/schema.d.ts',
  ],
  rules: {
    'no-unused-vars': [
      'error',
      {
        argsIgnorePattern: '^_',
        varsIgnorePattern: '^_',
        ignoreRestSiblings: true,
      },
    ],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**/*.js', 'server/domain/src/**/*.js'],
      excludedFiles: ['server/src/**', 'server/dev/**', 'dev/**'],
      rules: {
        ...restrictImports(noDevImports, noPhoneImports),
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'off',
        'no-restricted-globals': [
          'error',
          ...['window', 'document', 'localStorage', 'navigator'].map(name => ({
            name,
            message: 'There is no DOM on a phone.',
          })),
          ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'AbortSignal', property: 'any' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'ListFormat' },
            { property: 'toSorted' },
          ].map(restriction => ({
            ...restriction,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'BinaryExpression > Literal[value="web"]',
            message: 'The app has no web branch.',
          },
          {
            selector:
              'Property > Identifier.key[name=/^(margin|padding|border)(Left|Right)/]',
            message: 'Use start and end, which mirror in Arabic.',
          },
        ],
      },
    },
    { files: ['src/platform/**/*.js'], rules: restrictImports(noDevImports) },
    {
      files: ['server/**/*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2024, sourceType: 'module' },
      env: { node: true },
      rules: {
        'react-hooks/rules-of-hooks': 'off',
        'jest/no-identical-title': 'off',
      },
    },
    { files: ['server/src/**/*.js'], rules: restrictImports(noDevImports) },
    {
      files: ['dev/**', 'e2e/**', '__tests__/**'],
      env: { browser: true, node: true },
    },
  ],
};
