import { screen } from '@testing-library/react-native';

import { FoodStatusRing } from '@/components/food/FoodStatusRing';
import { ProgressGrid } from '@/components/progress/ProgressGrid';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { createTrialHistory, MIA } from './support/fixtures';
import {
  DISCLAIMER,
  getButton,
  getCounts,
  getHeading,
  getLabels,
  getListedFoodNames,
} from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  applyFilters,
  enterText,
  logMeal,
  openFoodDetail,
  openSettingsRow,
  openTab,
  pressButton,
  pressControl,
  startMeal,
} from './support/userActions';

const RECORDS_IN_EACH_STATUS = [
  MIA,
  ...createTrialHistory(4, { foodId: 'asparagus' }),
  ...createTrialHistory(2, { foodId: 'beet' }),
  ...createTrialHistory(2, { foodId: 'broccoli', possibleReaction: true }),
];

it('counts foods on Home and records on Sync Status', async () => {
  await renderApp(RECORDS_IN_EACH_STATUS);

  expect(getCounts()).toEqual({
    Checked: 1,
    'In progress': 1,
    Untried: 137,
    'Possible reactions': 1,
  });
  await openSettingsRow('Sync Status');
  expect(getCounts('On this phone')).toEqual({ Babies: 1, Trials: 8, 'Possible reactions': 2 });
});

it.each([
  ['Home', () => openTab('Home')],
  ['Food Atlas', () => openTab('Foods')],
  ['Progress', () => openTab('Progress')],
  ['Food Detail', () => openFoodDetail('Broccoli')],
  ['Quick Add', () => startMeal('beet and broccoli')],
  ['the Reactions Center', () => pressButton('Possible Reactions')],
  ['Achievements', () => openSettingsRow('Achievements')],
  ['Help', () => openSettingsRow('Help & Disclaimer')],
])('shows the disclaimer once, and no bare "Reaction" label, on %s', async (_name, openScreen) => {
  await renderApp(RECORDS_IN_EACH_STATUS);

  await openScreen();

  expect(screen.getAllByText(DISCLAIMER)).toHaveLength(1);
  expect(screen.queryByText(/^reactions?$/i)).toBeNull();
});

describe('Ready to Try', () => {
  it('lists untried and in-progress foods, and no food with a possible reaction', async () => {
    await renderApp(RECORDS_IN_EACH_STATUS);

    await pressButton('Ready to Try');

    expect(getListedFoodNames().slice(0, 5)).toEqual([
      'Beet',
      'Bell pepper',
      'Bok choy',
      'Bottle gourd',
      'Brussels sprout',
    ]);
    expect(getCounts()).toMatchObject({ Checked: 0, 'In progress': 1, 'Possible reactions': 0 });
  });

  it('shows its filters, and removes one on a tap', async () => {
    await renderApp(RECORDS_IN_EACH_STATUS);
    await pressButton('Ready to Try');

    await pressButton('Remove filter: Untried');

    expect(getLabels('button', /^Remove filter/)).toEqual([
      'Remove filter: In progress',
      'Remove filter: For 8 months',
    ]);
    expect(getListedFoodNames()).toEqual(['Beet']);
  });

  it('shows the serving form and marks a higher-allergen food', async () => {
    await renderApp([MIA, createTrialRecord({ foodId: 'peanut' })]);

    await pressButton('Ready to Try');
    await pressButton('Remove filter: Untried');

    expect(getButton(/^Peanut,.*High allergen, ground/)).toHaveTextContent(/ground/i);
  });

  it('says at 4 months that the atlas starts at 6, and logging still works', async () => {
    const services = await renderApp([createBabyRecord({ birthDate: '2025-11-01' })]);

    await pressButton('Ready to Try');
    expect(getHeading('The atlas starts at 6 months')).toBeOnTheScreen();
    await logMeal('pear');

    expect(await readStoredTrials(services)).toMatchObject([{ foodId: 'pear' }]);
  });

  it('leaves no filter on the board that the Progress tile opens next', async () => {
    await renderApp();
    await pressButton('Ready to Try');
    await openTab('Home');

    await pressButton('Progress');

    expect(getCounts()).toMatchObject({ Untried: 140 });
  });
});

describe('the preference filter', () => {
  const records = [
    MIA,
    createTrialRecord({ date: '2026-03-05', preference: 'liked' }),
    createTrialRecord({
      date: '2026-03-02',
      preference: 'disliked',
      createdAt: '2026-03-08T10:00:00.000Z',
    }),
  ];

  it('matches the trial with the latest date, although another was entered later', async () => {
    await renderApp(records);
    await openTab('Progress');

    await applyFilters(['Liked']);

    expect(getListedFoodNames()).toEqual(['Avocado']);
  });

  it('shows the empty state when only an earlier trial matches', async () => {
    await renderApp(records);
    await openTab('Progress');

    await applyFilters(['Disliked']);

    expect(getHeading('No foods match these filters')).toBeOnTheScreen();
  });
});

it('combines the search with the category in the Food Atlas', async () => {
  await renderApp();
  await openTab('Foods');

  await enterText('Search foods', 'avocado');
  await pressControl('radio', 'Oils');

  expect(getListedFoodNames()).toEqual(['Avocado oil']);
});

it('re-renders only the Progress cells of the foods that a save changed', async () => {
  await renderApp(RECORDS_IN_EACH_STATUS);
  await openTab('Progress');
  // A cell that renders again passes a new props object to its ring.
  const getRingProps = () =>
    screen
      .UNSAFE_getByType(ProgressGrid)
      .findAllByType(FoodStatusRing)
      .map((ring) => ring.props);
  const propsBeforeSave = getRingProps();

  await logMeal('beet and carrot');

  const renderedProps = getRingProps().filter((props) => !propsBeforeSave.includes(props));
  expect(propsBeforeSave.length).toBeGreaterThan(20);
  expect(renderedProps.map((props) => props.foodId)).toEqual(['beet', 'carrot']);
});
