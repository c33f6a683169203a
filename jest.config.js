// A zone west of UTC with daylight saving exposes calendar days that are taken from UTC.
process.env.TZ = 'America/Los_Angeles';

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// Name prefixes of the packages that React Native resolves to untranspiled or ES module source.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/app/**/*.test.tsx', '<rootDir>/src/services/device/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeModules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...PATH_ALIASES,
      // The package's compiled build does not terminate under Jest.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each whole-app test file leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/device/'],
      moduleNameMapper: PATH_ALIASES,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
