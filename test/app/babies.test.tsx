import { screen } from '@testing-library/react-native';

import { createTrialRecord } from '@test/recordBuilders';

import { waitForThrottledWrite } from './support/environment';
import { createReactionTrial, createTrialHistory, LEO, MIA } from './support/fixtures';
import { renderSyncedApp } from './support/linkedPhones';
import { getButton, getHeading, queryButton } from './support/queries';
import { readStoredState, readStoredTrials, renderApp, restartApp } from './support/renderApp';
import {
  addBaby,
  enterText,
  openSettingsRow,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  pressElement,
} from './support/userActions';

describe('first run', () => {
  it('shows the disclaimer card and disables the action button', async () => {
    await renderApp([]);

    expect(screen.getByText('A log, not medical advice')).toBeOnTheScreen();
    expect(getButton('Log a meal')).toBeDisabled();
  });

  it.each(['Home', 'Foods', 'Progress'])(
    'adds the first baby from the %s tab, which accepts the disclaimer',
    async (tabName) => {
      const services = await renderApp([]);
      await openTab(tabName);

      await addBaby(services, 'Mia');

      expect(getHeading('Mia’s first foods')).toBeOnTheScreen();
      const { settings } = await readStoredState(services);
      expect(settings.disclaimerAcceptedAt).toBe(services.clock.now.toISOString());
    },
  );
});

describe('the Baby Editor', () => {
  it('requires a name and a birth date', async () => {
    await renderApp([]);
    await pressButton('Add baby');

    await enterText('Name', '   ');
    await pressButton('Save baby');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a birth date.')).toBeOnTheScreen();
  });

  it.each([
    ['Name', 40, 'name', 'Use 40 characters or fewer.'],
    ['Or type any emoji', 16, 'avatar', 'Use a single emoji.'],
  ])(
    'trims "%s" and limits it to %i code points',
    async (label, maxLength, fieldName, expectedMessage) => {
      const services = await renderApp();
      await openSettingsRow('Mia');

      await enterText(label, '🐙'.repeat(maxLength + 1));
      await pressButton('Save changes');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      await enterText(label, ` ${'🐙'.repeat(maxLength)} `);
      await pressButton('Save changes');

      expect((await readStoredState(services)).babies).toMatchObject([
        { [fieldName]: '🐙'.repeat(maxLength) },
      ]);
    },
  );

  it.each([
    ['2026-03-10', 'Choose today or an earlier day.'],
    ['2026-03-02', 'A trial is logged on March 1, 2026. Choose that day or an earlier one.'],
  ])('refuses the birth date %s', async (birthDate, expectedMessage) => {
    const services = await renderApp([MIA, createTrialRecord()]);
    await openSettingsRow('Mia');

    await pressButton(/^Birth date,/);
    await pickDate(services, birthDate);
    await pressButton('Save changes');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await readStoredState(services)).babies).toEqual([MIA]);
  });

  it('does not mix two babies whose rows are tapped in quick succession', async () => {
    const services = await renderApp([MIA, LEO]);
    await openTab('Settings');

    for (const row of [getButton(/^Mia,/), getButton(/^Leo,/)]) await pressElement(row);
    await pressButton('Save changes');

    expect((await readStoredState(services)).babies).toEqual([MIA, LEO]);
  });
});

it('keeps the selected baby after a restart', async () => {
  const services = await renderApp([MIA, LEO]);
  await pressControl('radio', 'Leo');

  await waitForThrottledWrite();
  await restartApp(services);

  expect(getHeading('Leo’s first foods')).toBeOnTheScreen();
});

describe('deleting a baby', () => {
  const records = [
    MIA,
    LEO,
    ...createTrialHistory(2),
    createReactionTrial(),
    createReactionTrial({ babyId: LEO.id }),
  ];
  const message = 'This also deletes 3 trials and 1 possible reaction. It can’t be undone.';

  it.each([
    ['off', renderApp, message],
    ['on', renderSyncedApp, `${message} Linked phones change too.`],
  ])('states what is lost with sync %s', async (_syncState, render, expectedMessage) => {
    await render(records);
    await openSettingsRow('Mia');

    await pressButton('Delete baby');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('makes another baby active and keeps its trials', async () => {
    const services = await renderApp(records);
    await openSettingsRow('Mia');

    await pressButton('Delete baby');
    await pressButton('Delete baby and trials');

    expect(getHeading('Leo’s first foods')).toBeOnTheScreen();
    expect(await readStoredTrials(services)).toMatchObject([{ babyId: LEO.id }]);
  });

  it('returns to first run for the last baby, without asking about unsaved changes', async () => {
    const services = await renderApp();
    await openSettingsRow('Mia');
    await enterText('Name', '');

    await pressButton('Delete baby');
    await pressButton('Delete baby and trials');

    expect(queryButton('Discard')).toBeNull();
    expect(getButton('Quick Add')).toBeDisabled();
    expect((await readStoredState(services)).babies).toEqual([]);
  });
});
