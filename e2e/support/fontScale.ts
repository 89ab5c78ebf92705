import type { Page } from '@playwright/test';

// react-native-web drops the two props below, so selectors stand in for them.

/** Icons, and text with `allowFontScaling={false}`. */
const UNSCALED_SELECTOR = [
  '[dir][aria-hidden]',
  '[data-testid="keypad"] [dir]:not([style*="tabular-nums"])',
  '[data-testid="carried-legend"]',
  '[data-testid="weekdays"]',
  '[data-testid^="calendar-day-"]',
  '[data-testid*="-bar-"]',
].join();

/** Text with `adjustsFontSizeToFit`: figures, tab labels and column labels. */
const FITTED_SELECTOR =
  'div[style*="tabular-nums"], [role="tab"] [dir], [data-testid="column-label"]';

/**
 * Enlarges the text as a phone's font size setting does. Call it again when the screen changes.
 * Widths from `scaleTextWidth` follow on the screens that open after the first call.
 * Chromium applies `text-size-adjust` only with the `isMobile` option.
 */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.evaluate(scale => window.preview.setReportedFontScale(scale), fontScale);
  await page.evaluate(
    ({ scalePercent, unscaledSelector, fittedSelector }) => {
      function scaleText(element: HTMLElement, percent: number) {
        element.style.setProperty('text-size-adjust', `${percent}%`);
      }

      function isTooWide(text: HTMLElement): boolean {
        const range = document.createRange();
        range.selectNodeContents(text);
        return range.getBoundingClientRect().width > text.getBoundingClientRect().width;
      }

      const fittedTexts = Array.from(document.querySelectorAll<HTMLElement>(fittedSelector));
      [document.body, ...fittedTexts].forEach(element => scaleText(element, scalePercent));
      document
        .querySelectorAll<HTMLElement>(unscaledSelector)
        .forEach(text => scaleText(text, 100));
      for (let percent = scalePercent; percent >= 100; percent -= 5) {
        fittedTexts.filter(isTooWide).forEach(text => scaleText(text, percent));
      }
    },
    {
      scalePercent: fontScale * 100,
      unscaledSelector: UNSCALED_SELECTOR,
      fittedSelector: FITTED_SELECTOR,
    },
  );
}
