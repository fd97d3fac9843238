// Usage: npm run artwork -- [kind] [brandId...]. See docs/artwork.md.
import {
  renderPerfumeBottles,
  renderUnlabeledBottles,
} from './bottles/renderBottleImages';
import {renderPerfumerMonograms} from './monograms/renderPerfumerMonograms';
import {renderNoteImages} from './notes/renderNoteImages';
import {renderBrandPlates} from './plates/renderBrandPlates';

const RENDERERS_BY_KIND = {
  bottles: () => renderUnlabeledBottles(),
  notes: () => renderNoteImages(),
  plates: () => renderBrandPlates(),
  monograms: () => renderPerfumerMonograms(),
  perfumes: brandIds => renderPerfumeBottles(brandIds),
};

async function renderArtwork([selectedKind, ...brandIds]) {
  const kinds = Object.keys(RENDERERS_BY_KIND);
  if (selectedKind !== undefined && !kinds.includes(selectedKind)) {
    throw new Error(
      `kind must be one of ${kinds.join(', ')}; received "${selectedKind}"`,
    );
  }
  for (const kind of selectedKind ? [selectedKind] : kinds) {
    const startTime = Date.now();
    const renderedIds = await RENDERERS_BY_KIND[kind](brandIds);
    const seconds = Math.round((Date.now() - startTime) / 1000);
    console.log(
      `${kind}: rendered ${renderedIds.length} images in ${seconds} s`,
    );
  }
}

renderArtwork(process.argv.slice(2)).catch(error => {
  console.error(error);
  process.exitCode = 1;
});
