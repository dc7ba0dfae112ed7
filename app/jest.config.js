const path = require('node:path');

const babelOptions = platform => ({
  presets: [require.resolve('expo/internal/babel-preset')],
  caller: { name: 'metro', bundler: 'metro', platform },
});

const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowList, ...otherIgnores] = preset.transformIgnorePatterns;
  const { watchPlugins, ...options } = preset;
  return {
    ...options,
    rootDir: __dirname,
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions(platform)] },
    testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, path.join(__dirname, 'testing/nativeEdge.js')],
    transformIgnorePatterns: [
      allowList.replace(
        '(?!(',
        '(?!(immer|react-redux|@reduxjs|@shopify|react-error-boundary|p-limit|yocto-queue|',
      ),
      ...otherIgnores,
    ],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
