import {
  buildPayoutRequest,
  createLedgerWithAdvance,
  createLedgerWithCycleMilk,
  getStatementLines,
  LAST_CYCLE,
} from '../../../../dev/testing/testBills';
import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  CONFIRMED,
  TODAY,
} from '../../../../dev/testing/testLedger';

const CURRENT_CYCLE = { fromDate: '2027-01-01', toDate: TODAY };

function payFarmer({ services, seller }, date, amountPaise) {
  return services.payments.savePayment(
    buildPayment(seller, { date, direction: 'paid', amountPaise }),
  );
}

/** Resolves the farmer's statement. */
async function payLastCycle({ services, seller }, recoveryPaise = 0) {
  const request = await buildPayoutRequest(services, LAST_CYCLE, { [seller.id]: recoveryPaise });
  await services.payouts.recordPayout(request);
  return (await services.payouts.getSheet(LAST_CYCLE)).recordedPayouts[0].bill;
}

/** ₹7,100 of milk in `CURRENT_CYCLE`. */
function addCurrentMilk({ services, seller }) {
  return services.milkEntries.saveEntry(buildPurchase(seller, { quantityCentilitres: 10_000 }));
}

async function getSuggestedRecoveryPaise({ services }, cycle = LAST_CYCLE) {
  return (await services.payouts.getSheet(cycle)).pendingPayouts[0].suggestedRecoveryPaise;
}

describe('the suggested recovery', () => {
  it('is the whole amount for a farmer who was paid in full within the cycle', async () => {
    const ledger = await createLedgerWithCycleMilk();

    await payFarmer(ledger, '2026-12-31', 710_000);

    expect(await getSuggestedRecoveryPaise(ledger)).toBe(710_000);
  });

  it('is a part payment within the cycle, without the older advance', async () => {
    const ledger = await createLedgerWithAdvance();

    await payFarmer(ledger, '2026-12-25', 200_000);

    expect(await getSuggestedRecoveryPaise(ledger)).toBe(200_000);
  });

  it('is the amount paid when a statement issued on the last day is cancelled', async () => {
    const ledger = await createLedgerWithCycleMilk();
    ledger.platform.clock.setTime('2026-12-31T20:00');
    const bill = await payLastCycle(ledger);

    await ledger.services.bills.cancelBill(bill.id);

    expect(await getSuggestedRecoveryPaise(ledger)).toBe(710_000);
  });

  it('is the deduction that the last statement carried forward', async () => {
    const ledger = await createLedgerWithCycleMilk();
    await ledger.services.adjustments.saveAdjustment(
      buildAdjustment(ledger.seller, { date: '2026-12-25', amountPaise: 800_000 }),
    );
    await payLastCycle(ledger);

    await addCurrentMilk(ledger);

    expect(await getSuggestedRecoveryPaise(ledger, CURRENT_CYCLE)).toBe(90_000);
  });

  it('is the amount paid for an entry that was deleted after the last payout', async () => {
    const ledger = await createLedgerWithCycleMilk();
    const bill = await payLastCycle(ledger);
    await ledger.services.records.deleteRecord('milkEntry', ledger.purchases[0].id, CONFIRMED);
    await ledger.services.bills.regenerateBill(bill.id);

    await addCurrentMilk(ledger);

    expect(await getSuggestedRecoveryPaise(ledger, CURRENT_CYCLE)).toBe(71_000);
  });

  it('is 0 for an advance of which the last payout recovered nothing', async () => {
    const ledger = await createLedgerWithAdvance();
    await payLastCycle(ledger);

    await addCurrentMilk(ledger);

    expect(await getSuggestedRecoveryPaise(ledger, CURRENT_CYCLE)).toBe(0);
  });
});

it('lowers the remaining advance by a repayment between the cycle and its payout', async () => {
  const ledger = await createLedgerWithAdvance();
  await ledger.services.payments.savePayment(buildPayment(ledger.seller, { amountPaise: 500_000 }));

  expect(await payLastCycle(ledger, 100_000)).toMatchObject({
    payoutPaidPaise: 610_000,
    payoutRemainingAdvancePaise: 1_400_000,
  });
});

it('shows an overpayment as carried forward, not as a previous balance', async () => {
  const ledger = await createLedgerWithCycleMilk();
  const bill = await payLastCycle(ledger);
  await ledger.services.records.deleteRecord('milkEntry', ledger.purchases[0].id, CONFIRMED);

  await ledger.services.bills.regenerateBill(bill.id);

  expect(await getStatementLines(ledger.services, bill)).toEqual([
    'Milk · 90 L: ₹6,390.00',
    'Carried forward: + ₹710.00',
    'Amount paid: ₹7,100.00',
    'Advance remaining: ₹710.00',
  ]);
});
