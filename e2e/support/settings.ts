import { expect, type Page } from '@playwright/test';

import { findTestId, openApp } from './app';
import { captureScreen } from './screenshots';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

const LOAD_STATES = [
  { suffix: 'loading', effect: 'stall', expectedTestId: 'loading' },
  { suffix: 'failed', effect: 'error', expectedTestId: 'retry' },
] as const;

export async function openSettings(page: Page, options?: Parameters<typeof openApp>[1]) {
  await openApp(page, options);
  await findTestId(page, 'tab-settings').click();
}

/** Captures the screen that the row `rowTestId` opens from Settings, while its query stalls and fails. */
export async function captureLoadStates(
  page: Page,
  { name, sqlPattern, rowTestId }: { name: string; sqlPattern: string; rowTestId: string },
) {
  await openApp(page, { sample: 'centre' });
  for (const { suffix, effect, expectedTestId } of LOAD_STATES) {
    await page.evaluate(fault => window.preview.setStorageFault(fault), { sqlPattern, effect });
    await page.reload();
    await findTestId(page, 'tab-settings').click();
    await findTestId(page, rowTestId).click();
    await expect(findTestId(page, expectedTestId)).toBeVisible();
    await captureScreen(page, `${name}-${suffix}`);
  }
}
