import { createApiStandIn, STAND_IN_LOGIN } from '../standIns/apiStandIn';
import { createTestLedger } from './testLedger';

/** An onboarded, signed-out ledger whose server is `api`. */
export async function createLedgerWithApi() {
  const ledger = await createTestLedger();
  const api = createApiStandIn(ledger.platform);
  ledger.platform.fetch = api.fetch;
  return { ...ledger, api };
}

/** Signed in by code. Premium lasts until 4 March 2027. */
export async function createSignedInLedger({ isPremium = false } = {}) {
  const ledger = await createLedgerWithApi();
  if (isPremium) {
    Object.assign(ledger.api.account, { isPremium, premiumExpiresAt: '2027-03-04T01:00:00.000Z' });
  }
  const { phone, otpCode } = STAND_IN_LOGIN;
  await ledger.services.session.signInWithCode({ phone, otpCode });
  return ledger;
}

export const APP_PASSWORD = '2580';

/** A premium ledger with the buyer Ramesh, and with `APP_PASSWORD` set. */
export async function createLockedLedger() {
  const ledger = await createSignedInLedger({ isPremium: true });
  const { services, api, morningRoute } = ledger;
  await services.customers.addCustomer({ name: 'Ramesh', morningRouteId: morningRoute.id });
  await services.appLock.savePassword(api.account, APP_PASSWORD);
  return ledger;
}
