import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/buttons/AppButton';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/buttons/FloatingButton';
import { useIsShortWindow } from '../../../components/layout/ActionLayout';
import { RowList } from '../../../components/layout/RowList';
import { SearchField } from '../../../components/SearchField';
import { StatusMessage } from '../../../components/states/StatusMessage';
import type { Customer } from '../../../domain/customer';
import {
  countCustomers,
  DEFAULT_CUSTOMER_FILTER,
  filterCustomers,
} from '../../../domain/customers/customerList';
import { ALL_ROUTES, NO_ROUTE, type Route } from '../../../domain/route';
import { CustomerFilterChips } from './CustomerFilterChips';
import { CustomerListRow } from './CustomerListRow';
import { DuesTotals } from './DuesTotals';

type Props = { customers: Customer[]; routes: Route[] };

export function FilteredCustomerList({ customers, routes }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedFilter, setFilter] = useState(DEFAULT_CUSTOMER_FILTER);
  // This tab stays mounted while the selected route is deleted on another screen.
  const routeFilters = [NO_ROUTE, ...routes.map(route => route.id)];
  const filter = routeFilters.includes(selectedFilter.routeFilter)
    ? selectedFilter
    : { ...selectedFilter, routeFilter: ALL_ROUTES };
  const isShortWindow = useIsShortWindow();
  const isSearching = filter.searchText !== '';

  // The totals would leave no room for a row above the keyboard, or in landscape.
  const header = (
    <View style={styles.header}>
      {!isSearching && !isShortWindow && <DuesTotals customers={customers} />}
      <SearchField
        placeholder={t('ledger.searchCustomers')}
        value={filter.searchText}
        onChangeText={searchText => setFilter({ ...filter, searchText })}
      />
      <CustomerFilterChips
        filter={filter}
        routes={routes}
        hasArchivedCustomers={countCustomers(customers, 'archived') > 0}
        onChange={setFilter}
      />
    </View>
  );
  const noMatchMessage = (
    <StatusMessage
      icon="account-search-outline"
      title={t('ledger.noCustomerMatch')}
      message={isSearching ? t('ledger.noCustomerMatchHint') : undefined}
    >
      <AppButton
        variant="text"
        label={t('customers.list.clearFilters')}
        onPress={() => setFilter(DEFAULT_CUSTOMER_FILTER)}
        testID="clear-filters"
      />
    </StatusMessage>
  );

  return (
    <RowList
      data={filterCustomers(customers, filter)}
      keyExtractor={customer => customer.id}
      renderItem={({ item }) => <CustomerListRow customer={item} routes={routes} />}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatchMessage}
      contentContainerStyle={styles.content}
      testID="customer-list"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
