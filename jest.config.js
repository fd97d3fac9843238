const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom/portal',
  'lucide-react-native',
  'uuid',
  'nanoid',
];

// As in the release bundles, Babel leaves classes and async functions to the engine, which is also faster.
const BABEL_TRANSFORM = [
  'babel-jest',
  {caller: {name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes'}},
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.{js,jsx}'],
  testTimeout: 180000,
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {'\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM},
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
