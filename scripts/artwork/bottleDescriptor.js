import {z} from 'zod';

import {BODY_SHAPES} from './bottles/bodyShapes';
import {METAL_COLORS} from './bottles/bottleColors';
import {CAP_SCALES, CAP_SHAPES} from './bottles/capShapes';

const colorSchema = z
  .string()
  .regex(/^#[0-9A-Fa-f]{6}$/, 'Expected a color as #RRGGBB');

/** The first of `values` is the default. */
function createChoiceSchema(values) {
  return z.enum(values).default(values[0]);
}

/** A complete bottle descriptor, as specified in docs/catalog.md. Parsing fills in the defaults. */
export const bottleDescriptorSchema = z.strictObject({
  shape: z.enum(Object.keys(BODY_SHAPES)),
  aspect: z.number().min(0.25).max(1.6).optional(),
  base: createChoiceSchema(['medium', 'thin', 'thick']),
  texture: createChoiceSchema([
    'none',
    'ribbed',
    'banded',
    'quilted',
    'filigree',
  ]),
  finish: createChoiceSchema(['clear', 'frosted', 'lacquer', 'metal']),
  glassColor: colorSchema.optional(),
  topColor: colorSchema.optional(),
  liquidColor: colorSchema.optional(),
  capShape: createChoiceSchema([...Object.keys(CAP_SHAPES), 'flush']),
  capSize: createChoiceSchema(Object.keys(CAP_SCALES)),
  capMaterial: createChoiceSchema(['metal', 'lacquer', 'glass', 'wood']),
  capColor: colorSchema.optional(),
  metal: createChoiceSchema(Object.keys(METAL_COLORS)),
  labelStyle: createChoiceSchema([
    'print',
    'paper',
    'oval',
    'plate',
    'medallion',
    'none',
  ]),
  labelColor: colorSchema.optional(),
  inkColor: colorSchema.optional(),
  font: createChoiceSchema([
    'serif',
    'roman',
    'sans',
    'didone',
    'script',
    'arabic',
  ]),
  labelText: z.string().min(1).optional(),
});

/** Merges `bottle` over the entry of `bottleLines` that it names, and validates the result. Throws if it is invalid. */
export function resolveBottleDescriptor(
  {line, ...overrides},
  bottleLines = {},
) {
  if (line !== undefined && !Object.hasOwn(bottleLines, line)) {
    throw new Error(`bottle.line "${line}" is not a key of bottleLines`);
  }
  const result = bottleDescriptorSchema.safeParse({
    ...bottleLines[line],
    ...overrides,
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}
