import type { Page } from '@playwright/test';

import { findTestId } from './app';

export async function openSetting(page: Page, settingName: string) {
  await findTestId(page, 'tab-settings').click();
  await findTestId(page, `open-${settingName}`).click();
}

/** Searches first, because the list renders only the rows on screen. */
export async function openCustomer(page: Page, customerNumber: number) {
  await findTestId(page, 'tab-customers').click();
  await findTestId(page, 'search').fill(String(customerNumber));
  await findTestId(page, `customer-${customerNumber}`).click();
}

export async function openCustomerMenuItem(page: Page, itemTestId: string) {
  await findTestId(page, 'tab-customers').click();
  await findTestId(page, 'open-customer-menu').click();
  await findTestId(page, itemTestId).click();
}
