// `.test.tsx` runs here, once as an iPhone and once as an Android phone.
const ES_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@noble',
  'react-error-boundary',
];

const phone = (platform) => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`
  );
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/(\\.expo|android|ios)/'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/emptyModule.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        transformer,
        { ...babelOptions, configFile: require.resolve('./babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/waiting.js'],
  };
};

module.exports = {
  projects: [phone('ios'), phone('android')],
  // More would each compile the same files of React Native at the same time.
  maxWorkers: 2,
  // A cold first test also waits for Babel to compile React Native.
  testTimeout: 180_000,
};
