import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { findTestId, findText, openApp, pressKeys } from './app';
import { openBackupScreen, pickBackupFile } from './backup';

export async function clickTestIds(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    await findTestId(page, testId).click();
  }
}

/** Launches a fresh install, and stops on the price step of onboarding. */
export async function startOnboarding(page: Page, businessName: string, time: string) {
  await openApp(page, { sample: null, time });
  await findTestId(page, 'onboarding-next').click();
  await findTestId(page, 'businessName').fill(businessName);
  await findTestId(page, 'onboarding-next').click();
}

/** Returns the app to the foreground at the local time `time`. */
export async function resumeAppAt(page: Page, time: string) {
  await page.evaluate(clockTime => {
    window.preview.setClockTime(clockTime);
    document.dispatchEvent(new Event('visibilitychange'));
  }, time);
}

/** Charges the first suggested item: ghee to a buyer, cattle feed to a seller. */
export async function addCharge(page: Page, customerNumber: number, amountText: string) {
  await clickTestIds(page, 'tab-customers', `customer-${customerNumber}`);
  await clickTestIds(page, 'add-adjustment', 'suggested-label-0');
  await pressKeys(page, amountText);
  await submitForm(page);
  await clickTestIds(page, 'back', 'tab-today');
}

/** Waits for the form to close, so that the next click cannot land on it. */
export async function submitForm(page: Page, buttonTestId = 'save') {
  await findTestId(page, buttonTestId).click();
  await expect(findTestId(page, buttonTestId)).toBeHidden();
}

export async function exportDeleteAndRestore(page: Page) {
  await openBackupScreen(page);
  const download = page.waitForEvent('download');
  await findTestId(page, 'export-save').click();
  const backupFile = await readFile(await (await download).path());
  await expect(findText(page, 'Backup file saved')).toBeVisible();

  await clickTestIds(page, 'back', 'open-delete-data', 'delete-data', 'dialog-confirm');

  // Onboarding shows only when no business is stored.
  await findTestId(page, 'onboarding-restore').click();
  await pickBackupFile(page, backupFile);
  await findTestId(page, 'confirm-restore').click();
  await expect(findText(page, 'Your register is restored')).toBeVisible();
}
