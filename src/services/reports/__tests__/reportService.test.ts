import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
} from '../../../../dev/testing/testLedger';

describe('getMonthReport', () => {
  it('counts the 31st and not the 1st of the next month', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-12-31' }));
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2027-01-01' }));

    const report = await services.reports.getMonthReport('2026-12');

    expect(report.milk.sale).toEqual({ quantityCentilitres: 250, amountPaise: 15_000 });
  });

  it('weights average fat by litres, over the purchases that have a reading', async () => {
    const { services, seller } = await createLedgerWithSeller();
    const purchases = [
      { date: '2027-01-01', quantityCentilitres: 3000, fatTenths: 40 },
      { date: '2027-01-02', quantityCentilitres: 1000, fatTenths: 80 },
      { date: '2027-01-03', fatTenths: null, snfTenths: null, typedRatePaise: 4000 },
    ];
    for (const purchase of purchases) {
      await services.milkEntries.saveEntry(buildPurchase(seller, purchase));
    }

    const report = await services.reports.getMonthReport('2027-01');

    expect(report.milk.averageFatTenths).toBe(50);
  });

  it('gives cow and buffalo milk their own lines', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer, { milkType: 'cow' }));
    await services.milkEntries.saveEntry(
      buildSale(buyer, { milkType: 'buffalo', quantityCentilitres: 100 }),
    );

    const { milkTypes } = await services.reports.getMonthReport('2027-01');

    expect(milkTypes).toMatchObject([
      { milkType: 'cow', sale: { quantityCentilitres: 250 } },
      { milkType: 'buffalo', sale: { quantityCentilitres: 100 } },
    ]);
  });

  it('leaves adjustments out of money in and out', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.payments.savePayment(buildPayment(buyer));
    await services.adjustments.saveAdjustment(buildAdjustment(buyer));

    const report = await services.reports.getMonthReport('2027-01');

    expect(report.paymentsPaise).toEqual({ received: 40_000, paid: 0 });
  });

  it('has no data once the only entry is deleted', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer);
    await services.milkEntries.saveEntry(sale);

    await services.records.deleteRecord('milkEntry', sale.id);

    expect(await services.reports.getMonthReport('2027-01')).toMatchObject({ hasData: false });
  });
});

it('lists twelve months of litres, with zero for months without milk', async () => {
  const { services, buyer } = await createLedgerWithBuyer();
  for (const date of ['2026-01-31', '2026-02-01', '2027-01-08']) {
    await services.milkEntries.saveEntry(buildSale(buyer, { date }));
  }

  const months = await services.reports.listMonthlyMilk('2027-01');

  expect(months.map(month => month.sale.quantityCentilitres)).toEqual([
    250, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 250,
  ]);
});

describe('getDueLists', () => {
  it('lists money to get and money to pay apart, largest first', async () => {
    const { services } = await createLedgerWithBuyer();
    await services.customers.addCustomer({ name: 'Small', openingReceivablePaise: 100 });
    await services.customers.addCustomer({ name: 'Large', openingReceivablePaise: 900 });
    await services.customers.addCustomer({ name: 'Farmer', openingReceivablePaise: -500 });

    expect(await services.reports.getDueLists()).toMatchObject({
      toGet: { totalPaise: 1000, dues: [{ name: 'Large' }, { name: 'Small' }] },
      toPay: { totalPaise: 500, dues: [{ name: 'Farmer' }] },
    });
  });

  it('keeps an archived customer who owes money', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer));

    await services.customers.setCustomerStatus(buyer.id, 'archived');

    expect((await services.reports.getDueLists()).toGet.totalPaise).toBe(15_000);
  });
});
