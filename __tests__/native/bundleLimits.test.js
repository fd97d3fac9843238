import {
  findBundleViolations,
  MAXIMUM_ASSET_BYTES,
  MAXIMUM_BYTECODE_BYTES,
} from '../../scripts/checks/bundleLimits';

const BUNDLE = {
  bytecodeByteCount: MAXIMUM_BYTECODE_BYTES,
  assetByteCount: MAXIMUM_ASSET_BYTES,
  modulePaths: ['App.jsx', 'node_modules/library/dev/index.js'],
};

test('accepts a bundle at both size limits', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

test.each([
  [
    {modulePaths: ['App.jsx', 'dev/index.js']},
    'contains the development module dev/index.js',
  ],
  [{modulePaths: ['/root/App.jsx']}, 'source map does not list App.jsx'],
  [{bytecodeByteCount: MAXIMUM_BYTECODE_BYTES + 1}, 'bytecode exceeds 8.00 MB'],
  [{assetByteCount: MAXIMUM_ASSET_BYTES + 1}, 'assets exceed 60.00 MB'],
])('reports %j', (overrides, expectedViolation) => {
  expect(findBundleViolations({...BUNDLE, ...overrides})).toEqual([
    expectedViolation,
  ]);
});
