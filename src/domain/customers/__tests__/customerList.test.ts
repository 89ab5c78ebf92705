import { matchesCustomerSearch } from '../../customer';
import { NO_ROUTE } from '../../route';
import { DEFAULT_CUSTOMER_FILTER, filterCustomers, sumDuesPaise } from '../customerList';

function buildCustomer(overrides) {
  return {
    name: 'Ramesh Patil',
    number: 12,
    phone: '9000054321',
    type: 'buyer',
    status: 'active',
    shift: 'morning',
    morningRouteId: 'station',
    eveningRouteId: null,
    receivablePaise: 0,
    ...overrides,
  };
}

describe('matchesCustomerSearch', () => {
  it.each(['ramesh', ' PATIL ', '12', '१२', '4321', '+91 90000-54321', '090000 54321'])(
    'finds Ramesh Patil by %p',
    searchText => {
      expect(matchesCustomerSearch(buildCustomer(), searchText)).toBe(true);
    },
  );

  it.each(['%', '_', '.*', '1', '321'])('does not find Ramesh Patil by %p', searchText => {
    expect(matchesCustomerSearch(buildCustomer(), searchText)).toBe(false);
  });

  it.each([
    ['100% Pure', '%'],
    ['கோபால்', 'கோ'],
    ['\u095Bुबैर', '\u091C\u093Cुबैर'],
    ['Jos\u00E9', 'jose\u0301'],
  ])('finds %s by %p', (name, searchText) => {
    expect(matchesCustomerSearch(buildCustomer({ name }), searchText)).toBe(true);
  });
});

describe('filterCustomers', () => {
  const customers = [
    buildCustomer({ name: 'Anil' }),
    buildCustomer({ name: 'Baban', type: 'seller', shift: 'both', eveningRouteId: 'market' }),
    buildCustomer({ name: 'Dattu', morningRouteId: null }),
    buildCustomer({ name: 'Anita', status: 'archived' }),
  ];

  it.each([
    ['hides archived customers', {}, ['Anil', 'Baban', 'Dattu']],
    ['includes archived customers in a search', { searchText: 'ani' }, ['Anil', 'Anita']],
    ['lists archived customers alone', { group: 'archived' }, ['Anita']],
    ['filters by type', { group: 'seller' }, ['Baban']],
    ['filters by the route of either shift', { routeFilter: 'market' }, ['Baban']],
    ['finds customers without a route', { routeFilter: NO_ROUTE }, ['Dattu']],
  ])('%s', (_title, filter, expectedNames) => {
    const matches = filterCustomers(customers, { ...DEFAULT_CUSTOMER_FILTER, ...filter });

    expect(matches.map(customer => customer.name)).toEqual(expectedNames);
  });
});

describe('sumDuesPaise', () => {
  it('never nets money to pay against money to get', () => {
    const customers = [900, -400].map(receivablePaise => buildCustomer({ receivablePaise }));

    expect(sumDuesPaise(customers)).toEqual({ toGet: 900, toPay: 400 });
  });

  it('counts an archived customer', () => {
    const customer = buildCustomer({ status: 'archived', receivablePaise: 900 });

    expect(sumDuesPaise([customer]).toGet).toBe(900);
  });
});
