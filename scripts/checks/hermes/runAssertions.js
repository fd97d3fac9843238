import './installIntl';
import {CATALOG_ASSERTIONS} from './catalogAssertions';
import {DOMAIN_ASSERTIONS} from './domainAssertions';

// An assertion is [name, getActual, expected], compared as JSON.
const ASSERTIONS = [...CATALOG_ASSERTIONS, ...DOMAIN_ASSERTIONS];

function getFailure([name, getActual, expected]) {
  const actualJson = JSON.stringify(getActual());
  const expectedJson = JSON.stringify(expected);
  return actualJson === expectedJson
    ? null
    : `${name}: expected ${expectedJson}, received ${actualJson}`;
}

const failures = ASSERTIONS.map(getFailure).filter(Boolean);
if (failures.length > 0) {
  throw new Error(`Assertions failed on Hermes:\n${failures.join('\n')}`);
}
console.log(`${ASSERTIONS.length} assertions passed on Hermes.`);
