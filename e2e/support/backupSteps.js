import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

export const BACKUP_PASSWORD = 'عود and amber';

/** On the backup screen. */
export async function submitBackupPassword({app}, password = BACKUP_PASSWORD) {
  await app.getField(app.t('settings.password.label')).fill(password);
  await app.getField(app.t('settings.password.repeat')).fill(password);
  await app.getButton(app.t('settings.backup.submit')).click();
}

/** From any tab, ending on the More tab. Resolves to the file, {name, mimeType, buffer}. */
export async function createBackup({app, page}, password = BACKUP_PASSWORD) {
  await app.openFromMore('Settings');
  await app.getRow(app.t('settings.backup.title')).click();
  await submitBackupPassword({app}, password);
  const downloadPromise = page.waitForEvent('download');
  await app.getButton(app.t('settings.backup.confirm')).click();
  const download = await downloadPromise;
  await app.getButton(app.t('common.done')).click();
  await app.goBack();
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

/** From any tab, ending on profile creation. */
export async function deleteAllData({app}) {
  const {t} = app;
  await app.openFromMore('Settings');
  await app.getRow(t('settings.deleteAll.title')).click();
  await app.getButton(t('settings.deleteAll.continue')).click();
  await app
    .getField(t('settings.deleteAll.wordLabel'))
    .fill(app.isRtl ? 'حذف' : 'DELETE');
  await app.getButton(t('settings.deleteAll.submit')).click();
  await expect(app.getButton(t('profiles.restore'))).toBeVisible();
}

/** On the first step of the restore screen. */
export async function chooseBackupFile({app, page}, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await app.getButton(app.t('settings.restore.chooseFile')).click();
  await (await chooserPromise).setFiles(file);
}

/** On the second step of the restore screen. */
export async function submitRestorePassword({app}, password = BACKUP_PASSWORD) {
  await app.getField(app.t('settings.password.label')).fill(password);
  await app.getButton(app.t('settings.restore.open')).click();
}

/** From first-launch profile creation, ending on the profile picker. file is what createBackup resolved to. */
export async function restoreBackup(
  {app, page},
  file,
  password = BACKUP_PASSWORD,
) {
  await app.getButton(app.t('profiles.restore')).click();
  await chooseBackupFile({app, page}, file);
  await submitRestorePassword({app}, password);
  await app.getButton(app.t('settings.restore.submit')).click();
  await expect(app.getText(app.t('profiles.question'))).toBeVisible();
}
