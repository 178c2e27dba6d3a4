import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// West of UTC, where a day taken from an instant goes wrong in the evening.
process.env.TZ = 'America/Los_Angeles';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/core'],
  // Only what differs between the two runs twice.
  testMatch: [`<rootDir>/src/**/*.${platform === 'ios' ? '' : 'platform.'}test.{ts,tsx}`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/nativeModules.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['expo/internal/babel-preset'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('|expo|', '|expo|@shopify|@bugsnag|'),
  ),
  // The browser build of axios would talk to a mock that answers every request with nothing.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
});

// Each further worker would compile the same libraries again.
export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: '50%' };
