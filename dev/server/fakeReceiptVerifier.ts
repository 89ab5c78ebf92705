import { createHash } from 'node:crypto';

import type { ReceiptVerifier } from '../../server/premium/receiptVerifier';
import { addDuration, DAY_MS, type ServerClock } from '../../server/time';
import { FAKE_RECEIPT_PREFIX } from '../testLogins';

export const FAKE_PREMIUM_DURATION_MS = 365 * DAY_MS;

export function createFakeReceiptVerifier(clock: ServerClock): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      if (!receipt.startsWith(FAKE_RECEIPT_PREFIX)) {
        return null;
      }
      return {
        purchaseId: createHash('sha256').update(receipt).digest('hex'),
        expiresAt: addDuration(clock.getCurrentTime(), FAKE_PREMIUM_DURATION_MS),
      };
    },
  };
}
