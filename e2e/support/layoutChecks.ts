import type { JSHandle, Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '../../src/styles/metrics';

// react-native-web gives each outermost Text and TextInput a `dir` attribute.
const TEXT_SELECTOR = '[dir]:not(input, textarea)';
/** An advertiser's text can have any length, and is cut to one line. */
const AD_TEXT_SELECTOR = '[data-testid="ad-banner"] *';
const CONTROL_SELECTOR = ':is(button, input, select, [tabindex="0"])';
/** Other tabs, and the screens below the top one, stay in the page. */
export const INACTIVE_SCREEN_SELECTOR = '[aria-hidden="true"]:has(button)';
/** Calendar cells, chart bars and the backdrop above a sheet. */
const SMALL_CONTROL_SELECTOR =
  '[data-testid^="calendar-day-"], [data-testid*="-bar-"], [data-testid="close-sheet"]';

/** Uses the browser's own selector engine, which is several times faster than a locator's. */
function queryActiveScreen<Target extends Element>(
  page: Page,
  selector: string,
): Promise<JSHandle<Target[]>> {
  return page.evaluateHandle(
    activeSelector =>
      Array.from(document.querySelectorAll<Target>(activeSelector)).filter(element =>
        element.checkVisibility(),
      ),
    `${selector}:not(${INACTIVE_SCREEN_SELECTOR} *)`,
  );
}

// The functions that take elements run in the browser, so they can use nothing outside themselves.

function findTruncatedTexts(texts: Element[]): string[] {
  function isTruncated(text: Element): boolean {
    const { fontSize, whiteSpace } = getComputedStyle(text);
    if (whiteSpace === 'nowrap') {
      // `scrollWidth` is rounded, and a fraction of a pixel is enough for an ellipsis.
      const range = document.createRange();
      range.selectNodeContents(text);
      return range.getBoundingClientRect().width > text.getBoundingClientRect().width + 0.02;
    }
    // Indic vowel signs extend a few pixels past their line, so only a hidden line counts.
    return text.scrollHeight - text.clientHeight >= parseFloat(fontSize);
  }

  return texts.filter(isTruncated).map(text => `truncated: ${text.textContent}`);
}

function findOverflowingTexts(texts: Element[]): string[] {
  function exceedsAncestor(text: Element, ancestor: Element | null): boolean {
    // A horizontal ScrollView is meant to be narrower than its content.
    if (!ancestor || getComputedStyle(ancestor).overflowX === 'auto') {
      return false;
    }
    const textBox = text.getBoundingClientRect();
    const { left, right } = ancestor.getBoundingClientRect();
    if (textBox.left < left - 1 || textBox.right > right + 1) {
      return true;
    }
    const isPositioned = getComputedStyle(ancestor).position === 'absolute';
    return exceedsAncestor(text, isPositioned ? document.body : ancestor.parentElement);
  }

  return texts
    .filter(text => exceedsAncestor(text, text.parentElement))
    .map(text => `overflows its container: ${text.textContent}`);
}

function findSplitWords(texts: Element[]): string[] {
  function countLines(node: Node, { index, 0: word }: RegExpExecArray): number {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set(Array.from(range.getClientRects(), box => box.top)).size;
  }

  return texts
    .flatMap(text => Array.from(text.childNodes))
    .flatMap(node =>
      Array.from((node.nodeValue ?? '').matchAll(/[^\s/–-]+/g))
        .filter(match => countLines(node, match) > 1)
        .map(([word]) => `split across lines: ${word}`),
    );
}

function findTruncatedInputs(inputs: HTMLInputElement[]): string[] {
  const canvasContext = document.createElement('canvas').getContext('2d')!;
  return inputs
    .filter(input => {
      const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
      const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      canvasContext.font = `${fontSize} ${fontFamily}`;
      return canvasContext.measureText(input.value || input.placeholder).width > contentWidth;
    })
    .map(input => `truncated: ${input.value || input.placeholder}`);
}

function findSmallControls(controls: Element[], minSize: number): string[] {
  return controls
    .filter(control => {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minSize;
    })
    .map(control => `smaller than ${minSize} dp: ${control.ariaLabel ?? control.textContent}`);
}

/** Describes each text that does not fit and each control that is too small to tap. */
export async function findLayoutViolations(page: Page): Promise<string[]> {
  const texts = await queryActiveScreen(page, `${TEXT_SELECTOR}:not(${AD_TEXT_SELECTOR})`);
  const inputs = await queryActiveScreen<HTMLInputElement>(page, 'input');
  const controls = await queryActiveScreen(
    page,
    `${CONTROL_SELECTOR}:not(${SMALL_CONTROL_SELECTOR})`,
  );
  return [
    ...(await texts.evaluate(findTruncatedTexts)),
    ...(await texts.evaluate(findOverflowingTexts)),
    ...(await texts.evaluate(findSplitWords)),
    ...(await inputs.evaluate(findTruncatedInputs)),
    ...(await controls.evaluate(findSmallControls, TOUCH_TARGET_SIZE)),
  ];
}
