const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED = ['./index.js', './App.js', './src', './rules', './device', './server'];

// Each layer may import only from the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'context', 'services', 'utils', 'data'];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

// What React Native adds to the language. Expo's config allows every browser global, so a forgotten
// import of Text, Image or StyleSheet would pass.
const ON_PHONES = [
  'AbortController',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'FormData',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
];
const BROWSER_ONLY = Object.keys(globals.browser).filter((name) => !ON_PHONES.includes(name));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: SHIPPED, from: ['./dev', './test', './bench'] },
            { target: ['./App.js', './src'], from: ['./device', './server'] },
            { target: './rules', from: ['./src', './device', './server'] },
            { target: './server', from: './device' },
            { target: './server', from: './src', except: ['./data'] },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**', 'rules/**', 'device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_ONLY],
    },
  },
  {
    files: ['*.config.js', '{server,dev,test,bench,scripts,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
