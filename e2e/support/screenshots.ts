import { expect, type Page } from '@playwright/test';

import { findTestId } from './app';

const OUTPUT_DIRECTORY = 'build/screenshots';
const TRANSITION_DURATION_MS = 250;

export async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

/** Saves the screen as `<name>.light.png` and `<name>.dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
}

export async function captureWhenVisible(page: Page, testId: string, name: string) {
  await expect(findTestId(page, testId)).toBeVisible();
  await captureScreen(page, name);
}
