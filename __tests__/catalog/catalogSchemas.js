import {z} from 'zod';

// The record formats of docs/catalog.md, as `readSources` returns them.

const NOTE_GROUPS =
  'citrus fruit floral green herbal spice gourmand drink wood resin musk aquatic abstract';

const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const countryCode = z.string().regex(/^[A-Z]{2}$/);
const color = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const text = z
  .string()
  .regex(/^\S(.*\S)?$/s, 'Expected trimmed, non-empty text');
const englishText = text.regex(/[A-Za-z]/, 'Expected English text');
// A name may be only a number, as "212" is.
const arabicName = text
  .regex(/^[^٠-٩۰-۹]*$/, 'Expected Latin digits')
  .regex(/[ء-ي]|^[\d\W]+$/, 'Expected an Arabic name');
const arabicText = arabicName.regex(/[ء-ي]/, 'Expected Arabic text');
const year = z.int().max(2100);

function createSetSchema(item) {
  return z
    .array(item)
    .refine(items => new Set(items).size === items.length, 'Repeated item');
}

function createBilingualFields(fieldName) {
  return {[`${fieldName}En`]: englishText, [`${fieldName}Ar`]: arabicText};
}

const namedFields = {
  id: slug,
  nameEn: text,
  nameAr: arabicName,
  aliases: createSetSchema(text).optional(),
};
const tier = createSetSchema(slug).min(1);

export const SCHEMAS_BY_COLLECTION = {
  perfumes: z.strictObject({
    ...namedFields,
    ...createBilingualFields('desc'),
    brandId: slug,
    year: year.min(1700).nullable(),
    familyId: slug,
    perfumerIds: createSetSchema(slug),
    pyramid: z.strictObject({top: tier, heart: tier, base: tier}),
    isPyramidEditorial: z.boolean().optional(),
    seasons: createSetSchema(
      z.enum(['spring', 'summer', 'autumn', 'winter']),
    ).min(1),
    times: createSetSchema(z.enum(['day', 'night'])).min(1),
    rankWeight: z.int().min(1).max(10),
    awards: z
      .array(z.strictObject({year, ...createBilingualFields('title')}))
      .optional(),
    bottle: z.object(),
  }),
  brands: z
    .strictObject({
      ...namedFields,
      ...createBilingualFields('bio'),
      kind: z.enum(['gulf', 'specialized', 'designer', 'popular']),
      country: countryCode,
      founded: year.nullable(),
      color,
      awardNote: englishText.optional(),
      awardNoteAr: arabicText.optional(),
    })
    .refine(
      brand => Boolean(brand.awardNote) === Boolean(brand.awardNoteAr),
      'Expected awardNote in both languages or in neither',
    ),
  perfumers: z.strictObject({...namedFields, ...createBilingualFields('bio')}),
  notes: z.strictObject({
    ...namedFields,
    ...createBilingualFields('desc'),
    ...createBilingualFields('riskText'),
    group: z.enum(NOTE_GROUPS.split(' ')),
    parentId: slug.optional(),
    headacheRisk: z.enum(['none', 'low', 'high']),
    artwork: z.object({glyph: text, color, glyphColor: color}),
  }),
  families: z.object(namedFields),
  countries: z.strictObject({...namedFields, id: countryCode}),
  knowledgeItems: z
    .strictObject({
      id: slug,
      kind: z.enum(['anecdote', 'mark', 'timeline']),
      houseId: slug.nullable(),
      year: year.nullable(),
      perfumeIds: createSetSchema(slug),
      ...createBilingualFields('title'),
      ...createBilingualFields('body'),
    })
    .refine(
      item => item.kind !== 'timeline' || item.year !== null,
      'Expected a year on a timeline item',
    ),
  programs: z.strictObject({
    id: slug,
    area: z.enum(['exercise', 'nutrition', 'sleep', 'meditation']),
    ...createBilingualFields('title'),
    ...createBilingualFields('summary'),
    steps: z.array(z.strictObject(createBilingualFields('text'))).min(1),
  }),
  unlabeledBottles: z.strictObject({...namedFields, bottle: z.object()}),
};
