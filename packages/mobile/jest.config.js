const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@sentry',
  '@flyerhq',
  '@shopify/flash-list',
  'color',
  'standard-navigation',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  maxWorkers: '100%',
  // The first test of a file also transpiles the screens that it opens.
  testTimeout: 120_000,
};
