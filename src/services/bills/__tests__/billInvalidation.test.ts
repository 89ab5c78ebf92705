import {
  createLedgerWithBill,
  createLedgerWithDecemberSales,
  DECEMBER,
  getBillSummary,
} from '../../../../dev/testing/testBills';
import {
  buildAdjustment,
  buildPayment,
  buildSale,
  CONFIRMED,
  getReceivablePaise,
  TODAY,
} from '../../../../dev/testing/testLedger';

const CHANGES = {
  'editing an entry': ({ services, sales }, options) =>
    services.milkEntries.saveEntry({ ...sales[0], quantityCentilitres: 600 }, options),
  'moving an entry out of the period': ({ services, sales }, options) =>
    services.milkEntries.saveEntry({ ...sales[0], date: TODAY }, options),
  'deleting an entry': ({ services, sales }, options) =>
    services.records.deleteRecord('milkEntry', sales[0].id, options),
  'adding an entry before the period': ({ services, buyer }, options) =>
    services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-11-30' }), options),
  'adding a payment on the last day': ({ services, buyer }, options) =>
    services.payments.savePayment(buildPayment(buyer, { date: '2026-12-31' }), options),
  'adding an adjustment': ({ services, buyer }, options) =>
    services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2026-12-10' }), options),
  'changing the opening balance': ({ services, buyer }, options) =>
    services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 100 }, options),
};

describe.each(Object.entries(CHANGES))('%s', (_name, applyChange) => {
  it('saves nothing without confirmation', async () => {
    const ledger = await createLedgerWithBill();

    await expect(applyChange(ledger, {})).rejects.toMatchObject({ billNumbers: ['B-2027-0001'] });

    expect(await getReceivablePaise(ledger.services, ledger.buyer)).toBe(90_000);
  });

  it('outdates the bill once confirmed', async () => {
    const ledger = await createLedgerWithBill();

    await applyChange(ledger, CONFIRMED);

    expect((await getBillSummary(ledger.services, ledger.bill)).status).toBe('outdated');
  });
});

it('outdates later bills too, and no earlier one', async () => {
  const { services, buyer, sales } = await createLedgerWithDecemberSales();
  for (const { date } of sales) {
    await services.bills.issueBill(buyer.id, { fromDate: date, toDate: date });
  }

  await services.records.deleteRecord('milkEntry', sales[1].id, CONFIRMED);

  expect(await services.bills.listCustomerBills(buyer.id, '2026-12')).toMatchObject([
    { toDate: '2026-12-25', status: 'outdated' },
    { toDate: '2026-12-15', status: 'outdated' },
    { toDate: '2026-12-05', status: 'unpaid' },
  ]);
});

it('updates a bill that ends today with a new payment, without a warning', async () => {
  const { services, buyer } = await createLedgerWithDecemberSales();
  const bill = await services.bills.issueBill(buyer.id, { ...DECEMBER, toDate: TODAY });

  await services.payments.savePayment(buildPayment(buyer));

  expect(await getBillSummary(services, bill)).toMatchObject({
    status: 'unpaid',
    paymentsTotalPaise: 40_000,
    duePaise: 50_000,
  });
});

it('makes the bill current again when the change is undone', async () => {
  const { services, bill, sales } = await createLedgerWithBill();
  const undoToken = await services.records.deleteRecord('milkEntry', sales[0].id, CONFIRMED);

  await services.records.undoChange(undoToken);

  expect((await getBillSummary(services, bill)).status).toBe('unpaid');
});

it('regenerates under the same number', async () => {
  const { services, bill, sales } = await createLedgerWithBill();
  await services.milkEntries.saveEntry({ ...sales[0], quantityCentilitres: 600 }, CONFIRMED);

  await services.bills.regenerateBill(bill.id);

  expect(await getBillSummary(services, bill)).toMatchObject({
    numberSequence: 1,
    status: 'unpaid',
    duePaise: 96_000,
  });
});

it('marks a regenerated bill as not sent', async () => {
  const { services, bill, sales } = await createLedgerWithBill();
  await services.bills.markBillSent(bill.id);
  await services.records.deleteRecord('milkEntry', sales[0].id, CONFIRMED);

  await services.bills.regenerateBill(bill.id);

  expect((await getBillSummary(services, bill)).sentAt).toBeNull();
});

it('regenerates an outdated bill before it is sent', async () => {
  const { services, bill, sales } = await createLedgerWithBill();
  await services.records.deleteRecord('milkEntry', sales[0].id, CONFIRMED);

  const statement = await services.bills.prepareOutgoingStatement(bill.id);

  expect(statement.bill).toMatchObject({ status: 'unpaid', duePaise: 60_000 });
});
