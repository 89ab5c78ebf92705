import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSale,
  createLedgerWithSeller,
  createTestLedger,
  getReceivablePaise,
  TODAY,
} from '../../../../dev/testing/testLedger';
import { BillChangeError } from '../../../domain/errors';

async function createLedgerWithBilledSale() {
  const ledger = await createLedgerWithSale();
  await ledger.services.bills.issueBill(ledger.buyer.id, { fromDate: TODAY, toDate: TODAY });
  return ledger;
}

async function createLedgerWithArchivedDebtor() {
  const ledger = await createLedgerWithSale();
  await ledger.services.customers.setCustomerStatus(ledger.buyer.id, 'archived');
  return ledger;
}

describe('customer numbers', () => {
  it('start at 1', async () => {
    const { services } = await createTestLedger();

    expect(await services.customers.addCustomer({ name: 'Anil' })).toMatchObject({ number: 1 });
  });

  it('continue after the highest number', async () => {
    const { services } = await createLedgerWithBuyer();
    await services.customers.addCustomer({ name: 'Baban', number: 101 });

    expect(await services.customers.addCustomer({ name: 'Dattu' })).toMatchObject({ number: 102 });
  });

  it('fill the lowest gap once 99999 is in use', async () => {
    const { services } = await createLedgerWithBuyer();
    await services.customers.addCustomer({ name: 'Baban', number: 99_999 });

    expect(await services.customers.addCustomer({ name: 'Dattu' })).toMatchObject({ number: 2 });
  });

  it('can be edited', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.customers.updateCustomer(buyer.id, { number: 27 });

    expect(await services.customers.getCustomer(buyer.id)).toMatchObject({ number: 27 });
  });

  it('are refused with the name of the customer who has them', async () => {
    const { services } = await createLedgerWithBuyer();
    const customer = await services.customers.addCustomer({ name: 'Baban' });

    await expect(
      services.customers.updateCustomer(customer.id, { number: 1 }),
    ).rejects.toMatchObject({ code: 'customerNumberTaken', values: { number: 1, name: 'Ramesh' } });
  });

  it('stay reserved for an archived customer', async () => {
    const { services } = await createLedgerWithArchivedDebtor();

    await expect(services.customers.addCustomer({ name: 'Anil', number: 1 })).rejects.toMatchObject(
      {
        code: 'customerNumberTaken',
      },
    );
  });
});

describe('updateCustomer', () => {
  it('moves no money when the type changes', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 50_000 });
    await services.milkEntries.saveEntry(buildSale(buyer));

    await services.customers.updateCustomer(buyer.id, { type: 'seller' });

    expect(await getReceivablePaise(services, buyer)).toBe(65_000);
  });

  it('asks before a new opening balance outdates a bill', async () => {
    const { services, buyer } = await createLedgerWithBilledSale();

    await expect(
      services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 50_000 }),
    ).rejects.toThrow(BillChangeError);
  });

  it('renames a billed customer without asking', async () => {
    const { services, buyer } = await createLedgerWithBilledSale();

    await services.customers.updateCustomer(buyer.id, { name: 'Ramesh Patil' });

    expect(await services.customers.getCustomer(buyer.id)).toMatchObject({ name: 'Ramesh Patil' });
  });

  it('drops the route of a shift that the customer leaves', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.customers.updateCustomer(buyer.id, { shift: 'evening' });

    expect(await services.customers.getCustomer(buyer.id)).toMatchObject({ morningRouteId: null });
  });

  it('refuses an evening route for the morning', async () => {
    const { services, buyer, eveningRoute } = await createLedgerWithBuyer();

    await expect(
      services.customers.updateCustomer(buyer.id, { morningRouteId: eveningRoute.id }),
    ).rejects.toMatchObject({ code: 'invalidValue' });
  });

  it('puts a customer who changes route at its end', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const route = await services.routes.addRoute({ name: 'Wadgaon', shift: 'morning' });
    await services.customers.addCustomer({ name: 'Baban', morningRouteId: route.id });

    await services.customers.updateCustomer(buyer.id, { morningRouteId: route.id });

    expect(await services.customers.listCustomers()).toMatchObject([
      { name: 'Baban', morningPosition: 1 },
      { name: 'Ramesh', morningPosition: 2 },
    ]);
  });
});

describe('deleteCustomer', () => {
  it.each([
    [
      'an entry',
      ({ services, buyer }) => services.milkEntries.saveEntry(buildSale(buyer)),
      -15_000,
    ],
    [
      'a payment',
      ({ services, buyer }) => services.payments.savePayment(buildPayment(buyer)),
      40_000,
    ],
    [
      'an adjustment',
      ({ services, buyer }) => services.adjustments.saveAdjustment(buildAdjustment(buyer)),
      -30_000,
    ],
  ])('is blocked by %s at a zero balance', async (_title, saveRecord, openingReceivablePaise) => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise });
    await saveRecord({ services, buyer });

    await expect(services.customers.deleteCustomer(buyer.id)).rejects.toMatchObject({
      code: 'customerHasRecords',
    });
  });

  it('is blocked by an opening balance', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise: -100 });

    expect(await services.customers.canDeleteCustomer(buyer.id)).toBe(false);
  });

  it('is blocked by a bill whose entries are deleted', async () => {
    const { services, buyer, sale } = await createLedgerWithBilledSale();

    await services.records.deleteRecord('milkEntry', sale.id, { isBillChangeConfirmed: true });

    expect(await services.customers.canDeleteCustomer(buyer.id)).toBe(false);
  });

  it('deletes a customer whose only entry is deleted', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer);
    await services.milkEntries.saveEntry(sale);
    await services.records.deleteRecord('milkEntry', sale.id);

    await services.customers.deleteCustomer(buyer.id);

    expect(await services.customers.listCustomers()).toEqual([]);
  });
});

describe('an archived customer', () => {
  it('leaves their route', async () => {
    const { services } = await createLedgerWithArchivedDebtor();

    const [morningRoute] = await services.routes.listRoutes();

    expect(morningRoute.customerCount).toBe(0);
  });

  it('can still pay', async () => {
    const { services, buyer } = await createLedgerWithArchivedDebtor();

    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 10_000 }));

    expect(await getReceivablePaise(services, buyer)).toBe(5000);
  });

  it('returns to their route when made active', async () => {
    const { services, buyer } = await createLedgerWithArchivedDebtor();

    await services.customers.setCustomerStatus(buyer.id, 'active');

    const [morningRoute] = await services.routes.listRoutes();
    expect(morningRoute.customerCount).toBe(1);
  });
});

describe('getCustomerMonth', () => {
  async function loadDecember() {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 20_000 });
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-11-30' }));
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-12-01' }));
    await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2026-12-15' }));
    await services.payments.savePayment(buildPayment(buyer, { date: '2026-12-31' }));
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2027-01-01' }));
    return services.customers.getCustomerMonth(buyer.id, '2026-12');
  }

  it('lists the balance after each record, newest first', async () => {
    const { lines } = await loadDecember();

    expect(lines.map(line => [line.record.date, line.receivablePaise])).toEqual([
      ['2026-12-31', 40_000],
      ['2026-12-15', 80_000],
      ['2026-12-01', 50_000],
    ]);
  });

  it('opens with the balance of the earlier months', async () => {
    expect(await loadDecember()).toMatchObject({ openingReceivablePaise: 35_000 });
  });

  it('keeps milk sold to a farmer out of their total', async () => {
    const { services, seller } = await createLedgerWithSeller();
    await services.milkEntries.saveEntry(buildPurchase(seller));
    await services.milkEntries.saveEntry(buildSale(seller));

    const { totals } = await services.customers.getCustomerMonth(seller.id, '2027-01');

    expect(totals).toMatchObject({ quantityCentilitres: 1000, milkPaise: 71_000 });
  });
});
