import {
  createBackup,
  deleteAllData,
  restoreBackup,
} from '../support/backupSteps';
import {expect, test} from '../support/test';

test('a custom attar, its entry and a trigger survive backup and restore, in their own profile only', async ({
  app,
  page,
}) => {
  const {t} = app;
  const attarName = app.isRtl ? 'مخلط جدتي' : 'Grandma blend';
  const noteName = app.localize(app.catalog.notesById.get('taif-rose'));
  const warning = t('perfume.containsTriggers', {notes: noteName});
  await app.startFresh();

  await app.search(attarName);
  await app.getButton(t('search.addCustomPerfume')).click();
  await app.getRadio(t('perfume.forms.oil')).click();
  await app.getRow(`${t('customPerfume.tiers.heart')}:`).click();
  await page.getByRole('searchbox').fill(noteName);
  await page.getByRole('checkbox', {name: noteName, exact: true}).click();
  await app.getButton(t('common.done')).click();
  await app.save();
  await app.getRow(attarName).click();
  await app.getButton(t('perfume.logWear')).click();
  await app.getRadio(t('wear.moods.calm')).click();
  await app.save();
  await app.dismissMedal();
  await app.getButton(noteName).click();
  await page.getByRole('switch', {name: t('triggers.toggle')}).click();
  await app.goBack();
  await expect(app.getText(warning)).toBeVisible();
  await app.goBack();

  const backupFile = await createBackup({app, page});
  await deleteAllData({app});
  await restoreBackup({app, page}, backupFile);
  await app.getButton('A').click();

  await expect(app.getRow(t('home.wearingToday'))).toContainText(attarName);
  await app.search(attarName);
  await expect(page.getByRole('img', {name: warning})).toBeVisible();

  await app.addProfile('B');
  await expect(app.getButton(t('wear.logToday'))).toBeVisible();
  await app.search(attarName);
  await expect(app.getText(t('search.noResults'))).toBeVisible();
  await app.openFromMore('Triggers');
  await expect(app.getText(t('triggers.empty'))).toBeVisible();
});
