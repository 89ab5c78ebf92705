import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../components/Badges';
import { DateField } from '../../components/forms/DateField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { InlineNotice } from '../../components/InlineNotice';
import { SheetHeader } from '../../components/layout/Headers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/layout/Sheet';
import { addDays, ALL_DATES, type DateRange } from '../../domain/dates';
import { awayRangeSchema } from '../../domain/rounds/schedule';
import { useCustomer } from '../../hooks/ledgerQueries';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { describeAwayDuration } from './scheduleText';

export function AwayPeriodSheet({ route }: ScreenProps<'AwayPeriod'>): ReactNode {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const customerName = useCustomer(customerId).data?.name;
  const tomorrow = addDays(today, 1);
  const { control, formState, handleSubmit, setValue, watch } = useSchemaForm(awayRangeSchema, {
    fromDate: tomorrow,
    toDate: tomorrow,
  });
  const range = watch();
  const closeSheet = useDiscardGuard(formState.isDirty);
  const saveMutation = useLedgerMutation(
    (services, savedRange: DateRange) => services.schedules.addAwayPeriod(customerId, savedRange),
    { onSuccess: closeSheet },
  );
  const saveAction = {
    label: t('common.save'),
    onPress: handleSubmit(saveMutation.mutate),
    isLoading: saveMutation.isPending,
    testID: 'save-away',
  };

  useEffect(() => {
    if (range.toDate < range.fromDate) {
      setValue('toDate', range.fromDate);
    }
  }, [range.fromDate, range.toDate, setValue]);

  const summaryLines = [
    describeAwayDuration(t, range),
    t('schedule.away.resumeDate', { date: formatWeekdayDate(t, addDays(range.toDate, 1)) }),
  ];
  const fieldProps = { control, maxDate: ALL_DATES.toDate, style: styles.field };
  return (
    <Sheet primaryAction={saveAction}>
      <SheetHeader
        title={t('schedule.away.title')}
        subtitle={customerName}
        leading={<IconBadge icon="bag-suitcase-outline" tone="warning" size={44} />}
      />
      <ScrollContent>
        <View style={styles.fields}>
          <DateField
            {...fieldProps}
            name="fromDate"
            label={t('calendar.fromDate')}
            minDate={today}
          />
          <DateField
            {...fieldProps}
            name="toDate"
            label={t('calendar.toDate')}
            minDate={range.fromDate}
          />
        </View>
        <InlineNotice message={summaryLines.join('\n')} />
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
});
