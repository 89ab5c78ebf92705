import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/buttons/AppButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { RowCard } from '../../components/Card';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LinkRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import { StatusPage } from '../../components/states/StatusMessage';
import { StatusTag } from '../../components/StatusTag';
import { showSuccessToast } from '../../components/toasts/showToast';
import { groupBy } from '../../domain/collections';
import { MILK_TYPES } from '../../domain/milk';
import type { StoredRateChart } from '../../domain/rateChart';
import { type ChartStatus, getChartStatus } from '../../domain/rateCharts/rateChartReview';
import { usePriceDefaults } from '../../hooks/ledgerQueries';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { formatFullDate } from '../../i18n/formatters';
import type { Tone } from '../../styles/colors';
import { confirmChartPricing } from './chartQuestions';
import { describeChartAxes } from './chartText';
import { usePickChartFile } from './usePickChartFile';

const STATUS_TONES: Record<ChartStatus, Tone> = {
  upcoming: 'primary',
  current: 'moneyIn',
  superseded: 'neutral',
};

function ChartLinkRow({
  chart,
  status,
}: {
  chart: StoredRateChart;
  status: ChartStatus;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { milkType, startDate } = chart;
  return (
    <LinkRow
      icon="table-large"
      tone={STATUS_TONES[status]}
      title={t('rateCharts.fromDate', { date: formatFullDate(t, startDate) })}
      subtitle={describeChartAxes(t, chart)}
      tag={<StatusTag label={t(`rateCharts.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => navigation.navigate('RateChart', { milkType, startDate })}
      testID={`chart-${milkType}-${startDate}`}
    />
  );
}

/** Shown while charts exist and milk is still bought in another mode. */
function BuyingModeNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: defaults } = usePriceDefaults();
  const saveMutation = useLedgerMutation(
    services => services.prices.saveDefaults({ buyPricingMode: 'chart' }),
    { onSuccess: () => showSuccessToast(t('prices.saved')) },
  );

  async function confirmBuyingMode(): Promise<void> {
    if (await confirmChartPricing(t)) {
      await saveMutation.mutate();
    }
  }

  if (!defaults || defaults.buyPricingMode === 'chart') {
    return null;
  }
  return (
    <RowCard>
      <LinkRow
        icon="alert-outline"
        tone="warning"
        title={t('rateCharts.buyingMode.confirm')}
        subtitle={t('rateCharts.buyingMode.current', {
          mode: t(`ledger.pricingModes.${defaults.buyPricingMode}`),
        })}
        onPress={confirmBuyingMode}
        testID="buy-by-chart"
      />
    </RowCard>
  );
}

function ChartList({ charts }: { charts: StoredRateChart[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (charts.length === 0) {
    return (
      <StatusPage
        icon="table-large"
        title={t('rateCharts.empty.title')}
        message={t('rateCharts.empty.message')}
      />
    );
  }
  const chartsByMilkType = groupBy(charts, chart => chart.milkType);
  const milkTypes = MILK_TYPES.filter(milkType => chartsByMilkType.has(milkType));
  const hasMilkTypes = milkTypes.some(milkType => milkType !== 'mixed');
  return (
    <ScrollContent>
      <BuyingModeNotice />
      {milkTypes.map(milkType => (
        <Fragment key={milkType}>
          {hasMilkTypes && <SectionTitle title={t(`rateCharts.milkTypes.${milkType}`)} />}
          <RowCard>
            {chartsByMilkType.get(milkType)?.map(chart => (
              <ChartLinkRow
                key={chart.id}
                chart={chart}
                status={getChartStatus(chart, charts, today)}
              />
            ))}
          </RowCard>
        </Fragment>
      ))}
    </ScrollContent>
  );
}

export function RateChartsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chartsQuery = useLedgerQuery(['rateCharts'], services => services.rateCharts.listCharts());
  const pickMutation = usePickChartFile();
  const footer = (
    <ButtonRow>
      <AppButton
        icon="table-plus"
        label={t('rateCharts.generator.title')}
        onPress={() => navigation.navigate('RateChartGenerator')}
        testID="generate-chart"
        variant="secondary"
      />
      <AppButton
        icon="file-import-outline"
        label={t('rateCharts.import.action')}
        isLoading={pickMutation.isPending}
        onPress={pickMutation.mutate}
        testID="import-chart"
      />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <StackHeader title={t('rateCharts.title')} subtitle={t('rateCharts.subtitle')} />
      <QueryContent query={chartsQuery}>{charts => <ChartList charts={charts} />}</QueryContent>
    </Screen>
  );
}
