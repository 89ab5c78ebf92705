import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/Badges';
import { IconAction } from '../../components/buttons/IconAction';
import { RowCard } from '../../components/Card';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SHIFT_ICONS } from '../../components/ledgerIcons';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { type Shift, SHIFTS } from '../../domain/milk';
import type { RouteSummary } from '../../domain/route';
import { useRoutes } from '../../hooks/ledgerQueries';

function RouteRow({ route }: { route: RouteSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={route.name}
          subtitle={t('ledger.customerCount', { count: route.customerCount })}
          leading={<IconBadge icon={SHIFT_ICONS[route.shift]} />}
          onPress={() =>
            navigation.navigate('RouteOrder', { shift: route.shift, routeFilter: route.id })
          }
          testID={`open-route-${route.id}`}
        />
      </View>
      <IconAction
        icon="pencil-outline"
        label={t('routes.editNamed', { name: route.name })}
        onPress={() => navigation.navigate('RouteForm', { editedRoute: route })}
        testID={`edit-route-${route.id}`}
      />
    </View>
  );
}

function ShiftRoutes({ shift, routes }: { shift: Shift; routes: RouteSummary[] }): ReactNode {
  const { t } = useTranslation();
  const shiftRoutes = routes.filter(route => route.shift === shift);
  if (shiftRoutes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`ledger.shifts.${shift}`)} />
      <RowCard>
        {shiftRoutes.map(route => (
          <RouteRow key={route.id} route={route} />
        ))}
      </RowCard>
    </>
  );
}

function RouteList({ routes }: { routes: RouteSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (routes.length === 0) {
    return (
      <StatusPage
        icon="map-marker-path"
        title={t('routes.empty.title')}
        message={t('routes.empty.message')}
      />
    );
  }
  return (
    <ScrollContent>
      {SHIFTS.map(shift => (
        <ShiftRoutes key={shift} shift={shift} routes={routes} />
      ))}
    </ScrollContent>
  );
}

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routesQuery = useRoutes();
  const addAction = {
    icon: 'plus',
    label: t('routes.add'),
    onPress: () => navigation.navigate('RouteForm', {}),
    testID: 'add-route',
  } as const;
  return (
    <Screen primaryAction={addAction}>
      <StackHeader title={t('routes.title')} subtitle={t('routes.subtitle')} />
      <QueryContent query={routesQuery}>{routes => <RouteList routes={routes} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  summary: { flex: 1 },
});
