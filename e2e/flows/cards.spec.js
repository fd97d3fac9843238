import sharp from 'sharp';
import {CARD_SIZES} from '../../src/theme/cardTheme';
import {downloadCard, openCard, selectSize} from '../support/cards';
import {ARABIC_ONLY, expect, test} from '../support/test';

const SHALIMAR = 'guerlain-shalimar';

test('check 8: a Story card is shared as a 1080 x 1920 image in both languages', async ({
  app,
  page,
}) => {
  const {nameEn, nameAr} = app.catalog.perfumesById.get(SHALIMAR);
  await app.startFresh();
  await openCard(app, 'perfume', SHALIMAR);
  await selectSize(app, CARD_SIZES.story);
  await expect(page.getByTestId('card')).toContainText(nameEn);
  await expect(page.getByTestId('card')).toContainText(nameAr);

  const image = await downloadCard(app.getButton(app.t('cards.share')));

  expect(await sharp(image).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
});

test(
  'a card is identical after the language and the theme change',
  ARABIC_ONLY,
  async ({app, page}) => {
    const {t, otherLanguage} = app;
    await app.startFresh();
    await openCard(app, 'perfume', SHALIMAR);
    await selectSize(app, CARD_SIZES.landscape);
    const firstImage = await downloadCard(app.getButton(t('cards.share')));

    await page.emulateMedia({colorScheme: 'dark'});
    await app.getRow(t(`common.languageNames.${otherLanguage}`)).click();
    const secondImage = await downloadCard(
      app.getButton(t('cards.share', {lng: otherLanguage})),
    );

    expect(secondImage.equals(firstImage)).toBe(true);
  },
);
