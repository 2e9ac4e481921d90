const ESM_ONLY_PACKAGES = ['@noble', '@scure', 'p-map'];

const UNTRANSPILED_PACKAGES = [
  ...ESM_ONLY_PACKAGES,
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@dr.pogodin',
  '@reduxjs',
  'react-redux',
  'immer',
  'nitro-core',
  'standard-navigation',
];

function ignoreAllExcept(packageNames) {
  return [`/node_modules/(?!(${packageNames.join('|')})/)`];
}

/** Runs test/native with the files and the `Platform` that Metro selects for `platform`. */
function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/native/support/set-up-runtime.ts'],
    clearMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: ignoreAllExcept(UNTRANSPILED_PACKAGES),
  };
}

module.exports = {
  // Covers two 3 s route timeouts in a row on a loaded machine.
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      roots: [
        '<rootDir>/test/unit',
        '<rootDir>/test/integration',
        '<rootDir>/test/simulation',
      ],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.(js|ts|tsx)$': '<rootDir>/test/support/esbuild-transformer.js',
      },
      transformIgnorePatterns: ignoreAllExcept(ESM_ONLY_PACKAGES),
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
