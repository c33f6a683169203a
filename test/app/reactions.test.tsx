import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { createTrialRecord } from '@test/recordBuilders';

import { createReactionTrial, LEO, MIA } from './support/fixtures';
import {
  CONSULT_NOTE,
  getButton,
  getHeading,
  getLabels,
  getListedFoodNames,
} from './support/queries';
import { renderApp } from './support/renderApp';
import { pressButton, pressElement } from './support/userActions';

const RECORDS = [
  MIA,
  LEO,
  createReactionTrial({ foodId: 'kiwi', date: '2026-02-10' }),
  createReactionTrial({
    foodId: 'egg',
    dishName: 'Omelette',
    reactionNotes: '<b>rash</b> & hives',
  }),
  createTrialRecord({ foodId: 'spinach', dishName: 'Omelette' }),
  createReactionTrial({ babyId: LEO.id, foodId: 'shrimp', reactionNotes: 'Swollen lip' }),
];

async function shareReport(services: FakeServices): Promise<string> {
  await pressButton('Share report for the doctor');
  return services.pdfService.sharePdf.mock.lastCall![1];
}

describe('the Reactions Center', () => {
  it('lists the foods and records of the active baby, newest first, with the rest of each meal', async () => {
    await renderApp(RECORDS);

    await pressButton('Possible Reactions');

    expect(getListedFoodNames()).toEqual(['Egg', 'Kiwi']);
    expect(getLabels('button', /Trial 1/)).toEqual([
      'Egg, March 1 · Trial 1 · Small, <b>rash</b> & hives, Omelette, with spinach',
      'Kiwi, February 10 · Trial 1 · Small, Rash on chin',
    ]);
  });

  it.each([
    ['food', /^Kiwi, Possible reaction/],
    ['record', /^Kiwi, February 10/],
  ])('opens Food Detail, with the consult note, from a %s', async (_itemType, buttonName) => {
    await renderApp(RECORDS);
    await pressButton('Possible Reactions');

    await pressButton(buttonName);

    expect(getHeading('Kiwi')).toBeOnTheScreen();
    expect(screen.getByText(CONSULT_NOTE)).toBeOnTheScreen();
  });

  it('lists and opens a flagged trial whose food is not in the atlas', async () => {
    await renderApp([MIA, createReactionTrial({ foodId: 'dragon-fruit' })]);
    await pressButton('Possible Reactions');

    await pressButton(/^dragon.fruit,.*Rash on chin/i);

    expect(screen.getByText('Not in the food atlas')).toBeOnTheScreen();
    expect(getButton(/^Trial 1,.*Possible reaction: Rash on chin/)).toBeOnTheScreen();
  });
});

describe('the report', () => {
  it('holds the notes of the active baby as text, and nothing of another baby', async () => {
    const services = await renderApp(RECORDS);
    await pressButton('Possible Reactions');

    const html = await shareReport(services);

    expect(html).toContain('Mia');
    expect(html).toContain('&lt;b&gt;rash&lt;/b&gt; &amp; hives');
    expect(html).not.toMatch(/Leo|Shrimp|Swollen lip/);
  });

  it('is available with no reactions', async () => {
    const services = await renderApp([MIA, createTrialRecord()]);
    await pressButton('Possible Reactions');

    const html = await shareReport(services);

    expect(getHeading('No possible reactions recorded')).toBeOnTheScreen();
    expect(html).toContain('Avocado');
  });

  it('is shared once for a double tap', async () => {
    const services = await renderApp();
    await pressButton('Possible Reactions');

    await pressElement(getButton('Share report for the doctor'), 2);

    expect(services.pdfService.sharePdf).toHaveBeenCalledTimes(1);
  });

  it('shows a failure to print', async () => {
    const services = await renderApp();
    services.pdfService.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Possible Reactions');

    await pressButton('Share report for the doctor');

    expect(screen.getByText(/^The report couldn’t be made/)).toBeOnTheScreen();
  });
});
