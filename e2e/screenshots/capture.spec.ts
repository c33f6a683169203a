import { test } from '@playwright/test';

import { SCREEN_FLOWS } from '../screenFlows';
import { openApp, selectTheme } from '../support/actions';

/** Long enough for a spring to settle and an image to decode. */
const SETTLE_DELAY_MS = 600;

const DEVICES = {
  320: { height: 568, insets: { top: 20, bottom: 0 }, sample: 'long-names' },
  390: { height: 844, insets: { top: 47, bottom: 24 }, sample: 'twins' },
  430: { height: 932, insets: { top: 59, bottom: 24 }, sample: 'long-names' },
};

/** Each theme appears in both appearances, and each width in several themes. */
const VARIANTS = [
  ['Sweet Pea', 'Light', 390],
  ['Sweet Pea', 'Light', 430],
  ['Sweet Pea', 'Dark', 320],
  ['Mango', 'Light', 390],
  ['Mango', 'Dark', 430],
  ['Blueberry', 'Light', 390],
  ['Blueberry', 'Dark', 320],
  ['Strawberry', 'Light', 390],
  ['Strawberry', 'Dark', 430],
  ['Plum', 'Light', 320],
  ['Plum', 'Dark', 390],
] as const;

for (const [theme, appearance, width] of VARIANTS) {
  const { height, insets, sample } = DEVICES[width];
  const variantName = `${theme}-${appearance}-${width}`.replace(' ', '-').toLowerCase();

  test.describe(variantName, () => {
    test.use({
      viewport: { width, height },
      deviceScaleFactor: 2,
      colorScheme: appearance === 'Dark' ? 'dark' : 'light',
    });

    for (const { name, needsSample, visitScreens } of SCREEN_FLOWS) {
      test(`captures the ${name} screens`, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openApp(page, needsSample ? sample : undefined);
        await selectTheme(page, theme);

        await visitScreens(page, async (screenName) => {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${screenName}.png` });
        });
      });
    }
  });
}
