import {
  buildPayoutRequest,
  createLedgerWithAdvance,
  createLedgerWithCycleMilk,
  createLedgerWithDecemberSales,
  LAST_CYCLE,
} from '../../../../dev/testing/testBills';
import { buildPayment, TODAY } from '../../../../dev/testing/testLedger';

describe('the unpaid cycle', () => {
  it('is the last cycle, also for a farmer with an advance', async () => {
    const { services } = await createLedgerWithAdvance();

    expect(await services.payouts.findUnpaidCycle(TODAY)).toEqual(LAST_CYCLE);
  });

  it('is null on the last day of the cycle', async () => {
    const { services } = await createLedgerWithCycleMilk();

    expect(await services.payouts.findUnpaidCycle('2026-12-31')).toBeNull();
  });

  it('is null after a payout that recovered the whole amount', async () => {
    const { services, seller } = await createLedgerWithAdvance();
    const request = await buildPayoutRequest(services, LAST_CYCLE, { [seller.id]: 710_000 });

    await services.payouts.recordPayout(request);

    expect(await services.payouts.findUnpaidCycle(TODAY)).toBeNull();
  });

  it('is null after the farmer is paid without a payout', async () => {
    const { services, seller } = await createLedgerWithAdvance();

    await services.payments.savePayment(
      buildPayment(seller, { direction: 'paid', amountPaise: 710_000 }),
    );

    expect(await services.payouts.findUnpaidCycle(TODAY)).toBeNull();
  });

  it('is null when only buyers have milk', async () => {
    const { services } = await createLedgerWithDecemberSales();

    expect(await services.payouts.findUnpaidCycle(TODAY)).toBeNull();
  });
});
