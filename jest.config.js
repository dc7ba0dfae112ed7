export default {
  roots: ['core', 'server', 'sandbox', 'scripts'],
  testMatch: ['**/*.test.js'],
  transform: {},
  // Only ends a test that hangs. The suites share the processor, so an honest one may be slow.
  testTimeout: 240_000,
};
