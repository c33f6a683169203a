import { screen } from '@testing-library/react-native';

import { FOODS } from '@/domain/atlas';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { advanceTime } from './support/environment';
import {
  createMealTrials,
  createReactionTrial,
  createTrialHistory,
  LEO,
  LEO_BACKUP_TEXT,
  MIA,
} from './support/fixtures';
import { renderSyncedApp } from './support/linkedPhones';
import {
  DISCLAIMER,
  getButton,
  getControl,
  getCounts,
  getHeading,
  getLabels,
} from './support/queries';
import { readStoredState, readStoredTrials, renderApp } from './support/renderApp';
import {
  addBaby,
  applyFilters,
  logMeal,
  openFoodDetail,
  openSettingsRow,
  openTab,
  pickBackupFile,
  pressButton,
  pressControl,
  saveMeal,
  scrollThroughFoods,
  startMeal,
} from './support/userActions';

it('opens a fresh install on an empty Home with "Add baby" and disabled tiles', async () => {
  await renderApp([]);

  expect(getButton('Add baby')).toBeEnabled();
  for (const name of ['Quick Add', 'Ready to Try', 'Possible Reactions', 'Progress']) {
    expect(getButton(name)).toBeDisabled();
  }
});

it('lists 140 foods across 9 categories in the Food Atlas', async () => {
  await renderApp();
  expect(screen.getByText(/8 months old/)).toBeOnTheScreen();

  await openTab('Foods');

  expect(getLabels('radio')).toEqual([
    'All',
    'Vegetables',
    'Fruits',
    'Grains and starches',
    'Legumes',
    'Nuts and seeds',
    'Fish and seafood',
    'Meat',
    'Eggs and dairy',
    'Oils',
  ]);
  expect((await scrollThroughFoods()).size).toBe(140);
});

it('marks a food Checked, with the disclaimer, after three trials with no reaction', async () => {
  await renderApp();
  await openFoodDetail('Avocado');
  expect(screen.getByText('Untried')).toBeOnTheScreen();

  for (const expectedStatus of ['In progress', 'In progress', 'Checked']) {
    await pressButton('Add trial');
    await pressButton('Save trial');
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  }

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

it('moves a Checked food to the Reactions Center after a flagged trial', async () => {
  await renderApp([MIA, ...createTrialHistory(3)]);
  await openFoodDetail('Avocado');

  await pressButton('Add trial');
  await pressControl('switch', 'Possible reaction');
  await pressButton('Save trial');

  expect(screen.getByText(/^Recorded on March 9\./)).toBeOnTheScreen();
  expect(screen.queryByText('Checked')).toBeNull();
  await pressButton('Back');
  await openTab('Home');
  await pressButton('Possible Reactions');
  expect(getButton('Avocado, Possible reaction, 4 trials')).toBeOnTheScreen();
});

it('preselects tomato and beef for "tomato beef" and saves both with the dish name', async () => {
  const services = await renderApp();

  await startMeal('tomato beef');
  expect(getControl('checkbox', /^Tomato,/)).toBeChecked();
  expect(getControl('checkbox', /^Beef,/)).toBeChecked();
  await saveMeal();

  expect(await readStoredTrials(services)).toMatchObject([
    { foodId: 'beef', dishName: 'tomato beef' },
    { foodId: 'tomato', dishName: 'tomato beef' },
  ]);
});

it('lists only unchecked foods for 6 months under Ready to Try', async () => {
  await renderApp([createBabyRecord({ birthDate: '2025-09-01' }), ...createTrialHistory(3)]);

  await pressButton('Ready to Try');

  const expectedFoods = FOODS.filter((food) => food.minAgeMonths <= 6 && food.id !== 'avocado');
  expect(await scrollThroughFoods()).toEqual(new Set(expectedFoods.map((food) => food.name)));
});

it('filters Progress by high allergen level and untried status, and updates the counts', async () => {
  await renderApp([MIA, createTrialRecord({ foodId: 'egg' })]);
  await openTab('Progress');
  expect(getCounts()).toMatchObject({ 'In progress': 1, Untried: 139 });

  await applyFilters(['High', 'Untried']);

  const expectedFoods = FOODS.filter((food) => food.allergenLevel === 'high' && food.id !== 'egg');
  expect(getCounts()).toMatchObject({ 'In progress': 0, Untried: expectedFoods.length });
  expect(getButton('Remove filter: High allergen')).toBeOnTheScreen();
  expect(await scrollThroughFoods()).toEqual(new Set(expectedFoods.map((food) => food.name)));
});

it('shows only the statuses and counts of the selected baby', async () => {
  await renderApp([
    MIA,
    LEO,
    ...createTrialHistory(3, { foodId: 'beet' }),
    createReactionTrial({ babyId: LEO.id, foodId: 'beet' }),
  ]);
  expect(getCounts()).toMatchObject({ Checked: 1, 'Possible reactions': 0 });

  await pressControl('radio', 'Leo');

  expect(getCounts()).toMatchObject({ Checked: 0, 'Possible reactions': 1 });
  await openTab('Foods');
  expect(getButton(/^Beet, Possible reaction, 1 trial,/)).toBeOnTheScreen();
});

it('previews a valid backup and changes nothing on Cancel', async () => {
  const services = await renderApp([MIA, createTrialRecord()]);
  const stateBeforeImport = await readStoredState(services);
  await openSettingsRow('Backup');

  await pickBackupFile(services, LEO_BACKUP_TEXT);
  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(getCounts('In this file')).toEqual({ Babies: 1, Trials: 4, 'Possible reactions': 1 });
  await pressButton('Cancel');

  expect(getCounts('On this phone')).toEqual({ Babies: 1, Trials: 1, 'Possible reactions': 0 });
  expect(await readStoredState(services)).toEqual(stateBeforeImport);
});

it('refuses a malformed JSON file and changes nothing', async () => {
  const services = await renderApp([MIA, createTrialRecord()]);
  const stateBeforeImport = await readStoredState(services);
  await openSettingsRow('Backup');

  await pickBackupFile(services, '{"formatVersion": 1, "babies": [');

  expect(getHeading('This file is not a valid backup')).toBeOnTheScreen();
  expect(await readStoredState(services)).toEqual(stateBeforeImport);
});

describe('a trial added offline', () => {
  it('is saved and pending, and the last refresh time is unchanged, with sync on', async () => {
    const services = await renderSyncedApp();
    services.syncClient.requestFailure = 'unreachable';
    services.clock.now = new Date('2026-03-09T15:00:00');

    await logMeal('pear');
    await advanceTime(2000);

    expect(await readStoredTrials(services)).toMatchObject([{ foodId: 'pear' }]);
    await openSettingsRow('Sync Status');
    // The trial and the achievement that it unlocks.
    expect(screen.getByLabelText('Pending: 2 changes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last refresh: Today at 12:00 PM')).toBeOnTheScreen();
  });

  it('is saved and pending, and nothing is sent, with sync off', async () => {
    const services = await renderApp([]);
    services.syncClient.requestFailure = 'unreachable';
    await addBaby(services, 'Mia');

    await logMeal('pear');
    await advanceTime(2000);

    expect(await readStoredTrials(services)).toMatchObject([{ foodId: 'pear' }]);
    await openSettingsRow('Sync Status');
    // The baby, the trial and the achievement that it unlocks.
    expect(screen.getByLabelText('Pending: 3 changes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last refresh: Never')).toBeOnTheScreen();
    expect(services.syncClient.pushRecords).not.toHaveBeenCalled();
  });
});

it('removes the trials of a deleted baby from every list', async () => {
  const services = await renderApp([
    MIA,
    LEO,
    ...createMealTrials('Beet mash', ['beet'], { possibleReaction: true }),
  ]);
  await openSettingsRow('Mia');

  await pressButton('Delete baby');
  await pressButton('Delete baby and trials');

  expect(screen.queryByText('Beet mash')).toBeNull();
  expect(getCounts()).toMatchObject({ Untried: 140 });
  await pressButton('Possible Reactions');
  expect(getHeading('No possible reactions recorded')).toBeOnTheScreen();
  await pressButton('Back');
  for (const tabName of ['Foods', 'Progress']) {
    await openTab(tabName);
    expect(getButton(/^Beet, Untried, 0 trials/)).toBeOnTheScreen();
  }
  expect(await readStoredTrials(services)).toEqual([]);
});
