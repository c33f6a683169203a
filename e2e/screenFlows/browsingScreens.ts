import type { Page } from '@playwright/test';

import type { ScreenVisitor } from './types';
import {
  answerDialog,
  getField,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressCheckbox,
} from '../support/actions';

export async function visitBrowsingScreens(page: Page, visitScreen: ScreenVisitor) {
  await pressButton(page, 'Possible Reactions');
  await visitScreen('reactions');

  await openTab(page, 'Foods');
  await visitScreen('atlas');
  await getField(page, 'Search foods').fill('s');
  await visitScreen('atlas-search');
  await getField(page, 'Search foods').fill('marshmallow');
  await visitScreen('atlas-empty');

  await openTab(page, 'Progress');
  await visitScreen('progress');
  await openTab(page, 'Home');
  await pressButton(page, 'Ready to Try');
  await pressButton(page, 'Filters');
  await pressCheckbox(page, 'High');
  await visitScreen('progress-filter-sheet');
  await answerDialog(page, /^Show \d+/);
  await visitScreen('progress-ready-to-try');
  await pressButton(page, 'Filters');
  await pressCheckbox(page, 'Fruits');
  await answerDialog(page, 'Show 0 foods');
  await visitScreen('progress-empty');

  await openTab(page, 'Settings');
  await visitScreen('settings');
  await openSetting(page, 'Theme');
  await visitScreen('theme');
  await openSetting(page, 'Achievements');
  await visitScreen('achievements');
  await openSetting(page, 'Help');
  await visitScreen('help');
  await getText(page, 'Crash reports').scrollIntoViewIfNeeded();
  await visitScreen('help-privacy');
  await openSetting(page, '(Mia|Alexandria)');
  await pressButton(page, 'Delete baby');
  await visitScreen('dialog-delete-baby');
}
