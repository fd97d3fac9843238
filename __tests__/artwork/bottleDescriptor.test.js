/** @jest-environment node */
import {resolveBottleDescriptor} from '../../scripts/artwork/bottleDescriptor';
import {createPerfumeJobs} from '../../scripts/artwork/bottles/bottleJobs';

test('fills in the documented defaults', () => {
  expect(resolveBottleDescriptor({shape: 'box'})).toEqual({
    shape: 'box',
    base: 'medium',
    texture: 'none',
    finish: 'clear',
    capShape: 'cylinder',
    capSize: 'medium',
    capMaterial: 'metal',
    metal: 'gold',
    labelStyle: 'print',
    font: 'serif',
  });
});

test('lets a perfume override its bottle line', () => {
  const bottleLines = {classic: {shape: 'urn', metal: 'silver'}};
  expect(
    resolveBottleDescriptor({line: 'classic', metal: 'bronze'}, bottleLines),
  ).toMatchObject({shape: 'urn', metal: 'bronze'});
});

test.each([
  ['an unknown line', {line: 'missing'}, 'missing'],
  ['an unknown shape', {shape: 'star'}, 'shape'],
  ['a misspelled field', {shape: 'box', capColour: '#000000'}, 'capColour'],
  ['a named color', {shape: 'box', glassColor: 'red'}, 'glassColor'],
  ['an aspect out of range', {shape: 'box', aspect: 2}, 'aspect'],
])('rejects %s and names it', (_, bottle, expectedMessage) => {
  expect(() => resolveBottleDescriptor(bottle)).toThrow(expectedMessage);
});

test('reports an invalid perfume and keeps the valid one', () => {
  const perfumes = [
    {id: 'invalid', bottle: {shape: 'star'}},
    {id: 'valid', bottle: {shape: 'box'}},
  ];
  expect(createPerfumeJobs({perfumes}, 'House')).toMatchObject({
    jobs: [{id: 'valid'}],
    errors: [expect.stringMatching(/^invalid: /)],
  });
});
