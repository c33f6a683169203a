import { expect, type Page } from '@playwright/test';

import { answerDialog, getButton, getField, getText, openSetting, pressButton } from './actions';

export async function readSyncCode(page: Page) {
  return (await page.getByRole('group', { name: /^Sync code:/ }).innerText()).replaceAll('\n', ' ');
}

/** Turns sync on, waits for the first refresh and returns the sync code. */
export async function enableSync(page: Page) {
  await openSetting(page, 'Sync Status');
  await pressButton(page, 'Turn on sync');
  await answerDialog(page, 'Turn on');
  await expect(getText(page, 'Up to date')).toBeVisible();
  return readSyncCode(page);
}

export async function submitSyncCode(page: Page, syncCode: string) {
  await getField(page, 'Sync code').fill(syncCode);
  await pressButton(page, 'Continue');
}

export async function refreshSync(page: Page) {
  await openSetting(page, 'Sync Status');
  await expect(getButton(page, 'Refresh now')).toBeEnabled();
  const pullResponse = page.waitForResponse('**/sync/pull*');
  await pressButton(page, 'Refresh now');
  await pullResponse;
  await expect(getText(page, 'Up to date')).toBeVisible();
}
