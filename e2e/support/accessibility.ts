import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { INACTIVE_SCREEN_SELECTOR } from './layoutChecks';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

// These leave out work that no serious finding needs. The slow `region` rule is only moderate.
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  selectors: false,
  preload: false,
  rules: { region: { enabled: false } },
};

/** Describes each serious or critical axe finding on the active screen. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(
    async ({ exclude, options }) => {
      const { violations } = await window.axe.run({ exclude }, options);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    },
    { exclude: INACTIVE_SCREEN_SELECTOR, options: AXE_OPTIONS },
  );
}
