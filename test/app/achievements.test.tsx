import { screen } from '@testing-library/react-native';

import { createAchievementRecord, createTrialRecord } from '@test/recordBuilders';

import { advanceTime } from './support/environment';
import { createDailyTrials, LEO, MIA } from './support/fixtures';
import { getButton, getLabels } from './support/queries';
import { readStoredTrials, renderApp, restartApp } from './support/renderApp';
import { logMeal, openSettingsRow, pressButton, pressControl } from './support/userActions';

const CELEBRATION = /earned .*badges?!/;

it('shows the date of an unlocked achievement and the progress of the locked ones', async () => {
  await renderApp([
    MIA,
    createAchievementRecord(),
    ...createDailyTrials('2026-03-01', 2),
    createTrialRecord({ foodId: 'beef' }),
  ]);

  await openSettingsRow('Achievements');

  expect(getLabels('group')).toEqual([
    expect.stringMatching(/^First Spoonful,.*Unlocked Mar 1$/),
    expect.stringMatching(/^Ten Tastes,.*Locked, 2 of 10$/),
    expect.stringMatching(/^Three Spoons,.*Locked, 0 of 1$/),
    expect.stringMatching(/^Little Explorer,.*Locked, 2 of 9$/),
    expect.stringMatching(/^One Whole Week,.*Locked, 2 of 7$/),
  ]);
});

it('shows one brief celebration for several achievements unlocked by one save', async () => {
  await renderApp([MIA, createAchievementRecord(), ...createDailyTrials('2026-03-03', 6)]);

  await logMeal('avocado');

  expect(screen.getByText(CELEBRATION)).toHaveTextContent('Mia earned 2 badges!');
  await advanceTime(4000);
  expect(screen.queryByText(CELEBRATION)).toBeNull();
});

it('leaves Undo usable during the celebration, and keeps the achievement afterwards', async () => {
  const services = await renderApp();
  await logMeal('pear');
  expect(screen.getByText('Mia earned a badge!')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await readStoredTrials(services)).toEqual([]);
  await openSettingsRow('Achievements');
  expect(screen.getByLabelText(/^First Spoonful,.*Unlocked Mar 9$/)).toBeOnTheScreen();
});

it('does not celebrate an achievement again after a restart', async () => {
  const services = await renderApp();
  await logMeal('pear');
  await restartApp(services);

  await logMeal('rice');

  expect(screen.queryByText(CELEBRATION)).toBeNull();
});

it('unlocks an achievement only for the baby who earned it', async () => {
  await renderApp([MIA, LEO]);
  await logMeal('pear');

  await pressControl('radio', 'Leo');

  await openSettingsRow('Achievements');
  expect(screen.getByLabelText(/^First Spoonful,.*Locked, 0 of 1$/)).toBeOnTheScreen();
});

it('extends the streak on Home from yesterday with the first meal of today', async () => {
  await renderApp([MIA, ...createDailyTrials('2026-03-05', 4)]);
  expect(screen.getByText('4-day streak')).toBeOnTheScreen();

  await logMeal('pear');

  expect(screen.getByText('5-day streak')).toBeOnTheScreen();
});

it('shows no streak on Home after a day with no trial', async () => {
  await renderApp([MIA, ...createDailyTrials('2026-03-04', 4)]);

  expect(getButton(/^Avocado, Mar 7/)).toBeOnTheScreen();
  expect(screen.queryByText(/streak/)).toBeNull();
});
