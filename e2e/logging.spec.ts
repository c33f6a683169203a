import { expect, test } from '@playwright/test';

import {
  addBaby,
  getButton,
  getField,
  getText,
  logMeal,
  openApp,
  openFood,
  pressButton,
  selectTheme,
} from './support/actions';

test('keeps a logged meal after a reload', async ({ page }) => {
  await openApp(page);
  await addBaby(page, 'Mia', '2024-01-15');
  await logMeal(page, 'Tomato beef stew');

  await page.reload();

  await expect(getButton(page, /^Tomato beef stew, Today/)).toBeVisible();
  await expect(page.getByLabel('In progress: 2')).toBeVisible();
});

test('marks a food Checked after a meal and two repeats', async ({ page }) => {
  await openApp(page, 'new-baby');
  await logMeal(page, 'Pear');
  for (const trialNumber of [2, 3]) {
    await pressButton(page, 'Log Pear again');
    await expect(page.getByRole('checkbox', { name: `Pear, Trial ${trialNumber}` })).toBeChecked();
    await pressButton(page, 'Save 1 trial for Noor');
  }

  await openFood(page, 'Pear');

  await expect(getText(page, 'Checked')).toBeVisible();
});

test('keeps the focus in the dish field while foods appear', async ({ page }) => {
  await openApp(page, 'twins');
  await pressButton(page, 'Quick Add');
  await expect(getField(page, 'Dish name')).toBeFocused();

  await page.keyboard.type('eggplant, lamb and rice');

  await expect(getField(page, 'Dish name')).toHaveValue('eggplant, lamb and rice');
  await expect(getButton(page, 'Save 3 trials for Mia')).toBeEnabled();
});

test('keeps the theme after a reload', async ({ page }) => {
  await openApp(page, 'new-baby');
  await selectTheme(page, 'Plum');
  await logMeal(page, 'Plum');

  await page.reload();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(254, 248, 252)');
});

for (const [timezoneId, time] of [
  ['America/Los_Angeles', '2026-03-09T23:30:00-07:00'],
  ['Asia/Singapore', '2026-03-09T00:30:00+08:00'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('dates a trial by the local calendar day', async ({ page }) => {
      await page.clock.setSystemTime(time);
      await openApp(page, 'new-baby');
      await logMeal(page, 'Pear');

      await page.clock.setSystemTime('2026-03-20T12:00:00Z');
      await page.reload();

      await expect(getButton(page, /^Pear, Mar 9/)).toBeVisible();
    });
  });
}

test('keeps the tab bar tappable while a toast slides in', async ({ page }) => {
  await openApp(page, 'twins');
  const { x, y } = (await page.getByRole('tab', { name: 'Foods' }).boundingBox())!;
  await pressButton(page, 'Log Banana oatmeal again');
  const coveringTexts = await page.evaluateHandle(
    (point) => {
      const texts: string[] = [];
      function sampleFrame() {
        const element = document.elementFromPoint(point.x, point.y);
        const toast = element?.closest('[data-testid="toastAnimatedContainer"]');
        if (toast) texts.push(toast.textContent);
        requestAnimationFrame(sampleFrame);
      }
      sampleFrame();
      return texts;
    },
    { x, y },
  );

  await pressButton(page, 'Save 2 trials for Mia');
  await getButton(page, 'Undo').hover();

  expect(await coveringTexts.jsonValue()).toEqual([]);
});
