const { omit } = require('es-toolkit');

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@gluestack-ui',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  'react-error-boundary',
];

/** Runs `.test.tsx` files under a phone preset. */
function createProject(platform, testMatch) {
  const preset = omit(require(`jest-expo/${platform}/jest-preset`), ['watchPlugins']);
  return {
    ...preset,
    displayName: platform,
    testMatch,
    resolver: '<rootDir>/tests/support/resolver.cjs',
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/build'],
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.(ttf|otf)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFiles: [
      '<rootDir>/tests/support/saveNodeGlobals.cjs',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhone.tsx'],
  };
}

module.exports = {
  // The files share the Functions emulator's clock and data.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1200MB',
  testTimeout: 120_000,
  projects: [
    createProject('android', ['<rootDir>/{app,dev,tests}/**/*.test.tsx']),
    createProject('ios', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
  ],
};
