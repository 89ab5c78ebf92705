import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

import type { SampleName } from '../../dev/samples/sampleContext';
import type { LanguageCode } from '../../src/domain/business';

export type AppOptions = {
  /** Null is a fresh install. */
  sample?: SampleName | null;
  language?: LanguageCode;
  /** The app's local time at start. */
  time?: string;
  /** Runs in the browser before the app starts, and can use `window.preview`. */
  prepare?: () => Promise<void> | void;
};

/** Playwright's `test`, failing on any uncaught exception or console error of the app. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      // Chromium itself logs every refused or failed request.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export async function openApp(
  page: Page,
  { sample = 'milkman', language = 'en', time = '2027-01-08T06:30', prepare }: AppOptions = {},
) {
  await page.goto('/controls');
  await page.evaluate(
    async options => {
      window.preview.setClockTime(options.time);
      window.preview.setStorageFault(null);
      if (!options.sample) {
        return window.preview.resetStorage();
      }
      await window.preview.loadSample(options.sample);
      const services = await window.preview.openServices();
      await services.business.saveSettings({ language: options.language });
    },
    { sample, language, time },
  );
  if (prepare) {
    await page.evaluate(prepare);
  }
  await page.goto('/app');
}

/** Screens below the top one stay in the page, so the last visible match is the one in use. */
export function findTestId(page: Page, testId: string | RegExp): Locator {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Presses the app's keypad once for each character. */
export async function pressKeys(page: Page, characters: string) {
  for (const character of characters) {
    await findTestId(page, `key-${character}`).click();
  }
}

export async function typeOnKeypad(page: Page, fieldId: string, characters: string) {
  await findTestId(page, fieldId).click();
  await pressKeys(page, characters);
}
