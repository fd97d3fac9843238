export const BYTES_PER_MEGABYTE = 1000 * 1000;

export const MAXIMUM_BYTECODE_BYTES = 8 * BYTES_PER_MEGABYTE;
export const MAXIMUM_ASSET_BYTES = 60 * BYTES_PER_MEGABYTE;

export function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns one message for each release rule that a `buildReleaseBundle` result breaks. */
export function findBundleViolations({
  bytecodeByteCount,
  assetByteCount,
  modulePaths,
}) {
  const violations = modulePaths
    .filter(modulePath => modulePath.startsWith('dev/'))
    .map(modulePath => `contains the development module ${modulePath}`);
  // Guards the rule above against a change in the source map's path format.
  if (!modulePaths.includes('App.jsx')) {
    violations.push('source map does not list App.jsx');
  }
  if (bytecodeByteCount > MAXIMUM_BYTECODE_BYTES) {
    violations.push(
      `bytecode exceeds ${formatMegabytes(MAXIMUM_BYTECODE_BYTES)}`,
    );
  }
  if (assetByteCount > MAXIMUM_ASSET_BYTES) {
    violations.push(`assets exceed ${formatMegabytes(MAXIMUM_ASSET_BYTES)}`);
  }
  return violations;
}
