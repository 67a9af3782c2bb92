module.exports = {
  preset: 'jest-expo',
  setupFiles: ['./jest.setup.js'],
  setupFilesAfterEnv: ['./src/testing/eachTest.js'],
  // The first whole-app test of a run also compiles React Native.
  testTimeout: 120_000,
};
