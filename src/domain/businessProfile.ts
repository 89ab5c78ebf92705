import type { Customer, CustomerShift, CustomerType } from './customer';
import { countCustomers } from './customers/customerList';
import type { PriceDefaults } from './prices';

// The owner never states the kind of business. It follows from the customers and prices.

export function isCollectionCentre(customers: Customer[]): boolean {
  return countCustomers(customers, 'seller') > countCustomers(customers, 'buyer');
}

/** False for a milkman with one supplier, who needs neither the queue nor payout cycles. */
export function hasFarmers(customers: Customer[]): boolean {
  return countCustomers(customers, 'seller') > 1 || isCollectionCentre(customers);
}

function hasPricing(prices: PriceDefaults, direction: 'buy' | 'sell'): boolean {
  return (
    prices[`${direction}PricingMode`] !== 'flat' ||
    Object.values(prices.milkPrices).some(
      milkPrices => milkPrices[`${direction}RatePaise`] !== null,
    )
  );
}

/** The likely type of the next customer. For the first one, the prices decide. */
export function getDefaultCustomerType(customers: Customer[], prices: PriceDefaults): CustomerType {
  if (customers.length === 0) {
    return hasPricing(prices, 'buy') && !hasPricing(prices, 'sell') ? 'seller' : 'buyer';
  }
  return isCollectionCentre(customers) ? 'seller' : 'buyer';
}

/** Animals are milked twice a day, and most households take milk once. */
export function getDefaultCustomerShift(customerType: CustomerType): CustomerShift {
  return customerType === 'seller' ? 'both' : 'morning';
}
