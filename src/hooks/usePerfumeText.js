import {getPerfumeBrand} from '../catalog/lookups';
import {useCatalog} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';

/** Returns a perfume's {name, brandName} in the app language; brandName may be null. */
export function usePerfumeText(perfume) {
  const {localize} = useLanguage();
  const brand = getPerfumeBrand(useCatalog(), perfume);
  return {name: localize(perfume), brandName: brand && localize(brand)};
}
