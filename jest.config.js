const fs = require('node:fs');
const path = require('node:path');

// Tests that care about the time zone choose their own.
process.env.TZ = 'UTC';

// tests/standIns/<package name>.js replaces that package in every test.
const STAND_INS = path.join(__dirname, 'tests', 'standIns');
const moduleNameMapper = Object.fromEntries(
  fs
    .readdirSync(STAND_INS, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => [`^${file.slice(0, -3).replaceAll(path.sep, '/')}$`, path.join(STAND_INS, file)])
);

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@noble',
];

const project = (displayName, platform, folder) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/${folder}/**/*.test.js`],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/.output/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: folder === 'app' ? ['<rootDir>/tests/support/setUpApp.js'] : [],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('unit', 'ios', 'unit'),
    project('ios', 'ios', 'app'),
    project('android', 'android', 'app'),
  ],
};
