import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import {
  addBaby,
  answerDialog,
  downloadText,
  getButton,
  getField,
  getText,
  logMeal,
  openApp,
  openFood,
  openSetting,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  restoreBackup,
} from './support/actions';
import { dumpDatabase } from './support/database';
import { enableSync, refreshSync, submitSyncCode } from './support/syncActions';

const BIRTH_DATE = '2024-01-15';

/** `deviceA` has one baby and one meal of egg. `deviceB` is linked to it from first run. */
const test = baseTest.extend<{ babyName: string; deviceA: Page; deviceB: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  babyName: async ({}, provideFixture) => provideFixture(`Mia ${randomUUID().slice(0, 8)}`),
  deviceA: async ({ page, babyName }, provideFixture) => {
    await openApp(page);
    await addBaby(page, babyName, BIRTH_DATE);
    await logMeal(page, 'Scrambled egg');
    await provideFixture(page);
  },
  deviceB: async ({ browser, deviceA }, provideFixture) => {
    const syncCode = await enableSync(deviceA);
    const page = await browser.newPage();
    await openApp(page);
    await pressButton(page, 'Link to another phone');
    await submitSyncCode(page, syncCode);
    await pressButton(page, 'Link this phone');
    await expect(getText(page, 'This phone is linked')).toBeVisible();
    await provideFixture(page);
    await page.close();
  },
});

async function openEggTrial(page: Page) {
  await openFood(page, 'Egg');
  await pressButton(page, /^Trial 1,/);
}

async function flagEggTrial(page: Page, reactionNotes: string) {
  await openEggTrial(page);
  await pressSwitch(page, 'Possible reaction');
  await getField(page, 'Reaction notes').fill(reactionNotes);
  await pressButton(page, 'Save changes');
}

test('shows the same log on a linked phone', async ({ deviceB, babyName }) => {
  await expect(getText(deviceB, `${babyName}’s first foods`)).toBeVisible();
  await expect(getButton(deviceB, /^Scrambled egg,/)).toBeVisible();
});

test('delivers a meal logged offline after reconnecting', async ({ deviceA, deviceB }) => {
  await deviceA.context().setOffline(true);
  await logMeal(deviceA, 'Salmon and peas');
  await openSetting(deviceA, 'Sync Status');
  await expect(getText(deviceA, 'Can’t sync right now')).toBeVisible();
  await expect(deviceA.getByLabel('Pending: 2 changes')).toBeVisible();

  await deviceA.context().setOffline(false);
  await refreshSync(deviceA);
  await refreshSync(deviceB);

  await openTab(deviceB, 'Home');
  await expect(getButton(deviceB, /^Salmon and peas,/)).toBeVisible();
});

test('keeps a reaction when the other phone later edits the amount', async ({
  deviceA,
  deviceB,
}) => {
  await deviceB.context().setOffline(true);
  await flagEggTrial(deviceA, 'Hives');
  await refreshSync(deviceA);
  await openEggTrial(deviceB);
  await pressRadio(deviceB, 'Large');
  await pressButton(deviceB, 'Save changes');

  await deviceB.context().setOffline(false);
  await refreshSync(deviceB);
  await refreshSync(deviceA);

  for (const device of [deviceA, deviceB]) {
    await openFood(device, 'Egg');
    await expect(getButton(device, /^Trial 1,.* Large .*Possible reaction: Hives$/)).toBeVisible();
  }
});

test('leaves no name or note of a deleted baby in the database', async ({
  deviceA,
  deviceB,
  babyName,
}) => {
  const reactionNotes = `Hives ${randomUUID()}`;
  const findStoredTexts = () =>
    [babyName, reactionNotes].filter((text) => dumpDatabase().includes(text));
  await flagEggTrial(deviceA, reactionNotes);
  await refreshSync(deviceA);
  expect(findStoredTexts()).toEqual([babyName, reactionNotes]);

  await openSetting(deviceB, babyName);
  await pressButton(deviceB, 'Delete baby');
  await answerDialog(deviceB, 'Delete baby and trials');
  await refreshSync(deviceB);
  await refreshSync(deviceA);

  expect(findStoredTexts()).toEqual([]);
});

test('keeps a restored backup after both phones refresh', async ({ deviceA, deviceB }) => {
  await openSetting(deviceA, 'Backup');
  const backupJson = await downloadText(deviceA, 'Export a backup');
  await logMeal(deviceB, 'Salmon');
  await openEggTrial(deviceB);
  await pressButton(deviceB, 'Delete trial');
  await answerDialog(deviceB, 'Delete');
  await refreshSync(deviceB);

  await restoreBackup(deviceA, backupJson);
  for (const device of [deviceA, deviceB, deviceA]) await refreshSync(device);

  for (const device of [deviceA, deviceB]) {
    await openTab(device, 'Home');
    await expect(getButton(device, /, Today · /)).toHaveAccessibleName(/^Scrambled egg,/);
  }
});

test('restricts the other phone after the cloud copy is deleted', async ({ deviceA, deviceB }) => {
  await pressButton(deviceA, 'Delete cloud copy');
  await answerDialog(deviceA, 'Delete');
  await expect(getText(deviceA, 'Cloud copy deleted')).toBeVisible();

  await openSetting(deviceB, 'Sync Status');
  await pressButton(deviceB, 'Refresh now');

  await expect(getText(deviceB, 'Sync is restricted')).toBeVisible();
  await expect(deviceB.getByLabel('Trials: 1')).toBeVisible();
});

test('merges the trials of a child who is on both phones', async ({
  browser,
  deviceA,
  babyName,
}) => {
  const syncCode = await enableSync(deviceA);
  const deviceB = await browser.newPage();
  await openApp(deviceB);
  await addBaby(deviceB, 'Mimi', BIRTH_DATE);
  await logMeal(deviceB, 'Pear');

  await openSetting(deviceB, 'Sync Status');
  await pressButton(deviceB, /^Link to another phone/);
  await submitSyncCode(deviceB, syncCode);
  await pressRadio(deviceB, `The same child as ${babyName}`);
  await pressButton(deviceB, 'Link this phone');

  for (const device of [deviceB, deviceA]) {
    await refreshSync(device);
    await expect(device.getByLabel('Babies: 1')).toBeVisible();
    await expect(device.getByLabel('Trials: 2')).toBeVisible();
  }
});
