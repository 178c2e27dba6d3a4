import { createRequire } from 'node:module';
import process from 'node:process';

const require = createRequire(import.meta.url);
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// West of UTC, where a day taken from an instant goes wrong in the evening.
process.env.TZ = 'America/Los_Angeles';

const FLOW = { syntax: 'flow', all: true, jsx: true, components: true, enums: true };

function swc(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    // React Native declares fields for their types alone, and Expo expects its platform to be filled in.
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) }, envs: [] } },
  };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/core'],
  // Only what differs between the two runs twice.
  testMatch: [`<rootDir>/src/**/*.${platform === 'ios' ? '' : 'platform.'}test.{ts,tsx}`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/nativeModules.ts'],
  // The app goes through Babel, as it does for a phone. Its libraries would take Babel a minute, and take SWC seconds.
  transform: {
    '/node_modules/.+\\.tsx?$': swc(platform),
    '/node_modules/.+\\.jsx?$': swc(platform, FLOW),
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
      },
    ],
  },
  transformIgnorePatterns: [
    ...transformIgnorePatterns.map((pattern) => pattern.replace('|expo|', '|expo|@shopify|@bugsnag|')),
    // React's renderer comes compiled.
    '/Renderer/implementations/',
  ],
  // The browser build of axios would talk to a mock that answers every request with nothing.
  moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 180_000, maxWorkers: '75%' };
