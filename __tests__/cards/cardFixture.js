import {addCustomPerfumes} from '../../src/catalog/customPerfumes';
import {loadCatalog} from '../../src/catalog/loadCatalog';

export const CUSTOM_PERFUME_ID = 'custom';

/** Returns the catalog with one perfume of the user's own, which has a name and nothing else unless fields sets it. */
export function createCatalogWithCustomPerfume(fields) {
  return addCustomPerfumes(loadCatalog(), [
    {
      id: CUSTOM_PERFUME_ID,
      name: 'My blend',
      brandId: null,
      brandName: null,
      year: null,
      form: 'oil',
      bottleId: 'vial-oud',
      pyramid: {top: [], heart: [], base: []},
      ...fields,
    },
  ]);
}
