import {
  buildPurchase,
  buildSale,
  createLedgerWithSeller,
  TODAY,
} from '../../../../dev/testing/testLedger';
import { ALL_ROUTES } from '../../../domain/route';

const QUEUE_KEY = { date: TODAY, shift: 'morning', routeFilter: ALL_ROUTES };

function addFarmer(services, draft) {
  return services.customers.addCustomer({ type: 'seller', ...draft });
}

function listNames(farmers) {
  return farmers.map(farmer => farmer.name);
}

it('weights the average fat by the litres that have a reading', async () => {
  const { services, seller } = await createLedgerWithSeller();
  const flatRateFarmer = await addFarmer(services, { name: 'Lata' });
  await services.milkEntries.saveEntry(buildPurchase(seller));
  await services.milkEntries.saveEntry(
    buildPurchase(seller, { milkType: 'cow', quantityCentilitres: 500, fatTenths: 35 }),
  );
  await services.milkEntries.saveEntry(buildSale(flatRateFarmer, { kind: 'purchase' }));

  const { totals } = await services.queue.getQueue(QUEUE_KEY);

  expect(totals).toEqual({
    farmerCount: 2,
    quantityCentilitres: 1750,
    amountPaise: 106_000,
    averageFatTenths: 55,
  });
});

it.each([{ shift: 'evening' }, { date: '2027-01-07' }, { kind: 'sale' }])(
  'excludes an entry with %j',
  async overrides => {
    const { services, seller } = await createLedgerWithSeller();
    await services.milkEntries.saveEntry(buildPurchase(seller, overrides));

    expect((await services.queue.getQueue(QUEUE_KEY)).entries).toEqual([]);
  },
);

it('lists as pending only the farmers of the route who have no entry', async () => {
  const { services, seller, morningRoute } = await createLedgerWithSeller();
  await addFarmer(services, { name: 'Lata', morningRouteId: morningRoute.id });
  await addFarmer(services, { name: 'Dattu' });
  await services.milkEntries.saveEntry(buildPurchase(seller));

  const queue = await services.queue.getQueue({ ...QUEUE_KEY, routeFilter: morningRoute.id });

  expect(listNames(queue.pendingFarmers)).toEqual(['Lata']);
});

it('lists the active sellers of either shift by number', async () => {
  const { services } = await createLedgerWithSeller();
  await addFarmer(services, { name: 'Anita', shift: 'evening' });
  await services.customers.addCustomer({ name: 'Ramesh' });
  const archivedFarmer = await addFarmer(services, { name: 'Dattu' });
  await services.customers.setCustomerStatus(archivedFarmer.id, 'archived');

  const queue = await services.queue.getQueue(QUEUE_KEY);

  expect(listNames(queue.farmers)).toEqual(['Baban', 'Anita']);
});
