import {mapById} from '../../src/catalog/createCatalog';
import {getHeadacheRisk} from '../../src/catalog/headacheRisk';
import {createPerfume} from '../../src/catalog/lookups';
import {createNameKeys} from '../../src/catalog/nameKeys';
import {buildNoteIndex} from '../../src/catalog/noteIndex';
import {compareProminence, sortByName} from '../../src/catalog/sorting';

const RECENT_YEAR_COUNT = 2;
const DEFAULT_LIQUID_COLOR = '#F3DC9C';

/** Returns the dominant tint of a bottle: its body if colored, else its liquid. */
function getBottleColor({glassColor, liquidColor} = {}) {
  return glassColor ?? liquidColor ?? DEFAULT_LIQUID_COLOR;
}

function compileNamedRecord(record, imageDirectoryName) {
  return {
    ...record,
    image: `${imageDirectoryName}/${record.id}`,
    nameKeys: createNameKeys(record),
  };
}

function compileNamedRecords(records, imageDirectoryName) {
  return sortByName(
    records.map(record => compileNamedRecord(record, imageDirectoryName)),
    'en',
  );
}

function compilePerfumes(perfumes, notes) {
  const notesById = mapById(notes);
  const recentYears = [...new Set(perfumes.map(({year}) => year))]
    .filter(Boolean)
    .sort((first, second) => second - first)
    .slice(0, RECENT_YEAR_COUNT);
  return perfumes
    .map(({bottle, ...perfume}) =>
      createPerfume({
        ...compileNamedRecord(perfume, `perfumes/${perfume.brandId}`),
        color: getBottleColor(bottle),
        isRecent: recentYears.includes(perfume.year),
        headacheRisk: getHeadacheRisk({notesById}, perfume),
      }),
    )
    .sort(compareProminence);
}

function compileProgram(program) {
  return {
    ...program,
    days: program.steps.length,
    steps: program.steps.map((step, index) => ({day: index + 1, ...step})),
  };
}

function compileUnlabeledBottle({bottle, ...record}) {
  return {
    ...record,
    image: `bottles/${record.id}`,
    color: getBottleColor(bottle),
  };
}

/**
 * Turns source records into the records that the app bundles: derived fields,
 * name keys and the note index are added, and artwork descriptors are left out.
 */
export function compileCatalog(sources) {
  const perfumes = compilePerfumes(sources.perfumes, sources.notes);
  return {
    ...sources,
    perfumes,
    noteIndex: buildNoteIndex({perfumes, notes: sources.notes}),
    brands: compileNamedRecords(sources.brands, 'brands'),
    perfumers: compileNamedRecords(sources.perfumers, 'perfumers'),
    notes: compileNamedRecords(
      sources.notes.map(({artwork, ...note}) => note),
      'notes',
    ),
    programs: sources.programs.map(compileProgram),
    unlabeledBottles: sources.unlabeledBottles.map(compileUnlabeledBottle),
  };
}
