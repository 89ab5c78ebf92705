import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipFace, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { OptionPicker } from '../../components/OptionPicker';
import { HISTORY_TYPES } from '../../domain/reports/history';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { SCREEN_MARGIN } from '../../styles/metrics';
import { HISTORY_PERIODS, type HistoryFormValues } from './historyPeriods';

type Props = { form: UseFormReturn<HistoryFormValues>; customerId: string | null };

function CustomerChip({ customerId }: Pick<Props, 'customerId'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: customer } = useLedgerQuery(['historyCustomer', customerId], async services =>
    customerId ? services.customers.getCustomer(customerId) : null,
  );
  return (
    <Chip
      hasDropdown
      icon="account-outline"
      label={customer?.name ?? t('history.allCustomers')}
      onPress={() => navigation.navigate('HistoryCustomer')}
      testID="history-customer"
    />
  );
}

export function HistoryFilters({ form, customerId }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { period, type, fromDate, toDate } = form.watch();
  const periodOptions = HISTORY_PERIODS.map(value => ({
    value,
    label: t(`history.periods.${value}`),
  }));
  return (
    <View style={styles.filters}>
      <ChipRow>
        <OptionPicker
          label={t('history.dates')}
          options={periodOptions}
          value={period}
          onChange={value => setValue('period', value)}
          testID="history-period"
        >
          <ChipFace hasDropdown icon="calendar-outline" label={t(`history.periods.${period}`)} />
        </OptionPicker>
        <CustomerChip customerId={customerId} />
      </ChipRow>
      {period === 'custom' && (
        <View style={styles.dates}>
          <DateField
            control={control}
            name="fromDate"
            label={t('calendar.fromDate')}
            maxDate={toDate}
            style={styles.date}
          />
          <DateField
            control={control}
            name="toDate"
            label={t('calendar.toDate')}
            minDate={fromDate}
            style={styles.date}
          />
        </View>
      )}
      <ChipRow>
        {HISTORY_TYPES.map(value => (
          <Chip
            key={value}
            label={t(`history.types.${value}`)}
            isSelected={value === type}
            onPress={() => setValue('type', value)}
            testID={`history-type-${value}`}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
  dates: { flexDirection: 'row', gap: 8, paddingVertical: 6 },
  date: { flex: 1 },
});
