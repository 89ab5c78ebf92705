import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '../../components/Figure';
import { StatusMessage } from '../../components/states/StatusMessage';
import { IconStat, StatGrid } from '../../components/StatStrip';
import { formatReading } from '../../domain/numberFormat';
import type { MilkSummary, MonthReport } from '../../domain/reports/monthReport';
import { ChartCard } from './ChartCard';
import { buildDailyMilkChart, buildWeeklyMoneyChart } from './chartData';
import { MilkValueCard } from './MilkValueCard';

function AverageReadings({
  milk: { averageFatTenths, averageSnfTenths },
}: {
  milk: MilkSummary;
}): ReactNode {
  const { t } = useTranslation();
  if (averageFatTenths === null) {
    return null;
  }
  return (
    <StatGrid>
      <IconStat icon="water-percent" tone="warning" label={t('ledger.averageFat')}>
        <Figure value={formatReading(averageFatTenths)} size="medium" />
      </IconStat>
      {averageSnfTenths !== null && (
        <IconStat icon="flask-outline" tone="primary" label={t('ledger.averageSnf')}>
          <Figure value={formatReading(averageSnfTenths)} size="medium" />
        </IconStat>
      )}
    </StatGrid>
  );
}

export function MonthReportCards({ report }: { report: MonthReport }): ReactNode {
  const { t } = useTranslation();
  if (!report.hasData) {
    return (
      <StatusMessage
        icon="chart-box-outline"
        title={t('reports.noData')}
        message={t('reports.noDataHint')}
      />
    );
  }
  return (
    <>
      <ChartCard chart={buildDailyMilkChart(t, report)} testID="milk-chart" />
      <ChartCard chart={buildWeeklyMoneyChart(t, report)} testID="money-chart" />
      <AverageReadings milk={report.milk} />
      <MilkValueCard report={report} />
    </>
  );
}
