import {
  getPerfume,
  getPerfumeBrand,
  getPerfumesByPerfumer,
} from '../../catalog/lookups';
import {PYRAMID_TIERS} from '../../domain/customPerfume';
import {createI18n} from '../../i18n/createI18n';
import {createLocalizer, joinFacts} from '../../i18n/createLocalizer';

// No catalog tier is longer, so this shortens only a user's own perfume.
const MAXIMUM_NOTES_PER_TIER = 12;
const MAXIMUM_BOTTLE_COUNT = 3;

const i18n = createI18n('en');
const ENGLISH = createLocalizer(i18n.getFixedT('en'), 'en');
const ARABIC = createLocalizer(i18n.getFixedT('ar'), 'ar');

/** Returns {en, ar}: the result of getText(localizer) in each language. */
function translateBoth(getText) {
  return {en: getText(ENGLISH), ar: getText(ARABIC)};
}

export const APP_NAMES = translateBoth(({t}) => t('common.appName'));

function listNames(records, omittedCount = 0) {
  return translateBoth(({t, localize, joinList}) => {
    const names = joinList(records.map(record => localize(record)));
    return omittedCount > 0
      ? `${names} ${t('cards.moreNotes', {omittedCount})}`
      : names;
  });
}

function createTierSections(catalog, {pyramid}) {
  return PYRAMID_TIERS.flatMap(tier => {
    const notes = pyramid[tier]
      .map(noteId => catalog.notesById.get(noteId))
      .filter(Boolean);
    const shownNotes = notes.slice(0, MAXIMUM_NOTES_PER_TIER);
    const section = {
      id: tier,
      label: translateBoth(({t}) => t(`perfume.tiers.${tier}`)),
      text: listNames(shownNotes, notes.length - shownNotes.length),
    };
    return notes.length > 0 ? [section] : [];
  });
}

function createPerfumeContent(catalog, perfumeId) {
  const perfume = getPerfume(catalog, perfumeId);
  const brand = getPerfumeBrand(catalog, perfume);
  const {year, form, isCustom, isPyramidEditorial} = perfume;

  return {
    name: translateBoth(({localize}) => localize(perfume)),
    subtitle: translateBoth(({t, localize}) =>
      joinFacts([
        brand && localize(brand),
        year,
        isCustom && t(`perfume.forms.${form}`),
      ]),
    ),
    sections: createTierSections(catalog, perfume),
    footnote: translateBoth(({t}) =>
      isPyramidEditorial
        ? `${t('cards.bottleFootnote')}\n${t('cards.pyramidFootnote')}`
        : t('cards.bottleFootnote'),
    ),
    emblem: null,
    bottleImages: [perfume.image],
  };
}

/** The content that brands and perfumers share; perfumes is in order of prominence. */
function createBiographyContent(record, perfumes) {
  const shownPerfumes = perfumes.slice(0, MAXIMUM_BOTTLE_COUNT);

  return {
    name: translateBoth(({localize}) => localize(record)),
    sections: [
      {id: 'bio', text: translateBoth(({localize}) => localize(record, 'bio'))},
      {
        id: 'perfumes',
        label: translateBoth(({t}) => t('cards.selectedPerfumes')),
        text: listNames(shownPerfumes),
      },
    ],
    footnote: translateBoth(({t}) =>
      shownPerfumes.length > 1
        ? t('cards.bottlesFootnote')
        : t('cards.bottleFootnote'),
    ),
    bottleImages: shownPerfumes.map(perfume => perfume.image),
  };
}

function createBrandContent(catalog, brandId) {
  const brand = catalog.brandsById.get(brandId);
  const country = catalog.countriesById.get(brand.country);
  const perfumes = catalog.perfumes.filter(
    perfume => perfume.brandId === brandId && !perfume.isCustom,
  );

  return {
    ...createBiographyContent(brand, perfumes),
    subtitle: translateBoth(({t, localize}) =>
      joinFacts([
        localize(country),
        brand.founded && t('cards.founded', {year: brand.founded}),
      ]),
    ),
    emblem: {image: brand.image, shape: 'plate'},
  };
}

function createPerfumerContent(catalog, perfumerId) {
  const perfumer = catalog.perfumersById.get(perfumerId);
  const perfumes = getPerfumesByPerfumer(catalog, perfumerId);

  return {
    ...createBiographyContent(perfumer, perfumes),
    subtitle: translateBoth(({t}) => t('cards.perfumer')),
    emblem: {image: perfumer.image, shape: 'disc'},
  };
}

const CONTENT_FACTORIES = {
  perfume: createPerfumeContent,
  brand: createBrandContent,
  perfumer: createPerfumerContent,
};

/**
 * Returns {name, subtitle, sections, footnote, emblem, bottleImages}. Each text
 * is an {en, ar} pair, and a section is {id, label?, text}.
 */
export function createCardContent(catalog, subjectKind, subjectId) {
  return CONTENT_FACTORIES[subjectKind](catalog, subjectId);
}
