import type { Locator } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes the QR code in a screenshot of `element`. */
export async function readQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}
