const { availableParallelism } = require('node:os');

// The zone that the expo-localization mock reports, so that the phone has one idea of today.
process.env.TZ = 'America/Cuiaba';

/**
 * Packages that ship ES modules, Flow or JSX, or that read Expo's build-time variables. Babel
 * dominates a first run, so a package that ships plain CommonJS stays off this list.
 */
const TRANSFORMED_PACKAGES = [
  'react-native',
  'react-native-(gesture-handler|keyboard-controller|reanimated|safe-area-context|worklets)',
  '@react-native(-[^/]+)?',
  'expo(-[^/]+)?',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'color(-[^/]+)?',
];

const SOURCE_FILES = '\\.[jt]sx?$';
// Reanimated is mocked, so nothing runs as a worklet, and their plugin is Babel's slowest.
const BABEL_PRESET = ['babel-preset-expo', { reanimated: false, worklets: false }];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform[SOURCE_FILES];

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
      '^(victory-[^/]+)/es$': '$1',
      // The React Native build of axios needs the phone's XMLHttpRequest, which Jest lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transform: { [SOURCE_FILES]: [babelJest, { ...babelOptions, presets: [BABEL_PRESET] }] },
    transformIgnorePatterns: [
      `/node_modules/(?!.*/node_modules/|(${TRANSFORMED_PACKAGES.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
    globalSetup: '<rootDir>/test/support/globalSetup.ts',
    globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves a core idle, which on two cores is half of the machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Babel's cache is per project, so each further project lengthens a first run.
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/src/**/*.test.tsx', '**/test/acceptance/**/*.test.tsx']),
  ],
};
