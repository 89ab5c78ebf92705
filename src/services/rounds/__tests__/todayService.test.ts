import {
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
  TODAY,
} from '../../../../dev/testing/testLedger';
import {
  buildUsualQuantity,
  createLedgerWithTwoMilks,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

function getOverview(services, selection = {}) {
  return services.today.getOverview({ date: TODAY, clockShift: 'morning', ...selection });
}

async function listVisitNames(services, selection = {}) {
  return (await getOverview(services, selection)).visits.map(visit => visit.customer.name);
}

describe('opening shift and route', () => {
  it('opens on the shift of the clock', async () => {
    const { services } = await createLedgerWithBuyer();
    await services.customers.addCustomer({ name: 'Sunita', shift: 'evening' });

    const { round } = await getOverview(services, { clockShift: 'evening' });

    expect(round.shift).toBe('evening');
  });

  it('opens on the other shift when that of the clock has no customers', async () => {
    const { services } = await createLedgerWithBuyer();

    const { round } = await getOverview(services, { clockShift: 'evening' });

    expect(round.shift).toBe('morning');
  });

  it('opens a centre with only morning farmers on the shift of the clock', async () => {
    const { services } = await createLedgerWithSeller();

    const { round } = await getOverview(services, { clockShift: 'evening' });

    expect(round.shift).toBe('evening');
  });

  it('keeps a chosen shift that has no customers', async () => {
    const { services } = await createLedgerWithBuyer();

    const overview = await getOverview(services, { shift: 'evening' });

    expect(overview).toMatchObject({ round: { shift: 'evening' }, visits: [] });
  });

  it('opens on the route last used for the shift', async () => {
    const { services, eveningRoute } = await createLedgerWithBuyer();
    const route = await services.routes.addRoute({ name: 'Station Road', shift: 'morning' });

    await services.today.saveLastRoute('morning', route.id);
    await services.today.saveLastRoute('evening', eveningRoute.id);

    expect((await getOverview(services)).round.routeFilter).toBe(route.id);
  });

  it('opens on a route with customers after the last used route is deleted', async () => {
    const { services, morningRoute } = await createLedgerWithBuyer();
    const route = await services.routes.addRoute({ name: 'Station Road', shift: 'morning' });
    await services.today.saveLastRoute('morning', route.id);

    await services.routes.deleteRoute(route.id);

    expect((await getOverview(services)).round.routeFilter).toBe(morningRoute.id);
  });

  it('lists customers without a route when no route has any', async () => {
    const { services, morningRoute } = await createLedgerWithBuyer();

    await services.routes.deleteRoute(morningRoute.id);

    expect(await listVisitNames(services)).toEqual(['Ramesh']);
  });
});

describe('visits', () => {
  it('lists all routes in route order, with customers without a route last', async () => {
    const { services, morningRoute, buyer } = await createLedgerWithBuyer();
    const route = await services.routes.addRoute({ name: 'Station Road', shift: 'morning' });
    await services.customers.addCustomer({ name: 'Anil' });
    await services.customers.addCustomer({ name: 'Meena', morningRouteId: route.id });
    const firstCustomer = await services.customers.addCustomer({
      name: 'Sunita',
      morningRouteId: morningRoute.id,
    });
    await services.routes.saveCustomerOrder('morning', [firstCustomer.id, buyer.id]);

    const names = await listVisitNames(services, { routeFilters: { morning: 'all' } });

    expect(names).toEqual(['Sunita', 'Ramesh', 'Meena', 'Anil']);
  });

  it('leaves out an archived customer', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.customers.setCustomerStatus(buyer.id, 'archived');

    expect(await listVisitNames(services)).toEqual([]);
  });

  it('keeps a seller pending after milk is sold to them', async () => {
    const { services, seller } = await createLedgerWithSeller();

    await services.milkEntries.saveEntry(buildSale(seller));

    expect((await getOverview(services)).visits).toMatchObject([{ status: 'pending' }]);
  });

  it('points to the second milk type once the first is saved', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    await services.milkEntries.saveEntry(
      buildSale(buyer, { date: YESTERDAY, milkType: 'buffalo' }),
    );

    await services.milkEntries.saveEntry(buildSale(buyer, { milkType: 'cow' }));

    expect((await getOverview(services)).visits).toMatchObject([
      { status: 'pending', nextRow: { milkType: 'buffalo' } },
    ]);
  });
});

describe('progress', () => {
  it('needs the saved litres plus those expected', async () => {
    const { services, morningRoute, buyer } = await createLedgerWithBuyer();
    const pendingBuyer = await services.customers.addCustomer({
      name: 'Sunita',
      morningRouteId: morningRoute.id,
    });
    await services.schedules.saveUsualQuantities(pendingBuyer.id, [buildUsualQuantity()]);

    await services.milkEntries.saveEntry(buildSale(buyer));

    expect((await getOverview(services)).progress).toEqual({
      doneCount: 1,
      dueCount: 2,
      neededCentilitres: 400,
      remainingCentilitres: 150,
    });
  });

  it('needs no milk and no visit for a customer who is away', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);

    await services.schedules.addAwayPeriod(buyer.id, { fromDate: TODAY, toDate: TODAY });

    const { progress } = await getOverview(services);
    expect(progress).toMatchObject({ dueCount: 0, neededCentilitres: 0 });
  });

  it('needs no milk for a seller', async () => {
    const { services, seller } = await createLedgerWithSeller();

    await services.milkEntries.saveEntry(buildPurchase(seller, { date: YESTERDAY }));

    expect((await getOverview(services)).progress.neededCentilitres).toBe(0);
  });
});

describe('totals', () => {
  it('sums both shifts of the date and no other date', async () => {
    const { services, seller } = await createLedgerWithSeller();
    await services.milkEntries.saveEntry(buildPurchase(seller));
    await services.milkEntries.saveEntry(buildPurchase(seller, { shift: 'evening' }));
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: YESTERDAY }));
    await services.milkEntries.saveEntry(buildSale(seller));
    await services.payments.savePayment(buildPayment(seller));
    await services.payments.savePayment(buildPayment(seller, { date: YESTERDAY }));
    await services.payments.savePayment(
      buildPayment(seller, { direction: 'paid', amountPaise: 70_000 }),
    );

    expect((await getOverview(services)).totals).toEqual({
      boughtCentilitres: 2000,
      soldCentilitres: 250,
      receivedPaise: 40_000,
      paidPaise: 70_000,
    });
  });

  it('leaves out a deleted payment', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const payment = buildPayment(buyer);
    await services.payments.savePayment(payment);

    await services.records.deleteRecord('payment', payment.id);

    expect((await getOverview(services)).totals.receivedPaise).toBe(0);
  });
});
