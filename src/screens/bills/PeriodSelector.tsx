import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { getMaxToDate } from '../../domain/bills/billPeriods';
import { useToday } from '../../hooks/useToday';
import { SCREEN_MARGIN } from '../../styles/metrics';
import type { PeriodChoice, PeriodForm } from './usePeriodForm';

const PERIOD_CHOICES: PeriodChoice[] = [
  'lastMonth',
  'thisMonth',
  'custom',
  'firstThird',
  'secondThird',
  'lastThird',
  'firstHalf',
  'secondHalf',
];

/** `children` are further filters, shown under the dates. */
export function PeriodSelector({
  form,
  children,
}: PropsWithChildren<{ form: PeriodForm }>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View style={styles.container}>
      <ChipRow>
        {PERIOD_CHOICES.map(choice => (
          <Chip
            key={choice}
            label={t(`bills.periods.${choice}`)}
            isSelected={choice === form.choice}
            onPress={() => form.selectChoice(choice)}
            testID={`period-${choice}`}
          />
        ))}
      </ChipRow>
      {form.choice === 'custom' && (
        <View style={styles.dates}>
          <DateField
            control={form.control}
            name="fromDate"
            label={t('calendar.fromDate')}
            style={styles.date}
          />
          <DateField
            control={form.control}
            name="toDate"
            label={t('calendar.toDate')}
            minDate={form.period.fromDate}
            maxDate={getMaxToDate(form.period.fromDate, today)}
            style={styles.date}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  dates: { flexDirection: 'row', gap: 8, paddingVertical: 4 },
  date: { flex: 1 },
});
