// Metro enables the React Compiler from the app config; Jest passes the same caller options to Babel.
function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/app', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    setupFiles: ['<rootDir>/test/setup/hermesGlobals.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testGuards.ts'],
  };
}

// *.test.ts files need no React Native and run once. *.test.tsx files run under both platform presets.
module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/app', '<rootDir>/test'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': 'babel-jest',
        '\\.(webp|png)$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
