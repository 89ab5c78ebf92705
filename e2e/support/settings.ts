import type { Page } from '@playwright/test';

import { type AppOptions, findTestId, openApp } from './app';
import { setStorageFault } from './device';
import { captureWhenVisible } from './screenshots';

const LOAD_STATES = [
  { suffix: 'loading', effect: 'stall', expectedTestId: 'loading' },
  { suffix: 'failed', effect: 'error', expectedTestId: 'retry' },
] as const;

export async function openSettings(page: Page, options?: AppOptions) {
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
    await setStorageFault(page, { sqlPattern, effect });
    await page.reload();
    await findTestId(page, 'tab-settings').click();
    await findTestId(page, rowTestId).click();
    await captureWhenVisible(page, expectedTestId, `${name}-${suffix}`);
  }
}
