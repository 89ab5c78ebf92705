import {
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSale,
  createLedgerWithSeller,
  createTestLedger,
  getReceivablePaise,
  TODAY,
} from '../../../../dev/testing/testLedger';
import {
  addRouteCustomers,
  buildUsualQuantity,
  listRoundEntries,
  loadRowStates,
  MORNING_ROUND,
  saveFirstDraft,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

function saveFirstRow(services, typedFields, options = {}) {
  return services.bulkEntry.saveRound(MORNING_ROUND, { '1-mixed': typedFields }, options);
}

async function createLedgerWithUsualQuantity() {
  const ledger = await createLedgerWithBuyer();
  await ledger.services.schedules.saveUsualQuantities(ledger.buyer.id, [buildUsualQuantity()]);
  return ledger;
}

describe('new rows', () => {
  it('saves a prefilled row once when Save all is repeated', async () => {
    const { services, buyer } = await createLedgerWithUsualQuantity();

    await saveFirstRow(services, {});
    await saveFirstRow(services, {});

    expect(await getReceivablePaise(services, buyer)).toBe(9000);
  });

  it('saves the round of 1 March at 05:00 IST, when the UTC date is in February', async () => {
    const { platform, services } = await createLedgerWithUsualQuantity();
    platform.clock.setTime('2027-03-01T05:00+05:30');

    const result = await services.bulkEntry.saveRound({ ...MORNING_ROUND, date: '2027-03-01' }, {});

    expect(result).toMatchObject({ savedCount: 1 });
  });

  it('refuses a round dated tomorrow', async () => {
    const { services } = await createLedgerWithUsualQuantity();

    const saving = services.bulkEntry.saveRound({ ...MORNING_ROUND, date: '2027-01-09' }, {});

    await expect(saving).rejects.toMatchObject({ code: 'futureDate' });
  });

  it('leaves an untouched empty row pending', async () => {
    const { services } = await createLedgerWithBuyer();

    await saveFirstRow(services, {});

    expect(await loadRowStates(services)).toMatchObject([{ row: { status: 'pending' } }]);
  });

  it('calculates SNF from CLR', async () => {
    const { services } = await createLedgerWithSeller();
    await services.prices.saveDefaults({ isSnfFromClr: true });

    await saveFirstRow(services, { quantity: '10', fat: '4', clr: '28' });

    expect(await listRoundEntries(services)).toMatchObject([
      { kind: 'purchase', clrTenths: 280, snfTenths: 84, amountPaise: 53_200 },
    ]);
  });

  it.each([
    ['a fat of 15', { quantity: '10', fat: '15', snf: '8.5' }],
    ['a missing reading', { quantity: '10', fat: '6.5' }],
    ['readings without litres', { fat: '6.5', snf: '8.5' }],
  ])('refuses a row with %s', async (_, typedFields) => {
    const { services } = await createLedgerWithSeller();

    await expect(saveFirstRow(services, typedFields)).rejects.toMatchObject({
      code: 'invalidValue',
    });
  });

  it('saves a typed rate when no price is set', async () => {
    const { services } = await createLedgerWithBuyer({ sellRatePaise: null });

    await saveFirstRow(services, { quantity: '2', rate: '55' });

    expect(await listRoundEntries(services)).toMatchObject([
      { isRateOverridden: true, amountPaise: 11_000 },
    ]);
  });

  it('ignores a typed rate once a price is set', async () => {
    const { services } = await createLedgerWithBuyer();

    await saveFirstRow(services, { quantity: '2', rate: '55' });

    expect(await listRoundEntries(services)).toMatchObject([{ ratePaise: 6000 }]);
  });

  it('saves milk typed for a customer who is away', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.schedules.addAwayPeriod(buyer.id, { fromDate: TODAY, toDate: TODAY });

    await saveFirstRow(services, { quantity: '1' });

    expect(await getReceivablePaise(services, buyer)).toBe(6000);
  });

  it('saves no row when the disk fills after the first rows are written', async () => {
    const ledger = await createTestLedger();
    const customers = await addRouteCustomers(ledger, 60);
    const typedRows = Object.fromEntries(
      customers.map(({ number }) => [`${number}-mixed`, { quantity: '1' }]),
    );
    ledger.platform.database.failStatement(/^INSERT INTO milk_entries/, { skipCount: 1 });

    const result = ledger.services.bulkEntry.saveRound(MORNING_ROUND, typedRows);

    await expect(result).rejects.toMatchObject({ code: 'diskFull' });
    expect(await listRoundEntries(ledger.services)).toEqual([]);
  });
});

describe('skipped rows', () => {
  it('does not prefill a row again after it was saved as zero', async () => {
    const { services } = await createLedgerWithUsualQuantity();

    await saveFirstRow(services, { quantity: '0' });

    expect(await loadRowStates(services)).toMatchObject([
      { row: { status: 'skipped' }, text: { quantity: '0' }, change: 'none' },
    ]);
  });

  it('counts a skipped row as done', async () => {
    const { services } = await createLedgerWithUsualQuantity();

    await saveFirstRow(services, { quantity: '0' });

    const { progress } = await services.today.getOverview({ date: TODAY, clockShift: 'morning' });
    expect(progress).toMatchObject({ doneCount: 1, dueCount: 1 });
  });

  it('skips a row again after milk was saved over its first skip', async () => {
    const { services } = await createLedgerWithUsualQuantity();
    await saveFirstRow(services, { quantity: '0' });
    await saveFirstRow(services, { quantity: '1' });

    expect(await saveFirstRow(services, { quantity: '0' })).toMatchObject({ deletedCount: 1 });
  });
});

describe('saved rows', () => {
  it('updates the entry of a changed row', async () => {
    const { services, sale } = await createLedgerWithSale();

    await saveFirstRow(services, { quantity: '3' });

    expect(await listRoundEntries(services)).toMatchObject([{ id: sale.id, amountPaise: 18_000 }]);
  });

  it('writes nothing for a row typed back to its saved value', async () => {
    const { services } = await createLedgerWithSale();

    expect(await saveFirstRow(services, { quantity: '2.50' })).toMatchObject({ savedCount: 0 });
  });

  it('deletes the entry of a row set to zero', async () => {
    const { services } = await createLedgerWithSale();

    await saveFirstRow(services, { quantity: '0' });

    expect(await loadRowStates(services)).toMatchObject([
      { row: { status: 'skipped', entries: [] } },
    ]);
  });

  it('restores a deleted entry on undo', async () => {
    const { services, sale } = await createLedgerWithSale();
    const { undoToken } = await saveFirstRow(services, { quantity: '0' });

    await services.records.undoChange(undoToken);

    expect(await listRoundEntries(services)).toMatchObject([{ id: sale.id }]);
  });

  it('corrects litres at the stored price after a price change', async () => {
    const { services } = await createLedgerWithSale();
    await services.prices.saveDefaults({ milkPrices: { mixed: { sellRatePaise: 6500 } } });

    await saveFirstRow(services, { quantity: '3' });

    expect(await listRoundEntries(services)).toMatchObject([{ amountPaise: 18_000 }]);
  });

  it('corrects litres at the typed rate', async () => {
    const { services } = await createLedgerWithSale({ typedRatePaise: 5000 });

    await saveFirstRow(services, { quantity: '3' });

    expect(await listRoundEntries(services)).toMatchObject([
      { isRateOverridden: true, amountPaise: 15_000 },
    ]);
  });

  it('asks before it changes a billed entry', async () => {
    const { services, buyer } = await createLedgerWithSale();
    await services.bills.issueBill(buyer.id, { fromDate: TODAY, toDate: TODAY });

    const saving = saveFirstRow(services, { quantity: '3' });

    await expect(saving).rejects.toMatchObject({ billNumbers: ['B-2027-0001'] });
  });

  it('never changes a row with several entries', async () => {
    const { services, buyer } = await createLedgerWithSale();
    await services.milkEntries.saveEntry(buildSale(buyer), { duplicateResolution: 'add' });

    await saveFirstRow(services, { quantity: '0' });

    expect(await getReceivablePaise(services, buyer)).toBe(30_000);
  });
});

describe('carried-over readings', () => {
  async function createLedgerWithLastPurchase() {
    const ledger = await createLedgerWithSeller();
    await ledger.services.milkEntries.saveEntry(buildPurchase(ledger.seller, { date: YESTERDAY }));
    return ledger;
  }

  it('records them once confirmed', async () => {
    const { services } = await createLedgerWithLastPurchase();

    await saveFirstRow(services, {}, { isCarryOverConfirmed: true });

    expect(await listRoundEntries(services)).toMatchObject([{ amountPaise: 71_000 }]);
  });

  it('keeps a row with an unconfirmed reading as a draft', async () => {
    const { services } = await createLedgerWithLastPurchase();
    await saveFirstDraft(services, { quantity: '8', fat: '6' });

    await saveFirstRow(services, { quantity: '8', fat: '6' });

    expect(await loadRowStates(services)).toMatchObject([
      { row: { status: 'pending' }, text: { quantity: '8' }, carriedFields: ['snf'] },
    ]);
  });

  it('needs no confirmation for the same values typed again', async () => {
    const { services } = await createLedgerWithLastPurchase();

    const result = await saveFirstRow(services, { quantity: '10', fat: '6.5', snf: '8.5' });

    expect(result.savedCount).toBe(1);
  });
});
