const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'gifted-charts-core',
];

function createProject(platform, directories) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${directories}/**/*.test.js`],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    // Reading a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    // axios's React Native build needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      // These builds of the packages above are already transpiled.
      '/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', '*'), createProject('android', '{acceptance,services}')],
  // The default leaves one core to Jest's main process, which means a single worker on two cores.
  maxWorkers: '100%',
  testSequencer: './test/support/PathSequencer.js',
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
};
