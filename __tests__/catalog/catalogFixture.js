import {compileCatalog} from '../../scripts/catalog/compileCatalog';
import {createCatalog} from '../../src/catalog/createCatalog';

export const PROPERTY_OPTIONS = {seed: 20260421, numRuns: 200};

const BRANDS = [
  {id: 'dior', nameEn: 'Dior', nameAr: 'ديور'},
  {id: 'lattafa', nameEn: 'Lattafa', nameAr: 'لطافة'},
  {id: 'marly', nameEn: 'Parfums de Marly', nameAr: 'بارفيوم دي مارلي'},
  {id: 'rosendo', nameEn: 'Rosendo Mateu', nameAr: 'روسيندو ماتيو'},
];

export const NOTES = [
  {id: 'rose', nameEn: 'Rose', nameAr: 'ورد'},
  {id: 'taif-rose', nameEn: 'Taif rose', nameAr: 'ورد طائفي', parentId: 'rose'},
  {id: 'may-rose', nameEn: 'Centifolia', nameAr: 'سنتيفوليا', parentId: 'rose'},
  {id: 'rosemary', nameEn: 'Rosemary', nameAr: 'إكليل الجبل'},
  {
    id: 'tuberose',
    nameEn: 'Tuberose',
    nameAr: 'مسك الروم',
    headacheRisk: 'high',
  },
  {id: 'oud', nameEn: 'Oud', nameAr: 'عود', headacheRisk: 'low'},
  {id: 'lemon', nameEn: 'Lemon', nameAr: 'ليمون'},
  {id: 'bergamot', nameEn: 'Bergamot', nameAr: 'برغموت'},
].map(note => ({headacheRisk: 'none', ...note}));

export function createPyramid(tiers) {
  return {top: [], heart: [], base: [], ...tiers};
}

/** Compiles a small catalog. A perfume needs only an `id`, its default name. */
export function createTestCatalog(perfumes, otherSources) {
  const sources = {
    perfumes: perfumes.map(({top = [], heart = [], base = [], ...fields}) => ({
      nameEn: fields.id,
      nameAr: fields.nameEn ?? fields.id,
      brandId: 'dior',
      rankWeight: 5,
      pyramid: {top, heart, base},
      ...fields,
    })),
    brands: BRANDS,
    notes: NOTES,
    perfumers: [
      {id: 'demachy', nameEn: 'François Demachy', nameAr: 'فرانسوا ديماشي'},
    ],
    families: [],
    countries: [],
    knowledgeItems: [],
    programs: [],
    unlabeledBottles: [
      {id: 'amber-attar', bottle: {shape: 'attar', liquidColor: '#B4691E'}},
    ],
    ...otherSources,
  };
  return createCatalog(compileCatalog(sources));
}

export function getIds(records) {
  return records.map(record => record.id);
}
