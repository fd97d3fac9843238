import {screen} from '@testing-library/react-native';
import {
  deleteProfile,
  listProfiles,
  setMonthlyBudget,
} from '../../src/queries/profiles';
import {
  createTestDatabase,
  OTHER_PROFILE_ID,
  PROFILE_ID,
  TIMESTAMP,
} from '../support/database';
import {advanceTime, enterText, pressControl} from '../support/renderApp';
import {openSettings} from '../support/settingsSteps';

describe('profile', () => {
  async function openProfileForm() {
    const database = await createTestDatabase();
    await setMonthlyBudget(database, PROFILE_ID, 10000);
    await openSettings({database});
    await pressControl('Edit profile: A');
    return async () => (await listProfiles(database))[0];
  }

  async function chooseDinar() {
    await pressControl(/^Currency/);
    await pressControl(/KWD/, 'radio');
  }

  test('keeps the monthly limit when the currency is unchanged', async () => {
    const readProfile = await openProfileForm();

    await enterText('Name', ' Noor ');
    await pressControl('Save');

    expect(await readProfile()).toMatchObject({
      name: 'Noor',
      monthlyBudgetMinorUnits: 10000,
    });
  });

  test('stores the new limit in the new currency', async () => {
    const readProfile = await openProfileForm();

    await chooseDinar();
    await enterText('Monthly limit in the new currency', '٨٫٥');
    await pressControl('Save');

    expect(await readProfile()).toMatchObject({
      currency: 'KWD',
      monthlyBudgetMinorUnits: 8500,
    });
  });

  test('never carries the old limit into the new currency', async () => {
    const readProfile = await openProfileForm();

    await chooseDinar();
    await pressControl('Save');

    expect(await readProfile()).toMatchObject({
      currency: 'KWD',
      monthlyBudgetMinorUnits: null,
    });
  });

  test('shows the remaining profiles after a deletion', async () => {
    await openSettings();

    await pressControl(/^Delete this profile/);
    await pressControl('Delete profile');

    expect(await screen.findByRole('button', {name: 'B'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'A'})).toBeNull();
  });

  test('returns to profile creation after the last profile is deleted', async () => {
    const database = await createTestDatabase();
    await deleteProfile(database, OTHER_PROFILE_ID);
    await openSettings({database});

    await pressControl(/^Delete this profile/);
    await pressControl('Delete profile');

    expect(
      await screen.findByRole('button', {name: 'Create profile'}),
    ).toBeOnTheScreen();
  });
});

describe('delete all', () => {
  async function openConfirmation() {
    const app = await openSettings();
    await pressControl(/^Delete all data/);
    await pressControl('Continue to delete');
    return app;
  }

  async function submitWord(word) {
    await enterText('Type DELETE to confirm', word);
    await pressControl('Delete everything');
    await advanceTime();
  }

  test('deletes nothing for another word', async () => {
    const {database} = await openConfirmation();

    await submitWord('remove');

    expect(await listProfiles(database)).toHaveLength(2);
  });

  test('removes the stored settings', async () => {
    const {services} = await openConfirmation();
    await services.settingsStorage.setItem('language', 'en');
    await services.settingsStorage.setItem('lastBackupAt', TIMESTAMP);

    await submitWord('حذف');

    const names = ['language', 'lastProfileId', 'lastBackupAt'];
    expect(
      await Promise.all(names.map(services.settingsStorage.getItem)),
    ).toEqual([null, null, null]);
  });

  test('removes cached files', async () => {
    const {services} = await openConfirmation();
    const uri = await services.files.writeCacheFile(
      'card.png',
      new Uint8Array(1),
    );

    await submitWord('delete');

    await expect(services.files.readFile(uri)).rejects.toThrow('ENOENT');
  });

  test('leaves no profile id in the database file', async () => {
    const {database} = await openConfirmation();

    await submitWord('DELETE');

    expect(Buffer.from(database.exportBytes()).includes(PROFILE_ID)).toBe(
      false,
    );
  });

  test('reports a failed deletion and keeps the settings', async () => {
    const {database, services} = await openConfirmation();
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValueOnce(new Error('disk full'));

    await submitWord('DELETE');

    expect(screen.getByText('Could not delete')).toBeOnTheScreen();
    expect(await services.settingsStorage.getItem('lastProfileId')).toBe(
      PROFILE_ID,
    );
  });

  test('reports a cache that could not be cleared', async () => {
    const {services} = await openConfirmation();
    jest
      .spyOn(services.files, 'clearCache')
      .mockRejectedValueOnce(new Error('EACCES'));

    await submitWord('DELETE');

    expect(
      screen.getByText(/some leftovers could not be cleared/),
    ).toBeOnTheScreen();
  });
});
