import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
  getReceivablePaise,
} from '../../../../dev/testing/testLedger';
import { getBalanceStatus, toBalancePaise } from '../../../domain/balance';
import { getMonthRange, listDates } from '../../../domain/dates';

async function getBalance(services, customer) {
  const { type, receivablePaise } = await services.customers.getCustomer(customer.id);
  return {
    paise: toBalancePaise(type, receivablePaise),
    status: getBalanceStatus(type, receivablePaise),
  };
}

describe('balance', () => {
  it('is opening + sales + charges + paid − purchases − credits − received', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const { adjustments, customers, milkEntries, payments } = services;

    await customers.updateCustomer(buyer.id, { openingReceivablePaise: 1_000_000 });
    await milkEntries.saveEntry(buildSale(buyer));
    await adjustments.saveAdjustment(buildAdjustment(buyer, { amountPaise: 700 }));
    await payments.savePayment(buildPayment(buyer, { direction: 'paid', amountPaise: 90 }));
    await milkEntries.saveEntry(buildSale(buyer, { kind: 'purchase' }));
    await adjustments.saveAdjustment(buildAdjustment(buyer, { kind: 'credit', amountPaise: 300 }));
    await payments.savePayment(buildPayment(buyer, { amountPaise: 20 }));

    expect(await getBalance(services, buyer)).toEqual({ paise: 1_005_470, status: 'toGet' });
  });

  it('is ₹4,100 to pay after ₹5,000 paid, ₹7,100 of milk and ₹2,000 received', async () => {
    const { services, seller } = await createLedgerWithSeller();

    await services.payments.savePayment(
      buildPayment(seller, { direction: 'paid', amountPaise: 500_000 }),
    );
    await services.milkEntries.saveEntry(buildPurchase(seller, { quantityCentilitres: 10_000 }));
    await services.payments.savePayment(buildPayment(seller, { amountPaise: 200_000 }));

    expect(await getBalance(services, seller)).toEqual({ paise: 410_000, status: 'toPay' });
  });

  it('subtracts the milk that a farmer buys', async () => {
    const { services, seller } = await createLedgerWithSeller();

    await services.milkEntries.saveEntry(buildPurchase(seller));
    await services.milkEntries.saveEntry(buildSale(seller));

    expect(await getBalance(services, seller)).toEqual({ paise: 56_000, status: 'toPay' });
  });

  it('is settled after 2.25 L × ₹64.22 and a payment of ₹144.50', async () => {
    const { services, buyer } = await createLedgerWithBuyer({ sellRatePaise: 6422 });

    await services.milkEntries.saveEntry(buildSale(buyer, { quantityCentilitres: 225 }));
    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 14_450 }));

    expect(await getBalance(services, buyer)).toEqual({ paise: 0, status: 'settled' });
  });

  it('is ₹1,860 after 1 L × ₹60 on every day of December', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    for (const date of listDates(getMonthRange('2026-12'))) {
      await services.milkEntries.saveEntry(buildSale(buyer, { date, quantityCentilitres: 100 }));
    }

    expect(await getReceivablePaise(services, buyer)).toBe(186_000);
  });

  it('is ₹24.24 after three entries of 0.25 L × ₹32.30', async () => {
    const { services, buyer } = await createLedgerWithBuyer({ sellRatePaise: 3230 });

    for (const date of ['2027-01-06', '2027-01-07', '2027-01-08']) {
      await services.milkEntries.saveEntry(buildSale(buyer, { date, quantityCentilitres: 25 }));
    }

    expect(await getReceivablePaise(services, buyer)).toBe(2424);
  });

  it('is an advance after a buyer overpays', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.payments.savePayment(buildPayment(buyer));

    expect(await getBalance(services, buyer)).toEqual({ paise: -40_000, status: 'advance' });
  });

  it('keeps its receivable when the customer type changes', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 90_000 });

    await services.customers.updateCustomer(buyer.id, { type: 'seller' });

    expect(await getReceivablePaise(services, buyer)).toBe(90_000);
  });
});

describe('payments', () => {
  it('stores one payment when the same draft is saved twice at once', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const payment = buildPayment(buyer);

    await Promise.all([
      services.payments.savePayment(payment),
      services.payments.savePayment(payment),
    ]);

    expect(await getReceivablePaise(services, buyer)).toBe(-40_000);
  });

  it('corrects the direction of a payment', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const payment = buildPayment(buyer);
    await services.payments.savePayment(payment);

    await services.payments.savePayment({ ...payment, direction: 'paid' });

    expect(await getReceivablePaise(services, buyer)).toBe(40_000);
  });

  it('accepts a payment from an archived customer', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.setCustomerStatus(buyer.id, 'archived');

    await services.payments.savePayment(buildPayment(buyer));

    expect(await getReceivablePaise(services, buyer)).toBe(-40_000);
  });

  it.each([
    [{ amountPaise: 0 }, 'invalidValue'],
    [{ date: '2027-01-09' }, 'futureDate'],
  ])('rejects %j', async (overrides, code) => {
    const { services, buyer } = await createLedgerWithBuyer();
    const payment = buildPayment(buyer, overrides);

    await expect(services.payments.savePayment(payment)).rejects.toMatchObject({ code });
  });
});

describe('adjustments', () => {
  it('rejects an empty label', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const adjustment = buildAdjustment(buyer, { label: '' });

    await expect(services.adjustments.saveAdjustment(adjustment)).rejects.toMatchObject({
      code: 'invalidValue',
    });
  });

  it('lists recent adjustments newest first', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.adjustments.saveAdjustment(buildAdjustment(buyer, { label: 'Butter' }));
    await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2027-01-01' }));

    const adjustments = await services.adjustments.listRecentAdjustments();

    expect(adjustments.map(adjustment => adjustment.label)).toEqual(['Butter', 'Ghee']);
  });
});

describe('delete and undo', () => {
  it('restores the same row', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const draft = buildPayment(buyer, { mode: 'upi', note: 'December' });
    await services.payments.savePayment(draft);
    const payment = await services.payments.getPayment(draft.id);

    await services.records.undoChange(await services.records.deleteRecord('payment', draft.id));

    expect(await services.payments.getPayment(draft.id)).toEqual(payment);
  });

  it('counts a record once when its undo runs twice', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer);
    await services.milkEntries.saveEntry(sale);
    const undoToken = await services.records.deleteRecord('milkEntry', sale.id);

    await services.records.undoChange(undoToken);
    await services.records.undoChange(undoToken);

    expect(await getReceivablePaise(services, buyer)).toBe(15_000);
  });

  it('rejects a correction of a deleted record', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const adjustment = buildAdjustment(buyer);
    await services.adjustments.saveAdjustment(adjustment);
    await services.records.deleteRecord('adjustment', adjustment.id);

    await expect(services.adjustments.saveAdjustment(adjustment)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
