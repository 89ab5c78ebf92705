import { expect, type Page } from '@playwright/test';

import type { LanguageCode } from '../../src/domain/business';
import { findTestId, openApp } from './app';
import { findLayoutViolations } from './layoutChecks';

/** A header may cut this name short, but no label may be cut. */
const LONG_NAME_TRUNCATION = 'truncated: Abasaheb Dnyaneshwar Shirke Patil Wadkar';

type TourStep = { screenName: string; pressedTestIds: string[]; expectedTestId: string | RegExp };

// Each step starts on the screen of the step before it.
// prettier-ignore
const TOUR_STEPS: TourStep[] = [
  { screenName: 'today', pressedTestIds: [], expectedTestId: 'round-progress' },
  { screenName: 'bulk-entry', pressedTestIds: ['open-bulk-entry'], expectedTestId: /^row-/ },
  { screenName: 'queue', pressedTestIds: ['back', 'open-queue'], expectedTestId: 'keypad' },
  { screenName: 'queue-farmer', pressedTestIds: ['key-1'], expectedTestId: 'farmer-name' },
  { screenName: 'history', pressedTestIds: ['back', 'open-history'], expectedTestId: /^record-/ },
  { screenName: 'customer-list', pressedTestIds: ['back', 'tab-customers'], expectedTestId: 'customer-1' },
  { screenName: 'customer-form', pressedTestIds: ['add-customer'], expectedTestId: 'name' },
  { screenName: 'customer-detail', pressedTestIds: ['back', 'customer-1'], expectedTestId: 'make-bill' },
  { screenName: 'customer-calendar', pressedTestIds: ['view-calendar'], expectedTestId: 'weekdays' },
  { screenName: 'milk-entry', pressedTestIds: ['add-milk'], expectedTestId: 'quantity' },
  { screenName: 'payment', pressedTestIds: ['close-sheet', 'add-payment'], expectedTestId: 'amount' },
  { screenName: 'bill', pressedTestIds: ['close-sheet', 'make-bill', 'period-thisMonth'], expectedTestId: 'bill-total' },
  { screenName: 'payout', pressedTestIds: ['back', 'back', 'open-customer-menu', 'menu-payout'], expectedTestId: 'payout-1' },
  { screenName: 'settings', pressedTestIds: ['back', 'tab-settings'], expectedTestId: 'open-backup' },
  { screenName: 'backup', pressedTestIds: ['open-backup'], expectedTestId: 'last-backup' },
  { screenName: 'reports', pressedTestIds: ['back', 'tab-reports'], expectedTestId: 'milk-chart' },
];

/** Gives farmer 1, who leads every list, a 40-letter name and a balance of ₹12,34,567.89. */
async function prepareLongValues() {
  const { customers } = await window.preview.openServices();
  const [farmer] = (await customers.listCustomers()).filter(({ number }) => number === 1);
  await customers.updateCustomer(
    farmer.id,
    {
      name: 'Abasaheb Dnyaneshwar Shirke Patil Wadkar',
      openingReceivablePaise: 123_456_789 - farmer.receivablePaise,
    },
    { isBillChangeConfirmed: true },
  );
}

async function switchLanguage(page: Page, language: LanguageCode, screenName: string) {
  await page.evaluate(code => window.preview.applyPreferences({ language: code }), language);
  if (screenName === 'bill') {
    await findTestId(page, 'bill-language').selectOption(language);
  }
  await page.evaluate(async () => {
    // A font starts loading with the first frame that uses it.
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
  });
}

/**
 * Shows each main screen of the collection centre sample in each of `languages`. It calls
 * `onScreen`, and then asserts that the screen has no layout violation.
 */
export async function tourMainScreens(
  page: Page,
  languages: readonly LanguageCode[],
  onScreen: (viewName: string) => Promise<void>,
) {
  await openApp(page, { sample: 'centre', prepare: prepareLongValues });
  for (const { screenName, pressedTestIds, expectedTestId } of TOUR_STEPS) {
    for (const testId of pressedTestIds) {
      await findTestId(page, testId).click();
    }
    await findTestId(page, expectedTestId).waitFor();
    await expect(findTestId(page, 'loading')).toBeHidden();

    for (const language of languages) {
      const viewName = `${screenName}.${language}`;
      await switchLanguage(page, language, screenName);
      await onScreen(viewName);
      const violations = await findLayoutViolations(page);
      const labelViolations = violations.filter(violation => violation !== LONG_NAME_TRUNCATION);
      expect.soft(labelViolations, viewName).toEqual([]);
    }
  }
}
