import type { Page } from '@playwright/test';

import type { StorageFault } from '../../dev/preview/browser/storageFault';
import { findTestId } from './app';

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const LANDSCAPE_VIEWPORT = { width: 740, height: 360 };

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.preview.setOnline(value), isOnline);
}

export function setStorageFault(page: Page, fault: StorageFault | null) {
  return page.evaluate(value => window.preview.setStorageFault(value), fault);
}

/** Presses a button that opens the document picker, and picks a file that holds `content`. */
export async function pickFile(
  page: Page,
  buttonTestId: string,
  fileName: string,
  content: string | Buffer,
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await findTestId(page, buttonTestId).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
