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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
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
    globalSetup: '<rootDir>/test/support/globalSetup.ts',
    globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  };
}

module.exports = {
  testTimeout: 120_000,
  // Babel's cache is per project, so each further project adds a minute to a first run.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/src/**/*.test.tsx', '**/test/acceptance/**/*.test.tsx']),
  ],
};
