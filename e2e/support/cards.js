import {readFile} from 'node:fs/promises';

const ENTITY_KINDS = {
  brand: {routeName: 'Brand', recordsName: 'brandsById'},
  perfumer: {routeName: 'Perfumer', recordsName: 'perfumersById'},
};

/** Opens the Export card screen from the page of a catalog record. */
export async function openCard(app, subjectKind, subjectId) {
  const {t, catalog, localize} = app;
  if (subjectKind === 'perfume') {
    await app.openPerfume(subjectId);
  } else {
    const {routeName, recordsName} = ENTITY_KINDS[subjectKind];
    const name = localize(catalog[recordsName].get(subjectId));
    await app.search(name);
    await app
      .getButton(`${t(`search.entityKinds.${routeName}`)}: ${name}`)
      .click();
  }
  await app.getButton(t('common.exportCard')).click();
}

export function selectSize({t, getRadio}, {id, width, height}) {
  const name = t(`cards.sizes.${id}`);
  return getRadio(t('cards.sizeLabel', {name, width, height})).click();
}

/** Presses button and returns the image, which the preview's stand-ins download. */
export async function downloadCard(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', {timeout: 60000}),
    button.click(),
  ]);
  return readFile(await download.path());
}

/** Returns the texts of the previewed card that leave it, or overlap the artwork or each other. */
export function findMisplacedTexts(page) {
  const card = page.getByRole('img').getByTestId('card');
  return card.evaluate(cardElement => {
    const tolerance = 0.5;
    const cardBox = cardElement.getBoundingClientRect();
    const texts = [...cardElement.querySelectorAll('[dir=auto]')];
    const artwork = cardElement.querySelector('[data-testid=cardArtwork]');
    const boxes = [...texts, artwork.firstElementChild].map(element =>
      element.getBoundingClientRect(),
    );
    const hasOverlap = (first, second) =>
      first !== second &&
      first.right - second.left > tolerance &&
      second.right - first.left > tolerance &&
      first.bottom - second.top > tolerance &&
      second.bottom - first.top > tolerance;
    const isMisplaced = box =>
      box.top < cardBox.top ||
      box.bottom > cardBox.bottom ||
      boxes.some(other => hasOverlap(box, other));

    return texts
      .filter((text, index) => isMisplaced(boxes[index]))
      .map(text => text.textContent);
  });
}
