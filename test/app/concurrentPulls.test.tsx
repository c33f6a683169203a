import { screen } from '@testing-library/react-native';

import { createTrialRecord } from '@test/recordBuilders';

import { advanceTime, setAppState, waitForThrottledWrite } from './support/environment';
import { LEO, MIA } from './support/fixtures';
import {
  getCloudRecords,
  pullFromOtherPhone,
  pushFromOtherPhone,
  renderSyncedApp,
} from './support/linkedPhones';
import { getButton, getControl, getHeading } from './support/queries';
import { readStoredState, readStoredTrials } from './support/renderApp';
import {
  confirmImport,
  enterText,
  openFoodDetail,
  openMealTrial,
  openSettingsRow,
  pickBackupFile,
  pressButton,
  pressControl,
  startMeal,
} from './support/userActions';

const TRIAL = createTrialRecord();
const FLAGGED_TRIAL = {
  ...TRIAL,
  possibleReaction: true,
  reactionNotes: 'Hives',
  reactionUpdatedAt: '2026-03-09T18:00:00.000Z',
};
const DELETED_MIA = { ...MIA, deleted: true };

describe('a pull while an editor is open', () => {
  it('keeps a pulled reaction when the user saves another field of the trial', async () => {
    const services = await renderSyncedApp([MIA, TRIAL]);
    await openMealTrial('Avocado');
    await pressControl('radio', 'Large');

    await pullFromOtherPhone(services, [{ ...FLAGGED_TRIAL, preference: 'disliked' }]);
    await pressButton('Save changes');
    await advanceTime(2000);

    const expectedTrials = [
      { amount: 'large', preference: 'disliked', possibleReaction: true, reactionNotes: 'Hives' },
    ];
    expect(await readStoredTrials(services)).toMatchObject(expectedTrials);
    expect(getCloudRecords(services).trials).toMatchObject(expectedTrials);
  });

  it('keeps the notes of both caregivers when both flag the trial', async () => {
    const services = await renderSyncedApp([MIA, TRIAL]);
    await openMealTrial('Avocado');
    await pressControl('switch', 'Possible reaction');
    await enterText('Reaction notes', 'Vomited');

    await pullFromOtherPhone(services, [FLAGGED_TRIAL]);
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toMatchObject([{ reactionNotes: 'Hives\nVomited' }]);
  });

  it.each([
    [
      'the Trial Editor',
      'Save changes',
      async () => {
        await openMealTrial('Avocado');
        await pressControl('switch', 'Possible reaction');
      },
    ],
    [
      'the meal form',
      'Save possible reaction',
      async () => {
        await pressButton(/^Avocado,/);
        await pressButton('Add a possible reaction');
      },
    ],
  ])(
    'refuses notes in %s that do not fit after the pulled notes',
    async (_formName, saveLabel, openForm) => {
      const services = await renderSyncedApp([MIA, TRIAL]);
      await openForm();
      await enterText('Reaction notes', 'x'.repeat(495));

      await pullFromOtherPhone(services, [FLAGGED_TRIAL]);
      await pressButton(saveLabel);

      expect(getControl('alert', /Use 494 characters or fewer/)).toBeOnTheScreen();
    },
  );

  it('saves a reaction on a trial that the pull deleted', async () => {
    const services = await renderSyncedApp([MIA, TRIAL]);
    await openMealTrial('Avocado');
    await pressControl('switch', 'Possible reaction');

    await pullFromOtherPhone(services, [{ ...TRIAL, deleted: true }]);
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toMatchObject([
      { id: TRIAL.id, possibleReaction: true },
    ]);
  });

  it('keeps a pulled name when the user saves the avatar of the baby', async () => {
    const services = await renderSyncedApp();
    await openSettingsRow('Mia');
    await pressControl('radio', '🦊');

    await pullFromOtherPhone(services, [{ ...MIA, name: 'Amelia' }]);
    await pressButton('Save changes');

    expect((await readStoredState(services)).babies).toMatchObject([
      { name: 'Amelia', avatar: '🦊' },
    ]);
  });
});

it('shows a reaction that is pulled while the meal sheet is open', async () => {
  const services = await renderSyncedApp([MIA, TRIAL]);
  await pressButton(/^Avocado,/);

  await pullFromOtherPhone(services, [FLAGGED_TRIAL]);

  expect(getButton(/^Avocado, Trial 1/)).toHaveTextContent(/Possible reaction/);
});

describe('a pull that deletes the baby', () => {
  it.each([
    ['Quick Add', () => startMeal('pear')],
    ['the Trial Editor', () => openMealTrial('Avocado')],
    ['the Baby Editor', () => openSettingsRow('Mia')],
    ['Food Detail', () => openFoodDetail('Avocado')],
    ['the Reactions Center', () => pressButton('Possible Reactions')],
  ])('replaces %s with a notice that leads to Home', async (_name, openScreen) => {
    const services = await renderSyncedApp([MIA, TRIAL]);
    await openScreen();

    await pullFromOtherPhone(services, [DELETED_MIA]);
    expect(getHeading('This profile is gone')).toBeOnTheScreen();
    await pressButton('Back to Home');

    expect(getButton('Quick Add')).toBeDisabled();
    await waitForThrottledWrite();
    expect(await readStoredTrials(services)).toEqual([]);
  });

  it('does not move a meal in Quick Add to the remaining baby', async () => {
    const services = await renderSyncedApp([MIA, LEO]);
    await startMeal('pear');

    await pullFromOtherPhone(services, [DELETED_MIA]);

    expect(getControl('checkbox', 'Leo')).not.toBeChecked();
    expect(getButton('Choose who ate this')).toBeDisabled();
  });
});

it('keeps the notes of a reaction that was pushed before the meal form opened', async () => {
  const services = await renderSyncedApp([MIA, TRIAL]);
  pushFromOtherPhone(services, [FLAGGED_TRIAL]);

  await pressButton(/^Avocado,/);
  await pressButton('Add a possible reaction');
  await pressButton('Save possible reaction');
  await advanceTime(2000);

  expect(getCloudRecords(services).trials).toMatchObject([{ reactionNotes: 'Hives' }]);
});

describe('an import whose refresh failed', () => {
  async function previewOffline() {
    const services = await renderSyncedApp([MIA, TRIAL]);
    await openSettingsRow('Backup');
    await pressButton('Export a backup');
    pushFromOtherPhone(services, [FLAGGED_TRIAL]);
    services.syncClient.requestFailure = 'unreachable';
    await pickBackupFile(services, services.fileService.shareJsonFile.mock.calls[0]![1]);
    return services;
  }

  it('says that the preview may be incomplete', async () => {
    await previewOffline();

    expect(screen.getByText(/^Sync didn’t finish/)).toBeOnTheScreen();
  });

  it('keeps a reaction that the preview could not count', async () => {
    const services = await previewOffline();
    await confirmImport();

    services.syncClient.requestFailure = null;
    await setAppState('active');

    expect(services.syncClient.pushRecords).toHaveBeenCalled();
    expect(getCloudRecords(services).trials).toMatchObject([{ reactionNotes: 'Hives' }]);
  });
});
