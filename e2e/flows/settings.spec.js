import {webcrypto} from 'node:crypto';
import {SAMPLE_PROFILES} from '../../dev/samples/sampleProfiles';
import {utf8} from '../../dev/standIns/utf8';
import {decryptBackup} from '../../src/backup/encryption';
import {
  BACKUP_PASSWORD,
  chooseBackupFile,
  createBackup,
  deleteAllData,
  restoreBackup,
  submitRestorePassword,
} from '../support/backupSteps';
import {expect, test} from '../support/test';

async function readTables({buffer}) {
  return JSON.parse(
    utf8.decode(await decryptBackup(webcrypto, buffer, BACKUP_PASSWORD)),
  ).tables;
}

test('acceptance 11: a wrong password restores nothing, and the right one restores every record', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startWithSamples();
  const file = await createBackup({app, page});
  await deleteAllData({app});

  await app.getButton(t('profiles.restore')).click();
  await chooseBackupFile({app, page}, file);
  await submitRestorePassword({app}, 'wrong password');
  await expect(
    app.getText(t('settings.failures.cannotOpen.title')),
  ).toBeVisible();

  // Only a database without profiles opens on the screen that restoreBackup starts from.
  await page.reload();
  await restoreBackup({app, page}, file);
  await app.getButton(SAMPLE_PROFILES.collector[app.language]).click();
  expect(await readTables(await createBackup({app, page}))).toEqual(
    await readTables(file),
  );
});

test('acceptance 12: step 1 of delete all removes nothing, and step 2 removes everything', async ({
  app,
  page,
}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openFromMore('Settings');
  await app.getRow(t('settings.deleteAll.title')).click();
  await expect(
    app.getHeading(t('settings.deleteAll.warningHeading')),
  ).toBeVisible();

  await page.reload();
  await app.getButton(SAMPLE_PROFILES.collector[app.language]).click();
  await app.openTab('Collection');
  await expect(app.getRow(t('collection.size', {size: 100}))).toBeVisible();

  await deleteAllData({app});
  await app.createProfile('A');
  const {profiles, ...otherTables} = await readTables(
    await createBackup({app, page}),
  );
  expect(profiles).toMatchObject([{name: 'A'}]);
  expect(Object.values(otherTables).flat()).toEqual([]);
});
