const js = require('@eslint/js');
const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const noTooling = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Code that ships never imports development tooling.',
};
const noPhoneModules = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-background-fetch',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-share',
    'react-native-view-shot',
    '**/services/native',
  ],
  message:
    'Reach the phone through the services that the entry point hands in.',
};
const noScreens = {
  regex: '^\\..*/(screens|navigation)/',
  message: 'Imports run from screens to shared code, never back.',
};
const nothingAboveDomain = {
  regex: '^(\\.\\./|node:|react)',
  message: 'The domain holds pure rules that run on the phone and the server.',
};

const restrict = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = [
  { ignores: ['android/', 'ios/', '**/build/', 'vendor/'] },
  js.configs.recommended,
  ...reactNative,
  {
    languageOptions: { globals: { performance: 'readonly' } },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['*.config.js', '{server,dev,e2e,bench,test}/**', 'domain/test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev/preview,e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    // React Native's settings list these, but a phone lacks all or much of each.
    files: ['App.js', 'index.js', 'src/**', 'domain/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'Intl',
        'fetch',
      ],
    },
  },
  restrict(['App.js', 'src/**'], noTooling, noPhoneModules),
  restrict(
    ['src/{api,components,constants,hooks,services,store,utils}/**'],
    noTooling,
    noPhoneModules,
    noScreens,
  ),
  restrict(['index.js', 'src/services/native/**'], noTooling, noScreens),
  restrict(['server/cli.js', 'server/src/**'], noTooling),
  restrict(['domain/src/**'], nothingAboveDomain),
];
