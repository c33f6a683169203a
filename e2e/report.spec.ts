import { expect, test } from '@playwright/test';

import { downloadText, getField, openApp, pressButton, pressSwitch } from './support/actions';

test('shows markup in a reaction note as text in the report', async ({ page }) => {
  const notes = '<b>rash</b> & hives';
  await openApp(page, 'new-baby');
  await pressButton(page, 'Quick Add');
  await getField(page, 'Dish name').fill('Egg');
  await pressSwitch(page, 'Possible reaction');
  await getField(page, 'Reaction notes').fill(notes);
  await pressButton(page, 'Save 1 trial for Noor');
  await pressButton(page, 'Possible Reactions');

  const reportPage = await page.context().newPage();
  await reportPage.setContent(await downloadText(page, 'Share report for the doctor'));

  await expect(reportPage.getByText(notes, { exact: true })).toBeVisible();
});
