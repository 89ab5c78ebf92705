import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField } from '../../components/forms/DateField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { InlineNotice } from '../../components/InlineNotice';
import { StackHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/states/QueryContent';
import { ALL_DATES } from '../../domain/dates';
import { MILK_TYPES } from '../../domain/milk';
import type { PriceDefaults } from '../../domain/prices';
import type { RateChart } from '../../domain/rateChart';
import { ledgerDateSchema } from '../../domain/schemas';
import { usePriceDefaults } from '../../hooks/ledgerQueries';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { ChartGrid } from './ChartGrid';
import { describeChartAxes } from './chartText';
import { useSaveCharts } from './useSaveCharts';

const previewFormSchema = v.object({
  milkType: v.picklist(MILK_TYPES),
  startDate: ledgerDateSchema,
});

/**
 * With one chart, the milk type field assigns its milk. With a chart for each of several milk
 * types, all are saved and the field chooses the one on screen.
 */
function ChartPreview({
  charts,
  defaults,
}: {
  charts: RateChart[];
  defaults: PriceDefaults;
}): ReactNode {
  const { t } = useTranslation();
  const hasSeveralCharts = charts.length > 1;
  const hasMilkTypeField = hasSeveralCharts || defaults.hasMilkTypes;
  const { control, watch } = useSchemaForm(previewFormSchema, {
    milkType: hasMilkTypeField ? charts[0].milkType : 'mixed',
    startDate: useToday(),
  });
  const { milkType, startDate } = watch();
  const visibleChart = charts.find(chart => chart.milkType === milkType) ?? charts[0];
  const milkTypes = hasSeveralCharts ? charts.map(chart => chart.milkType) : MILK_TYPES;
  const milkTypeOptions = milkTypes.map(value => ({
    value,
    label: t(`rateCharts.milkTypes.${value}`),
  }));

  const saveMutation = useSaveCharts(defaults);
  const chartsToSave = hasSeveralCharts ? charts : [{ ...visibleChart, milkType }];
  const saveAction = {
    label: t('common.save'),
    onPress: () => saveMutation.mutate({ charts: chartsToSave, startDate }),
    isLoading: saveMutation.isPending,
    testID: 'save-chart',
  };

  return (
    <Screen primaryAction={saveAction}>
      <StackHeader
        title={t('rateCharts.preview.title')}
        subtitle={describeChartAxes(t, visibleChart)}
      />
      <ChartGrid chart={visibleChart}>
        <DateField
          control={control}
          name="startDate"
          label={t('rateCharts.startDate')}
          maxDate={ALL_DATES.toDate}
        />
        {hasSeveralCharts && (
          <InlineNotice
            icon="cow"
            message={t(
              defaults.hasMilkTypes
                ? 'rateCharts.preview.severalCharts'
                : 'rateCharts.preview.enablesMilkTypes',
            )}
          />
        )}
        {hasMilkTypeField && (
          <SegmentedField
            control={control}
            name="milkType"
            label={t('ledger.milk')}
            hint={milkType === 'mixed' ? t('rateCharts.preview.otherMilkHint') : undefined}
            options={milkTypeOptions}
          />
        )}
      </ChartGrid>
    </Screen>
  );
}

export function RateChartPreviewScreen({ route }: ScreenProps<'RateChartPreview'>): ReactNode {
  const { t } = useTranslation();
  const defaultsQuery = usePriceDefaults();
  if (defaultsQuery.data) {
    return <ChartPreview charts={route.params.charts} defaults={defaultsQuery.data} />;
  }
  return (
    <Screen>
      <StackHeader title={t('rateCharts.preview.title')} />
      <QueryFallback query={defaultsQuery} />
    </Screen>
  );
}
