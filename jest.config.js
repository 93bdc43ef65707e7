// Packages that ship code which Jest cannot run as it is.
const UNTRANSPILED = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  '@bugsnag',
  'color',
  'd3-',
  'github-slugger',
  'internmap',
  'marked',
  'standard-navigation',
  'stemmer',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './test/native/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
