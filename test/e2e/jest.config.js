module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/test/e2e"],
  testMatch: ["**/*.test.ts"],
  transformIgnorePatterns: ["node_modules/(?!uuid)"],
  // Each test file starts its own server and browser.
  maxWorkers: 2,
  testTimeout: 300_000,
};
