import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { StatusMessage, StatusPage } from '../../components/states/StatusMessage';
import type { RoundKey } from '../../domain/rounds/round';
import { ALL_ROUTES, NO_ROUTE } from '../../domain/route';

export function FirstCustomerPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusPage
      icon="notebook-edit-outline"
      title={t('today.noCustomers.title')}
      message={t('today.noCustomers.message')}
    >
      <AppButton
        icon="account-plus-outline"
        label={t('customers.add')}
        onPress={() => navigation.navigate('CustomerForm', {})}
        testID="add-first-customer"
      />
      <AppButton
        variant="secondary"
        label={t('backup.restore.title')}
        onPress={() => navigation.navigate('RestoreSource')}
        testID="today-restore"
      />
    </StatusPage>
  );
}

export function EmptyRouteMessage({ round }: { round: RoundKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shift, routeFilter } = round;
  const routeId = routeFilter === ALL_ROUTES || routeFilter === NO_ROUTE ? undefined : routeFilter;
  return (
    <StatusMessage
      icon="map-marker-path"
      title={t('today.emptyRoute.title')}
      message={t('today.emptyRoute.message')}
    >
      <AppButton
        icon="account-plus-outline"
        label={t('customers.add')}
        onPress={() => navigation.navigate('CustomerForm', { shift, routeId })}
        testID="add-route-customer"
      />
    </StatusMessage>
  );
}
