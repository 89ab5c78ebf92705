import { createId } from '../../src/domain/ids';
import type { Billing, BillingResult } from '../../src/platform/platform';
import { FAKE_RECEIPT_PREFIX } from '../testLogins';

type FakeBilling = Billing & {
  /** Sets how purchases end from now on. */
  setPurchaseStatus(status: BillingResult['status']): void;
};

/** A store that charges nothing. Only the dev server accepts its receipts. */
export function createFakeBilling(): FakeBilling {
  let purchaseStatus: BillingResult['status'] = 'purchased';
  let lastReceipt: string | null = null;
  return {
    getOffer: async () =>
      purchaseStatus === 'unavailable' ? null : { pricePaise: 49_900, durationMonths: 12 },
    async purchasePremium() {
      if (purchaseStatus !== 'purchased') {
        return { status: purchaseStatus };
      }
      lastReceipt = FAKE_RECEIPT_PREFIX + createId();
      return { status: 'purchased', receipt: lastReceipt };
    },
    findReceipt: async () => lastReceipt,
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
  };
}
