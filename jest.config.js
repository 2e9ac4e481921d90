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
];

function ignoreAllExcept(packageNames) {
  return [`/node_modules/(?!(${packageNames.join('|')})/)`];
}

module.exports = {
  // Covers two 3 s route timeouts in a row on a loaded machine.
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test/unit', '<rootDir>/test/integration'],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.(js|ts|tsx)$': '<rootDir>/test/support/esbuild-transformer.js',
      },
      transformIgnorePatterns: ignoreAllExcept(ESM_ONLY_PACKAGES),
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/native'],
      testMatch: ['**/*.test.ts?(x)'],
      transformIgnorePatterns: ignoreAllExcept(UNTRANSPILED_PACKAGES),
    },
  ],
};
