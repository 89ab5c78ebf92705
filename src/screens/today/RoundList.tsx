import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowList } from '../../components/layout/RowList';
import { SectionTitle } from '../../components/SectionTitle';
import { ShiftToggle } from '../../components/ShiftToggle';
import { ALL_ROUTES } from '../../domain/route';
import type { TodayOverview } from '../../services/rounds/todayService';
import { GAP } from '../../styles/metrics';
import { BackupReminder } from '../backup/BackupReminder';
import { UnbilledNotice } from '../bills/UnbilledNotice';
import { PayoutNotice } from '../payout/PayoutNotice';
import { MissingChartNotice } from '../rateCharts/MissingChartNotice';
import { DayTotalsCard } from './DayTotalsCard';
import { EmptyRouteMessage } from './EmptyStates';
import { RoundHero } from './RoundHero';
import { UnsavedRoundNotice } from './UnsavedRoundNotice';
import type { TodayActions } from './useTodayOverview';
import { VisitRow } from './VisitRow';

type Props = { overview: TodayOverview; actions: TodayActions };

function VisitsTitle({ overview: { round, visits } }: Pick<Props, 'overview'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shift, routeFilter } = round;
  // Each route has its own order, so the list of all routes cannot be reordered.
  if (routeFilter === ALL_ROUTES) {
    return <SectionTitle title={t('ledger.customerCount', { count: visits.length })} />;
  }
  const orderAction = {
    label: t('today.changeOrder'),
    onPress: () => navigation.navigate('RouteOrder', { shift, routeFilter }),
    testID: 'change-order',
  };
  return (
    <SectionTitle title={t('today.onRoute')} action={visits.length > 1 ? orderAction : undefined} />
  );
}

export function RoundList({ overview, actions }: Props): ReactNode {
  const { round, visits, totals, hasFarmers, isRateChartMissing } = overview;
  return (
    <RowList
      data={visits}
      keyExtractor={visit => visit.customer.id}
      renderItem={({ item }) => <VisitRow visit={item} round={round} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ShiftToggle value={round.shift} onChange={actions.selectShift} testID="today-shift" />
          <RoundHero overview={overview} onRouteChange={actions.selectRoute} />
          <UnsavedRoundNotice />
          {isRateChartMissing && <MissingChartNotice />}
          <DayTotalsCard totals={totals} />
          {hasFarmers && <PayoutNotice />}
          <UnbilledNotice customerType={hasFarmers ? 'buyer' : 'all'} />
          <BackupReminder />
          {visits.length > 0 && <VisitsTitle overview={overview} />}
        </View>
      }
      ListEmptyComponent={<EmptyRouteMessage round={round} />}
      testID="today-list"
    />
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
