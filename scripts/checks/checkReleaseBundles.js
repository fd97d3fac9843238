// Builds both release bundles, prints their sizes and enforces the release rules.
import {findBundleViolations, formatMegabytes} from './bundleLimits';
import {buildReleaseBundle, PLATFORMS} from './releaseBundle';

async function checkReleaseBundles() {
  const bundles = await Promise.all(PLATFORMS.map(buildReleaseBundle));
  for (const bundle of bundles) {
    console.log(
      `${bundle.platform}: ${formatMegabytes(bundle.bytecodeByteCount)} of bytecode, ` +
        `${formatMegabytes(bundle.assetByteCount)} of assets, ${bundle.modulePaths.length} modules`,
    );
    for (const violation of findBundleViolations(bundle)) {
      console.error(`FAIL  ${bundle.platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
}

checkReleaseBundles();
