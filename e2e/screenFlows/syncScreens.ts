import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { getCalendarDate } from '@/domain/calendarDate';
import { getSampleBirthDate } from '@dev/sampleData/namedSamples';

import type { ScreenVisitor } from './types';
import {
  addBaby,
  answerDialog,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressRadio,
  reinstallApp,
  selectTheme,
} from '../support/actions';
import { readSyncCode, submitSyncCode } from '../support/syncActions';

const SYNC_ROUTES = '**/sync/**';

async function visitRefreshStates(page: Page, visitScreen: ScreenVisitor) {
  await page.route(SYNC_ROUTES, (route) => route.abort());
  await pressButton(page, 'Refresh now');
  await getText(page, 'Can’t sync right now').scrollIntoViewIfNeeded();
  await visitScreen('sync-unreachable');
  await page.unrouteAll();

  const stalledRoute = new Promise<Route>((resolve) => void page.route(SYNC_ROUTES, resolve));
  await pressButton(page, 'Refresh now');
  await visitScreen('sync-syncing');
  await (await stalledRoute).abort();

  await page.route(SYNC_ROUTES, (route) =>
    route.fulfill({ status: 403, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await pressButton(page, 'Refresh now');
  await getText(page, 'Sync is restricted').waitFor();
  await visitScreen('sync-restricted');
  await openTab(page, 'Home');
  await getText(page, 'Sync has stopped').scrollIntoViewIfNeeded();
  await visitScreen('home-sync-stopped');
  await page.unrouteAll();
}

async function visitLinkStates(page: Page, visitScreen: ScreenVisitor, syncCode: string) {
  await addBaby(page, 'Mimi', getSampleBirthDate(getCalendarDate(new Date())));
  await getText(page, 'Mimi’s profile is saved').waitFor({ state: 'hidden' });

  await openSetting(page, 'Sync Status');
  await pressButton(page, /^Link to another phone/);
  await visitScreen('link');
  await submitSyncCode(page, randomUUID());
  await getText(page, /^No babies found/).waitFor();
  await visitScreen('link-wrong-code');
  await page.route(SYNC_ROUTES, (route) => route.abort());
  await submitSyncCode(page, syncCode);
  await getText(page, /^The cloud can’t be reached/).waitFor();
  await visitScreen('link-offline');
  await page.unrouteAll();
  await submitSyncCode(page, syncCode);
  await pressRadio(page, /^The same child as (Mia|Alexandria)/);
  await visitScreen('link-same-child');
}

export async function visitSyncScreens(page: Page, visitScreen: ScreenVisitor) {
  await openSetting(page, 'Sync Status');
  await visitScreen('sync-off');
  await pressButton(page, 'Turn on sync');
  await visitScreen('dialog-sync-consent');
  await answerDialog(page, 'Turn on');
  await getText(page, 'Up to date').waitFor();
  await visitScreen('sync-up-to-date');
  await getText(page, 'Delete cloud copy').scrollIntoViewIfNeeded();
  await visitScreen('sync-code');
  const syncCode = await readSyncCode(page);

  // A change is pending for the two seconds before its push.
  await openSetting(page, 'Theme');
  const themeName = await page
    .getByRole('radiogroup', { name: 'Theme' })
    .getByRole('radio', { checked: true })
    .innerText();
  await pressRadio(page, themeName);
  await openSetting(page, 'Sync Status');
  await visitScreen('sync-pending');
  await getText(page, 'Up to date').waitFor();

  await visitRefreshStates(page, visitScreen);
  await reinstallApp(page);
  await selectTheme(page, themeName);
  await visitLinkStates(page, visitScreen, syncCode);
}
