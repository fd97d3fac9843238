import {expect, test} from '../support/test';

const SHALIMAR = 'guerlain-shalimar';

test('first launch and empty states', async ({app, page, capture}) => {
  const {t} = app;
  await page.goto('/');
  await expect(app.getField(t('profiles.name'))).toBeVisible();
  await capture('profile-create');
  await app.getButton(t('profiles.create')).click();
  await app.getRow(t('profiles.currency')).click();
  await capture('profile-currency');
  await app.getButton(t('common.close')).click();
  await capture('profile-invalid');
  await app.createProfile('A');
  await capture('home-empty');
  await app.openTab('Collection');
  await capture('collection-empty');
  await app.openTab('Log');
  await capture('log-empty');
  await app.getButton(t('wear.logToday')).click();
  await app.save();
  await capture('wear-invalid');
  await app.choosePerfume(SHALIMAR);
  await app.getRadio(t('wear.moods.calm')).click();
  await app.goBack();
  await capture('form-discard');
  await app.getButton(t('common.discard.cancel')).click();
  await app.save();
  await capture('medal-celebration');
});

test('diary', async ({app, page, capture}) => {
  const {t} = app;
  await page.goto('/?samples');
  await expect(app.getButton(t('profiles.add'))).toBeVisible();
  await capture('profile-picker');
  await app.startWithSamples();
  await capture('home');
  await app.openProfileSwitcher();
  await capture('profile-switcher');
  await app.getButton(t('common.close')).click();
  await app.openTab('Log');
  await capture('log');
  await app.getButton(t('wear.logToday')).click();
  await capture('wear-form');
  await app.getButton(t('wear.addAnother')).click();
  await capture('wear-picker');
  await app.getButton(t('common.close')).click();
  await app.goBack();
  await app.openTab('More');
  await capture('more');
  await app.openFromMore('Medals');
  await page.getByRole('switch').click();
  await capture('medals');
});

test('collection', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openTab('Collection');
  const firstRow = app.getRow(t('collection.size', {size: 100}));
  await capture('collection');
  await app.getRow(t('common.sortBy')).click();
  await capture('collection-sort');
  await app.getButton(t('common.close')).click();
  await app.swipe(firstRow, {x: app.isRtl ? 150 : -150});
  await capture('collection-swipe');
  await app.getButton(t('common.delete')).click();
  await capture('collection-undo');
  await page
    .getByRole('tab', {name: t('collection.segments.wishlist')})
    .click();
  await capture('collection-wishlist');
  await page.getByRole('tab', {name: t('collection.segments.owned')}).click();
  await app.getRow(t('collection.size', {size: 50})).click();
  await capture('collection-item');
});

test('search', async ({app, page, capture}) => {
  const {t} = app;
  await app.startFresh();
  await app.openTab('Encyclopedia');
  await capture('encyclopedia');
  await app.getText(t('search.directories.notes')).scrollIntoViewIfNeeded();
  await app.getRow(t('search.directories.perfumers')).scrollIntoViewIfNeeded();
  await capture('encyclopedia-end');
  await app.getButton(t('search.filters.brand')).click();
  await capture('search-brand-filter');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('search.filters.note')).click();
  await page.getByRole('searchbox').fill('rose');
  const roseName = app.localize(app.catalog.notesById.get('rose'));
  await page.getByRole('checkbox', {name: roseName, exact: true}).click();
  await capture('search-note-filter');
  await app.getButton(t('common.done')).click();
  await app.getButton(t('search.filters.year')).click();
  await app.getField(t('search.yearFrom')).fill('15');
  await app.getButton(t('search.apply')).click();
  await capture('search-year-invalid');
  await app.getField(t('search.yearFrom')).fill('2015');
  await app.getButton(t('search.apply')).click();
  await capture('search-filtered');
  await app.search('lataffa');
  await expect(app.getHeading(t('search.didYouMean'))).toBeVisible();
  await capture('search-no-results');
  await app.getButton(t('search.clearFilters')).click();
  await app.search(app.isRtl ? 'عود' : 'oud');
  await capture('search-results');
  await app.getButton(t('search.select')).click();
  await page.getByRole('checkbox').first().click();
  await capture('search-select');
});

test('perfume', async ({app, page, capture}) => {
  const {t} = app;
  await app.startFresh();
  await app.openPerfume(SHALIMAR);
  await capture('perfume');
  for (const slide of ['notes', 'house']) {
    await app.swipe(page.getByTestId('carousel'), {x: app.isRtl ? 240 : -240});
    await expect(
      page.getByRole('img', {name: t(`perfume.slides.${slide}`)}),
    ).toBeVisible();
    await capture(`perfume-slide-${slide}`);
  }
  await page
    .getByRole('group', {name: t('perfume.tiers.heart')})
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture('perfume-pyramid');
  await app
    .getHeading(t('perfume.headacheIndex'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture('perfume-headache');
  await app.getButton(t('perfume.review')).click();
  await app.getButton(t('collection.setRating', {rating: 4})).click();
  await app.getButton(t('collection.setRating', {rating: 3.5})).click();
  await app.getRadio(t('collection.kinds.owned')).click();
  await capture('perfume-review');
  await app.save();
  await app
    .getHeading(t('perfume.similar'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture('perfume-similar');
  await app.getButton(t('collection.addTitle')).click();
  await capture('perfume-add');
});

test('failures', async ({app, page, capture}) => {
  const {t} = app;
  await page.goto('/?failure=open');
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await capture('database-error');
  await app.startFresh();
  await app.setPreviewOptions('failure=read');
  await app.openTab('Collection');
  await capture('query-error');
  await app.setPreviewOptions('failure=write');
  await app.openTab('Home');
  await app.logToday(SHALIMAR);
  await capture('save-error');
});
