import { OperatorAdSlot } from '../../../src/components/ads/OperatorAdSlot';
import type { AppPlatform, BillingResult } from '../../../src/platform/platform';
import { FakeAdSlot } from '../../standIns/FakeAdSlot';
import { createFakeBilling } from '../../standIns/fakeBilling';

/** How purchases in the fake store end. `release` has no store and draws the operator's banner. */
export type StoreMode = BillingResult['status'] | 'release';

const STORAGE_KEY = 'storeMode';

export function getStoreMode(): StoreMode {
  return (sessionStorage.getItem(STORAGE_KEY) as StoreMode | null) ?? 'purchased';
}

export function setStoreMode(mode: StoreMode): void {
  sessionStorage.setItem(STORAGE_KEY, mode);
}

export function createStoreOptions(): Pick<AppPlatform, 'billing' | 'AdSlot'> {
  const mode = getStoreMode();
  if (mode === 'release') {
    return { billing: null, AdSlot: OperatorAdSlot };
  }
  const billing = createFakeBilling();
  billing.setPurchaseStatus(mode);
  return { billing, AdSlot: FakeAdSlot };
}
