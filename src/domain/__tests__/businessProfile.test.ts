import { getDefaultCustomerType, hasFarmers } from '../businessProfile';

function buildCustomers(types) {
  return types.map(type => ({ type, status: 'active' }));
}

function buildPrices({ buyPricingMode = 'flat', buyRatePaise = null, sellRatePaise = null }) {
  const milkPrices = { mixed: { buyRatePaise, sellRatePaise } };
  return { buyPricingMode, sellPricingMode: 'flat', milkPrices };
}

describe('hasFarmers', () => {
  it.each([
    [['buyer'], false],
    [['buyer', 'seller'], false],
    [['seller'], true],
    [['buyer', 'buyer', 'buyer', 'seller', 'seller'], true],
  ])('of %p is %p', (types, expectedResult) => {
    expect(hasFarmers(buildCustomers(types))).toBe(expectedResult);
  });
});

describe('getDefaultCustomerType', () => {
  it.each([
    [{}, 'buyer'],
    [{ buyRatePaise: 4000, sellRatePaise: 6000 }, 'buyer'],
    [{ buyRatePaise: 4000 }, 'seller'],
    [{ buyPricingMode: 'chart' }, 'seller'],
  ])('of the first customer with the prices %p is %s', (prices, expectedType) => {
    expect(getDefaultCustomerType([], buildPrices(prices))).toBe(expectedType);
  });

  it('follows the majority of the existing customers', () => {
    const customers = buildCustomers(['seller', 'buyer', 'seller']);

    expect(getDefaultCustomerType(customers, buildPrices({ sellRatePaise: 6000 }))).toBe('seller');
  });
});
