module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpJest.ts"],
  transformIgnorePatterns: [
    "node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|uuid|jotai))",
  ],
  // React Native and its libraries set state from their own timeouts. Real ones
  // would fire outside `act`, at a point that depends on the machine's load. The
  // app's timeouts run on the simulated phone's clock.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ["hrtime", "nextTick", "queueMicrotask", "setImmediate"],
  },
  // With an empty cache, the first test of a file also transforms the modules that
  // React Native loads lazily.
  testTimeout: 180_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}"],
  coverageReporters: ["text-summary", "lcov"],
  coverageThreshold: { global: { lines: 95, branches: 90 } },
};
