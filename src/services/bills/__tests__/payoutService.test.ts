import {
  buildPayoutRequest,
  createLedgerWithAdvance,
  createLedgerWithCycleMilk,
  getBillSummary,
  getStatementLines,
  LAST_CYCLE,
} from '../../../../dev/testing/testBills';
import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  CONFIRMED,
  getReceivablePaise,
  TODAY,
} from '../../../../dev/testing/testLedger';

const CURRENT_CYCLE = { fromDate: '2027-01-01', toDate: TODAY };

/** Resolves the farmer's statement. */
async function recordPayout({ services, seller }, recoveryPaise, cycle = LAST_CYCLE) {
  const request = await buildPayoutRequest(services, cycle, { [seller.id]: recoveryPaise });
  await services.payouts.recordPayout(request);
  return (await services.payouts.getSheet(cycle)).recordedPayouts[0].bill;
}

async function getPendingPayout(services, cycle = LAST_CYCLE) {
  return (await services.payouts.getSheet(cycle)).pendingPayouts[0];
}

describe('₹7,100 of milk against a ₹20,000 advance, recovering ₹1,000', () => {
  it('pays ₹6,100 and leaves ₹19,000', async () => {
    const ledger = await createLedgerWithAdvance();

    const { payoutPaymentId } = await recordPayout(ledger, 100_000);

    expect(await ledger.services.payments.getPayment(payoutPaymentId)).toMatchObject({
      date: TODAY,
      direction: 'paid',
      amountPaise: 610_000,
    });
    expect(await getReceivablePaise(ledger.services, ledger.seller)).toBe(1_900_000);
  });

  it('says exactly that on the statement', async () => {
    const ledger = await createLedgerWithAdvance();

    const bill = await recordPayout(ledger, 100_000);

    expect(await getStatementLines(ledger.services, bill)).toEqual([
      'Milk · 100 L: ₹7,100.00',
      'Advance recovered: − ₹1,000.00',
      'Amount paid: ₹6,100.00',
      'Advance remaining: ₹19,000.00',
    ]);
  });

  it('stores the balances of the period on the statement', async () => {
    const ledger = await createLedgerWithAdvance();

    expect(await recordPayout(ledger, 100_000)).toMatchObject({
      previousBalancePaise: -2_000_000,
      closingBalancePaise: -1_290_000,
      status: 'paid',
    });
  });

  it('offers the same instalment of the remaining advance in the next cycle', async () => {
    const ledger = await createLedgerWithAdvance();
    await recordPayout(ledger, 100_000);

    await ledger.services.milkEntries.saveEntry(
      buildPurchase(ledger.seller, { quantityCentilitres: 2000 }),
    );

    expect(await getPendingPayout(ledger.services, CURRENT_CYCLE)).toMatchObject({
      basis: { advancePaise: 1_900_000, availablePaise: 142_000 },
      suggestedRecoveryPaise: 100_000,
    });
  });
});

describe('the amount to pay', () => {
  it('is the milk less the deductions of the cycle', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.adjustments.saveAdjustment(buildAdjustment(seller, { date: '2026-12-25' }));

    expect((await getPendingPayout(services)).basis.availablePaise).toBe(680_000);
  });

  it('leaves a later deduction to the next cycle', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.adjustments.saveAdjustment(buildAdjustment(seller));

    expect((await getPendingPayout(services)).basis.availablePaise).toBe(710_000);
  });

  it('includes arrears', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-20' }));

    expect((await getPendingPayout(services)).basis).toMatchObject({
      arrearsPaise: 71_000,
      availablePaise: 781_000,
    });
  });

  it('excludes what was paid since', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.payments.savePayment(buildPayment(seller, { direction: 'paid' }));

    expect((await getPendingPayout(services)).basis).toMatchObject({
      paidSincePaise: 40_000,
      availablePaise: 670_000,
    });
  });

  it('is not lowered by the late payout of the cycle before', async () => {
    const ledger = await createLedgerWithAdvance();
    const { services, seller } = ledger;
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-20' }));
    await recordPayout(ledger, 0, { fromDate: '2026-12-11', toDate: '2026-12-20' });

    expect((await getPendingPayout(services)).basis).toMatchObject({
      advancePaise: 2_000_000,
      availablePaise: 710_000,
    });
  });

  it('is 0 when deductions exceed the milk, and the excess is carried forward', async () => {
    const ledger = await createLedgerWithCycleMilk();
    await ledger.services.adjustments.saveAdjustment(
      buildAdjustment(ledger.seller, { date: '2026-12-25', label: 'Feed', amountPaise: 800_000 }),
    );

    const bill = await recordPayout(ledger, 0);

    expect(await getStatementLines(ledger.services, bill)).toEqual([
      'Milk · 100 L: ₹7,100.00',
      'Feed · 25 Dec: − ₹8,000.00',
      'Carried forward: + ₹900.00',
      'Amount paid: ₹0.00',
      'Advance remaining: ₹900.00',
    ]);
  });
});

describe('recording', () => {
  it('stores no payment when the statements cannot be stored', async () => {
    const { platform, services, seller } = await createLedgerWithCycleMilk();
    const request = await buildPayoutRequest(services, LAST_CYCLE);
    platform.database.failStatement(/^INSERT INTO bills/);

    await expect(services.payouts.recordPayout(request)).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(await getReceivablePaise(services, seller)).toBe(-710_000);
  });

  it('leaves no farmer pending', async () => {
    const ledger = await createLedgerWithAdvance();

    await recordPayout(ledger, 100_000);

    expect((await ledger.services.payouts.getSheet(LAST_CYCLE)).pendingPayouts).toEqual([]);
  });

  it('rejects a second confirmation of the same payout', async () => {
    const { services } = await createLedgerWithCycleMilk();
    const request = await buildPayoutRequest(services, LAST_CYCLE);
    await services.payouts.recordPayout(request);

    await expect(services.payouts.recordPayout(request)).rejects.toMatchObject({
      code: 'payoutChanged',
    });
  });

  it('turns an existing bill into the statement', async () => {
    const ledger = await createLedgerWithAdvance();
    const { id } = await ledger.services.bills.issueBill(ledger.seller.id, LAST_CYCLE);

    expect(await recordPayout(ledger, 100_000)).toMatchObject({ id, payoutPaidPaise: 610_000 });
  });

  it('counts the payment in the balance of a cycle that ends today', async () => {
    const ledger = await createLedgerWithCycleMilk();
    ledger.platform.clock.setTime('2026-12-31T20:00');

    expect(await recordPayout(ledger, 0)).toMatchObject({
      previousBalancePaise: 0,
      closingBalancePaise: 0,
      status: 'paid',
    });
  });

  it('leaves out a farmer whose bill runs past the cycle', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.bills.issueBill(seller.id, { ...LAST_CYCLE, toDate: TODAY });

    expect(await services.payouts.getSheet(LAST_CYCLE)).toMatchObject({
      pendingPayouts: [],
      excludedCustomers: [{ name: 'Baban' }],
    });
  });

  it('offers no payout for a cycle that a later payout has settled', async () => {
    const ledger = await createLedgerWithAdvance();
    await ledger.services.milkEntries.saveEntry(buildPurchase(ledger.seller));
    await recordPayout(ledger, 0, CURRENT_CYCLE);

    expect(await ledger.services.payouts.getSheet(LAST_CYCLE)).toMatchObject({
      pendingPayouts: [],
      excludedCustomers: [{ name: 'Baban' }],
    });
  });
});

describe('a correction after the payout', () => {
  it('makes the farmer pending again when the payment is deleted', async () => {
    const ledger = await createLedgerWithAdvance();
    const bill = await recordPayout(ledger, 100_000);

    await ledger.services.records.deleteRecord('payment', bill.payoutPaymentId);

    expect((await getPendingPayout(ledger.services)).basis).toMatchObject({
      advancePaise: 2_000_000,
      availablePaise: 710_000,
    });
  });

  it('outdates the statement when the payment is edited', async () => {
    const ledger = await createLedgerWithAdvance();
    const { services } = ledger;
    const bill = await recordPayout(ledger, 100_000);
    const payment = await services.payments.getPayment(bill.payoutPaymentId);

    await services.payments.savePayment({ ...payment, amountPaise: 600_000 });

    expect((await getBillSummary(services, bill)).status).toBe('outdated');
  });

  it('recovers added milk from the advance', async () => {
    const ledger = await createLedgerWithAdvance();
    const { services, seller } = ledger;
    const bill = await recordPayout(ledger, 100_000);
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-31' }), CONFIRMED);

    await services.bills.regenerateBill(bill.id);

    expect(await getStatementLines(services, bill)).toEqual([
      'Milk · 110 L: ₹7,810.00',
      'Advance recovered: − ₹1,710.00',
      'Amount paid: ₹6,100.00',
      'Advance remaining: ₹18,290.00',
    ]);
  });

  it('shows added milk as payable when there is no advance', async () => {
    const ledger = await createLedgerWithCycleMilk();
    const { services, seller } = ledger;
    const bill = await recordPayout(ledger, 0);
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-31' }), CONFIRMED);

    await services.bills.regenerateBill(bill.id);

    expect(await getStatementLines(services, bill)).toEqual([
      'Milk · 110 L: ₹7,810.00',
      'Amount paid: − ₹7,100.00',
      'Amount payable: ₹710.00',
    ]);
  });
});
