import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { allowEmpty, parseRatePaise } from '../../domain/inputParsers';
import { toAmountText } from '../../domain/numberFormat';
import { createFieldSchema } from '../../domain/schemas';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import type { ScreenProps } from '../../navigation/screenParams';
import { describeChartCell } from './chartText';

const cellFormSchema = v.object({ cellRate: createFieldSchema(allowEmpty(parseRatePaise)) });

export function RateChartCellSheet({ route }: ScreenProps<'RateChartCell'>): ReactNode {
  const { chart, cell } = route.params;
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(cellFormSchema, {
    cellRate: toAmountText(chart.ratesPaise[cell.rowIndex][cell.columnIndex]),
  });
  const closeSheet = useDiscardGuard(formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, { cellRate }: v.InferOutput<typeof cellFormSchema>) =>
      services.rateCharts.saveCellRate(chart, cell, cellRate),
    { onSuccess: closeSheet },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isDisabled: !formState.isValid,
    isLoading: saveMutation.isPending,
    testID: 'save-cell',
  };

  return (
    <Sheet primaryAction={saveAction}>
      <SheetHeader title={describeChartCell(t, chart, cell)} subtitle={t('prices.subtitle')} />
      <ScrollContent>
        <NumberField
          autoFocus
          control={control}
          name="cellRate"
          label={t('rateCharts.rateLabel')}
          hint={t('rateCharts.blankHint')}
          onSubmit={saveAction.onPress}
          size="large"
        />
      </ScrollContent>
    </Sheet>
  );
}
