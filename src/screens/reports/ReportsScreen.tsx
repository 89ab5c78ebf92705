import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconAction } from '../../components/buttons/IconAction';
import { TabHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { hasFarmers } from '../../domain/businessProfile';
import { getMonth, type LedgerMonth } from '../../domain/dates';
import type { MonthlyMilk } from '../../domain/reports/monthReport';
import { useTabCustomers } from '../../hooks/ledgerQueries';
import { useToday } from '../../hooks/useToday';
import { ChartCard } from './ChartCard';
import { buildMonthlyMilkChart } from './chartData';
import { MonthReportCards } from './MonthReportCards';
import { useMonthlyMilk, useReport } from './reportQueries';
import { TopDues } from './TopDues';

const SKELETON_CARD_HEIGHTS = [240, 240, 72];

function hasMilk({ sale, purchase }: MonthlyMilk): boolean {
  return sale.quantityCentilitres > 0 || purchase.quantityCentilitres > 0;
}

function TwelveMonthChart({ lastMonth }: { lastMonth: LedgerMonth }): ReactNode {
  const { t } = useTranslation();
  const monthsQuery = useMonthlyMilk(lastMonth);
  return (
    <QueryContent query={monthsQuery} skeleton={null}>
      {months =>
        months.some(hasMilk) && (
          <ChartCard key={lastMonth} chart={buildMonthlyMilkChart(t, months)} testID="year-chart" />
        )
      }
    </QueryContent>
  );
}

/** Shown for an empty month too: the last month is billed on the morning of the first. */
function MonthEndActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: customers = [] } = useTabCustomers();
  if (customers.length === 0) {
    return null;
  }
  return (
    <ButtonRow>
      <AppButton
        icon="receipt-text-outline"
        label={t('bills.batch.title')}
        onPress={() => navigation.navigate('BillAll')}
        testID="reports-bill-all"
        variant="secondary"
      />
      {hasFarmers(customers) && (
        <AppButton
          icon="hand-coin-outline"
          label={t('payout.title')}
          onPress={() => navigation.navigate('Payout')}
          testID="reports-payout"
          variant="secondary"
        />
      )}
    </ButtonRow>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = getMonth(useToday());
  const [selectedMonth, setSelectedMonth] = useState<LedgerMonth | null>(null);
  const month = selectedMonth ?? currentMonth;
  const reportQuery = useReport(month);

  return (
    <Screen>
      <TabHeader icon="chart-box-outline" title={t('common.tabs.reports')}>
        <IconAction
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('History', {})}
          testID="reports-history"
        />
        <IconAction
          icon="export-variant"
          label={t('reports.csv.title')}
          onPress={() => navigation.navigate('CsvExport', { month })}
          testID="export-csv"
        />
      </TabHeader>
      <View style={styles.monthSwitcher}>
        <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setSelectedMonth} />
      </View>
      <QueryContent
        query={reportQuery}
        skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      >
        {({ report, dueLists }) => (
          <ScrollContent>
            <MonthReportCards key={report.month} report={report} />
            <MonthEndActions />
            <TopDues dueLists={dueLists} />
            <TwelveMonthChart lastMonth={month} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ monthSwitcher: { marginTop: -8, paddingHorizontal: 4 } });
