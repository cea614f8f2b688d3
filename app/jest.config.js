// Published as source for Metro.
const NEEDS_BABEL = [
  '@?expo',
  '@?react-native',
  '@maplibre/maplibre-react-native',
  'jest-expo',
  'sonner-native',
];

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    // Jest misreads its exports.
    moduleNameMapper: { ...preset.moduleNameMapper, '^chrono-node/en$': require.resolve('chrono-node/en') },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/install.ts'],
    transform: {
      [`/node_modules/(?!${NEEDS_BABEL.join('|')}).*\\.m?js$`]: '<rootDir>/test/toCommonJs.js',
      '\\.m?[jt]sx?$': ['babel-jest', { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      ...preset.transform,
    },
    transformIgnorePatterns: ['<rootDir>/test/environment.js', ...preset.transformIgnorePatterns.slice(1)],
  };
}

module.exports = {
  // The tests that draw no screen run the same code on both.
  projects: [project('ios'), { ...project('android'), testMatch: ['**/*.test.tsx'] }],
  maxWorkers: 2,
  testTimeout: 180_000,
};
