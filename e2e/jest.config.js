export default {
  testMatch: ['**/*.test.js'],
  transform: {},
  testTimeout: 120_000,
  maxWorkers: process.env.CI ? 2 : 1,
};
