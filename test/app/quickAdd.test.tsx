import { screen, within } from '@testing-library/react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { TODAY, type FakeServices } from '@test/fakes/fakeServices';
import { createTrialRecord } from '@test/recordBuilders';

import { createReactionTrial, createTrialHistory, LEO, MIA } from './support/fixtures';
import {
  CONSULT_NOTE,
  getButton,
  getControl,
  getLabel,
  getLabels,
  queryButton,
} from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  enterText,
  logMeal,
  openMealTrial,
  pressButton,
  pressControl,
  pressElement,
  saveMeal,
  startMeal,
} from './support/userActions';

function getTickedNames(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((checkbox) => getLabel(checkbox).split(',')[0]!);
}

async function addFoodBySearch(foodName: string): Promise<void> {
  await enterText('Search foods', foodName);
  await pressButton(`Add ${foodName}`);
}

it('logs a new three-food meal in two taps plus typing', async () => {
  const services = await renderApp();

  await pressButton('Quick Add');
  expect(screen.getByLabelText('Dish name')).toHaveProp('autoFocus', true);
  await enterText('Dish name', 'Banana oatmeal with pear');
  await pressButton('Save 3 trials for Mia');

  expect(await readStoredTrials(services)).toMatchObject([
    { foodId: 'banana' },
    { foodId: 'oat' },
    { foodId: 'pear' },
  ]);
  expect(getButton(/^Banana oatmeal with pear, Today/)).toBeOnTheScreen();
});

it('opens on Today, Small and Neutral, and cannot save without a food', async () => {
  await renderApp();

  await pressButton('Quick Add');

  expect(screen.getAllByRole('radio', { checked: true }).map(getLabel)).toEqual([
    'Today',
    'Small',
    'Neutral',
  ]);
  expect(getButton('Pick at least one food')).toBeDisabled();
});

describe('typing', () => {
  it('keeps the dish field mounted, and Save in the view that follows the keyboard', async () => {
    await renderApp([MIA, createTrialRecord()]);
    await pressButton('Quick Add');
    const dishField = screen.getByLabelText('Dish name');

    for (const text of ['p', 'pea', 'pear', 'pear egg', 'pear']) await enterText('Dish name', text);

    expect(dishField).toBeOnTheScreen();
    const stickyView = screen
      .UNSAFE_getAllByType(KeyboardStickyView)
      .find(({ props }) => props.enabled);
    expect(within(stickyView!).getByLabelText('Save 1 trial for Mia')).toBeOnTheScreen();
  });

  it('drops a food that only an unfinished word named', async () => {
    await renderApp();
    await startMeal('egg');

    await enterText('Dish name', 'eggplant');

    expect(getTickedNames()).toEqual(['Eggplant']);
  });

  it.each([
    ['oat milk', ['Oat']],
    ['pasta without cheese', ['Wheat']],
    ['cauliflower rice', ['Cauliflower']],
    ['tahini toast', ['Sesame', 'Wheat']],
    ['breast milk', []],
  ])('ticks for "%s" exactly %j', async (dishName, expectedNames) => {
    await renderApp();

    await startMeal(dishName);

    expect(getTickedNames()).toEqual(expectedNames);
  });

  it('leaves an unticked suggestion unticked', async () => {
    const services = await renderApp();
    await startMeal('tomato beef');
    await pressControl('checkbox', /^Beef,/);

    await enterText('Dish name', 'tomato bee');
    await enterText('Dish name', 'tomato beef rice');
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject([
      { foodId: 'rice' },
      { foodId: 'tomato' },
    ]);
  });

  it('refuses a dish name over 60 code points', async () => {
    const services = await renderApp();

    await logMeal(`pear ${'🍐'.repeat(56)}`);

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toEqual([]);
  });
});

describe('the search', () => {
  it('lists Egg before Eggplant, and matches aliases', async () => {
    await renderApp();
    await pressButton('Quick Add');
    await pressButton('Search for a food');

    await enterText('Search foods', 'egg');
    expect(getLabels('button', /^Add /).slice(0, 2)).toEqual(['Add Egg', 'Add Eggplant']);
    await enterText('Search foods', 'courgette');
    expect(getLabels('button', /^Add /)).toEqual(['Add Zucchini']);
  });

  it('fills an empty dish name from the picked foods, truncated to 60 code points', async () => {
    const services = await renderApp();
    await pressButton('Quick Add');
    await pressButton('Search for a food');

    for (const foodName of [
      'Butternut squash',
      'Brussels sprout',
      'Sunflower seed',
      'Cottage cheese',
    ])
      await addFoodBySearch(foodName);
    await saveMeal();

    const dishName = 'Butternut squash, Brussels sprout, Sunflower seed, Cottage c';
    expect(await readStoredTrials(services)).toMatchObject(Array(4).fill({ dishName }));
  });

  it('ticks an unticked suggestion again, and saves it once', async () => {
    const services = await renderApp();
    await startMeal('pear');
    await pressControl('checkbox', /^Pear,/);

    await pressButton('Add another food');
    await addFoodBySearch('Pear');
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject([{ foodId: 'pear' }]);
  });
});

describe('a ticked food', () => {
  it('shows the date of an earlier reaction, and the consult note', async () => {
    await renderApp([MIA, createReactionTrial({ date: '2026-02-20' })]);

    await startMeal('avocado');

    expect(getControl('checkbox', /^Avocado,/)).toHaveTextContent(/Possible reaction on Feb 20/);
    expect(screen.getByText(CONSULT_NOTE)).toBeOnTheScreen();
  });

  it('shows its serving form, its high allergen level and the consult note', async () => {
    await renderApp();

    await startMeal('peanut');

    expect(getControl('checkbox', /^Peanut, High allergen/)).toHaveTextContent(/ground/i);
    expect(screen.getByText(CONSULT_NOTE)).toBeOnTheScreen();
  });

  it('shows no consult note if it is higher-allergen and Checked', async () => {
    await renderApp([MIA, ...createTrialHistory(3, { foodId: 'peanut' })]);

    await startMeal('peanut');

    expect(getTickedNames()).toEqual(['Peanut']);
    expect(screen.queryByText(CONSULT_NOTE)).toBeNull();
  });

  it('says that it is already logged on that date, and still saves', async () => {
    const services = await renderApp([MIA, createTrialRecord({ date: TODAY })]);

    await startMeal('avocado');
    expect(getControl('checkbox', /^Avocado,/)).toHaveTextContent(/Already logged today/);
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject([
      { trialNumber: 2 },
      { trialNumber: 1 },
    ]);
  });
});

describe('Save', () => {
  it('creates one set of trials for three quick taps', async () => {
    const services = await renderApp();
    await startMeal('tomato beef');

    await pressElement(getButton('Save 2 trials for Mia'), 3);

    expect(await readStoredTrials(services)).toHaveLength(2);
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('shows a toast whose Undo removes only the new trials', async () => {
    const earlierTrial = createReactionTrial({ foodId: 'beef' });
    const services = await renderApp([MIA, earlierTrial]);

    await logMeal('tomato beef');
    expect(screen.getByText('2 trials saved')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(await readStoredTrials(services)).toEqual([earlierTrial]);
  });

  it('withdraws Undo when another editor opens', async () => {
    await renderApp();
    await logMeal('pear');

    await openMealTrial('pear', 'Pear');

    expect(queryButton('Undo')).toBeNull();
  });
});

describe('with two babies', () => {
  it('ticks only the active baby under "Who ate this?"', async () => {
    await renderApp([MIA, LEO]);
    await pressControl('radio', 'Leo');

    await pressButton('Quick Add');

    expect(screen.getByText('Who ate this?')).toBeOnTheScreen();
    expect(getTickedNames()).toEqual(['Leo']);
  });

  it('saves six trials for three foods, each numbered for its own baby', async () => {
    const services = await renderApp([MIA, LEO, ...createTrialHistory(2, { foodId: 'beef' })]);
    await startMeal('tomato beef rice');

    await pressControl('checkbox', 'Leo');
    await pressButton('Save 6 trials for Mia and Leo');

    const trials = await readStoredTrials(services);
    expect(trials.filter((trial) => trial.date === TODAY)).toMatchObject([
      { foodId: 'beef', babyId: MIA.id, trialNumber: 3 },
      { foodId: 'beef', babyId: LEO.id, trialNumber: 1 },
      { foodId: 'rice', babyId: MIA.id, trialNumber: 1 },
      { foodId: 'rice', babyId: LEO.id, trialNumber: 1 },
      { foodId: 'tomato', babyId: MIA.id, trialNumber: 1 },
      { foodId: 'tomato', babyId: LEO.id, trialNumber: 1 },
    ]);
  });
});

describe('a possible reaction', () => {
  const FLAGGED = { possibleReaction: true, reactionNotes: 'Hives' };
  const UNFLAGGED = { possibleReaction: false, reactionNotes: null };

  async function toggleReactionScope(scope: 'Foods' | 'Babies', name: string): Promise<void> {
    const group = screen.getByLabelText(`${scope} it applies to`);
    await pressElement(within(group).getByRole('checkbox', { name }));
  }

  async function startFlaggedMealForTwoBabies(): Promise<FakeServices> {
    const services = await renderApp([MIA, LEO]);
    await startMeal('tomato beef');
    await pressControl('checkbox', 'Leo');
    await pressControl('switch', 'Possible reaction');
    await enterText('Reaction notes', 'Hives');
    return services;
  }

  it('applies to every food and baby, including a food typed afterwards', async () => {
    const services = await startFlaggedMealForTwoBabies();

    await enterText('Dish name', 'tomato beef rice');
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject(Array(6).fill(FLAGGED));
  });

  it('can be narrowed to one food and one baby', async () => {
    const services = await startFlaggedMealForTwoBabies();

    await toggleReactionScope('Foods', 'Beef');
    await toggleReactionScope('Babies', 'Mia');
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject([
      UNFLAGGED,
      UNFLAGGED,
      UNFLAGGED,
      { ...FLAGGED, foodId: 'tomato', babyId: LEO.id },
    ]);
  });

  it('blocks saving when the only food that it applies to is unticked', async () => {
    const services = await startFlaggedMealForTwoBabies();
    await toggleReactionScope('Foods', 'Beef');

    await pressControl('checkbox', /^Tomato,/);
    await saveMeal();

    expect(
      screen.getByText('Choose at least one food for the possible reaction.'),
    ).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toEqual([]);
  });

  it('stops asking for a food once another food is typed', async () => {
    await startFlaggedMealForTwoBabies();
    await toggleReactionScope('Foods', 'Beef');
    await toggleReactionScope('Foods', 'Tomato');
    expect(screen.getByText(/^Choose at least one food/)).toBeOnTheScreen();

    await enterText('Dish name', 'tomato beef rice');

    expect(screen.queryByText(/^Choose at least one food/)).toBeNull();
  });
});
