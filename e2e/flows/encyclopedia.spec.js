import {getPerfumeNotes} from '../../src/catalog/lookups';
import {expect, test} from '../support/test';

const SHALIMAR = 'guerlain-shalimar';

test('acceptance 2: an Arabic name is found offline and shows three tiers', async ({
  app,
  page,
  context,
}) => {
  await app.startFresh();
  await context.setOffline(true);

  await app.search('شَاليمار');
  await app.getRow(app.getPerfumeName(SHALIMAR)).click();

  const {pyramid} = app.catalog.perfumesById.get(SHALIMAR);
  for (const tier of ['top', 'heart', 'base']) {
    const tierGroup = page.getByRole('group', {
      name: app.t(`perfume.tiers.${tier}`),
    });
    await expect(tierGroup.getByRole('button')).toHaveCount(
      pyramid[tier].length,
    );
  }
});

test('acceptance 3: the year 2015 and the note rose filter together', async ({
  app,
  page,
}) => {
  const {t, catalog, localize} = app;
  const expectedPerfumes = catalog.perfumes.filter(
    perfume =>
      perfume.year === 2015 &&
      getPerfumeNotes(catalog, perfume).some(
        note => note.id === 'rose' || note.parentId === 'rose',
      ),
  );
  // Tall enough for the list to render every result.
  await page.setViewportSize({
    width: 390,
    height: 400 + 100 * expectedPerfumes.length,
  });
  await app.startFresh();
  await app.openTab('Encyclopedia');

  await app.getButton(t('search.filters.year')).click();
  await app.getField(t('search.yearFrom')).fill(app.isRtl ? '٢٠١٥' : '2015');
  await app.getButton(t('search.apply')).click();
  await app.getButton(t('search.filters.note')).click();
  await page.getByRole('searchbox').fill('rose');
  await page
    .getByRole('checkbox', {
      name: localize(catalog.notesById.get('rose')),
      exact: true,
    })
    .click();
  await app.getButton(t('common.done')).click();

  await expect(
    app.getText(t('common.perfumeCount', {count: expectedPerfumes.length})),
  ).toBeVisible();
  for (const perfume of expectedPerfumes) {
    await expect(app.getRow(localize(perfume))).toContainText('2015');
  }
});

test('acceptance 4: a high-risk note gives the High badge and is listed', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startFresh();

  await app.openPerfume(SHALIMAR);

  const panel = page.getByRole('group', {name: t('perfume.headacheIndex')});
  await expect(
    panel.getByRole('img', {
      name: t('perfume.riskLabel', {level: t('perfume.riskLevels.high')}),
    }),
  ).toBeVisible();
  await expect(panel).toContainText(
    app.localize(app.catalog.notesById.get('incense')),
  );
});
