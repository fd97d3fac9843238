const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Only dev/, scripts/ and tests import dev/.',
};
const NATIVE_IMPORTS = {
  group: ['**/src/native/**', '**/../native/**'],
  message: 'Only index.js imports src/native/; use useServices().',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  message: "Import icons singly, from 'lucide-react-native/icons/<name>'.",
};
const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This layer runs in Node and on Hermes without React.',
};

const USER_INTERFACE_LAYERS = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
];

function restrictLayers(files, layerNames, extraPatterns = []) {
  const layerImports = layerNames.map(layerName => ({
    group: [`**/${layerName}/**`],
    message: `Imports run one way: ${files} must not import ${layerName}/.`,
  }));
  const patterns = [
    DEV_IMPORTS,
    NATIVE_IMPORTS,
    ...layerImports,
    ...extraPatterns,
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {paths: [ICON_BARREL], patterns}],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2021: true},
  globals: {performance: 'readonly', TextEncoder: 'readonly'},
  ignorePatterns: [
    'android/',
    'ios/',
    'build/',
    'src/generated/',
    '/screenshots/',
    'test-results/',
    '!.*.js',
  ],
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      // The code has no Flow syntax, and ESLint's own parser is faster than Babel's.
      files: ['*.js', '*.jsx'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: ['index.js'],
      excludedFiles: ['dev/**'],
      rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
    },
    restrictLayers(['App.jsx', 'src/**'], []),
    restrictLayers(
      ['src/{components,hooks,context}/**'],
      ['screens', 'navigation'],
    ),
    restrictLayers(
      ['src/{queries,backup,database}/**'],
      USER_INTERFACE_LAYERS,
      [REACT_IMPORTS],
    ),
    restrictLayers(
      ['src/{catalog,domain}/**'],
      [...USER_INTERFACE_LAYERS, 'queries', 'backup', 'database'],
      [REACT_IMPORTS],
    ),
    {
      files: ['App.jsx', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'window', 'document'],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=" "]',
            message:
              'React Native rejects a text child, even a space, outside Text.',
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', '__tests__/**', '*.config.js'],
      env: {browser: true, node: true},
    },
    {files: ['__tests__/**'], env: {jest: true}},
  ],
};
