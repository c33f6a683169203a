import type { Page } from '@playwright/test';

import { addCalendarDays, getCalendarDate } from '@/domain/calendarDate';

import type { ScreenVisitor } from './types';
import {
  answerDialog,
  fillBaby,
  getText,
  logMeal,
  openTab,
  pressButton,
  pressRadio,
} from '../support/actions';

export async function visitFirstRunScreens(page: Page, visitScreen: ScreenVisitor) {
  await visitScreen('first-run');
  await openTab(page, 'Foods');
  await visitScreen('atlas-no-baby');

  await pressButton(page, 'Add baby');
  await visitScreen('baby-editor-empty');
  await pressButton(page, 'Save baby');
  await visitScreen('baby-editor-errors');
  await fillBaby(page, 'Noor', addCalendarDays(getCalendarDate(new Date()), -130));
  await pressRadio(page, '🐰');
  await visitScreen('baby-editor-filled');
  await pressButton(page, 'Close');
  await visitScreen('dialog-discard');
  await answerDialog(page, 'Keep editing');
  await pressButton(page, 'Save baby');
  await getText(page, 'Noor’s profile is saved').waitFor();
  await getText(page, 'Noor’s profile is saved').waitFor({ state: 'hidden' });
  await visitScreen('home-no-meals');

  await pressButton(page, 'Possible Reactions');
  await visitScreen('reactions-empty');
  await openTab(page, 'Home');
  await pressButton(page, 'Ready to Try');
  await visitScreen('progress-too-young');
  await logMeal(page, 'Sweet potato');
  await visitScreen('home-celebration');
}
