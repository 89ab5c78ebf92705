import { createLedgerWithBuyer, createTestLedger, TODAY } from '../../../../dev/testing/testLedger';
import { listRoundCustomers } from '../../../domain/rounds/roundSelection';
import { ALL_ROUTES } from '../../../domain/route';

/** Asha, Bala and Chetan are on both routes, in that order. */
async function createLedgerWithRounds() {
  const ledger = await createTestLedger();
  const customerIds = [];
  for (const name of ['Asha', 'Bala', 'Chetan']) {
    const customer = await ledger.services.customers.addCustomer({
      name,
      shift: 'both',
      morningRouteId: ledger.morningRoute.id,
      eveningRouteId: ledger.eveningRoute.id,
    });
    customerIds.push(customer.id);
  }
  return { ...ledger, reversedIds: customerIds.reverse() };
}

async function listRoundNames(services, shift) {
  const customers = await services.customers.listCustomers();
  const routes = await services.routes.listRoutes();
  const roundKey = { date: TODAY, shift, routeFilter: ALL_ROUTES };
  return listRoundCustomers(customers, routes, roundKey).map(customer => customer.name);
}

async function listRouteNames(services) {
  return (await services.routes.listRoutes()).map(route => route.name);
}

it('adds a route after the existing ones', async () => {
  const { services } = await createTestLedger();

  await services.routes.addRoute({ name: 'Bazaar', shift: 'morning' });

  expect(await listRouteNames(services)).toEqual(['Morning', 'Evening', 'Bazaar']);
});

it('refuses a name that the shift already has in another letter case', async () => {
  const { services } = await createTestLedger();

  await expect(
    services.routes.addRoute({ name: 'MORNING', shift: 'morning' }),
  ).rejects.toMatchObject({ code: 'routeNameTaken' });
});

it('accepts one name in both shifts', async () => {
  const { services } = await createTestLedger();
  await services.routes.addRoute({ name: 'Bazaar', shift: 'morning' });

  await services.routes.addRoute({ name: 'Bazaar', shift: 'evening' });

  expect(await listRouteNames(services)).toEqual(['Morning', 'Evening', 'Bazaar', 'Bazaar']);
});

it('renames a route', async () => {
  const { services, morningRoute } = await createTestLedger();

  await services.routes.renameRoute(morningRoute.id, 'गांधी नगर');

  expect(await listRouteNames(services)).toEqual(['गांधी नगर', 'Evening']);
});

it('moves the customers of a deleted route to no route', async () => {
  const { services, morningRoute, buyer } = await createLedgerWithBuyer();

  await services.routes.deleteRoute(morningRoute.id);

  expect(await services.customers.getCustomer(buyer.id)).toMatchObject({
    status: 'active',
    morningRouteId: null,
  });
});

it('saves the order of a shift', async () => {
  const { services, reversedIds } = await createLedgerWithRounds();

  await services.routes.saveCustomerOrder('morning', reversedIds);

  expect(await listRoundNames(services, 'morning')).toEqual(['Chetan', 'Bala', 'Asha']);
});

it('keeps the order of the other shift', async () => {
  const { services, reversedIds } = await createLedgerWithRounds();

  await services.routes.saveCustomerOrder('morning', reversedIds);

  expect(await listRoundNames(services, 'evening')).toEqual(['Asha', 'Bala', 'Chetan']);
});

it('puts a new customer at the end of a reordered route', async () => {
  const { services, morningRoute, reversedIds } = await createLedgerWithRounds();
  await services.routes.saveCustomerOrder('morning', reversedIds);

  await services.customers.addCustomer({ name: 'Dev', morningRouteId: morningRoute.id });

  expect(await listRoundNames(services, 'morning')).toEqual(['Chetan', 'Bala', 'Asha', 'Dev']);
});

it('keeps the old order when saving fails midway', async () => {
  const { services, platform, reversedIds } = await createLedgerWithRounds();
  platform.database.failStatement(/^UPDATE customers/, { skipCount: 2 });

  await expect(services.routes.saveCustomerOrder('morning', reversedIds)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect(await listRoundNames(services, 'morning')).toEqual(['Asha', 'Bala', 'Chetan']);
});
