import { TZDate } from '@date-fns/tz';
import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { createBabyRecord, createTrialRecord } from '@test/recordBuilders';

import { advanceTime, setAppState } from './support/environment';
import { createDailyTrials, createReactionTrial, MIA } from './support/fixtures';
import { getButton } from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  enterText,
  logMeal,
  openMealTrial,
  pickDate,
  pressButton,
  pressControl,
  saveMeal,
  startMeal,
} from './support/userActions';

describe('the trial date', () => {
  it.each([
    ['23:30 in Los Angeles', new TZDate(2026, 2, 9, 23, 30, 'America/Los_Angeles')],
    ['00:30 in Singapore', new TZDate(2026, 2, 9, 0, 30, 'Asia/Singapore')],
  ])('is the local day at %s', async (_description, now) => {
    const services = await renderApp([MIA], now);

    await logMeal('pear');

    expect(await readStoredTrials(services)).toMatchObject([{ date: '2026-03-09' }]);
  });

  it('stays March 10 when a trial from Auckland is edited on March 9 in Honolulu', async () => {
    const services = await renderApp([MIA], new TZDate(2026, 2, 10, 8, 0, 'Pacific/Auckland'));
    await logMeal('pear');
    services.clock.now = new TZDate(2026, 2, 9, 20, 0, 'Pacific/Honolulu');
    await setAppState('active');

    await openMealTrial('pear', 'Pear');
    await enterText('Notes', 'Before the flight');
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toMatchObject([
      { date: '2026-03-10', notes: 'Before the flight' },
    ]);
  });

  it.each([
    ['2025-06-30', 'That’s before Mia was born, on July 1, 2025.'],
    ['2026-03-10', 'Choose today or an earlier day.'],
  ])('is refused for %s, with the reason beside the field', async (date, expectedMessage) => {
    const services = await renderApp();
    await startMeal('pear');

    await pressControl('radio', 'Other day');
    await pickDate(services, date);
    await saveMeal();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toEqual([]);
  });
});

describe('after midnight', () => {
  const BEFORE_MIDNIGHT = new Date('2026-03-31T23:59:58');
  const MIDNIGHT = new Date('2026-04-01T00:00:00');

  async function advanceToMidnight(services: FakeServices): Promise<void> {
    services.clock.now = MIDNIGHT;
    await advanceTime(MIDNIGHT.getTime() - BEFORE_MIDNIGHT.getTime());
  }

  it('updates the date, the age and "Today" while Home stays open', async () => {
    const services = await renderApp(
      [MIA, createTrialRecord({ date: '2026-03-31' })],
      BEFORE_MIDNIGHT,
    );
    expect(getButton(/^Avocado, Today/)).toBeOnTheScreen();

    await advanceToMidnight(services);

    expect(screen.getByText('9 months old · Wednesday, April 1')).toBeOnTheScreen();
    expect(getButton(/^Avocado, Yesterday/)).toBeOnTheScreen();
  });

  it('updates the date and the age on return to the foreground', async () => {
    const services = await renderApp();
    await setAppState('background');

    services.clock.now = new Date('2026-04-01T08:00:00');
    await setAppState('active');

    expect(screen.getByText('9 months old · Wednesday, April 1')).toBeOnTheScreen();
  });

  it.each([
    ['Today', '2026-04-01'],
    ['Yesterday', '2026-03-30'],
  ])('saves a form left open on "%s" with the date %s', async (option, expectedDate) => {
    const services = await renderApp([MIA], BEFORE_MIDNIGHT);
    await startMeal('pear');
    await pressControl('radio', option);

    await advanceToMidnight(services);
    await saveMeal();

    expect(await readStoredTrials(services)).toMatchObject([{ date: expectedDate }]);
  });

  it('keeps the date of a stored trial on which "Today" was tapped before midnight', async () => {
    const trial = createReactionTrial({ date: '2026-03-31' });
    const services = await renderApp([MIA, trial], BEFORE_MIDNIGHT);
    await openMealTrial('Avocado');
    await pressControl('radio', 'Today');

    await advanceToMidnight(services);
    await pressButton('Save changes');

    expect(await readStoredTrials(services)).toEqual([trial]);
  });
});

it.each([
  ['2025-03-31', '2025-09-30', /^6 months old/],
  ['2025-01-15', '2025-07-14', /^5 months old/],
])(
  'shows whole months for a baby born on %s when today is %s',
  async (birthDate, today, expectedAge) => {
    await renderApp([createBabyRecord({ birthDate })], new Date(`${today}T12:00:00`));

    expect(screen.getByText(expectedAge)).toBeOnTheScreen();
  },
);

it('shows a streak of 7 for consecutive dates across the daylight-saving change of March 8', async () => {
  await renderApp([MIA, ...createDailyTrials('2026-03-03', 7)]);

  expect(screen.getByText('7-day streak')).toBeOnTheScreen();
});
