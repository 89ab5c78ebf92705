import { buildSale, createTestLedger } from '../../../../dev/testing/testLedger';

/** From the test ledger's ₹60. */
const SELLING_PRICE_RISE = { milkPrices: { mixed: { sellRatePaise: 6500 } } };

async function createLedgerWithCustomRate(overrides = {}) {
  const ledger = await createTestLedger();
  const milks = [{ milkType: 'mixed', customRatePaise: 5800 }];
  const customer = await ledger.services.customers.addCustomer({
    name: 'Ramesh',
    milks,
    ...overrides,
  });
  return { ...ledger, customer };
}

async function getCustomRatesPaise(services, customer) {
  const { milks } = await services.customers.getCustomer(customer.id);
  return Object.fromEntries(milks.map(milk => [milk.milkType, milk.customRatePaise]));
}

it('keeps the rate of a saved entry when custom rates move', async () => {
  const { services, customer } = await createLedgerWithCustomRate();
  const sale = buildSale(customer);
  await services.milkEntries.saveEntry(sale);

  await services.prices.saveDefaults(SELLING_PRICE_RISE, { shouldMoveCustomRates: true });

  expect(await services.milkEntries.getEntry(sale.id)).toMatchObject({ ratePaise: 5800 });
});

it("does not offer to move a seller's rate with the selling price", async () => {
  const { services } = await createLedgerWithCustomRate({ type: 'seller' });

  expect(await services.prices.previewCustomRateChanges(SELLING_PRICE_RISE)).toEqual([]);
});

it('does not offer to move a rate to zero or below', async () => {
  const { services } = await createLedgerWithCustomRate();
  const changes = { milkPrices: { mixed: { sellRatePaise: 200 } } };

  expect(await services.prices.previewCustomRateChanges(changes)).toEqual([]);
});

it('moves only the custom rate of the milk type whose price changed', async () => {
  const milks = [
    { milkType: 'cow', customRatePaise: 5200 },
    { milkType: 'buffalo', customRatePaise: 7000 },
  ];
  const { services, customer } = await createLedgerWithCustomRate({ milks });
  await services.prices.saveDefaults({
    hasMilkTypes: true,
    milkPrices: { buffalo: { sellRatePaise: 7200 } },
  });

  await services.prices.saveDefaults(
    { milkPrices: { buffalo: { sellRatePaise: 7500 } } },
    { shouldMoveCustomRates: true },
  );

  expect(await getCustomRatesPaise(services, customer)).toEqual({ cow: 5200, buffalo: 7300 });
});

it('moves no custom rate when the price fails to save', async () => {
  const { services, platform, customer } = await createLedgerWithCustomRate();
  platform.database.failStatement(/^UPDATE milk_prices/);

  await expect(
    services.prices.saveDefaults(SELLING_PRICE_RISE, { shouldMoveCustomRates: true }),
  ).rejects.toMatchObject({ code: 'diskFull' });

  expect(await getCustomRatesPaise(services, customer)).toEqual({ mixed: 5800 });
});

describe("the custom rate of a customer's only milk, while milk types are off", () => {
  const milks = [{ milkType: 'cow', customRatePaise: 5500 }];

  it('prices a new entry', async () => {
    const { services, customer } = await createLedgerWithCustomRate({ milks });
    const sale = buildSale(customer);

    await services.milkEntries.saveEntry(sale);

    expect(await services.milkEntries.getEntry(sale.id)).toMatchObject({ ratePaise: 5500 });
  });

  it('moves with the common price', async () => {
    const { services, customer } = await createLedgerWithCustomRate({ milks });
    await services.prices.saveDefaults({ milkPrices: { cow: { sellRatePaise: 5600 } } });

    await services.prices.saveDefaults(SELLING_PRICE_RISE, { shouldMoveCustomRates: true });

    expect(await getCustomRatesPaise(services, customer)).toEqual({ cow: 6000 });
  });
});
