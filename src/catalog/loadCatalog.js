import compiledCatalog from '../generated/catalog.json';
import {createCatalog} from './createCatalog';

let catalog = null;

/**
 * Returns the bundled catalog, which callers must not modify. `perfumes` is in
 * order of prominence; brands, perfumers and notes are in English name order.
 */
export function loadCatalog() {
  if (!catalog) {
    catalog = createCatalog(compiledCatalog);
  }
  return catalog;
}
