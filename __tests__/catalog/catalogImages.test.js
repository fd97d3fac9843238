import {compileCatalog} from '../../scripts/catalog/compileCatalog';
import {listImageKeys, readSources} from '../../scripts/catalog/readSources';

const {perfumes, brands, perfumers, notes, unlabeledBottles} =
  compileCatalog(readSources());
const recordKeys = new Set(
  [...perfumes, ...brands, ...perfumers, ...notes, ...unlabeledBottles].map(
    record => record.image,
  ),
);
const fileKeys = new Set(listImageKeys());

test('every record has an image file', () => {
  expect([...recordKeys].filter(key => !fileKeys.has(key))).toEqual([]);
});

test('every image file belongs to a record', () => {
  expect([...fileKeys].filter(key => !recordKeys.has(key))).toEqual([]);
});
