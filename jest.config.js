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

// Jest's sandbox makes every read of a global slow, except for these.
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'WeakMap',
];

const REACT_NATIVE_TEST_PATTERNS = ['native', 'screens'].map(
  directoryName => `**/__tests__/${directoryName}/**/*.test.{js,jsx}`,
);

const sharedOptions = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: {'\\.[jt]sx?$': BABEL_TRANSFORM, '\\.mjs$': BABEL_TRANSFORM},
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 180000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [
        '**/*.test.{js,jsx}',
        ...REACT_NATIVE_TEST_PATTERNS.map(pattern => `!${pattern}`),
      ],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      testMatch: REACT_NATIVE_TEST_PATTERNS,
      preset: 'jest-expo',
      // The preset's component mocks would otherwise retain the tree of every test.
      clearMocks: true,
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
