import {fireEvent, screen} from '@testing-library/react-native';
import {createFiles} from '../../dev/standIns/files';
import {SCHEMA_VERSION} from '../../src/database/migrations';
import {deleteAllRows} from '../../src/queries/allTables';
import {listProfiles} from '../../src/queries/profiles';
import {
  dumpDatabase,
  encryptText,
  PASSWORD,
  readFixture,
  readFixturePayload,
} from '../support/backup';
import {createTestDatabase, TIMESTAMP} from '../support/database';
import {enterText, pressControl, renderApp} from '../support/renderApp';
import {openSettings, PICKER_QUESTION} from '../support/settingsSteps';

// Key derivation takes real time, during which findBy queries advance the fake clock.
const CRYPTO_TIMEOUT = {timeout: 600000};

const waitForText = text => screen.findByText(text, {}, CRYPTO_TIMEOUT);

/** Returns services whose document picker picks fileBytes. */
function createPickerServices(fileBytes = readFixture('backup.pdbk')) {
  const files = createFiles();
  const pickFile = async () => ({
    status: 'picked',
    uri: await files.writeCacheFile('picked-file', fileBytes),
    fileName: 'backup.pdbk',
  });
  return {files, documentPicker: {pickFile}};
}

describe('backup', () => {
  async function fillBackupForm(services) {
    const app = await openSettings({services});
    await pressControl(/^Create a backup/);
    await enterText('Password', PASSWORD);
    await enterText('Repeat the password', PASSWORD);
    await pressControl('Create backup');
    return app;
  }

  test.each(['shared', 'unknown'])(
    'records the date when the share status is %s',
    async status => {
      const {services} = await fillBackupForm({
        shareSheet: {shareFile: async () => status},
      });

      await pressControl('Back up');
      await waitForText('Backup created');

      expect(await services.settingsStorage.getItem('lastBackupAt')).toMatch(
        TIMESTAMP.slice(0, 10),
      );
    },
  );

  test('records no date when the share sheet is cancelled', async () => {
    const {services} = await fillBackupForm({
      shareSheet: {shareFile: async () => 'cancelled'},
    });

    await pressControl('Back up');
    await waitForText('Now save the file');

    expect(await services.settingsStorage.getItem('lastBackupAt')).toBeNull();
  });

  test('shares the same file again after the share sheet fails', async () => {
    const shareFile = jest
      .fn()
      .mockRejectedValueOnce(new Error('No activity'))
      .mockResolvedValue('shared');
    await fillBackupForm({shareSheet: {shareFile}});
    await pressControl('Back up');
    await waitForText('Could not share the file');

    await pressControl('Save or send');

    expect(shareFile.mock.calls[1]).toEqual(shareFile.mock.calls[0]);
  });

  test('shares once when the confirmation is tapped twice', async () => {
    const {services} = await fillBackupForm();

    const confirmButton = screen.getByRole('button', {name: 'Back up'});
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await waitForText('Backup created');

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  test('keeps the form when the file cannot be written', async () => {
    await fillBackupForm({
      files: {
        ...createFiles(),
        writeCacheFile: () => Promise.reject(new Error('ENOSPC')),
      },
    });

    await pressControl('Back up');
    await waitForText('Could not create the backup');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });
});

describe('restore', () => {
  async function submitFile() {
    await pressControl(/^Restore from a backup/);
    await pressControl('Choose file');
    await enterText('Password', PASSWORD);
    await pressControl('Open backup');
  }

  async function confirmRestore() {
    await waitForText('What it holds');
    await pressControl('Restore this backup');
    await pressControl('Replace and restore');
  }

  test('replaces the data and shows the profile picker', async () => {
    const {database} = await openSettings({services: createPickerServices()});

    await submitFile();
    await confirmRestore();

    expect(await waitForText(PICKER_QUESTION)).toBeOnTheScreen();
    expect(await dumpDatabase(database)).toEqual(readFixturePayload().tables);
  });

  test('clears a lastProfileId that the backup lacks', async () => {
    const {services} = await openSettings({services: createPickerServices()});

    await submitFile();
    await confirmRestore();

    expect(await services.settingsStorage.getItem('lastProfileId')).toBeNull();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const {database} = await openSettings({services: createPickerServices()});
    await submitFile();
    await waitForText('What it holds');

    await pressControl('Restore this backup');
    await pressControl('Cancel');

    expect(await listProfiles(database)).toMatchObject([
      {name: 'A'},
      {name: 'B'},
    ]);
  });

  test('reports a failed write and offers the restore again', async () => {
    const {database} = await openSettings({services: createPickerServices()});
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValueOnce(new Error('disk full'));

    await submitFile();
    await confirmRestore();

    expect(screen.getByText('Could not restore')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Restore this backup'}),
    ).toBeEnabled();
  });

  test('asks for an update when the backup is newer', async () => {
    const fileBytes = await encryptText(
      JSON.stringify({schemaVersion: SCHEMA_VERSION + 1}),
    );
    await openSettings({services: createPickerServices(fileBytes)});

    await submitFile();

    expect(
      await waitForText('Update the app to open this backup'),
    ).toBeOnTheScreen();
  });

  test('shows the profile picker on first launch, even after a name was typed', async () => {
    const database = await createTestDatabase();
    await deleteAllRows(database);
    await renderApp({
      database,
      services: createPickerServices(),
      profileName: null,
    });
    await enterText('Name', 'Sa');

    await submitFile();
    await waitForText('What it holds');
    await pressControl('Restore this backup');

    expect(await screen.findByText(PICKER_QUESTION)).toBeOnTheScreen();
  });
});
