import {createTestCatalog, NOTES} from './catalogFixture';

function compilePerfume(fields) {
  return createTestCatalog([{id: 'dior-dune', ...fields}]).perfumes[0];
}

test('names an image after its record', () => {
  expect(compilePerfume().image).toBe('perfumes/dior/dior-dune');
});

test('gives a perfume without awards an empty list', () => {
  expect(compilePerfume().awards).toEqual([]);
});

test('stores the headache risk of a perfume', () => {
  expect(compilePerfume({base: ['oud']}).headacheRisk).toBe('low');
});

test.each([
  [
    'the body color',
    {glassColor: '#101010', liquidColor: '#E0A23C'},
    '#101010',
  ],
  ['the liquid color of a colorless body', {liquidColor: '#E0A23C'}, '#E0A23C'],
])('takes %s as the tint', (_, bottle, expectedColor) => {
  expect(compilePerfume({bottle}).color).toBe(expectedColor);
});

test('leaves the bottle descriptor out', () => {
  expect(compilePerfume({bottle: {shape: 'box'}})).not.toHaveProperty('bottle');
});

test('leaves note artwork out', () => {
  const notes = [{...NOTES[0], artwork: {glyph: 'rose'}}];
  expect(createTestCatalog([], {notes}).notes[0]).not.toHaveProperty('artwork');
});

test('numbers the steps of a program from day 1', () => {
  const programs = [{id: 'walk', steps: [{textEn: 'A'}, {textEn: 'B'}]}];
  expect(createTestCatalog([], {programs}).programsById.get('walk')).toEqual({
    id: 'walk',
    days: 2,
    steps: [
      {day: 1, textEn: 'A'},
      {day: 2, textEn: 'B'},
    ],
  });
});
