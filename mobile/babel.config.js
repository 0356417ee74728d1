// Rewrites the imports of Paper, so that only the components in use are bundled.
const plugins = ['react-native-paper/babel'];

// Jest has no need for the transforms of older engines, and it mocks Reanimated.
const TEST_PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable', reanimated: false };

// Jest loads its modules again for each test file. This leaves out the parts of libraries that the file does not use.
const TEST_CONFIG = {
  presets: [['babel-preset-expo', TEST_PRESET_OPTIONS]],
  plugins,
  overrides: [
    { test: /node_modules/, presets: [['babel-preset-expo', { ...TEST_PRESET_OPTIONS, lazyImports: () => true }]] },
  ],
};

module.exports = (api) => (api.env('test') ? TEST_CONFIG : { presets: ['babel-preset-expo'], plugins });
