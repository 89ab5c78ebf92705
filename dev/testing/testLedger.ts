import { createId } from '../../src/domain/ids';
import { createServices } from '../../src/services/createServices';
import { createServiceContext } from '../../src/services/serviceContext';
import { createTestPlatform } from './testPlatform';

/** The date of the test platform's clock. */
export const TODAY = '2027-01-08';

/** The options of a change that the owner has allowed to outdate bills. */
export const CONFIRMED = { isBillChangeConfirmed: true };

const DEFAULT_MILK_PRICES = {
  sellRatePaise: 6000,
  buyRatePaise: 4000,
  fatRateTenThousandths: 70_000,
  snfRateTenThousandths: 30_000,
};

/** An onboarded business that sells at ₹60 and buys at ₹40, with fatRate 7 and snfRate 3. */
export async function createTestLedger(milkPrices = {}) {
  const platform = createTestPlatform();
  const context = createServiceContext(platform);
  const services = createServices(context);
  await services.business.openLedger();
  await services.business.createBusiness({
    name: 'Shree Ganesh Dairy',
    language: 'en',
    prices: { milkPrices: { mixed: { ...DEFAULT_MILK_PRICES, ...milkPrices } } },
    routeNames: { morning: 'Morning', evening: 'Evening' },
  });
  const [morningRoute, eveningRoute] = await services.routes.listRoutes();
  return { platform, context, services, morningRoute, eveningRoute };
}

export async function createLedgerWithBuyer(milkPrices = {}) {
  const ledger = await createTestLedger(milkPrices);
  const buyer = await ledger.services.customers.addCustomer({
    name: 'Ramesh',
    morningRouteId: ledger.morningRoute.id,
  });
  return { ...ledger, buyer };
}

export async function createLedgerWithSeller(milkPrices = {}) {
  const ledger = await createTestLedger(milkPrices);
  const seller = await ledger.services.customers.addCustomer({
    name: 'Baban',
    type: 'seller',
    pricingMode: 'fatSnf',
    morningRouteId: ledger.morningRoute.id,
  });
  return { ...ledger, seller };
}

function buildRecord(customer) {
  return { id: createId(), customerId: customer.id, date: TODAY };
}

/** 2.5 L this morning: ₹150 at the default prices. */
export function buildSale(customer, overrides = {}) {
  return {
    ...buildRecord(customer),
    shift: 'morning',
    kind: 'sale',
    quantityCentilitres: 250,
    ...overrides,
  };
}

/** 10 L at fat 6.5 and SNF 8.5 this morning: ₹710 in fatSnf mode at the default prices. */
export function buildPurchase(customer, overrides = {}) {
  return buildSale(customer, {
    kind: 'purchase',
    quantityCentilitres: 1000,
    fatTenths: 65,
    snfTenths: 85,
    ...overrides,
  });
}

/** ₹400 received today. */
export function buildPayment(customer, overrides = {}) {
  return { ...buildRecord(customer), direction: 'received', amountPaise: 40_000, ...overrides };
}

/** A ₹300 charge today. */
export function buildAdjustment(customer, overrides = {}) {
  return {
    ...buildRecord(customer),
    kind: 'charge',
    amountPaise: 30_000,
    label: 'Ghee',
    ...overrides,
  };
}

export async function createLedgerWithSale(saleOverrides = {}) {
  const ledger = await createLedgerWithBuyer();
  const sale = buildSale(ledger.buyer, saleOverrides);
  await ledger.services.milkEntries.saveEntry(sale);
  return { ...ledger, sale };
}

export async function getReceivablePaise(services, customer) {
  return (await services.customers.getCustomer(customer.id)).receivablePaise;
}
