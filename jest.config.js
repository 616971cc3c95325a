/** Packages that ship ES modules or JSX and must go through Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'color',
  'victory',
];

function createProject(displayName, platform, options) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mockDeviceModules.ts',
      '<rootDir>/test/support/configureTests.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The React Native build of axios needs the phone's XMLHttpRequest, which Jest lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...options,
  };
}

const withBackend = {
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', 'ios', { testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'] }),
    // Tests without components do not depend on the platform, so they run once.
    createProject('android', 'android', { testMatch: ['<rootDir>/src/**/*.test.tsx'] }),
    createProject('acceptance-ios', 'ios', {
      ...withBackend,
      testMatch: ['<rootDir>/test/{acceptance,integration}/**/*.test.{ts,tsx}'],
    }),
    createProject('acceptance-android', 'android', {
      ...withBackend,
      testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
    }),
  ],
};
