export default {
  roots: ['core', 'server', 'sandbox'],
  testMatch: ['**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
