const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@sentry',
  'gifted-charts-core',
  'react-error-boundary',
  'standard-navigation',
];

function buildProject(platform, directories) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    // Metro bundles this package's source. In its CommonJS build, worklets capture all of React Native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    buildProject('ios', ['acceptance', 'screens']),
    buildProject('android', ['acceptance']),
  ],
};
