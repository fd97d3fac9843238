import {addDays} from '../../src/domain/dates';
import {expect, test} from '../support/test';

const SHALIMAR = 'guerlain-shalimar';
const TODAY = '2027-01-10';

test('acceptance 5: a wishlist item moved to Owned appears only there', async ({
  app,
  page,
}) => {
  const {t} = app;
  const openSegment = kind =>
    page.getByRole('tab', {name: t(`collection.segments.${kind}`)}).click();
  await app.startFresh();
  await app.openPerfume(SHALIMAR);
  await page
    .getByRole('checkbox', {name: t('collection.kinds.wishlist')})
    .click();
  await app.goBack();
  await app.openTab('Collection');
  await openSegment('wishlist');

  await app.getButton(t('collection.moveToOwned')).click();

  await expect(
    page.getByRole('tab', {
      name: `${t('collection.segments.owned')} 1`,
      selected: true,
    }),
  ).toBeVisible();
  await expect(app.getRow(app.getPerfumeName(SHALIMAR))).toBeVisible();
  await openSegment('wishlist');
  await expect(app.getText(t('collection.emptyKinds.wishlist'))).toBeVisible();
});

test('a swipe deletes an item and Undo brings it back', async ({app}) => {
  const {t} = app;
  await app.startFresh();
  await app.openPerfume(SHALIMAR);
  await app.addToCollection('owned');
  await app.goBack();
  await app.openTab('Collection');
  const row = app.getRow(t('collection.notWorn'));

  await app.swipe(row, {x: app.isRtl ? 150 : -150});
  await app.getButton(t('common.delete')).click();
  await expect(app.getText(t('collection.empty'))).toBeVisible();
  await app.getButton(t('common.undo')).click();

  await expect(row).toContainText(app.getPerfumeName(SHALIMAR));
});

test('acceptance 6: logging today again edits the same entry', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startFresh();
  await app.logToday(SHALIMAR);
  await app.dismissMedal();
  await app.openTab('Log');

  await app.getButton(t('wear.logToday')).click();
  await expect(app.getRadio(t('wear.moods.calm'))).toBeChecked();
  await app.getRadio(t('wear.moods.happy')).click();
  await app.save();

  const entryRows = page.getByRole('button', {
    name: app.getPerfumeName(SHALIMAR),
  });
  await expect(entryRows).toHaveCount(1);
  await expect(entryRows).toContainText(t('wear.moods.happy'));
});

test('acceptance 7: the seventh day earns streak_7 and shows on the timeline', async ({
  app,
  page,
}) => {
  const {t} = app;
  const medalName = t('medals.names.streak_7');
  await app.startFresh();
  await app.logToday(SHALIMAR);
  await app.dismissMedal();
  await app.openTab('Log');

  for (let daysAgo = 1; daysAgo <= 6; daysAgo += 1) {
    await app
      .getButton(app.formatDate(addDays(TODAY, -daysAgo), 'weekdayDayMonth'))
      .click();
    await app.getButton(app.getPerfumeName(SHALIMAR)).click();
    await app.getRadio(t('wear.moods.calm')).click();
    await app.save();
  }

  await expect(page.getByRole('alertdialog')).toContainText(medalName);
  await app.dismissMedal();
  await app.getButton(t('more.routes.Medals')).click();
  await expect(app.getHeading(medalName)).toBeHidden();
  await page.getByRole('switch', {name: t('medals.timeline')}).click();
  await expect(app.getHeading(medalName)).toBeVisible();
});
