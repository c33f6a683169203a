import { screen, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTrialRecord } from '@test/recordBuilders';

import { runAndFlush } from './support/environment';
import { createReactionTrial, MIA } from './support/fixtures';
import { getButton, getCounts, getHeading, queryButton, queryModal } from './support/queries';
import { readStoredTrials, renderApp } from './support/renderApp';
import {
  enterText,
  finishSheetAnimation,
  openFoodDetail,
  openMealTrial,
  openSheet,
  openTab,
  performSystemBack,
  pressAndroidBackKey,
  pressButton,
  pressControl,
  pressElement,
  startMeal,
} from './support/userActions';

const HOME_TITLE = 'Mia’s first foods';
const DISCARD_TITLE = 'Discard your changes?';

async function openMealReactionForm(): Promise<void> {
  await pressButton(/^Avocado,/);
  await pressButton('Add a possible reaction');
}

describe.each([
  ['Quick Add', 'Dish name', () => pressButton('Quick Add')],
  ['the Baby Editor', 'Name', () => pressButton('Add baby')],
  ['the Trial Editor', 'Notes', () => openMealTrial('Avocado')],
  ['the meal reaction form', 'Reaction notes', openMealReactionForm],
])('leaving %s', (_name, fieldLabel, openEditor) => {
  beforeEach(async () => {
    await renderApp([MIA, createTrialRecord()]);
    await openEditor();
    await enterText(fieldLabel, 'Unsaved');
  });

  it('asks on Close, and leaves on "Discard"', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(getHeading(HOME_TITLE)).toBeOnTheScreen();
  });

  it('asks on the back gesture or key, and keeps the text on "Keep editing"', async () => {
    await performSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Unsaved');
  });
});

it('does not ask when the change was reverted', async () => {
  await renderApp();
  await startMeal('pear');
  await enterText('Dish name', '');

  await pressButton('Close');

  expect(getHeading(HOME_TITLE)).toBeOnTheScreen();
});

it('removes the "Not saved yet" toast with its form', async () => {
  await renderApp();
  await pressButton('Add baby');
  await pressButton('Save baby');
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
});

it('leaves one screen for a double tap on Close', async () => {
  await renderApp();
  await openFoodDetail('Avocado');
  await pressButton('Add trial');

  await pressElement(getButton('Close'), 2);

  expect(getHeading('Avocado')).toBeOnTheScreen();
});

it('leaves one screen when Save is tapped while the editor closes', async () => {
  await renderApp();
  await openFoodDetail('Avocado');
  await pressButton('Add trial');
  const buttons = [getButton('Close'), getButton('Save trial')];

  await runAndFlush(() => buttons.forEach((button) => fireEvent.press(button)));

  expect(getHeading('Avocado')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the back key', () => {
    it('leaves an unchanged form without asking', async () => {
      await renderApp();
      await pressButton('Quick Add');

      await pressAndroidBackKey();

      expect(getHeading(HOME_TITLE)).toBeOnTheScreen();
    });

    it('closes the discard dialog and keeps the form', async () => {
      await renderApp();
      await startMeal('pear');
      await pressAndroidBackKey();
      expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();

      await pressAndroidBackKey();

      expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
      expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('pear');
    });

    it('cancels a deletion dialog', async () => {
      const services = await renderApp([MIA, createReactionTrial()]);
      await openMealTrial('Avocado');
      await pressButton('Delete trial');

      await pressAndroidBackKey();

      expect(getButton('Save changes')).toBeOnTheScreen();
      expect(await readStoredTrials(services)).toHaveLength(1);
    });

    it('closes the meal sheet', async () => {
      await renderApp([MIA, createTrialRecord()]);
      await openSheet(/^Avocado,/);

      await pressAndroidBackKey();
      await finishSheetAnimation();

      expect(queryModal()).toBeUndefined();
    });

    it('closes the filter sheet without applying it, and stays on Progress', async () => {
      await renderApp();
      await openTab('Progress');
      await openSheet('Filters');
      await pressControl('checkbox', 'High');

      await pressAndroidBackKey();
      await finishSheetAnimation();

      expect(queryButton('Reset')).toBeNull();
      expect(getHeading('Progress')).toBeOnTheScreen();
      expect(getCounts()).toMatchObject({ Untried: 140 });
    });
  });
}
