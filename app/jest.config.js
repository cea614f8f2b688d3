// Published only as ES modules, or as source for Metro.
const NEEDS_BABEL = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@borewit',
  '@formatjs',
  '@legendapp',
  '@maplibre',
  '@tokenizer',
  'd3-',
  'exifreader',
  'file-type',
  'internmap',
  'ky/',
  'lucide-react-native',
  'p-limit',
  'sonner-native',
  'standard-navigation',
  'strtok3',
  'temporal-',
  'thumbhash',
  'token-types',
  'uint8array-extras',
  'uqr',
  'uuid',
  'yocto-queue',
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
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/install.ts'],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { ...babel, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      '<rootDir>/test/environment.js',
      `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 180_000 };
