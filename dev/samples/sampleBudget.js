import {v4 as createId} from 'uuid';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {addMonths, getDateParts, getMonth} from '../../src/domain/dates';
import {listPerfumeItems} from '../../src/queries/collectionItems';
import {setMonthlyBudget} from '../../src/queries/profiles';
import {savePurchase} from '../../src/queries/purchases';
import {listSamplePerfumeIds} from './sampleDiary';

const MONTHLY_LIMIT_MINOR_UNITS = 100000;
// perfumeIndex is an index into listSamplePerfumeIds.
const PURCHASES = [
  {
    monthsAgo: 0,
    day: 8,
    category: 'perfume',
    amountMinorUnits: 62000,
    perfumeIndex: 0,
  },
  {
    monthsAgo: 0,
    day: 5,
    category: 'sample',
    amountMinorUnits: 11000,
    perfumeIndex: 18,
  },
  {
    monthsAgo: 0,
    day: 3,
    category: 'accessory',
    amountMinorUnits: 7500,
    en: 'Travel atomizer',
    ar: 'بخّاخ للسفر',
  },
  {
    monthsAgo: 0,
    day: 2,
    category: 'other',
    amountMinorUnits: 4500,
    en: 'Gift wrapping',
    ar: 'تغليف هدية',
  },
  {
    monthsAgo: 1,
    day: 24,
    category: 'perfume',
    amountMinorUnits: 78000,
    perfumeIndex: 1,
  },
  {
    monthsAgo: 1,
    day: 17,
    category: 'sample',
    amountMinorUnits: 3850,
    currency: 'EUR',
    perfumeIndex: 19,
  },
  {
    monthsAgo: 1,
    day: 12,
    category: 'accessory',
    amountMinorUnits: 12750,
    currency: 'KWD',
    en: 'Brass incense burner',
    ar: 'مبخرة نحاسية',
  },
  {
    monthsAgo: 1,
    day: 6,
    category: 'perfume',
    amountMinorUnits: 39550,
    perfumeIndex: 2,
  },
  {
    monthsAgo: 2,
    day: 14,
    category: 'perfume',
    amountMinorUnits: 43000,
    perfumeIndex: 3,
  },
  {
    monthsAgo: 3,
    day: 21,
    category: 'perfume',
    amountMinorUnits: 56500,
    perfumeIndex: 4,
  },
  {
    monthsAgo: 3,
    day: 9,
    category: 'sample',
    amountMinorUnits: 9500,
    perfumeIndex: 20,
  },
  {
    monthsAgo: 4,
    day: 11,
    category: 'perfume',
    amountMinorUnits: 28900,
    perfumeIndex: 5,
  },
  {
    monthsAgo: 5,
    day: 19,
    category: 'perfume',
    amountMinorUnits: 72000,
    perfumeIndex: 9,
  },
];

function getPurchaseDate({monthsAgo, day}, today) {
  const pastDay =
    monthsAgo === 0 ? Math.min(day, getDateParts(today).day) : day;
  return `${addMonths(getMonth(today), -monthsAgo)}-${String(pastDay).padStart(2, '0')}`;
}

export async function insertSampleBudget({
  database,
  profileId,
  language,
  today,
  getTimestamp,
}) {
  const {perfumesById} = loadCatalog();
  const perfumeIds = listSamplePerfumeIds();
  await setMonthlyBudget(database, profileId, MONTHLY_LIMIT_MINOR_UNITS);

  for (const sample of PURCHASES) {
    const perfumeId = perfumeIds[sample.perfumeIndex] ?? null;
    const perfume = perfumesById.get(perfumeId);
    const titles = perfume ? {en: perfume.nameEn, ar: perfume.nameAr} : sample;
    const items = await listPerfumeItems(database, profileId, perfumeId);
    const purchase = {
      currency: 'SAR',
      ...sample,
      id: createId(),
      title: titles[language],
      date: getPurchaseDate(sample, today),
      perfumeId,
      itemIds: items.map(item => item.id),
    };
    await savePurchase(database, profileId, purchase, getTimestamp(0));
  }
}
