export default {
  testMatch: ['**/*.test.js'],
  transform: {},
  testTimeout: 300_000,
  maxWorkers: '50%',
};
