import { readFile, writeFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { API_URL } from './environment';

type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens that the navigator keeps mounted beneath the current one. */
export function getText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function pressButton(page: Page, name: Name) {
  await getButton(page, name).first().click();
}

export async function pressRadio(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function pressCheckbox(page: Page, name: Name) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function pressSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
}

export async function answerDialog(page: Page, name: Name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openApp(page: Page, sample?: string) {
  await page.goto(`/?${new URLSearchParams({ api: API_URL, ...(sample && { sample }) })}`);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Closes any stacked screens and selects a tab. */
export async function openTab(page: Page, name: 'Home' | 'Foods' | 'Progress' | 'Settings') {
  const tab = page.getByRole('tab', { name });
  await expect(tab.or(getButton(page, 'Back'))).toBeVisible();
  while (!(await tab.isVisible())) await pressButton(page, 'Back');
  await tab.click();
}

export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function openFood(page: Page, foodName: string) {
  await openTab(page, 'Foods');
  await getField(page, 'Search foods').fill(foodName);
  await pressButton(page, new RegExp(`^${foodName},`));
}

export async function fillBaby(page: Page, name: string, birthDate: string) {
  await getField(page, 'Name').fill(name);
  await pressButton(page, /^Birth date,/);
  await page.getByLabel('Birth date', { exact: true }).fill(birthDate);
}

export async function addBaby(page: Page, name: string, birthDate: string) {
  await pressButton(page, 'Add baby');
  await fillBaby(page, name, birthDate);
  await pressButton(page, 'Save baby');
  await expect(getText(page, `${name}’s profile is saved`)).toBeVisible();
}

export async function logMeal(page: Page, dishName: string) {
  await openTab(page, 'Home');
  await pressButton(page, 'Log a meal');
  await getField(page, 'Dish name').fill(dishName);
  await pressButton(page, /^Save \d/);
  await expect(getText(page, /trials? saved$/i)).toBeVisible();
}

export async function downloadText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

export async function pickFile(page: Page, text: string, buttonName = 'Restore a backup') {
  const filePath = test.info().outputPath('backup.txt');
  await writeFile(filePath, text);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}

export async function restoreBackup(page: Page, json: string) {
  await pickFile(page, json);
  await pressButton(page, 'Replace current data');
  await answerDialog(page, 'Replace');
  await expect(getText(page, 'Backup restored')).toBeVisible();
}

export async function selectTheme(page: Page, themeName: string) {
  await openSetting(page, 'Theme');
  await pressRadio(page, themeName);
  await openTab(page, 'Home');
}

/** Clears all stored data and opens the app again. */
export async function reinstallApp(page: Page) {
  // A page of the same origin on which the app is not running.
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    localStorage.clear();
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
  });
  await openApp(page);
}
