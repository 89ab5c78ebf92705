import {
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
  TODAY,
} from '../../../../dev/testing/testLedger';
import {
  buildUsualQuantity,
  createLedgerWithTwoMilks,
  loadRowStates,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

async function listQuantities(services, roundOverrides = {}) {
  return (await loadRowStates(services, roundOverrides)).map(state => state.text.quantity);
}

async function listQuantitiesByDate(services, dates) {
  const quantities = [];
  for (const date of dates) {
    quantities.push(...(await listQuantities(services, { date })));
  }
  return quantities;
}

async function saveSales(services, buyer, overridesList) {
  for (const overrides of overridesList) {
    await services.milkEntries.saveEntry(buildSale(buyer, { date: YESTERDAY, ...overrides }));
  }
}

describe('last entry', () => {
  it('leaves a row empty without a usual quantity or a last entry', async () => {
    const { services } = await createLedgerWithBuyer();

    expect(await listQuantities(services)).toEqual(['']);
  });

  it('prefers the newest entry of the same shift to a newer one of the other', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [
      { date: '2027-01-05', quantityCentilitres: 200 },
      { date: '2027-01-04', quantityCentilitres: 100 },
      { shift: 'evening', quantityCentilitres: 300 },
    ]);

    expect(await listQuantities(services)).toEqual(['2']);
  });

  it('uses the other shift for a customer with no entry in this one', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [{ shift: 'evening', quantityCentilitres: 300 }]);

    expect(await listQuantities(services)).toEqual(['3']);
  });

  it('prefers the same shift after a break of a year', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [
      { date: '2026-01-04', quantityCentilitres: 200 },
      { date: '2026-01-05', shift: 'evening', quantityCentilitres: 300 },
    ]);

    expect(await listQuantities(services)).toEqual(['2']);
  });

  it('ignores the same shift when it ended over 31 days before the last entry', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [
      { date: '2026-12-06', quantityCentilitres: 200 },
      { shift: 'evening', quantityCentilitres: 300 },
    ]);

    expect(await listQuantities(services)).toEqual(['3']);
  });

  it('ignores entries dated after the round', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [{ date: TODAY }]);

    expect(await listQuantities(services, { date: YESTERDAY })).toEqual(['']);
  });

  it('ignores a deleted entry', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer, { date: YESTERDAY });
    await services.milkEntries.saveEntry(sale);

    await services.records.deleteRecord('milkEntry', sale.id);

    expect(await listQuantities(services)).toEqual(['']);
  });

  it('ignores milk bought from a buyer', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [{ kind: 'purchase' }]);

    expect(await listQuantities(services)).toEqual(['']);
  });

  it('does not repeat a typed rate', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await saveSales(services, buyer, [{ typedRatePaise: 5000 }]);

    expect(await loadRowStates(services)).toMatchObject([{ input: { ratePaise: 6000 } }]);
  });

  it("carries over a seller's litres and readings", async () => {
    const { services, seller } = await createLedgerWithSeller();
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: YESTERDAY }));

    expect(await loadRowStates(services)).toMatchObject([
      {
        text: { quantity: '10', fat: '6.5', snf: '8.5' },
        carriedFields: ['quantity', 'fat', 'snf'],
      },
    ]);
  });

  it('leaves a row empty when its last entry lacks a reading that it needs now', async () => {
    const { services, seller } = await createLedgerWithSeller();
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: YESTERDAY }));

    await services.prices.saveDefaults({ isSnfFromClr: true });

    expect(await loadRowStates(services)).toMatchObject([{ hasMilk: false, change: 'none' }]);
  });
});

describe('usual quantity', () => {
  it("does not repeat yesterday's extra litre", async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);

    await saveSales(services, buyer, [{ quantityCentilitres: 250 }]);

    expect(await listQuantities(services)).toEqual(['1.5']);
  });

  it('applies to its own shift only', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.schedules.saveUsualQuantities(buyer.id, [
      buildUsualQuantity({ shift: 'evening' }),
    ]);

    expect(await listQuantities(services)).toEqual(['']);
  });

  it('alternates across the end of a 31-day month', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.schedules.saveUsualQuantities(buyer.id, [
      buildUsualQuantity({ frequency: 'alternateDays', startDate: '2026-12-31' }),
    ]);

    const dates = ['2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
    expect(await listQuantitiesByDate(services, dates)).toEqual(['1.5', '0', '1.5', '0', '1.5']);
  });

  it('applies on Sunday and Monday only when those are chosen', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.schedules.saveUsualQuantities(buyer.id, [
      buildUsualQuantity({ frequency: 'weekdays', weekdayMask: 0b100_0001 }),
    ]);

    const dates = ['2027-01-02', '2027-01-03', '2027-01-04', '2027-01-05'];
    expect(await listQuantitiesByDate(services, dates)).toEqual(['0', '1.5', '1.5', '0']);
  });

  it('is zero from the first to the last day away', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);

    await services.schedules.addAwayPeriod(buyer.id, { fromDate: '2027-01-06', toDate: YESTERDAY });

    const dates = ['2027-01-05', '2027-01-06', YESTERDAY, TODAY];
    expect(await listQuantitiesByDate(services, dates)).toEqual(['1.5', '0', '0', '1.5']);
  });
});

describe('milk types', () => {
  it('prefills each milk from its own last entry', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    await saveSales(services, buyer, [
      { milkType: 'cow', quantityCentilitres: 100 },
      { milkType: 'buffalo', quantityCentilitres: 50, date: '2027-01-05' },
    ]);

    expect(await loadRowStates(services)).toMatchObject([
      { row: { milkType: 'cow' }, text: { quantity: '1' } },
      { row: { milkType: 'buffalo' }, text: { quantity: '0.5' } },
    ]);
  });

  it('leaves empty a milk that the customer takes in the other shift', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    await saveSales(services, buyer, [
      { milkType: 'cow' },
      { milkType: 'buffalo', shift: 'evening' },
    ]);

    expect(await listQuantities(services)).toEqual(['2.5', '']);
  });

  it('prefills only the first milk from an entry of mixed milk', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    await saveSales(services, buyer, [{ milkType: 'mixed' }]);

    expect(await listQuantities(services)).toEqual(['2.5', '']);
  });

  it('does not prefill one of two milks as the total after milk types are switched off', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    const milks = [{ milkType: 'cow' }, { milkType: 'buffalo' }];
    await services.schedules.saveUsualQuantities(buyer.id, milks.map(buildUsualQuantity));
    await saveSales(services, buyer, milks);

    await services.prices.saveDefaults({ hasMilkTypes: false });

    expect(await listQuantities(services)).toEqual(['']);
  });

  it('shows a saved entry of another milk in place of the usual rows', async () => {
    const { services, buyer } = await createLedgerWithTwoMilks();
    await saveSales(services, buyer, [{ milkType: 'cow' }, { milkType: 'mixed', date: TODAY }]);

    expect(await loadRowStates(services)).toMatchObject([
      { row: { milkType: 'mixed', status: 'saved' } },
    ]);
  });
});
