import { expect, test, type Page } from '@playwright/test';

import {
  downloadText,
  getText,
  openApp,
  openSetting,
  reinstallApp,
  restoreBackup,
} from './support/actions';

async function exportBackup(page: Page) {
  await openSetting(page, 'Backup');
  return downloadText(page, 'Export a backup');
}

test('restores every record after all data is cleared', async ({ page }) => {
  await openApp(page, 'long-names');
  const exportedJson = await exportBackup(page);
  await reinstallApp(page);
  await expect(getText(page, 'A log, not medical advice')).toBeVisible();

  await restoreBackup(page, exportedJson);
  await page.reload();

  const expectedBackup = { ...JSON.parse(exportedJson), exportedAt: expect.any(String) };
  expect(expectedBackup.trials).toHaveLength(53);
  expect(JSON.parse(await exportBackup(page))).toEqual(expectedBackup);
});
