import { buildSale, createLedgerWithBuyer } from '../../../../dev/testing/testLedger';
import { getMonthRange } from '../../../domain/dates';

async function createLedgerWithBilledSale() {
  const { services, buyer } = await createLedgerWithBuyer();
  const sale = buildSale(buyer, { date: '2026-12-31' });
  await services.milkEntries.saveEntry(sale);
  const bill = await services.bills.issueBill(buyer.id, getMonthRange('2026-12'));
  return { services, sale, bill };
}

it('outdates no bill when an unchanged entry is saved', async () => {
  const { services, sale } = await createLedgerWithBilledSale();

  const { outdatedBillIds } = await services.milkEntries.saveEntry(sale);

  expect(outdatedBillIds).toEqual([]);
});

it('restores the bill link of a deleted entry on undo', async () => {
  const { services, sale, bill } = await createLedgerWithBilledSale();
  const undoToken = await services.records.deleteRecord('milkEntry', sale.id, {
    isBillChangeConfirmed: true,
  });

  await services.records.undoChange(undoToken);

  expect(await services.milkEntries.getEntry(sale.id)).toMatchObject({ billId: bill.id });
});
