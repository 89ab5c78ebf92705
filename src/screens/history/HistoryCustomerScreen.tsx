import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerAvatar, IconBadge } from '../../components/Badges';
import { StackHeader } from '../../components/layout/Headers';
import { RowList } from '../../components/layout/RowList';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { NoCustomerMatch } from '../../components/states/NoCustomerMatch';
import { QueryContent } from '../../components/states/QueryContent';
import { matchesCustomerSearch } from '../../domain/customer';
import { useCustomers } from '../../hooks/ledgerQueries';
import { joinDetails } from '../../i18n/formatters';
import { SCREEN_MARGIN } from '../../styles/metrics';

export function HistoryCustomerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customersQuery = useCustomers();
  const [searchText, setSearchText] = useState('');

  function selectCustomer(customerId?: string): void {
    navigation.dispatch(StackActions.popTo('History', { customerId }));
  }

  return (
    <Screen>
      <StackHeader title={t('history.chooseCustomer')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('ledger.searchCustomers')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryContent query={customersQuery}>
        {customers => (
          <RowList
            data={customers.filter(customer => matchesCustomerSearch(customer, searchText))}
            keyExtractor={customer => customer.id}
            ListHeaderComponent={
              <ListRow
                title={t('history.allCustomers')}
                leading={<IconBadge icon="account-group-outline" size={44} />}
                onPress={selectCustomer}
                testID="all-customers"
              />
            }
            ListEmptyComponent={<NoCustomerMatch />}
            renderItem={({ item: { id, name, number, type } }) => (
              <ListRow
                title={name}
                subtitle={joinDetails(
                  t('ledger.customerNumber', { number }),
                  t(`ledger.customerTypes.${type}`),
                )}
                leading={<CustomerAvatar name={name} />}
                onPress={() => selectCustomer(id)}
                testID={`history-customer-${number}`}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN } });
