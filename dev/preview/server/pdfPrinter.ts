import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../chromium';

/** Prints as the phone's web view does: on A4, with only the margins that the document sets. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}
