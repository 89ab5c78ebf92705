import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton, type ButtonAction } from '../../components/buttons/AppButton';
import { FloatingButton } from '../../components/buttons/FloatingButton';
import { IconAction } from '../../components/buttons/IconAction';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { type Customer, CUSTOMER_TYPES } from '../../domain/customer';
import { countCustomers } from '../../domain/customers/customerList';
import { useRoutes, useTabCustomers } from '../../hooks/ledgerQueries';
import { joinDetails } from '../../i18n/formatters';
import { FilteredCustomerList } from './list/FilteredCustomerList';

const SKELETON_CARD_HEIGHTS = [72, 48, 38];

function describeCustomerCounts(t: TFunction, customers: Customer[]): string {
  const countTexts = CUSTOMER_TYPES.map(type => {
    const count = countCustomers(customers, type);
    return count > 0 && t(`customers.list.${type}Count`, { count });
  });
  return joinDetails(...countTexts);
}

function CustomerListContent({ customers }: { customers: Customer[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routesQuery = useRoutes();
  const addAction: ButtonAction = {
    icon: 'account-plus-outline',
    label: t('customers.add'),
    onPress: () => navigation.navigate('CustomerForm', {}),
    testID: 'add-customer',
  };

  if (customers.length === 0) {
    return (
      <StatusPage
        icon="account-group-outline"
        title={t('customers.list.emptyTitle')}
        message={t('customers.list.emptyMessage')}
      >
        <AppButton {...addAction} />
        <AppButton
          variant="secondary"
          icon="file-import-outline"
          label={t('customerImport.title')}
          onPress={() => navigation.navigate('CustomerImport')}
          testID="import-customers"
        />
      </StatusPage>
    );
  }
  return (
    <QueryContent
      query={routesQuery}
      skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
    >
      {routes => (
        <>
          <FilteredCustomerList customers={customers} routes={routes} />
          <FloatingButton {...addAction} />
        </>
      )}
    </QueryContent>
  );
}

export function CustomerListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customersQuery = useTabCustomers();
  return (
    <Screen>
      <TabHeader
        icon="account-group-outline"
        title={t('common.tabs.customers')}
        subtitle={describeCustomerCounts(t, customersQuery.data ?? [])}
      >
        <IconAction
          icon="dots-vertical"
          label={t('customers.menu.title')}
          onPress={() => navigation.navigate('CustomerMenu')}
          testID="open-customer-menu"
        />
      </TabHeader>
      <QueryContent
        query={customersQuery}
        skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      >
        {customers => <CustomerListContent customers={customers} />}
      </QueryContent>
    </Screen>
  );
}
