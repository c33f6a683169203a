import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCREEN_FLOWS } from './screenFlows';
import { openApp } from './support/actions';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A phone's screen reader scrolls a view that has no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Long enough for a fade to end, during which text has less contrast. */
const SETTLE_DELAY_MS = 400;

for (const { name, needsSample, visitScreens } of SCREEN_FLOWS) {
  test(`finds no accessibility violation on the ${name} screens`, async ({ page }) => {
    test.slow();
    await openApp(page, needsSample ? 'twins' : undefined);

    await visitScreens(page, async (screenName) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        .disableRules(BROWSER_ONLY_RULES)
        .analyze();
      const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}`),
      );
      expect.soft(descriptions, screenName).toEqual([]);
    });
  });
}
