import {CARD_SIZES} from '../../src/theme/cardTheme';
import {downloadCard, openCard, selectSize} from '../support/cards';
import {expect, test} from '../support/test';

test('export card', async ({app, capture}) => {
  await app.startFresh();
  await openCard(app, 'perfume', 'guerlain-shalimar');
  await capture('card-story');
  await selectSize(app, CARD_SIZES.square);
  await downloadCard(app.getButton(app.t('cards.save')));
  await expect(app.getText(app.t('cards.saved'))).toBeVisible();
  await capture('card-saved');
});

test('photo permission denied', async ({app, capture}) => {
  const {t} = app;
  await app.startFresh('photos=denied');
  await openCard(app, 'brand', 'amouage');
  await selectSize(app, CARD_SIZES.landscape);
  await capture('card-landscape');
  await app.getButton(t('cards.save')).click();
  await expect(app.getHeading(t('cards.denied.title'))).toBeVisible();
  await capture('card-denied');
  await downloadCard(app.getButton(t('cards.denied.share')));
});
