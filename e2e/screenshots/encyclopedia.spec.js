import {test} from '../support/test';

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView({block: 'start'}));

test('directories and their pages', async ({app, page, capture}) => {
  const {t, catalog, localize} = app;
  const pages = {
    brands: catalog.brandsById.get('guerlain'),
    perfumers: catalog.perfumersById.get('jacques-guerlain'),
    notes: catalog.notesById.get('oud'),
  };
  await app.startFresh();
  await app.openTab('Encyclopedia');

  for (const [recordKind, record] of Object.entries(pages)) {
    await app
      .getRow(
        t(`search.directoryCounts.${recordKind}`, {
          count: catalog[recordKind].length,
        }),
      )
      .click();
    await capture(`directory-${recordKind}`);
    await page.getByRole('searchbox').fill(localize(record));
    await app.getRow(localize(record)).click();
    await capture(`page-${recordKind}`);
    await app.goBack();
    await app.goBack();
  }
  await app
    .getButton(`${t('common.seeAll')}: ${t('search.landing.awardWinners')}`)
    .click();
  await capture('award-winners');
});

test('knowledge and about', async ({app, page, capture}) => {
  const {t} = app;
  await app.startFresh();
  await app.openFromMore('RecentReleases');
  await capture('recent-releases');
  await app.goBack();
  await app.openFromMore('Knowledge');
  await capture('knowledge-anecdotes');
  await page.getByRole('tab', {name: t('knowledge.kinds.timeline')}).click();
  await capture('knowledge-timelines');
  await app.getRow(app.localize(app.catalog.brandsById.get('amouage'))).click();
  await capture('knowledge-timeline');
  await app.goBack();
  await app.goBack();
  await app.openFromMore('About');
  await capture('about');
  await app.getButton(t('about.topics.credits.title')).click();
  await scrollToTop(app.getButton(t('about.topics.credits.title')));
  await capture('about-credits');
});
