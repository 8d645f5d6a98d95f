module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // The worklets plugin must be last.
  plugins: [
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  env: {
    // Rewrites Paper's barrel imports so that unused components are not bundled.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
