import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { DateField } from '../../components/forms/DateField';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showSuccessToast } from '../../components/toasts/showToast';
import { ALL_DATES } from '../../domain/dates';
import { parseRatePaise } from '../../domain/inputParsers';
import { offsetChartRates } from '../../domain/rateCharts/rateChartEdits';
import { hasValidRates } from '../../domain/rateCharts/rateChartReview';
import { createFieldSchema, ledgerDateSchema } from '../../domain/schemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/screenParams';
import { confirmReplacement } from './chartQuestions';
import { formatRateRange } from './chartText';

const revisionFormSchema = v.pipe(
  v.object({
    direction: v.picklist(['raise', 'lower']),
    rateChange: createFieldSchema(parseRatePaise),
    startDate: ledgerDateSchema,
  }),
  v.transform(({ direction, rateChange, startDate }) => ({
    changePaise: direction === 'raise' ? rateChange : -rateChange,
    startDate,
  })),
);

/** Raises or lowers every rate of a chart from a date. */
export function RateChartRevisionSheet({ route }: ScreenProps<'RateChartRevision'>): ReactNode {
  const { chart } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { control, formState, handleSubmit, setValue, watch } = useSchemaForm(revisionFormSchema, {
    direction: 'raise',
    rateChange: '',
    startDate: chart.startDate > today ? chart.startDate : today,
  });
  const revision = v.safeParse(revisionFormSchema, watch());
  const revisedChart = offsetChartRates(chart, revision.success ? revision.output.changePaise : 0);
  const areRatesValid = hasValidRates(revisedChart);

  const closeSheet = useDiscardGuard(formState.isDirty);
  const saveMutation = useLedgerMutation(
    async (
      { rateCharts },
      { changePaise, startDate }: v.InferOutput<typeof revisionFormSchema>,
    ) => {
      if (await rateCharts.findChart({ milkType: chart.milkType, startDate })) {
        await confirmReplacement(t, startDate);
      }
      await rateCharts.reviseChart(chart, changePaise, startDate);
    },
    {
      onSuccess: () => {
        showSuccessToast(t('rateCharts.saved'));
        closeSheet();
        navigation.dispatch(StackActions.popTo('RateCharts'));
      },
    },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isDisabled: !revision.success || !areRatesValid,
    isLoading: saveMutation.isPending,
    testID: 'save-revision',
  };

  return (
    <Sheet primaryAction={saveAction}>
      <SheetHeader title={t('rateCharts.revision.title')} subtitle={t('prices.subtitle')} />
      <ScrollContent>
        <SegmentedControl
          label={t('rateCharts.revision.title')}
          options={[
            { value: 'raise', label: t('rateCharts.revision.raise'), icon: 'arrow-up' },
            { value: 'lower', label: t('rateCharts.revision.lower'), icon: 'arrow-down' },
          ]}
          value={watch('direction')}
          onChange={direction => setValue('direction', direction)}
          testID="direction"
        />
        <NumberField
          autoFocus
          control={control}
          name="rateChange"
          label={t('rateCharts.revision.amount')}
          hint={t('rateCharts.revision.result', { range: formatRateRange(revisedChart) })}
          errorText={areRatesValid ? undefined : t('input.rateOutOfRange')}
        />
        <DateField
          control={control}
          name="startDate"
          label={t('rateCharts.startDate')}
          minDate={chart.startDate}
          maxDate={ALL_DATES.toDate}
        />
      </ScrollContent>
    </Sheet>
  );
}
