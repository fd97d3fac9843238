import {mapById} from './createCatalog';
import {getHeadacheRisk} from './headacheRisk';
import {createPerfume} from './lookups';
import {createNameKeys} from './nameKeys';
import {compareProminence} from './sorting';

function createCustomPerfume(catalog, row) {
  const names = {nameEn: row.name, nameAr: row.name};
  const bottle = catalog.unlabeledBottles.find(({id}) => id === row.bottleId);
  return createPerfume({
    id: row.id,
    ...names,
    nameKeys: createNameKeys(names),
    brandId: row.brandId,
    brandName: row.brandName,
    year: row.year,
    form: row.form,
    bottleId: row.bottleId,
    image: bottle?.image ?? null,
    color: bottle?.color ?? null,
    pyramid: row.pyramid,
    headacheRisk: getHeadacheRisk(catalog, row),
    isCustom: true,
  });
}

/**
 * Returns a catalog that also holds a profile's own perfumes, so that one
 * lookup serves both kinds. `catalog` is not modified.
 */
export function addCustomPerfumes(catalog, rows) {
  if (rows.length === 0) {
    return catalog;
  }
  // Their rankWeight is 0, so appending them keeps the order of prominence.
  const customPerfumes = rows
    .map(row => createCustomPerfume(catalog, row))
    .sort(compareProminence);
  const perfumes = catalog.perfumes.concat(customPerfumes);
  return {...catalog, perfumes, perfumesById: mapById(perfumes)};
}
