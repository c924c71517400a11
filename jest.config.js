// Jest reads this file before it starts workers or test environments, where assigning TZ has no effect.
process.env.TZ ||= 'America/New_York';

/** Name prefixes of the packages that publish untranspiled source or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  'd3-',
  'internmap',
];

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/emptyModule.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/database.ts'],
};

const nativeConfig = {
  ...sharedConfig,
  transform: { '\\.mjs$': 'babel-jest' },
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: [
    ...sharedConfig.setupFilesAfterEnv,
    '<rootDir>/test/setup/nativeModules.ts',
    '<rootDir>/test/setup/failOnConsoleOutput.ts',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // With a cold cache, the first render in a file transforms most of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts', '<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/'],
      transform: {
        '\\.(ts|js|mjs)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...nativeConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    },
    {
      ...nativeConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
    },
  ],
};
