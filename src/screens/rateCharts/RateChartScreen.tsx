import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryFallback } from '../../components/states/QueryContent';
import { showSuccessToast } from '../../components/toasts/showToast';
import type { RateChartKey } from '../../domain/rateChart';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { formatFullDate, joinDetails } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { requestConfirmation } from '../../stores/dialogStore';
import { ChartGrid } from './ChartGrid';
import { describeChartAxes } from './chartText';

function DeleteChartAction({ chartKey }: { chartKey: RateChartKey }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteMutation = useLedgerMutation(services => services.rateCharts.deleteChart(chartKey), {
    onSuccess: () => {
      showSuccessToast(t('rateCharts.deleted'));
      navigation.goBack();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('rateCharts.delete.title'),
      message: t('rateCharts.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMutation.mutate();
    }
  }

  return (
    <IconAction
      icon="trash-can-outline"
      color="error"
      label={t('common.delete')}
      onPress={confirmDeletion}
      testID="delete-chart"
    />
  );
}

export function RateChartScreen({
  route: { params: chartKey },
}: ScreenProps<'RateChart'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chartQuery = useLedgerQuery(['rateChart', chartKey], services =>
    services.rateCharts.findChart(chartKey),
  );
  const chart = chartQuery.data;
  const headerText = {
    title: t('rateCharts.fromDate', { date: formatFullDate(t, chartKey.startDate) }),
    subtitle: joinDetails(
      chartKey.milkType !== 'mixed' && t(`rateCharts.milkTypes.${chartKey.milkType}`),
      chart && describeChartAxes(t, chart),
    ),
  };

  if (!chart || chartQuery.error) {
    return (
      <Screen>
        <StackHeader {...headerText} />
        <QueryFallback
          query={chartQuery}
          skeleton={<LoadingSkeleton cardHeights={[24, 480]} rowCount={0} />}
        />
      </Screen>
    );
  }

  const reviseAction = {
    icon: 'plus-minus-variant',
    label: t('rateCharts.revision.title'),
    onPress: () => navigation.navigate('RateChartRevision', { chart }),
    testID: 'revise-chart',
  } as const;
  return (
    <Screen primaryAction={reviseAction}>
      <StackHeader {...headerText}>
        <DeleteChartAction chartKey={chartKey} />
      </StackHeader>
      <ChartGrid
        chart={chart}
        onPressCell={cell => navigation.navigate('RateChartCell', { chart, cell })}
      >
        <AppText variant="caption" color="muted">
          {t('rateCharts.editHint')}
        </AppText>
      </ChartGrid>
    </Screen>
  );
}
