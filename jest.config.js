// These dependencies are published as ES modules or JSX, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'country-to-currency',
  'gifted-charts-core',
  'uuid',
];

module.exports = {
  // The default is one worker on two cores.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    // The preset's own transform omits React Compiler, which the bundles apply to the project's own files.
    transform: {
      '^(?!.*node_modules).+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
    ],
  })),
};
