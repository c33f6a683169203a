import type { Page } from '@playwright/test';

import type { ScreenVisitor } from './types';
import {
  answerDialog,
  getField,
  openFood,
  pressButton,
  pressCheckbox,
  pressSwitch,
} from '../support/actions';

export async function visitLoggingScreens(page: Page, visitScreen: ScreenVisitor) {
  await visitScreen('home');

  await pressButton(page, 'Log a meal');
  await visitScreen('quick-add-empty');
  await getField(page, 'Dish name').fill('Tomato beef stew');
  await visitScreen('quick-add');
  await pressButton(page, 'Add another food');
  await getField(page, 'Search foods').fill('egg');
  await visitScreen('quick-add-search');
  await pressButton(page, 'Add Egg');
  await getField(page, 'Dish name').fill('Banana with almond butter');
  await pressCheckbox(page, 'Leo');
  await visitScreen('quick-add-two-babies');
  await pressSwitch(page, 'Possible reaction');
  await getField(page, 'Notes').fill('Ate it all.');
  await visitScreen('quick-add-reaction');
  await pressButton(page, 'Close');
  await answerDialog(page, 'Discard');

  await pressButton(page, 'Show earlier meals');
  await pressButton(page, /^Spinach omelet,/);
  await visitScreen('meal-sheet');
  await pressButton(page, 'Delete meal');
  await visitScreen('meal-sheet-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add a possible reaction');
  await visitScreen('meal-reaction');
  await pressButton(page, 'Close');

  await openFood(page, 'Avocado');
  await visitScreen('food-detail-checked');
  await pressButton(page, 'Add trial');
  await getField(page, 'Trial number').fill('2');
  await visitScreen('trial-editor-duplicate');
  await pressButton(page, 'Close');
  await answerDialog(page, 'Discard');
  await openFood(page, 'Peanut');
  await visitScreen('food-detail-in-progress');
  await openFood(page, "Cow's milk");
  await visitScreen('food-detail-untried');
  await openFood(page, 'Egg');
  await visitScreen('food-detail-reaction');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 600);
  await pressButton(page, /^Trial 2,/);
  await visitScreen('trial-editor');
  await pressButton(page, 'Delete trial');
  await visitScreen('dialog-delete-trial');
}
