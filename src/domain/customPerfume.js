import {cleanNumericText} from './numbers';
import {MAXIMUM_TITLE_LENGTH, validateText} from './text';
import {parseYear} from './years';

export const PERFUME_FORMS = ['spray', 'oil', 'bakhoor'];
export const PYRAMID_TIERS = ['top', 'heart', 'base'];

export function validateCustomPerfume({name, brand, yearText}) {
  const hasInvalidYear =
    cleanNumericText(yearText) !== '' && parseYear(yearText) === null;
  return {
    name: validateText(name, {
      maximumLength: MAXIMUM_TITLE_LENGTH,
      isRequired: true,
    }),
    brand: validateText(brand.brandName ?? '', {
      maximumLength: MAXIMUM_TITLE_LENGTH,
    }),
    yearText: hasInvalidYear ? {key: 'common.errors.year'} : undefined,
  };
}
