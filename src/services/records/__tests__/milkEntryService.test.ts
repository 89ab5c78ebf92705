import {
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
  getReceivablePaise,
} from '../../../../dev/testing/testLedger';

describe('pricing', () => {
  it('prices a sale at the default flat rate', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer);

    await services.milkEntries.saveEntry(sale);

    expect(await services.milkEntries.getEntry(sale.id)).toMatchObject({
      ratePaise: 6000,
      amountPaise: 15_000,
    });
  });

  it('prefers a typed rate and marks it as overridden', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer, { typedRatePaise: 5500 });

    await services.milkEntries.saveEntry(sale);

    expect(await services.milkEntries.getEntry(sale.id)).toMatchObject({
      ratePaise: 5500,
      isRateOverridden: true,
    });
  });

  it('corrects fat with the prices of the original entry', async () => {
    const { services, seller } = await createLedgerWithSeller();
    const purchase = buildPurchase(seller);
    await services.milkEntries.saveEntry(purchase);
    await services.prices.saveDefaults({
      milkPrices: { mixed: { fatRateTenThousandths: 90_000 } },
    });

    await services.milkEntries.saveEntry({ ...purchase, fatTenths: 60 });

    expect(await services.milkEntries.getEntry(purchase.id)).toMatchObject({ ratePaise: 6750 });
  });

  it('sells to a farmer at the default selling price', async () => {
    const { services, seller } = await createLedgerWithSeller();

    await services.milkEntries.saveEntry(buildSale(seller));

    expect(await getReceivablePaise(services, seller)).toBe(15_000);
  });

  it('rejects an entry when no price is set and no rate is typed', async () => {
    const { services, buyer } = await createLedgerWithBuyer({ sellRatePaise: null });

    await expect(services.milkEntries.saveEntry(buildSale(buyer))).rejects.toMatchObject({
      code: 'rateMissing',
    });
  });
});

describe('first price', () => {
  async function getSellRatePaise(services) {
    return (await services.prices.getDefaults()).milkPrices.mixed.sellRatePaise;
  }

  it('stores the first typed flat rate as the default', async () => {
    const { services, buyer } = await createLedgerWithBuyer({ sellRatePaise: null });

    await services.milkEntries.saveEntry(buildSale(buyer, { typedRatePaise: 5800 }));

    expect(await getSellRatePaise(services)).toBe(5800);
  });

  it('keeps an existing default when a rate is typed', async () => {
    const { services, buyer } = await createLedgerWithBuyer();

    await services.milkEntries.saveEntry(buildSale(buyer, { typedRatePaise: 5800 }));

    expect(await getSellRatePaise(services)).toBe(6000);
  });

  it('stores no default when the entry fails to save', async () => {
    const { platform, services, buyer } = await createLedgerWithBuyer({ sellRatePaise: null });
    platform.database.failStatement(/^INSERT INTO milk_entries/);

    const saveResult = services.milkEntries.saveEntry(buildSale(buyer, { typedRatePaise: 5800 }));

    await expect(saveResult).rejects.toMatchObject({ code: 'diskFull' });
    expect(await getSellRatePaise(services)).toBeNull();
  });
});

describe('archived customer', () => {
  it('rejects a new entry', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    await services.customers.setCustomerStatus(buyer.id, 'archived');

    await expect(services.milkEntries.saveEntry(buildSale(buyer))).rejects.toMatchObject({
      code: 'customerArchived',
    });
  });
});

describe('dates', () => {
  it('accepts 1 March at 05:00 IST, when the UTC date is still 28 February', async () => {
    const { platform, services, buyer } = await createLedgerWithBuyer();
    platform.clock.setTime('2027-03-01T05:00+05:30');

    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2027-03-01' }));

    expect(await getReceivablePaise(services, buyer)).toBe(15_000);
  });

  it('rejects a future date', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    const sale = buildSale(buyer, { date: '2027-01-09' });

    await expect(services.milkEntries.saveEntry(sale)).rejects.toMatchObject({
      code: 'futureDate',
    });
  });
});

describe('duplicates', () => {
  async function createLedgerWithSale() {
    const { services, buyer } = await createLedgerWithBuyer();
    const firstSale = buildSale(buyer);
    await services.milkEntries.saveEntry(firstSale);
    return {
      services,
      buyer,
      firstSale,
      secondSale: buildSale(buyer, { quantityCentilitres: 100 }),
    };
  }

  it('stores one entry when the same draft is saved twice', async () => {
    const { services, buyer, firstSale } = await createLedgerWithSale();

    await services.milkEntries.saveEntry(firstSale);

    expect(await getReceivablePaise(services, buyer)).toBe(15_000);
  });

  it('requires a resolution for a second entry in the same shift', async () => {
    const { services, secondSale } = await createLedgerWithSale();

    await expect(services.milkEntries.saveEntry(secondSale)).rejects.toMatchObject({
      code: 'duplicateEntry',
    });
  });

  it('accepts another milk type in the same shift', async () => {
    const { services, buyer, secondSale } = await createLedgerWithSale();

    await services.milkEntries.saveEntry({ ...secondSale, milkType: 'cow' });

    expect(await getReceivablePaise(services, buyer)).toBe(21_000);
  });

  it.each([
    ['add', 21_000],
    ['replace', 6000],
  ])('resolves a duplicate with %s', async (duplicateResolution, expectedPaise) => {
    const { services, buyer, secondSale } = await createLedgerWithSale();

    await services.milkEntries.saveEntry(secondSale, { duplicateResolution });

    expect(await getReceivablePaise(services, buyer)).toBe(expectedPaise);
  });

  it('restores the replaced entry on undo', async () => {
    const { services, buyer, secondSale } = await createLedgerWithSale();
    const undoToken = await services.milkEntries.saveEntry(secondSale, {
      duplicateResolution: 'replace',
    });

    await services.records.undoChange(undoToken);

    expect(await getReceivablePaise(services, buyer)).toBe(15_000);
  });
});
