/** @jest-environment node */
import fc from 'fast-check';

import {
  bottleDescriptorSchema,
  resolveBottleDescriptor,
} from '../../scripts/artwork/bottleDescriptor';
import {BODY_SHAPES} from '../../scripts/artwork/bottles/bodyShapes';
import {chooseInkColor} from '../../scripts/artwork/bottles/bottleLabel';
import {createBottleScene} from '../../scripts/artwork/bottles/bottleScene';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 40};

function createChoiceArbitrary(fieldName) {
  return fc.constantFrom(
    ...bottleDescriptorSchema.shape[fieldName].unwrap().options,
  );
}

const sceneArbitrary = fc
  .record({
    shape: fc.constantFrom(...Object.keys(BODY_SHAPES)),
    aspect: fc.integer({min: 25, max: 160}).map(percent => percent / 100),
    capShape: createChoiceArbitrary('capShape'),
    capSize: createChoiceArbitrary('capSize'),
    texture: createChoiceArbitrary('texture'),
  })
  .map(bottle =>
    createBottleScene({
      bottle: resolveBottleDescriptor(bottle),
      nameEn: 'Name',
      houseName: 'House',
    }),
  );

function assertForAllScenes(assertScene) {
  fc.assert(fc.property(sceneArbitrary, assertScene), PROPERTY_OPTIONS);
}

test('every outline has finite coordinates', () => {
  assertForAllScenes(({parts}) => {
    expect(
      parts.flatMap(part => part.outline.flat()).every(Number.isFinite),
    ).toBe(true);
  });
});

test('the top of the cap stays inside the frame', () => {
  assertForAllScenes(({parts, zoom}) => {
    const cap = parts.at(-1);
    expect(zoom * (cap.elevation + cap.size[1])).toBeLessThan(1.001);
  });
});

test('the collar joins the body to the cap without a gap', () => {
  assertForAllScenes(({parts}) => {
    const [body] = parts;
    const [collar, cap] = parts.slice(-2);
    expect(collar.elevation).toBeLessThan(
      body.elevation + body.outline.at(-1)[1],
    );
    expect(collar.elevation + collar.size[1]).toBeGreaterThan(cap.elevation);
  });
});

test('the label stays within the height of the body', () => {
  assertForAllScenes(({parts: [{label, size}]}) => {
    expect(label.centerY - label.halfHeight).toBeGreaterThan(0);
    expect(label.centerY + label.halfHeight).toBeLessThan(size[1]);
  });
});

test('keeps a legible ink', () => {
  expect(chooseInkColor('#101010', '#D4AF37')).toBe('#D4AF37');
});

test('replaces black ink on a black ground with the light ink', () => {
  expect(chooseInkColor('#101010', '#000000')).toBe('#fbf6ea');
});
