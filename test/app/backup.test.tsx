import { screen } from '@testing-library/react-native';

import { createFakeServices, createPickedFile, type FakeServices } from '@test/fakes/fakeServices';
import { createTrialRecord } from '@test/recordBuilders';

import { setAppState } from './support/environment';
import {
  createBackupText,
  createReactionTrial,
  LEO,
  LEO_BACKUP_TEXT,
  MIA,
} from './support/fixtures';
import { INSTALL_ID, pushFromOtherPhone, renderSyncedApp } from './support/linkedPhones';
import { getButton, getCounts, getHeading, queryButton } from './support/queries';
import { readStoredRecords, readStoredState, renderApp, restartApp } from './support/renderApp';
import {
  confirmImport,
  logMeal,
  openMealTrial,
  openSettingsRow,
  pickBackupFile,
  pressButton,
} from './support/userActions';

const PHONE_RECORDS = [MIA, createTrialRecord({ foodId: 'beet' }), createReactionTrial()];
const PHONE_COUNTS = { Babies: 1, Trials: 2, 'Possible reactions': 1 };
const FILE_COUNTS = { Babies: 1, Trials: 4, 'Possible reactions': 1 };
const INVALID_TITLE = 'This file is not a valid backup';

async function renderBackupScreen(): Promise<FakeServices> {
  const services = await renderApp(PHONE_RECORDS);
  await openSettingsRow('Backup');
  return services;
}

async function exportBackupText(services: FakeServices): Promise<string> {
  await pressButton('Export a backup');
  return services.fileService.shareJsonFile.mock.lastCall![1];
}

describe('export', () => {
  it('writes a file that restores the same records from first run', async () => {
    const oldServices = await renderBackupScreen();
    const backupText = await exportBackupText(oldServices);
    const newServices = createFakeServices();
    await restartApp(newServices);

    await pickBackupFile(newServices, backupText);
    await confirmImport();

    expect(getHeading('Mia’s first foods')).toBeOnTheScreen();
    expect(await readStoredRecords(newServices)).toEqual(await readStoredRecords(oldServices));
  });

  it('omits the install id and a deletion that is not pushed yet', async () => {
    const services = await renderSyncedApp([MIA, createReactionTrial()]);
    services.syncClient.requestFailure = 'unreachable';
    await openMealTrial('Avocado');
    await pressButton('Delete trial');
    await pressButton('Delete');
    await openSettingsRow('Backup');

    const backupText = await exportBackupText(services);

    expect(JSON.parse(backupText)).toMatchObject({ formatVersion: 1, babies: [MIA], trials: [] });
    expect(backupText).not.toContain(INSTALL_ID);
  });

  it('shows a failure', async () => {
    const services = await renderBackupScreen();
    services.fileService.shareJsonFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Export a backup');

    expect(screen.getByText(/^The backup couldn’t be made/)).toBeOnTheScreen();
  });
});

it.each(['Export a backup', 'Restore a backup'])(
  'shows no message when the system sheet of "%s" is cancelled',
  async (buttonName) => {
    await renderBackupScreen();

    await pressButton(buttonName);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton(buttonName)).toBeEnabled();
  },
);

describe('the preview', () => {
  it('shows what is on the phone, and how many of its possible reactions the file lacks', async () => {
    const services = await renderBackupScreen();

    await pickBackupFile(services, LEO_BACKUP_TEXT);

    expect(screen.getByText('Exported Mar 5, 2026 at 9:30 AM')).toBeOnTheScreen();
    expect(getCounts('On this phone now')).toEqual(PHONE_COUNTS);
    expect(screen.getByText('1 possible reaction is not in this file')).toBeOnTheScreen();
  });

  it('accepts a byte-order mark, CRLF and unknown keys', async () => {
    const services = await renderBackupScreen();
    const json = JSON.stringify({ comment: 'Edited', ...JSON.parse(LEO_BACKUP_TEXT) }, null, '\t');

    await pickBackupFile(services, `\uFEFF${json.replaceAll('\n', '\r\n')}`);

    expect(getCounts('In this file')).toEqual(FILE_COUNTS);
  });

  it.each([
    ['an empty file', '', INVALID_TITLE, 'The file is empty.'],
    [
      'a duplicate id',
      createBackupText([LEO, LEO]),
      INVALID_TITLE,
      'Baby 2 has the same id as an earlier one.',
    ],
    [
      'a trial with no baby',
      createBackupText([LEO, createTrialRecord()]),
      INVALID_TITLE,
      'Trial 1 belongs to a baby that isn’t in the file.',
    ],
    [
      'an impossible date',
      createBackupText([MIA, createTrialRecord({ date: '2026-02-30' })]),
      INVALID_TITLE,
      /^Trial 1 needs “date” to be a real date/,
    ],
    [
      'a wrong type',
      createBackupText([LEO], { trials: 'none' }),
      INVALID_TITLE,
      'The file needs “trials” to be a list.',
    ],
    [
      'a timestamp after 2100',
      createBackupText([{ ...LEO, updatedAt: '2101-06-01T00:00:00Z' }]),
      INVALID_TITLE,
      /no later than the year 2100/,
    ],
    [
      'formatVersion 2',
      '{"formatVersion": 2}',
      'Update Three Spoons to open this backup',
      /newer version/,
    ],
    [
      '51 babies',
      createBackupText(Array(51).fill(LEO)),
      'This backup is too large',
      /limit of 50 babies/,
    ],
    [
      '50,001 trials',
      createBackupText([LEO], { trials: Array(50_001).fill(0) }),
      'This backup is too large',
      /limit of 50,000 trials/,
    ],
  ])(
    'refuses %s, names the cause and changes nothing',
    async (_description, text, expectedTitle, expectedCause) => {
      const services = await renderBackupScreen();
      const stateBeforeImport = await readStoredState(services);

      await pickBackupFile(services, text);

      expect(getHeading(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(expectedCause)).toBeOnTheScreen();
      expect(await readStoredState(services)).toEqual(stateBeforeImport);
    },
  );

  it('refuses a file over 50 MB without reading it', async () => {
    const services = await renderApp([]);
    const readText = jest.fn();
    services.fileService.pickFile.mockResolvedValueOnce({ sizeBytes: 60_000_000, readText });

    await pressButton('Restore a backup');

    expect(screen.getByText(/limit of 50 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('opens for another file after a refusal', async () => {
    const services = await renderApp([]);
    await pickBackupFile(services, '');
    services.fileService.pickFile.mockResolvedValueOnce(createPickedFile(LEO_BACKUP_TEXT));

    await pressButton('Choose another file');

    expect(getCounts('In this file')).toEqual(FILE_COUNTS);
  });

  it('counts a reaction that only a linked phone had, and warns that it changes too', async () => {
    const services = await renderSyncedApp();
    await openSettingsRow('Backup');
    pushFromOtherPhone(services, [createReactionTrial()]);

    await pickBackupFile(services, LEO_BACKUP_TEXT);
    await pressButton('Replace current data');

    expect(screen.getByText('1 possible reaction is not in this file')).toBeOnTheScreen();
    expect(screen.getByText(/Linked phones change too/)).toBeOnTheScreen();
  });
});

describe('a replace', () => {
  it('can be undone, also after a restart', async () => {
    const services = await renderBackupScreen();
    const recordsBeforeImport = await readStoredRecords(services);
    await pickBackupFile(services, LEO_BACKUP_TEXT);
    await confirmImport();
    await restartApp(services);
    await openSettingsRow('Backup');
    expect(getCounts('On this phone')).toEqual(FILE_COUNTS);

    await pressButton('Undo import');
    await pressButton('Bring it back');

    expect(getCounts('On this phone')).toEqual(PHONE_COUNTS);
    expect(await readStoredRecords(services)).toEqual(recordsBeforeImport);
  });

  it('cannot be undone after the next change to a record', async () => {
    const services = await renderBackupScreen();
    await pickBackupFile(services, LEO_BACKUP_TEXT);
    await confirmImport();
    await pressButton('Back');

    await logMeal('rice');

    await openSettingsRow('Backup');
    expect(queryButton('Undo import')).toBeNull();
  });

  it('leaves the old data on screen and after a restart when its write fails', async () => {
    const services = await renderBackupScreen();
    await pickBackupFile(services, LEO_BACKUP_TEXT);
    services.keyValueStorage.shouldFailWrites = true;

    await confirmImport();

    expect(screen.getByText(/^Nothing was changed/)).toBeOnTheScreen();
    expect(getCounts('On this phone now')).toEqual(PHONE_COUNTS);
    services.keyValueStorage.shouldFailWrites = false;
    await setAppState('background');
    await restartApp(services);
    expect(getHeading('Mia’s first foods')).toBeOnTheScreen();
    expect(getCounts()).toMatchObject({ 'In progress': 1, 'Possible reactions': 1 });
  });
});
