import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerAvatar } from '../../../components/Badges';
import { BalanceSummary } from '../../../components/BalanceSummary';
import { ListRow } from '../../../components/ListRow';
import { StatusTag } from '../../../components/StatusTag';
import { type Customer, listRouteNames } from '../../../domain/customer';
import type { Route } from '../../../domain/route';
import { joinDetails } from '../../../i18n/formatters';

type Props = { customer: Customer; routes: Route[] };

export const CustomerListRow = memo(function CustomerListRowContent({
  customer,
  routes,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, number, status } = customer;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t('ledger.customerNumber', { number }),
        ...listRouteNames(customer, routes),
      )}
      tag={status === 'archived' && <StatusTag label={t('customers.archived')} tone="neutral" />}
      leading={<CustomerAvatar name={name} />}
      trailing={<BalanceSummary customer={customer} />}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
      testID={`customer-${number}`}
    />
  );
});
