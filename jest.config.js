export default {
  roots: ['core', 'server', 'sandbox', 'scripts'],
  testMatch: ['**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
