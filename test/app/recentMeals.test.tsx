import { screen } from '@testing-library/react-native';

import { TODAY } from '@test/fakes/fakeServices';

import { createMealTrials, createReactionTrial, MIA } from './support/fixtures';
import { getControl, getCounts, getLabels, queryButton } from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  enterText,
  logMeal,
  openMealTrial,
  pressButton,
  pressControl,
  startMeal,
} from './support/userActions';

// The name suggests banana, which was not eaten, and omits pear, which was.
const MEAL_TRIALS = createMealTrials('Banana oatmeal', ['oat', 'pear'], {
  amount: 'large',
  notes: 'At daycare',
});

describe('"Again"', () => {
  it('repeats the foods of a meal in two taps, dated today and without its notes', async () => {
    const services = await renderApp([MIA, ...MEAL_TRIALS]);

    await pressButton('Log Banana oatmeal again');
    await pressButton('Save 2 trials for Mia');

    const expectedFields = {
      dishName: 'Banana oatmeal',
      trialNumber: 2,
      amount: 'large',
      possibleReaction: false,
      notes: null,
    };
    const trials = await readStoredTrials(services);
    expect(trials.filter((trial) => trial.date === TODAY)).toMatchObject([
      { ...expectedFields, foodId: 'oat' },
      { ...expectedFields, foodId: 'pear' },
    ]);
  });

  it('is replaced by a badge when a food has a possible reaction in any meal', async () => {
    await renderApp([
      MIA,
      ...MEAL_TRIALS,
      createReactionTrial({ foodId: 'pear', date: '2026-03-05' }),
    ]);

    expect(queryButton(/again$/)).toBeNull();
    expect(getLabels('button', 'Has a food with a possible reaction')).toHaveLength(2);
  });
});

describe('a recent dish in Quick Add', () => {
  it('fills in the name and the foods', async () => {
    await renderApp([MIA, ...MEAL_TRIALS]);
    await pressButton('Quick Add');

    await pressButton('Banana oatmeal');

    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Banana oatmeal');
    expect(getControl('checkbox', /^Banana,/)).not.toBeChecked();
    expect(getControl('checkbox', /^Pear,/)).toBeChecked();
  });

  it('is offered until typing starts', async () => {
    await renderApp([MIA, ...MEAL_TRIALS]);

    await startMeal('b');

    expect(queryButton('Banana oatmeal')).toBeNull();
  });
});

describe('the meal sheet', () => {
  it('opens the trial of the tapped food', async () => {
    const services = await renderApp([MIA, ...MEAL_TRIALS]);

    await openMealTrial('Banana oatmeal', 'Pear');
    await pressControl('radio', 'Tiny');
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toMatchObject([
      { foodId: 'oat', amount: 'large' },
      { foodId: 'pear', amount: 'tiny' },
    ]);
  });

  it('adds a possible reaction to the whole meal', async () => {
    const services = await renderApp([MIA, ...MEAL_TRIALS]);
    await pressButton(/^Banana oatmeal,/);

    await pressButton('Add a possible reaction');
    await enterText('Reaction notes', 'Rash at bedtime');
    await pressButton('Save possible reaction');

    const expectedFields = {
      possibleReaction: true,
      reactionNotes: 'Rash at bedtime',
      notes: 'At daycare',
    };
    expect(await readStoredTrials(services)).toMatchObject([expectedFields, expectedFields]);
    expect(getCounts()).toMatchObject({ 'Possible reactions': 2 });
  });

  it('keeps the notes of a flagged trial, and does not flag an unticked food', async () => {
    const flaggedTrial = createReactionTrial({ foodId: 'egg', dishName: 'Banana oatmeal' });
    const services = await renderApp([MIA, ...MEAL_TRIALS, flaggedTrial]);
    await pressButton(/^Banana oatmeal,/);
    await pressButton('Add a possible reaction');

    await pressControl('checkbox', 'Oat');
    await enterText('Reaction notes', 'Vomited');
    await pressButton('Save possible reaction');

    expect(await readStoredTrials(services)).toMatchObject([
      flaggedTrial,
      { foodId: 'oat', possibleReaction: false },
      { foodId: 'pear', possibleReaction: true, reactionNotes: 'Vomited' },
    ]);
  });
});

it('drops the foods of a repeated meal when its name is emptied', async () => {
  await renderApp([MIA, ...MEAL_TRIALS]);
  await pressButton('Log Banana oatmeal again');

  await enterText('Dish name', '');
  await enterText('Dish name', 'mango');

  expect(getLabels('checkbox')).toEqual(['Mango, First trial']);
});

it('lists earlier meals on request', async () => {
  const trials = [1, 2, 3, 4, 5, 6, 7].flatMap((day) =>
    createMealTrials(`Meal ${day}`, ['pear'], { date: `2026-03-0${day}` }),
  );
  await renderApp([MIA, ...trials]);
  expect(queryButton(/^Meal 1,/)).toBeNull();

  await pressButton('Show earlier meals');

  expect(queryButton(/^Meal 1,/)).toBeOnTheScreen();
});

it('withdraws Undo when another screen opens', async () => {
  await renderApp();
  await logMeal('cod');
  expect(queryButton('Undo')).toBeOnTheScreen();

  await pressButton('Possible Reactions');

  expect(queryButton('Undo')).toBeNull();
});

describe('"Delete meal"', () => {
  it('asks first, with the counts of trials and possible reactions', async () => {
    const services = await renderApp([MIA, createReactionTrial({ foodId: 'pear' })]);
    await pressButton(/^Pear,/);

    await pressButton('Delete meal');

    expect(getControl('alert', /deletes 1 trial and 1 possible reaction/)).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toHaveLength(1);
  });

  it('deletes the trials of that meal alone', async () => {
    const otherTrials = createMealTrials('Mango', ['mango']);
    const services = await renderApp([MIA, ...MEAL_TRIALS, ...otherTrials]);
    await pressButton(/^Banana oatmeal,/);

    await pressButton('Delete meal');
    await pressButton('Delete');

    expect(await readStoredTrials(services)).toEqual(otherTrials);
  });
});
