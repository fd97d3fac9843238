import {
  chooseBackupFile,
  createBackup,
  submitBackupPassword,
  submitRestorePassword,
} from '../support/backupSteps';
import {expect, test} from '../support/test';

test('settings, profile and deletion', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openFromMore('Settings');
  await capture('settings');
  await app.getRow(t('settings.profile.edit')).click();
  await app.getRow(t('profiles.currency')).click();
  await page.getByRole('radio', {name: 'KWD'}).click();
  await capture('settings-profile-currency');
  await app.save();
  await app.getRow(t('settings.profile.delete')).click();
  await capture('settings-profile-delete');
  await app.getButton(t('common.cancel')).click();
  await app.getRow(t('settings.deleteAll.title')).click();
  await capture('settings-delete-warning');
  await app.getButton(t('settings.deleteAll.continue')).click();
  await app.getButton(t('settings.deleteAll.submit')).click();
  await capture('settings-delete-confirm');
});

test('backup', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  await app.openFromMore('Settings');
  await app.getRow(t('settings.backup.title')).click();
  await capture('settings-backup');
  await app
    .getButton(
      t('settings.password.show', {label: t('settings.password.label')}),
    )
    .click();
  await submitBackupPassword({app}, 'rose');
  await capture('settings-backup-invalid');
  await submitBackupPassword({app});
  await capture('settings-backup-confirm');

  // Encryption waits for resumeEncryption, which keeps the progress dialog open.
  await page.evaluate(() => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    const resumption = new Promise(
      resolve => (window.resumeEncryption = resolve),
    );
    crypto.subtle.encrypt = (...args) =>
      resumption.then(() => encrypt(...args));
  });
  await app.getButton(t('settings.backup.confirm')).click();
  await expect(
    app.getText(t('settings.backup.stages.encrypting')),
  ).toBeVisible();
  await capture('settings-backup-progress');

  // The preview's share sheet is a download, which fails once without an object URL.
  await page.evaluate(() => {
    const {createObjectURL} = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new Error('Simulated share failure');
    };
    window.resumeEncryption();
  });
  await expect(app.getText(t('settings.failures.share.title'))).toBeVisible();
  await capture('settings-backup-unshared');
  await app.getButton(t('settings.backup.outcomes.unshared.action')).click();
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await capture('settings-backup-done');
});

test('restore', async ({app, page, capture}) => {
  const {t} = app;
  await app.startWithSamples();
  const file = await createBackup({app, page});
  await app.openFromMore('Settings');
  await app.getRow(t('profiles.restore')).click();
  await capture('settings-restore');
  await chooseBackupFile(
    {app, page},
    {...file, buffer: Buffer.from('a letter')},
  );
  await expect(
    app.getText(t('settings.failures.notBackup.message')),
  ).toBeVisible();
  await capture('settings-restore-other-file');
  await chooseBackupFile({app, page}, file);
  await submitRestorePassword({app}, 'wrong password');
  await expect(
    app.getText(t('settings.failures.cannotOpen.message')),
  ).toBeVisible();
  await capture('settings-restore-wrong-password');
  await submitRestorePassword({app});
  await expect(app.getButton(t('settings.restore.submit'))).toBeVisible();
  await capture('settings-restore-summary');
  await app.getButton(t('settings.restore.submit')).click();
  await capture('settings-restore-confirm');
  await app.setPreviewOptions('samples&failure=write');
  await app.getButton(t('settings.restore.confirm')).click();
  await capture('settings-restore-failed');
});
