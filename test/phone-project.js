const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  '@gluestack-ui',
  '@gorhom',
  'image-dimensions',
  'moti',
  'uuid',
];

/** A file runs on Android alone, unless it is named `.both.test.ts` or `.ios.test.ts`. */
const FILES = { android: '!(*.ios)', ios: '*.{both,ios}' };

/** The screens' tests, under one platform's preset. */
module.exports = (platform) => ({
  displayName: `${platform} screens`,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/screens/${FILES[platform]}.test.ts`],
  sandboxInjectedGlobals: ['Math'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.js',
    '^@/(.*)$': '<rootDir>/$1',
    // Their worklets run only when compiled from source.
    '^(@gorhom/bottom-sheet|react-native-gesture-handler)$': '<rootDir>/node_modules/$1/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['./test/require-context.js'] },
    ],
  },
  globalSetup: '<rootDir>/test/compile-styles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/fakes/install.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
});
