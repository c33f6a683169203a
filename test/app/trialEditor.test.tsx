import { screen } from '@testing-library/react-native';

import { TODAY } from '@test/fakes/fakeServices';
import { createTrialRecord } from '@test/recordBuilders';

import {
  createDailyTrials,
  createReactionTrial,
  createTrialHistory,
  MIA,
} from './support/fixtures';
import { getButton } from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  enterText,
  openFoodDetail,
  openMealTrial,
  pressButton,
  pressControl,
  pressElement,
} from './support/userActions';

it('saves every field of a new trial, with its text trimmed', async () => {
  const services = await renderApp();
  await openFoodDetail('Egg');
  await pressButton('Add trial');

  await enterText('Trial number', '4');
  for (const option of ['Yesterday', 'Large', 'Disliked']) await pressControl('radio', option);
  await pressControl('switch', 'Possible reaction');
  await enterText('Reaction notes', ' 嘴边红疹 😟\n');
  await enterText('Notes', '  مسلوقة ');
  await pressButton('Save trial');

  expect(await readStoredTrials(services)).toMatchObject([
    {
      foodId: 'egg',
      trialNumber: 4,
      date: '2026-03-08',
      amount: 'large',
      preference: 'disliked',
      possibleReaction: true,
      reactionNotes: '嘴边红疹 😟',
      notes: 'مسلوقة',
      dishName: null,
    },
  ]);
});

it.each([
  ['Reaction notes', 'reactionNotes'],
  ['Notes', 'notes'],
])('limits "%s" to 500 code points', async (label, fieldName) => {
  const services = await renderApp([MIA, createReactionTrial()]);
  await openMealTrial('Avocado');

  await enterText(label, '🥑'.repeat(501));
  await pressButton('Save changes');
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  await enterText(label, '🥑'.repeat(500));
  await pressButton('Save changes');

  expect(await readStoredTrials(services)).toMatchObject([{ [fieldName]: '🥑'.repeat(500) }]);
});

describe('the trial number', () => {
  it('is 99 for the 100th trial, with no duplicate warning', async () => {
    const services = await renderApp([MIA, ...createTrialHistory(99)]);
    await openFoodDetail('Avocado');

    await pressButton('Add trial');
    expect(screen.queryByText(/already number/)).toBeNull();
    await pressButton('Save trial');

    const trials = await readStoredTrials(services);
    expect(trials).toHaveLength(100);
    expect(trials[0]).toMatchObject({ date: TODAY, trialNumber: 99 });
  });

  it('may be a duplicate, with a warning', async () => {
    const services = await renderApp([MIA, createTrialRecord()]);
    await openFoodDetail('Avocado');
    await pressButton('Add trial');

    await enterText('Trial number', '1');
    expect(screen.getByText(/already number 1\./)).toBeOnTheScreen();
    await pressButton('Save trial');

    expect(await readStoredTrials(services)).toMatchObject([
      { trialNumber: 1 },
      { trialNumber: 1 },
    ]);
  });

  it.each(['', '0', '100', '1.5', '1e1', '0x10'])('is refused for "%s"', async (text) => {
    const services = await renderApp([MIA, createTrialRecord()]);
    await openMealTrial('Avocado');

    await enterText('Trial number', text);
    await pressButton('Save changes');

    expect(screen.getByText('Enter a number from 1 to 99.')).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toMatchObject([{ trialNumber: 1 }]);
  });
});

describe('clearing a reaction flag', () => {
  it.each([
    ['Cancel', { possibleReaction: true, reactionNotes: 'Rash on chin' }],
    ['Remove it', { possibleReaction: false, reactionNotes: null }],
  ])('asks first, and follows the answer "%s"', async (answer, expectedFields) => {
    const services = await renderApp([MIA, createReactionTrial()]);
    await openMealTrial('Avocado');

    await pressControl('switch', 'Possible reaction');
    await pressButton(answer);
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toMatchObject([expectedFields]);
  });

  it('keeps the notes when the flag is turned on again before saving', async () => {
    const trial = createReactionTrial();
    const services = await renderApp([MIA, trial]);
    await openMealTrial('Avocado');
    await pressControl('switch', 'Possible reaction');
    await pressButton('Remove it');

    await pressControl('switch', 'Possible reaction');
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toEqual([trial]);
  });
});

describe('deleting a trial', () => {
  it('asks first, names its possible reaction, and keeps it on Cancel', async () => {
    const services = await renderApp([MIA, createReactionTrial()]);
    await openMealTrial('Avocado');

    await pressButton('Delete trial');
    expect(screen.getByText(/^Its possible reaction and notes are deleted too/)).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(await readStoredTrials(services)).toHaveLength(1);
  });

  it('updates the status and does not renumber the other trials', async () => {
    const services = await renderApp([MIA, ...createDailyTrials('2026-03-01', 3)]);
    await openFoodDetail('Avocado');
    await pressButton(/^Trial 2,/);

    await pressButton('Delete trial');
    await pressButton('Delete');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toMatchObject([
      { trialNumber: 3 },
      { trialNumber: 1 },
    ]);
  });
});

it('does not mix two trials whose rows are tapped in quick succession', async () => {
  const trials = [createReactionTrial({ trialNumber: 2, date: '2026-03-02' }), createTrialRecord()];
  const services = await renderApp([MIA, ...trials]);
  await openFoodDetail('Avocado');

  for (const row of [getButton(/^Trial 1,/), getButton(/^Trial 2,/)]) await pressElement(row);
  await pressButton('Save changes');

  expect(await readStoredTrials(services)).toEqual(trials);
});
