// Slow checks that run Expo's and Kotlin's own tools. The plain `jest` run leaves them out.
module.exports = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  maxWorkers: 1,
  testTimeout: 600_000,
};
