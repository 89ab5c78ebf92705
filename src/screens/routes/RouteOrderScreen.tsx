import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/buttons/AppButton';
import { Chip, ChipRow } from '../../components/Chip';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { getOptionLabel } from '../../components/OptionPicker';
import { listRouteFilterOptions } from '../../components/routeOptions';
import { QueryFallback } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { showSuccessToast } from '../../components/toasts/showToast';
import { type Customer, isOnRoute } from '../../domain/customer';
import type { Shift } from '../../domain/milk';
import { listRoundCustomers } from '../../domain/rounds/roundSelection';
import { ALL_ROUTES, type Route, type RouteFilter } from '../../domain/route';
import { useCustomers, useRoutes } from '../../hooks/ledgerQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { SortableCustomerList } from './SortableCustomerList';

function EmptyRoute(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusPage
      icon="map-marker-path"
      title={t('routes.order.emptyTitle')}
      message={t('routes.order.emptyMessage')}
    >
      <AppButton
        icon="account-group-outline"
        label={t('routes.order.openCustomers')}
        onPress={() => navigation.navigate('Home', { screen: 'Customers' }, { pop: true })}
      />
    </StatusPage>
  );
}

type EditorProps = {
  shift: Shift;
  routeFilter: RouteFilter;
  customers: Customer[];
  routes: Route[];
};

/** A round of all routes runs route by route, so the routes are ordered one at a time. */
function RouteOrderEditor({ shift, routeFilter, customers, routes }: EditorProps): ReactNode {
  const { t } = useTranslation();
  const date = useToday();
  const savedOrder = listRoundCustomers(customers, routes, { date, shift, routeFilter });
  const routeOptions = listRouteFilterOptions(t, routes);
  const nonEmptyRouteOptions = routeOptions.filter(
    ({ value }) =>
      value !== ALL_ROUTES && savedOrder.some(customer => isOnRoute(customer, value, shift)),
  );
  const [order, setOrder] = useState(savedOrder);
  const [visibleRoute, setVisibleRoute] = useState(nonEmptyRouteOptions[0]?.value ?? routeFilter);
  const visibleCustomers = order.filter(customer => isOnRoute(customer, visibleRoute, shift));
  const hasChanges = order.some((customer, index) => customer.id !== savedOrder[index]?.id);

  const closeScreen = useDiscardGuard(hasChanges);
  const saveMutation = useLedgerMutation(
    (services, customerIds: string[]) => services.routes.saveCustomerOrder(shift, customerIds),
    {
      onSuccess: () => {
        showSuccessToast(t('routes.order.saved'));
        closeScreen();
      },
    },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: () => saveMutation.mutate(order.map(customer => customer.id)),
    isDisabled: !hasChanges,
    isLoading: saveMutation.isPending,
    testID: 'save',
  };

  function reorderVisibleCustomers(reorderedCustomers: Customer[]): void {
    const newOrder = [...order];
    newOrder.splice(
      order.indexOf(visibleCustomers[0]),
      visibleCustomers.length,
      ...reorderedCustomers,
    );
    setOrder(newOrder);
  }

  return (
    <Screen primaryAction={order.length > 0 ? saveAction : undefined}>
      <StackHeader
        title={t('routes.order.title')}
        subtitle={getOptionLabel(routeOptions, visibleRoute)}
      />
      {nonEmptyRouteOptions.length > 1 && (
        <View style={styles.routeChips}>
          <ChipRow>
            {nonEmptyRouteOptions.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === visibleRoute}
                onPress={() => setVisibleRoute(value)}
                testID={`order-route-${value}`}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {order.length > 0 ? (
        <SortableCustomerList
          key={visibleRoute}
          customers={visibleCustomers}
          onReorder={reorderVisibleCustomers}
        />
      ) : (
        <EmptyRoute />
      )}
    </Screen>
  );
}

export function RouteOrderScreen({ route }: ScreenProps<'RouteOrder'>): ReactNode {
  const { t } = useTranslation();
  const customersQuery = useCustomers();
  const routesQuery = useRoutes();
  if (customersQuery.data && routesQuery.data) {
    return (
      <RouteOrderEditor
        {...route.params}
        customers={customersQuery.data}
        routes={routesQuery.data}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title={t('routes.order.title')} />
      <QueryFallback query={customersQuery.data ? routesQuery : customersQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  routeChips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
