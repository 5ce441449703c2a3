const platforms = ['ios', 'android'];
const scripts = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[scripts];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    transform: {
      ...preset.transform,
      [scripts]: [babelJest, { ...babelOptions, plugins: [require.resolve('./test/support/importAsRequire')] }],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = { projects: platforms.map(project), testTimeout: 120_000 };
